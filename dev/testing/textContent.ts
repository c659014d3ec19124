import type { Section } from '@/features/legislation/parser/types';

/** Removes what the parser may drop or add as layout: white space, dashes, rules, mark brackets and cell separators. */
export function extractContent(text: string) {
  return text.replace(/[\s‒–—_|·[\]-]/g, '');
}

export function countCharacters(text: string) {
  const counts: Record<string, number> = {};
  for (const character of extractContent(text)) counts[character] = (counts[character] ?? 0) + 1;
  return counts;
}

/** A numbered footnote that several sections refer to is included once. */
export function joinSections(sections: Section[]) {
  const footnotes = sections.flatMap((section) => section.footnotes);
  return [
    ...sections.flatMap(({ title, label, paragraphs }) => [title, label, ...paragraphs]),
    ...footnotes.filter((footnote, index) => !footnote.startsWith('[') || footnotes.indexOf(footnote) === index),
  ].join('\n');
}

export function isSubsequence(candidate: string, text: string) {
  let offset = 0;
  for (const character of candidate) {
    offset = text.indexOf(character, offset) + 1;
    if (offset === 0) return false;
  }
  return true;
}
