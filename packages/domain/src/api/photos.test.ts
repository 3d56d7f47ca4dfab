import {execFileSync} from 'node:child_process';
import {photoSchema} from './photos';

test.each([
  ['/9j/4AAQ', true],
  ['/9j/4A==', true],
  ['/9j/4A"Q', false],
  ['/9j/4=AQ', false],
  ['/9j/4===', false],
])('validates %s as %p', (jpegBase64, isValid) => {
  expect(photoSchema.safeParse({photoType: 'claim', jpegBase64}).success).toBe(isValid);
});

// V8 stops optimizing regular expressions in a process that has compiled many of them.
test('accepts the largest photo without regular expression optimization', () => {
  const script = `
    const {MAX_PHOTO_BASE64_LENGTH, photoSchema} = require('./photos');
    const jpegBase64 = '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH, 'A');
    photoSchema.safeParse({photoType: 'claim', jpegBase64}).success.toString();
  `;

  const output = execFileSync(
    process.execPath,
    ['--no-regexp-optimization', '--require', 'tsx/cjs', '--print', script],
    {cwd: __dirname, encoding: 'utf8'},
  );

  expect(output).toBe('true\n');
});
