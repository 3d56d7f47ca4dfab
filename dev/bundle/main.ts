import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findForbiddenSources} from './forbiddenSources';

const PLATFORM_NAMES = ['android', 'ios'] as const;
type PlatformName = (typeof PLATFORM_NAMES)[number];

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<PlatformName, object | null>}>;
}

const CLI_PATH = 'node_modules/react-native/cli.js';
const OUTPUT_DIRECTORY = path.resolve('build/bundle');

/** These bundles are only inspected. Gradle and Xcode make the ones that are installed. */
const PLACEHOLDER_API_BASE_URL = 'https://api.example.com';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runNodeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    encoding: 'utf8',
    env: {...process.env, API_BASE_URL: PLACEHOLDER_API_BASE_URL},
  });
}

function countAutolinkedLibraries(config: AutolinkingConfig, platformName: PlatformName): number {
  return Object.values(config.dependencies).filter(({platforms}) => platforms[platformName]).length;
}

/** Calls the script behind `react-native codegen`, which has no flag to keep out of node_modules. */
function runCodegen(platformName: PlatformName): void {
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${process.cwd()}`,
    `--targetPlatform=${platformName}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, platformName, 'codegen')}`,
    '--forceOutputPath',
  ]);
}

/** Returns the bundle's path. Its source map has the same path plus `.map`. */
function buildBundle(platformName: PlatformName): string {
  const platformDirectory = path.join(OUTPUT_DIRECTORY, platformName);
  const bundlePath = path.join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, {recursive: true});
  runNodeScript(CLI_PATH, [
    'bundle',
    `--platform=${platformName}`,
    '--dev=false',
    // As in Gradle and Xcode, which leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${platformDirectory}`,
  ]);
  return bundlePath;
}

function assertReleaseSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists forbidden sources:\n${forbiddenSources.join('\n')}`);
  }
}

/** Returns the bytecode's path. */
function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
const autolinkingConfig: AutolinkingConfig = JSON.parse(runNodeScript(CLI_PATH, ['config']));

for (const platformName of PLATFORM_NAMES) {
  console.log(
    `${platformName}: ${countAutolinkedLibraries(autolinkingConfig, platformName)} libraries autolinked`,
  );
  runCodegen(platformName);
  const bundlePath = buildBundle(platformName);
  assertReleaseSources(`${bundlePath}.map`);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(`${platformName}: ${bytecodePath} (${statSync(bytecodePath).size} bytes)`);
}
