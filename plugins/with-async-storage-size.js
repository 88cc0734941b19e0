const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** An upper limit, not an allocation. Android's default of 6 MB holds the records of only a few dozen large forms. */
const MAX_DATABASE_SIZE_MB = 1024;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
