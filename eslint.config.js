import javascript from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

// A feature imports only from the layers listed before its own.
const FEATURE_LAYERS = [
  ['auth', 'catalog'],
  ['premium', 'favorites', 'watchlist', 'alerts'],
  ['routes', 'community'],
  ['journeys'],
  ['map', 'locations', 'shows', 'profile', 'settings', 'admin', 'onboarding'],
];
const TEST_FILES = ['**/*.test.js', '**/*.spec.js', '**/testing/**'];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()].map((name) => `./${name}`),
  })),
);

export default [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'screenshots/'] },
  javascript.configs.recommended,
  // The Flow and TypeScript blocks of the preset do not apply to plain JavaScript.
  ...reactNativeConfig.filter((config) => !config.files),
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals.node,
    },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules', '\\.(svg|json|png|ttf|css)$'] },
    rules: {
      'import/first': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'max-lines': ['error', 300],
      'max-depth': ['error', 4],
      'no-bitwise': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['index.js', 'src/**', 'functions/**', 'scripts/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...featureZones,
            { target: ['./index.js', './src', './functions', './scripts'], from: './dev' },
            { target: './src/!(adapters)/**', from: './src/adapters' },
            {
              target: ['./src/ui', './src/sync', './src/media', './src/i18n', './src/core'],
              from: './src/features',
            },
            { target: './functions/domain', from: ['./functions/src', './src'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      // The browser and Jest accept text outside <Text>, but a phone does not.
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
  },
  {
    files: ['{src,functions,scripts}/**/testing/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
  },
  { files: ['dev/**', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['src/**/*.test.js', 'src/**/testing/**'], languageOptions: { globals: globals.jest } },
];
