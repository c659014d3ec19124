import { unitType } from '@salname/dataset/records/fields';
import { z } from 'zod';

import type { Unit } from '@/database/units';
import type { CsvTable } from '@/hooks/useCsvExport';
import { isInArea } from '@/lib/areaFilter';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';
import { type Figure, FIGURES, getFigure, getRank, sortByFigure } from '@/lib/unitFigures';

import { type BarExtent, createBarScale } from './barScale';
import { createFigureLabels } from './figureLabels';

/** The route's parameters. A missing or malformed one takes its default, and `province` implies districts. */
export const rankingOptionsSchema = z
  .object({
    figure: z.enum(FIGURES).catch('population'),
    type: unitType.catch('province'),
    region: z.string().min(1).nullable().catch(null),
    province: z.string().min(1).nullable().catch(null),
    order: z.enum(['highestFirst', 'lowestFirst']).catch('highestFirst'),
  })
  .transform((options) => (options.province ? { ...options, type: 'district' as const } : options));

export type RankingOptions = z.infer<typeof rankingOptionsSchema>;

export interface RankingRow {
  unit: Unit;
  /** Equal values share a rank. Null where the unit lacks the figure. */
  rank: number | null;
  value: number | null;
  /** Set where the rows' figures are for different years. */
  period: string | null;
  extent: BarExtent;
}

export interface Ranking {
  title: string;
  /** `Ege · 8 il`. */
  scope: string;
  rows: RankingRow[];
}

function describeScope(units: Unit[], { type, region, province }: RankingOptions, formatter: Formatter): string {
  const t = translators[formatter.language].getFixedT(null, 'compare');
  const [unit] = units;
  let name: string = t('rankings.country');
  if (unit && region) name = formatter.formatRegion(unit);
  if (unit && province) name = unit.provinceName;
  return `${name} · ${t(`rankings.${type}Count`, { count: units.length })}`;
}

/** `getRank` for each of `sortedUnits` in linear time: a unit can tie only with the one before it. */
function listRanks(sortedUnits: Unit[], figure: Figure): (number | null)[] {
  let rank = 1;
  return sortedUnits.map((unit, index) => {
    const rankAgainstPrevious = getRank(unit, sortedUnits.slice(Math.max(index - 1, 0), index), figure);
    if (rankAgainstPrevious === null) return null;
    if (rankAgainstPrevious > 1) rank = index + 1;
    return rank;
  });
}

/** Ranks the units that are in the chosen region or province. Those without the figure are last in either order. */
export function buildRanking(allUnits: Unit[], options: RankingOptions, formatter: Formatter): Ranking {
  const { figure, region, province, order } = options;
  const scopedUnits = allUnits.filter((unit) => isInArea(unit, { region, provinceId: province }));
  const units = sortByFigure(scopedUnits, figure);
  const values = units.map((unit) => getFigure(unit, figure));
  const ranks = listRanks(units, figure);
  const getExtent = createBarScale(figure, values);
  const { title, getOwnPeriod } = createFigureLabels(units, figure, formatter);

  const rows = units.map((unit, index): RankingRow => {
    const value = getFigure(unit, figure);
    return { unit, rank: ranks[index] ?? null, value, period: getOwnPeriod(unit), extent: getExtent(value) };
  });
  const rankedRows = rows.filter(({ rank }) => rank !== null);
  if (order === 'lowestFirst') rankedRows.reverse();
  return {
    title,
    scope: describeScope(units, options, formatter),
    rows: [...rankedRows, ...rows.filter(({ rank }) => rank === null)],
  };
}

export function buildRankingTable({ title, scope, rows }: Ranking, formatter: Formatter): CsvTable {
  const { t } = translators[formatter.language];
  const hasDistricts = rows.some(({ unit }) => unit.type === 'district');
  const hasPeriods = rows.some(({ period }) => period !== null);
  const header = [
    t('compare:rankings.rank'),
    ...(hasDistricts ? [t('unit.district'), t('unit.province')] : [t('unit.province'), t('unit.region')]),
    title,
    ...(hasPeriods ? [t('compare:rankings.period')] : []),
  ];
  const bodyRows = rows.map(({ unit, rank, value, period }) => [
    rank,
    formatter.formatUnitName(unit),
    hasDistricts ? unit.provinceName : formatter.formatRegion(unit),
    value,
    ...(hasPeriods ? [period] : []),
  ]);
  return { title: `${title} · ${scope}`, rows: [header, ...bodyRows], sources: t('figureSources') };
}
