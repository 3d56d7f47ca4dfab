import {randomBytes} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {Pool} from 'pg';
import {
  callApi,
  createShopOnServer,
  populateShop,
  signIn,
} from '../../../../__tests__/support/server';
import {createFakeServer} from '../../../../dev/fakeServer';
import {createEmptyTestDatabase, queryDatabase} from '../../../../dev/postgres';
import {migrateDatabase} from './migrateDatabase';
import {createPostgresStore} from './postgresStore';
import {BUSINESS_ID_SETTING} from './schema/tenantPolicy';
import {runAsTenantRole} from './transactions';

// The login of a managed PostgreSQL service: it owns its databases and is no superuser.
const OWNER_NAME = `torit_test_${randomBytes(8).toString('hex')}`;
const OWNER_PASSWORD = randomBytes(16).toString('hex');

let defaultDatabase;
const ownedDatabases = [];

async function createOwnedDatabase() {
  const database = await createEmptyTestDatabase();
  const url = Object.assign(new URL(database.url), {
    username: OWNER_NAME,
    password: OWNER_PASSWORD,
  });
  await queryDatabase(
    database.url,
    `alter database ${url.pathname.slice(1)} owner to ${OWNER_NAME}`,
  );
  return {...database, url: url.href};
}

beforeAll(async () => {
  defaultDatabase = await createEmptyTestDatabase();
  await queryDatabase(
    defaultDatabase.url,
    `create role ${OWNER_NAME} login createrole password '${OWNER_PASSWORD}' role current_user`,
  );
  ownedDatabases.push(await createOwnedDatabase(), await createOwnedDatabase());
  // Two replicas for each database, all at once.
  const urls = [defaultDatabase, ...ownedDatabases].map(database => database.url);
  await Promise.all([...urls, ...urls].map(migrateDatabase));
});

afterAll(async () => {
  await Promise.all(ownedDatabases.map(database => database.drop()));
  await queryDatabase(defaultDatabase.url, `drop role torit_tenant_${OWNER_NAME}, ${OWNER_NAME}`);
  await defaultDatabase.drop();
});

test('forces row-level security on every table with business_id', async () => {
  const unprotectedTables = await queryDatabase(
    defaultDatabase.url,
    `select relname from pg_class join pg_attribute on attrelid = pg_class.oid
     where relkind in ('r', 'p') and attname = 'business_id'
       and not (relrowsecurity and relforcerowsecurity)`,
  );

  expect(unprotectedTables).toEqual([]);
});

test('starts every index of a tenant table with business_id, except for slug and sign-in', async () => {
  const indexes = await queryDatabase(
    defaultDatabase.url,
    `select indexrelid::regclass::text as name from pg_index join pg_attribute on attrelid = indrelid
     where attname = 'business_id' and indkey[0] <> attnum order by name`,
  );

  expect(indexes.map(index => index.name)).toEqual(['businesses_slug_unique', 'staff_sign_in_idx']);
});

describe.each([
  ['the default login', () => defaultDatabase.url],
  ['an ordinary database owner', () => ownedDatabases[0].url],
])('as %s', (_description, getDatabaseUrl) => {
  let store;
  let server;
  let pool;

  beforeAll(async () => {
    store = createPostgresStore(getDatabaseUrl(), 2);
    server = await createFakeServer({store});
    pool = new Pool({connectionString: getDatabaseUrl(), max: 1}).on('error', () => {});
  });
  afterAll(() => Promise.all([server.close(), store.close(), pool.end()]));

  function executeAsTenant(businessId, statement) {
    const options = {settingName: BUSINESS_ID_SETTING, settingValue: businessId, config: {}};
    return runAsTenantRole(pool, options, ({database}) => database.execute(statement));
  }

  test('finds the business of an email at sign-in', async () => {
    const {staff, business} = await createShopOnServer(server);

    const {memberships} = await signIn(server, staff.email);

    expect(memberships).toMatchObject([{business}]);
  });

  test('deletes a business that has rows', async () => {
    const owner = await createShopOnServer(server);
    await populateShop(owner);

    await callApi(owner, 'DELETE /account');

    expect((await executeAsTenant(owner.business.id, sql`select id from sales`)).rows).toEqual([]);
  });

  test('limits a query without a condition to the business of the transaction', async () => {
    const [{business}] = [await createShopOnServer(server), await createShopOnServer(server)];

    const {rows} = await executeAsTenant(business.id, sql`select business_id from staff`);

    expect(rows).toEqual([{business_id: business.id}]);
  });

  test('refuses to insert a row of another business', async () => {
    const [owner, otherOwner] = [
      await createShopOnServer(server),
      await createShopOnServer(server),
    ];

    const insertion = executeAsTenant(
      owner.business.id,
      sql`insert into customers (business_id, id, name)
          values (${otherOwner.business.id}, gen_random_uuid(), 'Rafi')`,
    );

    await expect(insertion).rejects.toMatchObject({cause: {code: '42501'}});
  });
});
