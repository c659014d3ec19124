import { DOCUMENT_CATEGORIES, DOCUMENT_TYPES, type LegalDocument } from '@salname/dataset/records/documents';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import { type DocumentKind, getDocumentKind } from '../documentLabels';

export type DocumentSection = LegalDocument['section'];

export type DocumentSummary = Pick<
  LegalDocument,
  'id' | 'section' | 'docType' | 'category' | 'number' | 'title' | 'date' | 'gazetteNumber' | 'duplicateOfId'
>;

export type LibraryRow =
  | { type: 'day'; date: string | null; gazetteNumber: string | null }
  | { type: 'document'; document: DocumentSummary; isFirst: boolean; isLast: boolean };

const TYPE_FILTER_ORDER = [...new Set(['law', 'regulation', ...DOCUMENT_TYPES] as const)];

/** Newest first. SQLite sorts null lowest, so undated documents come last. A gazette issue keeps its printed order. */
export function readSectionDocuments(dataset: SqlExecutor, section: DocumentSection): Promise<DocumentSummary[]> {
  return dataset.query<DocumentSummary>(
    `SELECT id, section, docType, category, number, title, date, gazetteNumber, duplicateOfId FROM documents
     WHERE section = ? ORDER BY date DESC, length(id), id`,
    [section],
  );
}

/** The legislation segment always offers its eight types; the others offer the kinds that they hold. */
export function countKinds(documents: DocumentSummary[], section: DocumentSection): [DocumentKind, number][] {
  const counts = new Map<DocumentKind, number>([...DOCUMENT_CATEGORIES, ...DOCUMENT_TYPES].map((kind) => [kind, 0]));
  for (const kind of documents.map(getDocumentKind)) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  if (section === 'legislation') return TYPE_FILTER_ORDER.map((type) => [type, counts.get(type) ?? 0]);
  return [...counts].filter(([, count]) => count > 0).sort(([, first], [, second]) => second - first);
}

export function createLibraryRows(documents: DocumentSummary[], isGroupedByDay: boolean): LibraryRow[] {
  return documents.flatMap((document, index): LibraryRow[] => {
    const isInSameGroup = (other: DocumentSummary | undefined): boolean =>
      other !== undefined && (!isGroupedByDay || other.date === document.date);
    const isFirst = !isInSameGroup(documents[index - 1]);
    const row: LibraryRow = { type: 'document', document, isFirst, isLast: !isInSameGroup(documents[index + 1]) };
    return isGroupedByDay && isFirst
      ? [{ type: 'day', date: document.date, gazetteNumber: document.gazetteNumber }, row]
      : [row];
  });
}
