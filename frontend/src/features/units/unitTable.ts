import type { Unit } from '@/database/units';
import type { CsvTable } from '@/hooks/useCsvExport';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';
import { CHANGE_BASE_YEARS, type Figure, FIGURES, getFigure } from '@/lib/unitFigures';

/** A figure's name with its unit of measure and year. */
export function describeFigure(figure: Figure, unit: Unit, { language }: Formatter): string {
  const years = {
    year: unit.populationYear,
    baseYear: CHANGE_BASE_YEARS[unit.type],
    developmentYear: unit.developmentYear,
  };
  return translators[language].t(`units:figureHeadings.${figure}`, years);
}

export function buildUnitTable(title: string, units: Unit[], formatter: Formatter): CsvTable {
  const { t } = translators[formatter.language];
  const [firstUnit] = units;
  const hasDistricts = firstUnit?.type === 'district';
  const header = [
    t('units:code'),
    ...(hasDistricts ? [t('unit.district')] : []),
    t('unit.province'),
    t('unit.region'),
    ...FIGURES.map((figure) => (firstUnit ? describeFigure(figure, firstUnit, formatter) : null)),
  ];
  const rows = units.map((unit) => [
    unit.id,
    ...(hasDistricts ? [formatter.formatUnitName(unit)] : []),
    unit.provinceName,
    formatter.formatRegion(unit),
    ...FIGURES.map((figure) => getFigure(unit, figure)),
  ]);
  return { title, rows: [header, ...rows], sources: t('figureSources') };
}
