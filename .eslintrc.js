const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '__tests__/**'];

const DEVICE_LIBRARIES = {
  group: [
    '@env',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    '@shopify/react-native-skia',
    'react-native-background-fetch',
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

function listDirectoryPatterns(directoryName) {
  // navigation/types.ts holds only route parameter types and imports no screen.
  return directoryName === 'navigation'
    ? ['../**/navigation/*', '!../**/navigation/types']
    : [`../**/${directoryName}`, `./${directoryName}/**`];
}

/** Returns an override that forbids `files` to import `libraryPatterns` or from `directoryNames`. */
function restrictImports(
  files,
  directoryNames,
  libraryPatterns = [DEVICE_LIBRARIES, NODE_LIBRARIES],
) {
  const directoryPattern = {
    group: directoryNames.flatMap(listDirectoryPatterns),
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

const UI_LAYERS = ['context', 'theme', 'hooks', 'components', 'screens', 'navigation'];

/** The directories of src/. Each may import only from those before it, so there is no cycle. */
const SOURCE_LAYERS = [
  'assets',
  'platform',
  'i18n',
  'cart',
  'checkout',
  'reports',
  'import',
  'database',
  'printing',
  'sync',
  'session',
  'services',
  'export',
  'features',
  ...UI_LAYERS,
];

for (const entry of fs.readdirSync(path.join(__dirname, 'src'), {withFileTypes: true})) {
  if (entry.isDirectory() && !SOURCE_LAYERS.includes(entry.name)) {
    throw new Error(`SOURCE_LAYERS lacks the directory src/${entry.name}`);
  }
}

/** Returns the directories from which the directory `layerName` of src/ must not import. */
function listForbiddenDirectories(layerName) {
  return [...OUTSIDE_APP, ...SOURCE_LAYERS.slice(SOURCE_LAYERS.indexOf(layerName) + 1)];
}

const TRANSACTION_CALL_SELECTOR =
  "CallExpression:matches([callee.property.name=/^(runTransaction|readSnapshot)$/], [callee.name='commitPreparedOperation'])";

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
    // The last matching override wins.
    restrictImports(['src/App.tsx'], [...OUTSIDE_APP, 'database']),
    ...SOURCE_LAYERS.map(layerName =>
      restrictImports([`src/${layerName}/**`], listForbiddenDirectories(layerName)),
    ),
    ...UI_LAYERS.map(layerName =>
      restrictImports(
        [`src/${layerName}/**`],
        [...listForbiddenDirectories(layerName), 'database'],
      ),
    ),
    restrictImports(['src/platform/native/**'], listForbiddenDirectories('platform'), [
      NODE_LIBRARIES,
    ]),
    restrictImports(['src/navigation/types.ts'], [...OUTSIDE_APP, ...UI_LAYERS, 'routes']),
    restrictImports(['index.js'], OUTSIDE_APP, [NODE_LIBRARIES]),
    restrictImports(['server/**'], [...DEVELOPMENT_ONLY, 'src'], [DEVICE_LIBRARIES, UI_LIBRARIES]),
    restrictImports(
      ['packages/**'],
      [...OUTSIDE_APP, 'src'],
      [DEVICE_LIBRARIES, NODE_LIBRARIES, UI_LIBRARIES],
    ),
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/components/{AppModal,Touchable}.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: 'react-native',
            importNames: ['KeyboardAvoidingView', 'Modal', 'Pressable', 'TouchableOpacity'],
            message:
              'Use useBottomInset, AppModal or Touchable; docs/phone-build.md gives the reasons.',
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
        'no-restricted-syntax': [
          'error',
          {
            selector: `${TRANSACTION_CALL_SELECTOR} > :function MemberExpression[property.name=/^(orm|runTransaction|readSnapshot)$/]`,
            message: 'This would wait for the enclosing transaction. Use its orm parameter.',
          },
          {
            selector: "Property[key.name='changes'] CallExpression[callee.property.name='partial']",
            message: 'partial() applies the defaults of omitted fields. Use createChangesSchema.',
          },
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
