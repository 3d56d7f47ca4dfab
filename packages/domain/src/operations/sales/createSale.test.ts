import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {
  buildBulkLine,
  buildBulkProduct,
  buildCustomer,
  buildSerializedLine,
  createShopInStore,
} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {WALLET_METHODS} from '../../entities/payments';
import {findEmiPlan, listInstalments} from './emiPlans';
import {listSaleLines, listSalePayments} from './saleRows';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

describe('a valid sale', () => {
  test('is stored with its totals and no final number', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 3})], {
      discountMinor: 35_00,
    });

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({
      subtotalMinor: 150_00,
      totalMinor: 115_00,
      vatMinor: 15_00,
      receiptNo: null,
      syncState: 'local',
    });
  });

  test('takes its date and fiscal year from the device time in Dhaka', async () => {
    shop.currentTime = '2026-06-30T18:05:00.000Z';

    const {saleId} = await shop.sellPhone('A1');

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({
      saleDate: '2026-07-01',
      fiscalYear: '2026-27',
    });
  });

  test('marks its unit as sold with a warranty', async () => {
    const {saleId} = await shop.sellPhone('A1');

    expect(await shop.getUnit('A1')).toMatchObject({
      status: 'sold',
      currentSaleId: saleId,
      warrantyUntil: '2028-01-07',
    });
  });

  test('deducts packs and pieces from one piece count', async () => {
    await shop.sellLines([
      buildBulkLine(shop.cable, {sellUnit: 'pack', qty: 2}),
      buildBulkLine(shop.cable, {qty: 3}),
    ]);

    expect(await shop.getCablePieceCount()).toBe(7);
  });

  test('can make bulk stock negative', async () => {
    await shop.sellLines([buildBulkLine(shop.cable, {qty: 22})]);

    expect(await shop.getCablePieceCount()).toBe(-2);
  });

  test('records the cash due and not the cash tendered', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 17})], {
      cashTenderedMinor: 1_000_00,
    });

    expect(await listSalePayments(shop.store, saleId)).toMatchObject([{amountMinor: 850_00}]);
  });

  test('needs no payment after a full discount', async () => {
    const lines = [buildBulkLine(shop.cable, {unitPriceMinor: 1_300_00})];

    const {outcome} = await shop.sellLines(lines, {discountMinor: 1_300_00, payments: []});

    expect(outcome).toEqual({status: 'applied'});
  });

  test('keeps the list price beside an edited price', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {unitPriceMinor: 45_00})]);

    expect(await listSaleLines(shop.store, saleId)).toMatchObject([
      {listPriceMinor: 50_00, unitPriceMinor: 45_00},
    ]);
  });

  test('keeps the name of its customer after the customer is renamed', async () => {
    const {saleId} = await shop.sellPhone('A1', {customer: shop.customer});

    await shop.runOperation('customer.update', {id: shop.customer.id, changes: {name: 'Rafi Ltd'}});

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({customerName: 'Rafi Traders'});
  });

  test('is rejected when its id is already sold', async () => {
    const {saleId} = await shop.sellPhone('A1');

    await expect(shop.sellPhone('A2', {id: saleId})).rejects.toThrow(/^already_exists/);
  });
});

describe('an EMI sale', () => {
  test('records the other payments as the down payment', async () => {
    const {saleId} = await shop.sellPhoneOnEmi('A1');

    expect(await findEmiPlan(shop.store, saleId)).toMatchObject({downMinor: 13_500_00});
  });

  test('schedules unpaid instalments that include the markup', async () => {
    const {saleId} = await shop.sellPhoneOnEmi('A1');

    expect(await listInstalments(shop.store, saleId)).toMatchObject([
      {dueDate: '2027-02-07', amountMinor: 11_000_00},
      {dueDate: '2027-03-07', amountMinor: 11_000_00},
      {dueDate: '2027-04-07', amountMinor: 11_000_00},
    ]);
  });
});

describe('a sale of a serial that is already sold', () => {
  let firstSale;
  let secondSale;

  beforeEach(async () => {
    firstSale = await shop.sellPhone('A1');
    secondSale = await shop.sellLines([
      buildSerializedLine(shop.phone, shop.businessId, 'A1'),
      buildSerializedLine(shop.phone, shop.businessId, 'A2'),
      buildBulkLine(shop.cable),
    ]);
  });

  test('is a conflict that names the serial', () => {
    expect(secondSale.outcome).toEqual({
      status: 'conflict',
      reason: 'serial_already_sold',
      detail: 'A1',
    });
  });

  test('is stored as a conflict', async () => {
    expect(await shop.store.getRow('sales', secondSale.saleId)).toMatchObject({
      syncState: 'conflict',
      conflictReason: 'serial_already_sold',
    });
  });

  test('keeps its payments', async () => {
    expect(await listSalePayments(shop.store, secondSale.saleId)).toMatchObject([
      {amountMinor: 87_050_00},
    ]);
  });

  test('leaves the unit with the first sale', async () => {
    expect(await shop.getUnit('A1')).toMatchObject({currentSaleId: firstSale.saleId});
  });

  test('takes its other unit from stock', async () => {
    expect(await shop.getUnit('A2')).toMatchObject({currentSaleId: secondSale.saleId});
  });

  test('takes its bulk line from stock', async () => {
    expect(await shop.getCablePieceCount()).toBe(19);
  });
});

describe('a repeated transaction ID', () => {
  test.each([
    ...WALLET_METHODS.map(method => [
      method,
      method,
      {status: 'conflict', reason: 'duplicate_trx_id', detail: '9A7B6C5D'},
    ]),
    ['walletA', 'walletB', {status: 'applied'}],
    ['card', 'card', {status: 'applied'}],
  ])('on %s and then %s gives %j', async (firstMethod, secondMethod, expectedOutcome) => {
    const amountMinor = shop.phone.priceMinor;
    await shop.sellPhone('A1', {payments: [{method: firstMethod, trxId: '9A7B6C5D', amountMinor}]});

    const {outcome} = await shop.sellPhone('A2', {
      payments: [{method: secondMethod, trxId: '9a7b 6c5d', amountMinor}],
    });

    expect(outcome).toEqual(expectedOutcome);
  });

  test('within one sale is a conflict', async () => {
    const payment = {method: 'walletA', trxId: '9A7B6C5D', amountMinor: 21_750_00};

    const {outcome} = await shop.sellPhone('A1', {payments: [payment, payment]});

    expect(outcome.reason).toBe('duplicate_trx_id');
  });
});

test.each([
  ['unit', () => shop.sellPhone('Z9')],
  ['product', () => shop.sellLines([buildBulkLine(buildBulkProduct())])],
  ['customer', () => shop.sellPhone('A1', {customer: buildCustomer()})],
  ['branch', () => shop.sellPhone('A1', {branchId: generateId()})],
])('a sale with an unknown %s is stored as a conflict', async (_entityName, createSale) => {
  const {saleId} = await createSale();

  expect(await shop.store.getRow('sales', saleId)).toMatchObject({
    conflictReason: 'missing_reference',
  });
});

test.each([
  [false, 'conflict'],
  [true, 'applied'],
])(
  'a line with isUsed %p for a unit that was bought back is %s',
  async (isUsed, expectedStatus) => {
    await shop.sellPhone('A1');
    await shop.buyUsedPhone('A1');

    const {outcome} = await shop.sellLines([
      buildSerializedLine(shop.phone, shop.businessId, 'A1', {isUsed}),
    ]);

    expect(outcome.status).toBe(expectedStatus);
  },
);
