const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Cargo's build directory holds gigabytes that Metro would otherwise crawl and watch.
config.resolver.blockList = [config.resolver.blockList, /(^|\/)server\/target(\/|$)/].flat();

module.exports = withNativeWind(config, {
  input: './app/theme/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
