import fc from 'fast-check';

import { openBundledDatabase, readDataset } from '../../../dev/testing/databases';
import { type Changes, createDelta, GEREDE, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { computeContentHash } from '../node/contentHash';
import { createSnapshot } from '../sync/protocol';
import type { Database } from './database';
import { readDatasetState, readRecord, readRecords } from './rowReader';
import { writeDelta } from './rowWriter';

let database: Database;

beforeEach(() => {
  database = openBundledDatabase();
});

afterEach(() => database.close());

function writeChanges(changes: Changes) {
  return database.runTransaction((transaction) => writeDelta(transaction, createDelta(1, 2, changes)));
}

test('the bundled rows read back to the bundled content hash', async () => {
  expect(computeContentHash(await readDataset(database))).toBe((await readDatasetState(database)).contentHash);
});

test('a snapshot replaces every row', async () => {
  const contentHash = computeContentHash(SAMPLE_DATASET);
  const snapshot = createSnapshot(SAMPLE_DATASET, { version: 2, contentHash });
  await database.runTransaction((transaction) => writeDelta(transaction, snapshot));
  expect(computeContentHash(await readDataset(database))).toBe(contentHash);
});

test('removing a population key removes that year of that unit only', async () => {
  const recordsBefore = await readRecords(database, 'population');
  await writeChanges({ population: { removed: ['06:2020'] } });
  const expectedRecords = recordsBefore.filter(({ unitId, year }) => unitId !== '06' || year !== 2020);
  expect(expectedRecords).toHaveLength(recordsBefore.length - 1);
  expect(await readRecords(database, 'population')).toEqual(expectedRecords);
});

test('any text, list, number and boolean reads back unchanged', async () => {
  const text = fc.oneof(fc.string({ unit: 'binary', minLength: 1 }), fc.constantFrom('007', 'null', '[1]', "');--"));
  const fields = fc.record({
    name: text,
    aliases: fc.array(text),
    areaKm2: fc.option(fc.nat().map((value) => value / 1000)),
    isCentral: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fields, async (values) => {
      await writeChanges({ districts: { changed: [{ ...GEREDE, ...values }] } });
      expect(await readRecord(database, 'districts', GEREDE.id)).toEqual({ ...GEREDE, ...values });
    }),
    { seed: 4, numRuns: 50 },
  );
});
