const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
  'standard-navigation',
  'p-queue',
  'p-timeout',
];

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 60_000,
  // With an empty cache, each further worker would transform the same 2,000 modules.
  maxWorkers: 1,
  projects: [
    { ...sharedOptions, preset: 'jest-expo/ios', testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'] },
    { ...sharedOptions, preset: 'jest-expo/android', testMatch: ['<rootDir>/src/adapters/native/**/*.test.{ts,tsx}'] },
  ],
};
