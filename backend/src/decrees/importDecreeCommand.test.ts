import { writeFileSync } from 'node:fs';
import path from 'node:path';

import ExcelJS from 'exceljs';

import { createSeededDatabase, runEditor, type TestDatabase } from '../../../dev/testing/backend';
import { listPostings, UNITS_ONLY_DATASET } from '../../../dev/testing/decrees';
import { createTemporaryDirectory } from '../../../dev/testing/temporaryDirectory';
import { discardDraft, readDraft } from '../publishing/draft';

const HEADER = ['ADI VE SOYADI', 'ESKİ GÖREVİ', 'YENİ GÖREVİ'];
const MOVE = ['Ada DENEME', 'Kars Valisi', 'Van Valisi'];
const MISSPELT_MOVE = ['Bora SINAMA', 'Mülkiye Müfettişi', 'Trabzn Valisi'];
const EXPECTED_POSTINGS = ['ada-deneme 36 unknown..2030-02-01', 'ada-deneme 65 2030-02-01..'];

let testDatabase: TestDatabase;
beforeAll(async () => {
  testDatabase = await createSeededDatabase(UNITS_ONLY_DATASET);
});
afterEach(() => discardDraft(testDatabase.database));
afterAll(() => testDatabase.drop());

function writeTable(rows: string[][], delimiter = '\t') {
  const filePath = path.join(createTemporaryDirectory(), 'decree.csv');
  writeFileSync(filePath, [HEADER, ...rows].map((cells) => cells.join(delimiter)).join('\r\n'));
  return filePath;
}

function importDecree(filePath: string, ...options: string[]) {
  return runEditor(testDatabase.url, [
    'import-decree',
    filePath,
    '--number',
    '2030/1',
    '--date',
    '2030-02-01',
    ...options,
  ]);
}

async function listDraftPostings() {
  return listPostings((await readDraft(testDatabase.database)).dataset);
}

it('writes a CSV table to the draft', async () => {
  await importDecree(writeTable([MOVE], ';'));
  expect(await listDraftPostings()).toEqual(EXPECTED_POSTINGS);
});

it('writes an XLSX table to the draft', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'decree.xlsx');
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Liste').addRows([HEADER, MOVE]);
  await workbook.xlsx.writeFile(filePath);
  await importDecree(filePath);
  expect(await listDraftPostings()).toEqual(EXPECTED_POSTINGS);
});

it('prints the plan of a dry run and writes nothing', async () => {
  const { stdout } = await importDecree(writeTable([MOVE]), '--dry-run');
  expect(stdout).toContain('1. Ada Deneme (new person): Kars Valisi [36] → Van Valisi [65]');
  expect(await listDraftPostings()).toEqual([]);
});

it('reports that a second import changes nothing', async () => {
  const filePath = writeTable([MOVE]);
  await importDecree(filePath);
  expect((await importDecree(filePath)).stdout).toContain('Nothing to change.');
});

it('fails on an unresolved row with its line and a suggestion, and writes nothing', async () => {
  const { exitCode, stderr } = await importDecree(writeTable([MOVE, MISSPELT_MOVE]));
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/decree\.csv:3: row 2, Bora SINAMA: .*\n {2}- Change it to "Trabzon Valisi"/);
  expect(await listDraftPostings()).toEqual([]);
});

it('imports the other rows with --skip', async () => {
  await importDecree(writeTable([MOVE, MISSPELT_MOVE]), '--skip', '2');
  expect(await listDraftPostings()).toEqual(EXPECTED_POSTINGS);
});
