import { DOCUMENT_SECTIONS } from '@salname/dataset/records/documents';

import { openBundledDatabase } from '../../../../../dev/testing/databases';
import { countKinds, type DocumentSection, listDocuments, PAGE_SIZE } from './libraryQueries';
import { createLibraryRows } from './libraryRows';

const dataset = openBundledDatabase();

function listSection(section: DocumentSection, query: string | null = null, pageCount = 1000) {
  return listDocuments(dataset, { section, kind: null, query }, pageCount);
}

test('the four segments hold every document', async () => {
  const segments = await Promise.all(DOCUMENT_SECTIONS.map((section) => listSection(section)));
  expect(await dataset.query('SELECT count(*) AS total FROM documents')).toEqual([{ total: segments.flat().length }]);
});

test.each(DOCUMENT_SECTIONS)('the kind counts of segment %s add up to its length', async (section) => {
  const counts = await countKinds(dataset, section);
  expect(await listSection(section)).toHaveLength(counts.reduce((sum, { count }) => sum + count, 0));
});

test('a segment is sorted newest first, with undated documents last', async () => {
  const dates = (await listSection('legislation')).map(({ date }) => date ?? '');
  expect(dates.at(-1)).toBe('');
  expect(dates).toEqual([...dates].sort().reverse());
});

test('the first pages are the start of the whole list', async () => {
  expect(await listSection('gazette', null, 2)).toEqual((await listSection('gazette')).slice(0, 2 * PAGE_SIZE));
});

test('the legislation segment offers its eight types even when one is empty', async () => {
  expect(await countKinds({ ...dataset, query: async () => [] }, 'legislation')).toHaveLength(8);
});

test.each(['İL İDARESİ', 'il idar', '5442', '"5442" (idare*'])('the filter %s finds its law', async (query) => {
  expect((await listSection('legislation', query)).map(({ id }) => id)).toContain('kanun-5442');
});

test('the filter finds every gazette row by its title, duplicates included', async () => {
  const duplicates = (await listSection('gazette')).filter(({ duplicateOfId }) => duplicateOfId);
  for (const document of duplicates) expect(await listSection('gazette', document.title)).toContainEqual(document);
});

test('the gazette has one heading for each day', async () => {
  const documents = await listSection('gazette');
  const days = createLibraryRows(documents, true).flatMap((row) => (row.type === 'day' ? [row.date] : []));
  expect(days).toEqual([...new Set(documents.map(({ date }) => date))]);
});
