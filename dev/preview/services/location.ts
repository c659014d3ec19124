import type { LocationService } from '@/services/location';

function readBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));
}

export const previewLocation: LocationService = {
  isEnabled: async () => 'geolocation' in navigator,
  async requestPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'prompt') return state;
    // A browser asks for permission only when a position is requested.
    return readBrowserPosition().then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
  },
  async readPosition() {
    const { coords } = await readBrowserPosition();
    return { latitude: coords.latitude, longitude: coords.longitude, accuracyMetres: coords.accuracy };
  },
  openSettings: async () => window.alert("A phone opens its settings here. In a browser, use the site's permissions."),
};
