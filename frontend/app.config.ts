import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const APPLICATION_ID = 'app.salname.atlas';
const BRAND_COLOR = '#4F46E5';

const LOCATION_PURPOSES = {
  tr: 'Bulunduğunuz ilçeyi göstermek için konumunuz bir kez okunur; saklanmaz ve gönderilmez.',
  en: 'Your location is read once to show the district that you are in. It is never stored or sent.',
};

/** Permissions that the template or a library declares and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'USE_LOCATION_BUTTON',
  'WRITE_EXTERNAL_STORAGE',
];

/** The reasons that React Native, AsyncStorage and the Expo modules give for these APIs. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

// Expo sets NODE_ENV for `expo export` and for the bundling step of a native release build.
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`A release build needs EXPO_PUBLIC_API_URL set to the backend's https:// address; got "${apiUrl}"`);
}

const config: ExpoConfig = {
  name: 'Salname',
  slug: 'salname',
  version: '1.0.0',
  scheme: 'salname',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    tr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSES.tr } },
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSES.en } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      // iPhones stay upright; iPads rotate.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      // The push token and the random installId, stored only while alerts are on.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeDeviceID',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would give two phones one installId, and would copy searches to the cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 140,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#090E14' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSES.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: BRAND_COLOR,
        defaultChannel: 'alerts',
        sounds: ['./assets/sounds/salname_alert.wav'],
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  experiments: { typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

/** Firebase would otherwise request a push token at launch, before the user turns alerts on. */
const withoutFirebaseAutoInit: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });

export default withoutFirebaseAutoInit(config);
