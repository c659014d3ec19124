import type { Position } from '@salname/dataset/geometry/locate';

import type { LocationPermission } from '@/services/location';

export const BUYUKORHAN_POSITION: Position = { latitude: 39.79, longitude: 28.9, accuracyMetres: 20 };

/** A device in Büyükorhan that grants permission. A test changes its fields. */
export function createFakeLocation() {
  const location = {
    isServiceEnabled: true,
    permission: 'granted' as LocationPermission,
    position: BUYUKORHAN_POSITION as Position | Promise<Position>,
    permissionRequestCount: 0,
    openedSettingsPages: [] as string[],
    isEnabled: async () => location.isServiceEnabled,
    async requestPermission() {
      location.permissionRequestCount++;
      return location.permission;
    },
    readPosition: async () => location.position,
    async openSettings(page: string) {
      location.openedSettingsPages.push(page);
    },
  };
  return location;
}
