import {createFakeFiles} from '../../dev/fakes/fakeFiles';
import {shareTemporaryFiles, startTemporaryFileCleanup} from './fileSharing';
import {waitForDuration} from '../platform/timers';

const MINUTE_MS = 60_000;

function setUpSharing() {
  const files = createFakeFiles();
  const platform = {...files.capabilities, clock: {getCurrentTime: () => new Date()}};
  const shareFile = (afterWrite = async () => {}) =>
    shareTemporaryFiles(platform, async directoryPath => {
      const filePath = `${directoryPath}/sales.csv`;
      await platform.temporaryFiles.appendFile(filePath, 'total', 'utf8');
      await afterWrite();
      return [{filePath, mimeType: 'text/csv'}];
    });
  return {files, platform, shareFile};
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [29, ['/cache/1/sales.csv']],
  [30, []],
])('%i minutes after sharing, the files are %j', async (elapsedMinutes, expectedPaths) => {
  const {files, platform, shareFile} = setUpSharing();
  startTemporaryFileCleanup(platform);
  await shareFile();

  await jest.advanceTimersByTimeAsync(elapsedMinutes * MINUTE_MS);

  expect(files.listFilePaths()).toEqual(expectedPaths);
});

test('keeps the directory of an export that is still running', async () => {
  const {files, platform, shareFile} = setUpSharing();
  startTemporaryFileCleanup(platform);
  void shareFile(() => waitForDuration(60 * MINUTE_MS));

  await jest.advanceTimersByTimeAsync(59 * MINUTE_MS);

  expect(files.listFilePaths()).toEqual(['/cache/1/sales.csv']);
});

test('deletes the directory at once when writing fails', async () => {
  const {files, shareFile} = setUpSharing();

  await expect(shareFile(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC');

  expect(files.listFilePaths()).toEqual([]);
});

test('deletes the files of an earlier launch', async () => {
  const {files, platform, shareFile} = setUpSharing();
  await shareFile();

  startTemporaryFileCleanup(platform);

  expect(files.listFilePaths()).toEqual([]);
});
