import type { Database, SqlExecutor } from '@salname/dataset/sqlite/database';
import { normalizeSearchText } from '@salname/dataset/text/normalize';

import { removeFootnoteMarks } from '../parser/patterns';
import type { Section } from '../parser/types';
import { forEachInSlices, yieldToEventLoop } from '../timeSlices';
import { getBlockIdRange } from './readText';
import { BLOCK_ID_STRIDE } from './textDatabase';
import type { BlockKind, StoredText } from './types';

const BATCH_ROW_COUNT = 400;

interface BlockRow {
  index: number;
  sectionIndex: number;
  kind: BlockKind;
  text: string;
  /** Footnotes and annexes rank below provisions. */
  isSupplementary: boolean;
  searchText: string;
}

type SectionRow = Omit<Section, 'paragraphs' | 'footnotes'> & { index: number; blockCount: number };

async function createRows(sections: Section[]): Promise<{ sectionRows: SectionRow[]; blockRows: BlockRow[] }> {
  const sectionRows: SectionRow[] = [];
  const blockRows: BlockRow[] = [];
  await forEachInSlices(sections, ({ paragraphs, footnotes, ...heading }) => {
    const sectionIndex = blockRows.length;
    function addBlock(kind: BlockKind, text: string): void {
      const isSupplementary = kind === 'footnote' || heading.kind === 'appendix';
      blockRows.push({ index: blockRows.length, sectionIndex, kind, text, isSupplementary, searchText: '' });
    }
    if (heading.kind !== 'text') addBlock('heading', [heading.label, heading.title].filter(Boolean).join('\n'));
    for (const paragraph of paragraphs) addBlock('paragraph', paragraph);
    for (const footnote of footnotes) addBlock('footnote', footnote);
    const label = heading.label && removeFootnoteMarks(heading.label);
    const title = heading.title && removeFootnoteMarks(heading.title).replace(/ ?:$/, '');
    sectionRows.push({ ...heading, label, title, index: sectionIndex, blockCount: blockRows.length - sectionIndex });
  });
  await forEachInSlices(blockRows, (row) => {
    row.searchText = normalizeSearchText(removeFootnoteMarks(row.text));
  });
  return { sectionRows, blockRows };
}

// Each batch is one JSON parameter, so it crosses the native bridge once.
const BATCH_SOURCE = 'FROM (SELECT CAST(? AS INTEGER) AS firstId), json_each(?)';
const INSERT_SECTIONS_SQL = `
  INSERT INTO sections SELECT firstId + (value ->> 'index'), value ->> 'blockCount', value ->> 'kind',
    value ->> 'label', value ->> 'title', value ->> 'origin', value -> 'articleKeys' ${BATCH_SOURCE}`;
const INSERT_BLOCKS_SQL = `
  INSERT INTO blocks SELECT firstId + (value ->> 'index'), firstId + (value ->> 'sectionIndex'),
    value ->> 'kind', value ->> 'text' ${BATCH_SOURCE}`;
const INSERT_SEARCH_TEXT_SQL = `
  INSERT INTO blockSearch (rowid, body, supplement) SELECT firstId + (value ->> 'index'),
    iif(value ->> 'isSupplementary', '', value ->> 'searchText'), iif(value ->> 'isSupplementary', value ->> 'searchText', '')
    ${BATCH_SOURCE}`;

async function insertRows(
  transaction: SqlExecutor,
  statements: string[],
  firstId: number,
  rows: object[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    if (offset > 0) await yieldToEventLoop();
    const batch = JSON.stringify(rows.slice(offset, offset + BATCH_ROW_COUNT));
    for (const sql of statements) await transaction.query(sql, [firstId, batch]);
  }
}

async function deleteText(transaction: SqlExecutor, documentId: string): Promise<void> {
  const [text] = await transaction.query<StoredText>('DELETE FROM texts WHERE documentId = ? RETURNING *', [
    documentId,
  ]);
  if (!text) return;
  const idRange = getBlockIdRange(text);
  await transaction.query('DELETE FROM sections WHERE firstBlockId BETWEEN ? AND ?', idRange);
  await transaction.query('DELETE FROM blocks WHERE id BETWEEN ? AND ?', idRange);
  await transaction.query(
    'DELETE FROM blockSearch WHERE rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)',
    idRange,
  );
}

/** Stores a parsed text in one transaction, which also removes the document's previous text. */
export async function writeText(
  database: Database,
  { documentId, sha256, asOfDate, quality }: Omit<StoredText, 'firstBlockId' | 'blockCount'>,
  sections: Section[],
): Promise<void> {
  const { sectionRows, blockRows } = await createRows(sections);
  await database.runTransaction(async (transaction) => {
    const [last] = await transaction.query<{ id: number | null }>('SELECT max(firstBlockId) AS id FROM texts');
    const firstBlockId = (last?.id ?? 0) + BLOCK_ID_STRIDE;
    await deleteText(transaction, documentId);
    await transaction.query('INSERT INTO texts VALUES (?, ?, ?, ?, ?, ?)', [
      firstBlockId,
      documentId,
      sha256,
      asOfDate,
      quality,
      blockRows.length,
    ]);
    await insertRows(transaction, [INSERT_SECTIONS_SQL], firstBlockId, sectionRows);
    await insertRows(transaction, [INSERT_BLOCKS_SQL, INSERT_SEARCH_TEXT_SQL], firstBlockId, blockRows);
  });
}

export async function removeTexts(database: Database, documentIds: string[]): Promise<void> {
  if (documentIds.length === 0) return;
  await database.runTransaction(async (transaction) => {
    for (const documentId of documentIds) await deleteText(transaction, documentId);
    // Deleted rows stay in the index's segments until they are merged.
    await transaction.query("INSERT INTO blockSearch (blockSearch) VALUES ('optimize')");
  });
}
