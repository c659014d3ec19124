import type { BackdropAsset, Region } from '@salname/dataset/geometry/assets';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { type Camera, convertToScreen, type Size } from '../model/camera';
import type { ShapeGroup } from '../model/scene';
import { filterRegionsInView } from '../model/visibleShapes';
import { useMapColors } from '../useMapColors';
import { LabelMark, UserDotMark } from './marks';
import type { MapScene } from './rendererProps';

/** Canvases are laid out on a plane of this resolution, which the live camera then transforms. */
export const PLANE_RESOLUTION = 100;

const MemoizedPath = memo(Path);

function RegionPaths({ regions, fill }: { regions: Region[]; fill: string }): ReactNode {
  return <MemoizedPath d={regions.map(({ path }) => path).join('')} fill={fill} />;
}

/** The stroke is set on the group, so that a zoom changes no path's props. Round joins are slow, so hairlines have none. */
function GroupPaths({ group, resolution }: { group: ShapeGroup; resolution: number }): ReactNode {
  return (
    <G
      stroke={group.stroke}
      strokeWidth={group.strokeWidth * resolution}
      strokeLinejoin={group.strokeWidth > 2 ? 'round' : 'bevel'}
    >
      {group.items.map(({ shape, fill }) => (
        <MemoizedPath key={shape.id} testID={`map-${group.name}-${shape.id}`} d={shape.path} fill={fill} />
      ))}
    </G>
  );
}

interface SvgCanvasProps {
  scene: MapScene;
  backdrop: BackdropAsset;
  camera: Camera;
  /** Android rasterizes an SVG into a bitmap of this size, so it must not grow with the zoom. */
  size: Size;
}

/** Draws `scene` as `camera` sees it, and puts the picture at its position on the plane. */
export function SvgCanvas({ scene, backdrop, camera, size }: SvgCanvasProps): ReactNode {
  const colors = useMapColors();
  const { resolution } = camera;
  const origin = convertToScreen({ x: 0, y: 0 }, camera, size);
  const { left, top, right, bottom } = backdrop.bounds;
  const placement = {
    ...size,
    marginLeft: -size.width / 2,
    marginTop: -size.height / 2,
    transform: [
      { translateX: camera.x / PLANE_RESOLUTION },
      { translateY: camera.y / PLANE_RESOLUTION },
      { scale: resolution / PLANE_RESOLUTION },
    ],
  };

  return (
    <View testID="map-canvas" style={[styles.canvas, placement]}>
      <Svg {...size}>
        <G transform={`translate(${origin.x} ${origin.y}) scale(${1 / resolution})`}>
          <Rect x={left} y={top} width={right - left} height={bottom - top} fill={colors.sea} />
          <RegionPaths regions={filterRegionsInView(backdrop.land, camera, size)} fill={colors.land} />
          {scene.areaGroups.map((group) => (
            <GroupPaths key={group.name} group={group} resolution={resolution} />
          ))}
          <RegionPaths regions={backdrop.lakes} fill={colors.sea} />
          {scene.outlineGroups.map((group) => (
            <GroupPaths key={group.name} group={group} resolution={resolution} />
          ))}
        </G>
        {scene.userPoint && <UserDotMark center={convertToScreen(scene.userPoint, camera, size)} />}
        {scene.labels.map((label) => (
          <LabelMark key={label.id} label={label} center={convertToScreen(label.point, camera, size)} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: '50%', top: '50%' },
});
