import { DEFAULT_HIT_LIMIT, type SearchResults } from '@salname/dataset/search/searchDataset';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewInstance, StyleSheet } from 'react-native';

import { RowCard } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/lib/theme';

import { GroupChips } from './GroupChips';
import { RecentQueries } from './RecentQueries';
import { ResultNotices } from './ResultNotices';
import { type ResultGroup, selectGroup, startSearch } from './searchState';
import { type ResultSection, useResultSections } from './useResultSections';

const FIRST_PAGE_HIT_COUNT = 40;

function SectionPreview({ group, totalCount, rows }: ResultSection): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const { formatNumber } = useFormatter();
  const showAll = {
    label: t('common:showAll', { total: formatNumber(totalCount) }),
    onPress: () => selectGroup(group),
  };
  return (
    <Section title={t(`groups.${group}`)} action={totalCount > DEFAULT_HIT_LIMIT ? showAll : undefined}>
      <RowCard>{rows.slice(0, DEFAULT_HIT_LIMIT)}</RowCard>
    </Section>
  );
}

function NoResultsState({ hasOtherResults }: { hasOtherResults: boolean }): ReactNode {
  const { t } = useTranslation('search');
  const key = hasOtherResults ? 'noGroupResults' : 'noResults';
  const onPress = (): void => (hasOtherResults ? selectGroup(null) : startSearch(''));
  return (
    <EmptyState
      icon={hasOtherResults ? 'funnel-outline' : 'search-outline'}
      accent="legislation"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={{ label: t(`${key}.action`), onPress }}
    />
  );
}

interface SearchResultListProps {
  query: string;
  selectedGroup: ResultGroup | null;
}

/** Memoized, so that the urgent render of a keystroke skips it. */
export const SearchResultList = memo(function SearchResultList({
  query,
  selectedGroup,
}: SearchResultListProps): ReactNode {
  const listKey = `${selectedGroup} ${query}`;
  const [paging, setPaging] = useState({ listKey, hitCount: FIRST_PAGE_HIT_COUNT });
  const pagedHitCount = paging.listKey === listKey ? paging.hitCount : FIRST_PAGE_HIT_COUNT;
  const { request, sections } = useResultSections(query, selectedGroup ? pagedHitCount : DEFAULT_HIT_LIMIT);
  const selectedSection = sections.find(({ group }) => group === selectedGroup);

  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function loadMoreHits({ rows, totalCount }: ResultSection): void {
    if (rows.length === pagedHitCount && rows.length < totalCount) setPaging({ listKey, hitCount: pagedHitCount * 2 });
  }

  function renderResults(results: SearchResults): ReactNode {
    if (selectedSection) {
      return (
        <CardList
          scrollResetKey={listKey}
          data={selectedSection.rows}
          renderRow={(row) => row}
          onEndReached={() => loadMoreHits(selectedSection)}
          onEndReachedThreshold={2}
          ListHeaderComponent={<ResultNotices results={results} />}
          ListHeaderComponentStyle={styles.listHeader}
        />
      );
    }
    if (selectedGroup || sections.length === 0) return <NoResultsState hasOtherResults={sections.length > 0} />;
    return (
      <ScrollContent ref={scrollViewRef}>
        <ResultNotices results={results} />
        {sections.map((section) => (
          <SectionPreview key={section.group} {...section} />
        ))}
        <RecentQueries />
      </ScrollContent>
    );
  }

  return (
    <>
      {sections.length > 0 && <GroupChips sections={sections} selectedGroup={selectedGroup} />}
      <QueryView query={request} layout="list">
        {renderResults}
      </QueryView>
    </>
  );
});

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.sm } });
