const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['app', 'node_modules'].map((name) => path.resolve(__dirname, '..', name));

module.exports = withNativeWind(config, {
  input: '../app/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
