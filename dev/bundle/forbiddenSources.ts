import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['__tests__', 'bench', 'dev', 'server'];

const ANALYTICS_VENDOR_PATTERN =
  /amplitude|analytics|appcenter|appsflyer|bugsnag|crashlytics|datadog|fbsdk|firebase|mixpanel|ml-?kit|newrelic|posthog|@segment\/|sentry/;

/** Captures the name of each package on a path, with its scope. */
const PACKAGE_NAME_PATTERN = /node_modules\/((?:@[^/]+\/)?[^/]+)/g;

function isForbidden(relativePath: string): boolean {
  const packageNames = [...relativePath.matchAll(PACKAGE_NAME_PATTERN)].map(match => match[1]);
  return (
    FORBIDDEN_DIRECTORIES.includes(relativePath.split('/')[0]) ||
    packageNames.some(packageName => ANALYTICS_VENDOR_PATTERN.test(packageName))
  );
}

/** Returns the sources that a release must not contain, relative to `projectDirectory`. */
export function findForbiddenSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath).replaceAll(path.sep, '/'))
    .filter(isForbidden);
}
