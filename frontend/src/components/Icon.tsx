import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color }: { name: IconName; size?: number; color?: string }): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.secondaryText} />;
}
