import { getUnitType } from '@salname/dataset/records/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { FavouriteButton } from '@/components/units/FavouriteButton';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useMarkUnitViewed } from '@/features/favourites/useUnitSnapshots';
import { UnitInstitutionsSection } from '@/features/institutions/UnitInstitutionsSection';
import { RelatedNewsSection } from '@/features/news/RelatedNewsSection';
import { useFormatter } from '@/hooks/useFormatter';
import { useShareText } from '@/hooks/useShareText';
import { buildUnitSummary } from '@/lib/citations';

import { AdministratorsSection } from './AdministratorsSection';
import { FactsSection } from './FactsSection';
import { PopulationSection } from './PopulationSection';
import { DistrictsSection, NeighboursSection, ProvinceSection } from './RelatedUnitSections';
import { getUnitDetail } from './unitDetail';
import { UnitHeader } from './UnitHeader';

export function UnitScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shareText = useShareText();
  const query = useDatasetQuery(['unitDetail', id], (database) => getUnitDetail(database, id));
  const { data } = query;
  useMarkUnitViewed(id);

  const actions = data && (
    <>
      <IconButton
        icon="share-outline"
        label={t('share')}
        onPress={() => shareText(buildUnitSummary(data.unit, data.office.holder, formatter))}
      />
      <FavouriteButton unitId={id} />
    </>
  );

  return (
    <Screen title={t(`unit.${getUnitType(id)}`)} actions={actions}>
      <QueryView query={query} layout="detail">
        {(detail) => (
          <ScrollContent key={id}>
            <UnitHeader unit={detail.unit} coverUrl={detail.record.coverUrl} />
            <AdministratorsSection unit={detail.unit} office={detail.office} />
            <PopulationSection detail={detail} />
            {detail.province ? (
              <ProvinceSection districtId={id} province={detail.province} />
            ) : (
              <DistrictsSection provinceId={id} districts={detail.districts} />
            )}
            <FactsSection detail={detail} />
            <NeighboursSection unit={detail.unit} />
            <UnitInstitutionsSection unitId={id} />
            <RelatedNewsSection unitId={id} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
