import type { CsvTable } from '@/hooks/useCsvExport';
import type { CsvCell } from '@/lib/csv';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';

import type { FigureGroup } from './figureGroups';
import type { PopulationSeries } from './populationSeries';
import type { ComparedUnit } from './queries';

/** The screen's sections in its order: the chart's points with their notes, then each group of bars. */
export function buildComparisonTable(
  units: ComparedUnit[],
  { title, pointsByUnit, notes }: PopulationSeries,
  groups: FigureGroup[],
  formatter: Formatter,
): CsvTable {
  const { t } = translators[formatter.language];
  const names = units.map(formatter.formatFullUnitName);
  const years = [...new Set(pointsByUnit.flat().map(({ year }) => year))].sort((first, second) => first - second);
  const seriesRows = years.map((year) => [
    year,
    ...pointsByUnit.map((points) => points.find((point) => point.year === year)?.value ?? null),
  ]);
  const groupRows = groups.flatMap((group): CsvCell[][] => [
    [],
    [group.title],
    ...group.bars.map(({ label, value }) => [label, value]),
  ]);
  return {
    title: names.join(' – '),
    rows: [[title], [t('compare:series.year'), ...names], ...seriesRows, ...notes.map((note) => [note]), ...groupRows],
    sources: t('figureSources'),
  };
}
