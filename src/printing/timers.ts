export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Settles as `operation` does or, after `timeoutMs`, as `onTimeout` does. Nothing is cancelled. */
export async function runWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  onTimeout: () => Result,
): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>(resolve => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout.then(onTimeout)]);
  } finally {
    clearTimeout(timeoutId);
  }
}
