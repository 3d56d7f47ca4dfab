import type * as OpSqlite from '@op-engineering/op-sqlite';
import type * as FileSystem from 'react-native-fs';
import type {SqliteConnection, SqliteDriver, SqliteValue} from '../storage';

interface SqliteDriverOptions {
  opSqlite: Pick<typeof OpSqlite, 'isSQLCipher' | 'open'>;
  fileSystem: Pick<typeof FileSystem, 'exists' | 'mkdir' | 'unlink'>;
  databaseDirectory: string;
}

const ENCRYPTION_KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** The main file is last, so an interrupted deletion leaves no journal for a new database. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** op-sqlite returns a BLOB as an ArrayBuffer. Its other scalar types occur only in parameters. */
function convertColumnValue(value: OpSqlite.Scalar): SqliteValue {
  return value instanceof ArrayBuffer ? new Uint8Array(value) : (value as SqliteValue);
}

function createConnection(database: OpSqlite.DB): SqliteConnection {
  return {
    async executeStatement(sql, parameters) {
      const {rawRows} = await database.executeRaw(sql, parameters);
      return rawRows.map(row => row.map(convertColumnValue));
    },
    closeConnection: () => database.closeAsync(),
  };
}

export function createSqliteDriver({
  opSqlite,
  fileSystem,
  databaseDirectory,
}: SqliteDriverOptions): SqliteDriver {
  return {
    async openDatabase(fileName, encryptionKey) {
      // Without SQLCipher or with an empty key, op-sqlite writes plaintext and reports no error.
      if (!opSqlite.isSQLCipher()) {
        throw new Error('op-sqlite was built without SQLCipher; check "op-sqlite" in package.json');
      }
      if (!ENCRYPTION_KEY_PATTERN.test(encryptionKey)) {
        throw new RangeError('encryptionKey must be 64 hexadecimal digits');
      }

      await fileSystem.mkdir(databaseDirectory, {NSURLIsExcludedFromBackupKey: true});
      const database = opSqlite.open({
        name: fileName,
        location: databaseDirectory,
        // SQLCipher's raw key syntax skips the slow key derivation, which a random key does not need.
        encryptionKey: `x'${encryptionKey}'`,
      });
      try {
        // SQLCipher detects a wrong key only on the first read.
        await database.executeRaw('SELECT count(*) FROM sqlite_master', []);
      } catch (error) {
        await database.closeAsync();
        throw error;
      }
      return createConnection(database);
    },

    async deleteDatabase(fileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const filePath = `${databaseDirectory}/${fileName}${suffix}`;
        if (await fileSystem.exists(filePath)) {
          await fileSystem.unlink(filePath);
        }
      }
    },
  };
}
