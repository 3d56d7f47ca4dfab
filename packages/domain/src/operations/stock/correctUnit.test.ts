import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildSerializedProduct, createShopInStore} from '../../../../../dev/fixtures';
import {findUnitBySerials} from './stockUnits';

const REDMI = buildSerializedProduct({nameEn: 'Redmi Note 13'});

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  await shop.runOperation('product.create', REDMI);
});

function correctUnit(serial, changes) {
  return shop.runOperation('stock.correctUnit', {stockUnitId: shop.getUnitId(serial), changes});
}

function findUnit(serial) {
  return findUnitBySerials(shop.store, {serial, secondarySerial: null});
}

test.each([{productId: REDMI.id}, {serial: 'B1'}, {secondarySerial: 'B2'}, {costMinor: 39_000_00}])(
  'applies %j',
  async changes => {
    await correctUnit('A1', changes);

    expect(await shop.getUnit('A1')).toMatchObject(changes);
  },
);

test('keeps the replaced values on the timeline', async () => {
  await correctUnit('A1', {serial: 'B1', costMinor: 39_000_00});

  const [event] = await shop.store.findRows('unitEvents', 'eventType', 'corrected');
  expect(event.previousFields).toEqual({serial: 'A1', costMinor: 40_000_00});
});

test('records a correction that two devices made once', async () => {
  await correctUnit('A1', {serial: 'B1'});

  await correctUnit('A1', {serial: 'B1'});

  expect(await shop.listEventTypes('A1')).toEqual(['received', 'corrected']);
});

test('changes the price and warranty of a used unit', async () => {
  const changes = {resalePriceMinor: 20_000_00, resaleWarrantyMonths: 6};
  await shop.buyUsedPhone('U1');

  await correctUnit('U1', changes);

  expect(await shop.getUnit('U1')).toMatchObject(changes);
});

test('gives a new unit no price of its own', async () => {
  await correctUnit('A1', {resalePriceMinor: 20_000_00});

  expect(await shop.getUnit('A1')).toMatchObject({resalePriceMinor: null});
});

test.each(['serial', 'secondarySerial'])('refuses a %s that another unit has', async fieldName => {
  expect(await correctUnit('A1', {[fieldName]: 'A2'})).toEqual({
    status: 'conflict',
    reason: 'serial_already_exists',
    detail: 'A2',
  });
});

describe('after A1 is corrected to B1', () => {
  beforeEach(() => correctUnit('A1', {serial: 'B1'}));

  test('A1 can be received as another unit', async () => {
    await shop.receivePhone('A1');

    const units = await shop.store.listRows('stockUnits');
    expect(units.map(unit => unit.serial).sort()).toEqual(['A1', 'A2', 'B1']);
  });

  test('B1 cannot be received', async () => {
    expect(await shop.receivePhone('B1')).toMatchObject({reason: 'serial_already_exists'});
  });

  test('an offline sale of A1 sells the corrected unit', async () => {
    const {saleId} = await shop.sellPhone('A1');

    expect(await findUnit('B1')).toMatchObject({currentSaleId: saleId});
  });

  test('an offline sale of A1 is reported', async () => {
    const {outcome} = await shop.sellPhone('A1');

    expect(outcome).toEqual({status: 'conflict', reason: 'sold_unit_changed', detail: 'B1'});
  });

  test('a device that knew neither and received A1 sells its own unit', async () => {
    await shop.receivePhone('A1');

    await shop.sellPhone('A1');

    expect([await findUnit('A1'), await findUnit('B1')]).toMatchObject([
      {status: 'sold'},
      {status: 'in_stock'},
    ]);
  });

  test('a device that received B1 a second time sells the corrected unit', async () => {
    await shop.receivePhone('B1');

    const {saleId} = await shop.sellPhone('B1');

    expect(await findUnit('B1')).toMatchObject({id: shop.getUnitId('A1'), currentSaleId: saleId});
  });
});

describe('a correction that syncs after the sale of its unit', () => {
  let outcome;

  beforeEach(async () => {
    await shop.sellPhone('A1');
    outcome = await correctUnit('A1', {serial: 'B1', costMinor: 1_00});
  });

  test('corrects the sold unit', async () => {
    expect(await findUnit('B1')).toMatchObject({status: 'sold'});
  });

  test('leaves the sale line unchanged', async () => {
    expect(await shop.store.listRows('saleLines')).toMatchObject([
      {serial: 'A1', costMinor: 40_000_00},
    ]);
  });

  test('is reported', () => {
    expect(outcome).toMatchObject({reason: 'sold_unit_changed'});
  });
});

test('a correction that syncs after a later trade-in of its unit changes only the serials', async () => {
  shop.currentTime = '2027-01-07T09:00:00.000Z';
  await shop.sellPhone('A1');
  await shop.buyUsedPhone('A1', {priceMinor: 20_000_00});
  shop.currentTime = '2027-01-07T08:00:00.000Z';

  await correctUnit('A1', {secondarySerial: 'B2', costMinor: 39_000_00});

  expect(await shop.getUnit('A1')).toMatchObject({secondarySerial: 'B2', costMinor: 20_000_00});
});
