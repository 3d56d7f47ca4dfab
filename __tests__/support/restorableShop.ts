import {generateId} from '@torit/domain';
import {
  createFakeDevice,
  createShopOnDevice,
  sellLines,
  signInDevice,
  stockBulkProduct,
  stockSerializedProduct,
} from '../../dev/devices';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {createFakeServer} from '../../dev/fakeServer';
import {buildBulkLine} from '../../dev/fixtures';
import {createTestDatabase, queryDatabase} from '../../dev/postgres';
import {backUpBusiness} from '../../dev/postgres/businessBackups';
import {createPostgresStore} from '../../server/src/store/postgres/postgresStore';

/** Returns a shop with 200 cables and the phones A1 and A2, on an owner's and a cashier's device. */
export async function createRestorableShop(server, databaseUrl: string) {
  const slug = `shop-${generateId().slice(-12)}`;
  const ownerEmail = `${slug}@example.com`;
  const owner = await createShopOnDevice(createFakeDevice(server), {slug, email: ownerEmail});
  const {businessId, apiClient} = owner.session;
  const cable = await stockBulkProduct(owner, 200);
  const phone = await stockSerializedProduct(owner, ['A1', 'A2']);

  async function addCashier(name: string) {
    const email = `${name.toLowerCase()}.${ownerEmail}`;
    await apiClient.sendRequest('POST', '/staff', {name, email, roles: ['cashier']});
    await owner.syncNow();
    return {...(await signInDevice(createFakeDevice(server), {email})), email};
  }

  const listServerRows = tableName =>
    server.store.readSnapshot(businessId, store => store.listRows(tableName));
  const cashier = await addCashier('Karim');
  await owner.syncNow();
  const sellCable = device => sellLines(device, [buildBulkLine(cable)]);
  return {
    server,
    owner,
    ownerEmail,
    cashier,
    cable,
    phone,
    addCashier,
    listServerRows,
    sellCable,
    backUp: () => backUpBusiness(databaseUrl, businessId),
    async sellAndSync(device) {
      const saleId = await sellCable(device);
      await device.syncNow();
      return saleId;
    },
    async updateStaff({session}, changes) {
      await apiClient.sendRequest('PATCH', `/staff/${session.staffId}`, changes);
      await owner.syncNow();
    },
    /** Returns the `seq` of each sale on the server, or undefined for one that it lacks. */
    async listServerSeqs(saleIds: string[]) {
      const sales = await listServerRows('sales');
      return saleIds.map(saleId => sales.find(sale => sale.id === saleId)?.seq);
    },
    /** Omits the flag that every recovery raises. */
    async listFlags() {
      const flags = await listServerRows('flaggedOperations');
      return flags
        .filter(flag => flag.reason !== 'server_restored')
        .sort((left, right) =>
          `${left.reason}${left.detail}`.localeCompare(`${right.reason}${right.detail}`),
        );
    },
  };
}

/** Gives a test file a server on its own PostgreSQL database. */
export function setUpRestorableServer() {
  const serverClock = createFakeClock();
  const startTime = serverClock.getCurrentTime().toISOString();
  let database;
  let server;
  beforeAll(async () => {
    database = await createTestDatabase();
    server = await createFakeServer({
      store: createPostgresStore(database.url, 3),
      clock: serverClock,
      pageSize: 100,
    });
  });
  afterEach(() => serverClock.setTime(startTime));
  afterAll(async () => {
    await server.close();
    await server.store.close();
    await database.drop();
  });
  return {
    serverClock,
    createShop: () => createRestorableShop(server, database.url),
    /** Leaves the server as a backup from before the creation of `businessId` has it. */
    async loseBusiness(businessId: string) {
      await server.store.runTransaction(businessId, transaction => transaction.deleteBusiness());
      await queryDatabase(database.url, 'truncate deleted_businesses');
    },
  };
}
