import path from 'node:path';

import { computeContentHash } from '@salname/dataset/node/contentHash';
import { readDataDirectory, writeDataDirectory } from '@salname/dataset/node/dataDirectory';

import { createTestDatabase, runEditor } from '../../../dev/testing/backend';
import { startDatabaseProxy } from '../../../dev/testing/databaseProxy';
import {
  createSampleDatabase,
  publishRecord,
  removeRecord,
  saveRecord,
  writeTemporaryFiles,
} from '../../../dev/testing/publishing';
import { GOVERNOR, GOVERNOR_POSTING, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { readDraft } from '../publishing/draft';
import { getLatestVersion } from '../publishing/versions';

const RENAMED_GOVERNOR = { ...GOVERNOR, fullName: 'Deniz Yeni' };

function writeTable(content: string) {
  return path.join(writeTemporaryFiles({ 'table.csv': content }), 'table.csv');
}

test('seed publishes a data directory at its own version', async () => {
  const { url, database, drop } = await createTestDatabase();
  onTestFinished(drop);
  const directory = writeTemporaryFiles({});
  writeDataDirectory(directory, { version: 45, dataset: SAMPLE_DATASET });
  await runEditor(url, ['seed', directory]);
  expect(await getLatestVersion(database)).toMatchObject({
    version: 45,
    contentHash: computeContentHash(SAMPLE_DATASET),
  });
});

test('an imported table is published and listed with its message', async () => {
  const { url } = await createSampleDatabase();
  await runEditor(url, ['import', 'people', writeTable('id;fullName\ndeniz-ornek;Deniz Yeni')]);
  await runEditor(url, ['publish', '--message', 'Ad düzeltmesi']);
  expect((await runEditor(url, ['list-versions'])).stdout).toMatch(
    /^ +2 .* 1 added or changed, 0 removed +Ad düzeltmesi\n +1 /,
  );
});

test('a table with one bad row changes nothing', async () => {
  const { url, database } = await createSampleDatabase();
  const filePath = writeTable('id;fullName\ndeniz-ornek;Deniz Yeni\nada;');
  const { exitCode, stderr } = await runEditor(url, ['import', 'people', filePath]);
  expect([exitCode, stderr]).toEqual([1, `${filePath}:3: fullName = "": A value is required\n`]);
  expect((await readDraft(database)).changes).toEqual([]);
});

test('a dry run saves nothing', async () => {
  const { url, database } = await createSampleDatabase();
  const { stdout } = await runEditor(url, ['import', 'people', writeTable('id;fullName\nada;Ada'), '--dry-run']);
  expect([stdout, (await readDraft(database)).changes]).toEqual([expect.stringContaining('+ people ada'), []]);
});

test('--ignore-column can be repeated, and can precede the file', async () => {
  const filePath = writeTable('id;fullName;Notlar;Tarih\nada;Ada;arandı;dün');
  const editorArguments = ['import', 'people', '--ignore-column', 'Notlar', '--ignore-column', 'Tarih', filePath];
  const { stdout } = await runEditor((await createSampleDatabase()).url, editorArguments);
  expect(stdout).toBe('Records added or changed in the draft: 1.\n');
});

test('diff shows added, changed and removed records', async () => {
  const { url, database } = await createSampleDatabase();
  await saveRecord(database, 'people', RENAMED_GOVERNOR);
  await saveRecord(database, 'people', { ...GOVERNOR, id: 'ada', fullName: 'Ada' });
  await removeRecord(database, 'postings', GOVERNOR_POSTING.id);
  const { stdout } = await runEditor(url, ['diff']);
  expect(stdout).toContain('+ people ada\n    fullName: "Ada"\n');
  expect(stdout).toContain('~ people deniz-ornek\n    fullName: "Deniz Örnek" -> "Deniz Yeni"\n');
  expect(stdout).toContain('- postings deniz-ornek-14\n');
  expect(stdout).toContain('1 added, 1 changed, 1 removed.');
});

test('remove warns of the records that still refer to the id', async () => {
  const { stdout } = await runEditor((await createSampleDatabase()).url, ['remove', 'people', GOVERNOR.id]);
  expect(stdout).toContain('To be resolved before publishing:\nPublished postings deniz-ornek-14: personId');
});

test('discard empties the draft', async () => {
  const { url, database } = await createSampleDatabase();
  await saveRecord(database, 'people', RENAMED_GOVERNOR);
  await runEditor(url, ['discard']);
  expect((await readDraft(database)).changes).toEqual([]);
});

test('revert publishes a new version', async () => {
  const { url, database } = await createSampleDatabase();
  await publishRecord(database, 'people', RENAMED_GOVERNOR);
  expect((await runEditor(url, ['revert', '1'])).stdout).toBe('Published version 3: 1 added or changed, 0 removed.\n');
});

test('export gives the bundle builder the published version and hash, without the draft', async () => {
  const { url, database } = await createSampleDatabase();
  const { contentHash } = await publishRecord(database, 'people', { ...GOVERNOR, fullName: '=Deniz' });
  await saveRecord(database, 'people', RENAMED_GOVERNOR);
  const directory = writeTemporaryFiles({});
  await runEditor(url, ['export', directory]);
  const { version, dataset } = readDataDirectory(directory);
  expect([version, computeContentHash(dataset)]).toEqual([2, contentHash]);
});

test.each(['csv', 'xlsx'])('importing an exported %s file changes nothing', async (format) => {
  const { url } = await createSampleDatabase();
  const directory = writeTemporaryFiles({});
  await runEditor(url, ['export', directory, '--format', format]);
  const { stdout } = await runEditor(url, ['import', 'provinces', path.join(directory, `provinces.${format}`)]);
  expect(stdout).toBe('Records added or changed in the draft: 0.\n');
});

test('report-coverage counts both kinds of gap', async () => {
  const { stdout } = await runEditor((await createSampleDatabase()).url, ['report-coverage', '--as-of', '2027-01-11']);
  expect(stdout).toMatch(/no current holder: 7\n.*not confirmed in the year to 2027-01-11: 2\n/s);
});

test.each([
  [['import', 'mayors', 'table.csv'], 'Expected one of provinces, districts'],
  [['import', 'people', 'missing.csv'], "no such file or directory, open 'missing.csv'"],
  [['import', 'people', 'table.csv', '--encoding', 'turkish'], 'Expected an encoding'],
  [['remove', 'people', 'nobody'], 'No record nobody in people'],
  [['revert', 'latest'], 'Expected a whole number'],
  [['seed'], 'already seeded'],
])('%j exits with 1 and its cause, without a stack', async (editorArguments, expectedMessage) => {
  const { exitCode, stderr } = await runEditor((await createSampleDatabase()).url, editorArguments);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining(expectedMessage)]);
  expect(stderr).not.toContain('    at ');
});

test('an unreachable database is named as the cause', async () => {
  const proxy = await startDatabaseProxy((await createSampleDatabase()).url);
  proxy.stop();
  const { exitCode, stderr } = await runEditor(proxy.url, ['diff']);
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^Cannot use PostgreSQL at DATABASE_URL/)]);
});
