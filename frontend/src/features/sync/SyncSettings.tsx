import { readDatasetState } from '@salname/dataset/sqlite/rowReader';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FootnoteRow } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { MISSING_VALUE } from '@/lib/formatter';
import { useServices } from '@/services/services';
import { useSettings } from '@/state/settings';

import { SyncControls } from './SyncControls';

export function SyncSettings(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormatter();
  const hasApiUrl = useServices().api.baseUrl !== null;
  const lastSyncAt = useSettings((settings) => settings.lastSyncAt);
  const { data: state } = useDatasetQuery(['datasetState'], readDatasetState);

  return (
    <Section title={t('title')}>
      <RowCard>
        <ListRow
          leading={<IconTile accent="primary" icon="layers" size={36} />}
          title={t('version', { version: state?.version ?? MISSING_VALUE })}
          subtitle={lastSyncAt === null ? t('neverSynced') : t('lastSync', { time: formatDateTime(lastSyncAt) })}
        />
        {hasApiUrl && <SyncControls />}
        <FootnoteRow message={t(hasApiUrl ? 'schedule' : 'noApiUrl')} />
      </RowCard>
    </Section>
  );
}
