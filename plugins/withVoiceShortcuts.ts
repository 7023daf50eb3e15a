import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
} from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Siri finds App Shortcuts only in the app's own target, not in a pod. */
const withAppIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'SleepIntents.swift',
    contents: readFileSync(join(__dirname, 'ios/SleepIntents.swift'), 'utf8'),
    overwrite: true,
  });

const withAndroidShortcuts: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return modConfig;
  });

const withVoiceShortcuts: ConfigPlugin = (config) => withAndroidShortcuts(withAppIntents(config));

export default withVoiceShortcuts;
