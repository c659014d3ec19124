import { gunzipSync } from 'node:zlib';

import { computeContentHash } from '@salname/dataset/node/contentHash';
import { parseDelta } from '@salname/dataset/sync/parsePayload';
import { manifestSchema } from '@salname/dataset/sync/protocol';
import { type Dataset, mapTables } from '@salname/dataset/tables';

import { createSeededDatabase, createTestDatabase, startTestServer } from '../../../dev/testing/backend';
import { publishRecord, removeRecord, saveRecord, startSampleServer } from '../../../dev/testing/publishing';
import { DISTRICT_GOVERNOR, DISTRICT_POSTING, GOVERNOR, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { computeSha256 } from '../publishing/files';

const RENAMED_GOVERNOR = { ...GOVERNOR, fullName: 'Deniz Yeni' };
const SEED_HASH = computeContentHash(SAMPLE_DATASET);
const UNKNOWN_HASH = 'f'.repeat(64);

let databaseUrl: string;
let app: Awaited<ReturnType<typeof startTestServer>>['app'];

// Version 2 renames both people and adds one. Version 3 undoes the last two changes and removes a posting.
beforeAll(async () => {
  const { url, database, drop } = await createSeededDatabase(SAMPLE_DATASET);
  await saveRecord(database, 'people', RENAMED_GOVERNOR);
  await saveRecord(database, 'people', { ...DISTRICT_GOVERNOR, fullName: 'İlke Yeni' });
  await publishRecord(database, 'people', { ...GOVERNOR, id: 'transient' });
  await removeRecord(database, 'people', 'transient');
  await removeRecord(database, 'postings', DISTRICT_POSTING.id);
  await publishRecord(database, 'people', DISTRICT_GOVERNOR);

  const server = await startTestServer(url);
  databaseUrl = url;
  app = server.app;
  return () => server.stop().then(drop);
});

async function getManifest(query = '') {
  return manifestSchema.parse((await app.inject(`/manifest${query}`)).json());
}

describe('/manifest', () => {
  test.each([
    ['no version', '', '/delta/2-3.json'],
    ['a known version', '?from=1', '/delta/1-3.json'],
    ['a known version and hash', `?from=1&fromHash=${SEED_HASH}`, '/delta/1-3.json'],
    ['an unknown hash', `?from=1&fromHash=${UNKNOWN_HASH}`, '/delta/0-3.json'],
    ['the latest version with an unknown hash', `?from=3&fromHash=${UNKNOWN_HASH}`, '/delta/0-3.json'],
    ['version 0', '?from=0', '/delta/0-3.json'],
  ])('names the delta for %s', async (_name, query, expectedPath) => {
    const { deltaUrl, sha256 } = await getManifest(query);
    expect(deltaUrl).toBe(`${expectedPath}?sha256=${sha256}`);
  });

  test.each([
    ['current', '?from=3'],
    ['ahead', `?from=9&fromHash=${UNKNOWN_HASH}`],
  ])('names no delta for a phone that is %s', async (_name, query) => {
    expect(await getManifest(query)).toMatchObject({ version: 3, deltaUrl: null, sha256: null });
  });

  test("carries the digest of the delta's bytes", async () => {
    const { deltaUrl, sha256 } = await getManifest('?from=1');
    expect(computeSha256((await app.inject(deltaUrl!)).rawPayload)).toBe(sha256);
  });

  test('is revalidated by caches', async () => {
    expect((await app.inject('/manifest')).headers['cache-control']).toBe('no-cache');
  });

  test('answers 503 before the first version', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    expect((await (await startSampleServer(url)).app.inject('/manifest')).statusCode).toBe(503);
  });
});

describe('/delta', () => {
  test('holds only the net change across versions', async () => {
    const { tables } = await parseDelta((await app.inject('/delta/1-3.json')).rawPayload);
    expect(tables).toEqual({
      ...mapTables(() => ({ changed: [], removed: [] })),
      people: { changed: [RENAMED_GOVERNOR], removed: [] },
      postings: { changed: [], removed: [DISTRICT_POSTING.id] },
    });
  });

  test.each([1, 2, 3])("from 0 holds the records of version %i's content hash", async (version) => {
    const { tables, contentHash } = await parseDelta((await app.inject(`/delta/0-${version}.json`)).rawPayload);
    expect(computeContentHash(mapTables((table) => tables[table].changed) as Dataset)).toBe(contentHash);
  });

  test('is immutable', async () => {
    expect((await app.inject('/delta/1-3.json')).headers['cache-control']).toContain('immutable');
  });

  test('is gzipped for a client that accepts it', async () => {
    const { rawPayload } = await app.inject({ url: '/delta/1-3.json', headers: { 'accept-encoding': 'br, gzip' } });
    expect(gunzipSync(rawPayload)).toEqual((await app.inject('/delta/1-3.json')).rawPayload);
  });

  test('is plain for a client that refuses gzip', async () => {
    const { headers } = await app.inject({ url: '/delta/1-3.json', headers: { 'accept-encoding': 'gzip;q=0' } });
    expect(headers['content-encoding']).toBeUndefined();
  });
});

test.each(['/manifest?from=1', '/delta/0-3.json'])('two instances return identical bytes for %s', async (url) => {
  const otherServer = await startSampleServer(databaseUrl);
  const request = { url, headers: { 'accept-encoding': 'gzip' } };
  expect((await otherServer.app.inject(request)).rawPayload).toEqual((await app.inject(request)).rawPayload);
});

test.each(['/manifest', '/delta/1-3.json'])('%s answers 304 to its own ETag', async (url) => {
  const { headers } = await app.inject(url);
  expect((await app.inject({ url, headers: { 'if-none-match': headers.etag } })).statusCode).toBe(304);
});

test('a page on another origin may read the API', async () => {
  const { headers } = await app.inject({ url: '/manifest', headers: { origin: 'http://localhost:8082' } });
  expect(headers['access-control-allow-origin']).toBe('*');
});

test.each([
  ['/manifest?from=abc', 400, 'from: Expected a version number'],
  ['/manifest?from=-1', 400, 'from: Expected a version number'],
  ['/manifest?from=99999999999', 400, 'from: Expected a version number'],
  ['/manifest?from=1&from=2', 400, 'from: '],
  ['/manifest?from=1&fromHash=xyz', 400, 'fromHash: Expected a SHA-256 digest'],
  ['/delta/a-3.json', 400, 'from: Expected a version number'],
  ['/delta/3-1.json', 400, 'from: Expected a version lower than "to"'],
  ['/delta/1-4.json', 404, 'No such delta'],
  [`/delta/1-3.json?sha256=${UNKNOWN_HASH}`, 404, 'No such delta'],
  ['/versions', 404, 'No route for GET /versions'],
])('%s answers an uncacheable %i with its cause', async (url, expectedStatus, expectedMessage) => {
  const response = await app.inject(url);
  expect([response.statusCode, response.headers['cache-control']]).toEqual([expectedStatus, 'no-store']);
  expect(response.json().message).toContain(expectedMessage);
});
