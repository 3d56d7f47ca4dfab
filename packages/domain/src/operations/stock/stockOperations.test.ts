import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBranch, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

describe('stock.receiveUnits', () => {
  function receiveUnits(serials, overrides = {}) {
    return shop.runOperation('stock.receiveUnits', {
      productId: shop.phone.id,
      branchId: shop.branchId,
      supplier: 'Meghna Telecom',
      unitCostMinor: 39_000_00,
      units: serials.map(serial => ({serial, secondarySerial: null})),
      ...overrides,
    });
  }

  test('stores an in-stock unit with its supplier and cost', async () => {
    await receiveUnits(['B1']);

    expect(await shop.getUnit('B1')).toMatchObject({
      status: 'in_stock',
      source: 'purchase',
      supplier: 'Meghna Telecom',
      costMinor: 39_000_00,
    });
  });

  test('reports a serial that repeats after normalization', async () => {
    const outcome = await receiveUnits(['SN-A1', ' sn-a1 ']);

    expect(outcome).toEqual({status: 'conflict', reason: 'serial_already_exists', detail: 'SN-A1'});
  });

  test('receives the other units beside a duplicate', async () => {
    await receiveUnits(['A1', 'B1']);

    expect(await shop.listEventTypes('B1')).toEqual(['received']);
  });

  test('does not restock a sold unit', async () => {
    await shop.sellPhone('A1');

    await receiveUnits(['A1']);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'sold'});
  });

  test.each([
    ['B2', null],
    ['C1', 'B1'],
    ['C1', 'B2'],
  ])('reports %p with %p as a duplicate of B1 with B2', async (serial, secondarySerial) => {
    await shop.receivePhone('B1', 'B2');

    const outcome = await shop.receivePhone(serial, secondarySerial);

    expect(outcome.reason).toBe('serial_already_exists');
  });

  test('stores a serial that is scanned as both IMEIs once', async () => {
    await shop.receivePhone('B1', 'B1');

    expect(await shop.getUnit('B1')).toMatchObject({secondarySerial: null});
  });

  test('rejects a bulk product', async () => {
    await expect(receiveUnits(['B1'], {productId: shop.cable.id})).rejects.toThrow(
      'wrong_stock_type',
    );
  });

  test.each(['productId', 'branchId'])('reports an unknown %s', async fieldName => {
    expect(await receiveUnits(['B1'], {[fieldName]: generateId()})).toMatchObject({
      status: 'conflict',
      reason: 'missing_reference',
    });
  });
});

describe.each([
  ['stock.receiveBulk', {pieceCount: 5, supplier: null, totalCostMinor: 150_00}, 25],
  ['stock.adjustBulk', {countedPieceCount: 17, reason: 'Damaged'}, 17],
])('%s', (operationType, fields, expectedCount) => {
  function changeStock(overrides = {}) {
    return shop.runOperation(operationType, {
      productId: shop.cable.id,
      branchId: shop.branchId,
      ...fields,
      ...overrides,
    });
  }

  test(`changes 20 pieces to ${expectedCount}`, async () => {
    await changeStock();

    expect(await shop.getCablePieceCount()).toBe(expectedCount);
  });

  test('does not change the stock of another branch', async () => {
    const branch = buildBranch({code: 'BR2'});
    await shop.runOperation('branch.create', branch);

    await changeStock({branchId: branch.id});

    expect(await shop.getCablePieceCount()).toBe(20);
  });

  test.each(['productId', 'branchId'])('reports an unknown %s', async fieldName => {
    const outcome = await changeStock({[fieldName]: generateId()});

    expect(outcome.reason).toBe('missing_reference');
  });

  test('rejects a serialized product', async () => {
    await expect(changeStock({productId: shop.phone.id})).rejects.toThrow('wrong_stock_type');
  });
});

test('an adjustment is recorded as a movement with its reason', async () => {
  const productId = shop.cable.id;

  await shop.runOperation('stock.adjustBulk', {
    productId,
    branchId: shop.branchId,
    countedPieceCount: 17,
    reason: 'Damaged',
  });

  expect(await shop.store.findRows('stockMovements', 'productId', productId)).toMatchObject([
    {movementType: 'received', pieceDelta: 20},
    {movementType: 'adjusted', pieceDelta: -3, note: 'Damaged'},
  ]);
});

describe('unit corrections', () => {
  function correctUnit(operationType, serial) {
    return shop.runOperation(operationType, {stockUnitId: shop.getUnitId(serial), reason: 'Audit'});
  }

  test('a unit in stock can be written off', async () => {
    await correctUnit('stock.writeOffUnit', 'A1');

    expect(await shop.getUnit('A1')).toMatchObject({status: 'written_off'});
  });

  test('a written-off unit can be restocked', async () => {
    await correctUnit('stock.writeOffUnit', 'A1');

    await correctUnit('stock.restockUnit', 'A1');

    expect(await shop.getUnit('A1')).toMatchObject({status: 'in_stock'});
  });

  test.each([
    ['stock.writeOffUnit', 'written_off'],
    ['stock.restockUnit', 'in_stock'],
  ])('%s makes a faulty returned unit %s', async (operationType, status) => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.returnFirstLine(saleId, {isFaulty: true});

    await correctUnit(operationType, 'A1');

    expect(await shop.getUnit('A1')).toMatchObject({status});
  });

  test.each(['stock.writeOffUnit', 'stock.restockUnit'])(
    '%s reports a sold unit',
    async operationType => {
      await shop.sellPhone('A1');

      expect(await correctUnit(operationType, 'A1')).toMatchObject({
        status: 'conflict',
        reason: 'invalid_unit_status',
      });
    },
  );
});
