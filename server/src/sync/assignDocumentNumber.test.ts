import {deriveChildId, deriveSaleLineId, deriveStockUnitId, generateId} from '@torit/domain';
import {
  buildOp,
  createShopOnServer,
  pullRows,
  pushOp,
  pushOps,
  setUpPostgresServer,
  signInOnDevice,
  stockShop,
} from '../../../__tests__/support/server';
import {buildBranch, buildReturnPayload} from '../../../dev/fixtures';

const {getServer, startInstance} = setUpPostgresServer();
let owner;
let stock;
let secondInstance;

beforeAll(async () => {
  secondInstance = await startInstance();
});
beforeEach(async () => {
  owner = await createShopOnServer(getServer());
  stock = await stockShop(owner);
});

function buildSaleOps(sales) {
  return sales.map(sale => buildOp(owner, 'sale.create', sale));
}

async function pullSeqs() {
  const sales = await pullRows(owner, 'sales');
  return sales.map(sale => sale.seq);
}

test('stores one sale with one number when two instances get it at once and it is sent again', async () => {
  const operations = buildSaleOps([stock.buildPhoneSale('A1')]);

  const concurrentResults = await Promise.all([
    pushOps(owner, operations),
    pushOps({...owner, server: secondInstance}, operations),
  ]);
  const retryResults = await pushOps(owner, operations);

  expect([...concurrentResults, retryResults].flat().map(result => result.documentNo)).toEqual([
    'BR1-2026-27-000001',
    'BR1-2026-27-000001',
    'BR1-2026-27-000001',
  ]);
  expect(await pullSeqs()).toEqual([1]);
});

test('leaves no gap when two instances number sales at once', async () => {
  const clients = [owner, {...owner, server: secondInstance}];

  await Promise.all(
    [...clients, ...clients].map(client =>
      pushOps(client, buildSaleOps([stock.buildCableSale(), stock.buildCableSale()])),
    ),
  );

  expect(await pullSeqs()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('gives consecutive numbers to the sales around a conflict', async () => {
  const sales = ['A1', 'A1', 'A2'].map(serial => stock.buildPhoneSale(serial));

  const results = await pushOps(owner, buildSaleOps(sales));

  expect(results).toMatchObject([
    {status: 'applied', documentNo: 'BR1-2026-27-000001'},
    {status: 'conflict', reason: 'serial_already_sold', detail: 'A1'},
    {status: 'applied', documentNo: 'BR1-2026-27-000002'},
  ]);
});

test.each([
  ['2026-06-30T17:59:00.000Z', 'BR1-2025-26-000001'],
  ['2026-06-30T18:05:00.000Z', 'BR1-2026-27-000001'],
])('numbers a sale of %s that syncs later as %s', async (createdAt, expectedNumber) => {
  const result = await pushOp(owner, 'sale.create', stock.buildCableSale(), {createdAt});

  expect(result.documentNo).toBe(expectedNumber);
});

test('gives each branch its own series', async () => {
  const branch = buildBranch({code: 'BR2'});
  await pushOp(owner, 'branch.create', branch);
  await pushOp(owner, 'sale.create', stock.buildCableSale());

  const result = await pushOp(owner, 'sale.create', stock.buildCableSale({branchId: branch.id}));

  expect(result.documentNo).toBe('BR2-2026-27-000001');
});

test('uses the current code of a branch that changed while the sale was offline', async () => {
  await pushOp(owner, 'branch.update', {id: owner.branchId, changes: {code: 'MIR'}});

  const result = await pushOp(owner, 'sale.create', stock.buildCableSale());

  expect(result.documentNo).toBe('MIR-2026-27-000001');
});

test('continues the series of the snapshot code when the branch is missing', async () => {
  const sale = stock.buildCableSale({branchId: generateId()});
  await pushOps(owner, buildSaleOps([stock.buildCableSale(), sale]));

  const result = await pushOp(owner, 'sale.resolve', {
    saleId: sale.id,
    unitReplacements: [],
    trxIdCorrections: [],
  });

  expect(result.documentNo).toBe('BR1-2026-27-000002');
});

test('keeps the number of a voided sale', async () => {
  const sale = stock.buildCableSale();
  await pushOps(owner, buildSaleOps([sale, stock.buildCableSale()]));

  await pushOp(owner, 'sale.void', {
    saleId: sale.id,
    branchId: owner.branchId,
    reason: 'Wrong item',
    payments: [{id: deriveChildId(sale.id, 'payment/0'), method: 'cash', amountMinor: 50_00}],
    heldUnitIds: [],
  });

  expect(await pullRows(owner, 'sales')).toMatchObject([
    {seq: 1, voided: true},
    {seq: 2, voided: false},
  ]);
});

test('gives one number when two devices resolve one conflict at once', async () => {
  const sale = stock.buildPhoneSale('A1');
  await pushOps(owner, buildSaleOps([stock.buildPhoneSale('A1'), sale]));
  const secondDevice = await signInOnDevice({...owner, server: secondInstance});
  const resolveSale = (client, serial) =>
    pushOp(client, 'sale.resolve', {
      saleId: sale.id,
      unitReplacements: [
        {
          saleLineId: deriveSaleLineId(sale.id, 0),
          stockUnitId: deriveStockUnitId(owner.business.id, serial),
        },
      ],
      trxIdCorrections: [],
    });

  const results = await Promise.all([resolveSale(owner, 'A2'), resolveSale(secondDevice, 'A3')]);

  expect(results.map(result => result.documentNo ?? result.reason).sort()).toEqual([
    'BR1-2026-27-000002',
    'conflict_already_resolved',
  ]);
});

test('numbers a credit note in its own series', async () => {
  const sale = stock.buildCableSale();
  await pushOp(owner, 'sale.create', sale);
  const lines = [{saleLineId: deriveSaleLineId(sale.id, 0), qty: 1, isFaulty: false}];

  const result = await pushOp(
    owner,
    'sale.return',
    buildReturnPayload({
      saleId: sale.id,
      branchId: owner.branchId,
      lines,
      refunds: [{method: 'cash', amountMinor: 50_00}],
    }),
  );

  expect(result.documentNo).toBe('BR1-2026-27-CN000001');
});
