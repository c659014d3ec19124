import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { LineChart } from '@/components/LineChart';
import { FootnoteRow } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/lib/theme';

import type { PopulationSeries, SeriesMode } from './populationSeries';
import type { ComparedUnit } from './queries';
import { useUnitColor } from './useUnitColor';

const MODES: SeriesMode[] = ['index', 'count'];

interface PopulationSectionProps {
  units: ComparedUnit[];
  series: PopulationSeries;
  mode: SeriesMode;
  onModeChange: (mode: SeriesMode) => void;
}

export function PopulationSection({ units, series, mode, onModeChange }: PopulationSectionProps): ReactNode {
  const { t } = useTranslation('compare');
  const { formatFullUnitName, formatNumber, formatCompactNumber } = useFormatter();
  const getUnitColor = useUnitColor(units);
  const lines = units.map((unit, index) => ({
    label: formatFullUnitName(unit),
    color: getUnitColor(unit.id),
    points: series.pointsByUnit[index] ?? [],
  }));
  return (
    <Section title={series.title}>
      <RowCard>
        {lines.some(({ points }) => points.length > 0) && (
          <View style={styles.chart}>
            <LineChart
              title={series.title}
              series={lines}
              formatValue={(value) => formatNumber(value, mode === 'index' ? 1 : 0)}
              formatTick={formatCompactNumber}
            />
            <SegmentedControl
              label={t('series.label')}
              options={MODES.map((value) => ({ value, label: t(`series.${value}`) }))}
              value={mode}
              onChange={onModeChange}
            />
          </View>
        )}
        {series.notes.map((note) => (
          <FootnoteRow key={note} message={note} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.lg, gap: spacing.md } });
