import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/lib/theme';

const LINE_WIDTHS = ['100%', '96%', '100%', '62%', '100%', '92%', '100%', '98%', '45%'] as const;
const A4_ASPECT_RATIO = 210 / 297;

export function PageSkeleton(): ReactNode {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('opening')} style={styles.container}>
      <View style={styles.page}>
        <View style={[styles.line, styles.heading]} />
        {LINE_WIDTHS.map((width, index) => (
          <View key={index} style={[styles.line, { width }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.border },
  page: { width: '100%', aspectRatio: A4_ASPECT_RATIO, padding: '12%', gap: spacing.lg, backgroundColor: colors.card },
  line: { height: 9, borderRadius: radii.pill, backgroundColor: colors.muted },
  heading: { height: 14, width: '55%', alignSelf: 'center', marginBottom: spacing.md },
}));
