import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const VITE_CONFIG_PATH = path.join(__dirname, 'vite.config.mts');

/** Builds the preview into `outputDirectory`. Vite is ESM only, so Jest cannot import it. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['vite', 'build', '--config', VITE_CONFIG_PATH, '--outDir', outputDirectory],
    {env: {...process.env, NODE_ENV: 'production'}},
  );
}
