import { MIN_QUERY_LENGTH } from '@salname/dataset/search/searchDataset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FootnoteRow, Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';

import { RecentQueries } from './RecentQueries';
import { startSearch } from './searchState';

const EXAMPLES = [
  { name: 'office', icon: 'person', accent: 'people' },
  { name: 'article', icon: 'document-text', accent: 'legislation' },
  { name: 'district', icon: 'location', accent: 'districts' },
  { name: 'plateCode', icon: 'car', accent: 'primary' },
] as const;

/** Shown until the query is long enough to search for. */
export function SearchSuggestions({ isTooShort }: { isTooShort: boolean }): ReactNode {
  const { t } = useTranslation('search');
  return (
    <ScrollContent>
      {isTooShort && <Notice accent="legislation" message={t('tooShort', { length: MIN_QUERY_LENGTH })} />}
      <RecentQueries />
      <Section title={t('examples.title')}>
        <RowCard>
          {EXAMPLES.map(({ name, icon, accent }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} accent={accent} />}
              title={t(`examples.${name}.query`)}
              subtitle={t(`examples.${name}.hint`)}
              onPress={() => startSearch(t(`examples.${name}.query`))}
            />
          ))}
          <FootnoteRow icon="lock-closed-outline" message={t('privacy')} />
        </RowCard>
      </Section>
    </ScrollContent>
  );
}
