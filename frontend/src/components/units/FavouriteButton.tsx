import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';
import { addFavourite, removeFavourite, useFavourites } from '@/state/favourites';

import { IconButton } from '../IconButton';

export function FavouriteButton({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const isFavourite = useFavourites(({ favourites }) => favourites.some((favourite) => favourite.unitId === unitId));
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? accents.favourites.color : undefined}
      label={t(isFavourite ? 'unit.removeFavourite' : 'unit.addFavourite')}
      onPress={() => {
        playSelectionHaptic();
        if (isFavourite) removeFavourite(unitId);
        else addFavourite(unitId);
      }}
    />
  );
}
