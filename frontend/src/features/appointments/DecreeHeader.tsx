import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RouteMap } from '@/components/geometry/RouteMap';
import { HeaderCard } from '@/components/HeaderCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/lib/theme';

import { getRoutes } from './appointmentFilters';
import { citeDecree, describeDecree } from './appointmentText';
import type { Appointment, DecreeSummary, EntryKind } from './queries';

const ENTRY_KINDS: EntryKind[] = ['governor', 'district_governor', 'deputy_governor', 'other'];

interface DecreeHeaderProps {
  decree: DecreeSummary;
  /** The rows that the map draws. */
  appointments: Appointment[];
  highlightedUnitIds: string[];
}

export function DecreeHeader({ decree, appointments, highlightedUnitIds }: DecreeHeaderProps): ReactNode {
  const { t } = useTranslation('appointments');
  const formatter = useFormatter();
  const openUrl = useOpenUrl();
  const routes = getRoutes(appointments);
  const statistics = ENTRY_KINDS.filter((kind) => decree.entryCounts[kind] > 0).map((kind) => ({
    value: formatter.formatNumber(decree.entryCounts[kind]),
    label: t(`statistics.${kind}`),
  }));
  return (
    <HeaderCard
      accent="people"
      overline={citeDecree(decree, formatter)}
      title={describeDecree(decree, formatter)}
      titleVariant="heading"
      statistics={statistics}
    >
      <View style={styles.map}>
        <RouteMap
          label={t('map', { count: routes.moves.length })}
          highlightedUnitIds={highlightedUnitIds}
          {...routes}
        />
      </View>
      <View style={styles.links}>
        <Button
          role="link"
          variant="onDark"
          icon="open-outline"
          label={t('gazette')}
          onPress={() => openUrl(decree.sourceUrl)}
          style={styles.link}
        />
        {decree.documentId && (
          <Button
            variant="onDark"
            icon="document-text-outline"
            label={t('document')}
            href={`/documents/${decree.documentId}`}
            style={styles.link}
          />
        )}
      </View>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  map: { alignSelf: 'center', width: '100%', maxWidth: 540 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1, paddingHorizontal: spacing.md },
});
