import type { Database } from '@salname/dataset/sqlite/database';
import { migrateDatabase, type Migration } from '@salname/dataset/sqlite/migrate';

import { createCacheDatabase, type DatabaseFiles } from '@/database/recoverableDatabase';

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
  CREATE VIRTUAL TABLE blockSearch USING fts5(body, supplement, content = '', contentless_delete = 1, tokenize = 'ascii');
`;

/** A released migration never changes. After a parser change, append one that empties the tables. */
const TEXT_MIGRATIONS: Migration[] = [(transaction) => transaction.executeScript(SCHEMA_SQL)];

export function createTextDatabase(storage: DatabaseFiles): Database {
  return createCacheDatabase(storage, TEXT_FILE_NAME, async (database) => {
    // Takes effect only before the first table exists; it returns the space of removed texts to the phone.
    await database.executeScript('PRAGMA auto_vacuum = FULL');
    await migrateDatabase(database, TEXT_MIGRATIONS);
  });
}
