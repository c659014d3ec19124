import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { Readable } from 'node:stream';

import { searchDataset } from '@salname/dataset/search/searchDataset';
import { createDatabase, type Database } from '@salname/dataset/sqlite/database';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import type { Delta } from '@salname/dataset/sync/protocol';

import { DATASET_FILE_NAME } from '@/database/openDataset';
import type { ApiService } from '@/services/api';

import type { DeltaServerFaults } from '../../../../dev/testing/deltaServer';
import {
  type Changes,
  createDelta,
  createPeople,
  DISTRICT_POSTING,
  GEREDE,
  GOVERNOR,
  GOVERNOR_POSTING,
} from '../../../../dev/testing/syncFixtures';
import { dumpDatabase, installApp, launchApp, runUntilKilled, serveDelta } from '../../../../dev/testing/testPhone';
import { MAX_DELTA_BYTE_COUNT, syncDataset, type SyncOptions } from './syncDataset';
import { getSyncFailure } from './syncFailure';

const DELTA = createDelta(40, 41, {
  districts: { changed: [{ ...GEREDE, name: 'Yenigerede' }] },
  people: { changed: createPeople(2100) },
  postings: { changed: [{ ...GOVERNOR_POSTING, endDate: '2026-11-25' }], removed: [DISTRICT_POSTING.id] },
});
const DELTA_BYTES = Buffer.from(JSON.stringify(DELTA));

let app: Awaited<ReturnType<typeof installApp>>;
let database: Database;
let cleanApi: ApiService;
let oldDump: unknown;
let newDump: unknown;

beforeEach(async () => {
  app = await installApp(40);
  database = await launchApp(app.storage);
  cleanApi = await serveDelta(DELTA);
  oldDump = await dumpDatabase(database);

  const referenceDatabase = await launchApp((await installApp(40)).storage);
  await syncDataset(cleanApi, referenceDatabase);
  newDump = await dumpDatabase(referenceDatabase);
});

function getFailure(api: ApiService, options?: SyncOptions) {
  return syncDataset(api, database, options).then(() => null, getSyncFailure);
}

async function expectOldDataThenConvergence() {
  expect(await dumpDatabase(database)).toEqual(oldDump);
  await syncDataset(cleanApi, database);
  expect(await dumpDatabase(database)).toEqual(newDump);
}

async function killAppAndRelaunch(killPoint: 'beforeCommit' | 'afterCommit') {
  await database.close();
  const bytesBefore = readFileSync(app.databasePath);
  await runUntilKilled({ ...app, apiUrl: cleanApi.baseUrl, killPoint });
  expect(readFileSync(app.databasePath).equals(bytesBefore)).toBe(false);
  // A restore would also give the old rows, and would hide a broken rollback.
  database = await launchApp({ ...app.storage, copyBundledDataset: () => expect.unreachable() });
}

test('sync fault 1: an exception at any statement leaves the old data', async () => {
  const connection = await app.storage.openConnection(DATASET_FILE_NAME);
  onTestFinished(() => connection.close());
  let remainingCount = 0;
  async function countStatement() {
    if (remainingCount-- === 0) throw new Error('Injected failure');
  }
  const failingDatabase = createDatabase({
    ...connection,
    query: (sql, parameters) => countStatement().then(() => connection.query(sql, parameters)),
    executeScript: (sql) => countStatement().then(() => connection.executeScript(sql)),
  });

  let statementIndex = 0;
  for (; ; statementIndex++) {
    remainingCount = statementIndex;
    if (await syncDataset(cleanApi, failingDatabase).catch(() => null)) break;
    expect(await dumpDatabase(connection)).toEqual(oldDump);
  }

  expect(statementIndex).toBeGreaterThan(10);
  expect(await dumpDatabase(database)).toEqual(newDump);
});

test('sync fault 2: a kill during the apply leaves the old data', async () => {
  await killAppAndRelaunch('beforeCommit');
  await expectOldDataThenConvergence();
});

test('sync fault 2: a kill just after the commit leaves the new data', async () => {
  await killAppAndRelaunch('afterCommit');
  expect(await dumpDatabase(database)).toEqual(newDump);
  expect(await syncDataset(cleanApi, database)).toMatchObject({ outcome: 'current', version: 41 });
});

test('sync fault 3: a full disk leaves the old data', async () => {
  // SQLite raises a limit below the current size to that size.
  await database.query('PRAGMA max_page_count = 1');
  expect(await getFailure(cleanApi)).toBe('diskFull');
  await database.query('PRAGMA max_page_count = 100000');
  await expectOldDataThenConvergence();
});

const sendHtml: RequestListener = (_, response) => response.end('<html>Sign in to the network</html>');
const sendStatus =
  (status: number): RequestListener =>
  (_, response) =>
    response.writeHead(status).end();
const dropConnection: RequestListener = (_, response) =>
  response.write(DELTA_BYTES.subarray(0, 1000), () => response.destroy());
