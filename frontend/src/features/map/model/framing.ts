import type { Shape } from '@salname/dataset/geometry/assets';
import { type Bounds, expandBounds, getBoundsCenter, getLongestSide } from '@salname/dataset/geometry/bounds';
import { type Point, UNITS_PER_DEGREE } from '@salname/dataset/geometry/projection';

import {
  type Camera,
  type CameraLimits,
  centerCamera,
  clampValue,
  convertToScreen,
  fitCamera,
  getResolution,
  getZoom,
  type Viewport,
} from './camera';

/** What the camera should show. It is followed through layout changes until a gesture moves the map. */
export type CameraRequest =
  | { kind: 'country' }
  | { kind: 'selection' }
  | { kind: 'reveal'; point: Point; camera: Camera }
  | { kind: 'exact'; camera: Camera };

const MAX_ZOOM = 13;
const ZOOM_OUT_ALLOWANCE = 1.1;
const PAN_MARGIN = 2 * UNITS_PER_DEGREE;
/** A district smaller than this, in screen points, is framed alone rather than with its province. */
const MIN_DISTRICT_SIZE = 44;
const FRAMED_DISTRICT_SIZE = 110;
const REVEAL_MARGIN = 40;

export function getCameraLimits(countryBounds: Bounds, viewport: Viewport): CameraLimits {
  return {
    centerBounds: expandBounds(countryBounds, PAN_MARGIN),
    minResolution: getResolution(MAX_ZOOM),
    maxResolution: fitCamera(countryBounds, viewport).resolution * ZOOM_OUT_ALLOWANCE,
  };
}

export function frameUnit(shape: Shape, province: Shape, viewport: Viewport): Camera {
  const provinceCamera = fitCamera(province.bounds, viewport);
  const longestSide = getLongestSide(shape.bounds);
  if (longestSide / provinceCamera.resolution >= MIN_DISTRICT_SIZE) return provinceCamera;
  const resolution = Math.max(longestSide / FRAMED_DISTRICT_SIZE, getResolution(MAX_ZOOM));
  return centerCamera(getBoundsCenter(shape.bounds), resolution, viewport);
}

/** Pans as little as is needed to bring `point` out from under the controls. */
export function revealPoint(point: Point, camera: Camera, viewport: Viewport): Camera {
  const { y } = convertToScreen(point, camera, viewport);
  const revealedY = clampValue(y, viewport.topInset, viewport.height - viewport.bottomInset - REVEAL_MARGIN);
  return { ...camera, y: camera.y + (y - revealedY) * camera.resolution };
}

/** Allows for the rounding of a native map, which never lands exactly on a requested region. */
export function isNearCamera(first: Camera, second: Camera): boolean {
  const screenDistance = Math.hypot(first.x - second.x, first.y - second.y) / first.resolution;
  return screenDistance < 8 && Math.abs(getZoom(first) - getZoom(second)) < 0.05;
}
