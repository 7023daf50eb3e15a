const { readdirSync } = require('node:fs');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const THEME_DIRECTORY = '../../app/theme';

const { DARK_PALETTE, DIM_PALETTE, LIGHT_PALETTE } = tsx.require(
  `${THEME_DIRECTORY}/palettes.ts`,
  module.filename,
);

const getColor = (key, darkPalette = DARK_PALETTE) => ({
  light: LIGHT_PALETTE[key],
  dark: darkPalette[key],
});

const images = readdirSync(path.join(__dirname, THEME_DIRECTORY, 'widget')).map((fileName) => [
  path.parse(fileName).name,
  { '3x': `${THEME_DIRECTORY}/widget/${fileName}` },
]);

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'NaplingWidget',
  displayName: config.name,
  deploymentTarget: '17.0',
  entitlements: { ...config.ios.entitlements },
  images: Object.fromEntries(images),
  colors: {
    $accent: getColor('accentText'),
    $widgetBackground: getColor('skyTop'),
    skyTop: getColor('skyTop'),
    skyBottom: getColor('skyBottom'),
    dimSkyTop: getColor('skyTop', DIM_PALETTE),
    dimSkyBottom: getColor('skyBottom', DIM_PALETTE),
    foregroundText: getColor('foreground'),
    mutedText: getColor('muted'),
    accentText: getColor('accentText'),
    // A Live Activity is dark in both themes, because it is mostly seen in a dark room.
    activityBackground: DIM_PALETTE.skyBottom,
  },
});
