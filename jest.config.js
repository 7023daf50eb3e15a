// Tests read wall-clock times in UTC unless their file selects another time zone.
process.env.TZ = 'UTC';

const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gluestack-ui',
  'nativewind',
  'uuid',
];

const sharedConfig = {
  roots: ['app', 'dev', 'test'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** `*.test.tsx` files render components or call Expo modules, once for each platform. */
const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setUpPlatform.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/jest/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
