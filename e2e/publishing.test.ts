import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { computeContentHash } from '@salname/dataset/node/contentHash';
import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { GENERATED_ASSETS_DIRECTORY } from '@salname/dataset/node/paths';
import { searchDataset } from '@salname/dataset/search/searchDataset';
import { readRecord } from '@salname/dataset/sqlite/rowReader';

import { syncDataset } from '@/features/sync/syncDataset';

import { createTestDatabase, runEditor, startServerProcess, type TestDatabase } from '../dev/testing/backend';
import { BUNDLED_DATABASE_PATH, readDataset } from '../dev/testing/databases';
import { createFileStorage } from '../dev/testing/fileStorage';
import { createNodeApi } from '../dev/testing/nodeApi';
import { createTemporaryDirectory } from '../dev/testing/temporaryDirectory';
import { launchApp } from '../dev/testing/testPhone';
import { startPreview } from './lib/preview';

vi.setConfig({ testTimeout: 180_000 });

let testDatabase: TestDatabase;
let server: Awaited<ReturnType<typeof startServerProcess>>;

async function runCommand(...editorArguments: string[]) {
  const { exitCode, stderr } = await runEditor(testDatabase.url, editorArguments);
  expect(exitCode, stderr).toBe(0);
}

/** Imports `lines` as Turkish Excel saves them: a byte order mark, semicolons and CRLF. */
async function importTable(table: string, lines: string[]) {
  const filePath = path.join(createTemporaryDirectory(), `${table}.csv`);
  writeFileSync(filePath, `\ufeff${lines.join('\r\n')}\r\n`);
  await runCommand('import', table, filePath);
}

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  await runCommand('seed');
  server = await startServerProcess(testDatabase.url);
});

afterEach(async () => {
  await server.stop();
  await testDatabase.drop();
});

test('a fresh install follows the editor through a publish, and ends with the exported data', async () => {
  const api = createNodeApi(server.url);
  const state = JSON.parse(readFileSync(path.join(GENERATED_ASSETS_DIRECTORY, 'datasetState.json'), 'utf8'));
  const storage = createFileStorage(createTemporaryDirectory(), { filePath: BUNDLED_DATABASE_PATH, state });
  const database = await launchApp(storage);

  await importTable('districts', ['id;name;areaKm2', '1346;Işıkören;1.234,5']);
  expect(await syncDataset(api, database)).toEqual({ outcome: 'current', ...state });

  await runCommand('publish');
  expect(await syncDataset(api, database)).toMatchObject({ outcome: 'updated', version: state.version + 1 });
  expect(await readRecord(database, 'districts', '1346')).toMatchObject({ name: 'Işıkören', areaKm2: 1234.5 });
  expect((await searchDataset(database, 'isikoren')).groups[0]?.hits[0]?.id).toBe('1346');

  const exportDirectory = createTemporaryDirectory();
  await runCommand('export', exportDirectory);
  const { dataset } = readDataDirectory(exportDirectory);
  expect(computeContentHash(await readDataset(database))).toBe(computeContentHash(dataset));
});

test('a published name and cover image appear on the screen after "Sync now"', async () => {
  const preview = await startPreview();
  onTestFinished(preview.close);
  const page = await preview.openPage('/settings', { language: 'en', apiUrl: server.url });
  await page.getByText('Your data is up to date.').waitFor();

  const imageDirectory = createTemporaryDirectory();
  const clip = { x: 0, y: 0, width: 320, height: 180 };
  await page.screenshot({ path: path.join(imageDirectory, 'districts/1346.png'), clip });
  await runCommand('import-images', imageDirectory);
  await importTable('districts', ['id;name', '1346;Işıkören']);
  await runCommand('publish');

  await page.getByRole('button', { name: 'Sync now' }).click();
  await page.getByText('The data has been updated.').waitFor();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByPlaceholder('Search places').fill('isikoren');
  await page.locator('a[href="/districts/1346"]').click();

  await page.getByRole('heading', { name: 'Işıkören' }).first().waitFor();
  const cover = page.locator(`img[src^="${server.url}/images/"]`).filter({ visible: true }).first();
  await vi.waitUntil(() => cover.evaluate((image: HTMLImageElement) => image.naturalWidth === 320), 30_000);
});
