import { type Institution, INSTITUTION_TYPES, type InstitutionType } from '@salname/dataset/records/institutions';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord, readRecords } from '@salname/dataset/sqlite/rowReader';
import { normalizeSearchText } from '@salname/dataset/text/normalize';

import { getUnit, type Unit } from '@/database/units';
import type { AreaFilter } from '@/lib/areaFilter';

export interface InstitutionFilters {
  query: string;
  area: AreaFilter;
  type: InstitutionType | null;
  sort: 'name' | 'plate';
}

export interface InstitutionSummary extends Pick<Institution, 'id' | 'type' | 'nameTr' | 'unitId'> {
  unitName: string;
  provinceId: string;
  provinceName: string;
}

const PAGE_SIZE = 60;

/** A word matches the institution's name, its unit's or its province's. */
const WORD_CONDITION = `(instr(institutions.filterText, ?)
  OR unitId IN (SELECT id FROM units WHERE instr(filterText || ' ' || provinceFilterText, ?)))`;

export interface InstitutionPage {
  institutions: InstitutionSummary[];
  totalCount: number;
}

/** Filters in SQL and returns the first `pageCount` pages, because the table is too long to load whole. */
export async function listInstitutions(
  database: SqlExecutor,
  { query, area, type, sort }: InstitutionFilters,
  pageCount: number,
): Promise<InstitutionPage> {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const conditions = [
    ...words.map((word) => ({ sql: WORD_CONDITION, values: [word, word] })),
    { sql: 'type = ?', values: [type] },
    { sql: 'provinces.region = ?', values: [area.region] },
    { sql: 'provinces.id = ?', values: [area.provinceId] },
  ].filter(({ values }) => values[0] !== null);
  // A window count would read every row, which the unfiltered list can avoid.
  const totalCountSql = conditions.length > 0 ? 'count(*) OVER ()' : '(SELECT count(*) FROM institutions)';

  const institutions = await database.query<InstitutionSummary & { totalCount: number }>(
    `SELECT institutions.id, type, nameTr, unitId, coalesce(districts.name, provinces.name) AS unitName,
       provinces.id AS provinceId, provinces.name AS provinceName, ${totalCountSql} AS totalCount
     FROM institutions
       LEFT JOIN districts ON districts.id = institutions.unitId
       LEFT JOIN provinces ON provinces.id = coalesce(districts.provinceId, institutions.unitId)
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'true'}
     ORDER BY ${sort === 'plate' ? 'provinces.id,' : ''} institutions.sortKey LIMIT ?`,
    [...conditions.flatMap(({ values }) => values), pageCount * PAGE_SIZE],
  );
  return { institutions, totalCount: institutions[0]?.totalCount ?? 0 };
}

/** Ordered by type, from the governorship down, then by name. */
export async function listUnitInstitutions(database: SqlExecutor, unitId: string): Promise<Institution[]> {
  const institutions = await readRecords(database, 'institutions', 'WHERE unitId = ? ORDER BY sortKey', [unitId]);
  return institutions.sort(
    (first, second) => INSTITUTION_TYPES.indexOf(first.type) - INSTITUTION_TYPES.indexOf(second.type),
  );
}

export async function getInstitutionDetail(
  database: SqlExecutor,
  id: string,
): Promise<{ institution: Institution; unit: Unit } | null> {
  const institution = await readRecord(database, 'institutions', id);
  const unit = institution && (await getUnit(database, institution.unitId));
  return institution && unit && { institution, unit };
}
