import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/lib/theme';

import { buildComparisonTable } from './comparisonTable';
import { buildFigureGroups } from './figureGroups';
import { FigureSection } from './FigureSection';
import { FigureSources } from './FigureSources';
import { PopulationSection } from './PopulationSection';
import { buildPopulationSeries, type SeriesMode } from './populationSeries';
import { type Comparison, loadComparison, MAX_UNIT_COUNT, parseUnitIds } from './queries';
import { SelectedUnitChips } from './UnitChips';
import { UnitPicker } from './UnitPicker';
import { FirstUnitPrompt, SecondUnitPrompt } from './UnitPrompts';
import { useUnitColor } from './useUnitColor';

/** Says what was wrong with the `units` parameter of a link. */
function LinkNotices({ comparison: { unknownIds, isTruncated } }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation('compare');
  if (unknownIds.length === 0 && !isTruncated) return null;
  return (
    <View style={styles.notices}>
      {unknownIds.length > 0 && <Notice message={t('unknownUnits', { ids: unknownIds.join(', ').slice(0, 60) })} />}
      {isTruncated && <Notice message={t('tooManyUnits', { limit: MAX_UNIT_COUNT })} />}
    </View>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation(['compare', 'common']);
  const formatter = useFormatter();
  const router = useRouter();
  const exportCsv = useCsvExport();
  const [mode, setMode] = useState<SeriesMode>('index');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const requestedIds = parseUnitIds(useLocalSearchParams<{ units?: string }>().units);
  const query = useDatasetQuery(['comparison', requestedIds], (database) => loadComparison(database, requestedIds), {
    placeholderData: keepPreviousData,
  });

  const units = query.data?.units ?? [];
  const unitIds = units.map(({ id }) => id);
  const series = buildPopulationSeries(units, mode, formatter);
  const groups = query.data ? buildFigureGroups(query.data, formatter) : [];
  const getUnitColor = useUnitColor(units);
  const openPicker = (): void => setIsPickerOpen(true);
  const addUnit = (unitId: string): void => router.setParams({ units: [...unitIds, unitId].join() });
  const removeUnit = (unitId: string): void =>
    router.setParams({ units: unitIds.filter((id) => id !== unitId).join() });

  const exportButton = units.length > 0 && (
    <IconButton
      icon="download-outline"
      label={t('common:csv.export')}
      onPress={() => void exportCsv(buildComparisonTable(units, series, groups, formatter))}
    />
  );
  const content = (
    <ScrollContent>
      <SelectedUnitChips units={units} onRemove={removeUnit} onAdd={openPicker} />
      {units.length === 1 && units[0] && <SecondUnitPrompt unitId={units[0].id} onSelect={addUnit} />}
      <PopulationSection units={units} series={series} mode={mode} onModeChange={setMode} />
      {groups.map((group) => (
        <FigureSection key={group.title} group={group} getUnitColor={getUnitColor} />
      ))}
      <FigureSources />
    </ScrollContent>
  );

  return (
    <Screen title={t('title')} actions={exportButton}>
      <QueryView query={query} layout="detail">
        {(comparison) => (
          <>
            <LinkNotices comparison={comparison} />
            {units.length > 0 ? content : <FirstUnitPrompt onBrowse={openPicker} onSelect={addUnit} />}
          </>
        )}
      </QueryView>
      {isPickerOpen && <UnitPicker excludedIds={unitIds} onSelect={addUnit} onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
