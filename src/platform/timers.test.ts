import {runWithTimeout} from './timers';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('does not time out when the app returns from the background', async () => {
  let resolveOperation;
  const operation = new Promise(resolve => (resolveOperation = resolve));
  const result = runWithTimeout(operation, 30_000, () => 'timed out');

  // On return, the system fires each overdue timer once.
  await jest.runOnlyPendingTimersAsync();
  resolveOperation('connected');

  expect(await result).toBe('connected');
});
