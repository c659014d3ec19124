import { createDatabase, type Database } from '@salname/dataset/sqlite/database';

import type { DatabaseStorage } from '@/services/databaseStorage';

import { isCorruptionError } from './sqliteErrors';

export type DatabaseFiles = Pick<DatabaseStorage, 'openConnection' | 'deleteDatabase'>;

/** Closes the connection when `prepare` fails. */
export async function openDatabaseFile(
  storage: DatabaseFiles,
  fileName: string,
  prepare: (database: Database) => Promise<void>,
): Promise<Database> {
  const database = createDatabase(await storage.openConnection(fileName));
  try {
    await prepare(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/**
 * Opens on first use; the next call retries a failed open. Opening reads few pages, so corruption
 * can surface in any later call: that call continues on the result of `replaceFile` and runs once more.
 */
export function createRecoverableDatabase(
  openFile: () => Promise<Database>,
  replaceFile: () => Promise<Database>,
): Database {
  let currentDatabase: Promise<Database> | null = null;

  function setCurrentDatabase(opening: Promise<Database>): Promise<Database> {
    currentDatabase = opening.catch((error: unknown) => {
      currentDatabase = null;
      throw error;
    });
    return currentDatabase;
  }

  function getDatabase(): Promise<Database> {
    return (
      currentDatabase ??
      setCurrentDatabase(
        openFile().catch((error) => (isCorruptionError(error) ? replaceFile() : Promise.reject(error))),
      )
    );
  }

  async function runWithRecovery<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
    const attemptedDatabase = getDatabase();
    const database = await attemptedDatabase;
    try {
      return await operation(database);
    } catch (error) {
      // Concurrent calls share one replacement.
      if (currentDatabase === attemptedDatabase) {
        if (!isCorruptionError(error)) throw error;
        return operation(await setCurrentDatabase(database.close().then(replaceFile)));
      }
      return operation(await getDatabase());
    }
  }

  return {
    query: (sql, parameters) => runWithRecovery((database) => database.query(sql, parameters)),
    executeScript: (sql) => runWithRecovery((database) => database.executeScript(sql)),
    runTransaction: (work) => runWithRecovery((database) => database.runTransaction(work)),
    close: async () => (await currentDatabase)?.close(),
  };
}

/** For content that can be downloaded again: an empty database replaces a corrupt one. */
export function createCacheDatabase(
  storage: DatabaseFiles,
  fileName: string,
  prepare: (database: Database) => Promise<void>,
): Database {
  const openFile = (): Promise<Database> => openDatabaseFile(storage, fileName, prepare);
  return createRecoverableDatabase(openFile, () => storage.deleteDatabase(fileName).then(openFile));
}
