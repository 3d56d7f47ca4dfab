const ESM_PACKAGE_PATTERNS = [
  'react-native[^/]*',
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
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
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
