import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useNeighbourIds } from '@/hooks/useNeighbourIds';
import { spacing } from '@/lib/theme';
import { useFavourites } from '@/state/favourites';

import { SuggestedUnitChips } from './UnitChips';

const MAX_SUGGESTION_COUNT = 4;

function useFavouriteIds(): string[] {
  return useFavourites(({ favourites }) => favourites).map(({ unitId }) => unitId);
}

interface FirstUnitPromptProps {
  onBrowse: () => void;
  onSelect: (unitId: string) => void;
}

export function FirstUnitPrompt({ onBrowse, onSelect }: FirstUnitPromptProps): ReactNode {
  const { t } = useTranslation('compare');
  const unitIds = useFavouriteIds().slice(0, MAX_SUGGESTION_COUNT);
  return (
    <EmptyState
      icon="git-compare-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('addUnit'), onPress: onBrowse }}
    >
      <SuggestedUnitChips unitIds={unitIds} isCentered onSelect={onSelect} />
    </EmptyState>
  );
}

/** Suggests favourites, then the unit's neighbours. */
export function SecondUnitPrompt({
  unitId,
  onSelect,
}: {
  unitId: string;
  onSelect: (unitId: string) => void;
}): ReactNode {
  const { t } = useTranslation('compare');
  const candidateIds = new Set([...useFavouriteIds(), ...useNeighbourIds(unitId)]);
  const unitIds = [...candidateIds].filter((id) => id !== unitId).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Card isPadded style={styles.card}>
      <Text variant="row">{t('secondUnitPrompt')}</Text>
      <SuggestedUnitChips unitIds={unitIds} onSelect={onSelect} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.sm, gap: spacing.xs } });
