import { INSTITUTION_TYPES } from '../records/institutions';
import type { TableName } from '../tables';
import { getGroupIndex, type SearchGroup } from './groups';
import { buildJoinedNameKeySql } from './nameKey';
import type { SearchableTable } from './searchColumns';

/** How the records of a table become search entries. Each `…Sql` field is an expression over `entry`, the record. */
export interface EntrySource {
  table: SearchableTable;
  groups: [SearchGroup, ...SearchGroup[]];
  /** A table that the expressions read, in which each record belongs to the one entry that `column` names. */
  child?: { table: Exclude<TableName, 'population'>; column: string };
  /** Links an entry to the units whose names it shows. The expressions must read no figures of those units. */
  unitLink?: { table: TableName; entryColumn: string; unitColumn: string };
  joinSql?: string;
  /** Leaves records out of the index. */
  conditionSql?: string;
  /** Chooses among `groups`, when there are several. */
  groupIndexSql?: string;
  /** Higher wins a tie. */
  prioritySql: string;
  nameSql: string;
  /** Replaces the record's own `nameKeys`. */
  nameKeysSql?: string;
  /** Replaces the record's own `contextWords`. */
  contextSql?: string;
  /** JSON, as in `DetailsByGroup`. */
  detailsSql: string;
}

/** `2026-11` gives 20261100, and an unknown date 0. */
function buildDateNumberSql(column: string): string {
  return `coalesce(CAST(substr(replace(${column}, '-', '') || '0000', 1, 8) AS INTEGER), 0)`;
}

function buildUnitNamesSql(district: string, province: string): string {
  return `json_object('id', coalesce(${district}.id, ${province}.id), 'name', coalesce(${district}.name, ${province}.name),
    'provinceId', ${province}.id, 'provinceName', ${province}.name)`;
}

const UNIT_NAMES_SQL = buildUnitNamesSql('district', 'province');
const UNIT_JOIN_SQL = `LEFT JOIN districts AS district ON district.id = unitId
  JOIN provinces AS province ON province.id = coalesce(district.provinceId, unitId)`;
const INSTITUTION_RANK_SQL = `CASE type ${INSTITUTION_TYPES.map(
  (type, index) => `WHEN '${type}' THEN ${INSTITUTION_TYPES.length - index}`,
).join(' ')} END`;

export const ENTRY_SOURCES: EntrySource[] = [
  {
    table: 'provinces',
    groups: ['provinces'],
    prioritySql: 'population',
    nameSql: 'name',
    detailsSql: `json_object('unit', ${buildUnitNamesSql('entry', 'entry')}, 'isCentral', 0,
      'population', population, 'aliases', json(aliases))`,
  },
  {
    table: 'districts',
    groups: ['districts'],
    unitLink: { table: 'districts', entryColumn: 'id', unitColumn: 'provinceId' },
    joinSql: 'JOIN provinces AS province ON province.id = entry.provinceId',
    prioritySql: 'entry.population',
    nameSql: 'entry.name',
    // `bolu merkez` and `merkez bolu` are whole names too.
    nameKeysSql: `concat_ws(' ', entry.nameKeys, (
      SELECT group_concat(${buildJoinedNameKeySql('provinceKey.value', 'districtKey.value')}
        || ' ' || ${buildJoinedNameKeySql('districtKey.value', 'provinceKey.value')}, ' ')
      FROM json_each(province.nameKeys) AS provinceKey, json_each(entry.nameKeys) AS districtKey))`,
    contextSql: "concat_ws(' ', province.filterText, province.aliasWords)",
    detailsSql: `json_object('unit', ${buildUnitNamesSql('entry', 'province')}, 'isCentral', isCentral,
      'population', entry.population, 'aliases', json(entry.aliases))`,
  },
  {
    table: 'people',
    groups: ['people'],
    child: { table: 'postings', column: 'personId' },
    unitLink: { table: 'postings', entryColumn: 'personId', unitColumn: 'unitId' },
    prioritySql: `(SELECT coalesce(max(CASE title WHEN 'governor' THEN 3 WHEN 'district_governor' THEN 2 ELSE 1 END), 0)
      FROM postings WHERE personId = entry.id AND endDate IS NULL)`,
    nameSql: 'fullName',
    detailsSql: `json_object('photoUrl', photoUrl, 'postings', (
      SELECT json_group_array(json_object('id', postings.id, 'title', title,
        'startDate', startDate, 'endDate', endDate, 'unit', ${UNIT_NAMES_SQL}) ORDER BY postings.id)
      FROM postings ${UNIT_JOIN_SQL} WHERE personId = entry.id))`,
  },
  {
    table: 'documents',
    groups: ['legislation', 'caseLaw'],
    conditionSql: 'duplicateOfId IS NULL',
    groupIndexSql: `iif(category IN ('court_decision', 'audit_decision'),
      ${getGroupIndex('caseLaw')}, ${getGroupIndex('legislation')})`,
    // Core documents first, then laws, then other standing legislation, then the newest.
    prioritySql: `(isCore * 3 + (section = 'legislation') + (docType IS 'law')) * 21000000 + ${buildDateNumberSql('date')}`,
    nameSql: 'title',
    detailsSql: "json_object('docType', docType, 'category', category, 'number', number, 'date', date)",
  },
  {
    table: 'institutions',
    groups: ['institutions'],
    unitLink: { table: 'institutions', entryColumn: 'id', unitColumn: 'unitId' },
    joinSql: UNIT_JOIN_SQL,
    prioritySql: `${INSTITUTION_RANK_SQL} * 10000 - unitId`,
    nameSql: 'nameTr',
    contextSql: "concat_ws(' ', district.filterText, province.filterText, province.aliasWords)",
    detailsSql: `json_object('type', type, 'unit', ${UNIT_NAMES_SQL})`,
  },
  {
    table: 'news',
    groups: ['articles', 'news'],
    groupIndexSql: `iif(kind = 'article', ${getGroupIndex('articles')}, ${getGroupIndex('news')})`,
    prioritySql: buildDateNumberSql('publishedAt'),
    nameSql: 'title',
    detailsSql: "json_object('titleEn', titleEn, 'publishedAt', publishedAt)",
  },
];
