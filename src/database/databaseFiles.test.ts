import {createFakeDevice} from '../../dev/devices';
import {createFakeServer} from '../../dev/fakeServer';
import {buildCustomer} from '../../dev/fixtures';
import {deleteShopData, openShopDatabase} from './databaseFiles';
import {customers} from './schema';

const SHOP_X = {businessId: 'x', slug: 'nodi-gadgets'};

let device;
let platform;

beforeEach(async () => {
  device = createFakeDevice(await createFakeServer());
  platform = device.platform;
  const database = await openShopDatabase(platform, SHOP_X);
  await database.orm.insert(customers).values(buildCustomer());
  await database.closeDatabase();
});

async function countCustomers(tenantKey) {
  return (await openShopDatabase(platform, tenantKey)).orm.$count(customers);
}

function overrideSecureStorage(methods) {
  return {...platform, secureStorage: {...platform.secureStorage, ...methods}};
}

async function throwKeychainError() {
  throw new Error('the Keychain is locked');
}

test('gives each business its own 256-bit key', async () => {
  await openShopDatabase(platform, {businessId: 'y', slug: 'padma-mobile'});

  const key = await platform.secureStorage.getItem('databaseKey.y');
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(key).not.toBe(await platform.secureStorage.getItem('databaseKey.x'));
});

test('raises the page cache from op-sqlite’s default to 16,000 KiB', async () => {
  let connection;
  async function openDatabase(fileName, encryptionKey) {
    connection = await platform.sqlite.openDatabase(fileName, encryptionKey);
    await connection.executeStatement('PRAGMA cache_size = -2000', []);
    return connection;
  }

  await openShopDatabase({...platform, sqlite: {...platform.sqlite, openDatabase}}, SHOP_X);

  expect(await connection.executeStatement('PRAGMA cache_size', [])).toEqual([[-16000]]);
});

test.each([
  ['throws', throwKeychainError, 'the Keychain is locked'],
  ['finds no key', async () => null, 'secureStorage has no key'],
])(
  'keeps the key and the file when a Keychain read %s',
  async (_outcome, getItem, expectedMessage) => {
    await expect(openShopDatabase(overrideSecureStorage({getItem}), SHOP_X)).rejects.toThrow(
      expectedMessage,
    );

    expect(await countCustomers(SHOP_X)).toBe(1);
  },
);

test('creates no file whose key could not be stored', async () => {
  const failingPlatform = overrideSecureStorage({setItem: throwKeychainError});

  await expect(
    openShopDatabase(failingPlatform, {businessId: 'y', slug: 'padma-mobile'}),
  ).rejects.toThrow('the Keychain is locked');

  expect(device.sqlite.listFileNames()).toEqual(['shop-x.db']);
});

test('keeps the file when a statement fails while opening it', async () => {
  device.sqlite.failStatements(/user_version/);
  await expect(openShopDatabase(platform, SHOP_X)).rejects.toThrow('disk is full');
  device.sqlite.failStatements(null);

  expect(await countCustomers(SHOP_X)).toBe(1);
});

test('keeps the file when a business with another slug is opened', async () => {
  await openShopDatabase(platform, {businessId: 'y', slug: 'padma-mobile'});

  expect(await countCustomers(SHOP_X)).toBe(1);
});

test('deleteShopData deletes the file and the key of only its business', async () => {
  await openShopDatabase(platform, {businessId: 'y', slug: SHOP_X.slug});

  await deleteShopData(platform, SHOP_X.businessId);

  expect(device.sqlite.listFileNames()).toEqual(['shop-y.db']);
  expect(await platform.secureStorage.getItem('databaseKey.x')).toBeNull();
});

test('opens an empty database after deleteShopData', async () => {
  await deleteShopData(platform, SHOP_X.businessId);

  expect(await countCustomers(SHOP_X)).toBe(0);
});
