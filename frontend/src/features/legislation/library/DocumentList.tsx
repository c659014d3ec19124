import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardListItem } from '@/components/CardList';
import { NoMatchesState } from '@/components/NoMatchesState';
import { useContentPadding } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useFormatter } from '@/hooks/useFormatter';

import { useStoredTexts } from '../textQueries';
import { CoreLaws } from './CoreLaws';
import { DocumentRow } from './DocumentRow';
import { setLibraryFilters, useLibraryFilters } from './libraryFilters';
import { type DocumentSummary, type LibraryFilters, PAGE_SIZE } from './libraryQueries';
import { createLibraryRows, type LibraryRow } from './libraryRows';

interface DocumentListProps {
  /** The filters that `documents` were read with, which lag behind the store while the next query runs. */
  filters: LibraryFilters;
  documents: DocumentSummary[];
}

export function DocumentList({ filters: { section, kind, query }, documents }: DocumentListProps): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatDate } = useFormatter();
  const contentPadding = useContentPadding();
  const { data: storedTexts } = useStoredTexts();
  const storedIds = useMemo(() => new Set(storedTexts?.map(({ documentId }) => documentId)), [storedTexts]);
  const rows = useMemo(() => createLibraryRows(documents, section === 'gazette'), [documents, section]);

  function loadNextPage(): void {
    const { pageCount } = useLibraryFilters.getState();
    if (documents.length === pageCount * PAGE_SIZE) useLibraryFilters.setState({ pageCount: pageCount + 1 });
  }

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

  if (rows.length === 0) return <NoMatchesState onReset={() => setLibraryFilters({ kind: null, query: null })} />;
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
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
