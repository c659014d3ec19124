import { forEachInSlices } from '../timeSlices';
import {
  type AppendixKind,
  type ArticleHeading,
  getArticleKeys,
  isTitleLike,
  matchAppendixHeading,
  matchArticleHeading,
  matchDivisionLabel,
} from './headings';
import { isRule } from './paragraphs';
import { isUpperCase, matchClauseMarker, removeFootnoteMarks } from './patterns';
import type { Layout, Section, SectionKind } from './types';

const MAX_HEADING_DEPTH = 4;
const MAX_ROW_LENGTH = 400;

const CLOSING_PROVISION_PATTERN =
  /^(?:\(1\) )?Bu (?:\S+ ){1,4}hükümlerini.*(?:yürütür|memurdur)|^Bu [Kk]anunu .*yürütür/;
const RULED_FOOTNOTE_PATTERN = /^\(\d+\).*(?:m[ıiuü]şt[ıiuü]r|yürürlüğe girer|bakınız)\.”?$/;
const AMENDING_ACT_PATTERN =
  /^(?:\S{1,4} ){0,2}\S*\d+[/.]\d+.* [Ss]ayılı.*(?:[Mm]adde|[Hh]ük[üm])\S* ?[:.]?(?:\[\d+\])?$/;
const PUBLICATION_DETAIL_PATTERN = /(?:Tarihi?|Tertibi|Tertip|Sayı|Sayısı|Sayfa|Cilt|Cildi|No|Numarası) ?: ?[\dV]/;
const PAGE_NUMBER_PATTERN = /^\d{4}(?:-\d+)?$/;
const SENTENCE_END_PATTERN = /[a-zçğıöşü][.,](?:\(\d\))*$/;
const SUBHEADING_MARKER_PATTERN = /^[IVX]+ ?[-–]/;

interface ParserState {
  sections: Section[];
  current: Section;
  appendixKind: AppendixKind | null;
  /** The source of the articles that follow, in the unincorporated provisions. */
  origin: string | null;
  lastArticleNumber: number;
  hasArticle: boolean;
  isInQuotation: boolean;
  followsRule: boolean;
}

export function createSection(kind: SectionKind, fields: Partial<Section> = {}): Section {
  return { kind, label: null, title: null, articleKeys: [], origin: null, paragraphs: [], footnotes: [], ...fields };
}

function startSection(state: ParserState, kind: SectionKind, fields?: Partial<Section>): void {
  state.current = createSection(kind, fields);
  state.sections.push(state.current);
}

function isOwnHeading(state: ParserState, heading: ArticleHeading): boolean {
  if (state.appendixKind === 'amendmentTable') return false;
  const isSuccessor = !heading.series && !heading.letter && heading.number === state.lastArticleNumber + 1;
  if (state.isInQuotation) {
    const previousParagraph = state.current.paragraphs.at(-1) ?? '';
    return isSuccessor && !(previousParagraph.startsWith('“') && isTitleLike(previousParagraph));
  }
  if (heading.dash) return true;
  if (heading.remainder)
    return heading.remainder.startsWith('(1)') || (isSuccessor && /^[A-ZÇİÖŞÜ(]/.test(heading.remainder));
  return isUpperCase(heading.label) && (isSuccessor || !state.appendixKind);
}

/** Removes the titles that precede an article from the end of `section`, outermost first. */
function takeTrailingTitles({ kind, paragraphs }: Section): string[] {
  const titles: string[] = [];
  const minParagraphCount = kind === 'article' ? 1 : 0;
  while (paragraphs.length > minParagraphCount && titles.length < MAX_HEADING_DEPTH) {
    const candidate = paragraphs.at(-1) as string;
    if (!isTitleLike(candidate) || PUBLICATION_DETAIL_PATTERN.test(candidate)) break;
    const isListItem = /^[a-zçğıöşü]\)/.test(candidate) && /^[a-zçğıöşü]\).*[^.]$/.test(paragraphs.at(-2) ?? '');
    const marker = matchClauseMarker(candidate);
    const followsSentence = /[.)]$/.test(removeFootnoteMarks(paragraphs.at(-2) ?? '.'));
    const isOuterHeading = isUpperCase(candidate) || (marker ? /^[A-ZÇİ\d]/.test(marker) : followsSentence);
    if (isListItem || (titles.length > 0 && !isOuterHeading)) break;
    if (kind === 'text' && isUpperCase(candidate)) break;
    titles.unshift(paragraphs.pop() as string);
  }
  return titles;
}

