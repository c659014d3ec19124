import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, radii, spacing } from '@/lib/theme';

/** The strip stays free on its left, where a base map shows its provider's logo. */
export function Attribution({
  isSchematic,
  hasProviderLogo,
}: {
  isSchematic: boolean;
  hasProviderLogo: boolean;
}): ReactNode {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.strip, hasProviderLogo && styles.logoStrip]}>
      <Text variant="footnote" maxFontSizeMultiplier={1.1} style={styles.text}>
        {t(isSchematic ? 'schematic' : 'attribution')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { alignItems: 'flex-end', justifyContent: 'center', paddingVertical: spacing.xs, pointerEvents: 'none' },
  logoStrip: { minHeight: 36 },
  text: {
    fontSize: 11,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
