/** Packages that are published as ES modules or with JSX, which Babel must transform for Jest. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'lucide',
  'make-plural',
  'victory',
  'd3-',
  'internmap',
  'delaun',
  'robust-predicates',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
