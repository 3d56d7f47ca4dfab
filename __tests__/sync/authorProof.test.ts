import {
  addAccountByEmail,
  addDevice,
  OWNER_EMAIL,
  returnLines,
  signInDevice,
  voidSale,
} from '../../dev/devices';
import {listSignedOutTokens} from '../../src/session/signedOutTokens';
import {createApiClient} from '../../src/sync/apiClient';
import {loseNextResponse} from '../support/interceptRequests';
import {setUpSharedShop} from '../support/sharedShop';

const CASHIER_EMAIL = 'staff.cashier@example.com';

let shop;
let device;
let saleId;

async function returnCable(returningDevice) {
  const [line] = await returningDevice.listRows('saleLines');
  await returnLines(returningDevice, saleId, [{saleLineId: line.id, qty: 1, isFaulty: false}]);
}

const PAYOUTS = [
  ['void', payingDevice => voidSale(payingDevice, saleId)],
  ['refund', returnCable],
];

const renameShop = () => device.commitOperation('business.update', {changes: {name: 'Renamed'}});

/** Leaves the device as the released build did after a sign-out: no other token remains. */
const signInCashierAlone = () => signInDevice(device, {email: CASHIER_EMAIL});

async function readPayoutAndFlags(paymentType) {
  const payments = await shop.listServerRows('payments');
  const flags = await shop.listServerRows('flaggedOperations');
  return {
    amountMinor: payments.find(payment => payment.paymentType === paymentType)?.amountMinor,
    flags: flags.map(flag => [flag.reason, flag.amountMinor]),
  };
}

function sendWithToken(token) {
  return createApiClient(device.platform, {token, tenantKey: device.session}).sendRequest(
    'GET',
    '/sync/changes',
  );
}

beforeEach(async () => {
  shop = await setUpSharedShop();
  device = shop.device;
  saleId = await shop.sellCable();
  await device.syncNow();
  await shop.switchToOwner();
});

test("an owner's change is applied while the cashier is active", async () => {
  await renameShop();
  await shop.switchToCashier();

  await device.syncNow();

  expect(await shop.listServerRows('businesses')).toMatchObject([{name: 'Renamed'}]);
});

describe('an owner who signs out before the push', () => {
  let ownerToken;

  beforeEach(async () => {
    [ownerToken] = device.session.accounts.listTokens();
    await renameShop();
    await device.session.accounts.removeAccount(shop.ownerId);
  });

  test('has their change applied', async () => {
    await device.syncNow();

    expect(await shop.listServerRows('businesses')).toMatchObject([{name: 'Renamed'}]);
  });

  test('has their change applied after everyone signed out and the cashier signed in', async () => {
    await device.session.closeSession();
    await device.session.accounts.removeAllAccounts();

    await signInDevice(device, {email: CASHIER_EMAIL});

    expect(await shop.listServerRows('businesses')).toMatchObject([{name: 'Renamed'}]);
  });

  test('has their token revoked after the push', async () => {
    await device.syncNow();

    await expect(sendWithToken(ownerToken)).rejects.toMatchObject({code: 'unauthorized'});
  });

  test('has their token revoked by a request that closeSession can abort', async () => {
    const {sendHttpRequest} = device.platform;
    let revocationSignal;
    device.platform.sendHttpRequest = (url, init) => {
      if (url.endsWith('/auth/sign-out')) {
        revocationSignal = init.signal;
      }
      return sendHttpRequest(url, init);
    };
    await device.syncNow();

    await device.session.closeSession();

    expect(revocationSignal.aborted).toBe(true);
  });

  test('leaves no token in the Keychain, even if the response to the revocation is lost', async () => {
    loseNextResponse(device, 'POST /auth/sign-out');
    await device.syncNow();

    await device.syncNow();

    expect(await listSignedOutTokens(device.platform, device.session.businessId)).toEqual([]);
  });
});

test('signing in again for a forgotten PIN revokes the earlier token', async () => {
  const [earlierToken] = device.session.accounts.listTokens();
  await addAccountByEmail(device, OWNER_EMAIL);

  await device.syncNow();

  await expect(sendWithToken(earlierToken)).rejects.toMatchObject({code: 'unauthorized'});
});

test.each(PAYOUTS)(
  "a %s without the owner's token is stored and flagged",
  async (paymentType, payOut) => {
    await payOut(device);

    await signInCashierAlone();

    expect(await readPayoutAndFlags(paymentType)).toEqual({
      amountMinor: -50_00,
      flags: [['unverified_author', 50_00]],
    });
  },
);

test("a void of a 37-day-old sale without the owner's token is flagged for both reasons", async () => {
  await voidSale(device, saleId);
  await device.session.database.orm.run(
    "UPDATE outbox SET created_at = '2027-02-13T06:00:00.000Z'",
  );

  await signInCashierAlone();

  expect((await readPayoutAndFlags('void')).flags).toEqual(
    expect.arrayContaining([
      ['unverified_author', 50_00],
      ['void_period_ended', 50_00],
    ]),
  );
});

test.each(PAYOUTS)(
  'a %s by a co-owner demoted while offline is stored and flagged',
  async (paymentType, payOut) => {
    const coOwnerDevice = await addDevice(device, {roles: ['owner']});
    await device.session.apiClient.sendRequest('PATCH', `/staff/${coOwnerDevice.session.staffId}`, {
      roles: ['cashier'],
    });
    await payOut(coOwnerDevice);

    await coOwnerDevice.syncNow();

    expect(await readPayoutAndFlags(paymentType)).toEqual({
      amountMinor: -50_00,
      flags: [['former_role', 50_00]],
    });
  },
);

test("a queued sale is numbered under another staff member's token", async () => {
  const id = await shop.sellCable();

  await signInCashierAlone();

  expect(await shop.listServerRows('sales')).toContainEqual(
    expect.objectContaining({id, staffId: shop.ownerId, receiptNo: 'BR1-2026-27-000002'}),
  );
});

describe("a cashier's approved void", () => {
  beforeEach(async () => {
    await shop.switchToCashier();
    shop.approveRequests();
    await voidSale(device, saleId);
  });

  test('is not flagged if the approver signs out before the push', async () => {
    await device.session.accounts.removeAccount(shop.ownerId);

    await device.syncNow();

    expect(await readPayoutAndFlags('void')).toEqual({amountMinor: -50_00, flags: []});
  });

  test("is stored and flagged without the approver's token", async () => {
    await signInCashierAlone();

    expect(await readPayoutAndFlags('void')).toEqual({
      amountMinor: -50_00,
      flags: [['unverified_approver', 50_00]],
    });
  });
});
