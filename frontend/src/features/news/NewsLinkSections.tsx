import type { LegalDocument } from '@salname/dataset/records/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { ExpandableRowCard } from '@/components/ExpandableRowCard';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { UnitRow } from '@/components/units/UnitRow';
import type { Unit } from '@/database/units';
import { DocumentRow } from '@/features/legislation/library/DocumentRow';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { splitSourceUrl } from './newsPresentation';

const COLLAPSED_UNIT_COUNT = 5;

export function RelatedDocumentsSection({ documents }: { documents: LegalDocument[] }): ReactNode {
  const { t } = useTranslation('news');
  if (documents.length === 0) return null;
  return (
    <Section title={t('relatedDocuments')}>
      <RowCard>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} showsKind isStored={false} />
        ))}
      </RowCard>
    </Section>
  );
}

export function RelatedUnitsSection({ units }: { units: Unit[] }): ReactNode {
  const { t } = useTranslation('news');
  if (units.length === 0) return null;
  return (
    <Section title={t('relatedUnits')}>
      <ExpandableRowCard
        items={units}
        collapsedCount={COLLAPSED_UNIT_COUNT}
        renderRow={(unit) => <UnitRow unit={unit} />}
      />
    </Section>
  );
}

export function SourcesSection({ urls }: { urls: string[] }): ReactNode {
  const { t } = useTranslation('news');
  const openUrl = useOpenUrl();
  if (urls.length === 0) return null;
  return (
    <Section title={t('sources')}>
      <RowCard>
        {urls.map((url) => {
          const { host, path } = splitSourceUrl(url);
          return (
            <ListRow
              key={url}
              role="link"
              onPress={() => openUrl(url)}
              leading={<IconTile accent="news" icon="globe-outline" />}
              title={host}
              trailing={<Icon name="open-outline" size={17} />}
            >
              {path !== '' && (
                <Text variant="caption" numberOfLines={1}>
                  {path}
                </Text>
              )}
            </ListRow>
          );
        })}
      </RowCard>
    </Section>
  );
}
