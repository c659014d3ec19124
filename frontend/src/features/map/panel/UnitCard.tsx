import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { FootnoteRow } from '@/components/Notice';
import { Text } from '@/components/Text';
import { FavouriteButton } from '@/components/units/FavouriteButton';
import type { Unit } from '@/database/units';
import { useFormatter } from '@/hooks/useFormatter';
import { getUnitPath } from '@/lib/routes';
import { spacing } from '@/lib/theme';

import { useUnitCardData } from '../queries';
import { FigureBadges, NearMeBadges } from './badges';
import { Legend } from './Legend';
import { MessageCard } from './MessageCard';
import { OfficeRows } from './OfficeRows';
import type { PanelProps } from './panelProps';

function UnitHeader({ unit, onClose }: { unit: Unit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitName, formatFullUnitName, formatRegion, formatNumber } = useFormatter();
  const fullName = formatFullUnitName(unit);
  useEffect(() => AccessibilityInfo.announceForAccessibility(fullName), [fullName]);
  const facts = [
    unit.type === 'province' ? formatRegion(unit) : unit.provinceName,
    `${t('unit.residents', { value: formatNumber(unit.population) })} (${unit.populationYear})`,
    unit.areaKm2 && `${formatNumber(unit.areaKm2)}\u00a0km²`,
  ];
  return (
    <View>
      <View style={styles.header}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {formatUnitName(unit)}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </View>
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

/** `secondaryActions` sit beside "Open", where the card hides the controls of the map. */
export function UnitCard({
  unitId,
  secondaryActions,
  controller,
  layer,
  level,
}: PanelProps & { unitId: string; secondaryActions?: ReactNode }): ReactNode {
  const { t } = useTranslation(['common', 'map']);
  const { data, isPending, isError, refetch } = useUnitCardData(unitId);
  const { nearMe, selection, isSelectionLoaded, dispatch } = controller;
  const closeCard = (): void => dispatch({ type: 'clearSelection' });

  if (isPending) return null;
  if (isError) {
    return (
      <MessageCard
        icon="alert-circle-outline"
        title={t('error.title')}
        message={t('error.message')}
        onClose={closeCard}
      >
        <Button label={t('retry')} onPress={() => void refetch()} />
      </MessageCard>
    );
  }
  if (!data) {
    return (
      <MessageCard
        icon="help-circle-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        onClose={closeCard}
      >
        <Button label={t('notFound.action')} href="/search" />
      </MessageCard>
    );
  }

  const { unit, seat } = data;
  return (
    <Card testID="map-card" style={styles.card} onAccessibilityEscape={closeCard}>
      <ScrollView persistentScrollbar style={styles.content}>
        <View style={styles.summary}>
          <UnitHeader unit={unit} onClose={closeCard} />
          {nearMe?.match.districtId === unit.id && <NearMeBadges nearMe={nearMe} seat={seat} />}
          {layer !== 'boundaries' && <FigureBadges unit={unit} layer={layer} />}
        </View>
        {!selection && isSelectionLoaded && <FootnoteRow icon="map-outline" message={t('map:noGeometry')} />}
        <OfficeRows {...data} />
        {layer !== 'boundaries' && (
          <>
            <Divider />
            <Legend layer={layer} level={level} />
          </>
        )}
      </ScrollView>
      <Divider />
      <View style={styles.actions}>
        {secondaryActions}
        <FavouriteButton unitId={unit.id} />
        <Button label={t('map:open')} href={getUnitPath(unit.id)} style={styles.openButton} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { flexGrow: 0 },
  summary: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.md, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  openButton: { flexGrow: 1 },
});
