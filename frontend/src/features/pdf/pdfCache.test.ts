import { cpSync, writeFileSync } from 'node:fs';
import type { RequestListener, ServerResponse } from 'node:http';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createMemoryFileCache, type MemoryFiles } from '../../../../dev/fakes/memoryFileCache';
import { createDatabaseFiles } from '../../../../dev/testing/fileStorage';
import { startLoopbackServer } from '../../../../dev/testing/loopbackServer';
import { computeSha256, createNodeApi } from '../../../../dev/testing/nodeApi';
import { createSamplePdf } from '../../../../dev/testing/samplePdf';
import { createTemporaryDirectory } from '../../../../dev/testing/temporaryDirectory';
import { createPdfDatabase, PdfCache } from './pdfCache';
import type { PdfLocation, PdfSource } from './pdfSource';
import { resolvePdf } from './resolvePdf';

const PDF = createSamplePdf();
const REVISED_PDF = createSamplePdf({ title: 'Revised' });
const MAX_BYTE_COUNT = Math.floor(2.5 * PDF.length);
const AVAILABLE = { status: 'available', isOutdated: false };

const sendPdf: RequestListener = (_request, response) => response.end(PDF);

async function serveLocation(handleRequest: RequestListener, mirroredPdf?: Buffer): Promise<PdfLocation> {
  const server = await startLoopbackServer(handleRequest);
  onTestFinished(server.close);
  return { url: server.url, sha256: mirroredPdf ? computeSha256(mirroredPdf) : null, byteCount: null };
}

/** Sends the first 100 bytes, and hands the open response to the test. */
async function serveStalledPdf() {
  let location!: Promise<PdfLocation>;
  const openResponse = new Promise<ServerResponse>((resolve) => {
    location = serveLocation((_request, response) => {
      response.writeHead(200, { 'content-length': PDF.length }).write(PDF.subarray(0, 100));
      resolve(response);
    });
  });
  return { location: await location, openResponse };
}

function launchApp({
  directory = createTemporaryDirectory(),
  contents = new Map() as MemoryFiles,
  timeoutMs = 30_000,
} = {}) {
  const database = createPdfDatabase(createDatabaseFiles(directory));
  onTestFinished(database.close);
  const files = createMemoryFileCache(createNodeApi(null), contents);
  const cache = new PdfCache(database, files, { maxByteCount: MAX_BYTE_COUNT, timeoutMs });

  function openPdf(cacheKey: string, locations: PdfLocation[], options = {}) {
    const source = { cacheKey, locations, currentSha256: locations[0]?.sha256 ?? null } as PdfSource;
    const defaults = { isOnline: true, signal: new AbortController().signal, onProgress: () => undefined };
    return resolvePdf(cache, source, { ...defaults, ...options });
  }
  return { cache, contents, directory, openPdf };
}

