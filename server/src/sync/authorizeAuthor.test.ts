import {
  addStaffClient,
  buildOp,
  callApi,
  createShopOnServer,
  pullRows,
  pushOp,
  pushOps,
  sendRequest,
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
  'rejects a change of settings after the change %j',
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

describe("a cashier's push in the name of an owner of the same device", () => {
  let cashier;

  const buildQrChange = () =>
    buildOp(owner, 'branch.update', {id: owner.branchId, changes: {walletQrPayload: 'other-qr'}});

  beforeEach(async () => {
    cashier = await addStaffClient(owner, ['cashier'], owner.deviceId);
  });

  test("changes the wallet QR with the owner's token", async () => {
    const results = await pushOps({...cashier, staffTokens: [owner.token]}, [buildQrChange()]);

    expect(results).toMatchObject([{status: 'applied'}]);
  });

  test.each([
    ['no token', async () => []],
    ['a token of another device', async () => [(await signInOnDevice(owner)).token]],
    ['a revoked token', () => callApi(owner, 'POST /auth/sign-out').then(() => [owner.token])],
  ])('does not change the wallet QR with %s', async (_description, listTokens) => {
    const results = await pushOps({...cashier, staffTokens: await listTokens()}, [buildQrChange()]);

    expect(results).toMatchObject([{status: 'rejected', reason: 'unverified_author'}]);
  });

  test("does not let an approval stand in for an owner's change of settings", async () => {
    const operation = {...buildQrChange(), authorId: cashier.staff.id, approverId: owner.staff.id};

    const results = await pushOps({...cashier, staffTokens: [owner.token]}, [operation]);

    expect(results).toMatchObject([{status: 'rejected', reason: 'role_required'}]);
  });

  test("cannot call an owner's route with the owner's token beside the bearer token", async () => {
    const {status} = await sendRequest({...cashier, staffTokens: [owner.token]}, 'DELETE /account');

    expect(status).toBe(403);
  });

  test('is refused with more than 100 staff tokens', async () => {
    const client = {...cashier, staffTokens: Array(101).fill('token')};

    await expect(pushOps(client, [])).rejects.toThrow('400 invalid_request');
  });
});
