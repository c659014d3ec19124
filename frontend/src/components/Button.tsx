import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type AccentName, onDarkColors, radii, spacing, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** `onDark` is for the header card. */
  variant?: 'solid' | 'tinted' | 'onDark';
  accent?: AccentName;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'solid',
  accent = 'primary',
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { solid, tint, text } = useTheme().accents[accent];
  const backgroundColor = { solid, tinted: tint, onDark: onDarkColors.surface }[variant];
  const color = variant === 'tinted' ? text : onDarkColors.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        { backgroundColor },
        variant === 'onDark' && styles.onDark,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="row" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  onDark: { borderWidth: 1, borderColor: onDarkColors.border },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
