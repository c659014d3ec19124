import type { SqlExecutor } from '../sqlite/database';
import type { Delta } from '../sync/protocol';
import type { TableName } from '../tables';
import { buildEntryKeySql, hashRecordId } from './entryKey';
import { ENTRY_SOURCES, type EntrySource } from './entrySources';
import { createEntryText } from './entryText';
import { getGroupIndex, SEARCH_GROUPS, type SearchGroup } from './groups';
import { updateVocabulary, VOCABULARY_TABLES_SQL } from './vocabulary';

const BATCH_ROW_COUNT = 500;
const ENTRY_COLUMNS = 'groupIndex, id, priority, name, aliases, codes, context, details';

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

type PendingRow = [
  rowid: number,
  groupIndex: number,
  id: string,
  name: string,
  aliases: string,
  codes: string,
  context: string,
];

/** Removes the entries that differ from `sources`, and leaves the missing ones in `pendingEntries`. */
async function diffEntries(transaction: SqlExecutor, sources: EntrySource[]): Promise<void> {
  const groupIndexes = sources.flatMap(({ groups }) => groups.map(getGroupIndex));
  await transaction.executeScript(`
    INSERT INTO pendingEntries ${sources.map(({ sql }) => sql).join(' UNION ALL ')};

    CREATE TEMP TABLE unchangedEntries (entryKey INTEGER PRIMARY KEY, pendingRowid);
    INSERT INTO unchangedEntries
      SELECT entryKey, pendingEntries.rowid FROM pendingEntries CROSS JOIN searchEntries USING (${ENTRY_COLUMNS});
    DELETE FROM pendingEntries WHERE rowid IN (SELECT pendingRowid FROM unchangedEntries);

    CREATE TEMP TABLE staleEntries AS
      SELECT entryKey FROM searchEntries
      WHERE groupIndex IN (${groupIndexes.join(', ')})
        AND entryKey NOT IN (SELECT entryKey FROM unchangedEntries);
    DELETE FROM searchText WHERE rowid IN staleEntries;
    DELETE FROM searchEntries WHERE entryKey IN staleEntries;

    DROP TABLE unchangedEntries;
    DROP TABLE staleEntries;
  `);
}

async function readPendingRows(transaction: SqlExecutor, afterRowid: number): Promise<PendingRow[]> {
  const [result] = await transaction.query<{ rows: string }>(
    `SELECT json_group_array(json_array(rowid, groupIndex, id, name, aliases, codes, context)) AS rows
      FROM (SELECT rowid, * FROM pendingEntries WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROW_COUNT})`,
    [afterRowid],
  );
  return JSON.parse(result?.rows ?? '[]') as PendingRow[];
}

/** Fills `pendingTexts`, in batches so that the JavaScript thread stays responsive. */
async function normalizePendingEntries(transaction: SqlExecutor): Promise<void> {
  let rows = await readPendingRows(transaction, 0);
  while (rows.length > 0) {
    const texts = rows.map(([rowid, groupIndex, id, name, aliases, codes, context]) => {
      const text = createEntryText({ group: SEARCH_GROUPS[groupIndex] as SearchGroup, name, aliases, codes, context });
      return [rowid, hashRecordId(id), text.name, text.context];
    });
    await transaction.query(
      `INSERT INTO pendingTexts
        SELECT pendingEntries.rowid, ${buildEntryKeySql('groupIndex', 'priority', 'value ->> 1')}, value ->> 2, value ->> 3
        FROM json_each(?) CROSS JOIN pendingEntries ON pendingEntries.rowid = value ->> 0`,
      [JSON.stringify(texts)],
    );
    rows = await readPendingRows(transaction, rows.at(-1)?.[0] ?? 0);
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
 * compares the entries with their sources, which also finds those that changed through another
 * row, such as the districts of a renamed province. Only changed entries are normalized again.
 */
export async function updateSearchIndex(transaction: SqlExecutor, delta: Delta): Promise<void> {
  const isSnapshot = delta.from === 0;
  const isChanged = (table: TableName): boolean =>
    isSnapshot || delta.tables[table].changed.length > 0 || delta.tables[table].removed.length > 0;
  const sources = ENTRY_SOURCES.filter(({ tables }) => tables.some(isChanged));
  if (sources.length === 0) return;

  await transaction.executeScript(`
    CREATE TEMP TABLE pendingEntries (${ENTRY_COLUMNS});
    CREATE TEMP TABLE pendingTexts (pendingRowid INTEGER PRIMARY KEY, entryKey INTEGER, nameText, contextText);
  `);
  await diffEntries(transaction, sources);
  await normalizePendingEntries(transaction);
  await insertPendingEntries(transaction);
  if (isSnapshot) await transaction.query("INSERT INTO searchText (searchText) VALUES ('optimize')");
  await updateVocabulary(transaction);
  await transaction.executeScript('DROP TABLE pendingEntries; DROP TABLE pendingTexts;');
}
