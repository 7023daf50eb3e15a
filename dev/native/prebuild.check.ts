import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { findMatches } from './findMatches';
import { copyProject, runExpoTool } from './prebuild';

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const XCODE_PROJECT = 'ios/Napling.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Napling/Info.plist';

const projectDirectory = copyProject();

function readOutput(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function resolveModules(platform: 'apple' | 'android'): string {
  const args = ['resolve', '--json', '--platform', platform];
  return runExpoTool(projectDirectory, 'expo-modules-autolinking', args);
}

/** The permissions of the app's manifest and of each Expo module's, without the removed ones. */
function getAndroidPermissions(): string[] {
  const manifests = findMatches(resolveModules('android'), /"sourceDir":"(.+?)"/g)
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'))
    .concat(readOutput(ANDROID_MANIFEST))
    .join('');
  const removed = findMatches(manifests, /android:name="([^"]+)"[^>]*tools:node="remove"/g);
  const declared = findMatches(manifests, /<uses-permission\s+android:name="([^"]+)"/g);
  return [...new Set(declared)].filter((name) => !removed.includes(name)).sort();
}

before(() => runExpoTool(projectDirectory, 'expo', ['prebuild', '--no-install']));
after(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  test('has the app and the widget extension as its targets', () => {
    const identifiers = findMatches(readOutput(XCODE_PROJECT), /BUNDLE_IDENTIFIER = "?([\w.]+)/g);
    assert.deepEqual(new Set(identifiers), new Set(['app.napling', 'app.napling.widget']));
  });

  test('compiles the App Intents into the app', () => {
    assert.match(readOutput(XCODE_PROJECT), /SleepIntents\.swift in Sources/);
  });

  test('targets iOS 17, which the local module requires', () => {
    assert.match(readOutput('ios/Podfile.properties.json'), /"ios.deploymentTarget": "17.0"/);
  });

  test('links the local module', () => {
    assert.match(resolveModules('apple'), /"podName":"HandsFree"/);
  });

  for (const path of ['Napling/Napling', '.targets/NaplingWidget/generated']) {
    test(`has the App Group as the only entitlement of ${path}`, () => {
      assert.deepEqual(
        findMatches(readOutput(`ios/${path}.entitlements`), /<(?:key|string)>(.+?)</g),
        ['com.apple.security.application-groups', 'group.app.napling'],
      );
    });
  }

  test('gives the widget the storage code, with the same App Group', () => {
    assert.match(
      readOutput('targets/widget/generated/SharedStorage.swift'),
      /"group\.app\.napling"/,
    );
  });

  test('gives the widget every font and colour that it names', () => {
    const fonts = findMatches(readOutput('targets/widget/Info.plist'), /(\w+\.ttf)/g);
    const colors = findMatches(readOutput('targets/widget/Theme.swift'), /Color\("(\w+)"\)/g);
    const missingPaths = [
      ...fonts.map((name) => `generated/${name}`),
      ...colors.map((name) => `Assets.xcassets/${name}.colorset`),
    ].filter((path) => !existsSync(join(projectDirectory, 'targets/widget', path)));
    assert.deepEqual([fonts.length, colors.length, missingPaths], [3, 8, []]);
  });

  test('supports Live Activities', () => {
    assert.match(readOutput(INFO_PLIST), /NSSupportsLiveActivities<\/key>\s*<true/);
  });

  test('has processing as its only background mode', () => {
    assert.match(
      readOutput(INFO_PLIST),
      /Modes<\/key>\s*<array>\s*<string>processing<\/string>\s*<\/array>/,
    );
  });

  test('has no usage description but the one that release builds strip', () => {
    assert.deepEqual(findMatches(readOutput(INFO_PLIST), /(\w+)UsageDescription/g), [
      'NSLocalNetwork',
    ]);
  });

  test('includes the store in backups', () => {
    assert.match(readOutput(INFO_PLIST), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  });
});

describe('the Android project', () => {
  test('declares only the permissions that the app uses', () => {
    assert.deepEqual(getAndroidPermissions(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('links the local module and its package', () => {
    const classNames = findMatches(resolveModules('android'), /"app\.napling\.handsfree\.(\w+)"/g);
    assert.deepEqual(classNames.sort(), ['HandsFreeModule', 'HandsFreePackage']);
  });

  test('attaches the shortcuts to the launcher activity', () => {
    assert.match(readOutput(ANDROID_MANIFEST), /LAUNCHER.*"@xml\/shortcuts"\/>\s*<\/activity>/s);
  });

  test('has the shortcuts that VoiceCommandActivity accepts', () => {
    const activity = readOutput(
      'modules/hands-free/android/src/main/java/app/napling/handsfree/VoiceCommandActivity.kt',
    );
    const shortcuts = readOutput(`${ANDROID_RESOURCES}/xml/shortcuts.xml`);
    assert.deepEqual(findMatches(shortcuts, /shortcutId="(\w+)"/g), ['start_nap', 'start_night']);
    assert.deepEqual(findMatches(activity, /"(\w+)" to "/g), ['start_nap', 'start_night']);
  });

  test('points the App Action and both shortcuts at the app', () => {
    const shortcuts = readOutput(`${ANDROID_RESOURCES}/xml/shortcuts.xml`);
    assert.deepEqual(
      findMatches(shortcuts, /targetPackage="(.+?)"/g),
      Array(3).fill('app.napling'),
    );
  });

  test('declares the widget receiver that the update alarm names', () => {
    assert.match(readOutput(ANDROID_MANIFEST), /<receiver android:name="\.widget\.SleepWidget"/);
  });

  test("does not export the widget's pictures", () => {
    assert.match(
      readOutput(ANDROID_MANIFEST),
      /RNWidgetImageProvider"[^>]*android:exported="false"/,
    );
  });

  test("raises AsyncStorage's size limit", () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('backs up and transfers the store and nothing else', () => {
    const rulesPattern = /(?:fullBackupContent|dataExtractionRules)="@(.+?)"/g;
    const includedPaths = findMatches(readOutput(ANDROID_MANIFEST), rulesPattern).flatMap((name) =>
      findMatches(readOutput(`${ANDROID_RESOURCES}/${name}.xml`), /<include .*path="(.+?)"/g),
    );
    assert.deepEqual(includedPaths, ['RKStorage', 'RKStorage', 'RKStorage']);
  });

  test('links the listener that keeps the navigation bar on the theme', () => {
    assert.match(resolveModules('android'), /"app\.napling\.navigationbar\.NavigationBarPackage"/);
  });

  test("gives the system's dialogs an accent colour for each theme", () => {
    const values = ['values/styles', 'values/colors', 'values-night/colors'].flatMap((name) =>
      findMatches(readOutput(`${ANDROID_RESOURCES}/${name}.xml`), /"colorAccent">(.+?)</g),
    );
    assert.deepEqual(values, ['@color/colorAccent', '#6E58C9', '#B9A8F5']);
  });

  test('has a dark splash screen and window', () => {
    const colors = readOutput(`${ANDROID_RESOURCES}/values/colors.xml`);
    const pattern = /"(?:splashscreen_background|activityBackground)">(#\w+)/g;
    assert.deepEqual(findMatches(colors, pattern), ['#061427', '#061427']);
  });
});
