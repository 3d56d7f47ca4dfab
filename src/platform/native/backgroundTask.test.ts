import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {createBackgroundTask} from './backgroundTask';

function setUpTask({isAndroid = true, isForeground = false} = {}) {
  const backgroundFetch = {
    NETWORK_TYPE_ANY: 1,
    configure: jest.fn(async () => 2),
    finish: jest.fn(),
    registerHeadlessTask: jest.fn(),
    scheduleTask: jest.fn(async () => true),
  };
  const clock = createFakeClock();
  const handleTask = jest.fn(async () => ({needsRetry: false}));
  const subscribeToForeground = jest.fn();
  const task = createBackgroundTask({
    backgroundFetch,
    clock,
    isAndroid,
    isForeground: () => isForeground,
    subscribeToForeground,
  });
  task.registerHandler(handleTask);
  const emitHeadlessEvent = (timeout = false) =>
    backgroundFetch.registerHeadlessTask.mock.calls[0][0]({taskId: 'task', timeout});
  return {
    backgroundFetch,
    clock,
    handleTask,
    task,
    emitHeadlessEvent,
    startPendingTask() {
      handleTask.mockReturnValue(new Promise(() => {}));
      void emitHeadlessEvent();
    },
    enterForeground() {
      isForeground = true;
      subscribeToForeground.mock.calls[0][0](true);
    },
  };
}

test.each([
  ['an Android launch', {isForeground: true}, 1],
  ['a headless Android launch', {}, 0],
  ['an iOS background launch', {isAndroid: false}, 1],
])('%s with %j configures the library %i times', (_launch, options, expectedCount) => {
  expect(setUpTask(options).backgroundFetch.configure).toHaveBeenCalledTimes(expectedCount);
});

test('opening the app schedules a periodic task that outlives the app and a reboot', () => {
  const {backgroundFetch, enterForeground} = setUpTask();

  enterForeground();

  expect(backgroundFetch.configure.mock.calls[0][0]).toEqual({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
    requiredNetworkType: 1,
    minimumFetchInterval: 15,
  });
});

test('finishes a task whose handler throws', async () => {
  const {backgroundFetch, handleTask, emitHeadlessEvent} = setUpTask();
  handleTask.mockRejectedValue(new Error('disk I/O error'));

  await expect(emitHeadlessEvent()).rejects.toThrow('disk I/O error');

  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
});

test("finishes a running task on the system's timeout", async () => {
  const {backgroundFetch, startPendingTask, emitHeadlessEvent} = setUpTask();
  startPendingTask();

  await emitHeadlessEvent(true);

  expect(backgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('schedules a retry only after finishing the task', async () => {
  const {backgroundFetch, handleTask, emitHeadlessEvent} = setUpTask();
  const callNames = [];
  backgroundFetch.finish.mockImplementation(() => callNames.push('finish'));
  backgroundFetch.scheduleTask.mockImplementation(async () => callNames.push('scheduleTask'));
  handleTask.mockResolvedValue({needsRetry: true});

  await emitHeadlessEvent();

  expect(callNames).toEqual(['finish', 'scheduleTask']);
});

test('schedules no one-off task on iOS', () => {
  const {backgroundFetch, task} = setUpTask({isAndroid: false});

  task.requestRun();

  expect(backgroundFetch.scheduleTask).not.toHaveBeenCalled();
});

describe('the remaining time', () => {
  test('counts down from 25 s', () => {
    const {clock, task, startPendingTask} = setUpTask();
    startPendingTask();

    clock.advanceTime(10_000);

    expect(task.getRemainingTimeMs()).toBe(15_000);
  });

  test('is unlimited once the app is opened', () => {
    const {task, startPendingTask, enterForeground} = setUpTask();
    startPendingTask();

    enterForeground();

    expect(task.getRemainingTimeMs()).toBe(Infinity);
  });

  test('is unlimited after the task', async () => {
    const {task, emitHeadlessEvent} = setUpTask();

    await emitHeadlessEvent();

    expect(task.getRemainingTimeMs()).toBe(Infinity);
  });
});
