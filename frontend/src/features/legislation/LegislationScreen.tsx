import { DOCUMENT_SECTIONS } from '@salname/dataset/records/documents';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/lib/theme';

import { DocumentList } from './library/DocumentList';
import { setLibraryFilters, useLibraryFilters } from './library/libraryFilters';
import { countKinds, listDocuments } from './library/libraryQueries';

function KindFilter(): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatNumber } = useFormatter();
  const { section, kind: selectedKind } = useLibraryFilters();
  const { data: counts } = useDatasetQuery(['documentKinds', section], (dataset) => countKinds(dataset, section), {
    placeholderData: keepPreviousData,
  });
  if (!counts) return null;
  const total = { kind: null, count: counts.reduce((sum, { count }) => sum + count, 0) };
  return (
    <View style={styles.chips}>
      <ChipRow key={section}>
        {[total, ...counts].map(({ kind, count }) => (
          <Chip
            key={kind ?? 'all'}
            accent="legislation"
            label={`${kind ? t(`kinds.${kind}`) : t('all', { ns: 'common' })} ${formatNumber(count)}`}
            isSelected={kind === selectedKind}
            onPress={() => setLibraryFilters({ kind })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function LegislationScreen(): ReactNode {
  const { t } = useTranslation('legislation');
  const { pageCount, ...filters } = useLibraryFilters();
  const { section, query } = filters;
  const listQuery = useDatasetQuery(
    ['libraryDocuments', filters, pageCount],
    async (dataset) => ({ filters, documents: await listDocuments(dataset, filters, pageCount) }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const isFiltering = query !== null;
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={isFiltering ? 'close' : 'search'}
          label={t(isFiltering ? 'library.closeFilter' : 'library.filter')}
          onPress={() => setLibraryFilters({ query: isFiltering ? null : '' })}
        />
      }
    >
      <View style={styles.controls}>
        {isFiltering && (
          <SearchField
            autoFocus={query === ''}
            accent="legislation"
            placeholder={t('library.filter')}
            value={query}
            onChangeText={(text) => setLibraryFilters({ query: text })}
          />
        )}
        <SegmentedControl
          label={t('library.section')}
          options={DOCUMENT_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => setLibraryFilters({ section: value, kind: null })}
        />
      </View>
      <KindFilter />
      <QueryView query={listQuery} layout="list">
        {(list) => <DocumentList {...list} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  chips: { paddingBottom: spacing.xs },
});
