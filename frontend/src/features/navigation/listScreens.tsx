import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { FavouritesScreen } from '@/features/favourites/FavouritesScreen';
import { InstitutionListScreen } from '@/features/institutions/InstitutionListScreen';
import { LegislationScreen } from '@/features/legislation/LegislationScreen';
import { NewsListScreen } from '@/features/news/NewsListScreen';
import { PersonListScreen } from '@/features/people/PersonListScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { DistrictListScreen, ProvinceListScreen } from '@/features/units/UnitListScreen';
import { useIsWide } from '@/hooks/useLayout';

import type { ListName } from './paneLayout';

export const LIST_SCREENS: Record<ListName, ComponentType> = {
  provinces: ProvinceListScreen,
  districts: DistrictListScreen,
  people: PersonListScreen,
  institutions: InstitutionListScreen,
  legislation: LegislationScreen,
  news: NewsListScreen,
  search: SearchScreen,
  favourites: FavouritesScreen,
};

/** A list's route. In a wide window the list is in its own pane, and the route is the empty detail pane. */
export function ListRoute({ name }: { name: ListName }): ReactNode {
  const { t } = useTranslation();
  const ListScreen = LIST_SCREENS[name];
  if (!useIsWide()) return <ListScreen />;
  return (
    <Screen>
      <EmptyState icon="albums-outline" title={t('emptyDetail.title')} message={t('emptyDetail.message')} />
    </Screen>
  );
}
