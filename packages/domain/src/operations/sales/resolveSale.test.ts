import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {
  buildCustomer,
  buildSerializedProduct,
  createShopInStore,
} from '../../../../../dev/fixtures';
import {listSaleLines, listSalePayments} from './saleRows';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

function resolveSale(saleId, corrections = {}) {
  return shop.runOperation('sale.resolve', {
    saleId,
    unitReplacements: [],
    trxIdCorrections: [],
    ...corrections,
  });
}

describe('a serial conflict', () => {
  let firstSale;
  let saleId;

  async function chooseUnit(serial) {
    const [line] = await listSaleLines(shop.store, saleId);
    return resolveSale(saleId, {
      unitReplacements: [{saleLineId: line.id, stockUnitId: shop.getUnitId(serial)}],
    });
  }

  beforeEach(async () => {
    firstSale = await shop.sellPhone('A1');
    ({saleId} = await shop.sellPhone('A1'));
  });

  test('ends when another unit is chosen', async () => {
    await chooseUnit('A2');

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({
      syncState: 'local',
      conflictReason: null,
    });
  });

  test('puts the chosen serial on the line', async () => {
    await chooseUnit('A2');

    expect(await listSaleLines(shop.store, saleId)).toMatchObject([
      {serial: 'A2', hasConflict: false},
    ]);
  });

  test('gives the chosen unit the warranty of the sale date', async () => {
    shop.currentTime = '2027-01-20T06:00:00.000Z';

    await chooseUnit('A2');

    expect(await shop.getUnit('A2')).toMatchObject({status: 'sold', warrantyUntil: '2028-01-07'});
  });

  test('can keep its unit after the other sale is voided', async () => {
    await shop.voidSale(firstSale.saleId);

    await chooseUnit('A1');

    expect(await shop.getUnit('A1')).toMatchObject({currentSaleId: saleId});
  });

  test('ends when its line is returned', async () => {
    await shop.returnFirstLine(saleId);

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({conflictReason: null});
  });

  test('rejects a resolution without a unit', async () => {
    await expect(resolveSale(saleId)).rejects.toThrow('resolution_incomplete');
  });

  test('rejects a sold unit', async () => {
    await expect(chooseUnit('A1')).rejects.toThrow('serial_already_sold');
  });

  test('rejects a unit of another product', async () => {
    const newProduct = buildSerializedProduct();
    await shop.buyUsedPhone('B1', {productId: newProduct.id, newProduct});

    await expect(chooseUnit('B1')).rejects.toThrow('is not of product');
  });

  test('rejects a second resolution', async () => {
    await chooseUnit('A2');

    await expect(chooseUnit('A2')).rejects.toThrow('conflict_already_resolved');
  });
});

describe('a transaction ID conflict', () => {
  let saleId;

  async function correctTrxId(trxId) {
    const [payment] = await listSalePayments(shop.store, saleId);
    return resolveSale(saleId, {trxIdCorrections: [{paymentId: payment.id, trxId}]});
  }

  beforeEach(async () => {
    await shop.sellPhoneByWallet('A1', '9A7B6C5D');
    ({saleId} = await shop.sellPhoneByWallet('A2', '9A7B6C5D'));
  });

  test('stores the corrected ID', async () => {
    await correctTrxId('9A7B6C5E');

    expect(await listSalePayments(shop.store, saleId)).toMatchObject([
      {trxId: '9A7B6C5E', hasConflict: false},
    ]);
  });

  test('rejects an ID that is still in use', async () => {
    await expect(correctTrxId('9A7B6C5D')).rejects.toThrow('duplicate_trx_id');
  });

  test('rejects a resolution without an ID', async () => {
    await expect(resolveSale(saleId)).rejects.toThrow('resolution_incomplete');
  });
});

test('a missing customer needs no correction', async () => {
  const {saleId} = await shop.sellPhone('A1', {customer: buildCustomer()});

  expect(await resolveSale(saleId)).toEqual({status: 'applied'});
});
