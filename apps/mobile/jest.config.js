const preset = require('@react-native/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus',
  '@iternio',
  '@nodable',
  '(dom|html)[^/]*',
  'entities',
  'jose',
  'p-limit',
  'sql-template-tag',
  'standard-navigation',
  'uuid',
  'yocto-queue',
  'approx-string-match',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/|.*\\.mjs$)`],
  testTimeout: 60_000,
};
