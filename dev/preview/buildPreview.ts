import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const VITE_CONFIG_PATH = path.join(__dirname, 'vite.config.mts');

/** Builds the preview into `outputDirectory`. Vite is ESM only, so Jest cannot import it. */
export async function buildPreview(
  outputDirectory: string,
  configPath: string = VITE_CONFIG_PATH,
): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['vite', 'build', '--config', configPath, '--outDir', outputDirectory],
    {env: {...process.env, NODE_ENV: 'production'}},
  );
}
