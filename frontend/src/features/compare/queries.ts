import type { UnitType } from '@salname/dataset/records/units';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import { listPopulation, listUnitsByIds, type Unit } from '@/database/units';

export const MAX_UNIT_COUNT = 4;

export interface YearValue {
  year: number;
  value: number;
}

export interface ComparedUnit extends Unit {
  /** The population in each year, in year order. */
  series: YearValue[];
  /** The years in which the series of a district in this unit's province starts. */
  districtStartYears: number[];
}

export interface Comparison {
  /** In the requested order. */
  units: ComparedUnit[];
  unknownIds: string[];
  isTruncated: boolean;
  lastDevelopmentRanks: Record<UnitType, number>;
}

/** `63,6,63` gives `['63', '06']`. */
export function parseUnitIds(parameter: string | string[] = ''): string[] {
  const ids = String(parameter)
    .split(',')
    .map((id) => id.trim().replace(/^\d$/, '0$&'));
  return [...new Set(ids.filter(Boolean))];
}

async function loadComparedUnit(database: SqlExecutor, unit: Unit): Promise<ComparedUnit> {
  const records = await listPopulation(database, unit.id);
  const startYears = await database.query<{ year: number }>(
    'SELECT DISTINCT (SELECT min(year) FROM population WHERE unitId = districts.id) AS year FROM districts WHERE provinceId = ?',
    [unit.provinceId],
  );
  return {
    ...unit,
    series: records.map(({ year, population }) => ({ year, value: population })),
    districtStartYears: startYears.map(({ year }) => year),
  };
}

export async function loadComparison(database: SqlExecutor, unitIds: string[]): Promise<Comparison> {
  const knownUnits = await listUnitsByIds(database, unitIds);
  const units = unitIds.flatMap((id) => knownUnits.find((unit) => unit.id === id) ?? []);
  const [lastDevelopmentRanks = { province: 0, district: 0 }] = await database.query<Record<UnitType, number>>(
    'SELECT (SELECT max(sege2017Rank) FROM provinces) AS province, (SELECT max(sege2022Rank) FROM districts) AS district',
  );
  return {
    units: await Promise.all(units.slice(0, MAX_UNIT_COUNT).map((unit) => loadComparedUnit(database, unit))),
    unknownIds: unitIds.filter((id) => !knownUnits.some((unit) => unit.id === id)),
    isTruncated: units.length > MAX_UNIT_COUNT,
    lastDevelopmentRanks,
  };
}
