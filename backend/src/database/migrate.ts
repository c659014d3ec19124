import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './database';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const script = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[fileName] = {
      async up(transaction) {
        await sql.raw(script).execute(transaction);
      },
    };
  }
  return migrations;
}

/** Applies the pending files of `backend/migrations` in one transaction, under a lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
