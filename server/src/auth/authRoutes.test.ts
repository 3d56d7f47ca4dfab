import {
  addStaffClient,
  callApi,
  createShopOnServer,
  generateEmail,
  requestCodeByApi,
  sendRequest,
  setUpPostgresServer,
  signIn,
} from '../../../__tests__/support/server';
import {buildNewBusiness} from '../../../dev/fixtures';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const {getServer, startInstance, advanceClock} = setUpPostgresServer();
let email;

beforeEach(() => {
  email = generateEmail();
});

async function verifyCode(code) {
  const {body} = await sendRequest({server: getServer()}, 'POST /auth/otp/verify', {email, code});
  return body.token ? 'verified' : body.code;
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('a sign-in code', () => {
  test('is refused when wrong', async () => {
    const code = await requestCodeByApi(getServer(), email);

    expect(await verifyCode(getWrongCode(code))).toBe('code_invalid');
  });

  test('is refused for another email', async () => {
    const code = await requestCodeByApi(getServer(), generateEmail());

    expect(await verifyCode(code)).toBe('code_invalid');
  });

  test.each([
    [10 * MINUTE_MS - 1, 'verified'],
    [10 * MINUTE_MS, 'code_expired'],
  ])('after %i ms gives %s', async (elapsedMs, expected) => {
    const code = await requestCodeByApi(getServer(), email);
    advanceClock(elapsedMs);

    expect(await verifyCode(code)).toBe(expected);
  });

  test('stays valid after a resend that fails', async () => {
    const code = await requestCodeByApi(getServer(), email);
    const server = await startInstance({
      mailer: {sendMail: () => Promise.reject(new Error('451'))},
    });

    await expect(requestCodeByApi(server, email)).rejects.toThrow('502 mail_failed');

    expect(await verifyCode(code)).toBe('verified');
  });

  test('works once, also when sent twice at the same time', async () => {
    const code = await requestCodeByApi(getServer(), email);

    const outcomes = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(outcomes.sort()).toEqual(['code_invalid', 'verified']);
  });

  test.each([
    [4, 'verified'],
    [5, 'code_expired'],
  ])('after %i wrong attempts gives %s', async (attemptCount, expected) => {
    const code = await requestCodeByApi(getServer(), email);
    await Promise.all(Array.from({length: attemptCount}, () => verifyCode(getWrongCode(code))));

    expect(await verifyCode(code)).toBe(expected);
  });
});

test('lists only the businesses in which the email is active', async () => {
  const owner = await createShopOnServer(getServer());
  const {staff} = await addStaffClient(owner, ['cashier']);
  await createShopOnServer(getServer(), {email: staff.email, name: 'Tania Telecom'});
  await callApi(owner, `PATCH /staff/${staff.id}`, {active: false});

  const {memberships} = await signIn(getServer(), staff.email);

  expect(memberships.map(membership => membership.business.name)).toEqual(['Tania Telecom']);
});

describe('a session', () => {
  test('expires after 90 idle days', async () => {
    const owner = await createShopOnServer(getServer());
    advanceClock(90 * DAY_MS);

    await expect(callApi(owner, 'GET /devices')).rejects.toThrow('401 unauthorized');
  });

  test('outlives 90 days while it is used', async () => {
    const owner = await createShopOnServer(getServer());
    advanceClock(89 * DAY_MS);
    await callApi(owner, 'GET /devices');
    advanceClock(89 * DAY_MS);

    expect((await sendRequest(owner, 'GET /devices')).status).toBe(200);
  });

  test('ends at sign-out', async () => {
    const owner = await createShopOnServer(getServer());

    await callApi(owner, 'POST /auth/sign-out');

    await expect(callApi(owner, 'GET /devices')).rejects.toThrow('401 unauthorized');
  });
});

describe('a token that is bound to no device', () => {
  test('cannot read the business of its email', async () => {
    const owner = await createShopOnServer(getServer());
    const {token} = await signIn(getServer(), owner.staff.email);

    await expect(callApi({...owner, token}, 'GET /sync/changes')).rejects.toThrow('401');
  });

  test.each([
    ['a day', () => advanceClock(DAY_MS)],
    ['sign-out', client => callApi(client, 'POST /auth/sign-out')],
  ])('is refused after %s', async (_description, invalidateToken) => {
    const client = {server: getServer(), token: (await signIn(getServer())).token};

    await invalidateToken(client);

    await expect(callApi(client, 'POST /businesses', buildNewBusiness())).rejects.toThrow('401');
  });
});
