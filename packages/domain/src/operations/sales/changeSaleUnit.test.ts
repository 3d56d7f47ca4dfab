import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildSerializedProduct, createShopInStore} from '../../../../../dev/fixtures';
import {deriveSaleLineId} from '../../entities/ids';
import {listSaleLines} from './saleRows';

let shop;
let saleId;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  ({saleId} = await shop.sellPhone('A1'));
});

function changeUnit(serial, previousSerial = 'A1') {
  return shop.runOperation('sale.changeUnit', {
    saleId,
    saleLineId: deriveSaleLineId(saleId, 0),
    previousUnitId: shop.getUnitId(previousSerial),
    stockUnitId: shop.getUnitId(serial),
  });
}

test('sells the new unit with the warranty of the sale date', async () => {
  shop.currentTime = '2027-02-20T06:00:00.000Z';

  await changeUnit('A2');

  expect(await shop.getUnit('A2')).toMatchObject({
    currentSaleId: saleId,
    warrantyUntil: '2028-01-07',
  });
});

test('restocks the previous unit', async () => {
  await changeUnit('A2');

  expect(await shop.getUnit('A1')).toMatchObject({status: 'in_stock', currentSaleId: null});
});

test('records the author and the time, and keeps the total', async () => {
  await changeUnit('A2');

  expect(await shop.store.getRow('sales', saleId)).toMatchObject({
    totalMinor: 43_500_00,
    corrections: [
      {previousSerial: 'A1', serial: 'A2', staffId: shop.staffId, createdAt: shop.currentTime},
    ],
  });
});

test('gives a used unit its own warranty', async () => {
  await shop.buyUsedPhone('U1', {resaleWarrantyMonths: 1});

  await changeUnit('U1');

  expect(await listSaleLines(shop.store, saleId)).toMatchObject([
    {isUsed: true, warrantyUntil: '2027-02-07', warrantyTermsText: ''},
  ]);
});

test('restores the model’s warranty when a new unit follows a used one', async () => {
  await shop.buyUsedPhone('U1', {resaleWarrantyMonths: 0});
  await changeUnit('U1');

  await changeUnit('A2', 'U1');

  expect(await listSaleLines(shop.store, saleId)).toMatchObject([
    {isUsed: false, warrantyUntil: '2028-01-07'},
  ]);
});

test('gives the previous unit to the sale that is in conflict over it', async () => {
  const secondSale = await shop.sellPhone('A1');

  await changeUnit('A2');

  expect(await shop.getUnit('A1')).toMatchObject({
    status: 'sold',
    currentSaleId: secondSale.saleId,
  });
});

test('applies a repeated change once', async () => {
  await changeUnit('A2');

  expect(await changeUnit('A2')).toEqual({status: 'applied'});
});

test.each([
  ['a sale of the new unit', () => shop.sellPhone('A2')],
  ['a void', () => shop.voidSale(saleId)],
  ['a return', () => shop.returnFirstLine(saleId)],
  ['a claim', () => shop.openClaim('A1', saleId)],
])('reports a change that follows %s', async (_description, runEarlierOperation) => {
  await runEarlierOperation();

  expect(await changeUnit('A2')).toEqual({
    status: 'conflict',
    reason: 'unit_not_changed',
    detail: 'A2',
  });
});

test('rejects a unit of another product', async () => {
  const newProduct = buildSerializedProduct();
  await shop.buyUsedPhone('B1', {productId: newProduct.id, newProduct});

  await expect(changeUnit('B1')).rejects.toThrow('is not of product');
});

describe('a unit whose product another device has corrected', () => {
  beforeEach(async () => {
    const product = buildSerializedProduct();
    await shop.runOperation('product.create', product);
    await shop.runOperation('stock.correctUnit', {
      stockUnitId: shop.getUnitId('A2'),
      changes: {productId: product.id},
    });
  });

  test('is sold', async () => {
    await changeUnit('A2');

    expect(await shop.getUnit('A2')).toMatchObject({status: 'sold', currentSaleId: saleId});
  });

  test('is reported', async () => {
    expect(await changeUnit('A2')).toMatchObject({reason: 'sold_unit_changed', detail: 'A2'});
  });

  test('is reported when it resolves a conflict', async () => {
    const conflictingSale = await shop.sellPhone('A1');

    const outcome = await shop.runOperation('sale.resolve', {
      saleId: conflictingSale.saleId,
      unitReplacements: [
        {
          saleLineId: deriveSaleLineId(conflictingSale.saleId, 0),
          stockUnitId: shop.getUnitId('A2'),
        },
      ],
      trxIdCorrections: [],
    });

    expect(outcome).toMatchObject({reason: 'sold_unit_changed', detail: 'A2'});
  });
});
