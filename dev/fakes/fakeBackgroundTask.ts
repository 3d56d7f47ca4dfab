import type {BackgroundTask, BackgroundTaskHandler} from '../../src/platform/backgroundTask';

export interface FakeBackgroundTask extends BackgroundTask {
  /** Runs the registered handler, as the system does. */
  runTask: BackgroundTaskHandler;
  isRunRequested(): boolean;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let handleTask: BackgroundTaskHandler | null = null;
  let isRunRequested = false;
  return {
    registerHandler(handler) {
      handleTask = handler;
    },
    requestRun() {
      isRunRequested = true;
    },
    isRunRequested: () => isRunRequested,
    async runTask() {
      if (!handleTask) {
        throw new Error('runTask was called before registerHandler');
      }
      isRunRequested = false;
      return handleTask();
    },
  };
}
