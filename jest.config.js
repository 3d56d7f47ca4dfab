const {availableParallelism} = require('node:os');

/** Bounds the memory and the PostgreSQL connections that a run takes. */
const MAX_WORKER_COUNT = 4;

const ESM_PACKAGE_PATTERNS = [
  'react-native[^/]*',
  '@exodus/bytes',
  '@noble/hashes',
  '@react-native[^/]*',
  '@react-navigation',
  'cookie',
  'immer',
  'n2words',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGE_PATTERNS.join('|')})/)`],
  // Reading a global is slow in Jest's sandbox, so modules get the most used ones as parameters.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object', 'String', 'Symbol'],
};

module.exports = {
  // The default, one less than the core count, runs a single worker on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpAppTests.ts'],
    },
  ],
};
