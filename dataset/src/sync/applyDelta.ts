import { type Reference, REFERENCES } from '../references';
import type { Database, SqlExecutor } from '../sqlite/database';
import { readDatasetState } from '../sqlite/rowReader';
import { writeDelta } from '../sqlite/rowWriter';
import { tableColumns } from '../tables';
import { type DatasetState, type Delta, InvalidPayloadError, isSameState } from './protocol';

function canBreakReference({ tables }: Delta, { table, targets }: Reference): boolean {
  return tables[table].changed.length > 0 || targets.some((target) => tables[target].removed.length > 0);
}

async function checkReference(transaction: SqlExecutor, { table, column, targets }: Reference): Promise<void> {
  const isList = tableColumns[table].some(({ name, kind }) => name === column && kind === 'list');
  const referencedIds = isList
    ? `SELECT item.value AS id FROM ${table}, json_each(${table}.${column}) AS item`
    : `SELECT ${column} AS id FROM ${table} WHERE ${column} IS NOT NULL`;
  const targetIds = targets.map((target) => `SELECT id FROM ${target}`).join(' UNION ALL ');
  const [orphan] = await transaction.query<{ id: string }>(
    `SELECT id FROM (${referencedIds}) WHERE id NOT IN (${targetIds}) LIMIT 1`,
  );
  if (orphan) throw new InvalidPayloadError(`${table}.${column}: no record ${orphan.id} in ${targets.join(' or ')}`);
}

/**
 * Writes rows, search index and version in one transaction, which an orphan reference rolls back.
 * Writes nothing and returns false when the database no longer holds `baseState`.
 */
export function applyDelta(database: Database, baseState: DatasetState, delta: Delta): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    if (!isSameState(await readDatasetState(transaction), baseState)) return false;
    await writeDelta(transaction, delta);
    for (const reference of REFERENCES) {
      if (canBreakReference(delta, reference)) await checkReference(transaction, reference);
    }
    return true;
  });
}
