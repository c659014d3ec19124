import { forEachInSlices } from '../timeSlices';
import { isTitleLike, matchArticleHeading, matchDivisionLabel } from './headings';
import {
  AMENDMENT_NOTE_START,
  DASHES,
  isUpperCase,
  LOWER_CASE,
  matchClauseMarker,
  removeFootnoteMarks,
  startsWithLowerCase,
} from './patterns';
import type { Layout, SourceLine } from './types';

/** The rules look no further back than this many characters, which keeps joining linear. */
const TAIL_LENGTH = 240;
/** Fractions of the usual line length. */
const SHORT_LINE_RATIO = 0.6;
const FULL_LINE_RATIO = 0.92;
/** In a text where fewer lines end in a hyphen, those hyphens belong to compound words. */
const MIN_HYPHENATED_LINE_RATIO = 0.005;

const OPEN_NOTE_PATTERN = new RegExp(`${AMENDMENT_NOTE_START}[^)]*$`);
const OMISSION_END_PATTERN = new RegExp(`[${LOWER_CASE},] ?\\((?:…|\\.{3})\\)$`);
const HYPHEN_END_PATTERN = new RegExp(`[${LOWER_CASE}]-$`);
const DASH_START_PATTERN = new RegExp(`^[${DASHES}]`);
const ARTICLE_PREFIX_END_PATTERN = /(?:^| )(?:Ek|EK|Ge[çc]ici|GEÇİCİ|Muvakkat|Mükerrer|MÜKERRER)$/;
const APPENDIX_HEADING_END_PATTERN = /(?:LİSTE|TABLO|CETVEL|ÇİZELGE|TARİFE|HÜKÜMLER|MADDE|MADDELER)(?:Sİ|SU)?:?$/;
const PUBLICATION_LABEL_PATTERN = /^(?:Kabul Tarihi|Sayı|Sayfa) ?:$/;
const RULE_PATTERN = /^[_–—|-][ _–—|-]{3,}$/;

interface Boundary {
  /** The end of the paragraph so far, without footnote marks. */
  tail: string;
  previousLine: SourceLine;
  line: SourceLine;
  nextLine: SourceLine | undefined;
}

function isHeadingLine(text: string): boolean {
  return Boolean(matchArticleHeading(text)?.dash ?? matchDivisionLabel(text));
}

function isStandaloneLine(text: string): boolean {
  return text.startsWith('|') || RULE_PATTERN.test(text);
}

/** Whether the line completes the paragraph even across a blank line, as after a lone `D)` or in mid-sentence. */
function completesParagraph({ tail, line: { text } }: Boundary): boolean {
  if (/^(?:\[\d+\] ?)+$|^[.,;:)](?!\.)|^SAYILI/.test(text)) return true;
  if (/^(?:\S+ ){0,2}(?:Madde|MADDE)$/.test(tail) && /^(?:Ek|EK|Ge|GE|M)/.test(tail)) return /^\d/.test(text);
  if (PUBLICATION_LABEL_PATTERN.test(tail) && /^\d/.test(text)) return true;
  if (DASH_START_PATTERN.test(text) && matchArticleHeading(tail)?.label === tail) return true;
  if (/^(?:Madde|MADDE|Ek|EK|Geçici|GEÇİCİ)\b/.test(text) || matchDivisionLabel(text)) return false;
  if (tail.includes('SAYILI') && isUpperCase(`${tail} ${text}`)) return !APPENDIX_HEADING_END_PATTERN.test(tail);
  if (OPEN_NOTE_PATTERN.test(tail)) return true;
  if (matchClauseMarker(text)) return false;
  if (matchClauseMarker(tail) === tail || tail.endsWith(' ve') || OMISSION_END_PATTERN.test(tail)) return true;
  return startsWithLowerCase(text) && !/[.,;:]$/.test(tail);
}

function startsParagraphInFlow({ tail, line }: Boundary): boolean {
  if (line.followsBlankLine) return true;
  return Boolean(matchArticleHeading(line.text)?.dash) && !ARTICLE_PREFIX_END_PATTERN.test(tail);
}

