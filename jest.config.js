function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/e2e/', '<rootDir>/test/stack/'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dev/.data'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      'openapi\\.yaml$': '<rootDir>/test/setup/openapiTransform.js',
      ...preset.transform,
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/nativeMocks.js',
      '<rootDir>/test/setup/reactOverhead.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/consoleFilter.js',
      '<rootDir>/test/setup/lifecycle.js',
    ],
    clearMocks: true,
    // Looking up a global is slow in jest's sandbox, and React does it for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'Symbol'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 60_000,
  maxWorkers: '100%',
  // A worker's heap grows with every test file, so it is restarted past this size.
  workerIdleMemoryLimit: '1GB',
  collectCoverageFrom: [
    'App.js',
    '{components,constants,hooks,navigation,screens,services,stores,styles,utils}/**/*.js',
  ],
};
