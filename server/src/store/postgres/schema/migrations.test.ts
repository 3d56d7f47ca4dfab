import {execFileSync} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import drizzleConfig from '../../../../drizzle.config';

const SERVER_DIRECTORY = path.join(__dirname, '../../../..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'torit-migrations-'));

afterAll(() => rmSync(outputDirectory, {recursive: true}));

test('the migrations contain every change of the schema', () => {
  const {dialect, casing, schema, out} = drizzleConfig;
  cpSync(path.join(SERVER_DIRECTORY, out), outputDirectory, {recursive: true});
  const options = {dialect, casing, schema, out: path.relative(SERVER_DIRECTORY, outputDirectory)};
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);

  const output = execFileSync('npx', ['drizzle-kit', 'generate', ...flags], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });

  expect(output).toContain('No schema changes');
});
