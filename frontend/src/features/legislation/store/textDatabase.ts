import { createDatabase, type Database } from '@salname/dataset/sqlite/database';
import { migrateDatabase, type Migration } from '@salname/dataset/sqlite/migrate';

import type { DatabaseStorage } from '@/services/databaseStorage';

/** Apart from the dataset, so that replacing the dataset keeps the downloaded texts. */
export const TEXT_FILE_NAME = 'texts.db';

/**
 * A block is one row of the reader: a heading, a paragraph or a footnote. Its id is
 * `text.firstBlockId + blockIndex`, so one id range selects a text in `blocks` and in `blockSearch`.
 */
export const BLOCK_ID_STRIDE = 2 ** 24;

const SCHEMA_SQL = `
  CREATE TABLE texts (
    firstBlockId INTEGER PRIMARY KEY,
    documentId TEXT NOT NULL UNIQUE,
    sha256 TEXT NOT NULL,
    asOfDate TEXT,
    quality TEXT,
    blockCount INTEGER NOT NULL
  );
  CREATE TABLE sections (
    firstBlockId INTEGER PRIMARY KEY,
    blockCount INTEGER NOT NULL,
    kind TEXT NOT NULL,
    label TEXT,
    title TEXT,
    origin TEXT,
    articleKeys TEXT NOT NULL
  );
  CREATE TABLE blocks (
    id INTEGER PRIMARY KEY,
    sectionBlockId INTEGER NOT NULL,
    kind TEXT NOT NULL,
    text TEXT NOT NULL
  );
  CREATE VIRTUAL TABLE blockSearch USING fts5(body, apparatus, content = '', contentless_delete = 1, tokenize = 'ascii');
`;

/** A released migration never changes. After a parser change, append one that empties the tables. */
const TEXT_MIGRATIONS: Migration[] = [(transaction) => transaction.executeScript(SCHEMA_SQL)];

type TextStorage = Pick<DatabaseStorage, 'openConnection'>;

async function openMigratedDatabase(storage: TextStorage): Promise<Database> {
  const database = createDatabase(await storage.openConnection(TEXT_FILE_NAME));
  try {
    // Takes effect only before the first table exists; it returns the space of removed texts to the phone.
    await database.executeScript('PRAGMA auto_vacuum = FULL');
    await migrateDatabase(database, TEXT_MIGRATIONS);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the file on first use, so that a launch does not wait for it. A failed open is retried by the next call. */
export function createTextDatabase(storage: TextStorage): Database {
  let opening: Promise<Database> | null = null;

  function getDatabase(): Promise<Database> {
    opening ??= openMigratedDatabase(storage).catch((error: unknown) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  return {
    query: async (sql, parameters) => (await getDatabase()).query(sql, parameters),
    executeScript: async (sql) => (await getDatabase()).executeScript(sql),
    runTransaction: async (work) => (await getDatabase()).runTransaction(work),
    close: async () => (await opening)?.close(),
  };
}
