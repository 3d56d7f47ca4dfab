const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '__tests__/**'];

const DEVICE_LIBRARIES = {
  group: [
    '@env',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@shopify/react-native-skia',
    'react-native-bluetooth-classic',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-zip-archive',
    '**/platform/native',
  ],
  allowTypeImports: true,
  message: 'Only src/platform/native imports a device library. Use the injected Platform.',
};

/** Returns an override that forbids `files` to import from `directoryNames`. */
function restrictImports(files, directoryNames, otherPatterns = [DEVICE_LIBRARIES]) {
  const directoryPattern = {
    group: directoryNames.flatMap(directoryName => [
      `../**/${directoryName}/**`,
      `./${directoryName}/**`,
    ]),
    message: 'This import runs against the dependency direction in docs/architecture.md.',
  };
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [directoryPattern, ...otherPatterns]},
      ],
    },
  };
}

const OUTSIDE_APP = ['server', 'dev', 'bench', '__tests__'];
const ABOVE_SERVICES = [
  ...OUTSIDE_APP,
  'screens',
  'navigation',
  'components',
  'hooks',
  'context',
  'features',
];

const HERMES_MESSAGE = 'Hermes does not implement this, although Node does.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['@typescript-eslint'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    'build/',
    'coverage/',
    '/screenshots/',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  reportUnusedDisableDirectives: true,
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    // Rasters and printer commands are bit fields.
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {files: ['*.config.js', '.*.js'], env: {node: true}},
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    restrictImports(['src/**'], OUTSIDE_APP),
    restrictImports(['src/{components,context,features,hooks}/**'], [...OUTSIDE_APP, 'screens']),
    restrictImports(['src/{services,sync,printing}/**'], ABOVE_SERVICES),
    restrictImports(['src/database/**'], [...ABOVE_SERVICES, 'services', 'sync', 'printing']),
    restrictImports(['src/screens/**'], [...OUTSIDE_APP, 'database']),
    restrictImports(['index.js', 'src/platform/native/**'], OUTSIDE_APP, []),
    restrictImports(['server/**', 'packages/**'], ['src', 'dev', 'bench', '__tests__']),
    {
      files: ['src/**', 'packages/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'structuredClone', 'TextDecoder'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'AbortSignal', message: 'React Native has no static AbortSignal methods.'},
        ],
      },
    },
    {
      files: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect', 'expect*']}],
      },
    },
  ],
};
