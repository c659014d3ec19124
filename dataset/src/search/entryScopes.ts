import type { District, Province } from '../records/units';
import type { SqlExecutor } from '../sqlite/database';
import { readRecords } from '../sqlite/rowReader';
import type { Delta } from '../sync/protocol';
import type { AnyRecord, TableName } from '../tables';
import { ENTRY_SOURCES, type EntrySource } from './entrySources';

export interface EntryScope {
  source: EntrySource;
  ids: string[] | 'all';
}

/** The entries that a delta can change. No entry is in two scopes. */
export interface EntryScopes {
  /** Those whose own record is changed or removed. */
  direct: EntryScope[];
  /** Those that only show a changed posting or a renamed unit. */
  related: EntryScope[];
}

const ID_LIST_SQL = '(SELECT value FROM json_each(?))';

function listAffectedIds({ tables }: Delta, table: Exclude<TableName, 'population'>): string[] {
  return tables[table].changed.map(({ id }) => id).concat(tables[table].removed);
}

async function readIds(transaction: SqlExecutor, selectSql: string, filterIds: string[]): Promise<string[]> {
  if (filterIds.length === 0) return [];
  const rows = await transaction.query<{ id: string }>(`${selectSql} IN ${ID_LIST_SQL}`, [JSON.stringify(filterIds)]);
  return rows.map(({ id }) => id);
}

/** All that an entry shows of another unit. */
function serializeUnitNames(unit: Province | District): string {
  return JSON.stringify([unit.id, unit.name, unit.aliases, 'provinceId' in unit && unit.provinceId]);
}

/** Includes added and removed units, and leaves out those with only new figures or a new cover. */
async function readRenamedIds(
  transaction: SqlExecutor,
  delta: Delta,
  table: 'provinces' | 'districts',
): Promise<string[]> {
  const { changed, removed } = delta.tables[table];
  if (changed.length === 0) return removed;
  const ids = JSON.stringify(changed.map(({ id }) => id));
  const storedUnits = await readRecords(transaction, table, `WHERE id IN ${ID_LIST_SQL}`, [ids]);
  const storedNames = new Set(storedUnits.map(serializeUnitNames));
  return changed
    .filter((unit) => !storedNames.has(serializeUnitNames(unit)))
    .map(({ id }) => id)
    .concat(removed);
}

/** A district is shown with its province, so it counts as renamed with it. */
async function readRenamedUnitIds(transaction: SqlExecutor, delta: Delta): Promise<string[]> {
  const provinceIds = await readRenamedIds(transaction, delta, 'provinces');
  return provinceIds.concat(
    await readRenamedIds(transaction, delta, 'districts'),
    await readIds(transaction, 'SELECT id FROM districts WHERE provinceId', provinceIds),
  );
}

/** The entries that the affected child records belong to, before and after the delta. */
async function readParentIds(transaction: SqlExecutor, delta: Delta, { child }: EntrySource): Promise<string[]> {
  if (!child) return [];
  const { table, column } = child;
  const changedRecords: AnyRecord[] = delta.tables[table].changed;
  const previousIds = await readIds(
    transaction,
    `SELECT ${column} AS id FROM ${table} WHERE id`,
    listAffectedIds(delta, table),
  );
  return previousIds.concat(changedRecords.map((record) => record[column] as string));
}

async function readIdsInUnits(
  transaction: SqlExecutor,
  { unitLink }: EntrySource,
  unitIds: string[],
): Promise<string[]> {
  if (!unitLink) return [];
  const { table, entryColumn, unitColumn } = unitLink;
  return readIds(transaction, `SELECT ${entryColumn} AS id FROM ${table} WHERE ${unitColumn}`, unitIds);
}

/** Must run before the rows of `delta` are written. */
export async function readEntryScopes(transaction: SqlExecutor, delta: Delta): Promise<EntryScopes> {
  if (delta.from === 0) return { direct: ENTRY_SOURCES.map((source) => ({ source, ids: 'all' })), related: [] };

  const renamedUnitIds = await readRenamedUnitIds(transaction, delta);
  const scopes: EntryScopes = { direct: [], related: [] };
  for (const source of ENTRY_SOURCES) {
    const ids = listAffectedIds(delta, source.table);
    const relatedIds = new Set([
      ...(await readParentIds(transaction, delta, source)),
      ...(await readIdsInUnits(transaction, source, renamedUnitIds)),
    ]);
    ids.forEach((id) => relatedIds.delete(id));
    if (ids.length > 0) scopes.direct.push({ source, ids });
    if (relatedIds.size > 0) scopes.related.push({ source, ids: [...relatedIds] });
  }
  return scopes;
}
