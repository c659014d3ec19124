/** Jest runs the tests that render React Native (`*.test.tsx`); Vitest runs the rest. */
module.exports = {
  preset: 'jest-expo',
  roots: ['frontend', 'dev/phone', 'dev/testing'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  // React Query starts a cache timer when a screen unmounts, which would keep the process alive.
  forceExit: true,
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/frontend/src/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|d3-|internmap))',
    '/node_modules/react-native-reanimated/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
};
