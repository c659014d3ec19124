import { openSettings, sendIntent } from 'expo-linking';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import type { LocationService } from '../location';

export const deviceLocation: LocationService = {
  isEnabled: hasServicesEnabledAsync,
  async requestPermission() {
    const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },
  async readPosition() {
    // On Android only High uses GPS, the one source that works offline. The dialog would outlast the timeout.
    const accuracy = Platform.OS === 'android' ? Accuracy.High : Accuracy.Balanced;
    const { coords } = await getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });
    return { latitude: coords.latitude, longitude: coords.longitude, accuracyMetres: coords.accuracy };
  },
  // iOS has no public link to its Location Services page.
  openSettings: (page) =>
    page === 'locationServices' && Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};
