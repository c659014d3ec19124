import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type AccentName, spacing, useTheme } from '@/lib/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScrollContent } from './Screen';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  accent?: AccentName;
  title: string;
  message: string;
  action?: { label: string; href?: Href; onPress?: () => void };
  children?: ReactNode;
}

/** Fills the rest of a screen: what is missing, and one action. */
export function EmptyState({ icon, accent = 'primary', title, message, action, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollContent contentContainerStyle={styles.container}>
      <IconTile icon={icon} accent={accent} size={72} />
      <Text variant="heading" role="heading" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text color={colors.secondaryText} style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { textAlign: 'center', maxWidth: 330 },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, minWidth: 200, maxWidth: '100%' },
});
