import type { SqlExecutor } from '../sqlite/database';
import { buildEntryKeySql } from './entryKey';
import type { EntryScope, EntryScopes } from './entryScopes';
import type { EntrySource } from './entrySources';
import { getGroupIndex } from './groups';
import { addNewWords, removeUnusedWords, VOCABULARY_TABLES_SQL } from './vocabulary';

export const SEARCH_TABLES_SQL = `
  CREATE TABLE searchEntries (
    entryKey INTEGER PRIMARY KEY,
    groupIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    details TEXT NOT NULL,
    UNIQUE (groupIndex, id)
  );

  CREATE VIRTUAL TABLE searchText USING fts5(
    name, context, content = '', contentless_delete = 1, prefix = '1 2', tokenize = "ascii tokenchars '_'"
  );

  ${VOCABULARY_TABLES_SQL}
`;

/**
 * Selects the entries of `source` with their FTS text. `nameText` is the words, then the JSON list
 * `nameKeys`, whose brackets, quotes and commas the tokenizer reads as separators.
 */
export function buildEntriesSql(source: EntrySource): string {
  const groupIndexSql = source.groupIndexSql ?? String(getGroupIndex(source.groups[0]));
  return `SELECT ${buildEntryKeySql(groupIndexSql, source.prioritySql, 'entry.idHash')} AS entryKey,
      ${groupIndexSql} AS groupIndex, entry.id AS id, ${source.nameSql} AS name, ${source.detailsSql} AS details,
      concat_ws(' ', entry.filterText, entry.aliasWords, ${source.nameKeysSql ?? 'entry.nameKeys'}) AS nameText,
      ${source.contextSql ?? 'entry.contextWords'} AS contextText
    FROM ${source.table} AS entry ${source.joinSql ?? ''} WHERE ${source.conditionSql ?? 'true'}`;
}

/** Fills `pendingEntries` with what the rows give now, and `staleEntries` with what the index holds for them. */
async function collectEntries(transaction: SqlExecutor, { source, ids }: EntryScope): Promise<void> {
  const buildScopeSql = (table: string): string =>
    ids === 'all' ? table : `json_each(?) AS affected CROSS JOIN ${table} ON ${table}.id = affected.value`;
  const parameters = ids === 'all' ? [] : [JSON.stringify(ids)];
  await transaction.query(
    `WITH source AS (${buildEntriesSql(source)}) INSERT INTO pendingEntries SELECT source.* FROM ${buildScopeSql('source')}`,
    parameters,
  );
  await transaction.query(
    `INSERT INTO staleEntries SELECT entryKey FROM ${buildScopeSql('searchEntries')}
      WHERE groupIndex IN (${source.groups.map(getGroupIndex).join(', ')})`,
    parameters,
  );
}

/** Two ids with the same hash and priority share a key. Linear probing moves the one that was skipped. */
async function insertEntries(transaction: SqlExecutor): Promise<void> {
  // SQLite needs a WHERE between SELECT and ON CONFLICT, to tell the latter from a join's ON.
  await transaction.query(
    `INSERT INTO searchEntries SELECT entryKey, groupIndex, id, name, details FROM pendingEntries
      WHERE true ON CONFLICT DO NOTHING`,
  );
  // `changes()` is the number of rows that the statement above inserted.
  const [skipped] = await transaction.query<{ rowCount: number }>(
    'SELECT count(*) - changes() AS rowCount FROM pendingEntries',
  );
  if (skipped?.rowCount === 0) return;

  const movedRows = await transaction.query(
    `UPDATE pendingEntries AS pending SET entryKey = entryKey + 1
      WHERE NOT EXISTS (SELECT 1 FROM searchEntries WHERE groupIndex = pending.groupIndex AND id = pending.id)
      RETURNING rowid`,
  );
  if (movedRows.length > 0) await insertEntries(transaction);
}

/** Replaces the entries in the scopes with what their rows give, after a delta has been written to the rows. */
export async function updateSearchIndex(transaction: SqlExecutor, { direct, related }: EntryScopes): Promise<void> {
  if (direct.length + related.length === 0) return;

  await transaction.executeScript(`
    CREATE TEMP TABLE staleEntries (entryKey INTEGER PRIMARY KEY);
    CREATE TEMP TABLE pendingEntries (entryKey INTEGER, groupIndex, id, name, details, nameText, contextText);
  `);
  for (const scope of direct) await collectEntries(transaction, scope);
  // Every word is some record's own, so only a direct change can leave one unused.
  const canLoseWords = (await transaction.query('SELECT 1 FROM staleEntries LIMIT 1')).length > 0;
  for (const scope of related) await collectEntries(transaction, scope);
  await transaction.executeScript(`
    DELETE FROM searchText WHERE rowid IN staleEntries;
    DELETE FROM searchEntries WHERE entryKey IN staleEntries;
  `);
  await insertEntries(transaction);
  // FTS5 flushes a segment whenever a rowid is lower than the last, so the order matters.
  await transaction.query(
    `INSERT INTO searchText (rowid, name, context)
      SELECT entryKey, nameText, contextText FROM pendingEntries ORDER BY entryKey`,
  );
  if (canLoseWords) await removeUnusedWords(transaction);
  await addNewWords(transaction);
  await transaction.executeScript('DROP TABLE staleEntries; DROP TABLE pendingEntries;');
}

/** Merges the FTS segments into one, which rewrites the whole index. */
export async function optimizeSearchIndex(transaction: SqlExecutor): Promise<void> {
  await transaction.query("INSERT INTO searchText (searchText) VALUES ('optimize')");
}
