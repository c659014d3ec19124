import { unitType } from '@salname/dataset/records/fields';
import { z } from 'zod';

import type { Unit } from '@/database/units';
import type { CsvTable } from '@/hooks/useCsvExport';
import { isInArea } from '@/lib/areaFilter';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';
import { FIGURES, getFigure, sortByFigure } from '@/lib/unitFigures';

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

/** Ranks the units that are in the chosen region or province. Those without the figure are last in either order. */
export function buildRanking(allUnits: Unit[], options: RankingOptions, formatter: Formatter): Ranking {
  const { figure, region, province, order } = options;
  const scopedUnits = allUnits.filter((unit) => isInArea(unit, { region, provinceId: province }));
  const units = sortByFigure(scopedUnits, figure);
  const values = units.map((unit) => getFigure(unit, figure));
  const getExtent = createBarScale(figure, values);
  const { title, getOwnPeriod } = createFigureLabels(units, figure, formatter);

  const rows = units.map((unit): RankingRow => {
    const value = getFigure(unit, figure);
    const rank = value === null ? null : values.indexOf(value) + 1;
    return { unit, rank, value, period: getOwnPeriod(unit), extent: getExtent(value) };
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
