import {deriveEmiPlanId} from '@torit/domain';
import {addDevice, collectAmount, sellWithDue, voidSale} from '../../dev/devices';
import {buildCustomer} from '../../dev/fixtures';
import {calculateExpectedCash} from '../../src/reports/drawer';
import {listPlanCollections} from '../../src/services/collection.service';
import {getCustomerDetail} from '../../src/services/customerDetail.service';
import {closeDay, getOpenDrawer} from '../../src/services/drawer.service';
import {listProviderPayments} from '../../src/services/reconciliation.service';
import {getDocumentText} from '../support/documents';
import {setUpShop} from '../support/fakeShop';
import {getMoneyFlow} from '../support/ledger';

const CASH = {method: 'cash', trxId: null};
const BKASH = {method: 'walletA', trxId: 'BK70C9D1E2'};
const NAGAD = {method: 'walletB', trxId: 'NG55AA66'};

let owner;
let cashier;
let setTime;
let customer;
let saleIds;
let collectionId;

function correctCollection(device, tender, previousTender = CASH) {
  return device.commitOperation('collection.correct', {id: collectionId, previousTender, tender});
}

function reverseCollection() {
  return owner.commitOperation('collection.reverse', {id: collectionId, reason: 'Wrong customer'});
}

async function syncDevices(firstDevice = cashier) {
  for (const device of [firstDevice, owner, cashier, owner]) {
    await device.syncNow();
  }
}

async function listFlagReasons() {
  return (await owner.listRows('flaggedOperations')).map(flag => flag.reason);
}

async function getNetAmounts() {
  return {
    cash: (await getMoneyFlow(owner)).netMinor,
    walletA: (await getMoneyFlow(owner, {method: 'walletA'})).netMinor,
  };
}

function listBkashPayments() {
  return listProviderPayments(owner.session.database.orm, {provider: 'walletA', month: '2027-01'});
}

// A cashier collects 400 in cash towards dues of 300 and 200.
beforeEach(async () => {
  ({device: owner, setTime} = await setUpShop());
  customer = buildCustomer();
  await owner.commitOperation('customer.create', customer);
  saleIds = [
    await sellWithDue(owner, customer, 300_00),
    await sellWithDue(owner, customer, 200_00),
  ];
  await owner.syncNow();
  cashier = await addDevice(owner, {roles: ['cashier']});
  collectionId = await collectAmount(cashier, saleIds, 400_00);
  await syncDevices();
});

describe('a cash collection that the owner corrects to bKash the next day', () => {
  beforeEach(async () => {
    setTime('2027-01-08T10:00+06:00');
    await correctCollection(owner, BKASH);
    await owner.syncNow();
  });

  test('is bKash money of its own day', async () => {
    expect(await getNetAmounts()).toEqual({cash: 0, walletA: 400_00});
  });

  test('counts no cash in or out', async () => {
    expect(await getMoneyFlow(owner)).toEqual({inMinor: 0, outMinor: 0, netMinor: 0});
  });

  test('is one transaction in reconciliation', async () => {
    expect(await listBkashPayments()).toMatchObject([
      {...BKASH, collectionId, amountMinor: 400_00, paymentDate: '2027-01-07', isReversed: false},
    ]);
  });

  test('leaves reconciliation when it is corrected again', async () => {
    await correctCollection(owner, NAGAD, BKASH);

    expect(await listBkashPayments()).toEqual([]);
  });

  test('is listed once on its plan', async () => {
    expect(
      await listPlanCollections(owner.session.database.orm, deriveEmiPlanId(saleIds[0])),
    ).toMatchObject([{...BKASH, amountMinor: 300_00, totalMinor: 400_00, reversedMinor: 0}]);
  });

  test.each([
    ['another collection', () => collectAmount(owner, saleIds, 30_00), 70_00],
    ['its reversal', reverseCollection, 500_00],
  ])('counts once in the balance after %s', async (_description, changeBalance, balanceMinor) => {
    await changeBalance();

    expect(await getCustomerDetail(owner.session.database.orm, customer.id)).toMatchObject({
      balanceMinor,
    });
  });
});

test('a correction changes only the method on the slip', async () => {
  const issuedText = await getDocumentText(owner, 'collectionSlip', collectionId);
  setTime('2027-01-08T10:00+06:00');

  await correctCollection(owner, BKASH);

  expect(await getDocumentText(owner, 'collectionSlip', collectionId)).toBe(
    issuedText.replace(/ Cash$/m, ' bKash · BK70C9D1E2'),
  );
});

test('a correction after a close does not change the open drawer', async () => {
  await closeDay(owner.session, {
    openingMinor: 0,
    countedMinor: 0,
    retainedMinor: 0,
    note: null,
    isRecount: false,
  });
  setTime('2027-01-07T22:00+06:00');

  await correctCollection(owner, BKASH);

  expect(calculateExpectedCash(0, await getOpenDrawer(owner.session))).toBe(0);
});

test.each([0, 1])('a void of sale %i does not reverse the whole transaction', async saleIndex => {
  await correctCollection(owner, BKASH);

  await voidSale(owner, saleIds[saleIndex]);

  expect(await listBkashPayments()).toContainEqual(
    expect.objectContaining({amountMinor: 400_00, isReversed: false}),
  );
});

test('a correction to the transaction ID of another payment is refused', async () => {
  await collectAmount(owner, saleIds, 50_00, BKASH);

  await expect(correctCollection(owner, BKASH)).rejects.toThrow(/corrected_trx_id_used/);
});

describe('a cashier', () => {
  test('corrects their own collection, which is listed for the owner', async () => {
    await correctCollection(cashier, BKASH);

    await syncDevices();

    expect(await listFlagReasons()).toEqual(['staff_correction']);
  });

  test('cannot correct another’s collection', async () => {
    collectionId = await collectAmount(owner, saleIds, 50_00);
    await syncDevices();

    await expect(correctCollection(cashier, BKASH)).rejects.toThrow(/role_required/);
  });

  test('cannot correct a collection on the next day', async () => {
    setTime('2027-01-08T10:00+06:00');
    cashier.clock.setTime('2027-01-08T10:00+06:00');

    await expect(correctCollection(cashier, BKASH)).rejects.toThrow(/role_required/);
  });
});

describe.each([
  ['first', () => cashier],
  ['last', () => owner],
])('an offline correction to bKash that syncs %s', (_order, getFirstDevice) => {
  beforeEach(() => correctCollection(cashier, BKASH));

  test('leaves no money after another phone’s reversal', async () => {
    await reverseCollection();

    await syncDevices(getFirstDevice());

    expect(await getNetAmounts()).toEqual({cash: 0, walletA: 0});
  });

  test('keeps the cash that another phone’s void paid back', async () => {
    await voidSale(owner, saleIds[0]);

    await syncDevices(getFirstDevice());

    expect(await getNetAmounts()).toEqual({cash: -300_00, walletA: 400_00});
  });

  test('shows as paid back after another phone’s void', async () => {
    await voidSale(owner, saleIds[0]);

    await syncDevices(getFirstDevice());

    expect(
      await listPlanCollections(owner.session.database.orm, deriveEmiPlanId(saleIds[0])),
    ).toMatchObject([{reversedMinor: 300_00}]);
  });

  test('tells the owner of another phone’s correction', async () => {
    await correctCollection(owner, NAGAD);

    await syncDevices(getFirstDevice());

    expect(await listFlagReasons()).toContain('payment_already_changed');
  });
});
