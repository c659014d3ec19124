import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getUnitAccent } from '@/components/units/UnitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { getUnitPath } from '@/lib/routes';
import { createThemedStyles, spacing, useTheme } from '@/lib/theme';
import type { Figure } from '@/lib/unitFigures';

import { Bar } from './Bar';
import type { RankingRow } from './ranking';

const LAST_HIGHLIGHTED_RANK = 3;

export function RankingListRow({ row, figure }: { row: RankingRow; figure: Figure }): ReactNode {
  const { unit, rank, value, period, extent } = row;
  const styles = useStyles();
  const { formatFigure, formatNumber, formatRegion, formatUnitName } = useFormatter();
  const { accents, colors } = useTheme();
  const accent = accents[getUnitAccent(unit.id)];
  const isHighlighted = rank !== null && rank <= LAST_HIGHLIGHTED_RANK;
  const parentName = unit.type === 'province' ? formatRegion(unit) : unit.provinceName;
  return (
    <Touchable href={getUnitPath(unit.id)} feedback="highlight" style={styles.row}>
      <View style={[styles.rank, isHighlighted && { backgroundColor: accent.tint }]}>
        <Text variant="control" color={isHighlighted ? accent.text : colors.secondaryText} maxFontSizeMultiplier={1.3}>
          {formatNumber(rank)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.names}>
            <Text variant="row">{formatUnitName(unit)}</Text>
            <Text variant="footnote">{period ? `${parentName} · ${period}` : parentName}</Text>
          </View>
          <Text variant="row" style={styles.value}>
            {formatFigure(figure, value)}
          </Text>
        </View>
        <Bar extent={extent} color={extent.end < extent.start ? accents.institutions.color : accent.color} height={6} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10 },
  rank: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
    backgroundColor: colors.muted,
  },
  body: { flex: 1, gap: 6 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  names: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
}));
