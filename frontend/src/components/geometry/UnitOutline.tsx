import { THUMBNAIL_SIZE } from '@salname/dataset/geometry/assets';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useGeometry } from '@/hooks/useGeometry';

import { Icon } from '../Icon';

/** A unit's silhouette, or a pin for a unit without geometry. */
export function UnitOutline({ unitId, size, color }: { unitId: string; size: number; color: string }): ReactNode {
  const thumbnails = useGeometry('thumbnails');
  const path = thumbnails.data?.[unitId];
  if (!path && !thumbnails.isPending) return <Icon name="location" size={size * 0.75} color={color} />;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {path && (
        <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
          <Path d={path} fill={color} />
        </Svg>
      )}
    </View>
  );
}
