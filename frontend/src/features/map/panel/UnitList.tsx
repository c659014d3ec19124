import { toTurkishUpperCase } from '@salname/dataset/text/turkishCase';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { UnitRow } from '@/components/units/UnitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, useTheme } from '@/lib/theme';
import { sortByFigure } from '@/lib/unitFigures';

import { useUnits } from '../queries';
import { formatLayerValue } from './formatLayerValue';
import type { PanelProps } from './panelProps';

interface UnitListProps extends PanelProps {
  /** Scrolls with the list. */
  header?: ReactElement;
  onChoose?: () => void;
}

/** The map as a list: the provinces, or the selected province's districts, in the order of the layer. */
export function UnitList({
  controller: { selection, selectedId, locationFailure, dispatch },
  layer,
  header,
  onChoose,
}: UnitListProps): ReactNode {
  const { t } = useTranslation('map');
  const formatter = useFormatter();
  const { accents } = useTheme();
  const provinceId = selection?.province.id;
  const peers = useUnits(provinceId ? 'district' : 'province');
  const units = useMemo(() => {
    const listedUnits = (peers ?? []).filter((unit) => !provinceId || unit.provinceId === provinceId);
    return layer === 'boundaries' ? listedUnits : sortByFigure(listedUnits, layer);
  }, [layer, peers, provinceId]);
  // English casing rules would turn İzmir into İZMIR.
  const provinceName = toTurkishUpperCase(units[0]?.provinceName ?? '');
  const title = provinceId ? t('list.districts', { name: provinceName }) : t('list.provinces');

  function chooseUnit(unitId: string): void {
    dispatch({ type: 'frameUnit', unitId });
    onChoose?.();
  }

  return (
    <CardList
      scrollResetKey={[selectedId, locationFailure, layer].join()}
      data={units}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.heading}>
            <Text variant="label" role="heading" style={styles.title}>
              {formatter.formatUpperCase(title)}
            </Text>
            {provinceId && (
              <Chip
                label={t('list.allProvinces')}
                leading={<Icon name="chevron-back" size={14} />}
                onPress={() => dispatch({ type: 'reset' })}
              />
            )}
          </View>
        </>
      }
      renderRow={(unit) => (
        <UnitRow
          unit={unit}
          href={undefined}
          value={layer === 'boundaries' ? undefined : formatLayerValue(unit, layer, formatter)}
          style={unit.id === selectedId && { backgroundColor: accents.primary.tint }}
          onPress={() => chooseUnit(unit.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: spacing.xs,
  },
  title: { marginLeft: spacing.xs },
});
