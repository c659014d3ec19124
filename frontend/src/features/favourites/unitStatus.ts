import { findCurrentHolder } from '@salname/dataset/postingOrder';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import { listUnitPostings } from '@/database/postings';
import { listUnitsByIds, type Unit } from '@/database/units';
import type { UnitSnapshot } from '@/state/favourites';

export interface UnitStatus {
  unit: Unit;
  holderName: string | null;
  snapshot: UnitSnapshot;
}

async function getUnitStatus(database: SqlExecutor, unit: Unit): Promise<UnitStatus> {
  const [postings, news] = await Promise.all([
    listUnitPostings(database, unit.isCentral ? unit.provinceId : unit.id),
    database.query<{ id: string }>('SELECT id FROM news WHERE instr(unitIds, json_quote(?))', [unit.id]),
  ]);
  const holder = findCurrentHolder(postings);
  const { population, populationYear } = unit;
  return {
    unit,
    holderName: holder?.fullName ?? null,
    snapshot: { holderId: holder?.personId ?? null, population, populationYear, newsIds: news.map(({ id }) => id) },
  };
}

/** A central district's holder is its province's governor. Unknown ids are left out. */
export async function listUnitStatuses(database: SqlExecutor, unitIds: string[]): Promise<UnitStatus[]> {
  const units = await listUnitsByIds(database, unitIds);
  return Promise.all(units.map((unit) => getUnitStatus(database, unit)));
}

export interface UnitChanges {
  isHolderChanged: boolean;
  isPopulationChanged: boolean;
  newNewsCount: number;
}

export function compareSnapshots(viewed: UnitSnapshot, current: UnitSnapshot): UnitChanges {
  return {
    isHolderChanged: viewed.holderId !== current.holderId,
    isPopulationChanged: viewed.population !== current.population || viewed.populationYear !== current.populationYear,
    newNewsCount: current.newsIds.filter((id) => !viewed.newsIds.includes(id)).length,
  };
}
