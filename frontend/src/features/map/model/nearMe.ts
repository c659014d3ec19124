import type { GeometryLoader } from '@salname/dataset/geometry/assets';
import { type DistrictMatch, locateDistrict, type Position } from '@salname/dataset/geometry/locate';

import type { LocationService } from '@/services/location';

export const POSITION_TIMEOUT_MS = 10_000;

export type LocationFailure = 'denied' | 'blocked' | 'disabled' | 'unavailable';

export interface NearMeMatch {
  match: DistrictMatch;
  position: Position;
}

export type NearMeResult = NearMeMatch | { failure: LocationFailure };

/** expo-location has no timeout for a single reading. A position that arrives late is dropped. */
function readPositionWithTimeout(location: LocationService): Promise<Position> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)), POSITION_TIMEOUT_MS);
  });
  return Promise.race([location.readPosition(), timeout]).finally(() => clearTimeout(timer));
}

/** Asks for permission, reads one position and finds its district. Never rejects. */
export async function findDistrictNearMe(
  location: LocationService,
  loadGeometry: GeometryLoader,
): Promise<NearMeResult> {
  try {
    // First, because iOS reports every permission as denied while location services are off.
    if (!(await location.isEnabled())) return { failure: 'disabled' };
    const permission = await location.requestPermission();
    if (permission !== 'granted') return { failure: permission };

    const position = await readPositionWithTimeout(location);
    return { position, match: await locateDistrict(position, loadGeometry) };
  } catch {
    return { failure: 'unavailable' };
  }
}
