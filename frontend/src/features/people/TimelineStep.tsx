import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SourceRow } from '@/components/units/HolderRow';
import type { PostingDetail } from '@/database/postings';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { getUnitPath } from '@/lib/routes';
import { createThemedStyles, radii, spacing, useTheme } from '@/lib/theme';

import { type CareerStep, computeTenure } from './career';

const DOT_SIZE = 14;
const DOT_TOP = 15;
const RAIL_WIDTH = 28;

function TenureText({ posting }: { posting: PostingDetail }): ReactNode {
  const { t } = useTranslation('people');
  const tenure = computeTenure(posting, useToday());
  if (!tenure) return null;
  const duration = (['years', 'months', 'days'] as const)
    .filter((part) => tenure[part] > 0 && (part !== 'days' || tenure.years === 0))
    .map((part) => t(`tenure.${part}`, { count: tenure[part] }))
    .join(' ');
  return <Text variant="caption">{t(tenure.isApproximate ? 'tenure.approximate' : 'tenure.exact', { duration })}</Text>;
}

export function TimelineStep({
  step,
  isFirst,
  isLast,
}: {
  step: CareerStep;
  isFirst: boolean;
  isLast: boolean;
}): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const styles = useStyles();
  const { accents } = useTheme();
  const { formatFullUnitName, formatPeriod } = useFormatter();
  const { posting, predecessor, successor } = step;
  const isCurrent = posting.endDate === null;
  return (
    <View testID="timeline-step" style={styles.step}>
      {!isFirst && <View style={[styles.line, styles.lineAbove]} />}
      {!isLast && <View style={[styles.line, styles.lineBelow]} />}
      <View style={[styles.dot, isCurrent && styles.currentDot]} />
      <ListRow href={getUnitPath(posting.unitId)} title={formatFullUnitName(posting.unit)} style={styles.row}>
        <Text variant="caption" color={isCurrent ? accents.people.text : undefined}>
          {t(`common:titles.${posting.title}`)} · {formatPeriod(posting)}
        </Text>
        <TenureText posting={posting} />
      </ListRow>
      {(predecessor || successor) && (
        <View style={styles.handovers}>
          {predecessor && (
            <Chip label={t('predecessor', { name: predecessor.fullName })} href={`/people/${predecessor.personId}`} />
          )}
          {successor && (
            <Chip label={t('successor', { name: successor.fullName })} href={`/people/${successor.personId}`} />
          )}
        </View>
      )}
      <SourceRow posting={posting} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  step: { paddingLeft: RAIL_WIDTH },
  row: { paddingBottom: spacing.xs },
  line: { position: 'absolute', left: RAIL_WIDTH - 1 - DOT_SIZE / 2, width: 2, backgroundColor: colors.border },
  lineAbove: { top: 0, height: DOT_TOP },
  lineBelow: { top: DOT_TOP, bottom: 0 },
  dot: {
    position: 'absolute',
    top: DOT_TOP,
    left: RAIL_WIDTH - DOT_SIZE,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.secondaryText,
    backgroundColor: colors.card,
  },
  currentDot: {
    borderColor: accents.people.color,
    backgroundColor: accents.people.color,
    boxShadow: `0 0 0 4px ${accents.people.tint}`,
  },
  handovers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingHorizontal: 14 },
}));
