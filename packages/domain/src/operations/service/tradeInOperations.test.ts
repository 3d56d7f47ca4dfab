import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {
  buildSerializedLine,
  buildSerializedProduct,
  createShopInStore,
} from '../../../../../dev/fixtures';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

function listTradeIns(serial) {
  return shop.store.findRows('tradeIns', 'stockUnitId', shop.getUnitId(serial));
}

describe('a trade-in of a new serial', () => {
  test('creates a sellable used unit that cost the agreed price', async () => {
    await shop.buyUsedPhone('B1', {priceMinor: 18_000_00, resalePriceMinor: 22_000_00});

    expect(await shop.getUnit('B1')).toMatchObject({
      status: 'in_stock',
      source: 'trade_in',
      costMinor: 18_000_00,
      resalePriceMinor: 22_000_00,
    });
  });

  test('creates the product of a model that the shop has not stocked', async () => {
    const newProduct = buildSerializedProduct({nameEn: 'iPhone 12'});

    await shop.buyUsedPhone('B1', {productId: newProduct.id, newProduct});

    expect(await shop.store.getRow('products', newProduct.id)).toEqual(newProduct);
  });

  test.each(['sellerNid', 'nidPhotoId'])('keeps %s out of the synced row', async fieldName => {
    await shop.buyUsedPhone('B1');

    const [tradeIn] = await listTradeIns('B1');

    expect(tradeIn).not.toHaveProperty(fieldName);
  });
});

describe('a trade-in of a unit that the shop sold', () => {
  beforeEach(() => shop.sellPhone('A1'));

  test('continues the history of the unit', async () => {
    await shop.buyUsedPhone('A1');

    expect(await shop.listEventTypes('A1')).toEqual(['received', 'sold', 'traded_in']);
  });

  test('ends the sale and the warranty of the unit', async () => {
    await shop.buyUsedPhone('A1');

    expect(await shop.getUnit('A1')).toMatchObject({currentSaleId: null, warrantyUntil: null});
  });

  test.each([
    ['A1', 'B1'],
    ['B1', 'A1'],
  ])('adds the new IMEI when it is entered as %s and %s', async (serial, secondarySerial) => {
    await shop.buyUsedPhone(serial, {secondarySerial});

    expect(await shop.getUnit('A1')).toMatchObject({serial: 'A1', secondarySerial: 'B1'});
  });

  test('keeps a second IMEI that is not entered again', async () => {
    await shop.receivePhone('B1', 'B2');
    await shop.sellPhone('B1');

    await shop.buyUsedPhone('B1');

    expect(await shop.getUnit('B1')).toMatchObject({secondarySerial: 'B2'});
  });

  test('is a conflict when its second IMEI belongs to another unit', async () => {
    const outcome = await shop.buyUsedPhone('A1', {secondarySerial: 'A2'});

    expect(outcome).toEqual({status: 'conflict', reason: 'serial_already_exists', detail: 'A2'});
  });
});

describe('a trade-in of a serial that is in stock', () => {
  test('is a conflict', async () => {
    const outcome = await shop.buyUsedPhone('A1');

    expect(outcome).toEqual({status: 'conflict', reason: 'serial_already_exists', detail: 'A1'});
  });

  test('is stored', async () => {
    await shop.buyUsedPhone('A1');

    expect(await listTradeIns('A1')).toHaveLength(1);
  });

  test('does not change the unit', async () => {
    await shop.buyUsedPhone('A1');

    expect(await shop.getUnit('A1')).toMatchObject({source: 'purchase', costMinor: 40_000_00});
  });
});

test('a repeated trade-in does not restock a unit that was resold before it synced', async () => {
  await shop.buyUsedPhone('B1');
  shop.currentTime = '2027-01-07T08:00:00.000Z';
  await shop.sellLines([buildSerializedLine(shop.phone, shop.businessId, 'B1', {isUsed: true})]);
  shop.currentTime = '2027-01-07T06:05:00.000Z';

  await shop.buyUsedPhone('B1');

  expect(await shop.getUnit('B1')).toMatchObject({status: 'sold'});
});

test('a trade-in of a bulk product is rejected', async () => {
  await expect(shop.buyUsedPhone('B1', {productId: shop.cable.id})).rejects.toThrow(
    'wrong_stock_type',
  );
});

test.each([
  ['too_few_photos', {photoIds: ['3b241101-e2bb-4255-8caf-4136c566a962']}],
  ['invalid_nid', {sellerNid: '12345'}],
  ['invalid_phone', {sellerPhone: '01212345678'}],
  ['newProduct.id must equal productId', {newProduct: buildSerializedProduct()}],
])('an invalid trade-in is rejected with %j', async (expectedMessage, overrides) => {
  await expect(shop.buyUsedPhone('B1', overrides)).rejects.toThrow(expectedMessage);
});
