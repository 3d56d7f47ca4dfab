import type BackgroundFetch from 'react-native-background-fetch';
import type {Platform} from '..';
import type {BackgroundTask, BackgroundTaskHandler} from '../backgroundTask';

/** iOS, and React Native's headless task on Android, allow 30 s. */
const TASK_TIME_LIMIT_MS = 25_000;
const PERIODIC_INTERVAL_MINUTES = 15;
const ONE_OFF_TASK_ID = 'com.torit.pos.sync';
/** The library discards a run that starts within 5 s of the previous one. */
const FIRST_RUN_DELAY_MS = 10_000;
const RETRY_DELAY_MS = 5 * 60_000;

interface BackgroundTaskOptions extends Pick<Platform, 'clock' | 'subscribeToForeground'> {
  backgroundFetch: Pick<
    typeof BackgroundFetch,
    'configure' | 'finish' | 'NETWORK_TYPE_ANY' | 'registerHeadlessTask' | 'scheduleTask'
  >;
  isAndroid: boolean;
  isForeground(): boolean;
}

interface NativeBackgroundTask extends BackgroundTask {
  /** Returns Infinity unless a task is running and the app is in the background. */
  getRemainingTimeMs(): number;
}

export function createBackgroundTask({
  backgroundFetch,
  clock,
  isAndroid,
  isForeground,
  subscribeToForeground,
}: BackgroundTaskOptions): NativeBackgroundTask {
  /** In monotonic milliseconds. The periodic and the one-off task can overlap. */
  const deadlinesByTaskId = new Map<string, number>();
  const androidOptions = {
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
    requiredNetworkType: backgroundFetch.NETWORK_TYPE_ANY,
  };

  function scheduleOneOffTask(delayMs: number): void {
    if (isAndroid) {
      backgroundFetch
        .scheduleTask({...androidOptions, taskId: ONE_OFF_TASK_ID, delay: delayMs})
        .catch(console.warn);
    }
  }

  function finishTask(taskId: string): void {
    deadlinesByTaskId.delete(taskId);
    backgroundFetch.finish(taskId);
  }

  async function runTask(taskId: string, handleTask: BackgroundTaskHandler): Promise<void> {
    deadlinesByTaskId.set(taskId, clock.getMonotonicTimeMs() + TASK_TIME_LIMIT_MS);
    const {needsRetry} = await handleTask().finally(() => finishTask(taskId));
    // This follows `finish`, which deletes whatever is scheduled under the task's id.
    if (needsRetry) {
      scheduleOneOffTask(RETRY_DELAY_MS);
    }
  }

  function schedulePeriodicTask(handleTask: BackgroundTaskHandler): void {
    backgroundFetch
      .configure(
        {...androidOptions, minimumFetchInterval: PERIODIC_INTERVAL_MINUTES},
        taskId => runTask(taskId, handleTask),
        finishTask,
      )
      // iOS rejects while Background App Refresh is off.
      .catch(console.warn);
  }

  return {
    registerHandler(handleTask) {
      if (isAndroid) {
        backgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
          timeout ? finishTask(taskId) : runTask(taskId, handleTask),
        );
      }
      // On Android `configure` ends a running periodic task, so a headless launch must not call it.
      if (!isAndroid || isForeground()) {
        schedulePeriodicTask(handleTask);
      }
      subscribeToForeground(hasEnteredForeground => {
        if (hasEnteredForeground) {
          schedulePeriodicTask(handleTask);
        }
      });
    },

    requestRun: () => scheduleOneOffTask(FIRST_RUN_DELAY_MS),

    getRemainingTimeMs() {
      if (deadlinesByTaskId.size === 0 || isForeground()) {
        return Infinity;
      }
      return Math.min(...deadlinesByTaskId.values()) - clock.getMonotonicTimeMs();
    },
  };
}
