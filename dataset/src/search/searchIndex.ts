import type { SqlExecutor } from '../sqlite/database';
import type { Delta } from '../sync/protocol';
import { buildEntryKeySql, hashRecordId } from './entryKey';
import { ENTRY_SOURCES, type EntrySource } from './entrySources';
import { createEntryText } from './entryText';
import { getGroupIndex, SEARCH_GROUPS, type SearchGroup } from './groups';
import { updateVocabulary, VOCABULARY_TABLES_SQL } from './vocabulary';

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

/** Removes the entries that differ from `source`, and leaves the missing ones in `pendingEntries`. */
async function diffEntries(transaction: SqlExecutor, { groups, sql }: EntrySource): Promise<void> {
  await transaction.executeScript(`
    CREATE TEMP TABLE pendingEntries (${ENTRY_COLUMNS});
    INSERT INTO pendingEntries ${sql};

    CREATE TEMP TABLE unchangedEntries (entryKey INTEGER PRIMARY KEY, pendingRowid);
    INSERT INTO unchangedEntries
      SELECT entryKey, pendingEntries.rowid FROM pendingEntries CROSS JOIN searchEntries USING (${ENTRY_COLUMNS});
    DELETE FROM pendingEntries WHERE rowid IN (SELECT pendingRowid FROM unchangedEntries);

    CREATE TEMP TABLE staleEntries AS
      SELECT entryKey FROM searchEntries
      WHERE groupIndex IN (${groups.map(getGroupIndex).join(', ')})
        AND entryKey NOT IN (SELECT entryKey FROM unchangedEntries);
    DELETE FROM searchText WHERE rowid IN staleEntries;
    DELETE FROM searchEntries WHERE entryKey IN staleEntries;

    DROP TABLE unchangedEntries;
    DROP TABLE staleEntries;
  `);
}

async function readPendingRows(transaction: SqlExecutor): Promise<PendingRow[]> {
  const [result] = await transaction.query<{ rows: string }>(
    'SELECT json_group_array(json_array(rowid, groupIndex, id, name, aliases, codes, context)) AS rows FROM pendingEntries',
  );
  return JSON.parse(result?.rows ?? '[]') as PendingRow[];
}

/** An entry whose key is taken stays pending, and the caller retries it with the next `hashOffset`. */
async function insertPendingRows(transaction: SqlExecutor, rows: PendingRow[], hashOffset: number): Promise<void> {
  const texts = rows.map(([rowid, groupIndex, id, name, aliases, codes, context]) => {
    const text = createEntryText({ group: SEARCH_GROUPS[groupIndex] as SearchGroup, name, aliases, codes, context });
    return [rowid, (hashRecordId(id) + hashOffset) >>> 0, text.name, text.context];
  });
  await transaction.query(
    'CREATE TEMP TABLE newEntries (entryKey INTEGER PRIMARY KEY, pendingRowid, nameText, contextText)',
  );
  await transaction.query(
    `INSERT OR IGNORE INTO newEntries
      SELECT ${buildEntryKeySql('groupIndex', 'priority', 'value ->> 1')}, pendingEntries.rowid, value ->> 2, value ->> 3
      FROM json_each(?) CROSS JOIN pendingEntries ON pendingEntries.rowid = value ->> 0`,
    [JSON.stringify(texts)],
  );
  // FTS5 flushes a segment whenever a rowid is lower than the last, so the order matters.
  await transaction.executeScript(`
    DELETE FROM newEntries WHERE entryKey IN (SELECT entryKey FROM searchEntries);
    INSERT INTO searchEntries
      SELECT entryKey, ${ENTRY_COLUMNS} FROM newEntries CROSS JOIN pendingEntries ON pendingEntries.rowid = pendingRowid;
    INSERT INTO searchText (rowid, name, context) SELECT entryKey, nameText, contextText FROM newEntries ORDER BY entryKey;
    DELETE FROM pendingEntries WHERE rowid IN (SELECT pendingRowid FROM newEntries);
    DROP TABLE newEntries;
  `);
}

/** Returns whether an entry was added. */
async function updateEntries(transaction: SqlExecutor, source: EntrySource): Promise<boolean> {
  await diffEntries(transaction, source);
  let passCount = 0;
  for (let rows = await readPendingRows(transaction); rows.length > 0; rows = await readPendingRows(transaction)) {
    await insertPendingRows(transaction, rows, passCount++);
  }
  await transaction.query('DROP TABLE pendingEntries');
  return passCount > 0;
}

/**
 * Brings the search index in line with the rows, after `delta` has been written to them. SQLite
 * compares the entries with their sources, which also finds those that changed through another
 * row, such as the districts of a renamed province. Only changed entries are normalized again.
 */
export async function updateSearchIndex(transaction: SqlExecutor, delta: Delta): Promise<void> {
  const isSnapshot = delta.from === 0;
  let hasNewEntries = false;
  for (const source of ENTRY_SOURCES) {
    const isAffected = source.tables.some(
      (table) => delta.tables[table].changed.length + delta.tables[table].removed.length > 0,
    );
    if ((isSnapshot || isAffected) && (await updateEntries(transaction, source))) hasNewEntries = true;
  }
  if (isSnapshot) await transaction.query("INSERT INTO searchText (searchText) VALUES ('optimize')");
  if (hasNewEntries) await updateVocabulary(transaction);
}
