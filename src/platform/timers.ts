const TIMEOUT_TICK_MS = 500;

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Settles as `operation` does or, after `timeoutMs`, as `onTimeout` does. Nothing is cancelled.
 * Timers stop in the background and under a permission prompt. Counting ticks excludes that time,
 * whereas one long timer would expire as soon as the app returns.
 */
export async function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  onTimeout: () => Result,
): Promise<Result> {
  let intervalId: ReturnType<typeof setInterval> | undefined;
  let elapsedMs = 0;
  const timeout = new Promise<void>(resolve => {
    intervalId = setInterval(() => {
      elapsedMs += TIMEOUT_TICK_MS;
      if (elapsedMs >= timeoutMs) {
        resolve();
      }
    }, TIMEOUT_TICK_MS);
  });
  try {
    return await Promise.race([operation, timeout.then(onTimeout)]);
  } finally {
    clearInterval(intervalId);
  }
}
