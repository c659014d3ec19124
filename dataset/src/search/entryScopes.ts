import type { SqlExecutor } from '../sqlite/database';
import type { Delta } from '../sync/protocol';
import type { AnyRecord, TableName } from '../tables';
import { ENTRY_SOURCES, type EntrySource } from './entrySources';

/** The entries of `source` that a delta can change. */
export interface EntryScope {
  source: EntrySource;
  ids: string[] | 'all';
}

function listAffectedIds({ tables }: Delta, table: EntrySource['table']): string[] {
  return tables[table].changed.map(({ id }) => id).concat(tables[table].removed);
}

/** The entries that the affected child records belong to, before and after the delta. */
async function readParentIds(transaction: SqlExecutor, delta: Delta, { child }: EntrySource): Promise<string[]> {
  if (!child) return [];
  const storedRows = await transaction.query<AnyRecord>(
    `SELECT ${child.column} FROM ${child.table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(listAffectedIds(delta, child.table))],
  );
  return storedRows.concat(delta.tables[child.table].changed).map((row) => row[child.column] as string);
}

/**
 * Must run before the rows of `delta` are written. A change in a joined table can reach any entry,
 * as a renamed province reaches its districts.
 */
export async function readEntryScopes(transaction: SqlExecutor, delta: Delta): Promise<EntryScope[]> {
  const isChanged = (table: TableName): boolean =>
    delta.tables[table].changed.length > 0 || delta.tables[table].removed.length > 0;
  const scopes: EntryScope[] = [];
  for (const source of ENTRY_SOURCES) {
    if (delta.from === 0 || source.joinedTables.some(isChanged)) {
      scopes.push({ source, ids: 'all' });
      continue;
    }
    const ids = listAffectedIds(delta, source.table).concat(await readParentIds(transaction, delta, source));
    if (ids.length > 0) scopes.push({ source, ids: [...new Set(ids)] });
  }
  return scopes;
}
