import { normalizeSearchText } from '../text/normalize';

/** Offsets into the original text; `end` is exclusive. */
export interface HighlightRange {
  start: number;
  end: number;
}

const WORD_PATTERN = /[A-Za-z0-9\u00c0-\u024f\u0300-\u036f]+/g;
const LETTER_PATTERN = /[^\u0300-\u036f][\u0300-\u036f]*/g;
/** An everyday name is often the end of the official one: Urfa, Şanlıurfa. */
const MIN_SUFFIX_LENGTH = 4;

/** Returns the offset in `word` that follows its first `letterCount` letters and their combining marks. */
function getLetterOffset(word: string, letterCount: number): number {
  return (word.match(LETTER_PATTERN) ?? []).slice(0, letterCount).join('').length;
}

function findWordRange(word: string, longestFirstTerms: string[]): HighlightRange | null {
  const normalizedWord = normalizeSearchText(word);
  const prefix = longestFirstTerms.find((term) => normalizedWord.startsWith(term));
  if (prefix) return { start: 0, end: getLetterOffset(word, prefix.length) };
  const suffix = longestFirstTerms.find((term) => term.length >= MIN_SUFFIX_LENGTH && normalizedWord.endsWith(term));
  return suffix ? { start: getLetterOffset(word, normalizedWord.length - suffix.length), end: word.length } : null;
}

/** Finds the normalized `terms` in display text. The ranges are in order and never overlap. */
export function findHighlightRanges(text: string, terms: string[]): HighlightRange[] {
  const longestFirstTerms = [...terms].sort((first, second) => second.length - first.length);
  const ranges: HighlightRange[] = [];
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const range = findWordRange(word, longestFirstTerms);
    if (!range) continue;
    const previousRange = ranges.at(-1);
    const start = index + range.start;
    const end = index + range.end;
    if (previousRange && text.slice(previousRange.end, start) === ' ') previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
