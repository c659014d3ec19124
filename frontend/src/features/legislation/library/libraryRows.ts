import type { DocumentSummary } from './libraryQueries';

export type LibraryRow =
  | { type: 'day'; date: string | null; gazetteNumber: string | null }
  | { type: 'document'; document: DocumentSummary; isFirst: boolean; isLast: boolean };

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
