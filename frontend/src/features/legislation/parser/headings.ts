import { toTurkishUpperCase } from '@salname/dataset/text/turkishCase';

import {
  DASHES,
  isUpperCase,
  LOWER_CASE,
  matchClauseMarker,
  removeFootnoteMarks,
  startsWithLowerCase,
  UPPER_CASE,
} from './patterns';

const MAX_RANGE_LENGTH = 200;
const MAX_TITLE_LENGTH = 220;

const PREFIX = '(?:Ek|EK|Ge[çc]ici|GE[ÇC][İI]C[İI]|Muvakkat|Mükerrer|MÜKERRER) ';
// `l` is a typist's or a scanner's 1, and in `KISlM` their I.
const NUMBER = '(?:l?\\d{1,4}l?)';
const RANGE_END = `(?: ?(?:[${DASHES}]{1,2}|ila|ilâ|ve) ?\\d{1,4}(?= ?[${DASHES}]|$))*`;
const ARTICLE_PATTERN = new RegExp(
  `^(?<label>(?<prefix>(?:${PREFIX}){0,2})(?:Madde|MADDE),?` +
    `(?: ?(?<number>${NUMBER})(?: ?/ ?(?<letter>[${UPPER_CASE}${LOWER_CASE}]{1,2}))?(?<range>${RANGE_END})\\.?)?` +
    `(?: ?\\[\\d+\\])*)(?: ?(?<dash>[${DASHES}]) ?| |$)`,
);

const DIVISION_NAME = '(?:KİTAP|KIS[Il]M|BÖLÜM|KESİM|FASIL|BAP|AYIRIM|AYRIM)';
const DIVISION_PATTERN = new RegExp(
  `^(?:(?:[${UPPER_CASE}]+ )?[${UPPER_CASE}]+NC[İIUÜ] ?${DIVISION_NAME}|${DIVISION_NAME} ?[:${DASHES}]? ?[IVX\\d]+)(?= |$|\\[)`,
);

export interface ArticleHeading {
  label: string;
  /** Empty for an ordinary article; otherwise `ek`, `gecici`, `ek-gecici` or `mukerrer`. */
  series: string;
  number: number | null;
  lastNumber: number | null;
  letter: string | null;
  dash: string | null;
  /** The rest of the paragraph. */
  remainder: string;
}

function getSeries(prefix: string): string {
  const words = prefix.split(' ').filter(Boolean);
  return words.map((word) => (/^E/.test(word) ? 'ek' : /^M[üÜ]/.test(word) ? 'mukerrer' : 'gecici')).join('-');
}

export function matchArticleHeading(text: string): ArticleHeading | null {
  const match = ARTICLE_PATTERN.exec(text);
  if (!match?.groups) return null;
  const { label = '', prefix = '', number, letter, range, dash } = match.groups;
  if (!number && !(prefix && dash)) return null;
  const firstNumber = number ? Number(number.replace(/l/g, '1')) : null;
  return {
    label,
    series: getSeries(prefix),
    number: firstNumber,
    lastNumber: range ? Number(/\d+$/.exec(range)?.[0]) : firstNumber,
    letter: letter ? toTurkishUpperCase(letter) : null,
    dash: dash ?? null,
    remainder: text.slice(match[0].length),
  };
}

export function getArticleKeys({ series, number, lastNumber, letter }: ArticleHeading): string[] {
  if (number === null) return [series];
  const prefix = series ? `${series}-` : '';
  if (letter) return [`${prefix}${number}/${letter}`];
  const length = Math.min(Math.max((lastNumber ?? number) - number + 1, 1), MAX_RANGE_LENGTH);
  return Array.from({ length }, (_, offset) => `${prefix}${number + offset}`);
}

export function matchDivisionLabel(text: string): string | null {
  return DIVISION_PATTERN.exec(text)?.[0] ?? null;
}

/** `unincorporated` heads the provisions of amending acts that could not be merged into the act. */
export type AppendixKind = 'unincorporated' | 'amendmentTable' | 'annex';

export function matchAppendixHeading(text: string): AppendixKind | null {
  if (/^(?:EK|Ek|ÖRNEK) ?[-–:]? ?\d+(?:\/\w)?(?:$|:| [A-ZÇİÖŞÜ(]{2})/.test(text)) return 'annex';
  if (/Sayılı .*İşlenemeyen Hükümler:?$/.test(text)) return 'unincorporated';
  if (!isUpperCase(text.replace(/^\|(.*?)\|.*/, '$1'))) return null;
  if (/İŞLENE?M[Eİ]YEN/.test(text)) return 'unincorporated';
  if (/EK VE DEĞİŞİKLİK|DEĞİŞİKLİK (?:GETİREN|YAPAN)|GÖSTER(?:İR|EN) (?:LİSTE|TABLO|ÇİZELGE)/.test(text))
    return 'amendmentTable';
  return /SAYILI (?:CETVEL|LİSTE|ÇİZELGE|TARİFE|KROKİ)/.test(text) ? 'annex' : null;
}

/** Whether `paragraph` has the form of a title: short, capitalized, and not a sentence or an amendment note. */
export function isTitleLike(paragraph: string): boolean {
  const text = removeFootnoteMarks(paragraph);
  if (text.length > MAX_TITLE_LENGTH || /[.,;”"]\)?$|[a-zçğıöşü]{4}\. |\|/.test(text)) return false;
  const words = text.slice(matchClauseMarker(text)?.length).trim();
  return /[a-zA-Z]/.test(words) && !startsWithLowerCase(words) && !words.startsWith('(');
}
