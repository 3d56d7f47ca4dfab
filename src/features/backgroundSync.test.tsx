import {screen, waitFor} from '@testing-library/react-native';
import {launchApp, runInApp} from '../../__tests__/support/appDriver';
import {interceptRequests} from '../../__tests__/support/interceptRequests';
import {
  countQueuedOperations,
  getSales,
  setUpStockedShop,
} from '../../__tests__/support/stockedShop';
import {saveDisplayPreferences} from '../services/preferences.service';
import {registerBackgroundSync} from './backgroundSync';
import {SessionController} from './sessionController';

let shop;
let device;
let controller;

beforeEach(async () => {
  shop = await setUpStockedShop();
  device = shop.device;
  await saveDisplayPreferences(device.platform, {language: 'en', themeMode: 'light'});
  controller = new SessionController(device.platform);
  registerBackgroundSync(device.platform, controller);
});

afterEach(() => jest.useRealTimers());

async function getReceiptNo(saleId) {
  const [sale] = await getSales(device, [saleId]);
  return sale.receiptNo;
}

/** Starts the task and blocks its push. The returned function resumes it and awaits the task. */
async function startBlockedTask() {
  let taskPromise;
  const resumePush = await new Promise(resolveBlocked => {
    const blockPush = sendRequest => new Promise(resolveBlocked).then(sendRequest);
    interceptRequests(device, 'POST /sync/outbox', blockPush, 1);
    taskPromise = device.backgroundTask.runTask();
  });
  return () => {
    resumePush();
    return taskPromise;
  };
}

test('an offline sale gets its number after the app was closed', async () => {
  device.setConnected(false);
  await launchApp(device, controller);
  const saleId = await shop.sellCable();
  await runInApp(() => screen.unmount());
  device.setConnected(true);

  await device.backgroundTask.runTask();

  expect(await getReceiptNo(saleId)).toMatch(/-0+1$/);
});

test('the task completes while timers are paused', async () => {
  const saleId = await shop.sellCable();
  // The fake server needs these to serve a request.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

  await device.backgroundTask.runTask();

  expect(await getReceiptNo(saleId)).toMatch(/-0+1$/);
});

test('the task closes the session that it opened', async () => {
  await device.backgroundTask.runTask();

  expect(controller.getState()).toEqual({status: 'loading'});
});

test.each([
  ['normal', false],
  ['offline', true],
])('a server in mode %s gives needsRetry %s', async (mode, needsRetry) => {
  await shop.sellCable();
  shop.server.setMode(mode);

  expect(await device.backgroundTask.runTask()).toEqual({needsRetry});
});

test('a 401 during the task keeps the outbox', async () => {
  await shop.sellCable();
  shop.server.setMode('unauthorized');

  await device.backgroundTask.runTask();

  expect(controller.getState()).toEqual({status: 'signedOut', reason: 'unauthorized'});
  expect(await countQueuedOperations(device)).toBe(1);
});

test('leaving the foreground with a queued sale requests a run', async () => {
  device.setConnected(false);
  await shop.sellCable();

  device.setForeground(false);

  await waitFor(() => expect(device.backgroundTask.isRunRequested()).toBe(true));
});

describe('opening the app during the task', () => {
  test('opens no second database connection', async () => {
    await shop.sellCable();
    const openDatabase = jest.spyOn(device.sqlite, 'openDatabase');
    const completeTask = await startBlockedTask();

    await launchApp(device, controller);
    await runInApp(completeTask);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  test("shows the task's result", async () => {
    await shop.sellCable();
    const completeTask = await startBlockedTask();

    await launchApp(device, controller);
    await runInApp(completeTask);

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  test('and closing it again does not interrupt the task', async () => {
    const saleId = await shop.sellCable();
    const completeTask = await startBlockedTask();

    await launchApp(device, controller);
    await runInApp(() => screen.unmount());
    await completeTask();

    expect(await getReceiptNo(saleId)).toMatch(/-0+1$/);
  });
});
