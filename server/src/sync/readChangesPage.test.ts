import {
  callApi,
  createShopOnServer,
  pullPage,
  pushOp,
  setUpPostgresServer,
  START_TIME,
} from '../../../__tests__/support/server';
import {buildCustomer} from '../../../dev/fixtures';

const {getServer, startInstance} = setUpPostgresServer({pageSize: 2});
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

describe('with two operations after the creation of the shop', () => {
  beforeEach(async () => {
    await pushOp(owner, 'business.update', {changes: {name: 'First'}});
    await pushOp(owner, 'customer.create', buildCustomer());
  });

  test.each([
    [0, ['businesses', 'branches', 'staff'], 1],
    [1, ['businesses', 'editTimes'], 2],
    [2, ['customers'], 3],
    [3, [], 3],
  ])('cursor %i returns %j and cursor %i', async (cursor, tableNames, expectedCursor) => {
    expect(await pullPage(owner, cursor)).toMatchObject({
      changes: tableNames.map(tableName => ({tableName})),
      cursor: expectedCursor,
      latestVersion: 3,
      serverTime: START_TIME,
    });
  });

  test('restarts from the first version when the cursor is ahead of the server', async () => {
    expect((await pullPage(owner, 99)).cursor).toBe(1);
  });
});

test('returns a row that changed twice once, in its latest state', async () => {
  await pushOp(owner, 'business.update', {changes: {name: 'First'}});
  await pushOp(owner, 'business.update', {changes: {name: 'Second'}});
  const client = {...owner, server: await startInstance({pageSize: 10})};

  expect((await pullPage(client, 1)).changes).toMatchObject([
    {tableName: 'businesses', rows: [{name: 'Second'}]},
    {tableName: 'editTimes'},
  ]);
});

test('records the time of the pull on the device', async () => {
  await pullPage(owner);

  expect((await callApi(owner, 'GET /devices')).devices).toMatchObject([
    {lastSyncedAt: START_TIME},
  ]);
});

test.each(['-1', '1.5', 'abc', '1e30'])('refuses cursor %s', async cursor => {
  await expect(pullPage(owner, cursor)).rejects.toThrow('400 invalid_request');
});
