import { createSampleDatabase, publishRecord, startSampleServer } from '../../../dev/testing/publishing';
import { GOVERNOR } from '../../../dev/testing/syncFixtures';
import { MAX_ENTRY_COUNT } from './responseCache';

async function startCachingServer(lifetimeMs = 600_000) {
  const { url, database } = await createSampleDatabase();
  const server = await startSampleServer(url, { MANIFEST_CACHE_MS: String(lifetimeMs) });
  return {
    request: (path: string, headers = {}) => fetch(server.url + path, { headers }),
    publishVersion: () => publishRecord(database, 'people', { ...GOVERNOR, fullName: 'Deniz Yeni' }),
  };
}

async function readResponse(response: Response) {
  const { date: _date, ...headers } = Object.fromEntries(response.headers);
  return { status: response.status, headers, text: await response.text() };
}

test.each(['/manifest', '/delta/0-1.json'])('a repeated response to %s equals the first', async (path) => {
  const { request, publishVersion } = await startCachingServer();
  const firstResponse = await readResponse(await request(path));
  await publishVersion();
  expect(await readResponse(await request(path))).toEqual(firstResponse);
});

test('a new version appears once the lifetime is over', async () => {
  const { request, publishVersion } = await startCachingServer(100);
  await request('/manifest');
  await publishVersion();
  await expect.poll(async () => (await (await request('/manifest')).json()).version, { timeout: 30_000 }).toBe(2);
});

test('a response is still repeated after a client has filled the cache', async () => {
  const { request, publishVersion } = await startCachingServer();
  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) await (await request(`/manifest?nonce=${index}`)).text();
  await request('/manifest');
  await publishVersion();
  expect(await (await request('/manifest')).json()).toMatchObject({ version: 1 });
});

test('an error is never repeated', async () => {
  const { request, publishVersion } = await startCachingServer();
  await request('/delta/1-2.json');
  await publishVersion();
  expect((await request('/delta/1-2.json')).status).toBe(200);
});

test('a gzipped response is not repeated to a client without gzip', async () => {
  const { request } = await startCachingServer();
  await (await request('/delta/0-1.json', { 'accept-encoding': 'gzip' })).text();
  const { headers } = await request('/delta/0-1.json', { 'accept-encoding': 'identity' });
  expect(headers.get('content-encoding')).toBeNull();
});

test('a 304 is not repeated to a client without the ETag', async () => {
  const { request } = await startCachingServer();
  const etag = (await request('/manifest', { 'accept-encoding': 'identity' })).headers.get('etag');
  await request('/manifest', { 'if-none-match': etag });
  expect((await request('/manifest')).status).toBe(200);
});
