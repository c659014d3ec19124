import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { radii, useTheme } from '@/lib/theme';

import type { BarExtent } from './barScale';

/** Keeps a small value visible beside one that is hundreds of times larger. */
const MIN_LENGTH_PERCENT = 0.8;

/** Decorative: the row that contains it states the value. */
export function Bar({
  extent: { start, end },
  color,
  height,
}: {
  extent: BarExtent;
  color: string;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  const length = start === end ? 0 : Math.max(MIN_LENGTH_PERCENT, Math.abs(end - start));
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.muted }]}>
      <Svg width="100%" height={height}>
        <Rect x={`${Math.min(start, end)}%`} width={`${length}%`} height={height} rx={height / 2} fill={color} />
        {start > 0 && start < 100 && <Rect x={`${start}%`} width={1.5} height={height} fill={colors.secondaryText} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radii.pill, overflow: 'hidden' } });
