import {generateId} from '@torit/domain';
import {addDevice, collectAmount, sellWithDue, voidSale} from '../../dev/devices';
import {buildCustomer} from '../../dev/fixtures';
import {calculateExpectedCash} from '../../src/reports/drawer';
import {listCloseResults} from '../../src/services/dayClose.service';
import {closeDay, getOpenDrawer} from '../../src/services/drawer.service';
import {getDocumentText} from '../support/documents';
import {setUpShop} from '../support/fakeShop';
import {getMoneyFlow} from '../support/ledger';
import {addUttaraDevice, returnFirstLine, sellAtPrice} from '../support/reportShop';

let owner;
let cashier;
let setShopTime;

/** `dayAndTime` is a Dhaka time in January 2027, such as `08T21:00`. */
function setTime(dayAndTime: string) {
  const timestamp = `2027-01-${dayAndTime}+06:00`;
  setShopTime(timestamp);
  cashier.clock.setTime(timestamp);
}

function countDrawer(device, countedMinor: number, retainedMinor: number, overrides = {}) {
  return closeDay(device.session, {
    openingMinor: 5_000_00,
    countedMinor,
    retainedMinor,
    note: null,
    isRecount: false,
    ...overrides,
  });
}

function moveCash(device, paymentType, amountMinor: number, note = 'Tea') {
  const {branchId} = device.session;
  return device.commitOperation('drawer.moveCash', {
    id: generateId(),
    branchId,
    paymentType,
    amountMinor,
    note,
  });
}

async function getExpectedCash(device) {
  const drawer = await getOpenDrawer(device.session);
  return calculateExpectedCash(drawer.previousClose.retainedMinor, drawer);
}

/** Syncs both devices and returns the owner's closes, oldest first. */
async function listSyncedResults() {
  for (const device of [owner, cashier, owner]) {
    await device.syncNow();
  }
  const filter = {branchId: null, firstDate: '2027-01-01', lastDate: '2027-01-31'};
  return (await listCloseResults(owner.session.database.orm, filter)).reverse();
}

beforeEach(async () => {
  ({device: owner, setTime: setShopTime} = await setUpShop());
  cashier = await addDevice(owner, {roles: ['cashier']});
});

describe('a day with 5,000 left, sales of 46,000, a collection, a refund and tea', () => {
  beforeEach(async () => {
    const customer = buildCustomer();
    await owner.commitOperation('customer.create', customer);
    const dueSaleId = await sellWithDue(owner, customer, 2_000_00);
    const returnedSaleId = await sellAtPrice(owner, 1_150_00);
    await countDrawer(owner, 6_150_00, 5_000_00);
    setTime('08T12:00');
    await sellAtPrice(owner, 46_000_00);
    await collectAmount(owner, [dueSaleId], 2_000_00);
    await returnFirstLine(owner, returnedSaleId);
    await moveCash(cashier, 'cash_out', 120_00);
    await listSyncedResults();
    setTime('08T21:00');
  });

  test('should hold 51,730', async () => {
    expect(await getExpectedCash(cashier)).toBe(51_730_00);
  });

  test('is 30 short when a cashier counts 51,700', async () => {
    await countDrawer(cashier, 51_700_00, 6_700_00);

    expect((await listSyncedResults())[1].differenceMinor).toBe(-30_00);
  });

  test('opens the next day with the 6,700 that was left', async () => {
    await countDrawer(cashier, 51_700_00, 6_700_00);

    setTime('09T10:00');

    expect(await getExpectedCash(cashier)).toBe(6_700_00);
  });

  test('prints the count and its causes', async () => {
    const closeId = await countDrawer(cashier, 51_700_00, 6_700_00);

    expect(await getDocumentText(cashier, 'dayCloseSlip', closeId)).toContain(
      [
        'Opening cash 5,000.00',
        'Sales 46,000.00',
        'Dues and instalments 2,000.00',
        'Refunds -1,150.00',
        'Cash out -120.00',
        'Should hold 51,730.00',
        'Counted cash 51,700.00',
        '৳30.00 short',
        'Taken out 45,000.00',
        'Left in the drawer 6,700.00',
      ].join('\n'),
    );
  });

  test.each([
    ['before the takings are removed', 51_700_00, [{isReplaced: true}, {differenceMinor: -30_00}]],
    [
      'after the takings are removed',
      6_700_00,
      [{isReplaced: false, differenceMinor: -30_00}, {differenceMinor: 0}],
    ],
  ])(
    'is 30 short once if a second offline phone counts %s',
    async (_name, countedMinor, expectedResults) => {
      await countDrawer(cashier, 51_700_00, 6_700_00);
      setTime('08T21:05');
      await countDrawer(owner, countedMinor, 6_700_00);

      expect((await listSyncedResults()).slice(1)).toMatchObject(expectedResults);
      expect(await getExpectedCash(owner)).toBe(6_700_00);
    },
  );

  test('opens a later day’s close with what an unseen close left', async () => {
    await countDrawer(cashier, 51_700_00, 6_700_00);
    setTime('09T21:00');
    await countDrawer(owner, 6_700_00, 6_700_00);

    expect((await listSyncedResults())[2]).toMatchObject({
      openingMinor: 6_700_00,
      differenceMinor: 0,
    });
  });

  test('replaces a mistyped count with a recount', async () => {
    await countDrawer(cashier, 5_170_00, 5_000_00);
    setTime('08T21:05');
    await countDrawer(cashier, 51_700_00, 6_700_00, {isRecount: true});

    expect((await listSyncedResults()).slice(1)).toMatchObject([
      {isReplaced: true},
      {isReplaced: false, differenceMinor: -30_00},
    ]);
  });
});

