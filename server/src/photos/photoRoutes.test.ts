import {generateId, LIMITS} from '@torit/domain';
import {
  addStaffClient,
  callApi,
  createShopOnServer,
  NID_PHOTO,
  sendRequest,
  setUpPostgresServer,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer();
const clients = {};
let photoPath;

beforeAll(async () => {
  clients.owner = await createShopOnServer(getServer());
  clients.buyer = await addStaffClient(clients.owner, ['buyer']);
  clients.cashier = await addStaffClient(clients.owner, ['cashier']);
});
beforeEach(() => {
  photoPath = `/photos/${generateId()}`;
});

test('keeps the first upload of an id', async () => {
  await callApi(clients.cashier, `PUT ${photoPath}`, NID_PHOTO);

  await callApi(clients.cashier, `PUT ${photoPath}`, {
    photoType: 'product',
    jpegBase64: '/9j/AAAA',
  });

  expect(await callApi(clients.owner, `GET ${photoPath}`)).toEqual(NID_PHOTO);
});

test.each([
  ['product', 'cashier', 200],
  ['claim', 'cashier', 200],
  ['trade_in', 'cashier', 403],
  ['nid', 'cashier', 403],
  ['trade_in', 'buyer', 200],
  ['nid', 'buyer', 200],
])('a %s photo gives a %s status %i', async (photoType, role, expectedStatus) => {
  await callApi(clients.owner, `PUT ${photoPath}`, {...NID_PHOTO, photoType});

  expect((await sendRequest(clients[role], `GET ${photoPath}`)).status).toBe(expectedStatus);
});

test.each([
  [LIMITS.photoBytes, 204],
  [LIMITS.photoBytes + 1024, 413],
])('an upload of %i bytes gets status %i', async (byteCount, expectedStatus) => {
  const jpegBase64 = Buffer.alloc(byteCount, 'ffd8ff', 'hex').toString('base64');

  const {status} = await sendRequest(clients.owner, `PUT ${photoPath}`, {
    photoType: 'claim',
    jpegBase64,
  });

  expect(status).toBe(expectedStatus);
});

test('refuses a file that is not a JPEG', async () => {
  const upload = callApi(clients.owner, `PUT ${photoPath}`, {
    photoType: 'claim',
    jpegBase64: 'iVBORw0KGgo=',
  });

  await expect(upload).rejects.toThrow('400 invalid_request');
});
