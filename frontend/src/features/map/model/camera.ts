import { type Bounds, getBoundsCenter } from '@salname/dataset/geometry/bounds';
import { type Point, UNITS_PER_DEGREE } from '@salname/dataset/geometry/projection';

/** The map position at the centre of the view. */
export interface Camera extends Point {
  /** Map units for each screen point. */
  resolution: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The map view, with the heights that controls cover at its top and bottom. */
export interface Viewport extends Size {
  topInset: number;
  bottomInset: number;
}

export interface CameraLimits {
  centerBounds: Bounds;
  minResolution: number;
  maxResolution: number;
}

const RESOLUTION_AT_ZOOM_ZERO = (360 * UNITS_PER_DEGREE) / 256;
const FRAME_PADDING = 12;
/** What a frame may use even when the controls of a small window leave less. */
const MIN_FRAME_HEIGHT = 96;

/** The zoom level of web maps: the world is 256 × 2^zoom points wide. */
export function getZoom({ resolution }: Camera): number {
  return Math.log2(RESOLUTION_AT_ZOOM_ZERO / resolution);
}

export function getResolution(zoom: number): number {
  return RESOLUTION_AT_ZOOM_ZERO / 2 ** zoom;
}

export function convertToScreen(point: Point, camera: Camera, size: Size): Point {
  return {
    x: size.width / 2 + (point.x - camera.x) / camera.resolution,
    y: size.height / 2 + (point.y - camera.y) / camera.resolution,
  };
}

export function convertToMap(screenPoint: Point, camera: Camera, size: Size): Point {
  'worklet';
  return {
    x: camera.x + (screenPoint.x - size.width / 2) * camera.resolution,
    y: camera.y + (screenPoint.y - size.height / 2) * camera.resolution,
  };
}

export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const topLeft = convertToMap({ x: 0, y: 0 }, camera, size);
  const bottomRight = convertToMap({ x: size.width, y: size.height }, camera, size);
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** Puts `point` in the middle of the area that the controls leave free. */
export function centerCamera(point: Point, resolution: number, { topInset, bottomInset }: Viewport): Camera {
  return { x: point.x, y: point.y + ((bottomInset - topInset) / 2) * resolution, resolution };
}

export function fitCamera(bounds: Bounds, viewport: Viewport): Camera {
  const freeHeight = viewport.height - viewport.topInset - viewport.bottomInset;
  const resolution = Math.max(
    (bounds.right - bounds.left) / (viewport.width - 2 * FRAME_PADDING),
    (bounds.bottom - bounds.top) / Math.max(freeHeight - 2 * FRAME_PADDING, MIN_FRAME_HEIGHT),
  );
  return centerCamera(getBoundsCenter(bounds), resolution, viewport);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the map with a finger that travelled `offset` screen points. */
export function panCamera(camera: Camera, offset: Point, { centerBounds }: CameraLimits): Camera {
  'worklet';
  return {
    x: clampValue(camera.x - offset.x * camera.resolution, centerBounds.left, centerBounds.right),
    y: clampValue(camera.y - offset.y * camera.resolution, centerBounds.top, centerBounds.bottom),
    resolution: camera.resolution,
  };
}

/** Magnifies by `scale` and keeps the map position `anchor` where it is on screen. */
export function zoomCamera(camera: Camera, scale: number, anchor: Point, limits: CameraLimits): Camera {
  'worklet';
  // A framed camera can already be past the limit, and must not jump back to it.
  const maxResolution = Math.max(limits.maxResolution, camera.resolution);
  const resolution = clampValue(camera.resolution / scale, limits.minResolution, maxResolution);
  const ratio = resolution / camera.resolution;
  const zoomed = {
    x: anchor.x + (camera.x - anchor.x) * ratio,
    y: anchor.y + (camera.y - anchor.y) * ratio,
    resolution,
  };
  return panCamera(zoomed, { x: 0, y: 0 }, limits);
}

export function clampCamera(camera: Camera, limits: CameraLimits): Camera {
  const resolution = clampValue(camera.resolution, limits.minResolution, limits.maxResolution);
  return panCamera({ ...camera, resolution }, { x: 0, y: 0 }, limits);
}
