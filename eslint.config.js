const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories of app/, top to bottom. A layer imports only from itself and those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['context', 'hooks'],
  ['runtime'],
  ['notifications', 'widgets', 'voice'],
  ['store'],
  ['sync', 'api'],
  ['reports', 'import', 'backup'],
  ['storage'],
  ['services'],
  ['theme', 'text'],
  ['domain'],
];

const getLayerPaths = (directories) => directories.map((directory) => `./app/${directory}`);

const importZones = [
  { target: ['./app', './index.ts'], from: ['./dev', './test'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPaths(layer),
    from: getLayerPaths(LAYERS.slice(0, index + 1).flat()),
  })),
];

const TEST_FILES = ['**/__tests__/**', '**/*.test.*', '**/*.spec.*'];

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '.cache', '**/dist', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      // Metro bundles everything that a package root re-exports.
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: "Import by subpath, such as 'date-fns/format'." },
        { name: '@expo/vector-icons', message: 'Use the Icon component.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
]);
