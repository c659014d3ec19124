import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/lib/theme';

import { LAYERS } from './model/layers';
import { useMapColors } from './useMapColors';

export function MapSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const screenColors = { backgroundColor: useMapColors().land, paddingTop: useSafeAreaInsets().top + spacing.sm };
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.screen, screenColors]}>
      <View style={styles.field} />
      <View style={styles.chips}>
        {LAYERS.map((layer) => (
          <View key={layer} style={styles.chip} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, gap: 10, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  field: { height: 48, borderRadius: radii.control, backgroundColor: colors.card },
  chips: { flexDirection: 'row', gap: spacing.sm },
  chip: { width: 84, height: 36, borderRadius: radii.pill, backgroundColor: colors.card },
}));
