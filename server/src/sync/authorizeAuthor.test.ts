import {
  addStaffClient,
  buildOp,
  callApi,
  createShopOnServer,
  pullRows,
  pushOp,
  pushOps,
  setUpPostgresServer,
  signInOnDevice,
  stockShop,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer();
let owner;
let stock;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
  stock = await stockShop(owner);
});

test("accepts and flags a deactivated cashier's sale when the owner signs in on the device", async () => {
  const cashier = await addStaffClient(owner, ['cashier']);
  const sale = stock.buildCableSale({provisionalNo: 'BR1-2026-27-P2-7'});
  await callApi(owner, `PATCH /staff/${cashier.staff.id}`, {active: false});
  const ownerOnCashierDevice = await signInOnDevice(owner, cashier.deviceId);

  const results = await pushOps(ownerOnCashierDevice, [buildOp(cashier, 'sale.create', sale)]);

  expect(results).toMatchObject([{documentNo: 'BR1-2026-27-000001'}]);
  expect(await pullRows(owner, 'flaggedOperations')).toMatchObject([
    {
      reason: 'former_role',
      detail: 'BR1-2026-27-P2-7',
      referenceId: sale.id,
      staffId: cashier.staff.id,
    },
  ]);
});

test('remembers a role across several changes', async () => {
  const client = await addStaffClient(owner, ['cashier']);
  await callApi(owner, `PATCH /staff/${client.staff.id}`, {roles: ['buyer']});
  await callApi(owner, `PATCH /staff/${client.staff.id}`, {roles: ['service_desk']});

  const result = await pushOp(client, 'sale.create', stock.buildCableSale());

  expect(result.status).toBe('applied');
});

test.each([{roles: ['cashier']}, {active: false}])(
  'rejects an owner-only operation after the change %j',
  async changes => {
    const formerOwner = await addStaffClient(owner, ['owner'], owner.deviceId);
    await callApi(owner, `PATCH /staff/${formerOwner.staff.id}`, changes);

    const results = await pushOps(owner, [
      buildOp(formerOwner, 'business.update', {changes: {name: 'Renamed'}}),
    ]);

    expect(results).toMatchObject([{reason: 'role_required'}]);
  },
);

test('rejects an author who has not signed in on the device', async () => {
  const cashier = await addStaffClient(owner, ['cashier']);

  const results = await pushOps(cashier, [buildOp(owner, 'sale.create', stock.buildCableSale())]);

  expect(results).toMatchObject([{reason: 'unknown_author'}]);
});

test('flags the conflict of an operation other than a sale', async () => {
  const units = [{serial: 'A1', secondarySerial: null}];

  await pushOp(owner, 'stock.receiveUnits', {
    productId: stock.phone.id,
    branchId: owner.branchId,
    supplier: null,
    unitCostMinor: 0,
    units,
  });

  expect(await pullRows(owner, 'flaggedOperations')).toMatchObject([
    {operationType: 'stock.receiveUnits', reason: 'serial_already_exists', detail: 'A1'},
  ]);
});

test('does not flag the conflict of a sale', async () => {
  await pushOp(owner, 'sale.create', stock.buildPhoneSale('A1'));

  await pushOp(owner, 'sale.create', stock.buildPhoneSale('A1'));

  expect(await pullRows(owner, 'flaggedOperations')).toEqual([]);
});
