import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import type { Database } from '@salname/dataset/sqlite/database';
import { readDatasetState, readRecords } from '@salname/dataset/sqlite/rowReader';
import { SCHEMA_VERSION } from '@salname/dataset/sqlite/schema';
import { createSnapshot } from '@salname/dataset/sync/protocol';

import { syncDataset } from '@/features/sync/syncDataset';

import { createFileStorage } from '../../../dev/testing/fileStorage';
import { createDelta, createPeople, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import {
  buildBundle,
  dumpDatabase,
  installApp,
  launchApp,
  runUntilKilled,
  serveDelta,
} from '../../../dev/testing/testPhone';
import { openDataset } from './openDataset';

const PAGE_BYTE_COUNT = 4096;

let app: Awaited<ReturnType<typeof installApp>>;

beforeEach(async () => {
  app = await installApp(40);
});

async function getVersion(database: Database) {
  return (await readDatasetState(database)).version;
}

async function syncAndQuit(version: number) {
  const database = await launchApp(app.storage);
  await syncDataset(await serveDelta(createDelta(40, version, {})), database);
  await database.close();
}

async function updateApp(bundledVersion: number) {
  return launchApp(createFileStorage(app.directory, await buildBundle(bundledVersion)));
}

async function expectBundledData(database: Database) {
  const freshDatabase = await launchApp((await installApp(40)).storage);
  expect(await dumpDatabase(database)).toEqual(await dumpDatabase(freshDatabase));
}

/** Overwrites a page that a launch does not read. */
async function corruptPeopleTable() {
  const database = await launchApp(app.storage);
  const [table] = await database.query<{ rootpage: number }>(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'people'",
  );
  await database.close();
  const offset = (table!.rootpage - 1) * PAGE_BYTE_COUNT;
  writeFileSync(app.databasePath, readFileSync(app.databasePath).fill(0xff, offset, offset + PAGE_BYTE_COUNT));
}

test('the first launch opens the bundled dataset', async () => {
  expect(await readDatasetState(await launchApp(app.storage))).toEqual(app.bundle.state);
});

test('a later launch keeps synced data', async () => {
  await syncAndQuit(41);
  expect(await getVersion(await launchApp(app.storage))).toBe(41);
});

test('sync fault 11: a kill during the first-launch copy restores from the bundle', async () => {
  await runUntilKilled({ ...app, apiUrl: null, killPoint: 'duringCopy' });
  await expectBundledData(await launchApp(app.storage));
});

test('sync fault 11: a copy that lacks only its last bytes restores from the bundle', async () => {
  writeFileSync(app.databasePath, readFileSync(app.bundle.filePath).subarray(0, -100));
  await expectBundledData(await launchApp(app.storage));
});

test.each([
  ['overwritten', () => writeFileSync(app.databasePath, 'not a database'.repeat(1000))],
  ['truncated', () => truncateSync(app.databasePath, 3 * PAGE_BYTE_COUNT)],
  ['emptied', () => truncateSync(app.databasePath, 0)],
])('sync fault 11: a file that was %s restores from the bundle', async (_, damageFile) => {
  await syncAndQuit(41);
  damageFile();
  await expectBundledData(await launchApp(app.storage));
});

test('sync fault 11: a query that meets corruption answers from the restored bundle', async () => {
  await syncAndQuit(41);
  await corruptPeopleTable();
  const database = await launchApp(app.storage);
  expect(await getVersion(database)).toBe(41);

  expect(await readRecords(database, 'people')).toEqual(SAMPLE_DATASET.people);
  await expectBundledData(database);
});

test('concurrent queries that meet corruption share one restore', async () => {
  await corruptPeopleTable();
  const copyBundledDataset = vi.fn(app.storage.copyBundledDataset);
  const database = await launchApp({ ...app.storage, copyBundledDataset });

  const results = await Promise.all([1, 2, 3].map(() => readRecords(database, 'people')));

  expect(results).toEqual(Array(3).fill(SAMPLE_DATASET.people));
  expect(copyBundledDataset).toHaveBeenCalledOnce();
});

test('sync fault 11: a sync that meets corruption starts again from the restored bundle', async () => {
  await syncAndQuit(41);
  await corruptPeopleTable();
  const database = await launchApp(app.storage);
  const people = [...SAMPLE_DATASET.people, ...createPeople(1)];
  const snapshot = createSnapshot({ ...SAMPLE_DATASET, people }, { version: 42, contentHash: 'a'.repeat(64) });

  expect(await syncDataset(await serveDelta(snapshot), database)).toMatchObject({ outcome: 'updated', version: 42 });
  expect(await readRecords(database, 'people')).toEqual(people);
});

test('a failed query that is not corruption keeps the data', async () => {
  await syncAndQuit(41);
  const database = await launchApp(app.storage);
  await expect(database.query("SELECT json('{')")).rejects.toThrow('malformed JSON');
  expect(await getVersion(database)).toBe(41);
});

test('a failure to open that is not corruption keeps the file', async () => {
  await syncAndQuit(41);
  const openConnection = () => Promise.reject(new Error('unable to open database file'));
  await expect(openDataset({ ...app.storage, openConnection })).rejects.toThrow('unable to open');
  expect(await getVersion(await launchApp(app.storage))).toBe(41);
});

test('a file from a newer app restores from the bundle', async () => {
  await syncAndQuit(41);
  const database = await launchApp(app.storage);
  await database.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await database.close();
  await expectBundledData(await launchApp(app.storage));
});

test('sync fault 13: local 40 with bundled 45 gives 45', async () => {
  await (await launchApp(app.storage)).close();
  expect(await getVersion(await updateApp(45))).toBe(45);
});

test('sync fault 13: local 50 with bundled 45 stays 50', async () => {
  await syncAndQuit(50);
  expect(await getVersion(await updateApp(45))).toBe(50);
});
