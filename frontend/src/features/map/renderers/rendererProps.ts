import type { Point } from '@salname/dataset/geometry/projection';

import type { Camera, CameraLimits, Size } from '../model/camera';
import type { Label } from '../model/labelPlacement';
import type { ShapeGroup } from '../model/scene';

export const CAMERA_ANIMATION_MS = 450;

export interface MapScene {
  areaGroups: ShapeGroup[];
  outlineGroups: ShapeGroup[];
  labels: Label[];
  userPoint: Point | null;
}

export interface MapRendererProps {
  scene: MapScene;
  size: Size;
  /** Where the camera last came to rest. A renderer starts there. */
  camera: Camera;
  /** The renderer animates to each new value. */
  targetCamera: Camera | null;
  limits: CameraLimits;
  /** Called when a gesture or an animation ends, never during one. */
  onCameraSettle: (camera: Camera) => void;
  onPress: (point: Point) => void;
}
