import {TABLE_NAMES} from '@torit/domain';
import {getTableName} from 'drizzle-orm';
import {openEmptyConnection} from '../../__tests__/support/deviceDatabase';
import {migrateDatabase} from './migrate';
import journal from './migrations/meta/_journal.json';
import bundledMigrations from './migrations/statements.json';
import {getSyncedTable} from './syncedTables';

const SYNCED_SQL_NAMES = TABLE_NAMES.map(tableName => getTableName(getSyncedTable(tableName)));

/** Omits generated columns, which no pull writes. */
async function listSyncedColumns(connection) {
  const rows = await connection.executeStatement(
    `SELECT synced.value || '.' || info.name FROM json_each(?) synced, pragma_table_info(synced.value) info`,
    [JSON.stringify(SYNCED_SQL_NAMES)],
  );
  return rows.flat();
}

/** Returns the synced columns that the last of `migrations` adds without resetting the cursor. */
async function listColumnsAddedWithoutReset(migrations) {
  const connection = await openEmptyConnection();
  await migrateDatabase(connection, migrations.slice(0, -1));
  await connection.executeStatement(
    `INSERT INTO device_state (device_id, pull_cursor) VALUES ('device', 7)`,
    [],
  );
  const earlierColumns = await listSyncedColumns(connection);

  await migrateDatabase(connection, migrations);

  const [[pullCursor]] = await connection.executeStatement(
    'SELECT pull_cursor FROM device_state',
    [],
  );
  const columns = await listSyncedColumns(connection);
  return pullCursor === 0 ? [] : columns.filter(column => !earlierColumns.includes(column));
}

test.each(journal.entries.slice(1))(
  '$tag resets the pull cursor if it adds synced data',
  async ({idx}) => {
    expect(await listColumnsAddedWithoutReset(bundledMigrations.slice(0, idx + 1))).toEqual([]);
  },
);

test('the check reports a synced column that is added without a reset', async () => {
  const migrations = [...bundledMigrations, ['ALTER TABLE products ADD test_column text']];

  expect(await listColumnsAddedWithoutReset(migrations)).toEqual(['products.test_column']);
});
