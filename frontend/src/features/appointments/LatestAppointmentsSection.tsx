import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';

import { citeDecree, describeDecree } from './appointmentText';
import { listDecrees } from './queries';

const DECREE_COUNT = 3;

export function LatestAppointmentsSection(): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const formatter = useFormatter();
  const { data: decrees } = useDatasetQuery(['decrees'], listDecrees);
  if (!decrees?.length) return null;
  return (
    <Section title={t('latest')} action={{ label: t('common:all'), href: '/appointments' }}>
      <RowCard>
        {decrees.slice(0, DECREE_COUNT).map((decree) => (
          <ListRow
            key={decree.id}
            href={`/appointments?decree=${decree.id}`}
            leading={<IconTile icon="swap-horizontal" accent="people" />}
            title={describeDecree(decree, formatter)}
            subtitle={citeDecree(decree, formatter)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
