import type { DatasetState } from '../sync/protocol';
import { type RecordOf, tableColumns, type TableName } from '../tables';
import type { SqlExecutor, SqlValue } from './database';

/** Reads whole records. `clause` is constant SQL that follows `FROM <table>`. */
export async function readRecords<Table extends TableName>(
  database: SqlExecutor,
  table: Table,
  clause = '',
  parameters: SqlValue[] = [],
): Promise<RecordOf<Table>[]> {
  const columns = tableColumns[table];
  const columnList = columns.map(({ name }) => `${table}.${name}`).join(', ');
  const rows = await database.query<Record<string, unknown>>(
    `SELECT ${columnList} FROM ${table} ${clause}`,
    parameters,
  );
  for (const { name, kind } of columns) {
    if (kind === 'boolean') for (const row of rows) row[name] = row[name] === 1;
    if (kind === 'list') for (const row of rows) row[name] = JSON.parse(row[name] as string);
  }
  return rows as RecordOf<Table>[];
}

export async function readRecord<Table extends Exclude<TableName, 'population'>>(
  database: SqlExecutor,
  table: Table,
  id: string,
): Promise<RecordOf<Table> | null> {
  const [record] = await readRecords(database, table, 'WHERE id = ?', [id]);
  return record ?? null;
}

export async function readDatasetState(database: SqlExecutor): Promise<DatasetState> {
  const [state] = await database.query<DatasetState>('SELECT version, contentHash FROM datasetState');
  if (!state) throw new Error('The datasetState table is empty');
  return state;
}
