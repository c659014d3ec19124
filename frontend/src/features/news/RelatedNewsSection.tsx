import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { spacing } from '@/lib/theme';

import { NewsCard } from './NewsCard';
import { listNewsOfUnit } from './newsQueries';
import { useCollapsedList } from './useCollapsedList';

const COLLAPSED_ITEM_COUNT = 2;

export function RelatedNewsSection({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation('news');
  const { data: items = [] } = useDatasetQuery(['unitNews', unitId], (database) => listNewsOfUnit(database, unitId));
  const { visibleItems, toggleAction } = useCollapsedList(items, COLLAPSED_ITEM_COUNT);

  if (items.length === 0) return null;
  return (
    <Section title={t('relatedNews')} action={toggleAction}>
      <View style={styles.cards}>
        {visibleItems.map((item) => (
          <NewsCard key={item.id} item={item} variant="thumbnail" />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
