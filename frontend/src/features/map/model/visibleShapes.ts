/** The level of detail: which provinces are drawn whole, and which as their districts. */
import type { ProvinceAsset, Region, Shape } from '@salname/dataset/geometry/assets';
import { doBoundsIntersect, expandBounds } from '@salname/dataset/geometry/bounds';
import { findRegionAtPoint } from '@salname/dataset/geometry/hitTest';
import type { Point } from '@salname/dataset/geometry/projection';

import { type Camera, getVisibleBounds, getZoom, type Size } from './camera';

const DISTRICT_ZOOM = 8;
/** Screen points drawn beyond each edge, so that a short pan reveals a finished map. */
export const OVERSCAN = 80;

export interface VisibleShapes {
  wholeProvinces: Shape[];
  dividedProvinces: ProvinceAsset[];
}

export function isDistrictZoom(camera: Camera): boolean {
  return getZoom(camera) > DISTRICT_ZOOM;
}

export function filterRegionsInView<Item extends Region>(regions: Item[], camera: Camera, size: Size): Item[] {
  const drawnBounds = expandBounds(getVisibleBounds(camera, size), OVERSCAN * camera.resolution);
  return regions.filter(({ bounds }) => doBoundsIntersect(bounds, drawnBounds));
}

/** The provinces whose districts should be loaded. */
export function listDividedProvinceIds(
  provinces: Shape[],
  focusProvinceId: string | null,
  camera: Camera,
  size: Size,
): string[] {
  if (isDistrictZoom(camera)) return filterRegionsInView(provinces, camera, size).map(({ id }) => id);
  return focusProvinceId ? [focusProvinceId] : [];
}

/** A province stays whole until its asset is among `provinceAssets`. */
export function selectVisibleShapes(
  provinces: Shape[],
  provinceAssets: ProvinceAsset[],
  camera: Camera,
  size: Size,
): VisibleShapes {
  const dividedIds = new Set(provinceAssets.map(({ province }) => province.id));
  return {
    wholeProvinces: filterRegionsInView(provinces, camera, size).filter(({ id }) => !dividedIds.has(id)),
    dividedProvinces: provinceAssets.map(({ province, districts }) => ({
      province,
      districts: filterRegionsInView(districts, camera, size),
    })),
  };
}

export function findShapeAtPoint(point: Point, { wholeProvinces, dividedProvinces }: VisibleShapes): Shape | undefined {
  return findRegionAtPoint(point, [...dividedProvinces.flatMap(({ districts }) => districts), ...wholeProvinces]);
}
