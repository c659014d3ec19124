import type { BackdropAsset, CountryAsset } from '@salname/dataset/geometry/assets';
import { getBoundsCenter } from '@salname/dataset/geometry/bounds';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { AreaColors } from '../model/mapColors';
import { OVERSCAN } from '../model/visibleShapes';
import { useMapColors } from '../useMapColors';
import type { MapRendererProps } from './rendererProps';
import { PLANE_RESOLUTION, SvgCanvas } from './SvgCanvas';
import { useCameraGestures } from './useCameraGestures';

const OVERVIEW_WIDTH = 400;

interface AtlasProps {
  country: CountryAsset;
  backdrop: BackdropAsset;
}

/** The whole region, at a low resolution. It shows wherever a gesture outruns the sharp canvas. */
const Overview = memo(function Overview({ country, backdrop, colors }: AtlasProps & { colors: AreaColors }): ReactNode {
  const { left, top, right, bottom } = backdrop.bounds;
  const resolution = (right - left) / OVERVIEW_WIDTH;
  const items = country.provinces.map((shape) => ({ shape, fill: colors.fill }));
  const areaGroups = [{ name: 'overview', stroke: colors.stroke, strokeWidth: 0.15, items }];
  return (
    <SvgCanvas
      scene={{ areaGroups, outlineGroups: [], labels: [], userPoint: null }}
      backdrop={backdrop}
      camera={{ ...getBoundsCenter(backdrop.bounds), resolution }}
      size={{ width: OVERVIEW_WIDTH, height: Math.floor((bottom - top) / resolution) }}
    />
  );
});

/**
 * A gesture only transforms the plane. When the camera settles, the canvas is redrawn and moved on the plane in
 * one React commit, so no frame shows a new picture under an old transform.
 */
export function SvgMap({ country, backdrop, ...props }: MapRendererProps & AtlasProps): ReactNode {
  const { scene, size, camera } = props;
  const { land, muted, district } = useMapColors();
  const hasMutedAreas = scene.areaGroups.some(({ name, items }) => name === 'muted' && items.length > 0);
  const { liveCamera, gesture } = useCameraGestures(props);
  const planeStyle = useAnimatedStyle(() => {
    const { x, y, resolution } = liveCamera.get();
    return {
      transform: [
        { translateX: -x / resolution },
        { translateY: -y / resolution },
        { scale: PLANE_RESOLUTION / resolution },
      ],
    };
  });
  const canvasSize = { width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="svg-map" collapsable={false} style={[styles.map, { backgroundColor: land }]}>
        <Animated.View aria-hidden style={[styles.plane, planeStyle]}>
          <Overview country={country} backdrop={backdrop} colors={hasMutedAreas ? muted : district} />
          <SvgCanvas scene={scene} backdrop={backdrop} camera={camera} size={canvasSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  plane: { flex: 1, pointerEvents: 'none' },
});
