import type { UnitType } from '@salname/dataset/records/units';

export const FIGURES = ['population', 'area', 'density', 'change', 'development'] as const;
export type Figure = (typeof FIGURES)[number];

/** The last district was founded in 2018; an earlier base would show a split as a loss. */
export const CHANGE_BASE_YEARS: Record<UnitType, number> = { province: 2007, district: 2018 };

export interface UnitFigures {
  population: number;
  areaKm2: number | null;
  /** The population in the unit type's `CHANGE_BASE_YEARS` year. */
  basePopulation: number | null;
  developmentRank: number | null;
}

function computeExactFigure(unit: UnitFigures, figure: Figure): number | null {
  switch (figure) {
    case 'population':
      return unit.population;
    case 'area':
      return unit.areaKm2 || null;
    case 'density':
      return unit.areaKm2 ? unit.population / unit.areaKm2 : null;
    case 'change':
      return unit.basePopulation ? (unit.population / unit.basePopulation - 1) * 100 : null;
    case 'development':
      return unit.developmentRank;
  }
}

/** Density is in people/km² and change in percent, both rounded to one decimal. */
export function getFigure(unit: UnitFigures, figure: Figure): number | null {
  const value = computeExactFigure(unit, figure);
  return value === null || Number.isInteger(value) ? value : Math.round(value * 10) / 10;
}

/** Unrounded, so that rounding creates no ties. Higher is first. Development is already a rank, so its lowest value is first. */
function getScore(unit: UnitFigures, figure: Figure): number {
  const value = computeExactFigure(unit, figure);
  if (value === null) return -Number.MAX_VALUE;
  return figure === 'development' ? -value : value;
}

/** Stable; units without the figure come last. */
export function sortByFigure<Unit extends UnitFigures>(units: Unit[], figure: Figure): Unit[] {
  return units
    .map((unit) => ({ unit, score: getScore(unit, figure) }))
    .sort((first, second) => second.score - first.score)
    .map(({ unit }) => unit);
}

/** The unit's rank among `peers`, starting at 1. Equal values share a rank. */
export function getRank(unit: UnitFigures, peers: UnitFigures[], figure: Figure): number | null {
  if (getFigure(unit, figure) === null) return null;
  const score = getScore(unit, figure);
  return peers.filter((peer) => getScore(peer, figure) > score).length + 1;
}
