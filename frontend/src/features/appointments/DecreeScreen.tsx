import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { NoMatchesState } from '@/components/NoMatchesState';
import { PickerChip } from '@/components/PickerChip';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SelectChip } from '@/components/SelectChip';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/lib/theme';
import { useFavourites } from '@/state/favourites';

import { groupByFavourites, involvesUnit, listProvinces } from './appointmentFilters';
import { AppointmentList } from './AppointmentList';
import { buildAppointmentTable, citeDecree, describeDecree } from './appointmentText';
import { DecreeHeader } from './DecreeHeader';
import type { Appointment, DecreeSummary } from './queries';
import { useVisibleAppointments } from './useVisibleAppointments';

export interface DecreeScreenProps {
  decrees: DecreeSummary[];
  decree: DecreeSummary;
  appointments: Appointment[];
}

export function DecreeScreen({ decrees, decree, appointments }: DecreeScreenProps): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const formatter = useFormatter();
  const router = useRouter();
  const exportCsv = useCsvExport();
  const favouriteIds = useFavourites(({ favourites }) => favourites).map(({ unitId }) => unitId);
  const [provinceId, setProvinceId] = useState<string | null>(null);
  const [query, setQuery] = useState('');

  const groups = groupByFavourites(useVisibleAppointments(appointments, provinceId, query), favouriteIds);
  const visibleAppointments = groups.flatMap((group) => group.appointments);
  const decreeOptions = decrees.map((option) => ({
    value: option.id,
    label: citeDecree(option, formatter),
    description: describeDecree(option, formatter),
  }));
  const provinceOptions = listProvinces(appointments).map(({ id, name, entryCount }) => ({
    value: id,
    label: name,
    description: t('entryCount', { count: entryCount }),
  }));
  const highlightedUnitIds = (provinceId ? [provinceId] : favouriteIds).filter((unitId) =>
    visibleAppointments.some((appointment) => involvesUnit(appointment, unitId)),
  );
  // While the user types, the header would push the matches under the keyboard.
  const header = query ? null : (
    <DecreeHeader decree={decree} appointments={visibleAppointments} highlightedUnitIds={highlightedUnitIds} />
  );

  function resetFilters(): void {
    setProvinceId(null);
    setQuery('');
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="download-outline"
          label={t('common:csv.export')}
          disabled={groups.length === 0}
          onPress={() => void exportCsv(buildAppointmentTable(decree, visibleAppointments, formatter))}
        />
      }
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('search')}
        accent="people"
        style={styles.field}
      />
      <ChipRow>
        <PickerChip
          title={t('chooseDecree')}
          label={t('decree', { number: decree.number })}
          options={decreeOptions}
          value={decree.id}
          onChange={(id) => router.setParams({ decree: id })}
          accent="people"
        />
        <SelectChip
          title={t('common:unit.province')}
          options={provinceOptions}
          value={provinceId}
          onChange={setProvinceId}
          accent="people"
        />
      </ChipRow>
      {groups.length > 0 ? (
        <AppointmentList key={`${provinceId}/${query}`} groups={groups} header={header} />
      ) : (
        <NoMatchesState onReset={resetFilters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: spacing.lg, marginBottom: spacing.xs } });
