/**
 * Converts between cameras and react-native-maps regions. A region describes the part of the view above
 * `bottomPadding`.
 */
import { projectCoordinates, UNITS_PER_DEGREE, unprojectPoint } from '@salname/dataset/geometry/projection';
import type { Region } from 'react-native-maps';

import type { Camera } from '../model/camera';

export interface NativeFrame {
  width: number;
  bottomPadding: number;
  /** Google Maps reports the mean of its edge latitudes, which lies south of the view's centre. */
  reportsMeanLatitude: boolean;
}

/** The region is a thin strip, so that both platforms take the zoom from its width alone. */
export function convertCameraToRegion({ x, y, resolution }: Camera, { width, bottomPadding }: NativeFrame): Region {
  const longitudeDelta = (width * resolution) / UNITS_PER_DEGREE;
  return {
    ...unprojectPoint({ x, y: y - (bottomPadding / 2) * resolution }),
    longitudeDelta,
    latitudeDelta: longitudeDelta / 100,
  };
}

export function convertRegionToCamera(
  region: Region,
  { width, bottomPadding, reportsMeanLatitude }: NativeFrame,
): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const resolution = (longitudeDelta * UNITS_PER_DEGREE) / width;
  const edgeOffset = reportsMeanLatitude ? latitudeDelta / 2 : 0;
  const north = projectCoordinates({ latitude: latitude + edgeOffset, longitude });
  const south = projectCoordinates({ latitude: latitude - edgeOffset, longitude });
  return { x: north.x, y: (north.y + south.y) / 2 + (bottomPadding / 2) * resolution, resolution };
}