function startsParagraphOnPage({ tail, previousLine, line, nextLine }: Boundary, lineLength: number): boolean {
  if (line.followsBlankLine) return true;
  if (isHeadingLine(line.text) || /^(?:[A-ZÇİ]+ )?MADDE \d/.test(line.text))
    return !ARTICLE_PREFIX_END_PATTERN.test(tail);
  if (matchDivisionLabel(tail) === tail) return true;
  const lengthRatio = previousLine.text.length / lineLength;
  const marker = matchClauseMarker(line.text);
  // A wrapped reference, as in "(a) bendi" or "15. maddesi", continues in lower case.
  if (marker && !/^[(\d]/.test(marker)) return true;
  if (startsWithLowerCase(line.text.slice(marker?.length).trim())) {
    return /[,;]$/.test(tail) && lengthRatio < SHORT_LINE_RATIO;
  }
  if (marker && /[.,;:)”]$/.test(tail)) return true;
  if (!/[.:]\)?”?$/.test(tail)) return lengthRatio < SHORT_LINE_RATIO;
  if (nextLine && matchArticleHeading(nextLine.text) && isTitleLike(line.text)) return true;
  return lengthRatio < FULL_LINE_RATIO && !/md\.\)$/.test(tail);
}

function getUsualLineLength(lines: SourceLine[]): number {
  const sampleLengths = lines.slice(0, 1000).map(({ text }) => text.length);
  return sampleLengths.sort((first, second) => first - second)[Math.floor(sampleLengths.length * 0.75)] ?? 1;
}

function isHyphenated(lines: SourceLine[]): boolean {
  return lines.filter(({ text }) => text.endsWith('-')).length > lines.length * MIN_HYPHENATED_LINE_RATIO;
}

function appendLine(paragraph: string, text: string, hasHyphenation: boolean): string {
  if (
    HYPHEN_END_PATTERN.test(paragraph.slice(-2)) &&
    startsWithLowerCase(text) &&
    !matchArticleHeading(paragraph)?.letter
  ) {
    // Turkish never breaks a word between a consonant and a vowel, so that hyphen joins a compound.
    const isCompound = /^[^aeıioöuü]-[aeıioöuü]/.test(paragraph.slice(-2) + text);
    return (hasHyphenation && !isCompound ? paragraph.slice(0, -1) : paragraph) + text;
  }
  if (paragraph === 'M' && text.startsWith('adde')) return paragraph + text;
  return /^(?:[.,;)](?!\.)|\[\d+\])/.test(text) || paragraph.endsWith('(') ? paragraph + text : `${paragraph} ${text}`;
}

/** Removes hard line breaks. */
export async function joinParagraphs(lines: SourceLine[], layout: Layout): Promise<string[]> {
  const lineLength = getUsualLineLength(lines);
  const hasHyphenation = layout === 'page' && isHyphenated(lines);
  const paragraphs: string[] = [];

  function startsParagraph(boundary: Boundary): boolean {
    if (isStandaloneLine(boundary.line.text) || isStandaloneLine(boundary.previousLine.text)) return true;
    const hasBreak = layout === 'flow' ? startsParagraphInFlow(boundary) : startsParagraphOnPage(boundary, lineLength);
    return hasBreak && !completesParagraph(boundary);
  }

  await forEachInSlices(lines, (line, index) => {
    const paragraph = paragraphs.at(-1) ?? '';
    const previousLine = lines[index - 1];
    const tail = removeFootnoteMarks(paragraph.slice(-TAIL_LENGTH));
    if (!previousLine || startsParagraph({ tail, previousLine, line, nextLine: lines[index + 1] })) {
      paragraphs.push(line.text);
    } else {
      paragraphs[paragraphs.length - 1] = appendLine(paragraph, line.text, hasHyphenation);
    }
  });
  return paragraphs;
}

/** A horizontal rule, which separates a page's footnotes from its body. */
export function isRule(paragraph: string): boolean {
  return RULE_PATTERN.test(paragraph);
}
