/** SVG marks in screen points, which both renderers draw. */
import type { Point } from '@salname/dataset/geometry/projection';
import type { ReactNode } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { fonts, onDarkColors, useTheme } from '@/lib/theme';

import type { Label } from '../model/labelPlacement';

export const USER_DOT_SIZE = 28;
/** From the middle of a line to its baseline. The renderers disagree on `alignmentBaseline`. */
const BASELINE_OFFSET_EM = 0.36;

export function LabelMark({ label, center }: { label: Label; center: Point }): ReactNode {
  const { id, text, color, haloColor, fontSize, letterSpacing } = label;
  const textProps = {
    x: center.x,
    y: center.y + fontSize * BASELINE_OFFSET_EM,
    textAnchor: 'middle',
    fontFamily: fonts.bold,
    fontSize,
    letterSpacing,
  } as const;
  return (
    <G testID={`map-label-${id}`}>
      <Text {...textProps} fill={haloColor} stroke={haloColor} strokeWidth={2.6} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={color}>
        {text}
      </Text>
    </G>
  );
}

export function UserDotMark({ center }: { center: Point }): ReactNode {
  const { solid } = useTheme().accents.people;
  return (
    <G testID="map-user-dot">
      <Circle cx={center.x} cy={center.y} r={USER_DOT_SIZE / 2} fill={solid} opacity={0.25} />
      <Circle cx={center.x} cy={center.y} r={6} fill={solid} stroke={onDarkColors.text} strokeWidth={2.5} />
    </G>
  );
}
