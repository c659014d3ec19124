import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY, REPOSITORY_ROOT } from '@salname/dataset/node/paths';
import type { Dataset } from '@salname/dataset/tables';

import { buildApp } from '../../backend/src/app';
import { type Database, openDatabase } from '../../backend/src/database/database';
import { migrateDatabase } from '../../backend/src/database/migrate';
import { seedDatabase } from '../../backend/src/publishing/publish';
import { readSettings } from '../../backend/src/settings';
import { createDatabase, dropDatabase, getDevelopmentDatabaseUrl } from '../scripts/postgres.mjs';

type Environment = Record<string, string>;

export interface TestDatabase {
  url: string;
  database: Database;
  drop(): Promise<void>;
}

/** Creates a migrated, empty database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/salname_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(url.href);
  const database = openDatabase(url.href);
  await migrateDatabase(database);
  return {
    url: url.href,
    database,
    async drop() {
      await database.destroy();
      await dropDatabase(url.href);
    },
  };
}

/** Seeds `dataset` as version 1; by default, the bundled dataset at its own version. */
export async function createSeededDatabase(dataset?: Dataset): Promise<TestDatabase> {
  const testDatabase = await createTestDatabase();
  await seedDatabase(testDatabase.database, dataset ? { version: 1, dataset } : readDataDirectory(DATA_DIRECTORY));
  return testDatabase;
}

function createServerEnvironment(databaseUrl: string, environment: Environment) {
  return { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', MANIFEST_CACHE_MS: '0', ...environment };
}

/** Starts the HTTP app in this process, without the push worker, on a free loopback port. */
export async function startTestServer(databaseUrl: string, environment: Environment = {}) {
  const settings = readSettings(createServerEnvironment(databaseUrl, { LOG_LEVEL: 'silent', ...environment }));
  const database = openDatabase(databaseUrl);
  const app = await buildApp({ database, settings });
  const url = await app.listen({ host: settings.host, port: settings.port });
  return {
    url,
    app,
    async stop() {
      await app.close();
      await database.destroy();
    },
  };
}

export interface ProcessResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs a TypeScript file of the repository. `output` fills while the process runs. */
export function spawnScript(scriptPath: string, scriptArguments: string[], environment: Environment) {
  const child: ChildProcess = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(REPOSITORY_ROOT, scriptPath), ...scriptArguments],
    { cwd: REPOSITORY_ROOT, env: { ...process.env, INIT_CWD: REPOSITORY_ROOT, ...environment } },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout?.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr?.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]): ProcessResult => ({ exitCode, ...output }));
  return { child, output, result };
}

/** Starts what `npm start` runs, push worker included, on a free loopback port. */
export async function startServerProcess(databaseUrl: string, environment: Environment = {}) {
  const variables = createServerEnvironment(databaseUrl, { LOG_LEVEL: 'info', ...environment });
  const { child, output, result } = spawnScript('backend/src/server.ts', [], variables);
  const port = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', () => {
      const match = /Listening on port (\d+)/.exec(output.stdout);
      if (match?.[1]) resolve(match[1]);
    });
    result.then(({ stderr }) => reject(new Error(`The server exited before listening: ${stderr}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    output,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}

/** Runs what `npm run editor -- <arguments>` runs. A failure is a result, not a rejection. */
export function runEditor(databaseUrl: string, editorArguments: string[], environment: Environment = {}) {
  const variables = { DATABASE_URL: databaseUrl, ...environment };
  return spawnScript('backend/src/editor/main.ts', editorArguments, variables).result;
}
