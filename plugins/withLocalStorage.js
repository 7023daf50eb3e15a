const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
} = require('expo/config-plugins');

/** AsyncStorage's default limit on Android is 6 MB. */
const DATABASE_SIZE_MB = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withDatabaseSize = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidBackup = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withIosBackup = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });

/**
 * Makes room for years of history, and lets it move to a new phone with the system's backup.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLocalStorage = (config) => withIosBackup(withAndroidBackup(withDatabaseSize(config)));

module.exports = withLocalStorage;
