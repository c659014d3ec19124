import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { listUnitsByIds, type Unit } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { radii, spacing } from '@/lib/theme';

import { MAX_UNIT_COUNT } from './queries';
import { useUnitColor } from './useUnitColor';

interface SelectedUnitChipsProps {
  units: Unit[];
  onRemove: (unitId: string) => void;
  onAdd: () => void;
}

/** The charts' legend. It wraps, so that every unit and the add button stay in view. */
export function SelectedUnitChips({ units, onRemove, onAdd }: SelectedUnitChipsProps): ReactNode {
  const { t } = useTranslation('compare');
  const { formatFullUnitName } = useFormatter();
  const getUnitColor = useUnitColor(units);
  return (
    <View style={styles.chips}>
      {units.map((unit) => (
        <Chip
          key={unit.id}
          label={formatFullUnitName(unit)}
          aria-label={t('removeNamed', { name: formatFullUnitName(unit) })}
          leading={<View style={[styles.dot, { backgroundColor: getUnitColor(unit.id) }]} />}
          trailingIcon="close"
          onPress={() => onRemove(unit.id)}
        />
      ))}
      {units.length < MAX_UNIT_COUNT && (
        <Chip label={t('add')} aria-label={t('addUnit')} leading={<Icon name="add" size={16} />} onPress={onAdd} />
      )}
    </View>
  );
}

interface SuggestedUnitChipsProps {
  unitIds: string[];
  isCentered?: boolean;
  onSelect: (unitId: string) => void;
}

export function SuggestedUnitChips({ unitIds, isCentered = false, onSelect }: SuggestedUnitChipsProps): ReactNode {
  const { t } = useTranslation('compare');
  const { formatFullUnitName } = useFormatter();
  const { data: units } = useDatasetQuery(['suggestedUnits', unitIds], (database) => listUnitsByIds(database, unitIds));
  if (!units?.length) return null;
  return (
    <View style={[styles.chips, isCentered && styles.centered]}>
      {units.map((unit) => (
        <Chip
          key={unit.id}
          label={formatFullUnitName(unit)}
          aria-label={t('addNamed', { name: formatFullUnitName(unit) })}
          leading={<Icon name="add" size={16} />}
          onPress={() => onSelect(unit.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  centered: { justifyContent: 'center' },
  dot: { width: 9, height: 9, borderRadius: radii.pill },
});
