import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBranch, createShopInStore} from '../../../../../dev/fixtures';
import {deriveBulkStockId, generateId} from '../../entities/ids';

const UTTARA = buildBranch({name: 'Uttara', code: 'BR2'});
const SOLD_UNIT_CONFLICT = {status: 'conflict', reason: 'sold_unit_changed', detail: 'A1'};

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  await shop.runOperation('branch.create', UTTARA);
});

function transferUnits(serials, overrides = {}) {
  return shop.runOperation('stock.transfer', {
    sourceBranchId: shop.branchId,
    targetBranchId: UTTARA.id,
    units: serials.map(serial => ({stockUnitId: shop.getUnitId(serial), serial})),
    quantities: [],
    ...overrides,
  });
}

test('puts a unit in stock in the target branch', async () => {
  await transferUnits(['A1']);

  expect(await shop.getUnit('A1')).toMatchObject({branchId: UTTARA.id, status: 'in_stock'});
});

test('moves a quantity between the branch totals', async () => {
  await transferUnits([], {quantities: [{productId: shop.cable.id, pieceCount: 8}]});

  const targetStock = await shop.store.getRow(
    'bulkStocks',
    deriveBulkStockId(shop.cable.id, UTTARA.id),
  );
  expect([await shop.getCablePieceCount(), targetStock.qty]).toEqual([12, 8]);
});

test('records a unit that both branches transferred once', async () => {
  await transferUnits(['A1']);

  await transferUnits(['A1']);

  expect(await shop.store.listRows('stockTransfers')).toMatchObject([{items: [{serial: 'A1'}]}]);
});

test('ignores an old transfer of a unit that has since come back', async () => {
  shop.currentTime = '2027-01-09T06:00:00.000Z';
  await transferUnits(['A1']);
  await transferUnits(['A1'], {sourceBranchId: UTTARA.id, targetBranchId: shop.branchId});
  shop.currentTime = '2027-01-08T06:00:00.000Z';

  await transferUnits(['A1']);

  expect(await shop.getUnit('A1')).toMatchObject({branchId: shop.branchId});
});

test('lets the target branch sell the unit', async () => {
  await transferUnits(['A1']);

  const {outcome} = await shop.sellPhone('A1', {branchId: UTTARA.id});

  expect(outcome).toEqual({status: 'applied'});
});

test('reports a unit that the source branch has sold', async () => {
  await shop.sellPhone('A1');

  expect(await transferUnits(['A1'])).toEqual(SOLD_UNIT_CONFLICT);
});

test('transfers the other units beside a sold and an unknown one', async () => {
  await shop.sellPhone('A1');

  await transferUnits(['A1', 'X1', 'A2']);

  expect(await shop.listEventTypes('A2')).toEqual(['received', 'transferred']);
});

describe('an offline sale in the source branch that syncs after the transfer', () => {
  let sale;

  beforeEach(async () => {
    await transferUnits(['A1']);
    sale = await shop.sellPhone('A1');
  });

  test('sells the unit', async () => {
    expect(await shop.getUnit('A1')).toMatchObject({currentSaleId: sale.saleId});
  });

  test('is reported', () => {
    expect(sale.outcome).toEqual(SOLD_UNIT_CONFLICT);
  });
});

test('moves nothing while the target branch is unknown', async () => {
  await transferUnits(['A1'], {targetBranchId: generateId()});

  expect(await shop.getUnit('A1')).toMatchObject({branchId: shop.branchId});
});

test('rejects a transfer within one branch', async () => {
  await expect(transferUnits(['A1'], {targetBranchId: shop.branchId})).rejects.toThrow(
    'targetBranchId equals sourceBranchId',
  );
});
