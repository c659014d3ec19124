import type { SqlExecutor } from '../sqlite/database';
import { buildEntryKeySql, hashRecordId } from './entryKey';
import type { EntryScope } from './entryScopes';
import { createEntryText, type EntryFields } from './entryText';
import { getGroupIndex, SEARCH_GROUPS, type SearchGroup } from './groups';
import { addNewWords, removeUnusedWords, VOCABULARY_TABLES_SQL } from './vocabulary';

const BATCH_ROW_COUNT = 1000;
/** The columns that an entry's key and FTS text are derived from. */
const INDEXED_COLUMNS = 'groupIndex, id, priority, name, aliases, codes, context';
const ENTRY_COLUMNS = `${INDEXED_COLUMNS}, details`;
const SOURCE_COLUMNS = `${ENTRY_COLUMNS}, searchName`;

export const SEARCH_TABLES_SQL = `
  CREATE TABLE searchEntries (
    entryKey INTEGER PRIMARY KEY,
    groupIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    priority INTEGER NOT NULL,
    name TEXT NOT NULL,
    aliases TEXT NOT NULL,
    codes TEXT NOT NULL,
    context TEXT NOT NULL,
    details TEXT NOT NULL,
    UNIQUE (groupIndex, id)
  );

  CREATE VIRTUAL TABLE searchText USING fts5(
    name, context, content = '', contentless_delete = 1, prefix = '1 2', tokenize = "ascii tokenchars '_'"
  );

  ${VOCABULARY_TABLES_SQL}
`;

interface PendingRow extends EntryFields {
  rowid: number;
  groupIndex: number;
  id: string;
}

/** Fills `pendingEntries` with what `source` selects now, and `staleEntries` with what the index holds for it. */
async function collectEntries(transaction: SqlExecutor, { source, ids }: EntryScope): Promise<void> {
  const buildScopeSql = (table: string): string =>
    ids === 'all' ? table : `json_each(?) AS affected CROSS JOIN ${table} ON ${table}.id = affected.value`;
  const parameters = ids === 'all' ? [] : [JSON.stringify(ids)];
  await transaction.query(
    `WITH source (${SOURCE_COLUMNS}) AS (${source.sql})
      INSERT INTO pendingEntries SELECT source.* FROM ${buildScopeSql('source')}`,
    parameters,
  );
  await transaction.query(
    `INSERT INTO staleEntries SELECT entryKey FROM ${buildScopeSql('searchEntries')}
      WHERE groupIndex IN (${source.groups.map(getGroupIndex).join(', ')})`,
    parameters,
  );
}

/** An entry with the same key and text keeps its FTS row, and only takes the new `details`. */
async function updateIndexedEntries(transaction: SqlExecutor): Promise<void> {
  await transaction.executeScript(`
    CREATE TEMP TABLE indexedEntries AS
      SELECT entryKey, pendingEntries.rowid AS pendingRowid, nullif(pendingEntries.details, searchEntries.details) AS newDetails
      FROM pendingEntries CROSS JOIN searchEntries USING (${INDEXED_COLUMNS});
    UPDATE searchEntries SET details = newDetails
      FROM indexedEntries WHERE indexedEntries.entryKey = searchEntries.entryKey AND newDetails IS NOT NULL;
    DELETE FROM pendingEntries WHERE rowid IN (SELECT pendingRowid FROM indexedEntries);
    DELETE FROM staleEntries WHERE entryKey IN (SELECT entryKey FROM indexedEntries);
    DROP TABLE indexedEntries;
  `);
}

/** Returns whether any entry was removed. */
async function removeStaleEntries(transaction: SqlExecutor): Promise<boolean> {
  await transaction.executeScript(`
    DELETE FROM searchText WHERE rowid IN staleEntries;
    DELETE FROM searchEntries WHERE entryKey IN staleEntries;
  `);
  return (await transaction.query('SELECT 1 FROM staleEntries LIMIT 1')).length > 0;
}

