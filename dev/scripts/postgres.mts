import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://salname:salname@127.0.0.1:5432/salname';
const CONNECTION_TIMEOUT_MS = 5000;

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Runs `<command> <database name> <options>` from the server's maintenance database. */
async function runDatabaseCommand(databaseUrl: string, command: string, options: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query(`${command} ${pg.escapeIdentifier(databaseName)} ${options}`);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(databaseUrl, 'CREATE DATABASE', "ENCODING 'UTF8' TEMPLATE template0");
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(databaseUrl, 'DROP DATABASE', 'WITH (FORCE)');
}
