import {sellLines, stockBulkProduct, type SignedInDevice} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {sales} from '../../src/database/schema';
import {saveClockAnswer} from '../../src/services/clock.service';
import {openStoredSession} from '../../src/session/shopSession';
import type {ClockAnswer} from '../../src/sync/clockState';
import {ClockUnconfirmedError} from '../../src/sync/sessionClock';
import {setUpShop} from '../support/fakeShop';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const RESET_TIME = '2010-01-01T00:00:00.000Z';

let device: SignedInDevice;
let server;
let serverClock;
let cable;
let promptCount: number;
/** The user's reply to each prompt. Null closes it, and undefined leaves it open. */
let answer: ClockAnswer | null | undefined;

/** Starts a session as the app does: it syncs automatically. */
async function restartApp() {
  await device.session.closeSession();
  const session = await openStoredSession(device.platform);
  let wasOpen = false;
  session.clock.subscribeToChanges(() => {
    const hasOpened = session.clock.isPromptOpen() && !wasOpen;
    wasOpen = session.clock.isPromptOpen();
    if (hasOpened) {
      promptCount += 1;
      if (answer) {
        void saveClockAnswer(session, answer);
      } else if (answer === null) {
        session.clock.closePrompt();
      }
    }
  });
  session.syncEngine.startAutomaticSync();
  device = {...device, session};
  await session.syncEngine.syncIfReachable();
}

async function sellCable() {
  const saleId = await sellLines(device, [buildBulkLine(cable)]);
  await device.session.syncEngine.syncIfReachable();
  return (await listSales()).find(sale => sale.id === saleId);
}

function listSales() {
  return device.session.database.orm.select().from(sales);
}

async function setConnected(isConnected: boolean) {
  device.setConnected(isConnected);
  await device.session.syncEngine.syncIfReachable();
}

function shiftDeviceClock(durationMs: number) {
  device.clock.setTime(new Date(+device.clock.getCurrentTime() + durationMs).toISOString());
}

function correctDeviceClock() {
  device.clock.setTime(serverClock.getCurrentTime().toISOString());
}

function advanceTimeAwake(durationMs: number) {
  serverClock.advanceTime(durationMs);
  device.clock.advanceTime(durationMs);
}

function advanceTimeAsleep(durationMs: number) {
  serverClock.advanceTime(durationMs);
  shiftDeviceClock(durationMs);
}

/** Syncs, and runs `action` between the server's response and its arrival. */
async function syncWithDelayedResponse(action: () => void) {
  const {sendHttpRequest} = server;
  jest.spyOn(server, 'sendHttpRequest').mockImplementationOnce(async (url, init) => {
    const response = await sendHttpRequest(url, init);
    action();
    return response;
  });
  await device.session.syncEngine.syncNow();
}

beforeEach(async () => {
  ({device, server, serverClock} = await setUpShop());
  cable = await stockBulkProduct(device, 10);
  promptCount = 0;
  answer = {source: 'server'};
  await restartApp();
});
afterEach(() => device.session.closeSession());

describe('a correct clock causes no prompt', () => {
  test.each([-10, -1, 0, 10])('at %d minutes from the server’s', async minuteCount => {
    shiftDeviceClock(minuteCount * MINUTE_MS);

    await sellCable();

    expect(promptCount).toBe(0);
  });

  test.each([true, false])('after 9 hours asleep, with isConnected %s', async isConnected => {
    await setConnected(isConnected);
    advanceTimeAsleep(9 * HOUR_MS);

    await sellCable();

    expect(promptCount).toBe(0);
  });

  test('after a response that arrives when a sleep of 9 hours ends', async () => {
    await syncWithDelayedResponse(() => advanceTimeAsleep(9 * HOUR_MS));
    await setConnected(false);

    await sellCable();

    expect(promptCount).toBe(0);
  });

  test('when it is 8 minutes fast and a response takes 3 minutes', async () => {
    shiftDeviceClock(8 * MINUTE_MS);
    await syncWithDelayedResponse(() => advanceTimeAwake(3 * MINUTE_MS));

    await sellCable();

    expect(promptCount).toBe(0);
  });

  test('when it was wrong and is corrected offline before any save', async () => {
    device.clock.setTime(RESET_TIME);
    await restartApp();
    await setConnected(false);
    correctDeviceClock();

    await sellCable();

    expect(promptCount).toBe(0);
  });
});

