import permissionTexts from './config/permissionTexts.json' with { type: 'json' };

const { env } = process;
const APP_ID = env.APP_ID || 'app.setward';
const BACKGROUND_COLOR = '#101014';

function toNativeLocale([locale, { foregroundLocation, backgroundLocation, photos }]) {
  const ios = {
    NSLocationWhenInUseUsageDescription: foregroundLocation,
    NSLocationAlwaysAndWhenInUseUsageDescription: backgroundLocation,
    NSPhotoLibraryUsageDescription: photos,
  };
  return [locale, { ios }];
}

export default {
  name: 'Setward',
  slug: 'setward',
  version: '1.0.0',
  scheme: 'setward',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(Object.entries(permissionTexts).map(toNativeLocale)),
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    // A backup would copy the sign-in and the per-device alert state to another phone.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2B1B5A' },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.foregroundLocation,
        locationAlwaysAndWhenInUsePermission: permissionTexts.en.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF5A5F' }],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    ['@sentry/react-native/expo', { organization: env.SENTRY_ORG, project: env.SENTRY_PROJECT }],
    'expo-iap',
    './config/withAsyncStorageSize.cjs',
  ],
  extra: {
    eas: { projectId: env.EAS_PROJECT_ID },
    settings: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      publicBaseUrl: env.PUBLIC_BASE_URL,
      contactEmail: env.CONTACT_EMAIL,
      premiumProductId: env.PREMIUM_PRODUCT_ID || undefined,
      appleServicesId: env.APPLE_SERVICES_ID || undefined,
      sentryDsn: env.SENTRY_DSN || undefined,
    },
  },
};
