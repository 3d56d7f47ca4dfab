import {findForbiddenSources} from './forbiddenSources';

const PROJECT_DIRECTORY = '/home/dev/torit';

test.each([
  'dev/demoShop/logins.ts',
  'bench/main.ts',
  '__tests__/support/renderApp.tsx',
  'server/src/main.ts',
  'node_modules/@react-native-firebase/app/lib/index.js',
  'node_modules/some-library/node_modules/@sentry/core/index.js',
])('reports %s', relativePath => {
  const sourcePaths = [`${PROJECT_DIRECTORY}/${relativePath}`];

  expect(findForbiddenSources(sourcePaths, PROJECT_DIRECTORY)).toEqual([relativePath]);
});

test.each([
  'src/App.tsx',
  'packages/domain/src/index.ts',
  'node_modules/some-library/dev/analytics.js',
])('allows %s', relativePath => {
  const sourcePaths = [`${PROJECT_DIRECTORY}/${relativePath}`];

  expect(findForbiddenSources(sourcePaths, PROJECT_DIRECTORY)).toEqual([]);
});
