const { withDangerousMod } = require('expo/config-plugins');
const { cpSync, rmSync } = require('node:fs');
const { basename, join } = require('node:path');

const FONT_PATHS = [
  'fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  'nunito/600SemiBold/Nunito_600SemiBold.ttf',
  'nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
].map((path) => `node_modules/@expo-google-fonts/${path}`);

/**
 * The iOS widget extension links no pod, so it gets a copy of the shared Swift and of the fonts.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withWidgetSources = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = join(projectRoot, 'targets/widget/generated');
      rmSync(outputDirectory, { recursive: true, force: true });
      cpSync(join(projectRoot, 'modules/hands-free/ios/shared'), outputDirectory, {
        recursive: true,
      });
      for (const path of FONT_PATHS) {
        cpSync(join(projectRoot, path), join(outputDirectory, basename(path)));
      }
      return modConfig;
    },
  ]);

module.exports = withWidgetSources;
