import fc from 'fast-check';

import { createDelta, createPeople, GOVERNOR, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { parseDelta, parseManifest } from './parsePayload';
import { createSnapshot, InvalidPayloadError } from './protocol';

const DIGEST = 'a'.repeat(64);

function encodeJson(value: unknown) {
  return new TextEncoder().encode(JSON.stringify(value));
}

test('returns a valid delta unchanged', async () => {
  const snapshot = createSnapshot(SAMPLE_DATASET, { version: 2, contentHash: DIGEST });
  expect(await parseDelta(encodeJson(snapshot))).toEqual(snapshot);
});

test('names the table, index and column of an invalid record in a later batch', async () => {
  const delta = createDelta(1, 2, { people: { changed: [...createPeople(4500), { ...GOVERNOR, fullName: '' }] } });
  await expect(parseDelta(encodeJson(delta))).rejects.toThrow(/people\.changed\[4500\].*fullName/s);
});

test('rejects a key that is both changed and removed', async () => {
  const delta = createDelta(1, 2, { people: { changed: [GOVERNOR], removed: [GOVERNOR.id] } });
  await expect(parseDelta(encodeJson(delta))).rejects.toThrow(`duplicate key ${GOVERNOR.id}`);
});

test('rejects a delta that lacks a table', async () => {
  const delta = createDelta(1, 2, {});
  const bytes = encodeJson({ ...delta, tables: { ...delta.tables, postings: undefined } });
  await expect(parseDelta(bytes)).rejects.toThrow('tables.postings');
});

test('rejects arbitrary JSON in place of a record with InvalidPayloadError', async () => {
  const delta = createDelta(1, 2, {});
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (record) => {
      const bytes = encodeJson({ ...delta, tables: { ...delta.tables, people: { changed: [record], removed: [] } } });
      await expect(parseDelta(bytes)).rejects.toThrow(InvalidPayloadError);
    }),
    { seed: 4 },
  );
});

test('rejects a manifest whose deltaUrl is not a path on the backend', () => {
  const manifest = { version: 2, deltaUrl: '.example.org/', sha256: DIGEST, contentHash: DIGEST, schemaVersion: 1 };
  expect(() => parseManifest(encodeJson(manifest))).toThrow('deltaUrl');
});
