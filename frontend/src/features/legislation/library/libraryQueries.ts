import { DOCUMENT_TYPES, type LegalDocument } from '@salname/dataset/records/documents';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { normalizeSearchText } from '@salname/dataset/text/normalize';

import type { DocumentKind } from '../documentLabels';

export type DocumentSection = LegalDocument['section'];

export type DocumentSummary = Pick<
  LegalDocument,
  'id' | 'section' | 'docType' | 'category' | 'number' | 'title' | 'date' | 'gazetteNumber' | 'duplicateOfId'
>;

export interface LibraryFilters {
  section: DocumentSection;
  kind: DocumentKind | null;
  /** Null while the filter field is hidden. */
  query: string | null;
}

export interface KindCount {
  kind: DocumentKind;
  count: number;
}

export const PAGE_SIZE = 60;

const TYPE_FILTER_ORDER = [...new Set(['law', 'regulation', ...DOCUMENT_TYPES] as const)];
const KIND_SQL = "coalesce(category, docType, 'other')";

/** The search index has each title and number. A duplicate is indexed under the document that it repeats. */
const TEXT_CONDITION = `coalesce(duplicateOfId, id) IN
  (SELECT id FROM searchEntries WHERE entryKey IN (SELECT rowid FROM searchText(?)))`;

/**
 * Returns the first `pageCount` pages, newest first. SQLite sorts null lowest, so undated documents
 * come last. A gazette issue keeps its printed order.
 */
export function listDocuments(
  dataset: SqlExecutor,
  { section, kind, query }: LibraryFilters,
  pageCount: number,
): Promise<DocumentSummary[]> {
  const words = normalizeSearchText(query ?? '')
    .split(' ')
    .filter(Boolean);
  const conditions = [
    { sql: 'section = ?', value: section },
    { sql: `${KIND_SQL} = ?`, value: kind },
    { sql: TEXT_CONDITION, value: words.map((word) => `"${word}"*`).join(' ') },
  ].filter(({ value }) => value);
  return dataset.query<DocumentSummary>(
    `SELECT id, section, docType, category, number, title, date, gazetteNumber, duplicateOfId FROM documents
     WHERE ${conditions.map(({ sql }) => sql).join(' AND ')} ORDER BY date DESC, length(id), id LIMIT ?`,
    [...conditions.map(({ value }) => value), pageCount * PAGE_SIZE],
  );
}

/** The legislation segment always offers its eight types; the others offer the kinds that they hold. */
export async function countKinds(dataset: SqlExecutor, section: DocumentSection): Promise<KindCount[]> {
  const counts = await dataset.query<KindCount>(
    `SELECT ${KIND_SQL} AS kind, count(*) AS count FROM documents WHERE section = ? GROUP BY kind ORDER BY count DESC`,
    [section],
  );
  if (section !== 'legislation') return counts;
  return TYPE_FILTER_ORDER.map((type) => counts.find(({ kind }) => kind === type) ?? { kind: type, count: 0 });
}
