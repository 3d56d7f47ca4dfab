export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('the export stopped, because signal is aborted');
  }
}
