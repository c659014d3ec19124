import type { PopulationRecord, UnitType } from '@salname/dataset/records/units';
import type { SqlExecutor, SqlValue } from '@salname/dataset/sqlite/database';
import { readRecords } from '@salname/dataset/sqlite/rowReader';

import type { UnitNames } from '@/lib/formatter';
import { CHANGE_BASE_YEARS, type UnitFigures } from '@/lib/unitFigures';

/** A province or a district. A province's `provinceId` is its own id. */
export interface Unit extends UnitNames, UnitFigures {
  type: UnitType;
  region: string;
  regionEnglish: string;
  isCentral: 0 | 1;
  populationYear: number;
  developmentLevel: number | null;
  developmentYear: number;
  /** The normalized names of the unit and its province. */
  filterText: string;
}

const UNIT_SQL = `
  SELECT id, type, name, provinceId, provinceName, region, regionEnglish, isCentral, areaKm2, population,
    populationYear, developmentRank, developmentLevel, developmentYear,
    filterText || ' ' || provinceFilterText AS filterText,
    (SELECT base.population FROM population AS base WHERE base.unitId = units.id
      AND base.year = iif(units.type = 'province', ${CHANGE_BASE_YEARS.province}, ${CHANGE_BASE_YEARS.district})
    ) AS basePopulation
  FROM units`;

function queryUnits(database: SqlExecutor, condition: string, parameter: SqlValue): Promise<Unit[]> {
  return database.query<Unit>(`${UNIT_SQL} WHERE ${condition} ORDER BY sortKey, provinceSortKey`, [parameter]);
}

// Each list is in Turkish alphabetical order.

export function listUnits(database: SqlExecutor, type: UnitType): Promise<Unit[]> {
  return queryUnits(database, 'type = ?', type);
}

export function listDistricts(database: SqlExecutor, provinceId: string): Promise<Unit[]> {
  return queryUnits(database, "type = 'district' AND provinceId = ?", provinceId);
}

/** Unknown ids are left out. */
export function listUnitsByIds(database: SqlExecutor, ids: string[]): Promise<Unit[]> {
  return queryUnits(database, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
}

export async function getUnit(database: SqlExecutor, id: string): Promise<Unit | null> {
  const [unit] = await queryUnits(database, 'id = ?', id);
  return unit ?? null;
}

export function listPopulation(database: SqlExecutor, unitId: string): Promise<PopulationRecord[]> {
  return readRecords(database, 'population', 'WHERE unitId = ? ORDER BY year', [unitId]);
}
