import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing, useTheme } from '@/lib/theme';

/** Looks like the search field that it leads to. */
export function SearchLink(): ReactNode {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable href="/search" feedback="highlight" aria-label={t('search')} style={styles.field}>
      <Icon name="search" size={19} />
      <Text color={colors.secondaryText} numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.text}>
        {t('search')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  text: { flex: 1 },
}));
