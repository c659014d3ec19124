import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_ASSETS_DIRECTORY } from '@salname/dataset/node/paths';
import { openNodeConnection } from '@salname/dataset/node/sqliteConnection';
import { createDatabase } from '@salname/dataset/sqlite/database';

export const BUNDLED_DATABASE_PATH = path.join(GENERATED_ASSETS_DIRECTORY, 'dataset.db');

/** Opens a writable in-memory copy of the bundled dataset. */
export function openBundledDatabase() {
  return createDatabase(openNodeConnection(readFileSync(BUNDLED_DATABASE_PATH)));
}
