import type { District, Province } from '../records/units';
import type { SqlExecutor } from '../sqlite/database';
import { readRecords } from '../sqlite/rowReader';
import type { Delta } from '../sync/protocol';
import type { AnyRecord, TableName } from '../tables';
import { ENTRY_SOURCES, type EntrySource } from './entrySources';

/** The entries of `source` that a delta can change. */
export interface EntryScope {
  source: EntrySource;
  ids: string[] | 'all';
  /** False when only child records changed, which give an entry none of its words. */
  canLoseWords: boolean;
}

const BY_IDS_SQL = 'WHERE id IN (SELECT value FROM json_each(?))';

function listAffectedIds({ tables }: Delta, table: Exclude<TableName, 'population'>): string[] {
  return tables[table].changed.map(({ id }) => id).concat(tables[table].removed);
}

/** The entries that the affected child records belong to, before and after the delta. */
async function readParentIds(transaction: SqlExecutor, delta: Delta, { child }: EntrySource): Promise<string[]> {
  if (!child) return [];
  const storedRows = await transaction.query<AnyRecord>(`SELECT ${child.column} FROM ${child.table} ${BY_IDS_SQL}`, [
    JSON.stringify(listAffectedIds(delta, child.table)),
  ]);
  return storedRows.concat(delta.tables[child.table].changed).map((row) => row[child.column] as string);
}

function serializeUnitNames(unit: Province | District): string {
  return JSON.stringify([unit.id, unit.name, unit.aliases, 'provinceId' in unit && unit.provinceId]);
}

/** False when the delta changes only the figures or covers of existing units. */
async function changesUnitNames(transaction: SqlExecutor, delta: Delta): Promise<boolean> {
  for (const table of ['provinces', 'districts'] as const) {
    const { changed, removed } = delta.tables[table];
    if (removed.length > 0) return true;
    const ids = JSON.stringify(listAffectedIds(delta, table));
    const storedNames = new Set((await readRecords(transaction, table, BY_IDS_SQL, [ids])).map(serializeUnitNames));
    if (changed.some((unit) => !storedNames.has(serializeUnitNames(unit)))) return true;
  }
  return false;
}

/** Must run before the rows of `delta` are written. A renamed unit can reach any entry that shows a unit. */
export async function readEntryScopes(transaction: SqlExecutor, delta: Delta): Promise<EntryScope[]> {
  const hasNewUnitNames = await changesUnitNames(transaction, delta);
  const scopes: EntryScope[] = [];
  for (const source of ENTRY_SOURCES) {
    if (delta.from === 0 || (source.readsUnitNames && hasNewUnitNames)) {
      scopes.push({ source, ids: 'all', canLoseWords: true });
      continue;
    }
    const ids = listAffectedIds(delta, source.table);
    const parentIds = new Set(await readParentIds(transaction, delta, source));
    for (const id of ids) parentIds.delete(id);
    scopes.push({ source, ids, canLoseWords: true }, { source, ids: [...parentIds], canLoseWords: false });
  }
  return scopes.filter(({ ids }) => ids === 'all' || ids.length > 0);
}
