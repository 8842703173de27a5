// The device's time zone.
process.env.TZ = 'Europe/Paris';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
    cacheDirectory: '<rootDir>/../.cache/jest',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.[jt]sx?$': [
        '<rootDir>/app/support/babel-transformer.js',
        {
          caller: {
            name: 'metro',
            bundler: 'jest',
            platform,
            engine: 'hermes',
            supportsReactCompiler: true,
          },
          // With lazy imports, a test file loads only the libraries that its screens use.
          presets: [['babel-preset-expo', { lazyImports: true }]],
          plugins: ['dynamic-import-node'],
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@formatjs)',
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/app/support/native-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/app/support/test-hooks.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // In one process, the platforms share what the transformer compiled.
  maxWorkers: 1,
  // With an empty cache, the first test of a file also compiles the libraries that it loads.
  testTimeout: 600_000,
};
