import type { Institution, InstitutionType } from '@salname/dataset/records/institutions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { getInstitutionName } from '@/lib/institutionNames';

export const INSTITUTION_ICONS: Record<InstitutionType, IconName> = {
  governorship: 'flag',
  district_governorship: 'flag',
  metropolitan_municipality: 'business',
  provincial_municipality: 'business',
  district_municipality: 'business',
  town_municipality: 'home',
  special_provincial_administration: 'construct',
  water_administration: 'water',
  disaster_directorate: 'warning',
  development_agency: 'trending-up',
  regional_court: 'scale',
  courthouse: 'scale',
  university: 'school',
  state_hospital: 'medkit',
};

export function InstitutionRow({
  institution,
  unitName,
}: {
  institution: Pick<Institution, 'id' | 'type' | 'nameTr'>;
  unitName?: string;
}): ReactNode {
  const { t } = useTranslation('institutions');
  const { language } = useFormatter();
  return (
    <ListRow
      href={`/institutions/${institution.id}`}
      leading={<IconTile accent="institutions" icon={INSTITUTION_ICONS[institution.type]} />}
      title={getInstitutionName(institution.nameTr, language)}
      subtitle={unitName ?? t(`types.${institution.type}`)}
    />
  );
}
