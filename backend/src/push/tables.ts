import type { DeviceRegistration } from '@salname/dataset/alerts';

export interface PushTables {
  devices: DeviceRegistration;
}
