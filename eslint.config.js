const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The layers that each layer may import, besides itself and `domain`. */
const LAYER_DEPENDENCIES = {
  app: ['screens'],
  screens: ['components', 'ui', 'hooks', 'application'],
  components: ['ui'],
  ui: [],
  hooks: ['application', 'ui'],
  application: ['database'],
  database: [],
  domain: [],
  infrastructure: ['application', 'database'],
};
const FRAMEWORK_FREE_LAYERS = ['domain', 'database', 'application'];

const NO_NETWORK = 'The app makes no network requests.';
const NOT_IN_HERMES = 'Hermes does not implement this API.';

function restrictImports(layer, allowedLayers) {
  const forbiddenLayers = Object.keys(LAYER_DEPENDENCIES).filter(
    (name) => ![layer, 'domain', ...allowedLayers].includes(name),
  );
  const patterns = [
    {
      regex: `^(@|\\.)/(${forbiddenLayers.join('|')})/`,
      message: `Layer "${layer}" must not import this layer; see docs/architecture.md.`,
    },
    { regex: '^(\\.\\./|@test/)', message: 'Import from src/ only, through the "@/" alias.' },
    { regex: '^(expo/fetch|expo-linking|node:.*)$', message: NO_NETWORK },
    {
      regex: '^(lucide-react-native|@expo-google-fonts/archivo|es-toolkit)$',
      allowTypeImports: true,
      message: 'Import a subpath: Metro bundles the whole index of this package.',
    },
  ];
  if (FRAMEWORK_FREE_LAYERS.includes(layer)) {
    patterns.push({
      regex: '^(@?react|@?expo|zustand$)',
      message: `Layer "${layer}" must not depend on React, React Native or Expo.`,
    });
  }
  const paths = [{ name: 'react-native', importNames: ['Linking'], message: NO_NETWORK }];
  if (layer !== 'components') {
    paths.push({
      name: 'react-native',
      importNames: [
        'Text',
        'TextInput',
        'Pressable',
        'TouchableOpacity',
        'Button',
        'Alert',
        'Modal',
      ],
      allowTypeImports: true,
      message: 'Use the themed, accessible component from src/components.',
    });
  }
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'expo-env.d.ts', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // tsc checks these, and the rules are slow because they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}', 'index.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map((name) => ({
          name,
          message: NO_NETWORK,
        })),
        ...['crypto', 'window', 'document', 'localStorage', 'Buffer'].map((name) => ({
          name,
          message: NOT_IN_HERMES,
        })),
        ...['global', 'globalThis'].map((name) => ({ name, message: 'Name the global directly.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: NO_NETWORK }),
        ),
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: NOT_IN_HERMES })),
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: NOT_IN_HERMES,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
        { property: 'localeCompare', message: 'Slow on Android; use buildSortKey.' },
      ],
    },
  },
  {
    files: ['src/*.tsx'],
    rules: restrictImports('root', ['screens', ...LAYER_DEPENDENCIES.screens]),
  },
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, allowedLayers]) => ({
    files: [`src/${layer}/**`],
    rules: restrictImports(layer, allowedLayers),
  })),
]);
