import { INSTITUTION_TYPES } from '../records/institutions';
import type { TableName } from '../tables';
import { getGroupIndex, type SearchGroup } from './groups';

export interface EntrySource {
  groups: SearchGroup[];
  /** The table whose records are the entries, under the same ids. */
  table: Exclude<TableName, 'population'>;
  /** A table that `sql` reads, in which each record belongs to the one entry that `column` names. */
  child?: { table: Exclude<TableName, 'population'>; column: string };
  /** The other tables that `sql` reads. */
  joinedTables: TableName[];
  /**
   * Selects groupIndex, id, priority (higher wins a tie), name, aliases (other names, separated
   * by `;`), codes (plate codes or citations, likewise), context (words that narrow a search), details
   * and searchName (the name again, from `filterText` where the table has it, which saves normalizing it).
   */
  sql: string;
}

function buildAliasesSql(table: string): string {
  return `iif(${table}.aliases = '[]', '', (SELECT group_concat(value, ';') FROM json_each(${table}.aliases)))`;
}

/** `2026-11` gives 20261100, and an unknown date 0. */
function buildDateNumberSql(column: string): string {
  return `coalesce(CAST(substr(replace(${column}, '-', '') || '0000', 1, 8) AS INTEGER), 0)`;
}

const PROVINCE_NAMES_SQL = `province.name || ';' || ${buildAliasesSql('province')}`;
const UNIT_NAMES_SQL = `json_object('id', coalesce(district.id, province.id), 'name', coalesce(district.name, province.name),
  'provinceId', province.id, 'provinceName', province.name)`;
const UNIT_JOIN_SQL = `LEFT JOIN districts AS district ON district.id = unitId
  JOIN provinces AS province ON province.id = coalesce(district.provinceId, unitId)`;
const INSTITUTION_RANK_SQL = `CASE type ${INSTITUTION_TYPES.map(
  (type, index) => `WHEN '${type}' THEN ${INSTITUTION_TYPES.length - index}`,
).join(' ')} END`;
const CONSTITUTION_ID = 'anayasa-2709';

export const ENTRY_SOURCES: EntrySource[] = [
  {
    groups: ['provinces'],
    table: 'provinces',
    joinedTables: [],
    sql: `SELECT ${getGroupIndex('provinces')}, id, population, name, ${buildAliasesSql('provinces')}, id, id,
        json_object('unit', json_object('id', id, 'name', name, 'provinceId', id, 'provinceName', name),
          'isCentral', 0, 'population', population, 'aliases', json(aliases)), filterText
      FROM provinces`,
  },
  {
    groups: ['districts'],
    table: 'districts',
    joinedTables: ['provinces'],
    sql: `SELECT ${getGroupIndex('districts')}, district.id, district.population, district.name,
        ${buildAliasesSql('district')}, '', ${PROVINCE_NAMES_SQL},
        json_object('unit', ${UNIT_NAMES_SQL}, 'isCentral', isCentral,
          'population', district.population, 'aliases', json(district.aliases)), district.filterText
      FROM districts AS district JOIN provinces AS province ON province.id = district.provinceId`,
  },
  {
    groups: ['people'],
    table: 'people',
    child: { table: 'postings', column: 'personId' },
    joinedTables: ['districts', 'provinces'],
    sql: `SELECT ${getGroupIndex('people')}, id,
        (SELECT coalesce(max(CASE title WHEN 'governor' THEN 3 WHEN 'district_governor' THEN 2 ELSE 1 END), 0)
          FROM postings WHERE personId = people.id AND endDate IS NULL),
        fullName, '', '', '',
        json_object('photoUrl', photoUrl, 'postings', (
          SELECT json_group_array(json_object('id', postings.id, 'title', title,
            'startDate', startDate, 'endDate', endDate, 'unit', ${UNIT_NAMES_SQL}) ORDER BY postings.id)
          FROM postings ${UNIT_JOIN_SQL} WHERE personId = people.id)), filterText
      FROM people`,
  },
  {
    groups: ['legislation', 'caseLaw'],
    table: 'documents',
    joinedTables: [],
    // Core documents first, then laws, then other standing legislation, then the newest.
    sql: `SELECT iif(category IN ('court_decision', 'audit_decision'),
          ${getGroupIndex('caseLaw')}, ${getGroupIndex('legislation')}), id,
        (isCore * 3 + (section = 'legislation') + (docType IS 'law')) * 21000000 + ${buildDateNumberSql('date')},
        title, iif(id = '${CONSTITUTION_ID}', 'Anayasa;T.C. Anayasası;1982 Anayasası', ''),
        coalesce(number || CASE docType WHEN 'law' THEN ';' || number || ' kanun'
          WHEN 'presidential_decree' THEN ';' || number || ' kararname' ELSE '' END
          || iif(category = 'circular', ';genelge ' || number, ''), ''),
        coalesce(number || ' sayili', ''),
        json_object('docType', docType, 'category', category, 'number', number, 'date', date), title
      FROM documents WHERE duplicateOfId IS NULL`,
  },
  {
    groups: ['institutions'],
    table: 'institutions',
    joinedTables: ['districts', 'provinces'],
    sql: `SELECT ${getGroupIndex('institutions')}, institutions.id, ${INSTITUTION_RANK_SQL} * 10000 - unitId,
        nameTr, '', '', trim(concat_ws(' ', district.filterText, province.filterText, ${buildAliasesSql('province')})),
        json_object('type', type, 'unit', ${UNIT_NAMES_SQL}), institutions.filterText
      FROM institutions ${UNIT_JOIN_SQL}`,
  },
  {
    groups: ['articles', 'news'],
    table: 'news',
    joinedTables: [],
    sql: `SELECT iif(kind = 'article', ${getGroupIndex('articles')}, ${getGroupIndex('news')}), id,
        ${buildDateNumberSql('publishedAt')}, title, coalesce(titleEn, ''), '', concat_ws(' ', summary, summaryEn),
        json_object('titleEn', titleEn, 'publishedAt', publishedAt), title
      FROM news`,
  },
];
