import { countCharacters, extractContent, isSubsequence, joinSections } from '../../../../../dev/testing/textContent';
import { readTextCorpus } from '../../../../../dev/testing/textCorpus';
import { parseLegalText } from './parseLegalText';

const corpus = await Promise.all(
  (await readTextCorpus()).map(async ({ document, text }) => ({
    id: document.id,
    document,
    text,
    sections: await parseLegalText(text, document),
  })),
);
const digitalLaws = corpus.filter(({ document }) => document.textQuality === 'digital' && document.docType === 'law');

/** The official texts themselves repeat these numbers. */
const REPEATED_KEYS: Record<string, string[]> = { 'kanun-2935': ['ek-2'], 'kanun-2942': ['gecici-13'] };

function getSections(documentId: string) {
  return corpus.find(({ id }) => id === documentId)?.sections ?? [];
}

function getArticleKeys(documentId: string) {
  return getSections(documentId).flatMap(({ articleKeys }) => articleKeys);
}

function createKeys(prefix: string, firstNumber: number, lastNumber: number) {
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => `${prefix}${firstNumber + index}`);
}

/** Returns the keys whose number does not follow the previous one of its series. */
function findSequenceBreaks(articleKeys: string[]) {
  const lastNumbers = new Map<string, number>();
  return articleKeys.filter((key) => {
    const [, series = '', number] = /^((?:ek-)?(?:gecici-)?)(\d+)$/.exec(key) ?? [];
    if (!number) return false;
    const expectedNumber = (lastNumbers.get(series) ?? 0) + 1;
    lastNumbers.set(series, Number(number));
    return Number(number) !== expectedNumber;
  });
}

test('the corpus has 282 texts', () => {
  expect(corpus).toHaveLength(282);
});

test('the acts whose header names a supplementary gazette issue record it in gazetteNumber', () => {
  const issuePattern = /Yayımlandığı\s+Resmî Gazete\s*:\s*Tarih\s*:\s*\S+\s+Sayı\s*:\s*(\d+)\s+\(?Mükerrer/;
  const acts = corpus.filter(({ text }) => issuePattern.test(text));
  expect(acts).toHaveLength(7);
  expect(acts.map(({ document }) => document.gazetteNumber)).toEqual(
    acts.map(({ text }) => `${issuePattern.exec(text)?.[1]} Mükerrer`),
  );
});

test.each(corpus)('$id keeps every character of its content', ({ text, sections }) => {
  expect(countCharacters(joinSections(sections))).toEqual(countCharacters(text));
});

test.each(corpus)('$id keeps its paragraphs in order', ({ text, sections }) => {
  const body = sections.flatMap(({ paragraphs }) => paragraphs).join('');
  expect(isSubsequence(extractContent(body), extractContent(text))).toBe(true);
});

test.each(digitalLaws)('$id numbers each series of articles from 1 without a gap', ({ id }) => {
  expect(getArticleKeys(id)).toContain('1');
  expect(findSequenceBreaks(getArticleKeys(id))).toEqual(REPEATED_KEYS[id] ?? []);
});

test.each(digitalLaws)('$id leaves no article heading inside an article', ({ sections }) => {
  const paragraphs = sections.filter(({ kind }) => kind === 'article').flatMap((section) => section.paragraphs);
  expect(paragraphs.filter((text) => /^(?:[^“ ]+ ){0,2}(?:Madde|MADDE) ?\d+\S{0,2} ?[–—-]/.test(text))).toEqual([]);
});

test('kanun-3071 has articles 1 to 11 and one provisional article', () => {
  expect(getArticleKeys('kanun-3071')).toEqual([...createKeys('', 1, 9), 'gecici-1', '10', '11']);
});

test('kanun-5442 runs 1 to 68, additional 1 and 2, provisional 1 to 5, then 69 and 70', () => {
  expect(getArticleKeys('kanun-5442')).toEqual([
    ...createKeys('', 1, 68),
    ...createKeys('ek-', 1, 2),
    ...createKeys('gecici-', 1, 5),
    ...createKeys('', 69, 70),
  ]);
});

test('article 11 of kanun-5442 has footnotes 9 to 14', () => {
  const article = getSections('kanun-5442').find(({ articleKeys }) => articleKeys[0] === '11');
  expect(article?.footnotes.map((footnote) => /\d+/.exec(footnote)?.[0])).toEqual(createKeys('', 9, 14));
});

test.each([
  ['anayasa-2709', 177],
  ['cbk-1', 539],
])('%s has ordinary articles 1 to %i', (id, lastNumber) => {
  expect(getArticleKeys(id).filter((key) => /^\d+$/.test(key))).toEqual(createKeys('', 1, lastNumber));
});
