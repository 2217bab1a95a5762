const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@open-draft',
  'p-limit',
  'quick-lru',
  'rettime',
  'standard-navigation',
  'until-async',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/tests/support/svg-mock.ts',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@tests/(.*)$': '<rootDir>/tests/$1',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  // Each screen test file loads the whole app, and a worker keeps that memory until it restarts.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
};
