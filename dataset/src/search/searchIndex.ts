import type { SqlExecutor } from '../sqlite/database';
import type { Delta } from '../sync/protocol';
import { buildEntryKeySql, hashRecordId } from './entryKey';
import { ENTRY_SOURCES, type EntrySource, listAffectedIds } from './entrySources';
import { createEntryText, type EntryFields } from './entryText';
import { getGroupIndex, SEARCH_GROUPS, type SearchGroup } from './groups';
import { addNewWords, removeUnusedWords, VOCABULARY_TABLES_SQL } from './vocabulary';

const BATCH_ROW_COUNT = 500;
const ENTRY_COLUMNS = 'groupIndex, id, priority, name, aliases, codes, context, details';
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
async function collectEntries(transaction: SqlExecutor, source: EntrySource, ids: string[] | 'all'): Promise<void> {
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

/** An entry that is both stale and pending has not changed, and stays as it is. */
async function skipUnchangedEntries(transaction: SqlExecutor): Promise<void> {
  await transaction.executeScript(`
    CREATE TEMP TABLE unchangedEntries AS
      SELECT entryKey, pendingEntries.rowid AS pendingRowid
      FROM pendingEntries CROSS JOIN searchEntries USING (${ENTRY_COLUMNS});
    DELETE FROM pendingEntries WHERE rowid IN (SELECT pendingRowid FROM unchangedEntries);
    DELETE FROM staleEntries WHERE entryKey IN (SELECT entryKey FROM unchangedEntries);
    DROP TABLE unchangedEntries;
  `);
}

/** False when every stale entry comes back with the same words, as a person does after a new posting. */
async function canLoseWords(transaction: SqlExecutor): Promise<boolean> {
  const rows = await transaction.query(
    `SELECT name, aliases, context FROM searchEntries WHERE entryKey IN staleEntries
      EXCEPT SELECT name, aliases, context FROM pendingEntries LIMIT 1`,
  );
  return rows.length > 0;
}

async function removeStaleEntries(transaction: SqlExecutor): Promise<void> {
  await transaction.executeScript(`
    DELETE FROM searchText WHERE rowid IN staleEntries;
    DELETE FROM searchEntries WHERE entryKey IN staleEntries;
  `);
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
 * Brings the search index in line with the rows, after `delta` has been written to them. SQLite
 * compares the affected entries with their sources, and only those that differ are normalized again.
 */
export async function updateSearchIndex(transaction: SqlExecutor, delta: Delta): Promise<void> {
  const scopes = ENTRY_SOURCES.map((source) => ({ source, ids: listAffectedIds(source, delta) })).filter(
    ({ ids }) => ids === 'all' || ids.length > 0,
  );
  if (scopes.length === 0) return;

  await transaction.executeScript(`
    CREATE TEMP TABLE staleEntries (entryKey INTEGER PRIMARY KEY);
    CREATE TEMP TABLE pendingEntries (${SOURCE_COLUMNS});
    CREATE TEMP TABLE pendingTexts (pendingRowid INTEGER PRIMARY KEY, entryKey INTEGER, nameText, contextText);
  `);
  for (const { source, ids } of scopes) await collectEntries(transaction, source, ids);
  await skipUnchangedEntries(transaction);
  const shouldPruneWords = await canLoseWords(transaction);
  await removeStaleEntries(transaction);
  await normalizePendingEntries(transaction);
  await insertPendingEntries(transaction);
  if (delta.from === 0) await transaction.query("INSERT INTO searchText (searchText) VALUES ('optimize')");
  if (shouldPruneWords) await removeUnusedWords(transaction);
  await addNewWords(transaction);
  await transaction.executeScript('DROP TABLE staleEntries; DROP TABLE pendingEntries; DROP TABLE pendingTexts;');
}
