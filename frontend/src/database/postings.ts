import { comparePostings, findCurrentHolder } from '@salname/dataset/postingOrder';
import type { Posting } from '@salname/dataset/records/people';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import type { UnitNames } from '@/lib/formatter';

import type { Unit } from './units';

/** A posting with its person, unit and source. */
export interface PostingDetail extends Posting {
  fullName: string;
  photoUrl: string | null;
  unit: UnitNames;
  sourcePublisher: string;
  sourceDate: string | null;
  sourceUrl: string;
}

type PostingRow = Omit<PostingDetail, 'unit'> & { unitName: string; provinceId: string; provinceName: string };

async function listPostings(
  database: SqlExecutor,
  column: 'unitId' | 'personId',
  id: string,
): Promise<PostingDetail[]> {
  const rows = await database.query<PostingRow>(
    `SELECT postings.*, people.fullName, people.photoUrl, coalesce(districts.name, provinces.name) AS unitName,
       provinces.id AS provinceId, provinces.name AS provinceName, sources.publisher AS sourcePublisher,
       sources.date AS sourceDate, sources.url AS sourceUrl
     FROM postings
       JOIN people ON people.id = postings.personId
       JOIN sources ON sources.id = postings.sourceId
       LEFT JOIN districts ON districts.id = postings.unitId
       JOIN provinces ON provinces.id = coalesce(districts.provinceId, postings.unitId)
     WHERE postings.${column} = ?`,
    [id],
  );
  return rows
    .map(({ unitName, provinceId, provinceName, ...posting }) => ({
      ...posting,
      unit: { id: posting.unitId, name: unitName, provinceId, provinceName },
    }))
    .sort(comparePostings);
}

export function listUnitPostings(database: SqlExecutor, unitId: string): Promise<PostingDetail[]> {
  return listPostings(database, 'unitId', unitId);
}

export function listPersonPostings(database: SqlExecutor, personId: string): Promise<PostingDetail[]> {
  return listPostings(database, 'personId', personId);
}

export interface UnitOffice {
  /** The unit's own current governor or district governor. */
  holder: PostingDetail | null;
  deputies: PostingDetail[];
  /** The last known holder, when there is no current one. */
  formerHolder: PostingDetail | null;
  /** The province's governor, for a district with no holder of its own. */
  provinceGovernor: PostingDetail | null;
}

export async function getUnitOffice(database: SqlExecutor, unit: Unit): Promise<UnitOffice> {
  const postings = await listUnitPostings(database, unit.id);
  const deputies = postings.filter((posting) => posting.title === 'deputy_governor' && posting.endDate === null);
  const holder = findCurrentHolder(postings);
  if (holder) return { holder, deputies, formerHolder: null, provinceGovernor: null };

  const formerHolder = postings.find((posting) => posting.title !== 'deputy_governor') ?? null;
  const provincePostings = unit.type === 'district' ? await listUnitPostings(database, unit.provinceId) : [];
  return { holder: null, deputies, formerHolder, provinceGovernor: findCurrentHolder(provincePostings) ?? null };
}
