const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  '@sentry',
  '@shopify/flash-list',
  'expo',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // The first test of a file that renders screens also pays for transforming React Native.
  testTimeout: 120_000,
  // A worker's heap grows with each test file, and a large one exceeds Jest's timeout for exiting.
  workerIdleMemoryLimit: '512MB',
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
};
