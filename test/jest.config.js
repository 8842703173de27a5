// The device's time zone.
process.env.TZ = 'Europe/Paris';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/*.test.ts'],
    cacheDirectory: '<rootDir>/../.cache/jest',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.[jt]sx?$': ['<rootDir>/app/support/transformer.js', { platform }] },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@formatjs)',
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    // A global variable is slow to read in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String'],
    clearMocks: true,
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/app/support/native-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/app/support/test-hooks.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // The other checks of `npm test` use the remaining cores.
  maxWorkers: 1,
  // The first test also compiles and loads the app.
  testTimeout: 120_000,
};