async function readPendingRows(transaction: SqlExecutor, afterRowid: number): Promise<PendingRow[]> {
  const [result] = await transaction.query<{ rows: string }>(
    `SELECT json_group_array(json_object('rowid', rowid, 'groupIndex', groupIndex, 'id', id,
        'name', searchName, 'aliases', aliases, 'codes', codes, 'context', context)) AS rows
      FROM (SELECT rowid, * FROM pendingEntries WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROW_COUNT})`,
    [afterRowid],
  );
  return JSON.parse(result?.rows ?? '[]') as PendingRow[];
}

/** Fills `pendingTexts`, in batches so that the JavaScript thread stays responsive. */
async function normalizePendingEntries(transaction: SqlExecutor): Promise<void> {
  let rows = await readPendingRows(transaction, 0);
  while (rows.length > 0) {
    const texts = rows.map((row) => {
      const text = createEntryText(SEARCH_GROUPS[row.groupIndex] as SearchGroup, row);
      return [row.rowid, hashRecordId(row.id), text.name, text.context];
    });
    await transaction.query(
      `INSERT INTO pendingTexts
        SELECT pendingEntries.rowid, ${buildEntryKeySql('groupIndex', 'priority', 'value ->> 1')}, value ->> 2, value ->> 3
        FROM jsonb_each(?) CROSS JOIN pendingEntries ON pendingEntries.rowid = value ->> 0`,
      [JSON.stringify(texts)],
    );
    rows = await readPendingRows(transaction, rows.at(-1)?.rowid ?? 0);
  }
}

/** Linear probing, for two ids with the same hash and priority. */
async function resolveKeyCollisions(transaction: SqlExecutor): Promise<void> {
  const movedRows = await transaction.query(
    `UPDATE pendingTexts SET entryKey = entryKey + 1
      WHERE entryKey IN (SELECT entryKey FROM searchEntries)
        OR pendingRowid IN (SELECT max(pendingRowid) FROM pendingTexts GROUP BY entryKey HAVING count(*) > 1)
      RETURNING pendingRowid`,
  );
  if (movedRows.length > 0) await resolveKeyCollisions(transaction);
}

async function insertPendingEntries(transaction: SqlExecutor): Promise<void> {
  await resolveKeyCollisions(transaction);
  // FTS5 flushes a segment whenever a rowid is lower than the last, so the order matters.
  await transaction.executeScript(`
    INSERT INTO searchEntries SELECT entryKey, ${ENTRY_COLUMNS}
      FROM pendingTexts CROSS JOIN pendingEntries ON pendingEntries.rowid = pendingRowid;
    INSERT INTO searchText (rowid, name, context)
      SELECT entryKey, nameText, contextText FROM pendingTexts ORDER BY entryKey;
  `);
}

/**
 * Brings the search index in line with the rows, after a delta has been written to them. SQLite
 * compares the affected entries with their sources, and only those that differ are normalized again.
 */
export async function updateSearchIndex(transaction: SqlExecutor, scopes: EntryScope[]): Promise<void> {
  if (scopes.length === 0) return;

  await transaction.executeScript(`
    CREATE TEMP TABLE staleEntries (entryKey INTEGER PRIMARY KEY);
    CREATE TEMP TABLE pendingEntries (${SOURCE_COLUMNS});
    CREATE TEMP TABLE pendingTexts (pendingRowid INTEGER PRIMARY KEY, entryKey INTEGER, nameText, contextText);
  `);
  for (const scope of scopes) await collectEntries(transaction, scope);
  await updateIndexedEntries(transaction);
  const hasRemovedEntries = await removeStaleEntries(transaction);
  await normalizePendingEntries(transaction);
  await insertPendingEntries(transaction);
  if (hasRemovedEntries) await removeUnusedWords(transaction);
  await addNewWords(transaction);
  await transaction.executeScript('DROP TABLE staleEntries; DROP TABLE pendingEntries; DROP TABLE pendingTexts;');
}

/** Merges the FTS segments into one, which rewrites the whole index. */
export async function optimizeSearchIndex(transaction: SqlExecutor): Promise<void> {
  await transaction.query("INSERT INTO searchText (searchText) VALUES ('optimize')");
}
