const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each layer may import only the layers after it. */
const LAYERS = ['screens', 'features', 'store', 'storage', 'domain'];
const SHARED_DIRECTORIES = ['components', 'theme', 'i18n', 'services'];

const IMPORT_ZONES = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: './src/domain', from: './src', except: ['./domain'] },
  {
    target: ['./src/store', './src/storage'],
    from: ['./src/components', './src/navigation', './src/theme'],
  },
  {
    target: SHARED_DIRECTORIES.map((directory) => `./src/${directory}`),
    from: ['./src/screens', './src/features', './src/store', './src/navigation'],
  },
];

const RESTRICTED_PACKAGES = [
  { name: 'luxon', message: 'Import src/domain/dates/zonedTime.ts instead.' },
  {
    name: 'lucide-react-native',
    message: 'Import single icons: lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  {
    name: 'react-native',
    importNames: ['Alert', 'LayoutAnimation'],
    message: 'Use the themed dialogs, and animate single views.',
  },
];

const PLATFORM_PACKAGES = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@react-*/*'],
  message: 'src/domain must not depend on React, React Native or Expo.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

const LOCAL_DATE_SYNTAX = [
  'CallExpression > MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String|to(Date|Time)String)$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
].map((selector) => ({
  selector,
  message: 'Local Date methods keep the old UTC offset after a time zone change on Hermes.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }],
      'no-restricted-globals': [
        'error',
        'crypto',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...LOCAL_DATE_SYNTAX],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [PLATFORM_PACKAGES] }] },
  },
  {
    files: ['dev/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['Root$'] }] },
  },
  {
    files: ['src/domain/dates/zonedTime.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': 'off' },
  },
]);
