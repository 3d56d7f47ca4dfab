import {
  addStaffClient,
  createShopOnServer,
  pullPage,
  pushOps,
  sendRequest,
  setUpPostgresServer,
} from '../../../../__tests__/support/server';
import {holdBusinessLock} from '../../../../__tests__/support/server/holdBusinessLock';
import {countStatements} from '../../../../dev/postgres/countStatements';

const {getServer, advanceClock} = setUpPostgresServer();
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

test.each(['GET /sync/changes', 'GET /health'])(
  "serves %s while nine pushes wait for another shop's lock",
  async route => {
    const busyOwner = await createShopOnServer(getServer());
    const releaseLock = await holdBusinessLock(getServer().store, busyOwner.business.id);
    const pushes = Array.from({length: 9}, () => pushOps(busyOwner, []));
    // It is authenticated after the pushes, so they are waiting when it returns.
    await pullPage(busyOwner);

    const {status} = await sendRequest(owner, route);
    await Promise.all([releaseLock(), ...pushes]);

    expect(status).toBe(200);
  },
);

test('serves a pull while nine slow reads of another shop are in progress', async () => {
  const {business} = await createShopOnServer(getServer());
  let endReads;
  const readsEnded = new Promise(resolve => (endReads = resolve));
  const reads = Array.from({length: 9}, () =>
    getServer().store.readSnapshot(business.id, () => readsEnded),
  );

  const {status} = await sendRequest(owner, 'GET /sync/changes');
  endReads();
  await Promise.all(reads);

  expect(status).toBe(200);
});

test('refuses a write while 100 of the business are queued', async () => {
  const writes = Array.from({length: 101}, () =>
    getServer().store.runQueuedTransaction(owner.business.id, async () => undefined),
  );

  expect((await Promise.allSettled(writes)).slice(99)).toMatchObject([
    {status: 'fulfilled'},
    {reason: {code: 'rate_limited'}},
  ]);
});

describe('an idle poll', () => {
  test.each([
    [30_000, 4],
    [3_600_000, 5],
  ])('after %i ms runs %i statements', async (elapsedMs, expectedCount) => {
    const {cursor, journalUpdate} = await pullPage(owner);
    const {checkpoint} = journalUpdate;
    advanceClock(elapsedMs);

    expect(await countStatements(() => pullPage({...owner, checkpoint}, cursor))).toBe(
      expectedCount,
    );
  });

  test('of a shared device renews every token within 5 statements', async () => {
    const cashier = await addStaffClient(owner, ['cashier'], owner.deviceId);
    const buyer = await addStaffClient(owner, ['buyer'], owner.deviceId);
    const client = {...owner, staffTokens: [cashier.token, buyer.token]};
    const {cursor, journalUpdate} = await pullPage(client);
    const {checkpoint} = journalUpdate;
    advanceClock(3_600_000);

    expect(await countStatements(() => pullPage({...client, checkpoint}, cursor))).toBe(5);
  });

  test("updates the device's lastSyncedAt", async () => {
    const {cursor} = await pullPage(owner);
    advanceClock(30_000);

    await pullPage(owner, cursor);

    expect((await sendRequest(owner, 'GET /devices')).body.devices).toMatchObject([
      {lastSyncedAt: '2026-10-05T06:00:30.000Z'},
    ]);
  });
});
