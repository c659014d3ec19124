import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { toTurkishLowerCase, toTurkishUpperCase } from '@salname/dataset/text/turkishCase';
import { distance } from 'fastest-levenshtein';

const ACADEMIC_TITLE_PATTERN = /^((prof|doç|dr)\.\s*)+/iu;
const FULL_NAME_PATTERN = /^[a-zçğıöşüâîû][a-zçğıöşüâîû.'’-]*( [a-zçğıöşüâîû][a-zçğıöşüâîû.'’-]*)+$/;
const MAX_SIMILAR_NAME_DISTANCE = 2;

/** `Dr. Işıl İNCE` gives `Işıl İnce`. Returns null for text that is not a given name and a surname. */
export function parsePersonName(cell: string): string | null {
  const name = toTurkishLowerCase(cell.replace(ACADEMIC_TITLE_PATTERN, ''));
  if (!FULL_NAME_PATTERN.test(name)) return null;
  return name.replace(/(?<=^|[ .-])\p{L}/gu, toTurkishUpperCase);
}

export function isSameName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

/** True for a small misspelling, or where one name only adds a middle name or a second surname. */
export function isSimilarName(first: string, second: string): boolean {
  const firstWords = normalizeSearchText(first).split(' ');
  const secondWords = normalizeSearchText(second).split(' ');
  return (
    distance(firstWords.join(''), secondWords.join('')) <= MAX_SIMILAR_NAME_DISTANCE ||
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

/** `Işıl İnce` gives `isil-ince`, or `isil-ince-2` when a namesake has that id. */
export function createPersonId(fullName: string, existingIds: string[]): string {
  const baseId = normalizeSearchText(fullName).replaceAll(' ', '-');
  let id = baseId;
  for (let suffix = 2; existingIds.includes(id); suffix += 1) id = `${baseId}-${suffix}`;
  return id;
}