describe('opening a PDF', () => {
  it('serves an opened PDF offline', async () => {
    const { openPdf } = launchApp();
    const location = await serveLocation(sendPdf);
    await openPdf('law', [location]);

    expect(await openPdf('law', [location], { isOnline: false })).toMatchObject(AVAILABLE);
  });

  it('reports a PDF that was never opened as unavailable offline', async () => {
    const { openPdf } = launchApp();

    expect(await openPdf('law', [await serveLocation(sendPdf)], { isOnline: false })).toMatchObject({
      reason: 'offline',
    });
  });

  it('does not request a cached PDF again', async () => {
    const { openPdf } = launchApp();
    const handleRequest = vi.fn(sendPdf);
    const location = await serveLocation(handleRequest, PDF);
    await openPdf('law', [location]);
    await openPdf('law', [location]);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('reports progress up to the size of the file', async () => {
    const { openPdf } = launchApp();
    const onProgress = vi.fn();
    await openPdf('law', [await serveLocation(sendPdf)], { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({ receivedByteCount: PDF.length, totalByteCount: PDF.length });
  });

  it('leaves the official site alone when the mirror works', async () => {
    const { openPdf } = launchApp();
    const handleOfficialRequest = vi.fn(sendPdf);
    await openPdf('law', [await serveLocation(sendPdf, PDF), await serveLocation(handleOfficialRequest)]);

    expect(handleOfficialRequest).not.toHaveBeenCalled();
  });

  it('uses the official site when the mirror fails', async () => {
    const { openPdf } = launchApp();
    const mirror = await serveLocation((_request, response) => response.writeHead(503).end(), PDF);

    expect(await openPdf('law', [mirror, await serveLocation(sendPdf)])).toMatchObject(AVAILABLE);
  });

  it('replaces a cached copy when the mirror has a new version', async () => {
    const { openPdf, contents } = launchApp();
    await openPdf('law', [await serveLocation(sendPdf, PDF)]);
    await openPdf('law', [await serveLocation((_request, response) => response.end(REVISED_PDF), REVISED_PDF)]);

    expect(computeSha256(contents.get('law.pdf')!)).toBe(computeSha256(REVISED_PDF));
  });

  it('serves the old copy as outdated when the new version cannot be downloaded', async () => {
    const { openPdf } = launchApp();
    await openPdf('law', [await serveLocation(sendPdf, PDF)]);
    const mirror = await serveLocation((_request, response) => response.writeHead(503).end(), REVISED_PDF);

    expect(await openPdf('law', [mirror])).toEqual({ status: 'available', fileName: 'law.pdf', isOutdated: true });
  });

  it('opens a cached PDF after the container has moved', async () => {
    const firstLaunch = launchApp();
    const location = await serveLocation(sendPdf);
    await firstLaunch.openPdf('law', [location]);
    const directory = createTemporaryDirectory();
    cpSync(firstLaunch.directory, directory, { recursive: true });
    const secondLaunch = launchApp({ directory, contents: new Map(firstLaunch.contents) });

    expect(await secondLaunch.openPdf('law', [location], { isOnline: false })).toMatchObject({ fileName: 'law.pdf' });
  });
});

describe('files that are never treated as cached', () => {
  const dropConnection: RequestListener = (_request, response) =>
    response.writeHead(200, { 'content-length': PDF.length }).write(PDF.subarray(0, 100), () => response.destroy());

  it.each<[string, RequestListener, string]>([
    ['a dropped connection', dropConnection, 'transferFailure'],
    ['status 404', (_request, response) => response.writeHead(404).end(PDF), 'transferFailure'],
    ['a body that ends early', (_request, response) => response.end(PDF.subarray(0, 5000)), 'invalidResponse'],
    ['an HTML page', (_request, response) => response.end('<html>Not found</html>'), 'invalidResponse'],
    ['an empty body', (_request, response) => response.end(), 'invalidResponse'],
  ])('keeps nothing of %s', async (_name, handleRequest, reason) => {
    const { openPdf, contents } = launchApp();

    expect(await openPdf('law', [await serveLocation(handleRequest)])).toEqual({ status: 'unavailable', reason });
    expect(contents.size).toBe(0);
  });

  it('rejects a mirror response with another digest', async () => {
    const { openPdf } = launchApp();

    expect(await openPdf('law', [await serveLocation(sendPdf, REVISED_PDF)])).toMatchObject({
      reason: 'invalidResponse',
    });
  });

  it('times out when the body stalls', async () => {
    const { openPdf } = launchApp({ timeoutMs: 100 });
    const { location } = await serveStalledPdf();

    expect(await openPdf('law', [location])).toMatchObject({ reason: 'transferFailure' });
  });

  it('keeps nothing of a cancelled download and tries no other location', async () => {
    const { openPdf, contents } = launchApp();
    const { location, openResponse } = await serveStalledPdf();
    const controller = new AbortController();
    const resolution = openPdf('law', [location, await serveLocation(sendPdf)], { signal: controller.signal });
    await openResponse;
    controller.abort();

    expect(await resolution).toMatchObject({ reason: 'aborted' });
    expect(contents.size).toBe(0);
  });

  it.each<[string, (contents: MemoryFiles) => void]>([
    ['removed', (contents) => contents.clear()],
    ['truncated', (contents) => contents.set('law.pdf', new Uint8Array(10))],
  ])('forgets a file that the OS %s', async (_name, damageFile) => {
    const { openPdf, contents } = launchApp();
    const location = await serveLocation(sendPdf);
    await openPdf('law', [location]);
    damageFile(contents);

    expect(await openPdf('law', [location], { isOnline: false })).toMatchObject({ reason: 'offline' });
  });

  it('deletes the partial file of a killed process', async () => {
    const { cache, contents } = launchApp({ contents: new Map([['law.1.part', new Uint8Array(10)]]) });
    await cache.listPdfs();

    expect(contents.size).toBe(0);
  });
});

describe('the size limit', () => {
  it('evicts the least recently used PDF', async () => {
    const { openPdf, contents } = launchApp();
    const location = await serveLocation(sendPdf);
    for (const cacheKey of ['first', 'second', 'first', 'third']) await openPdf(cacheKey, [location]);

    expect([...contents.keys()]).toEqual(['first.pdf', 'third.pdf']);
  });

  it('refuses a mirror whose published size is over the limit without a request', async () => {
    const { openPdf } = launchApp();
    const handleRequest = vi.fn(sendPdf);
    const mirror = { ...(await serveLocation(handleRequest, PDF)), byteCount: MAX_BYTE_COUNT + 1 };

    expect(await openPdf('issue', [mirror])).toMatchObject({ reason: 'tooLarge' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it.each<[string, RequestListener]>([
    ['Content-Length', (_request, response) => response.writeHead(200, { 'content-length': 260e6 }).write(PDF)],
    ['unannounced length', (_request, response) => response.write(Buffer.alloc(MAX_BYTE_COUNT + 1))],
  ])('stops a download whose %s is over the limit, and evicts nothing', async (_name, handleRequest) => {
    const { openPdf, contents } = launchApp();
    await openPdf('law', [await serveLocation(sendPdf)]);

    expect(await openPdf('issue', [await serveLocation(handleRequest)])).toMatchObject({ reason: 'tooLarge' });
    expect([...contents.keys()]).toEqual(['law.pdf']);
  });
});

describe('clearing the cache', () => {
  it('deletes every cached PDF', async () => {
    const { cache, openPdf, contents } = launchApp();
    await openPdf('law', [await serveLocation(sendPdf)]);
    await cache.clearPdfs();

    expect(contents.size).toBe(0);
  });

  it('lets a download in progress complete', async () => {
    const { cache, openPdf, contents } = launchApp();
    const { location, openResponse } = await serveStalledPdf();
    const resolution = openPdf('law', [location]);
    const response = await openResponse;
    await vi.waitUntil(() => contents.size === 1);
    await cache.clearPdfs();
    response.end(PDF.subarray(100));

    expect(await resolution).toMatchObject(AVAILABLE);
    expect([...contents.keys()]).toEqual(['law.pdf']);
  });
});

it('downloads a PDF again after the cache database became corrupt', async () => {
  const location = await serveLocation(sendPdf);
  const { contents, directory, openPdf } = launchApp();
  await openPdf('law', [location]);
  writeFileSync(path.join(directory, 'pdfCache.db'), 'not a database'.repeat(1000));

  expect(await launchApp({ contents, directory }).openPdf('law', [location])).toMatchObject(AVAILABLE);
});
