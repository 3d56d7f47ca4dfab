import {deriveSaleLineId, getMonthRange} from '@torit/domain';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {addUttaraDevice, returnFirstLine} from '../../__tests__/support/reportShop';
import {
  addDevice,
  returnLines,
  sellLines,
  sellUnit,
  stockBulkProduct,
  stockSerializedProduct,
  voidSale,
} from '../../dev/devices';
import {
  buildBulkLine,
  buildSerializedLine,
  buildServiceProduct,
  buildTradeInPayload,
} from '../../dev/fixtures';
import {getProfitReport} from './profit.service';
import {getStockValue} from './stockValue.service';

let device;
let setTime;
let phone;
let cable;

/** Prices include 15% VAT: a phone sells for 40,000 without it, and a cable for 100. */
beforeEach(async () => {
  ({device, setTime} = await setUpShop());
  phone = await stockSerializedProduct(device, ['A1', 'A2'], {
    priceMinor: 46_000_00,
    costMinor: 36_000_00,
  });
  cable = await stockBulkProduct(device, 0, {priceMinor: 115_00, packSize: 5});
  await receiveCables(10, 300_00);
  await receiveCables(30, 1_300_00);
});

function receiveCables(pieceCount, totalCostMinor) {
  const {branchId} = device.session;
  return device.commitOperation('stock.receiveBulk', {
    productId: cable.id,
    branchId,
    pieceCount,
    totalCostMinor,
    supplier: null,
  });
}

function buyUsedPhone(serial) {
  const {branchId} = device.session;
  return device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId: phone.id, serial, priceMinor: 18_000_00}),
  );
}

function getReport(month = '2027-01', branchId = null) {
  return getProfitReport(device.session.database.orm, {branchId, ...getMonthRange(month)});
}

describe('a month with a discount, a gift, a return and a trade-in', () => {
  // Line                               Revenue    Cost
  // Phone, less a discount of 1,150     39,000  36,000
  // Gift cable                               0      40
  // 5 cables                               500     200
  // 2 of them returned                    -200     -80
  // Traded-in phone, sold for 23,000    20,000  18,000
  beforeEach(async () => {
    const {businessId} = device.session;
    await sellLines(
      device,
      [buildSerializedLine(phone, businessId, 'A1'), buildBulkLine(cable, {unitPriceMinor: 0})],
      {
        discount: {type: 'amount', amountMinor: 1_150_00},
      },
    );
    const saleId = await sellLines(device, [buildBulkLine(cable, {qty: 5})]);
    await returnLines(device, saleId, [
      {saleLineId: deriveSaleLineId(saleId, 0), qty: 2, isFaulty: false},
    ]);
    await buyUsedPhone('U1');
    await sellLines(device, [
      buildSerializedLine(phone, businessId, 'U1', {
        isUsed: true,
        listPriceMinor: 23_000_00,
        unitPriceMinor: 23_000_00,
      }),
    ]);
    await voidSale(device, await sellUnit(device, phone, 'A2'));
  });

  test('has a gross profit of 5,140', async () => {
    expect(await getReport()).toMatchObject({
      revenueMinor: 59_300_00,
      costMinor: 54_160_00,
      profitMinor: 5_140_00,
      uncostedLineCount: 0,
    });
  });

  test('ranks the products by revenue', async () => {
    expect((await getReport()).bestProducts).toMatchObject([
      {productId: phone.id, pieceCount: 2, revenueMinor: 59_000_00, profitMinor: 5_000_00},
      {productId: cable.id, pieceCount: 4, revenueMinor: 300_00, profitMinor: 140_00},
    ]);
  });

  test('leaves one phone and 36 cables in stock at cost', async () => {
    expect(await getStockValue(device.session.database.orm, null)).toEqual({
      costMinor: 37_440_00,
      uncostedPieceCount: 0,
    });
  });

  test.each([
    ['a dearer delivery', () => receiveCables(100, 9_000_00)],
    [
      'a new product cost',
      () => device.commitOperation('product.update', {id: cable.id, changes: {costMinor: 1}}),
    ],
    ['buying the sold phone back', () => buyUsedPhone('A1')],
  ])('keeps its profit after %s', async (_description, changeCost) => {
    setTime('2027-02-03T06:00:00.000Z');

    await changeCost();

    expect(await getReport()).toMatchObject({profitMinor: 5_140_00});
  });
});

test('a return lowers the month of its credit note', async () => {
  const saleId = await sellUnit(device, phone, 'A1');
  setTime('2027-02-03T06:00:00.000Z');

  await returnFirstLine(device, saleId);

  expect([await getReport(), await getReport('2027-02')]).toMatchObject([
    {profitMinor: 4_000_00},
    {profitMinor: -4_000_00},
  ]);
});

test('a pack costs all of its pieces', async () => {
  await sellLines(device, [buildBulkLine(cable, {sellUnit: 'pack'})]);

  expect(await getReport()).toMatchObject({costMinor: 200_00});
});

test('a delivery without a cost does not lower the average', async () => {
  await receiveCables(40, 0);

  await sellLines(device, [buildBulkLine(cable)]);

  expect(await getReport()).toMatchObject({costMinor: 40_00});
});

test('counts goods without a cost, but not a service', async () => {
  const sticker = await stockBulkProduct(device, 5, {costMinor: 0});
  const tablet = await stockSerializedProduct(device, ['T1'], {costMinor: 0});
  const service = buildServiceProduct();
  await device.commitOperation('product.create', service);

  await sellLines(device, [
    buildBulkLine(sticker),
    buildBulkLine(service),
    buildSerializedLine(tablet, device.session.businessId, 'T1'),
  ]);

  expect(await getReport()).toMatchObject({uncostedLineCount: 2});
});

test("a sale on a cashier's device, which holds no costs, gets them from the server", async () => {
  const cashierDevice = await addDevice(device, {roles: ['cashier']});
  await sellLines(cashierDevice, [
    buildSerializedLine(phone, device.session.businessId, 'A1'),
    buildBulkLine(cable),
  ]);

  await cashierDevice.syncNow();
  await device.syncNow();

  expect(await getReport()).toMatchObject({costMinor: 36_040_00});
});

test('transferred goods keep their cost in the target branch', async () => {
  const {branchId} = (await addUttaraDevice(device)).session;

  await device.commitOperation('stock.transfer', {
    sourceBranchId: device.session.branchId,
    targetBranchId: branchId,
    units: [],
    quantities: [{productId: cable.id, pieceCount: 3}],
  });

  expect(await getStockValue(device.session.database.orm, branchId)).toMatchObject({
    costMinor: 120_00,
  });
});

test('lists at most ten products', async () => {
  for (let index = 0; index < 11; index += 1) {
    await sellLines(device, [buildBulkLine(await stockBulkProduct(device, 1))]);
  }

  expect((await getReport()).bestProducts).toHaveLength(10);
});
