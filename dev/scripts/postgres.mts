import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://salname:salname@127.0.0.1:5432/salname';
const CONNECTION_TIMEOUT_MS = 5000;

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Runs the statements that `createStatements` returns for the URL's database, from the maintenance database. */
async function runMaintenanceStatements(
  databaseUrl: string,
  createStatements: (databaseName: string) => string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const statements = createStatements(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatements(databaseUrl, (name) => [
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  ]);
}

/** `WITH (FORCE)` fails for a role that is no superuser while autovacuum runs. A plain drop stops autovacuum itself. */
export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatements(databaseUrl, (name) => [
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = ${pg.escapeLiteral(name)} AND usename = current_user`,
    `DROP DATABASE ${pg.escapeIdentifier(name)}`,
  ]);
}
