const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import the layers after it, never the ones before it. */
const LAYERS = [
  ['dev', 'benchmarks', 'e2e', '__tests__'],
  ['app', 'index.ts'],
  ['components'],
  ['hooks'],
  ['store', 'contexts'],
  ['services', 'utils'],
  ['domain', 'constants', 'locales'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: app, components, hooks, store, services, domain.',
}));

/** Metro does not tree-shake, so each of these index modules adds megabytes to the bundle. */
const BARREL_MODULES = [
  'lucide-react-native',
  'victory-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/noto-sans-jp',
  '@expo-google-fonts/geist',
  '@expo-google-fonts/bricolage-grotesque',
];

const METHODS_MISSING_IN_HERMES = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'groupBy',
  'normalize',
  'formatToParts',
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'services/api/generated.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // These parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: BARREL_MODULES.map((name) => ({ name, allowTypeImports: true })) },
      ],
    },
  },
  {
    files: ['{app,components,hooks,store,contexts,services,domain,constants,locales,utils}/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((property) => ({
          property,
          message: 'Hermes does not provide it on every platform.',
        })),
      ],
    },
  },
  {
    files: ['{app,components,hooks,store,services,domain,utils}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  prettierConfig,
]);