describe('two offline closes of a drawer that should hold 5,000', () => {
  async function closeOnBothDevices(firstCount: [number, number], secondCount: [number, number]) {
    setTime('07T21:00');
    await countDrawer(cashier, ...firstCount);
    setTime('07T21:05');
    return countDrawer(owner, ...secondCount);
  }

  async function listEffectiveDifferences() {
    const results = await listSyncedResults();
    return results.filter(result => !result.isReplaced).map(result => result.differenceMinor);
  }

  test.each([
    ['before 500 is taken out', [4_000_00, 3_500_00], [4_000_00, 3_500_00], [-1_000_00]],
    ['after 500 is taken out', [4_000_00, 3_500_00], [3_500_00, 3_500_00], [-1_000_00, 0]],
    ['before 1,000 is taken out', [4_000_00, 3_000_00], [4_000_00, 3_000_00], [-1_000_00]],
    ['and nothing is taken out', [4_000_00, 4_000_00], [4_000_00, 4_000_00], [-1_000_00, 0]],
  ])(
    'show a shortage of 1,000 once if the second counts %s',
    async (_name, firstCount, secondCount, expected) => {
      await closeOnBothDevices(firstCount, secondCount);

      expect(await listEffectiveDifferences()).toEqual(expected);
    },
  );

  test('print the shortage that a surplus could be', async () => {
    const closeId = await closeOnBothDevices([5_000_00, 4_000_00], [4_400_00, 4_000_00]);
    await listSyncedResults();

    expect(await getDocumentText(owner, 'dayCloseSlip', closeId)).toMatch(
      /৳400.00 over\n.*৳600.00 short/,
    );
  });

  test.each([
    ['first', () => cashier, [49_700_00, 1_000_00], [4_970_00, 1_000_00]],
    ['second', () => owner, [4_970_00, 1_000_00], [497_00, 0]],
  ])(
    'are 30 short once after the mistyped %s is recounted',
    async (_name, getDevice, firstCount, secondCount) => {
      await closeOnBothDevices(firstCount, secondCount);
      setTime('07T21:10');

      await countDrawer(getDevice(), 4_970_00, 1_000_00, {isRecount: true});

      expect(await listEffectiveDifferences()).toEqual([-30_00]);
    },
  );
});

test('cash in and cash out are money in and out, and a close is neither', async () => {
  await moveCash(cashier, 'cash_in', 1_000_00);
  await moveCash(cashier, 'cash_out', 120_00);

  await countDrawer(cashier, 5_800_00, 500_00);

  expect(await getMoneyFlow(cashier)).toEqual({
    inMinor: 1_000_00,
    outMinor: 120_00,
    netMinor: 880_00,
  });
});

test.each([
  ['no amount', 0, 'Tea'],
  ['no note', 120_00, ' '],
])('refuses cash out with %s', async (_name, amountMinor, note) => {
  await expect(moveCash(cashier, 'cash_out', amountMinor, note)).rejects.toThrow(
    /invalid_operation/,
  );
});

