import type { Database } from '@salname/dataset/sqlite/database';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import { onTestFinished } from 'vitest';

import { syncDataset } from '@/features/sync/syncDataset';

import { createMemoryFileCache } from '../../../../dev/fakes/memoryFileCache';
import { createNodeApi } from '../../../../dev/testing/nodeApi';
import { createSamplePdf } from '../../../../dev/testing/samplePdf';
import { createDelta, createPeople } from '../../../../dev/testing/syncFixtures';
import { installApp, launchApp, serveDelta } from '../../../../dev/testing/testPhone';
import { createPdfDatabase, PdfCache } from './pdfCache';
import type { PdfSource } from './pdfSource';

it('sync fault 10: clearing the cache during the apply affects neither', async () => {
  const { storage } = await installApp(40);
  const dataset = await launchApp(storage);
  const cacheDatabase = createPdfDatabase(storage);
  onTestFinished(cacheDatabase.close);
  const files = createMemoryFileCache({ ...createNodeApi(null), fetch: async () => new Response(createSamplePdf()) });
  const cache = new PdfCache(cacheDatabase, files);
  const source = { cacheKey: 'law', locations: [{ url: 'stub', sha256: null, byteCount: null }] } as PdfSource;
  await cache.downloadPdf(source, { signal: new AbortController().signal, onProgress: () => undefined });

  const runTransaction: Database['runTransaction'] = (work) =>
    dataset.runTransaction(async (transaction) => {
      const result = await work(transaction);
      await cache.clearPdfs();
      return result;
    });
  const api = await serveDelta(createDelta(40, 41, { people: { changed: createPeople(3) } }));
  await syncDataset(api, { ...dataset, runTransaction });

  expect(await readDatasetState(dataset)).toMatchObject({ version: 41 });
  expect(await files.listFiles()).toEqual([]);
});
