import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBulkLine, buildBulkProduct, createShopInStore} from '../../../../../dev/fixtures';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  await receivePieces(15, '06:00');
});

function setTime(time) {
  shop.currentTime = `2027-01-07T${time}:00.000Z`;
}

function receivePieces(pieceCount, time) {
  setTime(time);
  return shop.runOperation('stock.receiveBulk', {
    productId: shop.cable.id,
    branchId: shop.branchId,
    pieceCount,
    supplier: null,
    totalCostMinor: 0,
  });
}

function saveCount(countedPieceCount) {
  return shop.runOperation('stock.adjustBulk', {
    productId: shop.cable.id,
    branchId: shop.branchId,
    countedPieceCount,
    reason: 'Count',
  });
}

function countPieces(countedPieceCount, time) {
  setTime(time);
  return saveCount(countedPieceCount);
}

function sellPieces(qty, time) {
  setTime(time);
  return shop.sellLines([buildBulkLine(shop.cable, {qty})]);
}

async function listCountDifferences() {
  const movements = await shop.store.findRows('stockMovements', 'movementType', 'adjusted');
  return movements
    .sort((left, right) => left.createdAt.localeCompare(right.createdAt))
    .map(row => row.pieceDelta);
}

function listPermutations(items) {
  return items.length === 0
    ? [[]]
    : items.flatMap(item =>
        listPermutations(items.filter(other => other !== item)).map(rest => [item, ...rest]),
      );
}

describe('with 35 pieces on record', () => {
  test.each([
    ['08:00', '09:00'],
    ['09:00', '08:00'],
    ['08:00', '08:00'],
  ])('counts of 30 at %s and %s leave 30', async (firstTime, secondTime) => {
    await countPieces(30, firstTime);
    await countPieces(30, secondTime);

    expect(await shop.getCablePieceCount()).toBe(30);
  });

  test.each([
    ['07:00', 30],
    ['09:00', 28],
  ])(
    'a sale of 2 at %s that syncs after a count of 30 at 08:00 leaves %i',
    async (time, expectedCount) => {
      await countPieces(30, '08:00');
      await sellPieces(2, time);

      expect(await shop.getCablePieceCount()).toBe(expectedCount);
    },
  );

  test('a later sale that syncs before a count still subtracts', async () => {
    await sellPieces(2, '09:00');
    await countPieces(30, '08:00');

    expect(await shop.getCablePieceCount()).toBe(28);
  });

  const STEPS = {
    firstSale: () => sellPieces(2, '07:00'),
    firstCount: () => countPieces(30, '08:00'),
    delivery: () => receivePieces(10, '09:00'),
    secondCount: () => countPieces(39, '10:00'),
    secondSale: () => sellPieces(4, '11:00'),
  };

  test.each(listPermutations(Object.keys(STEPS)))(
    'the sync order %s, %s, %s, %s, %s changes neither the stock nor the differences',
    async (...stepNames) => {
      for (const stepName of stepNames) {
        await STEPS[stepName]();
      }

      expect([await shop.getCablePieceCount(), await listCountDifferences()]).toEqual([
        35,
        [-3, -1],
      ]);
    },
  );

  test('a count dated in the future does not freeze the stock', async () => {
    shop.currentTime = '2030-01-01T00:00:00.000Z';
    await saveCount(30);

    await sellPieces(2, '09:00');

    expect(await shop.getCablePieceCount()).toBe(28);
  });

  test('a sale dated in the future is not subtracted from a count', async () => {
    shop.currentTime = '2030-01-01T00:00:00.000Z';
    await shop.sellLines([buildBulkLine(shop.cable)]);

    await countPieces(30, '08:00');

    expect(await shop.getCablePieceCount()).toBe(30);
  });

  test('a sale on a slightly slow clock follows a count that its device had pulled', async () => {
    await countPieces(30, '08:00');
    shop.serverTimes.lastSyncedAt = '2027-01-07T08:01:00.000Z';

    await sellPieces(2, '07:57');

    expect(await shop.getCablePieceCount()).toBe(28);
  });
});

describe('an opening stock of 50 that a device imports without knowing of a count', () => {
  const product = buildBulkProduct();
  const steps = {
    count() {
      setTime('08:00');
      return shop.runOperation('stock.adjustBulk', {
        productId: product.id,
        branchId: shop.branchId,
        countedPieceCount: 30,
        reason: 'Count',
      });
    },
    sale() {
      setTime('09:00');
      return shop.sellLines([buildBulkLine(product, {qty: 2})]);
    },
    import() {
      setTime('10:00');
      return shop.runOperation('product.import', {
        branchId: shop.branchId,
        newProducts: [],
        updates: [],
        openingStocks: [{productId: product.id, pieceCount: 50, totalCostMinor: 0}],
        units: [],
      });
    },
  };

  test.each(listPermutations(Object.keys(steps)))(
    'is not added to the count in sync order %s, %s, %s',
    async (...stepNames) => {
      await shop.runOperation('product.create', product);

      for (const stepName of stepNames) {
        await steps[stepName]();
      }

      expect(await shop.store.findRows('bulkStocks', 'productId', product.id)).toMatchObject([
        {qty: 28},
      ]);
    },
  );
});
