import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { GOVERNOR, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { createTemporaryDirectory } from '../../../dev/testing/temporaryDirectory';
import type { Dataset } from '../tables';
import { computeContentHash } from './contentHash';
import { readDataDirectory, writeDataDirectory } from './dataDirectory';
import { DATA_DIRECTORY } from './paths';

function createDataDirectory(dataset: Dataset = SAMPLE_DATASET) {
  const directory = createTemporaryDirectory();
  writeDataDirectory(directory, { version: 7, dataset });
  return directory;
}

function createDatasetWithName(fullName: string): Dataset {
  return { ...SAMPLE_DATASET, people: [{ ...GOVERNOR, fullName }], postings: [] };
}

test('the bundled dataset survives a write and a read', () => {
  const { dataset } = readDataDirectory(DATA_DIRECTORY);
  const copy = readDataDirectory(createDataDirectory(dataset));
  expect([copy.version, computeContentHash(copy.dataset)]).toEqual([7, computeContentHash(dataset)]);
});

test('any text survives a write and a read', () => {
  const directory = createTemporaryDirectory();
  const texts = fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n aş'), minLength: 1 });
  const property = fc.property(texts, (fullName) => {
    writeDataDirectory(directory, { version: 1, dataset: createDatasetWithName(fullName) });
    expect(readDataDirectory(directory).dataset.people[0].fullName).toBe(fullName);
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
});

test('a written cell that starts with = stays text in a spreadsheet', () => {
  const directory = createDataDirectory(createDatasetWithName('=1+1'));
  expect(readFileSync(path.join(directory, 'people.csv'), 'utf8')).toContain("deniz-ornek,'=1+1,");
});

test('every bad row is reported with its file, line and cause', () => {
  const directory = createDataDirectory();
  const filePath = path.join(directory, 'people.csv');
  appendFileSync(filePath, 'Bad Id,Ada Örnek,\nada-ornek,Ada Örnek,ftp://photo\n');
  expect(() => readDataDirectory(directory)).toThrow(
    `${filePath}:4: id = "Bad Id": Expected lower-case ASCII letters, digits and hyphens\n` +
      `${filePath}:5: photoUrl = "ftp://photo": Expected an https URL or /images/<sha256>`,
  );
});

test('a broken reference is reported on the row that holds it', () => {
  const directory = createDataDirectory({ ...SAMPLE_DATASET, people: [GOVERNOR] });
  expect(() => readDataDirectory(directory)).toThrow('postings.csv:3: personId = "ilke-deneme": No record');
});

test.each([
  ['an unknown column', 'people.csv', 'id,name\n', /people\.csv: Unknown column "name" on line 1/],
  ['a repeated column', 'people.csv', 'id,id\n', /people\.csv: Repeated column "id" on line 1/],
  ['a short row', 'people.csv', 'id,fullName\nada\n', /people\.csv: .*line 2/],
  ['text that is not UTF-8', 'people.csv', Buffer.from('id,fullName\nada,Ay\xfee\n', 'latin1'), /people\.csv: .*utf-8/],
  ['a manifest without a version', 'manifest.json', '{}', /manifest\.json: .*version/s],
])('%s is reported with its file', (_name, fileName, content, expectedMessage) => {
  const directory = createDataDirectory();
  writeFileSync(path.join(directory, fileName), content);
  expect(() => readDataDirectory(directory)).toThrow(expectedMessage);
});

test('a missing table is reported with its file', () => {
  const directory = createDataDirectory();
  rmSync(path.join(directory, 'news.csv'));
  expect(() => readDataDirectory(directory)).toThrow(/news\.csv: ENOENT/);
});
