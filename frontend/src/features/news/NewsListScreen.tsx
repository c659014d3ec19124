import type { NewsItem } from '@salname/dataset/records/news';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { NoMatchesState } from '@/components/NoMatchesState';
import { QueryView } from '@/components/QueryView';
import { Screen, useContentPadding } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { filterByText } from '@/lib/textFilter';
import { spacing } from '@/lib/theme';

import { NewsCard } from './NewsCard';
import { getFilterText, resetNewsFilters, useNewsFilters } from './newsFilters';
import { listNews } from './newsQueries';

const KINDS = [null, 'news', 'article'] as const;
const CAROUSEL_ARTICLE_COUNT = 6;
const CAROUSEL_CARD_WIDTH = 264;

export function NewsListScreen(): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const { query, kind } = useNewsFilters();
  const newsQuery = useDatasetQuery(['newsList'], listNews);

  return (
    <Screen title={t('title')}>
      <SearchField
        accent="news"
        placeholder={t('searchPlaceholder')}
        value={query}
        onChangeText={(text) => useNewsFilters.setState({ query: text })}
        style={styles.searchField}
      />
      <ChipRow>
        {KINDS.map((option) => (
          <Chip
            key={option ?? 'all'}
            accent="news"
            label={option ? t(`kindFilters.${option}`) : t('common:all')}
            isSelected={option === kind}
            onPress={() => useNewsFilters.setState({ kind: option })}
          />
        ))}
      </ChipRow>
      <QueryView query={newsQuery} layout="list">
        {(items) => <NewsList items={items} />}
      </QueryView>
    </Screen>
  );
}

function NewsList({ items }: { items: NewsItem[] }): ReactNode {
  const { t } = useTranslation('news');
  const { query, kind } = useNewsFilters();
  const contentPadding = useContentPadding();

  if (items.length === 0) {
    const action = { label: t('empty.action'), href: '/settings' as const };
    return (
      <EmptyState
        icon="newspaper-outline"
        accent="news"
        title={t('empty.title')}
        message={t('empty.message')}
        action={action}
      />
    );
  }
  const itemsOfKind = items.filter((item) => kind === null || item.kind === kind);
  const matches = filterByText(itemsOfKind, query, getFilterText);
  if (matches.length === 0) return <NoMatchesState onReset={resetNewsFilters} />;

  const articles = matches.filter((item) => item.kind === 'article');
  const hasCarousel = kind === null && query === '' && articles.length > 0;
  return (
    <FlashList
      key={`${kind} ${query}`}
      data={hasCarousel ? matches.filter((item) => item.kind === 'news') : matches}
      keyExtractor={({ id }) => id}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <NewsCard item={item} />
        </View>
      )}
      ListHeaderComponent={hasCarousel ? <ArticleCarousel articles={articles} /> : null}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function ArticleCarousel({ articles }: { articles: NewsItem[] }): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const showAll = {
    label: t('common:showAll', { total: articles.length }),
    onPress: () => useNewsFilters.setState({ kind: 'article' }),
  };
  return (
    <>
      <Section title={t('kindFilters.article')} action={showAll}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={CAROUSEL_CARD_WIDTH + spacing.md}
          decelerationRate="fast"
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {articles.slice(0, CAROUSEL_ARTICLE_COUNT).map((item) => (
            <NewsCard key={item.id} item={item} style={styles.carouselCard} />
          ))}
        </ScrollView>
      </Section>
      <Section title={t('latest')} />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  item: { paddingBottom: spacing.md },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  carouselCard: { width: CAROUSEL_CARD_WIDTH },
});
