import {createFileSharer} from './share';

const PDF_FILE = {filePath: '/cache/1/BR1-2026-27-000001.pdf', mimeType: 'application/pdf'};

test.each([
  ['android', false, true],
  ['android', true, true],
  ['ios', false, false],
  ['ios', true, true],
])('on %s, success %s resolves to %s', async (operatingSystem, success, expectedResult) => {
  const shareFiles = createFileSharer({open: async () => ({success})}, operatingSystem);

  expect(await shareFiles([PDF_FILE])).toBe(expectedResult);
});
