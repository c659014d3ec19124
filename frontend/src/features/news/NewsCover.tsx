import type { NewsItem } from '@salname/dataset/records/news';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverImage } from '@/components/CoverImage';
import { RouteMap } from '@/components/geometry/RouteMap';
import { UnitOutline } from '@/components/geometry/UnitOutline';
import { HeaderBackground } from '@/components/HeaderBackground';
import { Icon } from '@/components/Icon';
import { darkTheme, radii } from '@/lib/theme';

import { CATEGORY_STYLES, isNationwide } from './newsPresentation';

/** A banner spans the top of a card; a thumbnail sits beside its title. */
export type CoverVariant = 'banner' | 'thumbnail';

/** For a dark background: the outline of the item's place, or else its category's icon. */
export function NewsSymbol({ item, size }: { item: NewsItem; size: number }): ReactNode {
  const { icon, accent } = CATEGORY_STYLES[item.category];
  const { color } = darkTheme.accents[accent];
  const [unitId] = item.unitIds;
  if (unitId && !isNationwide(item)) return <UnitOutline unitId={unitId} size={size} color={color} />;
  return <Icon name={icon} size={size * 0.7} color={color} />;
}

/** For a dark background: the country, with the item's units marked. */
export function NewsMap({ item }: { item: NewsItem }): ReactNode {
  const { t } = useTranslation('news');
  return <RouteMap label={t('mapLabel')} unitIds={item.unitIds} moves={[]} />;
}

/** The cover image, over a placeholder that shows while it is missing, loading or failed. */
export function NewsCover({ item, variant }: { item: NewsItem; variant: CoverVariant }): ReactNode {
  const isBanner = variant === 'banner';
  return (
    <View aria-hidden style={[styles.cover, styles[variant]]}>
      <HeaderBackground accent={CATEGORY_STYLES[item.category].accent} />
      {isBanner && isNationwide(item) ? (
        <View style={styles.map}>
          <NewsMap item={item} />
        </View>
      ) : (
        <View>
          <NewsSymbol item={item} size={isBanner ? 72 : 46} />
        </View>
      )}
      <CoverImage url={item.coverUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: 72, height: 72, borderRadius: radii.control },
  banner: { height: 124 },
  map: { width: 232 },
});
