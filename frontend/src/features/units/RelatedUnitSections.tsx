import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ExpandableRowCard } from '@/components/ExpandableRowCard';
import { Section } from '@/components/Section';
import { UnitRow } from '@/components/units/UnitRow';
import { listUnitsByIds, type Unit } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useNeighbourIds } from '@/hooks/useNeighbourIds';
import { getUnitPath } from '@/lib/routes';
import { spacing } from '@/lib/theme';

export function DistrictsSection({ provinceId, districts }: { provinceId: string; districts: Unit[] }): ReactNode {
  const { t } = useTranslation(['units', 'common']);
  const { formatNumber } = useFormatter();
  return (
    <Section
      title={t('list.count.district', { count: districts.length })}
      action={{ label: t('showOnMap'), href: `/?unit=${provinceId}` }}
    >
      <ExpandableRowCard
        items={districts}
        collapsedCount={6}
        renderRow={(district) => (
          <UnitRow
            unit={district}
            subtitle={`${t('common:unit.residents', { value: formatNumber(district.population) })} · ${formatNumber(district.areaKm2)} km²`}
          />
        )}
      />
    </Section>
  );
}

export function ProvinceSection({ districtId, province }: { districtId: string; province: Unit }): ReactNode {
  const { t } = useTranslation('units');
  return (
    <Section title={t('parentProvince')} action={{ label: t('showOnMap'), href: `/?unit=${districtId}` }}>
      <Card>
        <UnitRow unit={province} />
      </Card>
    </Section>
  );
}

export function NeighboursSection({ unit }: { unit: Unit }): ReactNode {
  const { t } = useTranslation('units');
  const { formatFullUnitName } = useFormatter();
  const neighbourIds = useNeighbourIds(unit.id);
  const { data: neighbours = [] } = useDatasetQuery(['unitsByIds', neighbourIds], (database) =>
    listUnitsByIds(database, neighbourIds),
  );
  if (neighbours.length === 0) return null;
  return (
    <Section title={t(`neighbours.${unit.type}`)}>
      <View style={styles.chips}>
        {neighbours.map((neighbour) => (
          <Chip key={neighbour.id} label={formatFullUnitName(neighbour)} href={getUnitPath(neighbour.id)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
