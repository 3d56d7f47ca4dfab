import {createNodeSqliteDriver} from '../../dev/devices/nodeSqliteDriver';
import {migrateDatabase} from '../../src/database/migrate';
import {ShopDatabase} from '../../src/database/shopDatabase';

/** Returns a connection to a new in-memory database without tables. */
export function openEmptyConnection() {
  return createNodeSqliteDriver().openDatabase('test.db', '0'.repeat(64));
}

export async function openMigratedDatabase() {
  const connection = await openEmptyConnection();
  await migrateDatabase(connection);
  return new ShopDatabase(connection);
}
