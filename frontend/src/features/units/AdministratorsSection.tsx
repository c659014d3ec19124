import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { ExpandableRowCard } from '@/components/ExpandableRowCard';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { HolderRow, SourceRow } from '@/components/units/HolderRow';
import type { PostingDetail, UnitOffice } from '@/database/postings';
import type { Unit } from '@/database/units';
import { getUnitPath } from '@/lib/routes';

export function SourcedHolder({ posting, showsUnit }: { posting: PostingDetail; showsUnit?: boolean }): ReactNode {
  return (
    <View>
      <HolderRow posting={posting} showsUnit={showsUnit} />
      <SourceRow posting={posting} />
    </View>
  );
}

function MissingHolderRow({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation();
  const reason = unit.isCentral ? 'central' : unit.type === 'province' ? 'noGovernor' : 'noDistrictGovernor';
  return (
    <ListRow
      leading={
        <IconTile accent={unit.isCentral ? 'primary' : 'favourites'} icon={unit.isCentral ? 'business' : 'help'} />
      }
      title={<Text>{t(`office.${reason}`)}</Text>}
    />
  );
}

export function AdministratorsSection({ unit, office }: { unit: Unit; office: UnitOffice }): ReactNode {
  const { t } = useTranslation('units');
  const { holder, deputies, formerHolder, provinceGovernor } = office;
  // A central district's office is its province's governorship.
  const historyPath = `${getUnitPath(unit.isCentral ? unit.provinceId : unit.id)}/history` as const;
  return (
    <>
      <Section title={t('administrators')} action={{ label: t('history.link'), href: historyPath }}>
        <RowCard>
          {holder ? <SourcedHolder posting={holder} /> : <MissingHolderRow unit={unit} />}
          {formerHolder && <SourcedHolder posting={formerHolder} />}
          {provinceGovernor && <SourcedHolder posting={provinceGovernor} showsUnit />}
        </RowCard>
      </Section>
      {deputies.length > 0 && (
        <Section title={t('deputies')}>
          <ExpandableRowCard
            items={deputies}
            collapsedCount={2}
            renderRow={(posting) => <SourcedHolder posting={posting} />}
          />
        </Section>
      )}
    </>
  );
}
