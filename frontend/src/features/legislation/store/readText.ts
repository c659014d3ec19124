import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import { BLOCK_ID_STRIDE } from './textDatabase';
import type { Block, SectionSummary, StoredText } from './types';

const SECTION_COLUMNS = `sections.firstBlockId % ${BLOCK_ID_STRIDE} AS firstBlockIndex, sections.blockCount,
  sections.kind, label, title, origin`;

export const BLOCK_COLUMNS = `blocks.id % ${BLOCK_ID_STRIDE} AS blockIndex, blocks.kind AS blockKind, blocks.text,
  ${SECTION_COLUMNS}`;
export const SECTION_JOIN = 'JOIN sections ON sections.firstBlockId = blocks.sectionBlockId';

export interface BlockRow extends SectionSummary {
  blockIndex: number;
  blockKind: Block['kind'];
  text: string;
}

export function decodeBlock({ blockIndex, blockKind, text, ...section }: BlockRow): Block {
  return { index: blockIndex, kind: blockKind, text, section };
}

export function getBlockIdRange({ firstBlockId, blockCount }: StoredText): [number, number] {
  return [firstBlockId, firstBlockId + blockCount - 1];
}

export function readStoredTexts(database: SqlExecutor): Promise<StoredText[]> {
  return database.query<StoredText>('SELECT * FROM texts');
}

/** The size of the file, with its search index. */
export async function readStoreByteCount(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return row?.byteCount ?? 0;
}

export async function readStoredText(database: SqlExecutor, documentId: string): Promise<StoredText | null> {
  const [text] = await database.query<StoredText>('SELECT * FROM texts WHERE documentId = ?', [documentId]);
  return text ?? null;
}

/** Reads the blocks from `startIndex` up to, but not including, `endIndex`. */
export async function readBlocks(
  database: SqlExecutor,
  { firstBlockId }: StoredText,
  startIndex: number,
  endIndex: number,
): Promise<Block[]> {
  const rows = await database.query<BlockRow>(
    `SELECT ${BLOCK_COLUMNS} FROM blocks ${SECTION_JOIN} WHERE blocks.id >= ? AND blocks.id < ? ORDER BY blocks.id`,
    [firstBlockId + startIndex, firstBlockId + endIndex],
  );
  return rows.map(decodeBlock);
}

export function readSectionBlocks(database: SqlExecutor, text: StoredText, section: SectionSummary): Promise<Block[]> {
  return readBlocks(database, text, section.firstBlockIndex, section.firstBlockIndex + section.blockCount);
}

/** Reads every heading, for the table of contents. */
export function readOutline(database: SqlExecutor, text: StoredText): Promise<SectionSummary[]> {
  return database.query<SectionSummary>(
    `SELECT ${SECTION_COLUMNS} FROM sections WHERE firstBlockId BETWEEN ? AND ? AND kind <> 'text' ORDER BY firstBlockId`,
    getBlockIdRange(text),
  );
}

/** Numbers can repeat within a text; the first article with `articleKey` is returned. */
export async function findArticle(
  database: SqlExecutor,
  text: StoredText,
  articleKey: string,
): Promise<SectionSummary | null> {
  const [section] = await database.query<SectionSummary>(
    `SELECT ${SECTION_COLUMNS} FROM sections WHERE firstBlockId BETWEEN ? AND ? AND instr(articleKeys, ?) > 0
     ORDER BY firstBlockId LIMIT 1`,
    [...getBlockIdRange(text), JSON.stringify(articleKey)],
  );
  return section ?? null;
}
