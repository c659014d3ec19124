import type { LegalDocument } from '@salname/dataset/records/documents';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { normalizeSearchText } from '@salname/dataset/text/normalize';

export type ActKind = 'law' | 'decreeLaw' | 'presidentialDecree';

export interface LawReference {
  actKind: ActKind;
  number: string;
  /** From `4/7/1934 tarihli ve 2559 sayılı`; null when no date precedes the number. */
  year: number | null;
  /** The words between `sayılı` and the kind of act. */
  name: string;
}

export type ReferencedAct = Pick<
  LegalDocument,
  'id' | 'number' | 'title' | 'docType' | 'date' | 'adoptionDate' | 'isCore'
>;

const REFERENCE_PATTERN = /(?:(\d{4}) (?:tarih|gün)\S* (?:ve )?|(?<![\d/.(-]))\b(\d{1,4} [Ss]ayılı) /g;
/** The first of these words after `sayılı` says what the number counts. */
const KIND_PATTERN =
  /[Kk]anun [Hh]ükmünde|KHK|Cumhurbaşkanlığı Kararname|Cumhurbaşkanı Karar|Bakanlar Kurulu Karar|[Kk]anun|Yasa|Anayasa|Gazete|[Cc]etvel|[Ll]iste|[Kk]arar[ıl ]|[Gg]enelge|[Ss]ayılı/;
const MAX_NAME_LENGTH = 250;
const STEM_LENGTH = 4;
const GENERIC_WORDS = ['', 've', 'ile', 'bazi', 'dair', 'hakkinda', 'iliskin'];

function getActKind(kindText: string): ActKind | null {
  if (/ükmünde|KHK/.test(kindText)) return 'decreeLaw';
  if (kindText.startsWith('Cumhurbaşkanlığı')) return 'presidentialDecree';
  return /anun|asa/.test(kindText) ? 'law' : null;
}

/** Finds `2559 sayılı` where it names a law or a decree, and not a gazette issue or an annexed list. */
export function findLawReferences(text: string): (LawReference & { start: number; end: number })[] {
  if (!text.includes('ayılı')) return [];
  return [...text.matchAll(REFERENCE_PATTERN)].flatMap(({ 0: match, 1: year, 2: citation = '', index }) => {
    const end = index + match.length - 1;
    const kindMatch = KIND_PATTERN.exec(text.slice(end, end + MAX_NAME_LENGTH));
    const actKind = kindMatch && getActKind(kindMatch[0]);
    if (!kindMatch || !actKind) return [];
    const name = text.slice(end, end + kindMatch.index).trim();
    const number = String(parseInt(citation, 10));
    return [{ actKind, number, year: year ? Number(year) : null, name, start: end - citation.length, end }];
  });
}

export type ActIndex = Map<string, ReferencedAct[]>;

/** Reads the laws and decrees that a text can refer to, by number. */
export async function readActIndex(dataset: SqlExecutor): Promise<ActIndex> {
  const acts = await dataset.query<ReferencedAct>(
    `SELECT id, number, title, docType, date, adoptionDate, isCore FROM documents
     WHERE section = 'legislation' AND docType IN ('law', 'presidential_decree', 'other') AND number IS NOT NULL`,
  );
  const actIndex: ActIndex = new Map();
  for (const act of acts) actIndex.set(act.number as string, [...(actIndex.get(act.number as string) ?? []), act]);
  return actIndex;
}

function getKindOfAct({ docType, title }: ReferencedAct): ActKind {
  if (docType === 'presidential_decree') return 'presidentialDecree';
  return docType === 'other' && !title.endsWith('Anayasası') ? 'decreeLaw' : 'law';
}

function getAdoptionYear({ adoptionDate, date }: ReferencedAct): number {
  return parseInt(adoptionDate ?? date ?? '', 10);
}

function sharesWord(name: string, title: string): boolean {
  const titleText = ` ${normalizeSearchText(title)}`;
  return normalizeSearchText(name)
    .split(' ')
    .some((word) => !GENERIC_WORDS.includes(word) && titleText.includes(` ${word.slice(0, STEM_LENGTH)}`));
}

/** Law numbers restarted in 1961, so a number alone can name two laws. Returns null rather than guess. */
export function resolveLawReference({ actKind, number, year, name }: LawReference, actIndex: ActIndex): string | null {
  const candidates = (actIndex.get(number) ?? []).filter((act) => {
    if (getKindOfAct(act) !== actKind) return false;
    const adoptionYear = getAdoptionYear(act);
    // The earliest laws are cited by their year in the Rumi calendar.
    if (year && year > 1900 && adoptionYear) return Math.abs(adoptionYear - year) <= 1;
    return name ? sharesWord(name, act.title) : !year || year < 1900;
  });
  return (candidates.length === 1 ? candidates[0] : candidates.find(({ isCore }) => isCore))?.id ?? null;
}
