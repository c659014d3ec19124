import { type Database, openDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { readSettings, type Settings } from '../settings';

/** Runs a command's `task` on the migrated database at DATABASE_URL, then disconnects. */
export async function withDatabase<Result>(
  task: (database: Database, settings: Settings) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(process.env);
  const database = openDatabase(settings.databaseUrl);
  try {
    await migrateDatabase(database);
    return await task(database, settings);
  } finally {
    await database.destroy();
  }
}
