const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const nodeProject = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  moduleNameMapper,
};

module.exports = {
  testTimeout: 120_000,
  // A worker's heap grows with each screen test, and a large heap delays the worker's exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/integration/', '<rootDir>/test/device/'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo/ios',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx', '<rootDir>/test/device/**/*.test.ts'],
      resolver: 'react-native-worklets/jest/resolver',
      // React schedules work with these; a callback left on a fake clock stalls later tests.
      fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
      setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeTests.ts'],
      moduleNameMapper: {
        ...moduleNameMapper,
        // The CommonJS builds of these packages: the preset does not transform their ES modules.
        '^uuid$': require.resolve('uuid'),
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
    {
      ...nodeProject,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
};
