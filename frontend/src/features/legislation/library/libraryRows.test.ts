import { DOCUMENT_SECTIONS } from '@salname/dataset/records/documents';

import { openBundledDatabase } from '../../../../../dev/testing/databases';
import { countKinds, createLibraryRows, readSectionDocuments } from './libraryRows';

const dataset = openBundledDatabase();

test('the four segments hold every document', async () => {
  const segments = await Promise.all(DOCUMENT_SECTIONS.map((section) => readSectionDocuments(dataset, section)));
  expect(await dataset.query('SELECT count(*) AS total FROM documents')).toEqual([{ total: segments.flat().length }]);
});

test('a segment is sorted newest first, with undated documents last', async () => {
  const dates = (await readSectionDocuments(dataset, 'legislation')).map(({ date }) => date ?? '');
  expect(dates.at(-1)).toBe('');
  expect(dates).toEqual([...dates].sort().reverse());
});

test('the legislation segment offers its eight types even when one is empty', () => {
  expect(countKinds([], 'legislation')).toHaveLength(8);
});

test('the gazette has one heading for each day', async () => {
  const documents = await readSectionDocuments(dataset, 'gazette');
  const days = createLibraryRows(documents, true).flatMap((row) => (row.type === 'day' ? [row.date] : []));
  expect(days).toEqual([...new Set(documents.map(({ date }) => date))]);
});
