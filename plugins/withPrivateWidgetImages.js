const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROVIDER_ATTRIBUTES = {
  'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
  'android:authorities': '${applicationId}.rnwidget.imageprovider',
  'android:exported': 'false',
  'android:grantUriPermissions': 'true',
  'tools:replace': 'android:exported',
};

/**
 * react-native-android-widget lets every app read the widget's picture, which shows the baby's name
 * and sleep. This closes its provider, and WidgetImages.kt opens it to launchers only.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withPrivateWidgetImages = (config) =>
  withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults), {
      provider: [{ $: PROVIDER_ATTRIBUTES }],
    });
    return modConfig;
  });

module.exports = withPrivateWidgetImages;
