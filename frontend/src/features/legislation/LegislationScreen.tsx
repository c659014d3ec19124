import { DOCUMENT_SECTIONS } from '@salname/dataset/records/documents';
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
import { useLibraryFilters } from './library/libraryFilters';
import { countKinds, type DocumentSummary, readSectionDocuments } from './library/libraryRows';

const setFilters = useLibraryFilters.setState;

function KindFilter({ documents }: { documents: DocumentSummary[] }): ReactNode {
  const { t } = useTranslation('legislation');
  const { formatNumber } = useFormatter();
  const { section, kind: selectedKind } = useLibraryFilters();
  return (
    <View style={styles.chips}>
      <ChipRow key={section}>
        {[[null, documents.length] as const, ...countKinds(documents, section)].map(([kind, count]) => (
          <Chip
            key={kind ?? 'all'}
            accent="legislation"
            label={`${kind ? t(`kinds.${kind}`) : t('all', { ns: 'common' })} ${formatNumber(count)}`}
            isSelected={kind === selectedKind}
            onPress={() => setFilters({ kind })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function LegislationScreen(): ReactNode {
  const { t } = useTranslation('legislation');
  const { section, query } = useLibraryFilters();
  const documentsQuery = useDatasetQuery(['sectionDocuments', section], (dataset) =>
    readSectionDocuments(dataset, section),
  );
  const isFiltering = query !== null;
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={isFiltering ? 'close' : 'search'}
          label={t(isFiltering ? 'library.closeFilter' : 'library.filter')}
          onPress={() => setFilters({ query: isFiltering ? null : '' })}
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
            onChangeText={(text) => setFilters({ query: text })}
          />
        )}
        <SegmentedControl
          label={t('library.section')}
          options={DOCUMENT_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => setFilters({ section: value, kind: null })}
        />
      </View>
      <QueryView query={documentsQuery} layout="list">
        {(documents) => (
          <>
            <KindFilter documents={documents} />
            <DocumentList documents={documents} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  chips: { paddingBottom: spacing.xs },
});
