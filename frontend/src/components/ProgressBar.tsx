import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, radii, useTheme } from '@/lib/theme';

/** `fraction` is between 0 and 1. */
export function ProgressBar({
  label,
  fraction,
  accent = 'primary',
}: {
  label: string;
  fraction: number;
  accent?: AccentName;
}): ReactNode {
  const { accents, colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: accents[accent].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { alignSelf: 'stretch', height: 6, borderRadius: radii.pill } });
