import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRowCard } from '@/components/ExpandableRowCard';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';

import { NewsLink } from './NewsCard';
import { listNewsOfUnit } from './newsQueries';

const COLLAPSED_ITEM_COUNT = 2;

export function RelatedNewsSection({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation('news');
  const { data: items } = useDatasetQuery(['unitNews', unitId], (database) => listNewsOfUnit(database, unitId));

  if (!items?.length) return null;
  return (
    <Section title={t('relatedNews')}>
      <ExpandableRowCard
        items={items}
        collapsedCount={COLLAPSED_ITEM_COUNT}
        renderRow={(item) => <NewsLink item={item} variant="thumbnail" />}
      />
    </Section>
  );
}
