import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { normalizeSearchText } from '@salname/dataset/text/normalize';

import { BLOCK_COLUMNS, type BlockRow, decodeBlock, getBlockIdRange, SECTION_JOIN } from './readText';
import { BLOCK_ID_STRIDE } from './textDatabase';
import type { Block, StoredText } from './types';

export const MIN_FIND_LENGTH = 2;
const MAX_TERM_COUNT = 12;
const MIN_PREFIX_LENGTH = 3;
const MAX_MATCH_COUNT = 20;
/** Several blocks of one article can match; only the best of them is kept. */
const CANDIDATE_COUNT = 60;
const SUPPLEMENT_WEIGHT = 0.1;
const STOP_WORDS = new Set(['ve', 'veya', 'ile', 'bu', 'bir', 'icin', 'da', 'de']);

export interface BlockMatch {
  documentId: string;
  block: Block;
}

export function splitTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean).slice(0, MAX_TERM_COUNT);
}

export function getSearchTerms(query: string): string[] {
  return splitTerms(query).filter((term) => !STOP_WORDS.has(term));
}

/** Turkish inflects by suffix, so a word matches as a prefix. A number matches only itself. */
function buildTermExpression(term: string): string {
  return term.length >= MIN_PREFIX_LENGTH && !/^\d+$/.test(term) ? `"${term}"*` : `"${term}"`;
}

/** Finds the paragraphs of all stored texts that have every term, best first and one for each article. */
export async function searchTexts(database: SqlExecutor, query: string): Promise<BlockMatch[]> {
  const terms = getSearchTerms(query);
  if (!terms.some((term) => term.length >= MIN_PREFIX_LENGTH)) return [];
  const rows = await database.query<BlockRow & { documentId: string }>(
    `SELECT texts.documentId, ${BLOCK_COLUMNS}
     FROM (SELECT rowid AS blockId, bm25(blockSearch, 1, ${SUPPLEMENT_WEIGHT}) AS score FROM blockSearch
       WHERE blockSearch MATCH ? ORDER BY score LIMIT ${CANDIDATE_COUNT})
     JOIN blocks ON blocks.id = blockId ${SECTION_JOIN}
     JOIN texts ON texts.firstBlockId = blockId - blockId % ${BLOCK_ID_STRIDE}
     ORDER BY score`,
    [terms.map(buildTermExpression).join(' ')],
  );
  const matchesBySection = new Map<string, BlockMatch>();
  for (const { documentId, ...row } of rows) {
    const sectionKey = `${documentId} ${row.firstBlockIndex}`;
    if (!matchesBySection.has(sectionKey)) matchesBySection.set(sectionKey, { documentId, block: decodeBlock(row) });
  }
  return [...matchesBySection.values()].slice(0, MAX_MATCH_COUNT);
}

/** Returns the indexes of the blocks of one text where words that start with the query's follow each other. */
export async function findInText(database: SqlExecutor, text: StoredText, query: string): Promise<number[]> {
  const terms = splitTerms(query);
  if (terms.join('').length < MIN_FIND_LENGTH) return [];
  const rows = await database.query<{ blockIndex: number }>(
    `SELECT rowid % ${BLOCK_ID_STRIDE} AS blockIndex FROM blockSearch
     WHERE blockSearch MATCH ? AND rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER) ORDER BY rowid`,
    [terms.map((term) => (/^\d+$/.test(term) ? `"${term}"` : `"${term}"*`)).join(' + '), ...getBlockIdRange(text)],
  );
  return rows.map(({ blockIndex }) => blockIndex);
}
