import BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../sqlite/database';

/** Opens a file path, `:memory:`, or an in-memory copy of a serialized database. */
export function openNodeConnection(source: string | Buffer): SqlConnection {
  const database = new BetterSqlite(source);
  // As on a phone: expo-sqlite is compiled with SQLITE_TEMP_STORE=2.
  database.pragma('temp_store = MEMORY');
  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(parameters) as Row[];
      statement.run(parameters);
      return [];
    },
    async executeScript(sql) {
      database.exec(sql);
    },
    async close() {
      database.close();
    },
  };
}
