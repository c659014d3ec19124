import type { DeviceRegistration } from '@salname/dataset/alerts';
import type { AnyRecord, TableName } from '@salname/dataset/tables';
import { CamelCasePlugin, type ColumnType, type Generated, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

export type FileKind = 'text' | 'pdf' | 'image';

/** Names are camelCase here and snake_case in SQL. */
export interface Tables {
  versions: {
    version: number;
    contentHash: string;
    message: string;
    changedCount: number;
    removedCount: number;
    publishedAt: Generated<Date>;
  };
  revisions: {
    tableName: TableName;
    recordKey: string;
    validFrom: number;
    validTo: number | null;
    record: ColumnType<AnyRecord, string, never>;
  };
  draftChanges: {
    tableName: TableName;
    recordKey: string;
    record: ColumnType<AnyRecord | null, string | null, string | null>;
    origin: string;
  };
  files: { kind: FileKind; sha256: string; content: Buffer };
  devices: DeviceRegistration;
}

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
const CONNECTION_LIFETIME_SECONDS = 60;

/** Connects on first use, and again after an outage. */
export function openDatabase(databaseUrl: string, queryTimeoutMs?: number): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    // The pool keeps a connection whose query timed out, as after a failover that sent no reset.
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
  });
  // A lost connection rejects its query and leaves the pool. Without listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
