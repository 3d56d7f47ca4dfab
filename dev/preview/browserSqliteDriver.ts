import initializeSqlite, {type Database, type Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {SqliteDriver, SqliteValue} from '../../src/platform/storage';

const CACHE_NAME = 'databases';

const sqlitePromise = initializeSqlite();

function loadDatabase({capi, oo1, wasm}: Sqlite3Static, bytes: ArrayBuffer | undefined): Database {
  const database = new oo1.DB(':memory:');
  if (bytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(bytes),
        bytes.byteLength,
        bytes.byteLength,
        flags,
      ),
    );
  }
  return database;
}

/** Unencrypted SQLite in memory, copied to the browser's cache storage after each commit. */
export const browserSqliteDriver: SqliteDriver = {
  async openDatabase(fileName) {
    const sqlite = await sqlitePromise;
    const cache = await caches.open(CACHE_NAME);
    const database = loadDatabase(sqlite, await (await cache.match(fileName))?.arrayBuffer());
    let savedChangeCount = 0;
    return {
      async executeStatement(sql, parameters) {
        const rows = database.selectArrays(sql, parameters.length > 0 ? parameters : undefined);
        const changeCount = database.changes(true);
        if (changeCount !== savedChangeCount && sqlite.capi.sqlite3_get_autocommit(database)) {
          savedChangeCount = changeCount;
          await cache.put(
            fileName,
            new Response(new Uint8Array(sqlite.capi.sqlite3_js_db_export(database))),
          );
        }
        return rows as SqliteValue[][];
      },
      closeConnection: async () => database.close(),
    };
  },
  async deleteDatabase(fileName) {
    await (await caches.open(CACHE_NAME)).delete(fileName);
  },
};
