// Packages that publish ES modules or untransformed React Native source.
const TRANSFORMED_PACKAGES = [
  '@dicebear',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // With a cold cache, the first render also transforms most of React Native.
  testTimeout: 300_000,
  // Also keeps tests in a worker process on a two-core machine.
  workerIdleMemoryLimit: '2GB',
};
