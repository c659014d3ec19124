import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; href?: Href; onPress?: () => void };
  children?: ReactNode;
}

/** An upper-case label with an optional action, above its content. It brings its own top spacing. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  const { formatUpperCase } = useFormatter();
  const { accents } = useTheme();
  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" role="heading" aria-label={title} style={styles.title}>
          {formatUpperCase(title)}
        </Text>
        {action && (
          <Touchable href={action.href} onPress={action.onPress} style={styles.action}>
            <Text variant="control" color={accents.primary.text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: 6,
    paddingHorizontal: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});
