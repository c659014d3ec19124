import type { Bounds } from '@salname/dataset/geometry/bounds';
import { useMemo, useState } from 'react';

import { type Camera, type CameraLimits, fitCamera, type Viewport, zoomCamera } from './model/camera';
import { frameUnit, getCameraLimits, isNearCamera, revealPoint } from './model/framing';
import type { MapController } from './useMapState';

export interface CameraController {
  camera: Camera;
  targetCamera: Camera | null;
  limits: CameraLimits;
  settleCamera: (camera: Camera) => void;
  zoomBy: (scale: number) => void;
}

export function useCamera(
  { cameraRequest, selection, isSelectionLoaded, dispatch }: MapController,
  countryBounds: Bounds,
  viewport: Viewport,
): CameraController {
  const targetCamera = useMemo(() => {
    switch (cameraRequest?.kind) {
      case 'country':
        return fitCamera(countryBounds, viewport);
      case 'selection':
        return selection && isSelectionLoaded ? frameUnit(selection.shape, selection.province, viewport) : null;
      case 'reveal':
        return revealPoint(cameraRequest.point, cameraRequest.camera, viewport);
      case 'exact':
        return cameraRequest.camera;
      default:
        return null;
    }
  }, [cameraRequest, countryBounds, isSelectionLoaded, selection, viewport]);
  const [camera, setCamera] = useState(() => targetCamera ?? fitCamera(countryBounds, viewport));
  const limits = useMemo(() => getCameraLimits(countryBounds, viewport), [countryBounds, viewport]);

  return {
    camera,
    targetCamera,
    limits,
    settleCamera(settledCamera) {
      setCamera(settledCamera);
      if (targetCamera && !isNearCamera(settledCamera, targetCamera))
        dispatch({ type: 'releaseCamera', request: cameraRequest });
    },
    zoomBy(scale) {
      const start = targetCamera ?? camera;
      dispatch({ type: 'requestCamera', request: { kind: 'exact', camera: zoomCamera(start, scale, start, limits) } });
    },
  };
}
