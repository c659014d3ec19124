import type { Position } from '@salname/dataset/geometry/locate';

/** `blocked` is a refusal after which the system no longer asks. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface LocationService {
  /** Whether location services are on for the whole device. */
  isEnabled(): Promise<boolean>;
  requestPermission(): Promise<LocationPermission>;
  /** One reading, with no timeout. */
  readPosition(): Promise<Position>;
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
}
