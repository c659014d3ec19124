import { findHighlightRanges } from '@salname/dataset/search/highlight';

import { AMENDMENT_NOTE_START, matchClauseMarker } from '../parser/patterns';
import { findLawReferences, type LawReference } from './lawReferences';

export type SpanKind = 'plain' | 'clauseMarker' | 'amendmentNote' | 'footnoteMark' | 'lawReference';

export interface Span {
  kind: SpanKind;
  text: string;
  isMatch: boolean;
  reference?: LawReference;
}

interface SpanRange extends Pick<Span, 'kind' | 'reference'> {
  start: number;
  end: number;
}

// An editorial note can hold one level of parentheses, as in `(Ek (a) bendi: …)`.
const PARENTHESIS_PATTERN = /\((?:[^()]|\([^()]*\))*\)/g;
const NOTE_START_PATTERN = new RegExp(
  `^(?:${AMENDMENT_NOTE_START}|\\( ?\\d+[/.]\\d+[/.]\\d{4}.*(?:hükmü olup|işlenmiştir))`,
);
const DATE_PATTERN = /\d[/.] ?\d+[/.] ?\d{4}/;

function findRanges(text: string): SpanRange[] {
  const ranges: SpanRange[] = [];
  const marker = matchClauseMarker(text);
  if (marker) ranges.push({ kind: 'clauseMarker', start: 0, end: marker.length });
  for (const { 0: note, index } of text.matchAll(PARENTHESIS_PATTERN)) {
    if (NOTE_START_PATTERN.test(note) && DATE_PATTERN.test(note)) {
      ranges.push({ kind: 'amendmentNote', start: index, end: index + note.length });
    }
  }
  for (const { 0: mark, index } of text.matchAll(/\[\d{1,3}\]/g)) {
    ranges.push({ kind: 'footnoteMark', start: index, end: index + mark.length });
  }
  for (const { start, end, ...reference } of findLawReferences(text)) {
    ranges.push({ kind: 'lawReference', start, end, reference });
  }
  return ranges;
}

/** Splits a paragraph into the runs that the reader styles. Their texts concatenate to `text`. */
export function splitSpans(text: string, highlightTerms: string[]): Span[] {
  const ranges = findRanges(text);
  const matches = highlightTerms.length > 0 ? findHighlightRanges(text, highlightTerms) : [];
  const offsets = new Set([0, text.length, ...[...ranges, ...matches].flatMap(({ start, end }) => [start, end])]);
  const sortedOffsets = [...offsets].sort((first, second) => first - second);
  return sortedOffsets.slice(0, -1).map((offset, index) => {
    const containsOffset = ({ start, end }: { start: number; end: number }): boolean => start <= offset && offset < end;
    const range = ranges.find(containsOffset);
    return {
      kind: range?.kind ?? 'plain',
      text: text.slice(offset, sortedOffsets[index + 1]),
      isMatch: matches.some(containsOffset),
      reference: range?.reference,
    };
  });
}
