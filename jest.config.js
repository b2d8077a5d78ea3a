const {availableParallelism} = require('node:os');

const ESBUILD_TRANSFORMER = '<rootDir>/test/support/jest/esbuildTransformer.js';

const commonOptions = {
  testEnvironment: '<rootDir>/test/support/jest/SqliteEnvironment.js',
  roots: ['App', 'core', 'test'].map(directory => `<rootDir>/${directory}`),
  // A global lookup in Jest's sandbox is slow enough to dominate signal-processing loops.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 60_000,
  // More workers could exceed PostgreSQL's default limit of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/App/', '<rootDir>/test/e2e/'],
      transform: {'\\.[jt]sx?$': ESBUILD_TRANSFORMER},
      transformIgnorePatterns: ['node_modules/(?!(jose|fastify-type-provider-zod|supercluster)/)'],
    },
    {
      ...commonOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testEnvironmentOptions: {customExportConditions: ['node', 'require']},
      testMatch: ['<rootDir>/test/App/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/setUpLibraries.js'],
      transform: {'/(server|node_modules/(jose|fastify-type-provider-zod))/.+\\.[jt]s$': ESBUILD_TRANSFORMER},
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|@iconify-icons|immer|react-redux|jose|fastify-type-provider-zod)/)',
      ],
    },
  ],
};
