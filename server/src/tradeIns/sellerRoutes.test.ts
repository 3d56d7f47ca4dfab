import {generateId} from '@torit/domain';
import {
  addStaffClient,
  callApi,
  createShopOnServer,
  pullRows,
  pushOp,
  setUpPostgresServer,
  SMS_CREDENTIALS,
  stockShop,
} from '../../../__tests__/support/server';
import {buildTradeInPayload} from '../../../dev/fixtures';

const {getServer, startInstance} = setUpPostgresServer();
let owner;
let buyer;
let tradeIn;
let seller;

beforeEach(async () => {
  getServer().setSmsFailing(false);
  owner = await createShopOnServer(getServer());
  buyer = await addStaffClient(owner, ['buyer']);
  const {phone} = await stockShop(owner);
  tradeIn = buildTradeInPayload({
    branchId: owner.branchId,
    productId: phone.id,
    phoneVerified: 'otp',
  });
  seller = {tradeInId: tradeIn.id, phone: tradeIn.sellerPhone};
  await callApi(owner, 'PUT /credentials/sms', SMS_CREDENTIALS);
});

async function requestSellerCode(client = buyer) {
  await callApi(client, 'POST /seller-otp/request', {...seller, language: 'bn'});
  return getServer().getSmsCode(seller.phone);
}

test.each([
  ['the verified id and phone', {}, 'otp'],
  ['another phone', {sellerPhone: '01999999999'}, 'manual'],
  ['another id', {id: generateId()}, 'manual'],
])('records a trade-in with %s', async (_description, overrides, expectedMethod) => {
  await callApi(buyer, 'POST /seller-otp/verify', {...seller, code: await requestSellerCode()});

  await pushOp(buyer, 'tradeIn.create', {...tradeIn, ...overrides});

  expect(await pullRows(owner, 'tradeIns')).toMatchObject([{phoneVerified: expectedMethod}]);
});

test('refuses the code of another phone', async () => {
  const verification = {...seller, phone: '01999999999', code: await requestSellerCode()};

  await expect(callApi(buyer, 'POST /seller-otp/verify', verification)).rejects.toThrow(
    '400 code_invalid',
  );
});

test('reports sms_not_configured after the credentials are deleted', async () => {
  await callApi(owner, 'DELETE /credentials/sms');

  await expect(requestSellerCode()).rejects.toThrow('409 sms_not_configured');
});

test('reports sms_not_configured when the server has no gateway', async () => {
  const server = await startInstance({smsGateway: null});

  await expect(requestSellerCode({...buyer, server})).rejects.toThrow('409 sms_not_configured');
});

test('reports sms_failed when the gateway fails', async () => {
  getServer().setSmsFailing(true);

  await expect(requestSellerCode()).rejects.toThrow('502 sms_failed');
});

test('sends with the latest credentials of the shop', async () => {
  const sendSms = jest.fn();
  const server = await startInstance({smsGateway: {sendSms}});
  await callApi(owner, 'PUT /credentials/sms', {...SMS_CREDENTIALS, apiKey: 'second-key'});

  await callApi({...buyer, server}, 'POST /seller-otp/request', {...seller, language: 'en'});

  expect(sendSms).toHaveBeenCalledWith(
    expect.objectContaining({apiKey: 'second-key', senderId: 'NODI'}),
  );
});

test("serves the seller's identity to a buyer", async () => {
  await pushOp(buyer, 'tradeIn.create', tradeIn);

  const identity = await callApi(buyer, `GET /trade-ins/${tradeIn.id}/identity`);

  expect(identity).toEqual({
    tradeInId: tradeIn.id,
    sellerNid: '5512345678',
    nidPhotoId: tradeIn.nidPhotoId,
  });
});
