const { env } = process;
const APP_ID = env.APP_ID || 'app.setward';
const BACKGROUND_COLOR = '#101014';
const NATIVE_LOCALES = ['en', 'es', 'fr', 'pt', 'zh-Hans', 'ja'];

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
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2B1B5A' },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: NATIVE_LOCALES }],
  ],
  extra: {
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
