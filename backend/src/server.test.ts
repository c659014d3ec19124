import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { createTestDatabase, spawnScript, startServerProcess } from '../../dev/testing/backend';
import { startDatabaseProxy } from '../../dev/testing/databaseProxy';
import { createSampleDatabase, startSampleServer } from '../../dev/testing/publishing';
import { startTestPushMocks } from '../../dev/testing/pushMocks';
import { migrateDatabase } from './database/migrate';

const WAIT_TIMEOUT_MS = 30_000;

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy((await createSampleDatabase()).url);
  onTestFinished(proxy.stop);
  const { app } = await startSampleServer(proxy.url);
  await app.inject('/manifest');
  return { app, proxy };
}

test.each(['/manifest', '/delta/0-1.json', `/texts/${'a'.repeat(64)}`, '/health'])(
  '%s answers 503 during a database outage',
  async (path) => {
    const { app, proxy } = await startServerBehindProxy();
    proxy.stop();
    const { statusCode, headers } = await app.inject(path);
    expect([statusCode, headers['cache-control']]).toEqual([503, 'no-store']);
  },
);

test('the server recovers by itself after an outage', async () => {
  const { app, proxy } = await startServerBehindProxy();
  proxy.stop();
  await app.inject('/manifest');
  await proxy.restart();
  expect((await app.inject('/manifest')).statusCode).toBe(200);
});

test('instances that start together apply the migrations once', async () => {
  const { database, drop } = await createTestDatabase();
  onTestFinished(drop);
  await sql`DROP SCHEMA public CASCADE; CREATE SCHEMA public`.execute(database);
  await expect(Promise.all([migrateDatabase(database), migrateDatabase(database)])).resolves.toHaveLength(2);
});

test('SIGTERM lets a request in flight finish', async () => {
  const { url, database } = await createSampleDatabase();
  const server = await startServerProcess(url);
  const { response, result } = await database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE versions`.execute(transaction);
    const response = fetch(`${server.url}/manifest`);
    const waitingLocks = sql`SELECT 1 FROM pg_locks WHERE NOT granted AND relation = 'versions'::regclass`;
    await vi.waitUntil(async () => (await waitingLocks.execute(database)).rows.length > 0, WAIT_TIMEOUT_MS);
    const result = server.stop();
    await vi.waitUntil(() => server.output.stdout.includes('Stopping'), WAIT_TIMEOUT_MS);
    return { response, result };
  });
  expect([(await response).status, (await result).exitCode]).toEqual([200, 0]);
});

test('logs hold no address and no install id, even at debug level', async () => {
  const server = await startServerProcess((await createSampleDatabase()).url, { LOG_LEVEL: 'debug' });
  const installId = randomUUID();
  await fetch(`${server.url}/devices/${installId}`, { method: 'DELETE' });
  await fetch(`${server.url}/unknown/${installId}`);
  const { stdout } = await server.stop();
  expect(stdout).toContain('/devices/:installId');
  expect(stdout).not.toMatch(new RegExp(`127\\.0\\.0\\.1|${installId}`));
});

test("the alert queue's errors are logged without the database's address", async () => {
  const proxy = await startDatabaseProxy((await createSampleDatabase()).url);
  const server = await startServerProcess(proxy.url, (await startTestPushMocks()).environment);
  proxy.stop();
  await vi.waitUntil(() => server.output.stdout.includes('ECONNREFUSED'), WAIT_TIMEOUT_MS).finally(server.stop);
  expect(server.output.stdout).not.toContain('127.0.0.1');
});

test('invalid settings stop the server with their names', async () => {
  const { exitCode, stderr } = await spawnScript('backend/src/server.ts', [], { DATABASE_URL: 'salname' }).result;
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^DATABASE_URL: Expected postgres:/)]);
});
