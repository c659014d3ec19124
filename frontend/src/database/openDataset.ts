import type { Database } from '@salname/dataset/sqlite/database';
import { getSchemaVersion, migrateDatabase } from '@salname/dataset/sqlite/migrate';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { DATASET_MIGRATIONS, SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';

import type { DatabaseStorage } from '@/services/databaseStorage';

import { createRecoverableDatabase, openDatabaseFile } from './recoverableDatabase';

export const DATASET_FILE_NAME = 'dataset.db';

/** Written to the header after the copy, so a missing or half-copied file never has it. ASCII "SLNM". */
const COPY_COMPLETE_APPLICATION_ID = 0x534c4e4d;

async function restoreFromBundle(storage: DatabaseStorage): Promise<Database> {
  await storage.copyBundledDataset(DATASET_FILE_NAME);
  return openDatabaseFile(storage, DATASET_FILE_NAME, (database) =>
    database.executeScript(`PRAGMA application_id = ${COPY_COMPLETE_APPLICATION_ID}`),
  );
}

async function isUsable(database: Database, bundledVersion: number): Promise<boolean> {
  const [header] = await database.query<{ application_id: number }>('PRAGMA application_id');
  return (
    header?.application_id === COPY_COMPLETE_APPLICATION_ID &&
    (await getSchemaVersion(database)) <= SCHEMA_VERSION &&
    (await readDatasetState(database)).version >= bundledVersion
  );
}

async function openOrRestore(storage: DatabaseStorage): Promise<Database> {
  let isFileUsable = false;
  const database = await openDatabaseFile(storage, DATASET_FILE_NAME, async (existingDatabase) => {
    isFileUsable = await isUsable(existingDatabase, storage.bundledState.version);
    if (isFileUsable) await migrateDatabase(existingDatabase, DATASET_MIGRATIONS);
  });
  if (isFileUsable) return database;
  await database.close();
  return restoreFromBundle(storage);
}

/** Opens the dataset. The bundle replaces a file that is missing, half-copied, corrupt or older. */
export async function openDataset(storage: DatabaseStorage): Promise<Database> {
  const database = createRecoverableDatabase(
    () => openOrRestore(storage),
    () => restoreFromBundle(storage),
  );
  // The first call opens the file, so that a failure rejects here and not in a screen's query.
  await getSchemaVersion(database);
  return database;
}
