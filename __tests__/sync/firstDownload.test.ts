import {deriveEmiPlanId} from '@torit/domain';
import {addDevice, collectInstalment, sellUnit, voidSale} from '../../dev/devices';
import {buildCustomer} from '../../dev/fixtures';
import {readTables} from '../../dev/simulation/tables';
import {updateDeviceState} from '../../src/database/deviceState';
import {findCodeMatch} from '../../src/services/codeLookup.service';
import {getEmiPlanDetail} from '../../src/services/emiPlan.service';
import {
  getProgress,
  OLD_WALLET_PAYMENT,
  pullOnePage,
  setUpShopWithHistory,
  signInUntilSellable,
  signInWithoutSync,
} from '../support/firstDownload';
import {getSales, getUnit, restartDevice} from '../support/stockedShop';

let shop;

beforeEach(async () => {
  shop = await setUpShopWithHistory();
});

async function getCableCount(device) {
  return (await device.listRows('bulkStocks')).find(stock => stock.productId === shop.cable.id).qty;
}

function getPlanDetail({session}, saleId) {
  return getEmiPlanDetail(session.database.orm, deriveEmiPlanId(saleId));
}

function readServerTables() {
  return readTables({listRows: shop.listServerRows});
}

describe('a new device that has just become sellable', () => {
  let device;

  beforeEach(async () => {
    device = await signInUntilSellable(shop.server);
  });

  test('has the current stock of a product that was sold last', async () => {
    expect(await getCableCount(device)).toBe(195);
  });

  test('finds a scanned unit in stock', async () => {
    expect(await findCodeMatch(device.session, 'A2')).toMatchObject({unit: {status: 'in_stock'}});
  });

  test('has only the sale of the open plan', async () => {
    expect(await device.listRows('sales')).toMatchObject([{id: shop.openSaleId}]);
  });

  test('collects the rest of an open plan', async () => {
    await collectInstalment(device, shop.openSaleId, 1);

    expect(await getPlanDetail(device, shop.openSaleId)).toMatchObject({
      plan: {balanceMinor: 0},
      collectedMinor: 4_400_00,
    });
  });

  test("gets another device's sale with the next page", async () => {
    await sellUnit(shop.device, shop.phone, 'A2');
    await shop.device.syncNow();

    await pullOnePage(device);

    expect(await getUnit(device, 'A2')).toMatchObject({status: 'sold'});
  });

  test('gets a reopened plan with its instalments and ledger', async () => {
    const reversal = {id: shop.lastCollectionId, reason: 'Wrong customer'};
    await shop.device.commitOperation('collection.reverse', reversal);
    await shop.queueCableSales(2);
    await shop.device.syncNow();

    await pullOnePage(device);

    expect(await getPlanDetail(device, shop.paidSaleId)).toMatchObject({
      instalments: [{remainingMinor: 0}, {remainingMinor: 2_200_00}],
    });
  });

  test('gets a conflict for a transaction ID that is only in the history', async () => {
    const saleId = await sellUnit(device, shop.phone, 'A2', {payments: [OLD_WALLET_PAYMENT]});

    await device.syncNow();

    expect(await getSales(device, [saleId])).toMatchObject([{conflictReason: 'duplicate_trx_id'}]);
  });

  test('gets a conflict for receiving and selling a serial that is only in the history', async () => {
    await device.commitOperation('stock.receiveUnits', {
      productId: shop.phone.id,
      branchId: device.session.branchId,
      units: [{serial: 'A1', secondarySerial: null}],
      supplier: null,
      unitCostMinor: 40_000_00,
    });
    const saleId = await sellUnit(device, shop.phone, 'A1');

    await device.syncNow();

    expect(await getSales(device, [saleId])).toMatchObject([
      {conflictReason: 'serial_already_sold'},
    ]);
  });
});

