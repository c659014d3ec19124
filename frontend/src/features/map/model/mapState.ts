import type { Point } from '@salname/dataset/geometry/projection';

import type { Camera } from './camera';
import type { CameraRequest } from './framing';
import type { LocationFailure, NearMeMatch, NearMeResult } from './nearMe';

export interface MapState {
  selectedId: string | null;
  /** Null after a gesture, when the camera is the user's. */
  cameraRequest: CameraRequest | null;
  /** Held only while its district is selected. */
  nearMe: NearMeMatch | null;
  locationFailure: LocationFailure | null;
}

export type MapAction =
  | { type: 'frameUnit'; unitId: string }
  | { type: 'pressDistrict'; unitId: string; point: Point; camera: Camera }
  | { type: 'clearSelection' }
  | { type: 'reset' }
  | { type: 'requestCamera'; request: CameraRequest }
  | { type: 'releaseCamera'; request: CameraRequest | null }
  | { type: 'finishNearMe'; result: NearMeResult }
  | { type: 'dismissFailure' };

export const INITIAL_MAP_STATE: MapState = {
  selectedId: null,
  cameraRequest: { kind: 'country' },
  nearMe: null,
  locationFailure: null,
};

export function reduceMapState(state: MapState, action: MapAction): MapState {
  switch (action.type) {
    case 'frameUnit':
      return { ...INITIAL_MAP_STATE, selectedId: action.unitId, cameraRequest: { kind: 'selection' } };
    case 'pressDistrict': {
      const { unitId, point, camera } = action;
      if (unitId === state.selectedId) return state;
      return { ...INITIAL_MAP_STATE, selectedId: unitId, cameraRequest: { kind: 'reveal', point, camera } };
    }
    case 'clearSelection':
      return { ...INITIAL_MAP_STATE, cameraRequest: state.selectedId === null ? state.cameraRequest : null };
    case 'reset':
      return INITIAL_MAP_STATE;
    case 'requestCamera':
      return { ...state, cameraRequest: action.request };
    case 'releaseCamera':
      // A gesture that began before the current request must not cancel it.
      return action.request === state.cameraRequest ? { ...state, cameraRequest: null } : state;
    case 'finishNearMe': {
      const { result } = action;
      if ('failure' in result) return { ...state, locationFailure: result.failure };
      return { ...reduceMapState(state, { type: 'frameUnit', unitId: result.match.districtId }), nearMe: result };
    }
    case 'dismissFailure':
      return { ...state, locationFailure: null };
  }
}

/** One step out: from a message, from a district to its province, then to the country. Null at the country. */
export function getBackAction({ selectedId, locationFailure }: MapState, provinceId: string | null): MapAction | null {
  if (locationFailure) return { type: 'dismissFailure' };
  if (selectedId === null) return null;
  return provinceId && provinceId !== selectedId ? { type: 'frameUnit', unitId: provinceId } : { type: 'reset' };
}
