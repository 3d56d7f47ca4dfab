import {generateId} from '@torit/domain';
import {
  addStaffClient,
  callApi,
  createShopOnServer,
  sendRequest,
  setUpPostgresServer,
} from '../../../__tests__/support/server';
import {DEFAULT_RATE_LIMITS} from '../security/rateLimits';

const {getServer, runSql} = setUpPostgresServer({
  rateLimits: {
    ...DEFAULT_RATE_LIMITS,
    codeRequestsPerEmail: 2,
    codeRequestsPerIp: 5,
    codeVerificationsPerIp: 8,
  },
});
let owner;

beforeEach(async () => {
  await runSql('delete from request_counters');
  owner = await createShopOnServer(getServer());
});

function listDeviceKeys({business, deviceId}) {
  return [{businessId: business.id, deviceId}];
}

/** Sends the owner's email `requestCount` times, and returns the last status. */
async function sendCodeRequests(step, body = {}, requestCount = 1) {
  let response;
  for (let requestIndex = 0; requestIndex < requestCount; requestIndex += 1) {
    response = await sendRequest({server: getServer()}, `POST /auth/otp/${step}`, {
      email: owner.staff.email,
      ...body,
    });
  }
  return response.status;
}

describe('a device on which the email has signed in', () => {
  test("gets a code after a stranger has used up the email's and the address's limits", async () => {
    await sendCodeRequests('request', {}, 6);

    expect(await sendCodeRequests('request', {deviceKeys: listDeviceKeys(owner)})).toBe(204);
  });

  test.each([
    ['requests a code', () => sendCodeRequests('request')],
    ['guesses ten times', () => sendCodeRequests('verify', {code: '000000'}, 10)],
  ])('keeps its code when a stranger %s', async (_description, actAsStranger) => {
    const deviceKeys = listDeviceKeys(owner);
    await sendCodeRequests('request', {deviceKeys});
    const code = getServer().getSignInCode(owner.staff.email);

    await actAsStranger();

    expect(await sendCodeRequests('verify', {code, deviceKeys})).toBe(200);
  });

  test('has a limit of its own', async () => {
    expect(await sendCodeRequests('request', {deviceKeys: listDeviceKeys(owner)}, 3)).toBe(429);
  });
});

async function createShopThatListsOwner() {
  const stranger = await createShopOnServer(getServer());
  await callApi(stranger, 'POST /staff', {
    name: 'Nadia',
    email: owner.staff.email,
    roles: ['cashier'],
  });
  return stranger;
}

test.each([
  ['an invented device', async () => ({...owner, deviceId: generateId()})],
  ["a colleague's device", () => addStaffClient(owner, ['cashier'])],
  ['a device of another shop that lists the email', createShopThatListsOwner],
])("%s shares the strangers' limit", async (_description, createClient) => {
  const deviceKeys = listDeviceKeys(await createClient());
  await sendCodeRequests('request');

  expect(await sendCodeRequests('request', {deviceKeys})).toBe(429);
});
