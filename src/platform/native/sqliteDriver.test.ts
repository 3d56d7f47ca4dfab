import {createSqliteDriver} from './sqliteDriver';

const ENCRYPTION_KEY = 'ab'.repeat(32);

function setUpDriver({isSqlCipher = true, existingPaths = [] as string[]} = {}) {
  const filePaths = new Set(existingPaths);
  const database = {executeRaw: jest.fn().mockResolvedValue({rawRows: []}), closeAsync: jest.fn()};
  const open = jest.fn().mockReturnValue(database);
  const mkdir = jest.fn();
  const driver = createSqliteDriver({
    opSqlite: {isSQLCipher: () => isSqlCipher, open},
    fileSystem: {
      mkdir,
      exists: async filePath => filePaths.has(filePath),
      unlink: async filePath => {
        filePaths.delete(filePath);
      },
    },
    databaseDirectory: '/data',
  });
  return {driver, database, open, mkdir, filePaths};
}

test('refuses a build without SQLCipher', async () => {
  const {driver} = setUpDriver({isSqlCipher: false});

  await expect(driver.openDatabase('a.db', ENCRYPTION_KEY)).rejects.toThrow('without SQLCipher');
});

test.each(['', 'ab'.repeat(31), 'zz'.repeat(32)])('refuses the key %p', async encryptionKey => {
  const {driver} = setUpDriver();

  await expect(driver.openDatabase('a.db', encryptionKey)).rejects.toThrow('64 hexadecimal digits');
});

test('passes the key in raw key syntax', async () => {
  const {driver, open} = setUpDriver();

  await driver.openDatabase('a.db', ENCRYPTION_KEY);

  expect(open).toHaveBeenCalledWith({
    name: 'a.db',
    location: '/data',
    encryptionKey: `x'${ENCRYPTION_KEY}'`,
  });
});

test('excludes the database directory from backups', async () => {
  const {driver, mkdir} = setUpDriver();

  await driver.openDatabase('a.db', ENCRYPTION_KEY);

  expect(mkdir).toHaveBeenCalledWith('/data', {NSURLIsExcludedFromBackupKey: true});
});

test('closes a database that the key does not decrypt', async () => {
  const {driver, database} = setUpDriver();
  database.executeRaw.mockRejectedValue(new Error('file is not a database'));

  await expect(driver.openDatabase('a.db', ENCRYPTION_KEY)).rejects.toThrow('not a database');

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test('returns a BLOB as a Uint8Array', async () => {
  const {driver, database} = setUpDriver();
  const connection = await driver.openDatabase('a.db', ENCRYPTION_KEY);
  database.executeRaw.mockResolvedValue({rawRows: [['a', 1, null, Uint8Array.of(7, 8).buffer]]});

  const rows = await connection.executeStatement('SELECT * FROM photos', []);

  expect(rows).toEqual([['a', 1, null, Uint8Array.of(7, 8)]]);
});

test('deletes only the named database and its journals', async () => {
  const {driver, filePaths} = setUpDriver({
    existingPaths: ['/data/a.db', '/data/a.db-wal', '/data/a.db-shm', '/data/b.db'],
  });

  await driver.deleteDatabase('a.db');

  expect([...filePaths]).toEqual(['/data/b.db']);
});
