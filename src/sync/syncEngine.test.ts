import {interceptRequests, runDuringNextRequest} from '../../__tests__/support/interceptRequests';
import {setUpStockedShop} from '../../__tests__/support/stockedShop';

let shop;
let device;
let syncEngine;
/** The fake time at which each sync started. */
let startTimes;

function waitForSyncEnd() {
  return new Promise(resolve =>
    syncEngine.subscribeToEvents(
      ({type}) => ['succeeded', 'failed'].includes(type) && resolve(type),
    ),
  );
}

/** Runs `trigger`, and resolves with the outcome of the sync that it starts. */
async function runUntilSyncEnds(trigger) {
  const [outcome] = await Promise.all([waitForSyncEnd(), trigger()]);
  return outcome;
}

async function runScheduledSyncs(syncCount) {
  const delaysMs = [];
  while (delaysMs.length < syncCount) {
    await runUntilSyncEnds(() => jest.advanceTimersToNextTimer());
    delaysMs.push(startTimes.at(-1) - startTimes.at(-2));
  }
  return delaysMs;
}

async function failOneSync() {
  shop.server.setMode('offline');
  await runUntilSyncEnds(() => syncEngine.requestSync());
}

beforeEach(async () => {
  shop = await setUpStockedShop();
  device = shop.device;
  syncEngine = device.session.syncEngine;
  // The fake server needs these two to serve a request.
  jest.useFakeTimers({now: 0, doNotFake: ['nextTick', 'setImmediate']});
  startTimes = [];
  syncEngine.subscribeToEvents(({type}) => type === 'started' && startTimes.push(Date.now()));
  await runUntilSyncEnds(() => syncEngine.startAutomaticSync());
});

afterEach(async () => {
  await device.session.closeSession();
  jest.useRealTimers();
});

describe('triggers', () => {
  test.each([
    ['a write', () => shop.sellCable()],
    ['entering the foreground', () => device.setForeground(true)],
    ['syncNow', () => syncEngine.syncNow()],
  ])('%s starts a sync at once', async (_description, trigger) => {
    await runUntilSyncEnds(trigger);

    expect(startTimes).toEqual([0, 0]);
  });

  test('polls every 30 s in the foreground', async () => {
    expect(await runScheduledSyncs(2)).toEqual([30_000, 30_000]);
  });

  test('does not poll in the background', async () => {
    device.setForeground(false);

    await jest.advanceTimersByTimeAsync(600_000);

    expect(startTimes).toEqual([0]);
  });

  test('starts nothing while offline', async () => {
    device.setConnected(false);

    await shop.sellCable();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(startTimes).toEqual([0]);
  });

  test('a reconnect in the background pushes without a timer', async () => {
    device.setConnected(false);
    await shop.sellCable();
    device.setForeground(false);

    await runUntilSyncEnds(() => device.setConnected(true));

    expect(await shop.listServerRows('sales')).toHaveLength(1);
  });

  test('starts nothing after stopAutomaticSync', async () => {
    await syncEngine.stopAutomaticSync();

    await shop.sellCable();
    device.setConnected(true);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(startTimes).toEqual([0]);
  });

  test('calls during a sync share one further sync', async () => {
    let queuedSyncs;
    runDuringNextRequest(device, 'GET /sync/changes', () => {
      queuedSyncs = [syncEngine.syncNow(), syncEngine.syncNow(), syncEngine.syncNow()];
    });
    startTimes = [];

    await syncEngine.syncNow();
    await Promise.all(queuedSyncs);

    expect(startTimes).toHaveLength(2);
  });
});

describe('backoff', () => {
  test('doubles from 2 s to 5 min', async () => {
    await failOneSync();

    expect(await runScheduledSyncs(10)).toEqual([
      2_000, 4_000, 8_000, 16_000, 32_000, 64_000, 128_000, 256_000, 300_000, 300_000,
    ]);
  });

  test('continues in the background', async () => {
    await failOneSync();

    device.setForeground(false);

    expect(await runScheduledSyncs(2)).toEqual([2_000, 4_000]);
  });

  test('ends with a success', async () => {
    await failOneSync();

    shop.server.setMode('normal');

    expect(await runScheduledSyncs(2)).toEqual([2_000, 30_000]);
  });

  test('restarts at 2 s after a reconnect', async () => {
    await failOneSync();
    await runScheduledSyncs(5);

    device.setConnected(false);
    await runUntilSyncEnds(() => device.setConnected(true));

    expect(await runScheduledSyncs(1)).toEqual([2_000]);
  });

  test('does not grow while each sync stores a page', async () => {
    let requestCount = 0;
    interceptRequests(device, 'GET /sync/changes', async sendRequest => {
      requestCount += 1;
      if (requestCount % 2 === 0) {
        throw new TypeError('Network request failed');
      }
      const page = await (await sendRequest()).json();
      return Response.json({...page, latestVersion: page.cursor + 1});
    });
    await runUntilSyncEnds(() => syncEngine.requestSync());

    expect(await runScheduledSyncs(3)).toEqual([2_000, 2_000, 2_000]);
  });

  test('extends the timeout until a page that takes 100 s arrives', async () => {
    const {sendHttpRequest} = shop.server;
    shop.server.sendHttpRequest = (url, init) => {
      jest.advanceTimersByTime(100_000);
      return sendHttpRequest(url, init);
    };
    const runSync = () => runUntilSyncEnds(() => syncEngine.requestSync());

    const outcomes = [await runSync(), await runSync(), await runSync()];

    expect(outcomes).toEqual(['failed', 'failed', 'succeeded']);
  });
});

test('pushes a backlog in batches of 100', async () => {
  const batchSizes = [];
  interceptRequests(device, 'POST /sync/outbox', (sendRequest, body) => {
    batchSizes.push(JSON.parse(body).operations.length);
    return sendRequest();
  });
  device.setConnected(false);
  await shop.queueCableSales(130);

  await runUntilSyncEnds(() => device.setConnected(true));

  expect(batchSizes).toEqual([100, 30]);
});
