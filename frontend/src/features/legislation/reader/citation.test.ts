import type { LegalDocument } from '@salname/dataset/records/documents';

import { formatters } from '@/lib/formatter';
import { type Language, translators } from '@/lib/i18n';

import { createFictionalLaw } from '../../../../../dev/testing/fictionalLaw';
import type { Block, SectionSummary } from '../store/types';
import { formatCitation, formatQuotation } from './citation';

const section: SectionSummary = {
  kind: 'article',
  label: 'Madde 11',
  title: 'İp',
  origin: null,
  firstBlockIndex: 0,
  blockCount: 5,
};
const blocks = [
  ['heading', 'Madde 11\nİp'],
  ['paragraph', 'A) İpler sarılır.[1]'],
  ['paragraph', 'B) Fener yakılır.[2]'],
  ['footnote', '[1] Bu bent iptal edilmiştir.'],
  ['footnote', '[2] Bu bent değiştirilmiştir.'],
].map(([kind, text], index) => ({ index, kind, text, section }) as Block);
const digitalText = { asOfDate: '2027-01-02', quality: 'digital' } as const;

function createContext(fields: Partial<LegalDocument> = {}, language: Language = 'tr') {
  const t = translators[language].getFixedT(null, 'legislation');
  return { document: createFictionalLaw(fields), t, formatDate: formatters[language].formatDate };
}

test('an article is quoted with its citation, as-of date, source and footnotes', () => {
  expect(formatQuotation(createContext(), digitalText, blocks)).toBe(`Madde 11 – İp
A) İpler sarılır.[1]
B) Fener yakılır.[2]

9901 sayılı Uçurtma Şenlikleri Kanunu, Madde 11 (Resmî Gazete: 1 Nisan 1999, sayı 99001).
Metin tarihi: 2 Ocak 2027.
https://example.org/9901

[1] Bu bent iptal edilmiştir.
[2] Bu bent değiştirilmiştir.`);
});

test('a clause is quoted with only its own footnotes', () => {
  const quotation = formatQuotation(createContext(), digitalText, blocks, { startIndex: 2, endIndex: 3, clause: 'B' });
  expect(quotation).toMatch(
    /^Madde 11 – İp\nB\) Fener yakılır\.\[2\]\n\n.*Madde 11\/B [^]*\n\n\[2\] Bu bent değiştirilmiştir\.$/,
  );
});

test('a quotation from a machine-read text says so', () => {
  expect(formatQuotation(createContext(), { ...digitalText, quality: 'ocr' }, blocks)).toContain('makineyle okundu');
});

test('an article of an amending act is cited with that act', () => {
  const origin = '9960 sayılı Kanunun geçici maddesi';
  expect(formatCitation(createContext(), { ...section, origin })).toContain(`Kanunu, ${origin}, Madde 11`);
});

test('a regulation is not cited as a numbered act', () => {
  const context = createContext({ docType: 'regulation', number: '2014/99', title: 'Uçurtma Yönetmeliği' });
  expect(formatCitation(context)).toMatch(/^Uçurtma Yönetmeliği \(2014\/99\)/);
});

test('a date is not attributed to the gazette without an issue number', () => {
  expect(formatCitation(createContext({ gazetteNumber: null }))).toBe(
    '9901 sayılı Uçurtma Şenlikleri Kanunu (1 Nisan 1999).',
  );
});

test('an English citation keeps the Turkish title', () => {
  expect(formatCitation(createContext({}, 'en'), section)).toBe(
    'Uçurtma Şenlikleri Kanunu, No. 9901, Madde 11 (Official Gazette of 1 April 1999, issue 99001).',
  );
});

test('a document in a supplementary issue is cited with that issue', () => {
  const context = createContext({ sourceUrl: 'https://example.org/1999/04/19990401M2-3.htm' });
  expect(formatCitation(context)).toContain('(Resmî Gazete: 1 Nisan 1999, sayı 99001, 2. Mükerrer)');
});
