import type { Database, SqlExecutor } from './database';

export type Migration = (transaction: SqlExecutor) => Promise<void>;

export async function getSchemaVersion(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Runs each pending migration in its own transaction. `migrations[n]` takes version n to n + 1. */
export async function migrateDatabase(database: Database, migrations: Migration[]): Promise<void> {
  const currentVersion = await getSchemaVersion(database);
  if (currentVersion > migrations.length) {
    throw new Error(`Schema version ${currentVersion} is newer than the supported ${migrations.length}`);
  }
  for (const [index, runMigration] of migrations.entries()) {
    if (index < currentVersion) continue;
    await database.runTransaction(async (transaction) => {
      await runMigration(transaction);
      await transaction.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
