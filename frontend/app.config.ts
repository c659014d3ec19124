import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Salname',
  slug: 'salname',
  scheme: 'salname',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};

export default config;
