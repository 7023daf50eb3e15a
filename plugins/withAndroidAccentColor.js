const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');
const tsx = require('tsx/cjs/api');

const { DARK_PALETTE, LIGHT_PALETTE } = tsx.require('../app/theme/palettes.ts', module.filename);

const createColorAction = (value) => (modConfig) => {
  AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: 'colorAccent', value });
  return modConfig;
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAccentStyle = (config) =>
  withAndroidStyles(config, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  });

/**
 * Colours Android's date and time dialogs and its text selection, which are teal by default.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidAccentColor = (config) =>
  withAndroidColorsNight(
    withAndroidColors(withAccentStyle(config), createColorAction(LIGHT_PALETTE.night)),
    createColorAction(DARK_PALETTE.night),
  );

module.exports = withAndroidAccentColor;