test('refuses to leave more than was counted', async () => {
  await expect(countDrawer(cashier, 5_000_00, 5_000_01)).rejects.toThrow(/retainedMinor exceeds/);
});

test('the first close covers its own date from midnight', async () => {
  await sellAtPrice(owner, 900_00);
  setTime('08T00:00');
  await sellAtPrice(owner, 100_00);
  setTime('08T21:00');

  await countDrawer(owner, 5_100_00, 0);

  expect(await listSyncedResults()).toMatchObject([{expectedMinor: 5_100_00}]);
});

test('a recount of the first close corrects the opening cash', async () => {
  await countDrawer(owner, 5_000_00, 0, {openingMinor: 500_00});

  await countDrawer(owner, 5_000_00, 0, {isRecount: true});

  expect(await listSyncedResults()).toMatchObject([{isReplaced: true}, {differenceMinor: 0}]);
});

test.each([
  ['the same day', '07T22:00'],
  ['a later day, with days unclosed between', '11T21:00'],
])('a sale after a close belongs to the next close, on %s', async (_name, dayAndTime) => {
  await countDrawer(owner, 5_000_00, 1_000_00);
  setTime('07T21:30');
  await sellAtPrice(owner, 500_00);
  setTime(dayAndTime);

  await countDrawer(owner, 1_500_00, 1_000_00);

  expect(await listSyncedResults()).toMatchObject([
    {expectedMinor: 5_000_00, lateSaleCount: 0, isReplaced: false},
    {expectedMinor: 1_500_00},
  ]);
});

describe('a sale of 500 that syncs after the close', () => {
  let closeId;
  let results;

  beforeEach(async () => {
    await sellAtPrice(owner, 500_00);
    setTime('07T21:00');
    closeId = await countDrawer(cashier, 5_500_00, 1_000_00);
    results = await listSyncedResults();
  });

  test('counts against that close', () => {
    expect(results).toMatchObject([{lateSaleCount: 1, differenceMinor: 0}]);
  });

  test('is not expected in the drawer again', async () => {
    expect(await getExpectedCash(cashier)).toBe(1_000_00);
  });

  test('is on the slip, with the recorded difference', async () => {
    expect(await getDocumentText(owner, 'dayCloseSlip', closeId)).toContain(
      '1 sale synced after the close\nCash 500.00\nAt the close ৳500.00 over',
    );
  });
});

test('a payment corrected the next day changes its own close and not the open drawer', async () => {
  const saleId = await sellAtPrice(owner, 500_00);
  await countDrawer(owner, 5_000_00, 1_000_00);
  setTime('08T10:00');

  await owner.commitOperation('sale.correctPayment', {
    saleId,
    paymentIndex: 0,
    previousTender: {method: 'cash', trxId: null},
    tender: {method: 'card', trxId: null},
  });

  expect(await listSyncedResults()).toMatchObject([{differenceMinor: 0}]);
  expect(await getExpectedCash(owner)).toBe(1_000_00);
});

test('each branch has its own drawer', async () => {
  const uttaraDevice = await addUttaraDevice(owner);
  await moveCash(uttaraDevice, 'cash_in', 700_00);
  await countDrawer(uttaraDevice, 5_700_00, 200_00);
  await uttaraDevice.syncNow();
  setTime('07T21:00');

  await countDrawer(owner, 5_000_00, 0);

  expect(await listSyncedResults()).toMatchObject([
    {expectedMinor: 5_700_00, isReplaced: false},
    {expectedMinor: 5_000_00},
  ]);
});

test('the slip adds other methods, new dues, discounts, voids and sales by staff', async () => {
  const customer = buildCustomer();
  await owner.commitOperation('customer.create', customer);
  await sellWithDue(owner, customer, 2_000_00);
  await sellAtPrice(owner, 1_000_00, {
    discount: {type: 'amount', amountMinor: 100_00},
    payments: [{method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 900_00}],
  });
  await voidSale(owner, await sellAtPrice(owner, 300_00));

  const text = await getDocumentText(owner, 'dayCloseSlip', await countDrawer(owner, 0, 0));

  expect(text.split('Other methods\n')[1].split('\n')).toEqual([
    'Net bKash 900.00',
    'Net Nagad 0.00',
    'Net card 0.00',
    'New dues and EMI 2,000.00',
    'Discounts 100.00',
    'Voided sales (1) 300.00',
    'Sales by staff',
    'Nadia Rahman (2) 2,900.00',
  ]);
});
