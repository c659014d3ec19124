import { createFictionalLaw, FICTIONAL_LAW_TEXT } from '../../../../../dev/testing/fictionalLaw';
import { createDatabaseFiles } from '../../../../../dev/testing/fileStorage';
import { createTemporaryDirectory } from '../../../../../dev/testing/temporaryDirectory';
import { storeText } from '../store/downloadTexts';
import { readBlocks, readStoredText } from '../store/readText';
import { createTextDatabase } from '../store/textDatabase';
import type { Block, StoredText } from '../store/types';
import { findClause, type ReadingRequest, resolveReadingTarget } from './readingTarget';

async function resolveRequest(request: ReadingRequest, source = FICTIONAL_LAW_TEXT) {
  const database = createTextDatabase(createDatabaseFiles(createTemporaryDirectory()));
  await storeText(database, createFictionalLaw(), Buffer.from(source));
  const text = (await readStoredText(database, 'kanun-9901')) as StoredText;
  const { blockIndex, highlight, missing } = await resolveReadingTarget(database, text, request);
  const blocks = await readBlocks(database, text, 0, text.blockCount);
  const highlightedBlocks = highlight ? blocks.slice(highlight.startIndex, highlight.endIndex) : [];
  return {
    label: blockIndex === null ? null : blocks[blockIndex]?.section.label,
    highlightedWords: highlightedBlocks.map((block) => block.text.split(' ')[0]),
    missing,
  };
}

test.each([
  [{ article: '11' }, 'Madde 11'],
  [{ article: 'ek-2' }, 'Ek Madde 2'],
  [{ article: 'gecici-3' }, 'Geçici Madde 3'],
  [{ article: '12', clause: 'A' }, 'Madde 12/A'],
  [{ article: '12/a' }, 'Madde 12/A'],
])('%j opens %s', async (request, label) => {
  expect(await resolveRequest(request)).toEqual({ label, highlightedWords: [], missing: null });
});

test('a clause is highlighted with the unmarked paragraphs that continue it', async () => {
  expect((await resolveRequest({ article: '11', clause: 'C' })).highlightedWords).toEqual(['C)', 'Bu']);
});

test('clause Ç is not clause C', async () => {
  expect((await resolveRequest({ article: '11', clause: 'Ç' })).highlightedWords).toEqual(['Ç)']);
});

test('a clause includes its items and ends at an outer marker', async () => {
  const source = 'MADDE 1- (1) Gereçler:\n\na) İpler:\n\n1) Keten,\n\n2) Pamuk.\n\n(2) Fener yakılır.';
  expect((await resolveRequest({ article: '1', clause: 'A' }, source)).highlightedWords).toEqual(['a)', '1)', '2)']);
});

test('a missing clause opens its article and is reported', async () => {
  expect(await resolveRequest({ article: '12', clause: 'Z' })).toMatchObject({ label: 'Madde 12', missing: 'clause' });
});

test.each(['999', '"', '%', '1"'])('missing article %s is reported', async (article) => {
  expect(await resolveRequest({ article })).toMatchObject({ label: null, missing: 'article' });
});

test.each(['99999', '-1', 'x'])('paragraph %s opens the top', async (paragraph) => {
  expect(await resolveRequest({ paragraph })).toMatchObject({ label: null, missing: null });
});

test('the last clause of an article that consists of clauses runs to its end', async () => {
  const source = 'Madde 1 – (Ek: 1/4/2001-9950/1 md.)\n\nA) İpler sarılır.\n\nB) Fener yakılır.\n\nSabah söndürülür.';
  expect((await resolveRequest({ article: '1', clause: 'B' }, source)).highlightedWords).toEqual(['B)', 'Sabah']);
});

test('the last item of a list leaves out the paragraph after the list', async () => {
  const source = 'Madde 1 – Gereçler şunlardır:\n\nA) İp.\n\nB) Fener.\n\nGereçler her yıl sayılır.';
  expect((await resolveRequest({ article: '1', clause: 'B' }, source)).highlightedWords).toEqual(['B)']);
});

test('an item is named with the clause that encloses it', () => {
  const texts = ['(1) İpler sarılır.', '(2) Gereçler:', 'a) Fener,', 'b) Makara.', '(3) Renkler:', 'b) Mavi.'];
  const blocks = texts.map((text, index) => ({ index, kind: 'paragraph', text }) as Block);
  expect(findClause(blocks, 'B')).toEqual({ startIndex: 3, endIndex: 4, clause: '2-b' });
});
