import { readEntryScopes } from '../search/entryScopes';
import { createSearchValues, isSearchableTable } from '../search/searchColumns';
import { optimizeSearchIndex, updateSearchIndex } from '../search/searchIndex';
import type { Delta } from '../sync/protocol';
import { type AnyRecord, getKeyColumns, splitRecordKey, TABLE_NAMES, tableColumns, type TableName } from '../tables';
import { createSortKey } from '../text/sortKey';
import type { SqlExecutor } from './database';
import { listDerivedColumnDefinitions, SORTED_COLUMNS } from './schema';

const BATCH_ROW_COUNT = 2000;

function encodeRecords(table: TableName, records: AnyRecord[]): unknown[][] {
  const columnNames = tableColumns[table].map(({ name }) => name);
  const sortedColumn = SORTED_COLUMNS[table];
  const isSearchable = isSearchableTable(table);
  return records.map((record) => {
    const values = columnNames.map((columnName) => record[columnName]);
    if (sortedColumn) values.push(createSortKey(record[sortedColumn] as string));
    if (isSearchable) values.push(...createSearchValues(table, record));
    return values;
  });
}

function buildValueList(columnCount: number): string {
  return Array.from({ length: columnCount }, (_, index) => `value ->> '$[${index}]'`).join(', ');
}

/** Each batch is one JSON parameter, so it crosses the native bridge once. */
async function writeRecords(transaction: SqlExecutor, table: TableName, records: AnyRecord[]): Promise<void> {
  const columnCount = tableColumns[table].length + listDerivedColumnDefinitions(table).length;
  const sql = `INSERT OR REPLACE INTO ${table} SELECT ${buildValueList(columnCount)} FROM jsonb_each(?)`;
  for (let offset = 0; offset < records.length; offset += BATCH_ROW_COUNT) {
    const rows = encodeRecords(table, records.slice(offset, offset + BATCH_ROW_COUNT));
    await transaction.query(sql, [JSON.stringify(rows)]);
  }
}

async function removeRecords(transaction: SqlExecutor, table: TableName, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  const keyColumns = getKeyColumns(table);
  await transaction.query(
    `DELETE FROM ${table} WHERE (${keyColumns.join(', ')}) IN (SELECT ${buildValueList(keyColumns.length)} FROM json_each(?))`,
    [JSON.stringify(keys.map(splitRecordKey))],
  );
}

/** Writes rows, search entries and the version. The bundle builder and sync both call it. */
export async function writeDelta(transaction: SqlExecutor, delta: Delta): Promise<void> {
  const entryScopes = await readEntryScopes(transaction, delta);
  for (const table of TABLE_NAMES) {
    if (delta.from === 0) await transaction.query(`DELETE FROM ${table}`);
    await removeRecords(transaction, table, delta.tables[table].removed);
    await writeRecords(transaction, table, delta.tables[table].changed);
  }
  await updateSearchIndex(transaction, entryScopes);
  if (delta.from === 0) await optimizeSearchIndex(transaction);
  await transaction.query('INSERT OR REPLACE INTO datasetState VALUES (1, ?, ?)', [delta.to, delta.contentHash]);
}
