// After a recovery the device keeps selling from its rows while it downloads the shop again. The
// rows that the download does not bring are those that the server lost.
import {TABLE_NAMES, type RowKey, type TableChanges} from '@torit/domain';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {unverifiedRows} from '../database/schema';
import type {Orm} from '../database/shopDatabase';
import {getSyncedTable} from '../database/syncedTables';

export async function markRowsUnverified(orm: Orm): Promise<void> {
  await orm.delete(unverifiedRows);
  for (const tableName of TABLE_NAMES) {
    await orm
      .insert(unverifiedRows)
      .select(sql`select ${tableName}, id from ${getSyncedTable(tableName)}`);
  }
}

export async function hasUnverifiedRows(orm: Orm): Promise<boolean> {
  const rows = await orm
    .select()
    .from(unverifiedRows)
    .where(inArray(unverifiedRows.tableName, TABLE_NAMES))
    .limit(1);
  return rows.length > 0;
}

export async function markRowsVerified(orm: Orm, changes: TableChanges[]): Promise<void> {
  for (const {tableName, rows} of changes) {
    const rowIds = sql`(select value from json_each(${JSON.stringify(rows.map(row => row.id))}))`;
    await orm
      .delete(unverifiedRows)
      .where(and(eq(unverifiedRows.tableName, tableName), inArray(unverifiedRows.rowId, rowIds)));
  }
}

/** Ends the verification, and returns a tombstone for each row that the server has not sent. */
export async function takeUnverifiedRows(orm: Orm): Promise<TableChanges[]> {
  const keys: RowKey[] = await orm.delete(unverifiedRows).returning();
  return TABLE_NAMES.map(tableName => ({
    tableName,
    rows: [],
    deletedIds: keys.filter(key => key.tableName === tableName).map(key => key.rowId),
  }));
}