test('the first page of history has the latest transaction ID', async () => {
  const payments = [{...OLD_WALLET_PAYMENT, trxId: 'TX00000002'}];
  await sellUnit(shop.device, shop.phone, 'A2', {payments});
  await shop.device.syncNow();
  const device = await signInUntilSellable(shop.server);

  await pullOnePage(device);

  await expect(sellUnit(device, shop.phone, 'A3', {payments})).rejects.toMatchObject({
    reason: 'duplicate_trx_id',
  });
});

describe('with a sale and a restart after every page', () => {
  /** Sells on the new device once it may, and returns its stock errors at those times. */
  async function downloadWhileSelling() {
    const stockErrors = [];
    let device = await signInWithoutSync(shop.server);
    let expectedCount = 195;
    while (await getProgress(device, 'history')) {
      await pullOnePage(device);
      device = await restartDevice(device);
      if (await getProgress(device, 'selling')) {
        await shop.sellCable();
        await shop.device.syncNow();
      } else {
        stockErrors.push((await getCableCount(device)) - expectedCount);
        await shop.sellCable(device);
      }
      expectedCount -= 1;
    }
    await device.syncNow();
    return {device, stockErrors};
  }

  test('the stock is right whenever the device may sell', async () => {
    const {stockErrors} = await downloadWhileSelling();

    expect(new Set(stockErrors)).toEqual(new Set([0]));
  });

  test('the device ends equal to the server', async () => {
    const {device} = await downloadWhileSelling();

    expect(await readTables(device)).toEqual(await readServerTables());
  });
});

test('the progress of history rises with each page', async () => {
  await shop.queueCableSales(15);
  await shop.device.syncNow();
  const device = await signInUntilSellable(shop.server);
  const fractions = [];

  while (!(await pullOnePage(device)).isComplete) {
    fractions.push((await getProgress(device, 'history')).completedFraction);
  }

  expect(new Set(fractions).size).toBeGreaterThan(3);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
});

describe('a device whose cursor a migration has reset', () => {
  let device;

  beforeEach(async () => {
    device = await addDevice(shop.device);
    await sellUnit(shop.device, shop.phone, 'A2');
    await shop.device.syncNow();
    await updateDeviceState(device.session.database.orm, {pullCursor: 0});
  });

  test('misses no data at any page', async () => {
    const progressValues = [await getProgress(device, 'all')];

    while (!(await pullOnePage(device)).isComplete) {
      progressValues.push(await getProgress(device, 'all'));
    }

    expect(new Set(progressValues)).toEqual(new Set([null]));
  });

  test('has the latest changes after two pages', async () => {
    await pullOnePage(device);
    await pullOnePage(device);

    expect(await getUnit(device, 'A2')).toMatchObject({status: 'sold'});
  });

  test('ends equal to the server', async () => {
    await device.syncNow();

    expect(await readTables(device)).toEqual(await readServerTables());
  });
});

describe('a sale that a repeated download has brought without its payment', () => {
  let device;
  let saleId;

  beforeEach(async () => {
    device = await addDevice(shop.device);
    saleId = await sellUnit(shop.device, shop.phone, 'A2');
    await shop.queueCableSales(30);
    const customer = buildCustomer({phone: '01912345678'});
    await shop.device.commitOperation('customer.create', customer);
    await shop.device.commitOperation('sale.addCustomer', {saleId, customer});
    await shop.device.syncNow();
    await updateDeviceState(device.session.database.orm, {pullCursor: 0});
    await pullOnePage(device);
    await pullOnePage(device);
  });

  test('cannot be voided', async () => {
    await expect(voidSale(device, saleId)).rejects.toThrow('lacks lines or payments');
  });

  test('is refunded in full once the download is complete', async () => {
    await device.syncNow();

    await voidSale(device, saleId);

    expect(await device.listRows('payments')).toContainEqual(
      expect.objectContaining({saleId, paymentType: 'void', amountMinor: -43_500_00}),
    );
  });
});
