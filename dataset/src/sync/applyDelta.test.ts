import { openBundledDatabase } from '../../../dev/testing/databases';
import { type Changes, createDelta, GEREDE } from '../../../dev/testing/syncFixtures';
import type { Database } from '../sqlite/database';
import { readDatasetState, readRecords } from '../sqlite/rowReader';
import { applyDelta } from './applyDelta';

let database: Database;

beforeEach(() => {
  database = openBundledDatabase();
});

afterEach(() => database.close());

async function applyChanges(changes: Changes) {
  const state = await readDatasetState(database);
  return applyDelta(database, state, createDelta(state.version, state.version + 1, changes));
}

test('rejects a changed record that refers to nothing', async () => {
  const changes = { districts: { changed: [{ ...GEREDE, provinceId: '99' }] } };
  await expect(applyChanges(changes)).rejects.toThrow('districts.provinceId: no record 99 in provinces');
});

test('rejects the removal of a record that an unchanged one refers to', async () => {
  await expect(applyChanges({ provinces: { removed: ['14'] } })).rejects.toThrow('no record 14 in provinces');
});

test('rejects a list item that refers to nothing', async () => {
  const [newsItem] = await readRecords(database, 'news');
  const changes = { news: { changed: [{ ...newsItem!, unitIds: ['14', '9999'] }] } };
  await expect(applyChanges(changes)).rejects.toThrow('news.unitIds: no record 9999 in provinces or districts');
});

test('accepts a null reference', async () => {
  const documents = await readRecords(database, 'documents', 'WHERE duplicateOfId IS NULL LIMIT 1');
  expect(await applyChanges({ documents: { changed: documents } })).toBe(true);
});

test('writes nothing when the database does not hold baseState', async () => {
  const state = await readDatasetState(database);
  const delta = createDelta(state.version, state.version + 1, {});
  expect(await applyDelta(database, { ...state, contentHash: 'f'.repeat(64) }, delta)).toBe(false);
  expect(await readDatasetState(database)).toEqual(state);
});
