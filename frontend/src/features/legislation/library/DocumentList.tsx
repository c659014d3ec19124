import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardListItem } from '@/components/CardList';
import { NoMatchesState } from '@/components/NoMatchesState';
import { useContentPadding } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { filterByText } from '@/lib/textFilter';

import { getDocumentKind } from '../documentLabels';
import { useStoredTexts } from '../textQueries';
import { CoreLaws } from './CoreLaws';
import { DocumentRow } from './DocumentRow';
import { useLibraryFilters } from './libraryFilters';
import { createLibraryRows, type DocumentSummary, type LibraryRow } from './libraryRows';

const filterTexts = new WeakMap<DocumentSummary, string>();

/** Normalizes each title once, and only when the filter field is used. */
function getFilterText(document: DocumentSummary): string {
  const text = filterTexts.get(document) ?? normalizeSearchText(`${document.number ?? ''} ${document.title}`);
  filterTexts.set(document, text);
  return text;
}

export function DocumentList({ documents }: { documents: DocumentSummary[] }): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const contentPadding = useContentPadding();
  const { section, kind, query } = useLibraryFilters();
  const { data: storedTexts } = useStoredTexts();
  const storedIds = useMemo(() => new Set(storedTexts?.map(({ documentId }) => documentId)), [storedTexts]);
  const rows = useMemo(() => {
    const documentsOfKind = kind ? documents.filter((document) => getDocumentKind(document) === kind) : documents;
    return createLibraryRows(filterByText(documentsOfKind, query ?? '', getFilterText), section === 'gazette');
  }, [documents, kind, query, section]);

  function renderRow({ item: row }: { item: LibraryRow }): ReactElement {
    if (row.type === 'day') {
      const date = row.date ? formatDate(row.date, 'long') : t('undated');
      return <Section title={row.gazetteNumber ? t('library.issue', { date, number: row.gazetteNumber }) : date} />;
    }
    const { document, isFirst, isLast } = row;
    return (
      <CardListItem isFirst={isFirst} isLast={isLast}>
        <DocumentRow
          document={document}
          showsKind={kind === null}
          isStored={storedIds.has(document.duplicateOfId ?? document.id)}
        />
      </CardListItem>
    );
  }

  if (rows.length === 0)
    return <NoMatchesState onReset={() => useLibraryFilters.setState({ kind: null, query: null })} />;
  return (
    <FlashList
      key={`${section} ${kind} ${query}`}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'day' ? `day ${row.date}` : row.document.id)}
      getItemType={({ type }) => type}
      ListHeaderComponent={
        section === 'legislation' && kind === null && !query ? (
          <>
            <CoreLaws />
            <Section title={t('library.newest')} />
          </>
        ) : null
      }
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
