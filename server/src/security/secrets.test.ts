import {
  callApi,
  createShopOnServer,
  NID_PHOTO,
  populateShop,
  pullPage,
  pushOp,
  sendRequest,
  setUpPostgresServer,
  SMS_CREDENTIALS,
} from '../../../__tests__/support/server';
import {generateId} from '@torit/domain';

const {getServer, dumpTables, readLog, runWithFailingInserts} = setUpPostgresServer();
let owner;
let shop;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
  shop = await populateShop(owner);
});

/** Returns the secrets that `text` contains in any encoding in which a table or a log shows bytes. */
function findSecrets(text) {
  const secrets = [
    Buffer.from(shop.tradeIn.sellerNid),
    Buffer.from(SMS_CREDENTIALS.apiKey),
    Buffer.from(owner.token),
    Buffer.from(NID_PHOTO.jpegBase64, 'base64').subarray(0, 30),
  ];
  return secrets
    .flatMap(secret => ['utf8', 'hex', 'base64'].map(encoding => secret.toString(encoding)))
    .filter(encodedSecret => text.includes(encodedSecret));
}

test.each([
  ['the tables', async () => (await dumpTables(owner.business.id)).join(), 'photo_contents'],
  ['the log', readLog, '/credentials/sms'],
  ['a pull', async () => JSON.stringify(await pullPage(owner)), 'tradeIns'],
])('no NID, photo, gateway key or token is in %s', async (_description, readText, expectedText) => {
  const text = await readText();

  expect(text).toContain(expectedText);
  expect(findSecrets(text)).toEqual([]);
});

test.each([
  [
    'seller_identities',
    () => pushOp(owner, 'tradeIn.create', shop.payloadsByType['tradeIn.create']),
  ],
  ['photo_contents', () => sendRequest(owner, `PUT /photos/${generateId()}`, NID_PHOTO)],
  ['gateway_credentials', () => sendRequest(owner, 'PUT /credentials/card', SMS_CREDENTIALS)],
])('a failed insert into %s is logged without a secret', async (tableName, sendWrite) => {
  await runWithFailingInserts(tableName, '23514', sendWrite);

  expect(readLog()).toContain(tableName);
  expect(findSecrets(readLog())).toEqual([]);
});

test('a failed query is logged without its parameters or the failing row', async () => {
  const tradeIn = shop.payloadsByType['tradeIn.create'];

  await runWithFailingInserts('trade_ins', '23514', () => pushOp(owner, 'tradeIn.create', tradeIn));

  expect(readLog()).toContain('23514');
  expect(readLog()).not.toContain(tradeIn.sellerName);
});

test('a rejected trade-in is logged without its NID', async () => {
  await pushOp(owner, 'tradeIn.create', {...shop.tradeIn, sellerNid: `${shop.tradeIn.sellerNid}9`});

  expect(readLog()).toContain('invalid_nid');
  expect(findSecrets(readLog())).toEqual([]);
});

test('GET /credentials returns only the gateway and the time', async () => {
  expect(await callApi(owner, 'GET /credentials')).toEqual({
    credentials: [{gateway: 'sms', updatedAt: '2026-10-05T06:00:00.000Z'}],
  });
});
