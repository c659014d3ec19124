import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY } from '@salname/dataset/node/paths';
import { openNodeConnection } from '@salname/dataset/node/sqliteConnection';
import { createDatabase, type SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecords } from '@salname/dataset/sqlite/rowReader';
import { type Dataset, TABLE_NAMES } from '@salname/dataset/tables';

export const BUNDLED_DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'dataset.db');

/** Opens a writable in-memory copy of the bundled dataset. */
export function openBundledDatabase() {
  return createDatabase(openNodeConnection(readFileSync(BUNDLED_DATABASE_PATH)));
}

export async function readDataset(database: SqlExecutor) {
  const entries = TABLE_NAMES.map(async (table) => [table, await readRecords(database, table)]);
  return Object.fromEntries(await Promise.all(entries)) as Dataset;
}
