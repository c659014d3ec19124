import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';

import type { ComparedUnit, YearValue } from './queries';

/** A one-year fall of this fraction, in a year in which the province gained a district, is flagged as a possible split. */
const SPLIT_MIN_DROP = 0.1;

export type SeriesMode = 'index' | 'count';

export interface PopulationSeries {
  title: string;
  /** One for each unit, in its order. A unit with no usable series has no points. */
  pointsByUnit: YearValue[][];
  notes: string[];
}

/** The first year that every series has, so that all indexes share one base. */
function findBaseYear(units: ComparedUnit[]): number | undefined {
  const allSeries = units.map(({ series }) => series).filter((series) => series.length > 0);
  return allSeries[0]?.find(({ year }) =>
    allSeries.every((series) => series.some((point) => point.year === year && point.value > 0)),
  )?.year;
}

function createIndex(series: YearValue[], baseYear: number): YearValue[] {
  const baseValue = series.find(({ year }) => year === baseYear)?.value;
  if (!baseValue) return [];
  return series
    .filter(({ year }) => year >= baseYear)
    .map(({ year, value }) => ({ year, value: Math.round((value / baseValue) * 1000) / 10 }));
}

function findSplitYears({ type, series, districtStartYears }: ComparedUnit): number[] {
  if (type === 'province') return [];
  return series
    .filter(({ value }, index) => value <= (series[index - 1]?.value ?? 0) * (1 - SPLIT_MIN_DROP))
    .map(({ year }) => year)
    .filter((year) => districtStartYears.includes(year));
}

function listNotes(units: ComparedUnit[], firstShownYear: number, formatter: Formatter): string[] {
  const t = translators[formatter.language].getFixedT(null, 'compare');
  const firstYear = Math.min(...units.flatMap(({ series }) => series[0]?.year ?? []));
  const unitNotes = units.flatMap((unit) => {
    const name = formatter.formatFullUnitName(unit);
    const startYear = unit.series[0]?.year;
    if (startYear === undefined) return t('notes.missingSeries', { name });
    const splitNotes = findSplitYears(unit)
      .filter((year) => year > firstShownYear)
      .map((year) => t('notes.split', { name, year }));
    return startYear > firstYear ? [t('notes.lateStart', { name, year: startYear }), ...splitNotes] : splitNotes;
  });
  return units.some(({ type }) => type === 'district') ? [...unitNotes, t('notes.boundaries')] : unitNotes;
}

/** Falls back to counts where the series have no year in common. */
export function buildPopulationSeries(units: ComparedUnit[], mode: SeriesMode, formatter: Formatter): PopulationSeries {
  const t = translators[formatter.language].getFixedT(null, 'compare');
  const baseYear = mode === 'index' ? findBaseYear(units) : undefined;
  return {
    title: baseYear ? t('series.indexTitle', { year: baseYear }) : t('series.countTitle'),
    pointsByUnit: units.map(({ series }) => (baseYear ? createIndex(series, baseYear) : series)),
    notes: listNotes(units, baseYear ?? 0, formatter),
  };
}
