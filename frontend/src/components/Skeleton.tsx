import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/lib/theme';

import { RowCard } from './Card';

export type SkeletonLayout = 'list' | 'detail';

export function Skeleton({ layout }: { layout: SkeletonLayout }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      {layout === 'detail' && <View style={styles.header} />}
      <RowCard>
        {Array.from({ length: layout === 'list' ? 8 : 3 }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '55%' }]} />
              <View style={[styles.line, { width: '80%' }]} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.xxl },
  header: { height: 200, borderRadius: radii.header, backgroundColor: colors.muted },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 11 },
  tile: { width: 42, height: 42, borderRadius: 13, backgroundColor: colors.muted },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 11, borderRadius: radii.pill, backgroundColor: colors.muted },
}));
