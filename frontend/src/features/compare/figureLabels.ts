import type { Unit } from '@/database/units';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';
import { CHANGE_BASE_YEARS, type Figure } from '@/lib/unitFigures';

/** The year or years that the unit's figure is for. Area has none. */
function getPeriod(unit: Unit, figure: Figure, changeBaseYear: number): string | null {
  if (figure === 'area') return null;
  if (figure === 'development') return String(unit.developmentYear);
  return figure === 'change' ? `${changeBaseYear}–${unit.populationYear}` : String(unit.populationYear);
}

/** The latest of the units' base years, so that a province and a district cover the same period. */
export function getChangeBaseYear(units: Unit[]): number {
  return Math.max(...units.map(({ type }) => CHANGE_BASE_YEARS[type]));
}

export interface FigureLabels {
  /** The figure, its unit of measure and the period that all units share. */
  title: string;
  /** The unit's own period where the units differ in it, else null. */
  getOwnPeriod(unit: Unit): string | null;
}

/** For `development`, `units` must be of one type. */
export function createFigureLabels(units: Unit[], figure: Figure, { language }: Formatter): FigureLabels {
  const { t } = translators[language];
  const changeBaseYear = getChangeBaseYear(units);
  const [period, ...otherPeriods] = new Set(units.map((unit) => getPeriod(unit, figure, changeBaseYear)));
  const hasSharedPeriod = otherPeriods.length === 0;
  const names: Record<Figure, string> = {
    population: t('figures.population'),
    area: `${t('figures.area')} (km²)`,
    density: `${t('figures.density')} (${t('densityUnit')})`,
    change: `${t('figures.change')} (%)`,
    development: t(`compare:developmentOf.${units[0]?.type ?? 'province'}`),
  };
  return {
    title: hasSharedPeriod && period ? `${names[figure]}, ${period}` : names[figure],
    getOwnPeriod: (unit) => (hasSharedPeriod ? null : getPeriod(unit, figure, changeBaseYear)),
  };
}
