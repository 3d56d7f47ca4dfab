import {EXPORT_ENTITY_NAMES, TABLE_NAMES} from '@torit/domain';
import {
  callApi,
  createShopOnServer,
  populateShop,
  pullRows,
  pushEveryType,
  SESSION_ROUTES,
  setUpPostgresServer,
  signIn,
  SMS_CREDENTIALS,
} from '../../../__tests__/support/server';
import {UNEXPORTED_TABLES} from './readExportPage';

const {getServer, startInstance, dumpTables} = setUpPostgresServer();

async function createPopulatedShop() {
  const owner = await createShopOnServer(getServer());
  const shop = await populateShop(owner);
  await pushEveryType(owner, shop.payloadsByType);
  return {owner, ...shop};
}

describe('POST /export', () => {
  let shop;
  let exportClient;

  beforeAll(async () => {
    shop = await createPopulatedShop();
    exportClient = {...shop.owner, server: await startInstance({pageSize: 2})};
  });

  async function exportRecords(entityName, cursor = null) {
    const {records, nextCursor} = await callApi(exportClient, 'POST /export', {entityName, cursor});
    return nextCursor ? [...records, ...(await exportRecords(entityName, nextCursor))] : records;
  }

  test.each(TABLE_NAMES)('pages through every row of %s', async tableName => {
    const pulledRows = await pullRows(shop.owner, tableName);

    const records = await exportRecords(tableName);

    expect(records).not.toHaveLength(0);
    expect(records).toEqual(pulledRows.sort((left, right) => (left.id < right.id ? -1 : 1)));
  });

  test('decrypts the seller identities', async () => {
    const {id, nidPhotoId} = shop.tradeIn;

    expect(await exportRecords('sellerIdentities')).toContainEqual({
      tradeInId: id,
      sellerNid: '5512345678',
      nidPhotoId,
    });
  });

  test('lists photos without their images', async () => {
    expect(await exportRecords('photos')).toEqual([
      {id: shop.tradeIn.nidPhotoId, photoType: 'nid'},
    ]);
  });

  test('lists statement rows with their statement', async () => {
    expect(await exportRecords('statementRows')).toMatchObject([
      {statementId: shop.statementId, rowIndex: 0, amountMinor: 1_250_00},
      {statementId: shop.statementId, rowIndex: 1, amountMinor: -20_00},
    ]);
  });

  test('contains no gateway key or token', async () => {
    const records = await Promise.all(EXPORT_ENTITY_NAMES.map(name => exportRecords(name)));

    expect(JSON.stringify(records)).not.toMatch(
      new RegExp(`${SMS_CREDENTIALS.apiKey}|token|encrypted`),
    );
  });

  test.each(Object.keys(UNEXPORTED_TABLES))('refuses entityName %s', async entityName => {
    await expect(exportRecords(entityName)).rejects.toThrow('400 invalid_request');
  });
});

describe('DELETE /account', () => {
  let owner;
  let otherOwner;
  let otherShopRows;

  async function dumpShop({business, staff}) {
    const lines = await dumpTables(business.id);
    return lines.filter(line =>
      [business.id, business.slug, staff.email].some(text => line.includes(text)),
    );
  }

  beforeAll(async () => {
    owner = (await createPopulatedShop()).owner;
    otherOwner = (await createPopulatedShop()).owner;
    await callApi(owner, 'POST /staff', {
      name: 'Shared',
      email: otherOwner.staff.email,
      roles: ['buyer'],
    });
    await signIn(getServer(), owner.staff.email);
    await signIn(getServer(), otherOwner.staff.email);
    otherShopRows = (await dumpShop(otherOwner)).filter(line => !line.includes(owner.business.id));
    await callApi(owner, 'DELETE /account');
  });

  test('leaves only the id', async () => {
    expect(await dumpShop(owner)).toEqual([`deleted_businesses(${owner.business.id})`]);
  });

  test('leaves a second shop, and the token of an email in both, unchanged', async () => {
    expect(await dumpShop(otherOwner)).toEqual(otherShopRows);
  });

  test.each(SESSION_ROUTES)('answers %s with 410, even without a token', async route => {
    await expect(callApi({...owner, token: undefined}, route)).rejects.toThrow(
      '410 business_deleted',
    );
  });

  test('frees the slug and still answers the old id with 410', async () => {
    const deletedOwner = await createShopOnServer(getServer(), {slug: 'reused'});
    await callApi(deletedOwner, 'DELETE /account');

    await createShopOnServer(getServer(), {slug: 'reused', email: deletedOwner.staff.email});

    await expect(callApi(deletedOwner, 'GET /sync/changes')).rejects.toThrow(
      '410 business_deleted',
    );
  });
});
