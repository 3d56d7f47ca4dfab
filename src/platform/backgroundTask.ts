export type BackgroundTaskHandler = () => Promise<{needsRetry: boolean}>;

/** The one task that the system runs while the app is in the background or closed. */
export interface BackgroundTask {
  /**
   * Has the system run `handleTask` periodically while there is a network. Call it once, from the
   * entry point. `handleTask` must wait for no timer, because Android pauses them in the
   * background. Its HTTP requests fail once the task's time limit is reached.
   */
  registerHandler(handleTask: BackgroundTaskHandler): void;
  /** Requests one more run as soon as there is a network. iOS ignores this. */
  requestRun(): void;
}
