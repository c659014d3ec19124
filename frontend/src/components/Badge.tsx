import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, fonts, radii, spacing, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  icon,
  accent = 'primary',
}: {
  label: string;
  icon?: IconName;
  accent?: AccentName;
}): ReactNode {
  const { tint, text } = useTheme().accents[accent];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="footnote" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { fontFamily: fonts.bold, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
