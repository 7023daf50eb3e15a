const { withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

/**
 * Copies plugins/android into the app's resources. Gradle fills no placeholder in a resource.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidResources = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const sourceDirectory = join(projectRoot, 'plugins/android');
      const paths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' });
      for (const path of paths.filter((name) => name.endsWith('.xml'))) {
        const xml = readFileSync(join(sourceDirectory, path), 'utf8');
        const outputPath = join(platformProjectRoot, 'app/src/main/res', path);
        mkdirSync(dirname(outputPath), { recursive: true });
        writeFileSync(outputPath, xml.replaceAll('${applicationId}', `${config.android?.package}`));
      }
      return modConfig;
    },
  ]);

module.exports = withAndroidResources;