const flippedBytes = DELTA_BYTES.map((byte, index) => (index === 1000 ? byte ^ 1 : byte));

test.each<[string, DeltaServerFaults, string]>([
  ['a dropped connection', { respondWithDelta: dropConnection }, 'unreachable'],
  ['a truncated body', { respondWithDelta: (_, response) => response.end(DELTA_BYTES.subarray(0, -1)) }, 'invalidData'],
  ['a flipped byte', { respondWithDelta: (_, response) => response.end(flippedBytes) }, 'invalidData'],
  ['HTML as the manifest', { respondWithManifest: sendHtml }, 'invalidData'],
  ['HTML as the delta', { respondWithDelta: sendHtml }, 'invalidData'],
  ['status 429 on the manifest', { respondWithManifest: sendStatus(429) }, 'serverError'],
  ['status 500 on the delta', { respondWithDelta: sendStatus(500) }, 'serverError'],
])('sync fault 4: %s leaves the old data', async (_, faults, expectedFailure) => {
  expect(await getFailure(await serveDelta(DELTA, faults))).toBe(expectedFailure);
  await expectOldDataThenConvergence();
});

test('sync fault 5: a stalled body times out', async () => {
  const api = await serveDelta(DELTA, { respondWithDelta: (_, response) => response.write('{') });
  expect(await getFailure(api, { timeoutMs: 300 })).toBe('timeout');
  await expectOldDataThenConvergence();
});

test('sync fault 5: a body over the size limit is abandoned', async () => {
  const chunk = Buffer.alloc(MAX_DELTA_BYTE_COUNT / 8);
  const api = await serveDelta(DELTA, {
    respondWithDelta: (_, response) => Readable.from(Array(9).fill(chunk)).pipe(response),
  });
  await expect(syncDataset(api, database)).rejects.toMatchObject({ reason: 'tooLarge' });
  await expectOldDataThenConvergence();
});

test('sync fault 7: an older manifest does not lower the version', async () => {
  const api = await serveDelta(createDelta(0, 39, {}));
  expect(await syncDataset(api, database)).toMatchObject({ outcome: 'ahead', version: 40 });
  await expectOldDataThenConvergence();
});

test('sync fault 7: a newer schemaVersion asks for an app update', async () => {
  expect(await getFailure(await serveDelta({ ...DELTA, schemaVersion: SCHEMA_VERSION + 1 }))).toBe('appOutdated');
  await expectOldDataThenConvergence();
});

test.each<[string, Delta, DeltaServerFaults['manifest']]>([
  ['starts at another version', { ...DELTA, from: 39 }, {}],
  ['ends at another version than the manifest', DELTA, { version: 42 }],
  ['ends at another content hash than the manifest', DELTA, { contentHash: 'f'.repeat(64) }],
  ['the manifest does not name', DELTA, { deltaUrl: null }],
])('a delta that %s is refused', async (_, delta, manifest) => {
  expect(await getFailure(await serveDelta(delta, { manifest }))).toBe('invalidData');
  await expectOldDataThenConvergence();
});

test.each<[string, Changes]>([
  ['an orphan posting', { postings: { changed: [{ ...GOVERNOR_POSTING, personId: 'absent' }] } }],
  ['a duplicate id', { people: { changed: [GOVERNOR, GOVERNOR] } }],
  ['a record that breaks its schema', { people: { changed: [{ ...GOVERNOR, fullName: '' }] } }],
])('sync fault 9: a correctly hashed delta with %s leaves the old data', async (_, changes) => {
  expect(await getFailure(await serveDelta(createDelta(40, 41, changes)))).toBe('invalidData');
  await expectOldDataThenConvergence();
});

test('sync fault 10: two concurrent syncs apply the delta once', async () => {
  const results = await Promise.all([syncDataset(cleanApi, database), syncDataset(cleanApi, database)]);
  expect(results.map(({ outcome }) => outcome).sort()).toEqual(['current', 'updated']);
  expect(await dumpDatabase(database)).toEqual(newDump);
});

test('sync fault 10: a search during the apply sees the complete new data', async () => {
  let search: ReturnType<typeof searchDataset> | undefined;
  const runTransaction: Database['runTransaction'] = (work) =>
    database.runTransaction((transaction) => {
      search = searchDataset(database, 'örnek kişi');
      return work(transaction);
    });
  await syncDataset(cleanApi, { ...database, runTransaction });
  expect((await search)?.groups).toMatchObject([{ group: 'people', totalCount: 2100 }]);
});

test('a sync reports its phases in order', async () => {
  const phases = new Set<string>();
  await syncDataset(cleanApi, database, { onProgress: ({ phase }) => phases.add(phase) });
  expect([...phases]).toEqual(['checking', 'downloading', 'applying']);
});

test("a sync stores the manifest's version and content hash", async () => {
  await syncDataset(cleanApi, database);
  expect(await readDatasetState(database)).toEqual({ version: 41, contentHash: DELTA.contentHash });
});
