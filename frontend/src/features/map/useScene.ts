import type { Shape } from '@salname/dataset/geometry/assets';
import { type Point, projectCoordinates } from '@salname/dataset/geometry/projection';
import type { UnitType } from '@salname/dataset/records/units';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';

import type { Camera, Viewport } from './model/camera';
import { listLabelCandidates } from './model/labelCandidates';
import { placeLabels } from './model/labelPlacement';
import type { Layer } from './model/layers';
import { buildAreaGroups, buildOutlineGroups, type SceneInput } from './model/scene';
import { findShapeAtPoint, listDividedProvinceIds, selectVisibleShapes } from './model/visibleShapes';
import { type Atlas, useProvinceAssets, useUnits } from './queries';
import type { MapScene } from './renderers/rendererProps';
import { useLoadFailureToast } from './useLoadFailureToast';
import { useMapColors } from './useMapColors';
import type { MapController } from './useMapState';

interface SceneOptions {
  atlas: Atlas;
  controller: MapController;
  layer: Layer;
  camera: Camera;
  viewport: Viewport;
}

export function useScene({ atlas, controller: { selection, nearMe }, layer, camera, viewport }: SceneOptions): {
  scene: MapScene;
  level: UnitType;
  findShape: (point: Point) => Shape | undefined;
} {
  const colors = useMapColors();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { provinces } = atlas.country;

  const dividedIds = listDividedProvinceIds(provinces, selection?.province.id ?? null, camera, viewport);
  const provinceAssetsQuery = useProvinceAssets(dividedIds);
  const provinceAssets = provinceAssetsQuery.data;
  useLoadFailureToast(provinceAssetsQuery);
  const districts = useUnits('district', dividedIds.length > 0);
  const units = useMemo(
    () => new Map([...atlas.provinces, ...(districts ?? [])].map((unit) => [unit.id, unit])),
    [atlas, districts],
  );

  return useMemo(() => {
    const shapes = selectVisibleShapes(provinces, (districts && provinceAssets) ?? [], camera, viewport);
    const level = shapes.dividedProvinces.length > 0 ? 'district' : 'province';
    const input: SceneInput = { ...shapes, units, layer, level, selection, colors };
    const userPoint = nearMe && projectCoordinates(nearMe.position);
    const scene = {
      areaGroups: buildAreaGroups(input),
      outlineGroups: buildOutlineGroups(input),
      labels: placeLabels(listLabelCandidates(input, formatter, fontScale), camera, viewport, userPoint),
      userPoint,
    };
    return { scene, level, findShape: (point) => findShapeAtPoint(point, shapes) };
  }, [
    camera,
    colors,
    districts,
    fontScale,
    formatter,
    layer,
    nearMe,
    provinceAssets,
    provinces,
    selection,
    units,
    viewport,
  ]);
}
