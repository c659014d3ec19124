import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/lib/theme';

import { Text } from './Text';

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <Text color={colors.secondaryText} style={styles.text}>
        {label}
      </Text>
      <Text variant="row" style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
