import {generateId, LIMITS, PAYLOAD_VERSION} from '@torit/domain';
import {
  buildOp,
  createShopOnServer,
  pullPage,
  pullRows,
  pushOp,
  pushOps,
  setUpPostgresServer,
  stockShop,
} from '../../../__tests__/support/server';
import {buildBulkLine, buildBulkProduct, buildCustomer} from '../../../dev/fixtures';
import {countStatements} from '../../../dev/postgres/countStatements';

const {getServer, runWithFailingInserts, runSql} = setUpPostgresServer();
let owner;
let stock;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
  stock = await stockShop(owner);
});

function buildSaleOp(saleOverrides, opOverrides) {
  return buildOp(owner, 'sale.create', stock.buildCableSale(saleOverrides), opOverrides);
}

test.each([
  {id: 'a\u0000'},
  {operationType: 'sale.\u0000create'},
  {authorId: '\u0000'},
  {createdAt: '\u0000'},
  {payloadVersion: '\u0000'},
  {payload: {'\u0000': '\u0000'}},
  {changedKeys: [{tableName: 'sales', rowId: '\u0000'}]},
  {payload: JSON.parse('{"__proto__": {"id": 1}}')},
])('rejects an operation with %j and applies the next', async overrides => {
  const results = await pushOps(owner, [buildSaleOp({}, overrides), buildSaleOp()]);

  expect(results).toMatchObject([
    {reason: 'invalid_operation'},
    {documentNo: 'BR1-2026-27-000001'},
  ]);
});

test('stores a sale whose text has U+0000 and an unpaired surrogate', async () => {
  const lines = [buildBulkLine(stock.cable, {nameEn: 'Ca\u0000ble\ud800'})];

  await pushOps(owner, [buildSaleOp({lines})]);

  expect(await pullRows(owner, 'saleLines')).toMatchObject([{nameEn: 'Cable'}]);
});

test.each([
  ['product', () => stock.buildCableSale({lines: [buildBulkLine(buildBulkProduct())]})],
  ['unit', () => stock.buildPhoneSale('Z9')],
  ['customer', () => stock.buildCableSale({customer: buildCustomer()})],
  ['branch', () => stock.buildCableSale({branchId: generateId()})],
])('stores a sale with a missing %s as a conflict', async (_description, buildSale) => {
  await pushOp(owner, 'sale.create', buildSale());

  expect(await pullRows(owner, 'sales')).toMatchObject([
    {syncState: 'conflict', conflictReason: 'missing_reference', seq: null},
  ]);
});

test('applies an operation once when a batch repeats it', async () => {
  const operation = buildSaleOp();

  const results = await pushOps(owner, [operation, operation]);

  expect(results.map(result => result.status)).toEqual(['applied', 'applied']);
  expect(await pullRows(owner, 'bulkStocks')).toMatchObject([{qty: 99}]);
});

test('applies a rejected operation that is retried after its cause is removed', async () => {
  const customer = buildCustomer();
  const update = buildOp(owner, 'customer.update', {id: customer.id, changes: {name: 'Rafi'}});
  await pushOps(owner, [update, buildOp(owner, 'customer.create', customer)]);

  expect(await pushOps(owner, [update])).toMatchObject([{status: 'applied'}]);
});

test('corrects the rows of a rejected operation in the next pull', async () => {
  const {latestVersion} = await pullPage(owner);
  const unknownId = generateId();
  const changedKeys = [stock.cable.id, unknownId].map(rowId => ({tableName: 'products', rowId}));

  await pushOp(owner, 'product.update', {}, {changedKeys});

  expect((await pullPage(owner, latestVersion)).changes).toEqual([
    {tableName: 'products', rows: [stock.cable], deletedIds: [unknownId]},
  ]);
});

test('rolls back an operation that violates a constraint and applies the next', async () => {
  const operations = [buildSaleOp(), buildOp(owner, 'sale.create', stock.buildPhoneSale('A1'))];

  const results = await runWithFailingInserts('stock_movements', '23514', () =>
    pushOps(owner, operations),
  );

  expect(results).toMatchObject([{reason: 'processing_failed'}, {status: 'applied'}]);
  expect(await pullRows(owner, 'sales')).toMatchObject([{seq: 1}]);
});

test.each([
  ['a deadlock', '40P01'],
  ['a full disk', '53100'],
  ['a missing privilege', '42501'],
])('fails the request and commits nothing on %s', async (_description, sqlState) => {
  const operations = [buildOp(owner, 'sale.create', stock.buildPhoneSale('A1')), buildSaleOp()];

  const push = runWithFailingInserts('stock_movements', sqlState, () => pushOps(owner, operations));

  await expect(push).rejects.toThrow('500 internal_error');
  expect(await pullRows(owner, 'sales')).toEqual([]);
});

test('fails the request when the connection breaks, and accepts the retry', async () => {
  const operations = [buildSaleOp()];
  await runSql(`
    create function terminate_connection() returns trigger language plpgsql security definer
      as $$ begin perform pg_terminate_backend(pg_backend_pid()); return new; end $$;
    create trigger terminate_connection before insert on payments
      execute function terminate_connection()`);

  const failure = await pushOps(owner, operations).catch(error => error.message);
  await runSql('drop function terminate_connection cascade');

  expect(failure).toContain('500 internal_error');
  expect(await pushOps(owner, operations)).toMatchObject([{documentNo: 'BR1-2026-27-000001'}]);
});

test.each([
  [PAYLOAD_VERSION - 1, '426 app_outdated'],
  [PAYLOAD_VERSION + 1, '503 server_outdated'],
])('answers an operation of payload version %i with %s', async (payloadVersion, expected) => {
  const operations = [buildSaleOp({}, {payloadVersion})];

  await expect(pushOps(owner, operations)).rejects.toThrow(expected);
});

test('accepts the largest valid sale', async () => {
  const name = 'ক'.repeat(LIMITS.nameLength);
  const line = buildBulkLine(stock.cable, {
    nameBn: name,
    nameEn: name,
    brand: name,
    variant: name,
    warrantyTermsText: 'ক'.repeat(LIMITS.noteLength),
  });

  const results = await pushOps(owner, [
    buildSaleOp({lines: Array(LIMITS.cartLineCount).fill(line)}),
  ]);

  expect(results).toMatchObject([{status: 'applied'}]);
});

test.each([
  ['101 operations', () => Array(101).fill(buildSaleOp()), '400 invalid_request'],
  [
    'a body of 5 MB',
    () => [buildSaleOp({}, {payload: 'x'.repeat(5_000_000)})],
    '413 payload_too_large',
  ],
])('refuses %s', async (_description, buildOperations, expectedError) => {
  await expect(pushOps(owner, buildOperations())).rejects.toThrow(expectedError);
});

test('applies each operation of a batch once when a later one is rejected', async () => {
  const results = await pushOps(owner, [
    buildSaleOp(),
    buildSaleOp({}, {payload: {}}),
    buildSaleOp(),
  ]);

  expect(results).toMatchObject([{documentSeq: 1}, {status: 'rejected'}, {documentSeq: 2}]);
  expect(await pullRows(owner, 'bulkStocks')).toMatchObject([{qty: 98}]);
});

test('runs 8 statements for each further cash sale of a batch', async () => {
  const oneSaleCount = await countStatements(() => pushOps(owner, [buildSaleOp()]));

  const twoSalesCount = await countStatements(() => pushOps(owner, [buildSaleOp(), buildSaleOp()]));

  expect(twoSalesCount - oneSaleCount).toBe(8);
});
