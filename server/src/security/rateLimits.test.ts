import {generateId} from '@torit/domain';
import {
  callApi,
  createShopOnServer,
  generateEmail,
  sendRequest,
  setUpPostgresServer,
  SMS_CREDENTIALS,
} from '../../../__tests__/support/server';
import {DEFAULT_RATE_LIMITS} from './rateLimits';

const HOUR_MS = 60 * 60 * 1000;
const {getServer, startInstance, advanceClock, runSql} = setUpPostgresServer({
  rateLimits: {
    ...DEFAULT_RATE_LIMITS,
    codeRequestsPerEmail: 1,
    dailyCodeRequestsPerEmail: 2,
    codeRequestsPerIp: 2,
    codeVerificationsPerIp: 2,
    sellerCodesPerPhone: 1,
    sellerCodesPerBusiness: 2,
  },
});

beforeEach(() => runSql('delete from request_counters'));

async function collectStatuses(client, route, bodies) {
  const statuses = [];
  for (const body of bodies) {
    statuses.push((await sendRequest(client, route, body)).status);
  }
  return statuses;
}

function requestCodes(server, emails) {
  return collectStatuses(
    {server},
    'POST /auth/otp/request',
    emails.map(email => ({email})),
  );
}

test('counts the code requests of an email across instances', async () => {
  await requestCodes(getServer(), ['nadia@example.com']);

  expect(await requestCodes(await startInstance(), ['Nadia@example.com'])).toEqual([429]);
});

test('limits the code requests of an IP address', async () => {
  const emails = [generateEmail(), generateEmail(), generateEmail()];

  expect(await requestCodes(getServer(), emails)).toEqual([204, 204, 429]);
});

test('starts a new count after an hour', async () => {
  const emails = ['nadia@example.com', 'nadia@example.com'];
  await requestCodes(getServer(), emails);
  advanceClock(HOUR_MS);

  expect(await requestCodes(getServer(), emails)).toEqual([204, 429]);
});

test.each([
  [21, 429],
  [22, 204],
])(
  'answers an email %i hours after its daily limit with %i',
  async (delayHours, expectedStatus) => {
    await requestCodes(getServer(), ['nadia@example.com']);
    advanceClock(2 * HOUR_MS);
    await requestCodes(getServer(), ['nadia@example.com']);
    advanceClock(delayHours * HOUR_MS);

    expect(await requestCodes(getServer(), ['nadia@example.com'])).toEqual([expectedStatus]);
  },
);

test('deletes counters a day after they expire', async () => {
  await requestCodes(getServer(), [generateEmail()]);
  advanceClock(49 * HOUR_MS);

  await requestCodes(getServer(), [generateEmail()]);

  expect(await runSql('select * from request_counters')).toHaveLength(3);
});

test('limits the verifications of an IP address', async () => {
  const bodies = Array.from({length: 3}, () => ({email: generateEmail(), code: '123456'}));

  const statuses = await collectStatuses({server: getServer()}, 'POST /auth/otp/verify', bodies);

  expect(statuses).toEqual([400, 400, 429]);
});

test.each([
  ['a phone', ['01711111111', '01711111111'], [204, 429]],
  ['a business', ['01711111111', '01722222222', '01733333333'], [204, 204, 429]],
])('limits the seller codes of %s', async (_description, phones, expectedStatuses) => {
  const owner = await createShopOnServer(getServer());
  await callApi(owner, 'PUT /credentials/sms', SMS_CREDENTIALS);
  const bodies = phones.map(phone => ({tradeInId: generateId(), phone, language: 'en'}));

  expect(await collectStatuses(owner, 'POST /seller-otp/request', bodies)).toEqual(
    expectedStatuses,
  );
});
