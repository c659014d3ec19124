import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { toTurkishLowerCase, toTurkishUpperCase } from '@salname/dataset/text/turkishCase';

import { AMENDMENT_NOTE_START, matchClauseMarker } from '../parser/patterns';
import { findArticle, readSectionBlocks } from '../store/readText';
import type { Block, StoredText } from '../store/types';

/** The route parameters that name a position in a text. */
export interface ReadingRequest {
  article?: string;
  clause?: string;
  /** A block index, from a search match. */
  paragraph?: string;
  /** The comma-separated words to highlight in that block. */
  terms?: string;
  /** Opens the table of contents. */
  contents?: string;
}

export interface Highlight {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The markers of the clause and of those that enclose it, as cited: `C`, `1-a`. */
  clause: string | null;
}

export interface ReadingTarget {
  /** Null for the top of the screen. */
  blockIndex: number | null;
  highlight: Highlight | null;
  missing: 'article' | 'clause' | null;
}

const TOP_TARGET: ReadingTarget = { blockIndex: null, highlight: null, missing: null };

const NOTE_ONLY_PATTERN = new RegExp(`^${AMENDMENT_NOTE_START}[^)]*\\)(?:\\[\\d+\\])*$`);

interface Clause {
  blockIndex: number;
  name: string;
  /** The marker with its letters and digits generalized: `A)`, `(1)`. Siblings share it. */
  style: string;
}

function listClauses(blocks: Block[]): Clause[] {
  return blocks.flatMap(({ index, kind, text }) => {
    const marker = kind === 'paragraph' ? matchClauseMarker(text) : null;
    if (!marker) return [];
    const name = marker.replace(/[^\dA-Za-zÇĞİÖŞÜçğıöşü]/g, '');
    const symbol = /^\d/.test(name) ? '1' : name === toTurkishLowerCase(name) ? 'a'.repeat(name.length) : 'A';
    return [{ blockIndex: index, name, style: marker.replace(name, symbol).replace(/ ?[‒–—]| -/, '-') }];
  });
}

/** A clause runs to the next marker of its own or an outer level. */
export function findClause(articleBlocks: Block[], clauseName: string): Highlight | null {
  const clauses = listClauses(articleBlocks);
  const stylesByDepth = [...new Set(clauses.map(({ style }) => style))];
  const getDepth = ({ style }: Clause): number => stylesByDepth.indexOf(style);
  const [clause] = clauses
    .filter(({ name }) => toTurkishLowerCase(name) === toTurkishLowerCase(clauseName))
    .sort((first, second) => getDepth(first) - getDepth(second));
  if (!clause) return null;

  const laterClauses = clauses.filter(({ blockIndex }) => blockIndex > clause.blockIndex);
  const nextClause = laterClauses.find((candidate) => getDepth(candidate) <= getDepth(clause));
  const paragraphs = articleBlocks.filter(({ kind }) => kind === 'paragraph');
  const hasLeadIn = paragraphs.some(
    ({ index, text }) => index < (clauses[0] as Clause).blockIndex && !NOTE_ONLY_PATTERN.test(text),
  );
  // Unmarked paragraphs after a list can belong to the text that introduces it, so they are left out.
  const isListItem = hasLeadIn || getDepth(clause) > 0;
  const lastIndex = isListItem ? (laterClauses.at(-1) ?? clause).blockIndex : (paragraphs.at(-1) as Block).index;
  const endIndex = nextClause?.blockIndex ?? lastIndex + 1;
  const path = clauses
    .filter(({ blockIndex }) => blockIndex <= clause.blockIndex)
    .reduce<Clause[]>((outer, inner) => [...outer.filter((other) => getDepth(other) < getDepth(inner)), inner], []);
  return { startIndex: clause.blockIndex, endIndex, clause: path.map(({ name }) => name).join('-') };
}

function resolveParagraph(text: StoredText, paragraph: string): ReadingTarget {
  const blockIndex = Number(paragraph);
  if (!/^\d+$/.test(paragraph) || blockIndex >= text.blockCount) return TOP_TARGET;
  return { blockIndex, highlight: { startIndex: blockIndex, endIndex: blockIndex + 1, clause: null }, missing: null };
}

/** `11/C` is the article with that number where the text has one, and otherwise clause C of article 11. */
export async function resolveReadingTarget(
  database: SqlExecutor,
  text: StoredText,
  request: ReadingRequest,
): Promise<ReadingTarget> {
  if (request.paragraph) return resolveParagraph(text, request.paragraph);
  if (!request.article) return TOP_TARGET;
  const [number = '', clauseName = request.clause] = request.article.split('/');
  const articleKey = number.trim().toLowerCase();

  const letteredArticle =
    clauseName && (await findArticle(database, text, `${articleKey}/${toTurkishUpperCase(clauseName)}`));
  if (letteredArticle) return { ...TOP_TARGET, blockIndex: letteredArticle.firstBlockIndex };

  const article = await findArticle(database, text, articleKey);
  if (!article) return { ...TOP_TARGET, missing: 'article' };
  if (!clauseName) return { ...TOP_TARGET, blockIndex: article.firstBlockIndex };

  const highlight = findClause(await readSectionBlocks(database, text, article), clauseName);
  return {
    blockIndex: highlight?.startIndex ?? article.firstBlockIndex,
    highlight,
    missing: highlight ? null : 'clause',
  };
}

const SERIES_NAMES: Record<string, string> = { ek: 'Ek', gecici: 'Geçici', mukerrer: 'Mükerrer' };
const MAX_NAME_LENGTH = 40;

/** Spells a request as a heading: `gecici-3` gives `Geçici Madde 3`. */
export function formatRequestedName({ article = '', clause }: ReadingRequest): string {
  const words = article.split('-');
  const number = words.pop();
  const name = [...words.map((word) => SERIES_NAMES[word] ?? word), 'Madde', number].join(' ');
  return (clause ? `${name}/${clause}` : name).slice(0, MAX_NAME_LENGTH);
}