function startArticle(state: ParserState, heading: ArticleHeading): void {
  const hasMarksOnly = removeFootnoteMarks(heading.remainder) === '';
  const label = hasMarksOnly ? heading.label + heading.remainder : heading.label;
  const remainder = hasMarksOnly ? '' : heading.remainder;
  const hasInlineTitle = heading.dash === '—' && isTitleLike(remainder) && !/^\(|:$/.test(remainder);
  const isInlineTitleMisplaced = hasInlineTitle && PUBLICATION_DETAIL_PATTERN.test(remainder);
  if (isInlineTitleMisplaced) state.current.paragraphs.push(remainder);
  const titles = hasInlineTitle ? [] : takeTrailingTitles(state.current);
  const lastTitle = titles.at(-1) ?? '';
  const isSubheading = SUBHEADING_MARKER_PATTERN.test(lastTitle) || /MADDELER/.test(lastTitle);
  const precedingTitle = isSubheading ? null : (titles.pop() ?? null);
  for (const title of titles) startSection(state, 'subheading', { title });

  startSection(state, 'article', {
    label,
    title: hasInlineTitle && !isInlineTitleMisplaced ? remainder : precedingTitle,
    articleKeys: state.origin ? [] : getArticleKeys(heading),
    origin: state.origin,
    paragraphs: remainder && !hasInlineTitle ? [remainder] : [],
  });
  if (!heading.series && heading.lastNumber !== null) state.lastArticleNumber = heading.lastNumber;
  if (state.appendixKind === 'annex') state.appendixKind = null;
  state.hasArticle = true;
  state.isInQuotation = false;
}

/** Returns false when `paragraph` is no heading. */
function readHeading(state: ParserState, paragraph: string, allowsArticles: boolean): boolean {
  const heading = allowsArticles ? matchArticleHeading(paragraph) : null;
  if (heading && isOwnHeading(state, heading)) {
    startArticle(state, heading);
    return true;
  }
  if (state.isInQuotation) return false;

  const label = state.appendixKind === 'amendmentTable' ? null : matchDivisionLabel(paragraph);
  if (label) {
    const remainder = paragraph.slice(label.length).trim();
    const hasTitle = removeFootnoteMarks(remainder) !== '';
    startSection(state, 'division', hasTitle ? { label, title: remainder } : { label: paragraph });
    return true;
  }
  const appendixKind = state.hasArticle ? matchAppendixHeading(paragraph) : null;
  if (appendixKind) {
    state.appendixKind = appendixKind;
    state.origin = appendixKind === 'unincorporated' ? removeFootnoteMarks(paragraph) : null;
    startSection(state, appendixKind === 'unincorporated' ? 'subheading' : 'appendix', { title: paragraph });
    return true;
  }
  if (state.appendixKind === 'unincorporated' && paragraph.length < 200 && AMENDING_ACT_PATTERN.test(paragraph)) {
    state.origin = removeFootnoteMarks(paragraph)
      .slice(matchClauseMarker(paragraph)?.length)
      .replace(/^ | ?[:.]$/g, '');
    startSection(state, 'subheading', { title: paragraph });
    return true;
  }
  return false;
}

/** The source has one cell a paragraph. A row starts with the amending act's number. */
function appendAmendmentCell(rows: string[], cell: string): void {
  const row = rows.at(-1);
  const startsRow = /^(?:KHK\/ ?)?\d{3,4}$|^Anayasa Mahkemesinin \d/.test(cell) && !/^\S+$/.test(row ?? '');
  if (!row || startsRow || cell.startsWith('|') || row.length > MAX_ROW_LENGTH) rows.push(cell);
  else rows[rows.length - 1] = `${row} · ${cell}`;
}

function readBodyParagraph(state: ParserState, paragraph: string): void {
  const { kind, title, paragraphs } = state.current;
  if (kind === 'division' && title === null && paragraphs.length <= 1 && isTitleLike(paragraph)) {
    state.current.title = paragraph;
    return;
  }
  if (state.appendixKind === 'amendmentTable') {
    appendAmendmentCell(paragraphs, paragraph);
    return;
  }
  // Signatures and forms follow the closing article without a heading.
  const isClosed = kind === 'article' && CLOSING_PROVISION_PATTERN.test(paragraphs.at(-1) ?? '');
  if (isClosed && !/^\(2\) Bu|^[a-z]\)/.test(paragraph)) startSection(state, 'text');
  state.current.paragraphs.push(paragraph);

  const startsQuotation =
    paragraph.startsWith('“') && (isTitleLike(paragraph) || matchArticleHeading(paragraph.slice(1)));
  if (startsQuotation) state.isInQuotation = true;
  if (paragraph.lastIndexOf('”') > paragraph.lastIndexOf('“') && /[”"]\.?$/.test(paragraph))
    state.isInQuotation = false;
}

/** In flow layout a lone number is more often a table cell: a page number follows a sentence and is one of a series. */
function isPageNumber(
  { kind, paragraphs }: Section,
  paragraph: string,
  layout: Layout,
  allParagraphs: string[],
): boolean {
  if (kind !== 'article' || !PAGE_NUMBER_PATTERN.test(paragraph)) return false;
  if (layout === 'page') return true;
  const number = parseInt(paragraph, 10);
  const followsSentence = SENTENCE_END_PATTERN.test(paragraphs.at(-1) ?? '');
  return followsSentence && [number - 1, number + 1].some((adjacent) => allParagraphs.includes(String(adjacent)));
}

/** Groups paragraphs under their headings. `allowsArticles` is false for a ruling, which only quotes articles. */
export async function groupSections(paragraphs: string[], layout: Layout, allowsArticles: boolean): Promise<Section[]> {
  const current = createSection('text');
  const state: ParserState = {
    sections: [current],
    current,
    appendixKind: null,
    origin: null,
    lastArticleNumber: 0,
    hasArticle: false,
    isInQuotation: false,
    followsRule: false,
  };
  await forEachInSlices(paragraphs, (paragraph) => {
    if (isRule(paragraph)) {
      state.followsRule = true;
    } else if (isPageNumber(state.current, paragraph, layout, paragraphs)) {
      state.current.footnotes.push(paragraph);
    } else if (state.followsRule && RULED_FOOTNOTE_PATTERN.test(paragraph)) {
      state.current.footnotes.push(paragraph);
    } else {
      state.followsRule = false;
      if (!readHeading(state, paragraph, allowsArticles)) readBodyParagraph(state, paragraph);
    }
  });
  return state.sections.filter(({ kind, paragraphs, footnotes }) => kind !== 'text' || paragraphs[0] || footnotes[0]);
}
