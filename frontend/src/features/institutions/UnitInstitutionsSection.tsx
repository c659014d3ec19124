import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRowCard } from '@/components/ExpandableRowCard';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';

import { listUnitInstitutions } from './institutionQueries';
import { InstitutionRow } from './InstitutionRow';

export function UnitInstitutionsSection({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation('institutions');
  const { data: institutions = [] } = useDatasetQuery(['unitInstitutions', unitId], (database) =>
    listUnitInstitutions(database, unitId),
  );
  if (institutions.length === 0) return null;
  return (
    <Section title={t('list.title')}>
      <ExpandableRowCard
        items={institutions}
        collapsedCount={4}
        renderRow={(institution) => <InstitutionRow institution={institution} />}
      />
    </Section>
  );
}
