import type { UnitType } from '@salname/dataset/records/units';

import type { Formatter } from '@/lib/formatter';
import { type Figure, getFigure } from '@/lib/unitFigures';

import { type BarExtent, createBarScale } from './barScale';
import { createFigureLabels, getChangeBaseYear } from './figureLabels';
import type { ComparedUnit, Comparison } from './queries';

const SHARED_FIGURES: Figure[] = ['population', 'density', 'area', 'change'];
const UNIT_TYPES: UnitType[] = ['province', 'district'];

export interface FigureGroup {
  figure: Figure;
  title: string;
  bars: { unitId: string; label: string; value: number | null; extent: BarExtent }[];
}

/** `scaleValues` widens the scale beyond the units' own values. */
function buildGroup(
  units: ComparedUnit[],
  figure: Figure,
  formatter: Formatter,
  scaleValues: number[] = [],
): FigureGroup {
  const { title, getOwnPeriod } = createFigureLabels(units, figure, formatter);
  const getExtent = createBarScale(figure, [...units.map((unit) => getFigure(unit, figure)), ...scaleValues]);
  const bars = units.map((unit) => {
    const value = getFigure(unit, figure);
    const label = [formatter.formatFullUnitName(unit), getOwnPeriod(unit)].filter(Boolean).join(' · ');
    return { unitId: unit.id, label, value, extent: getExtent(value) };
  });
  return { figure, title, bars };
}

/** Provinces and districts have separate development rankings, so each type gets its own group. */
export function buildFigureGroups({ units, lastDevelopmentRanks }: Comparison, formatter: Formatter): FigureGroup[] {
  const baseYear = getChangeBaseYear(units);
  const rebasedUnits = units.map((unit) => ({
    ...unit,
    basePopulation: unit.series.find(({ year }) => year === baseYear)?.value ?? null,
  }));
  const developmentGroups = UNIT_TYPES.flatMap((type) => {
    const peers = units.filter((unit) => unit.type === type);
    return peers.length > 0 ? buildGroup(peers, 'development', formatter, [lastDevelopmentRanks[type]]) : [];
  });
  return [...SHARED_FIGURES.map((figure) => buildGroup(rebasedUnits, figure, formatter)), ...developmentGroups];
}
