import { readDraft } from '../../backend/src/publishing/draft';
import { listVersions } from '../../backend/src/publishing/versions';
import { createTestDatabase } from '../testing/backend';
import { saveRecord, writeTemporaryFiles } from '../testing/publishing';
import { GOVERNOR } from '../testing/syncFixtures';
import { prepareDatabase } from './developmentDatabase.mjs';
import { dropDatabase } from './postgres.mjs';

const EXTERNAL_FILES = {
  'texts/kanun-5442.txt': 'Örnek metin',
  'texts.csv': 'documentId,textAsOfDate,textQuality\nkanun-5442,,digital\n',
};

async function createEmptyDatabase() {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  return testDatabase;
}

test('a missing database is created and seeded', async () => {
  const { url, database } = await createEmptyDatabase();
  await dropDatabase(url);
  await prepareDatabase(url, writeTemporaryFiles({}));
  expect(await listVersions(database)).toMatchObject([{ message: 'Seed' }]);
});

test('external texts become one later version, however often it runs', async () => {
  const { url, database } = await createEmptyDatabase();
  const directory = writeTemporaryFiles(EXTERNAL_FILES);
  await prepareDatabase(url, directory);
  await prepareDatabase(url, directory);
  expect(await listVersions(database)).toMatchObject([{ changedCount: 1 }, { message: 'Seed' }]);
});

test("an editor's draft is neither published nor discarded", async () => {
  const { url, database } = await createEmptyDatabase();
  await prepareDatabase(url, writeTemporaryFiles({}));
  await saveRecord(database, 'people', GOVERNOR);
  await prepareDatabase(url, writeTemporaryFiles(EXTERNAL_FILES));
  expect((await readDraft(database)).changes).toMatchObject([{ key: GOVERNOR.id }]);
});
