import type { District, PopulationRecord, Province } from '@salname/dataset/records/units';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord } from '@salname/dataset/sqlite/rowReader';

import { getUnitOffice, type UnitOffice } from '@/database/postings';
import { getUnit, listDistricts, listPopulation, type Unit } from '@/database/units';

export interface UnitDetail {
  unit: Unit;
  record: Province | District;
  /** Null for a province. */
  province: Unit | null;
  /** Empty for a district. */
  districts: Unit[];
  office: UnitOffice;
  population: PopulationRecord[];
  /** The rank by population among all `peerCount` units of the same type. */
  populationRank: number;
  peerCount: number;
}

export async function getUnitDetail(database: SqlExecutor, id: string): Promise<UnitDetail | null> {
  const unit = await getUnit(database, id);
  if (!unit) return null;
  const isProvince = unit.type === 'province';
  const table = isProvince ? 'provinces' : 'districts';
  const [record, province, districts, office, population, [ranking]] = await Promise.all([
    readRecord(database, table, id),
    isProvince ? null : getUnit(database, unit.provinceId),
    isProvince ? listDistricts(database, id) : [],
    getUnitOffice(database, unit),
    listPopulation(database, id),
    database.query<Pick<UnitDetail, 'populationRank' | 'peerCount'>>(
      `SELECT sum(population > ?) + 1 AS populationRank, count(*) AS peerCount FROM ${table}`,
      [unit.population],
    ),
  ]);
  return record && ranking ? { unit, record, province, districts, office, population, ...ranking } : null;
}
