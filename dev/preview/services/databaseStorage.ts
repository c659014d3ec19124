import type { SqlValue } from '@salname/dataset/sqlite/database';
import type initializeSqlite from '@sqlite.org/sqlite-wasm';

import type { DatabaseStorage } from '@/services/databaseStorage';
import { bundledState, getGeneratedAsset } from '@/services/generatedAssets';

const SQLITE_MODULE_URL = '/sqlite/index.mjs';
const SAVE_DELAY_MS = 100;

async function loadSqlite(): ReturnType<typeof initializeSqlite> {
  const module: { default: typeof initializeSqlite } = await import(/* @metro-ignore */ SQLITE_MODULE_URL);
  return module.default();
}

/** Lets a screenshot scene hold a screen in its loading or error state. */
async function injectQueryFault(sql: string): Promise<void> {
  const hasFault = (kind: string): boolean => {
    const sqlFragment = localStorage.getItem(`salname.preview.${kind}`);
    return sqlFragment ? sql.includes(sqlFragment) : false;
  };
  if (hasFault('failingSql')) throw new Error('disk I/O error');
  if (hasFault('stalledSql')) await new Promise(() => undefined);
}

const sqlitePromise = loadSqlite();
const cachePromise = caches.open('salname-databases');

/** expo-sqlite's web build has no FTS5. Databases run in memory and are saved to Cache Storage. */
export const previewDatabaseStorage: DatabaseStorage = {
  bundledState,

  async openConnection(fileName) {
    const [{ capi, oo1 }, cache] = await Promise.all([sqlitePromise, cachePromise]);
    const savedFile = await cache.match(`/${fileName}`);
    if (savedFile) capi.sqlite3_js_posix_create_file(fileName, await savedFile.arrayBuffer());
    const database = new oo1.DB(fileName, 'c');

    let saveTimer: ReturnType<typeof setTimeout> | undefined;
    function saveDatabase(): void {
      const isInTransaction = !capi.sqlite3_get_autocommit(database);
      if (isInTransaction) scheduleSave();
      else void cache.put(`/${fileName}`, new Response(capi.sqlite3_js_db_export(database)));
    }
    function scheduleSave(): number {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveDatabase, SAVE_DELAY_MS);
      return 0;
    }
    capi.sqlite3_commit_hook(database, scheduleSave, 0);

    return {
      async query<Row>(sql: string, parameters: SqlValue[] = []) {
        await injectQueryFault(sql);
        return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[];
      },
      async executeScript(sql) {
        database.exec(sql);
      },
      async close() {
        clearTimeout(saveTimer);
        database.close();
      },
    };
  },

  async deleteDatabase(fileName) {
    const [{ capi }, cache] = await Promise.all([sqlitePromise, cachePromise]);
    capi.sqlite3_js_posix_create_file(fileName, new Uint8Array());
    await cache.delete(`/${fileName}`);
  },

  async copyBundledDataset(fileName) {
    await (await cachePromise).put(`/${fileName}`, await fetch(getGeneratedAsset('dataset.db').uri));
  },
};
