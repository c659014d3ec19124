import { isSearchableTable, SEARCH_COLUMN_DEFINITIONS } from '../search/searchColumns';
import { SEARCH_TABLES_SQL } from '../search/searchIndex';
import { type Column, getKeyColumns, TABLE_NAMES, tableColumns, type TableName } from '../tables';
import type { Migration } from './migrate';

/** Tables that store `sortKey`, with the column that it is derived from. */
export const SORTED_COLUMNS: Partial<Record<TableName, string>> = {
  provinces: 'name',
  districts: 'name',
  people: 'fullName',
  institutions: 'nameTr',
};

const SQL_TYPES: Record<Column['kind'], string> = { text: 'TEXT', number: 'NUMERIC', boolean: 'INTEGER', list: 'TEXT' };

/** The columns that follow a record's own, and that the row writer computes. */
export function listDerivedColumnDefinitions(table: TableName): string[] {
  return [
    ...(SORTED_COLUMNS[table] ? ['sortKey TEXT NOT NULL'] : []),
    ...(isSearchableTable(table) ? SEARCH_COLUMN_DEFINITIONS : []),
  ];
}

function buildTableSql(table: TableName): string {
  const definitions = tableColumns[table].map(
    ({ name, kind, isNullable }) => `${name} ${SQL_TYPES[kind]}${isNullable ? '' : ' NOT NULL'}`,
  );
  definitions.push(...listDerivedColumnDefinitions(table), `PRIMARY KEY (${getKeyColumns(table).join(', ')})`);
  return `CREATE TABLE ${table} (${definitions.join(', ')})${table === 'population' ? ' WITHOUT ROWID' : ''};`;
}

const SCHEMA_SQL = `
  ${TABLE_NAMES.map(buildTableSql).join('\n')}

  CREATE TABLE datasetState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    contentHash TEXT NOT NULL
  );

  CREATE INDEX districtsByProvince ON districts (provinceId);
  CREATE INDEX postingsByUnit ON postings (unitId);
  CREATE INDEX postingsByPerson ON postings (personId);
  CREATE INDEX institutionsByUnit ON institutions (unitId);
  CREATE INDEX institutionsByName ON institutions (sortKey);
  CREATE INDEX documentsBySection ON documents (section, date DESC);
  CREATE INDEX documentsByNumber ON documents (number);
  CREATE INDEX decreeEntriesByDecree ON decreeEntries (decreeId, rowNumber);
  CREATE INDEX decreeEntriesByPerson ON decreeEntries (personId);

  CREATE VIEW units AS
    SELECT id, 'province' AS type, name, id AS provinceId, name AS provinceName, region, regionEnglish,
      0 AS isCentral, areaKm2, population, populationYear, municipalityCount, neighborhoodCount,
      villageCount, seatLatitude, seatLongitude, coverUrl, sege2017Rank AS developmentRank,
      sege2017Level AS developmentLevel, 2017 AS developmentYear, sortKey, sortKey AS provinceSortKey,
      filterText, filterText AS provinceFilterText
    FROM provinces
    UNION ALL
    SELECT district.id, 'district', district.name, province.id, province.name, province.region,
      province.regionEnglish, district.isCentral, district.areaKm2, district.population,
      district.populationYear, district.municipalityCount, district.neighborhoodCount,
      district.villageCount, district.seatLatitude, district.seatLongitude, district.coverUrl,
      district.sege2022Rank, district.sege2022Level, 2022, district.sortKey, province.sortKey,
      district.filterText, province.filterText
    FROM districts AS district JOIN provinces AS province ON province.id = district.provinceId;

  ${SEARCH_TABLES_SQL}
`;

/** A released migration never changes; a schema change appends one. */
export const DATASET_MIGRATIONS: Migration[] = [(transaction) => transaction.executeScript(SCHEMA_SQL)];

export const SCHEMA_VERSION = DATASET_MIGRATIONS.length;
