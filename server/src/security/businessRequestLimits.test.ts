import {
  createShopOnServer,
  sendRequest,
  setUpPostgresServer,
} from '../../../__tests__/support/server';
import {holdBusinessLock} from '../../../__tests__/support/server/holdBusinessLock';
import {DEV_SERVER_OPTIONS} from '../../../dev/fakeServer/devServerOptions';

const {getServer, advanceClock} = setUpPostgresServer({
  rateLimits: {
    ...DEV_SERVER_OPTIONS.rateLimits,
    requestsPerBusinessPerMinute: 3,
    concurrentRequestsPerBusiness: 2,
  },
});
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

async function sendPulls(client, pullCount) {
  const statuses = [];
  while (statuses.length < pullCount) {
    statuses.push((await sendRequest(client, 'GET /sync/changes')).status);
  }
  return statuses;
}

test('refuses the requests past the limit of a minute', async () => {
  expect(await sendPulls(owner, 4)).toEqual([200, 200, 200, 429]);
});

test('accepts requests again in the next minute', async () => {
  await sendPulls(owner, 4);

  advanceClock(60_000);

  expect(await sendPulls(owner, 1)).toEqual([200]);
});

test('counts each business separately', async () => {
  await sendPulls(owner, 4);

  expect(await sendPulls(await createShopOnServer(getServer()), 1)).toEqual([200]);
});

test('does not count requests without a valid token', async () => {
  await sendPulls({...owner, token: 'invalid'}, 4);

  expect(await sendPulls(owner, 1)).toEqual([200]);
});

test('refuses a request past the concurrency limit without queueing it', async () => {
  const releaseLock = await holdBusinessLock(getServer().store, owner.business.id);
  const pushes = [1, 2, 3].map(() => sendRequest(owner, 'POST /sync/outbox', {operations: []}));

  await Promise.race(pushes);
  await releaseLock();

  const responses = await Promise.all(pushes);
  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 429]);
});
