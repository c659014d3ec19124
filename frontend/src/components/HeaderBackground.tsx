import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type AccentName, lightTheme } from '@/lib/theme';

const GRID_SIZE = 22;

/** Fills its parent with the dark gradient, a glow in the module's colour and a faint grid. */
export const HeaderBackground = memo(function HeaderBackground({ accent }: { accent: AccentName }): ReactNode {
  const id = useId().replace(/\W/g, '');
  const glowColor = lightTheme.accents[accent].color;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`base${id}`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="#0A0F1F" />
            <Stop offset="1" stopColor="#131A36" />
          </LinearGradient>
          <RadialGradient id={`glow${id}`} cx="8%" cy="0%" fx="8%" fy="0%" r="75%">
            <Stop offset="0" stopColor={glowColor} stopOpacity={0.6} />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`corner${id}`} cx="100%" cy="100%" fx="100%" fy="100%" r="55%">
            <Stop offset="0" stopColor="#0EA5E9" stopOpacity={0.22} />
            <Stop offset="1" stopColor="#0EA5E9" stopOpacity={0} />
          </RadialGradient>
          <Pattern id={`grid${id}`} width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
            <Path d={`M${GRID_SIZE} 0H0V${GRID_SIZE}`} fill="none" stroke="#FFFFFF" strokeOpacity={0.06} />
          </Pattern>
        </Defs>
        {['base', 'glow', 'corner', 'grid'].map((layer) => (
          <Rect key={layer} width="100%" height="100%" fill={`url(#${layer}${id})`} />
        ))}
      </Svg>
    </View>
  );
});
