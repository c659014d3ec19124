import type { UnitType } from '@salname/dataset/records/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/lib/formatter';
import { radii, spacing } from '@/lib/theme';
import { CHANGE_BASE_YEARS } from '@/lib/unitFigures';

import { CLASS_BREAKS, type ThematicLayer } from '../model/layers';
import { useUnits } from '../queries';
import { useMapColors } from '../useMapColors';

/** Development levels name their classes. Other layers mark the thresholds between classes. */
function listTicks(layer: ThematicLayer, level: UnitType, { formatCompactNumber }: Formatter): string[] {
  const breaks = CLASS_BREAKS[layer][level];
  if (layer === 'development') return [1, ...breaks].map(String);
  if (layer === 'change') return breaks.map((value) => (value > 0 ? `+${value}` : String(value).replace('-', '−')));
  return breaks.map(formatCompactNumber);
}

export function Legend({ layer, level }: { layer: ThematicLayer; level: UnitType }): ReactNode {
  const { t } = useTranslation('map');
  const { ramps, noData } = useMapColors();
  const ticks = listTicks(layer, level, useFormatter());
  const [unit] = useUnits(level) ?? [];
  const years = {
    populationYear: unit?.populationYear,
    developmentYear: unit?.developmentYear,
    baseYear: CHANGE_BASE_YEARS[level],
  };
  const tickInset = ticks.length < ramps[layer].length && <View style={styles.halfClass} />;

  return (
    <View testID="map-legend" style={styles.legend}>
      <View style={styles.row}>
        <Text variant="row">{t(`legend.titles.${layer}`)}</Text>
        <Text variant="footnote" style={styles.source}>
          {t(`legend.sources.${layer}`, years)}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('legend.breaks', { values: ticks.join('; ') })} style={styles.scale}>
        <View style={styles.classes}>
          {ramps[layer].map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
        </View>
        <View style={styles.classes}>
          {tickInset}
          {ticks.map((tick) => (
            <Text key={tick} variant="footnote" maxFontSizeMultiplier={1.1} style={styles.tick}>
              {tick}
            </Text>
          ))}
          {tickInset}
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="footnote">{t(`legend.levels.${level}`)}</Text>
        <View style={styles.noData}>
          <View style={[styles.noDataSwatch, { backgroundColor: noData }]} />
          <Text variant="footnote">{t('legend.noData')}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  source: { flexShrink: 1 },
  scale: { marginTop: spacing.xs, gap: spacing.xs },
  classes: { flexDirection: 'row' },
  swatch: { flex: 1, height: 10, marginHorizontal: 1, borderRadius: radii.pill },
  halfClass: { flex: 0.5 },
  tick: { flex: 1, textAlign: 'center' },
  noData: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noDataSwatch: { width: 18, height: 10, borderRadius: radii.pill },
});