describe('online', () => {
  test.each([RESET_TIME, '2027-01-07T05:49:00Z', '2027-01-07T06:11:00Z', '2031-01-01T00:00:00Z'])(
    'a sale gets the server’s time when the clock is set to %s between two polls',
    async timestamp => {
      device.clock.setTime(timestamp);

      expect(await sellCable()).toMatchObject({
        createdAt: '2027-01-07T06:00:00.000Z',
        receiptNo: 'BR1-2026-27-000001',
      });
    },
  );

  test('a clock that is set forward during a pull is detected', async () => {
    await syncWithDelayedResponse(() => shiftDeviceClock(48 * HOUR_MS));

    expect((await sellCable()).createdAt).toBe('2027-01-07T06:00:00.000Z');
  });

  test('closing the prompt saves nothing', async () => {
    device.clock.setTime(RESET_TIME);
    answer = null;

    await expect(sellCable()).rejects.toThrow(ClockUnconfirmedError);

    expect(await listSales()).toEqual([]);
  });

  test('the choice of the phone’s time holds through later syncs', async () => {
    device.clock.setTime(RESET_TIME);
    answer = {source: 'device'};
    await sellCable();

    expect((await sellCable()).createdAt).toBe(RESET_TIME);
    expect(promptCount).toBe(1);
  });

  test('a server that does not respond does not block a save after a sleep', async () => {
    jest
      .spyOn(server, 'sendHttpRequest')
      .mockImplementation(
        (_url, {signal}) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    advanceTimeAsleep(HOUR_MS);

    await sellLines(device, [buildBulkLine(cable)]);

    expect(await listSales()).toMatchObject([{createdAt: '2027-01-07T07:00:00.000Z'}]);
    server.sendHttpRequest.mockRestore();
  });
});

describe('offline', () => {
  beforeEach(() => setConnected(false));

  test.each([RESET_TIME, '2027-01-07T05:55:00Z'])(
    'a sale gets the typed time when the app starts at %s',
    async timestamp => {
      device.clock.setTime(timestamp);
      await restartApp();
      answer = {source: 'manual', time: new Date('2027-01-08T04:30:00Z')};

      expect((await sellCable()).createdAt).toBe('2027-01-08T04:30:00.000Z');
    },
  );

  test.each([
    ['2027-01-07T06:04:00Z', 1],
    ['2027-01-07T18:00:00Z', 2],
  ])(
    'the server’s time replaces the typed %s, with %d prompts',
    async (typedTime, expectedCount) => {
      device.clock.setTime(RESET_TIME);
      answer = {source: 'manual', time: new Date(typedTime)};
      await sellCable();
      answer = {source: 'server'};
      await setConnected(true);

      expect((await sellCable()).createdAt).toBe('2027-01-07T06:00:00.000Z');
      expect(promptCount).toBe(expectedCount);
    },
  );

  test('correcting the clock while the prompt is open continues the save', async () => {
    device.clock.setTime(RESET_TIME);
    answer = undefined;
    const pendingSale = sellCable();
    await new Promise<void>(resolve => device.session.clock.subscribeToChanges(resolve));

    correctDeviceClock();
    device.setForeground(true);

    expect((await pendingSale).createdAt).toBe('2027-01-07T06:00:00.000Z');
  });
});

describe.each([
  ['was reset to 2010', RESET_TIME],
  ['is 3 hours slow', '2027-01-07T03:00:00Z'],
  ['is 6 months fast', '2027-07-07T06:00:00Z'],
])('offline after the answer for a clock that %s', (_description, timestamp) => {
  beforeEach(async () => {
    device.clock.setTime(timestamp);
    advanceTimeAwake(HOUR_MS);
    await sellCable();
    await setConnected(false);
    answer = null;
  });

  test('the corrected time advances through a sleep', async () => {
    advanceTimeAsleep(9 * HOUR_MS);

    expect((await sellCable()).createdAt).toBe('2027-01-07T16:00:00.000Z');
  });

  test('the answer holds after a restart', async () => {
    advanceTimeAsleep(20 * MINUTE_MS);
    await restartApp();

    expect((await sellCable()).createdAt).toBe('2027-01-07T07:20:00.000Z');
  });

  test('a reset of the clock ends the answer', async () => {
    device.clock.setTime(RESET_TIME);
    await restartApp();

    await expect(sellCable()).rejects.toThrow(ClockUnconfirmedError);
  });

  test('a change to another wrong year ends the answer', async () => {
    device.clock.setTime('2035-01-01T00:00:00Z');

    await expect(sellCable()).rejects.toThrow(ClockUnconfirmedError);
  });

  test('the offset is not applied to a corrected clock', async () => {
    correctDeviceClock();
    answer = {source: 'device'};

    expect((await sellCable()).createdAt).toBe('2027-01-07T07:00:00.000Z');
  });
});

test.each([
  [RESET_TIME, false],
  ['2027-07-07T06:00:00Z', false],
  ['2027-01-07T03:00:00Z', true],
])(
  'correcting the clock from %s with isConnected %s causes no second prompt',
  async (timestamp, isConnected) => {
    device.clock.setTime(timestamp);
    await sellCable();
    await setConnected(isConnected);
    correctDeviceClock();

    await sellCable();

    expect(promptCount).toBe(1);
  },
);
