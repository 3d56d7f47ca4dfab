import {startScanLoop} from './scanLoop';

const IMAGE = {buffer: new ArrayBuffer(4), width: 1, height: 1};

function startLoop() {
  const options = {
    captureRegion: jest.fn().mockResolvedValue(IMAGE),
    decodeRegion: jest.fn().mockReturnValue('A1'),
    onCodeRead: jest.fn(),
    onError: jest.fn(),
  };
  return {...options, stopLoop: startScanLoop(options)};
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('reports a code repeatedly while it stays in view', async () => {
  const {onCodeRead} = startLoop();

  await jest.advanceTimersByTimeAsync(250);

  expect(onCodeRead.mock.calls).toEqual([['A1'], ['A1'], ['A1']]);
});

test('spends a third of the time decoding on a slow phone', async () => {
  const {decodeRegion} = startLoop();
  const startTimesMs: number[] = [];
  jest.setSystemTime(0);
  decodeRegion.mockImplementation(() => {
    startTimesMs.push(Date.now());
    jest.setSystemTime(Date.now() + 300);
    return null;
  });

  await jest.advanceTimersByTimeAsync(1200);

  expect(startTimesMs).toEqual([0, 900, 1800]);
});

test('discards a snapshot that arrives after the loop is stopped', async () => {
  const {onCodeRead, stopLoop} = startLoop();
  jest.advanceTimersByTime(0);

  stopLoop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onCodeRead).not.toHaveBeenCalled();
});

test('continues after one failed snapshot', async () => {
  const {captureRegion, onCodeRead} = startLoop();
  captureRegion.mockRejectedValueOnce(new Error('not ready'));

  await jest.advanceTimersByTimeAsync(100);

  expect(onCodeRead).toHaveBeenCalledWith('A1');
});

test('reports a lasting snapshot failure once', async () => {
  const {captureRegion, onError} = startLoop();
  captureRegion.mockRejectedValue(new Error('not ready'));

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onError.mock.calls).toEqual([[new Error('not ready')]]);
});
