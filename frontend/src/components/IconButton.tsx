import type { ReactNode } from 'react';

import { createThemedStyles, radii, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: string;
  /** `plain` has no border or background. */
  variant?: 'outlined' | 'plain';
}

export function IconButton({ icon, label, color, variant = 'outlined', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOutlined && styles.outlined, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={21} color={color ?? (isOutlined ? colors.text : colors.secondaryText)} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.4 },
}));
