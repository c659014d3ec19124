import { createDatabase, type Database } from '@salname/dataset/sqlite/database';
import { getSchemaVersion, migrateDatabase } from '@salname/dataset/sqlite/migrate';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { DATASET_MIGRATIONS, SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';

import type { DatabaseStorage } from '@/services/databaseStorage';

import { isCorruptionError } from './sqliteErrors';

export const DATASET_FILE_NAME = 'dataset.db';

/** Written to the header after the copy, so a missing or half-copied file never has it. ASCII "SLNM". */
const COPY_COMPLETE_APPLICATION_ID = 0x534c4e4d;

async function restoreFromBundle(storage: DatabaseStorage): Promise<Database> {
  await storage.copyBundledDataset(DATASET_FILE_NAME);
  const database = createDatabase(await storage.openConnection(DATASET_FILE_NAME));
  await database.executeScript(`PRAGMA application_id = ${COPY_COMPLETE_APPLICATION_ID}`);
  return database;
}

async function isUsable(database: Database, bundledVersion: number): Promise<boolean> {
  const [header] = await database.query<{ application_id: number }>('PRAGMA application_id');
  return (
    header?.application_id === COPY_COMPLETE_APPLICATION_ID &&
    (await getSchemaVersion(database)) <= SCHEMA_VERSION &&
    (await readDatasetState(database)).version >= bundledVersion
  );
}

/** Returns null when the bundle must replace the file. */
async function openExistingFile(storage: DatabaseStorage): Promise<Database | null> {
  let database: Database | undefined;
  try {
    database = createDatabase(await storage.openConnection(DATASET_FILE_NAME));
    if (await isUsable(database, storage.bundledState.version)) {
      await migrateDatabase(database, DATASET_MIGRATIONS);
      return database;
    }
  } catch (error) {
    if (!isCorruptionError(error)) {
      await database?.close();
      throw error;
    }
  }
  await database?.close();
  return null;
}

/**
 * Opens the dataset, first copying the bundle over a file that is missing, half-copied, corrupt or
 * older. A launch reads only the header and the version, so corruption can surface in any later
 * call: that call restores the bundle and runs once more.
 */
export async function openDataset(storage: DatabaseStorage): Promise<Database> {
  let currentDatabase = Promise.resolve((await openExistingFile(storage)) ?? (await restoreFromBundle(storage)));

  async function runWithRecovery<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    const attemptedDatabase = currentDatabase;
    const database = await attemptedDatabase;
    try {
      return await operation(database);
    } catch (error) {
      // Concurrent calls share one restore.
      if (currentDatabase === attemptedDatabase) {
        if (!isCorruptionError(error)) throw error;
        currentDatabase = database.close().then(() => restoreFromBundle(storage));
      }
      return operation(await currentDatabase);
    }
  }

  return {
    query: (sql, parameters) => runWithRecovery((database) => database.query(sql, parameters)),
    executeScript: (sql) => runWithRecovery((database) => database.executeScript(sql)),
    runTransaction: (work) => runWithRecovery((database) => database.runTransaction(work)),
    close: async () => (await currentDatabase).close(),
  };
}
