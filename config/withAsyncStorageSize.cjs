const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Saved pages are never evicted, so they can outgrow Android's default limit of 6 MB.
const DATABASE_SIZE_MB = '100';

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return config;
  });
};
