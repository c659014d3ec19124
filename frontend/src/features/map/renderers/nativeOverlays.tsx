import type { Shape } from '@salname/dataset/geometry/assets';
import { decodePolygons } from '@salname/dataset/geometry/path';
import { type Point, unprojectPoint } from '@salname/dataset/geometry/projection';
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { BaseMapComponents } from '@/services/baseMap';

import type { Size } from '../model/camera';
import { NO_FILL } from '../model/scene';

/** Appended to a hex colour, so that the base map shows through a fill. */
const FILL_ALPHA = 'B3';
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_DRAW_DELAY_MS = 200;

interface NativeShapeProps {
  Polygon: BaseMapComponents['Polygon'];
  shape: Shape;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** Memoized, because on iOS any prop update moves a polygon to the top. */
export const NativeShape = memo(function NativeShape({
  Polygon,
  shape,
  fill,
  stroke,
  strokeWidth,
}: NativeShapeProps): ReactNode {
  const polygons = useMemo(
    () => decodePolygons(shape.path).map((rings) => rings.map((ring) => ring.map(unprojectPoint))),
    [shape],
  );
  return polygons.map(([outerRing, ...holes], index) => (
    <Polygon
      key={index}
      coordinates={outerRing!}
      holes={holes}
      fillColor={fill === NO_FILL ? fill : fill + FILL_ALPHA}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
      tappable={false}
    />
  ));
});

interface NativeMarkProps {
  Marker: BaseMapComponents['Marker'];
  point: Point;
  size: Size;
  onPress: (point: Point) => void;
  children: ReactNode;
}

/** Shows SVG `children` centred on `point`. They are captured once: change `key` to change them. */
export function NativeMark({ Marker, point, size: { width, height }, onPress, children }: NativeMarkProps): ReactNode {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isCaptured, setIsCaptured] = useState(false);
  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => setIsCaptured(true), MARKER_DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  // A marker consumes taps on Android, so it passes them on as a tap on its position.
  return (
    <Marker
      coordinate={unprojectPoint(point)}
      anchor={MARKER_ANCHOR}
      tracksViewChanges={!isCaptured}
      onPress={() => onPress(point)}
    >
      <View collapsable={false} style={{ width, height }} onLayout={() => setIsLaidOut(true)}>
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </Marker>
  );
}
