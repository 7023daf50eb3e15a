const { AndroidConfig, IOSConfig, withAndroidManifest } = require('expo/config-plugins');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

/**
 * Siri finds App Shortcuts only in the app's own target, not in a pod.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAppIntents = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'SleepIntents.swift',
    contents: readFileSync(join(__dirname, 'ios/SleepIntents.swift'), 'utf8'),
    overwrite: true,
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidShortcuts = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return modConfig;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withVoiceShortcuts = (config) => withAndroidShortcuts(withAppIntents(config));

module.exports = withVoiceShortcuts;
