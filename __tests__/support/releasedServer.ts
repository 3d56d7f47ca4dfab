import {Client, escapeIdentifier} from 'pg';
import type {SignedInDevice} from '../../dev/devices';
import {createFakeServer, type FakeServer} from '../../dev/fakeServer';
import {DEV_SERVER_OPTIONS} from '../../dev/fakeServer/devServerOptions';
import {createEmptyTestDatabase, queryDatabase} from '../../dev/postgres';
import {createDatabase} from '../../server/src/store/postgres/connection';
import {migrateDatabase} from '../../server/src/store/postgres/migrateDatabase';
import {createPostgresStore} from '../../server/src/store/postgres/postgresStore';
import {setUpTenantRole} from '../../server/src/store/postgres/tenantRole';
import {openReleasedDevice, readFixture} from './releasedDevice';

/**
 * Returns a URL whose connections run as a role that is no superuser, as in production. A superuser
 * bypasses row-level security, which would hide that a migration reads and updates no rows.
 */
async function createUnprivilegedUrl(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const databaseName = url.pathname.slice(1);
  const client = new Client({connectionString: databaseUrl});
  await client.connect();
  try {
    // pg_database_owner may not create roles.
    await setUpTenantRole(createDatabase(client));
    await client.query(
      `grant create on database ${escapeIdentifier(databaseName)} to pg_database_owner`,
    );
  } finally {
    await client.end();
  }
  url.searchParams.set('options', '-c role=pg_database_owner');
  return url.href;
}

/** Gives a test file this build's server over the released database, migrated. Returns its getter. */
export function setUpUpgradedServer(transformSql = (sql: string) => sql) {
  let database;
  let store;
  let server: FakeServer;

  beforeAll(async () => {
    database = await createEmptyTestDatabase();
    const unprivilegedUrl = await createUnprivilegedUrl(database.url);
    await queryDatabase(unprivilegedUrl, transformSql(readFixture('server.sql')));
    await migrateDatabase(unprivilegedUrl);
    store = createPostgresStore(database.url);
    await store.assertEncryptionKey(DEV_SERVER_OPTIONS.encryptionKey);
    server = await createFakeServer({store});
  });
  afterAll(async () => {
    await server?.close();
    await store?.close();
    await database.drop();
  });

  return () => server;
}

/** Like `setUpUpgradedServer`, with both released phones updated and synced. `beforeAll` sets the fields. */
export function setUpUpgradedShop() {
  const getServer = setUpUpgradedServer();
  const shop = {} as {
    server: FakeServer;
    ownerDevice: SignedInDevice;
    cashierDevice: SignedInDevice;
  };

  beforeAll(async () => {
    shop.server = getServer();
    shop.ownerDevice = await openReleasedDevice('ownerDevice', shop.server);
    shop.cashierDevice = await openReleasedDevice('cashierDevice', shop.server);
    for (const device of [shop.ownerDevice, shop.cashierDevice, shop.ownerDevice]) {
      await device.syncNow();
      await device.session.photoUploader.waitUntilIdle();
    }
  });

  return shop;
}
