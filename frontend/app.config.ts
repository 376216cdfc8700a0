import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND_COLOR = '#0B5C56';

/**
 * The app never requests the motion or photo library permission. App Store Connect rejects a build without
 * their texts (ITMS-90683), because expo-location and expo-image-picker link those APIs.
 */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Stammweg uses the camera to add photos of piles, loads and roads to an order.',
    NSLocationWhenInUseUsageDescription:
      'Stammweg uses your location to record where piles and photos are, and to show how far away a pickup is.',
    NSMotionUsageDescription: 'Stammweg does not use your motion and fitness data.',
    NSPhotoLibraryUsageDescription: 'Stammweg does not use your photo library.',
  },
  de: {
    NSCameraUsageDescription:
      'Stammweg nutzt die Kamera, um einem Auftrag Fotos von Poltern, Fuhren und Wegen hinzuzufügen.',
    NSLocationWhenInUseUsageDescription:
      'Stammweg nutzt Ihren Standort, um Polter und Fotos zu verorten und die Entfernung zum Ladeort anzuzeigen.',
    NSMotionUsageDescription: 'Stammweg nutzt Ihre Bewegungs- und Fitnessdaten nicht.',
    NSPhotoLibraryUsageDescription: 'Stammweg nutzt Ihre Fotomediathek nicht.',
  },
};

const applicationId = process.env.APPLICATION_ID || 'app.stammweg';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const hubUrl = process.env.EXPO_PUBLIC_HUB_URL;
const usesCleartextHub = Boolean(hubUrl && !hubUrl.startsWith('https://'));

// The Expo CLI sets NODE_ENV to "production" when it bundles a release.
if (usesCleartextHub && process.env.NODE_ENV === 'production') {
  throw new Error(`EXPO_PUBLIC_HUB_URL must start with https:// in a release build, but is "${hubUrl}"`);
}

const config: ExpoConfig = {
  name: 'Stammweg',
  slug: 'stammweg',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: usesCleartextHub },
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // Before Android 10 (API 29), expo-image-picker opens the camera only with the storage permission.
        android: { minSdkVersion: 29, usesCleartextTraffic: false },
        // Without the scene life cycle, an app built with the iOS 27 SDK is terminated at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    // Its backup rules keep files and databases out of a transfer to a new device, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'react-native-maps',
      {
        // Google Maps crashes on Android if the manifest has no key. With an invalid key it only stays blank.
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY || 'not-set',
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
    './plugins/with-ios-backup-exclusion',
    './plugins/with-required-hub-url',
  ],
};

export default config;
