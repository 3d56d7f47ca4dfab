import {setUpShop} from '../../__tests__/support/fakeShop';
import {sellLines, sellUnit, stockSerializedProduct} from '../../dev/devices';
import {buildSerializedLine, buildTradeInPayload} from '../../dev/fixtures';
import {FIRST_PAGE} from './pagination';
import {checkTradeInSerials, getTradeInRecord, listTradeIns} from './tradeIn.service';

test.each([
  ['', '', null, null],
  ['NEW-1', 'NEW-2', null, null],
  ['SOLD-1', 'NEW-2', null, null],
  [' stock-1', '', 'inStock', null],
  ['NEW-1', 'STOCK-1', null, 'inStock'],
  ['NEW-1', 'new-1', null, 'sameAsFirst'],
  ['SOLD-1', 'SOLD-2', null, 'otherUnit'],
])(
  'serials %j and %j have the conflicts %s and %s',
  async (serial, secondarySerial, ...expected) => {
    const {device} = await setUpShop();
    const product = await stockSerializedProduct(device, ['STOCK-1', 'SOLD-1', 'SOLD-2']);
    await sellUnit(device, product, 'SOLD-1');
    await sellUnit(device, product, 'SOLD-2');

    const {conflicts} = await checkTradeInSerials(device.session.database.orm, {
      serial,
      secondarySerial,
    });

    expect([conflicts.serial, conflicts.secondarySerial]).toEqual(expected);
  },
);

test.each([
  ['37518', 1],
  ['০১৮১২-৩৪৫৬৭৮', 1],
  ['+8801812345678', 1],
  ['880 1812-345678', 1],
  ['+88018', 1],
  ['+8801712345678', 0],
  ['99999', 0],
  ['-', 0],
])('searching for %j lists %i trade-ins', async (searchText, expectedCount) => {
  const {device} = await setUpShop();
  const {branchId, database} = device.session;
  const product = await stockSerializedProduct(device, []);
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId: product.id}),
  );

  expect(await listTradeIns(database.orm, {branchId, searchText}, FIRST_PAGE)).toHaveLength(
    expectedCount,
  );
});

test('buying a unit again leaves its first trade-in unchanged', async () => {
  const {device} = await setUpShop();
  const {branchId, businessId, database} = device.session;
  const product = await stockSerializedProduct(device, []);
  const otherProduct = await stockSerializedProduct(device, [], {nameEn: 'Galaxy A35'});
  const payload = buildTradeInPayload({branchId, productId: product.id});
  await device.commitOperation('tradeIn.create', payload);
  await sellLines(device, [
    buildSerializedLine(product, businessId, payload.serial, {isUsed: true}),
  ]);

  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({
      branchId,
      productId: otherProduct.id,
      resalePriceMinor: 19_000_00,
      resaleWarrantyMonths: 0,
    }),
  );

  expect(await getTradeInRecord(database.orm, payload.id)).toMatchObject({
    tradeIn: {resalePriceMinor: 22_000_00, resaleWarrantyMonths: 1},
    product: {id: product.id},
  });
});
