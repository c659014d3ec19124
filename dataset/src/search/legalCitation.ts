import { normalizeSearchText } from '../text/normalize';
import { toTurkishUpperCase } from '../text/turkishCase';
import type { ArticleReference } from './groups';

export interface LegalCitation {
  /** The document's title, or its number in one of the indexed forms: `3`, `3 kanun`, `3 kararname`. */
  subject: string;
  isNumber: boolean;
  reference?: ArticleReference;
}

const DOCUMENT_NOUN = '(?:kanun[a-z]*|yasa[a-z]*|kararname[a-z]*|cbk|khk|s ?k|law|act|(?:presidential )?decree)';
const NUMBER = `(?:${DOCUMENT_NOUN} )?(?:(?:no|number) )?(\\d+)(?: (?:sayili|nolu|numarali|s))?(?: (?:cumhurbaskanligi )?${DOCUMENT_NOUN})?`;
const MARKER = '(?:madde(?:si[a-z]*)?|mad|md|m|article|art)';
const KIND = '(ek|gecici|additional|provisional)';
/** A paragraph number is skipped: `18/1-a` links to clause A. */
const CLAUSE = '(?: \\d{1,2})?(?: ?([a-z]))?';
/** What follows a citation in a sentence: `(C) fıkrası uyarınca`. */
const TRAILING_WORDS_PATTERN = /( (fikra[a-z]*|ben[dt][a-z]*|uyarinca|geregi[a-z]*|gore|kapsaminda))+$/;

/** Each captures the article's kind, number and clause letter. */
const MARKED_ARTICLES = [
  `(?:${KIND} )?${MARKER} ?(\\d{1,4})${CLAUSE}`,
  `(?:${KIND} )?(\\d{1,4})(?: ?[iu]?nc[iu]|${CLAUSE}) ${MARKER}`,
  `(?:${KIND} )?(\\d{1,4})(?: ?[iu]?nc[iu])? ${MARKER}${CLAUSE}`,
  `${KIND} (\\d{1,4})${CLAUSE}`,
];
// The marker may be the last word so far: `5442 md` still shows the law.
const NUMBER_PATTERN = new RegExp(`^${NUMBER}(?: ${KIND})?(?: ${MARKER})?$`);
const CITATION_PATTERNS = [
  ...MARKED_ARTICLES.map((article) => new RegExp(`^(.+?) ${article}$`)),
  // Without a marker, a number is an article only after a document's number or noun.
  new RegExp(`^(${NUMBER.replace('(\\d+)', '\\d+')}|.+ ${DOCUMENT_NOUN}) ()(\\d{1,4})${CLAUSE}$`),
];
/** Only the title is looked up, since other titles quote `657 sayılı Devlet Memurları Kanunu` in full. */
const NUMBERED_TITLE_PATTERN = /^\d+ sayili (.+ kanunu)[a-z]*$/;
const LEADING_ARTICLE_PATTERN = new RegExp(`^(${MARKER} \\d{1,4}) (.{2,})$`);
const ARTICLE_PREFIXES: Record<string, string> = {
  ek: 'ek-',
  additional: 'ek-',
  gecici: 'gecici-',
  provisional: 'gecici-',
};

function createCitation(subject: string, reference?: ArticleReference): LegalCitation {
  const number = NUMBER_PATTERN.exec(subject)?.[1];
  if (number === undefined)
    return { subject: subject.replace(NUMBERED_TITLE_PATTERN, '$1'), isNumber: false, reference };
  if (/kanun|yasa|law|act|\bs ?k\b/.test(subject)) return { subject: `${number} kanun`, isNumber: true, reference };
  if (/cumhurbaskanligi|cbk|presidential/.test(subject)) {
    return { subject: `${number} kararname`, isNumber: true, reference };
  }
  return { subject: number, isNumber: true, reference };
}

/** Reads normalized text such as `5442 sayili kanun`, `5442 11 c` or `belediye kanunu ek madde 2`. */
export function parseLegalCitation(text: string): LegalCitation | null {
  if (!/\d/.test(text)) return null;
  if (NUMBER_PATTERN.test(text) || NUMBERED_TITLE_PATTERN.test(text)) return createCitation(text);

  const orderedText = text
    .replace(TRAILING_WORDS_PATTERN, '')
    .replace(/^(.*\d.*) of (.+)$/, '$2 $1')
    .replace(LEADING_ARTICLE_PATTERN, '$2 $1');
  for (const pattern of CITATION_PATTERNS) {
    const [, subject, kind = '', number, clause] = pattern.exec(orderedText) ?? [];
    if (!subject) continue;
    const article = `${ARTICLE_PREFIXES[kind] ?? ''}${Number(number)}`;
    return createCitation(subject, clause ? { article, clause: clause.toUpperCase() } : { article });
  }
  return null;
}

/** Normalization folds Ç into C and İ into I, which are different clauses. Takes the letter from `query` as typed. */
export function restoreClauseLetter(reference: ArticleReference, query: string): ArticleReference {
  const foldedClause = reference.clause?.toLowerCase();
  const letter = query
    .normalize('NFC')
    .split(/[^A-Za-z\u00c0-\u024f'’]+/)
    .filter((word) => word.length === 1 && normalizeSearchText(word) === foldedClause)
    .at(-1);
  return letter ? { ...reference, clause: toTurkishUpperCase(letter) } : reference;
}
