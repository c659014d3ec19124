import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

import type { BaseMapService } from '../baseMap';

// Google Maps crashes on mount without a key. Apple Maps needs none.
const isAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const deviceBaseMap: BaseMapService = { components: isAvailable ? { MapView, Marker, Polygon } : null };
