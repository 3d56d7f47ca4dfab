import {generateId, OPERATION_TYPES} from '@torit/domain';
import {
  callApi,
  createShopOnServer,
  NID_PHOTO,
  populateShop,
  pullPage,
  pullRows,
  pushOp,
  SESSION_ROUTES,
  setUpPostgresServer,
} from '../../../__tests__/support/server';

const {getServer, dumpTables} = setUpPostgresServer();
let owner;
let otherOwner;
let otherShop;
let otherShopRows;

async function dumpOtherShop() {
  const lines = await dumpTables(otherOwner.business.id);
  return lines.filter(line => line.includes(`(${otherOwner.business.id},`));
}

beforeAll(async () => {
  owner = await createShopOnServer(getServer());
  otherOwner = await createShopOnServer(getServer());
  otherShop = await populateShop(otherOwner);
  otherShopRows = await dumpOtherShop();
});

describe.each([
  ['no token', () => ({...owner, token: undefined})],
  ["another shop's id and slug", () => ({...owner, business: otherOwner.business})],
  [
    "another shop's slug",
    () => ({...owner, business: {...otherOwner.business, id: owner.business.id}}),
  ],
])('a request with %s', (_description, getClient) => {
  test.each(SESSION_ROUTES)('gets 401 from %s', async route => {
    await expect(callApi(getClient(), route)).rejects.toThrow('401 unauthorized');
  });

  test('gets 401 from POST /devices', async () => {
    const registration = {deviceId: generateId(), branchId: otherOwner.branchId};

    await expect(callApi(getClient(), 'POST /devices', registration)).rejects.toThrow('401');
  });
});

test.each([
  ['staff member', () => [`PATCH /staff/${otherOwner.staff.id}`, {name: 'Renamed'}]],
  ['branch', () => ['POST /devices', {deviceId: owner.deviceId, branchId: otherOwner.branchId}]],
  ['photo', () => [`GET /photos/${otherShop.tradeIn.nidPhotoId}`]],
  ['seller identity', () => [`GET /trade-ins/${otherShop.tradeIn.id}/identity`]],
  ['statement', () => [`GET /reconciliation/statements/${otherShop.statementId}`]],
])("another shop's %s is not found", async (_description, buildRequest) => {
  await expect(callApi(owner, ...buildRequest())).rejects.toThrow('404 not_found');
});

test.each([
  ['GET /credentials', undefined, {credentials: []}],
  ['GET /reconciliation/statements', undefined, {statements: []}],
  ['POST /export', {entityName: 'sellerIdentities', cursor: null}, {records: [], nextCursor: null}],
])('%s lists nothing of another shop', async (route, body, expected) => {
  expect(await callApi(owner, route, body)).toEqual(expected);
});

test("an upload under another shop's photo id leaves that photo unchanged", async () => {
  const thirdOwner = await createShopOnServer(getServer());

  await callApi(thirdOwner, `PUT /photos/${otherShop.tradeIn.nidPhotoId}`, {
    ...NID_PHOTO,
    photoType: 'product',
  });

  expect(await dumpOtherShop()).toEqual(otherShopRows);
});

test.each(OPERATION_TYPES)("%s with another shop's ids leaves that shop unchanged", async type => {
  const result = await pushOp(owner, type, otherShop.payloadsByType[type]);

  expect(['applied', 'missing_reference']).toContain(result.reason ?? result.status);
  expect(await dumpOtherShop()).toEqual(otherShopRows);
});

test("another shop's staff member is not accepted as an author", async () => {
  const result = await pushOp(
    owner,
    'business.update',
    {changes: {name: 'Renamed'}},
    {authorId: otherOwner.staff.id},
  );

  expect(result.reason).toBe('unknown_author');
});

test("a changed key that names another shop's row pulls a tombstone", async () => {
  const {latestVersion} = await pullPage(owner);
  const changedKeys = [{tableName: 'businesses', rowId: otherOwner.business.id}];

  await pushOp(owner, 'business.update', {}, {changedKeys});

  expect((await pullPage(owner, latestVersion)).changes).toEqual([
    {tableName: 'businesses', rows: [], deletedIds: [otherOwner.business.id]},
  ]);
});

test('a pull contains only the staff of its own shop', async () => {
  expect(await pullRows(owner, 'staff')).toEqual([owner.staff]);
});
