const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer may import the layers after it, and none before it. */
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'platform', 'model'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  // React Native's AbortSignal polyfill predates these.
  { property: 'throwIfAborted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/'] },
  ...expoConfig,
  {
    rules: {
      'import/order': ['error', { groups: ['builtin', 'external', 'parent', 'sibling'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    plugins: { '@typescript-eslint': require('@typescript-eslint/eslint-plugin') },
    languageOptions: {
      parser: require('@typescript-eslint/parser'),
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'window'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no outbound request.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './app'], from: ['./dev', './test', './bench'] },
            {
              target: ['./src/!(platform)/**', './src/*.tsx', './app/**'],
              from: './src/platform/native',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{store,services,model}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*'] },
      ],
    },
  },
];
