import appConfig from '../app.config.js';

// Native settings and their assets come from the root config, when a development build is compiled.
const { android, icon, locales, plugins, ...runtimeConfig } = appConfig;

export default {
  ...runtimeConfig,
  platforms: ['ios', 'android', 'web'],
  android: { package: android.package },
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
