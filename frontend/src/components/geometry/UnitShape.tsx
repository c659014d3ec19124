import type { Shape } from '@salname/dataset/geometry/assets';
import { expandBounds, mergeBounds } from '@salname/dataset/geometry/bounds';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useGeometry, useUnitGeometry } from '@/hooks/useGeometry';

import { formatViewBox } from './viewBox';

const FILL_COLOR = 'rgba(129,140,248,0.68)';
const STROKE_COLOR = '#C7D2FE';

interface Size {
  width: number;
  height: number;
}

function Shapes({ shapes, strokeWidth, width, height }: Size & { shapes: Shape[]; strokeWidth: number }): ReactNode {
  const bounds = mergeBounds(shapes.map((shape) => shape.bounds));
  const unitsPerPoint = Math.max((bounds.right - bounds.left) / width, (bounds.bottom - bounds.top) / height);
  return (
    <Svg testID="unit-shape" width={width} height={height} viewBox={formatViewBox(expandBounds(bounds, unitsPerPoint))}>
      <Path
        d={shapes.map(({ path }) => path).join('')}
        fill={FILL_COLOR}
        stroke={STROKE_COLOR}
        strokeWidth={strokeWidth * unitsPerPoint}
        strokeLinejoin="bevel"
      />
    </Svg>
  );
}

function CountryShapes(size: Size): ReactNode {
  const country = useGeometry('country').data;
  return country && <Shapes shapes={country.provinces} strokeWidth={0.35} {...size} />;
}

function UnitShapes({ unitId, ...size }: Size & { unitId: string }): ReactNode {
  const geometry = useUnitGeometry(unitId).data;
  if (!geometry) return null;
  const isProvince = geometry.shape === geometry.province;
  return (
    <Shapes shapes={isProvince ? geometry.districts : [geometry.shape]} strokeWidth={isProvince ? 0.5 : 1} {...size} />
  );
}

/** For the dark header card. A null `unitId` is the whole country. A unit without geometry leaves the space empty. */
export function UnitShape({ unitId, ...size }: Size & { unitId: string | null }): ReactNode {
  return (
    <View aria-hidden style={size}>
      {unitId === null ? <CountryShapes {...size} /> : <UnitShapes unitId={unitId} {...size} />}
    </View>
  );
}
