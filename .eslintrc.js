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
    './native',
  ],
  allowTypeImports: true,
  message: 'Only src/platform/native imports a device library. Use the injected Platform.',
};

const NODE_LIBRARIES = {
  group: ['node:*', 'better-sqlite3', 'fastify', 'pg'],
  message: 'This code runs on a phone, which has no Node libraries.',
};

const UI_LIBRARIES = {
  group: ['react', 'react-native'],
  message: 'This code runs on the server, which does not install React.',
};

const WORKSPACE_INTERNALS = {
  group: ['@torit/server', '@torit/domain/*', '../**/packages'],
  message: 'The only entry point of another workspace is @torit/domain.',
};

/** Returns an override that forbids `files` to import `libraryPatterns` or from `directoryNames`. */
function restrictImports(
  files,
  directoryNames,
  libraryPatterns = [DEVICE_LIBRARIES, NODE_LIBRARIES],
) {
  const directoryPattern = {
    group: directoryNames.flatMap(directoryName => [
      `../**/${directoryName}`,
      `./${directoryName}/**`,
    ]),
    caseSensitive: true,
    message: 'This import runs against the dependency direction in docs/architecture.md.',
  };
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [directoryPattern, WORKSPACE_INTERNALS, ...libraryPatterns]},
      ],
    },
  };
}

const DEVELOPMENT_ONLY = ['dev', 'bench', '__tests__'];
const OUTSIDE_APP = [...DEVELOPMENT_ONLY, 'server'];
const ABOVE_FEATURES = [...OUTSIDE_APP, 'screens', 'navigation', 'components', 'hooks', 'context'];
const ABOVE_SERVICES = [...ABOVE_FEATURES, 'features'];
const ABOVE_DATABASE = [
  ...ABOVE_SERVICES,
  'services',
  'session',
  'sync',
  'search',
  'printing',
  'reports',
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
    // The last matching override wins, so a new directory of src/ starts at the level of services.
    restrictImports(['src/**'], ABOVE_SERVICES),
    restrictImports(['src/App.tsx', 'src/{navigation,screens}/**'], [...OUTSIDE_APP, 'database']),
    restrictImports(
      ['src/{components,context,hooks,theme}/**'],
      [...OUTSIDE_APP, 'screens', 'database'],
    ),
    restrictImports(['src/features/**'], ABOVE_FEATURES),
    restrictImports(['src/database/**'], ABOVE_DATABASE),
    restrictImports(['index.js', 'src/platform/native/**'], ABOVE_SERVICES, [NODE_LIBRARIES]),
    restrictImports(['server/**'], [...DEVELOPMENT_ONLY, 'src'], [DEVICE_LIBRARIES, UI_LIBRARIES]),
    restrictImports(
      ['packages/**'],
      [...OUTSIDE_APP, 'src'],
      [DEVICE_LIBRARIES, NODE_LIBRARIES, UI_LIBRARIES],
    ),
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/components/AppModal.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['KeyboardAvoidingView', 'Modal'],
            message: 'Use useBottomInset or AppModal; docs/phone-build.md gives the reasons.',
          },
        ],
      },
    },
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
