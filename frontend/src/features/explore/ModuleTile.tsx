import { LinearGradient } from 'expo-linear-gradient';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/hooks/useLayout';
import { type AccentName, createThemedStyles, radii, spacing, useTheme } from '@/lib/theme';

interface ModuleTileProps {
  href: Href;
  icon: IconName;
  accent: AccentName;
  title: string;
  subtitle: string;
}

export function ModuleTile({ href, icon, accent, title, subtitle }: ModuleTileProps): ReactNode {
  const styles = useStyles();
  const { accents, colors } = useTheme();
  const flexBasis = useIsWide() ? '30%' : '45%';
  return (
    <Touchable href={href} style={[styles.tile, { flexBasis }]}>
      <LinearGradient
        colors={[accents[accent].tint, colors.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.85, y: 0.85 }}
        style={StyleSheet.absoluteFill}
      />
      <IconTile accent={accent} icon={icon} size={38} isSolid />
      <View style={styles.texts}>
        <Text variant="row" maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.35}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  texts: { gap: 2 },
}));
