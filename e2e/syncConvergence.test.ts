import { computeContentHash } from '@salname/dataset/node/contentHash';
import { searchDataset } from '@salname/dataset/search/searchDataset';
import type { Database } from '@salname/dataset/sqlite/database';
import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import type { Dataset } from '@salname/dataset/tables';
import fc from 'fast-check';

import { syncDataset } from '@/features/sync/syncDataset';
import type { ApiService } from '@/services/api';

import { readDataset } from '../dev/testing/databases';
import { applyEdit, EDIT_NAMES, editArbitrary } from '../dev/testing/datasetEdits';
import { createPeople, SAMPLE_DATASET } from '../dev/testing/syncFixtures';
import { installApp, launchApp } from '../dev/testing/testPhone';
import { startTestPublisher } from '../dev/testing/testPublisher';

const TYPO_QUERIES = ['isikil', 'incirlova', 'caglayn', 'gerde', 'goynk'];
const OFFICE_QUERIES = ['bolu valisi', 'gerede kaymakamı', 'ışıklı vali yardımcısı'];
const QUERIES = [...EDIT_NAMES, ...TYPO_QUERIES, ...OFFICE_QUERIES, 'bolu', '14', 'örnek', 'deneme', 'kanun', 'ge'];

async function launchPhone(version: number, dataset: Dataset) {
  return launchApp((await installApp(version, dataset)).storage);
}

async function readVisibleState(database: Database) {
  return {
    state: await readDatasetState(database),
    rowHash: computeContentHash(await readDataset(database)),
    searchResults: await Promise.all(QUERIES.map((query) => searchDataset(database, query, 100))),
  };
}

async function expectFreshSnapshot(database: Database, version: number, dataset: Dataset) {
  expect(await readVisibleState(database)).toEqual(await readVisibleState(await launchPhone(version, dataset)));
}

async function startPublisher() {
  const publisher = await startTestPublisher(SAMPLE_DATASET);
  onTestFinished(publisher.stop);
  return publisher;
}

function addPeople(count: number): Dataset {
  return { ...SAMPLE_DATASET, people: [...SAMPLE_DATASET.people, ...createPeople(count)] };
}

test('any edits, synced from any version, equal a fresh snapshot', { timeout: 180_000 }, async () => {
  const releaseArbitrary = fc.record({
    edits: fc.array(editArbitrary, { minLength: 1, maxLength: 6 }),
    isSynced: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(releaseArbitrary, { minLength: 2, maxLength: 6 }), async (releases) => {
    const { api, publish, stop } = await startTestPublisher(SAMPLE_DATASET);
    try {
      const datasets = [SAMPLE_DATASET];
      const followingPhone = await launchPhone(1, SAMPLE_DATASET);
      for (const { edits, isSynced } of releases) {
        const dataset = edits.reduce(applyEdit, datasets.at(-1)!);
        if (await publish(dataset)) datasets.push(dataset);
        if (isSynced) await syncDataset(api, followingPhone);
      }

      const expectedState = await readVisibleState(await launchPhone(datasets.length, datasets.at(-1)!));
      const freshPhones = await Promise.all(datasets.map((dataset, index) => launchPhone(index + 1, dataset)));
      for (const phone of [followingPhone, ...freshPhones]) {
        await syncDataset(api, phone);
        expect(await readVisibleState(phone)).toEqual(expectedState);
      }
    } finally {
      await stop();
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 15, endOnFailure: true });
});

test('sync fault 6: a phone forty versions behind equals a fresh snapshot', async () => {
  const { api, publish } = await startPublisher();
  const phone = await launchPhone(1, SAMPLE_DATASET);
  let dataset = SAMPLE_DATASET;
  let version = 1;
  for (const edit of fc.sample(editArbitrary, { seed: 6, numRuns: 100 })) {
    dataset = applyEdit(dataset, edit);
    if ((await publish(dataset)) && ++version === 41) break;
  }

  expect(await syncDataset(api, phone)).toMatchObject({ outcome: 'updated', version: 41 });
  await expectFreshSnapshot(phone, 41, dataset);
});

test('sync fault 7: a phone with a content hash that the server does not know converges', async () => {
  const { api, publish } = await startPublisher();
  const phone = await launchPhone(1, addPeople(5));
  await publish(addPeople(1));

  await syncDataset(api, phone);

  await expectFreshSnapshot(phone, 2, addPeople(1));
});

test('a phone with the latest version number and another content hash converges', async () => {
  const { api } = await startPublisher();
  const phone = await launchPhone(1, addPeople(5));

  expect(await syncDataset(api, phone)).toMatchObject({ outcome: 'updated', version: 1 });
  await expectFreshSnapshot(phone, 1, SAMPLE_DATASET);
});

test('sync fault 8: a publish between the two requests gives the announced version, then the next', async () => {
  const { api, publish } = await startPublisher();
  const phone = await launchPhone(1, SAMPLE_DATASET);
  await publish(addPeople(1));
  const racingApi: ApiService = {
    ...api,
    async fetch(url, init) {
      if (url.includes('/delta/')) await publish(addPeople(2));
      return fetch(url, init);
    },
  };

  await syncDataset(racingApi, phone);
  await expectFreshSnapshot(phone, 2, addPeople(1));
  await syncDataset(api, phone);
  await expectFreshSnapshot(phone, 3, addPeople(2));
});
