import {escapeIdentifier} from 'pg';
import {createFakeDevice, signInDevice} from '../../dev/devices';
import {createFakeServer} from '../../dev/fakeServer';
import {createEmptyTestDatabase, createTestDatabase, queryDatabase} from '../../dev/postgres';
import {createPostgresStore} from '../../server/src/store/postgres/postgresStore';
import {getSales, setUpStockedShop} from '../support/stockedShop';

let shop;
let lostSaleIds;
let originalDatabase;
let backupDatabase;
let store;

function getDatabaseName({url}) {
  return escapeIdentifier(new URL(url).pathname.slice(1));
}

/** Routes the devices' requests to a new server over `database`. */
async function serveDatabase(database) {
  store = createPostgresStore(database.url);
  Object.assign(shop.server, await createFakeServer({store}));
}

beforeEach(async () => {
  originalDatabase = await createTestDatabase();
  store = createPostgresStore(originalDatabase.url);
  shop = await setUpStockedShop({store});

  // PostgreSQL copies a database only while it has no other connection.
  await store.close();
  backupDatabase = await createEmptyTestDatabase();
  await backupDatabase.drop();
  await queryDatabase(
    originalDatabase.url,
    `create database ${getDatabaseName(backupDatabase)} template ${getDatabaseName(originalDatabase)}`,
  );

  await serveDatabase(originalDatabase);
  lostSaleIds = await shop.queueCableSales(3);
  await shop.device.syncNow();
  await store.close();
  await serveDatabase(backupDatabase);
});

afterEach(async () => {
  await store.close();
  await originalDatabase.drop();
  await backupDatabase.drop();
});

describe("after a restore to a version below the device's cursor", () => {
  test('the device downloads a new row whose version is below its cursor', async () => {
    const otherDevice = await signInDevice(createFakeDevice(shop.server));
    const saleId = await shop.sellCable(otherDevice);
    await otherDevice.syncNow();

    await shop.device.syncNow();

    expect(await getSales(shop.device, [saleId])).toMatchObject([{syncState: 'synced'}]);
  });

  test('the device keeps its copy of the sales that the server lost', async () => {
    await shop.device.syncNow();

    expect(await getSales(shop.device, lostSaleIds)).toMatchObject([{seq: 1}, {seq: 2}, {seq: 3}]);
  });
});
