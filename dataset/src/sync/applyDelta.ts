import { type Reference, REFERENCES } from '../references';
import type { Database, SqlExecutor } from '../sqlite/database';
import { readDatasetState } from '../sqlite/rowReader';
import { writeDelta } from '../sqlite/rowWriter';
import { type AnyRecord, tableColumns } from '../tables';
import { type DatasetState, type Delta, InvalidPayloadError, isSameState } from './protocol';

/** Checks the changed records, and every record when a target has lost some. */
async function checkReference(transaction: SqlExecutor, { tables }: Delta, reference: Reference): Promise<void> {
  const { table, column, targets } = reference;
  const changedRecords: AnyRecord[] = tables[table].changed;
  const hasRemovedTargets = targets.some((target) => tables[target].removed.length > 0);
  if (changedRecords.length === 0 && !hasRemovedTargets) return;

  const valuesSql = hasRemovedTargets ? `SELECT ${column} AS id FROM ${table}` : 'SELECT value AS id FROM json_each(?)';
  const parameters = hasRemovedTargets ? [] : [JSON.stringify([...new Set(changedRecords.map((row) => row[column]))])];
  const isList = tableColumns[table].some(({ name, kind }) => name === column && kind === 'list');
  const idsSql = isList ? `SELECT item.value AS id FROM (${valuesSql}) AS list, json_each(list.id) AS item` : valuesSql;
  const isMissingSql = targets.map((target) => `id NOT IN (SELECT id FROM ${target})`).join(' AND ');
  const [orphan] = await transaction.query<{ id: string }>(
    `SELECT id FROM (${idsSql}) WHERE id IS NOT NULL AND ${isMissingSql} LIMIT 1`,
    parameters,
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
    for (const reference of REFERENCES) await checkReference(transaction, delta, reference);
    return true;
  });
}
