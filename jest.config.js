// Packages that publish only ES modules or uncompiled source.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  '@notifee',
  'kdbush',
  'standard-navigation',
  'suncalc',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/app/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/app/support/setUp.ts'],
  moduleNameMapper: {
    // Their Node builds stand in for the phone's network stack.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
  transform: {
    '\\.(ttf|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  // With an empty cache, the first test also waits for React Native to be compiled.
  testTimeout: 180_000,
};
