import {
  PAYLOAD_VERSION,
  TABLE_NAMES,
  type ChangesPage,
  type TableChanges,
  type TableName,
} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {TenantTransaction} from '../store/store';

async function readTableChanges(
  transaction: TenantTransaction,
  tableName: TableName,
  rowIds: string[],
): Promise<TableChanges> {
  const rows = await transaction.getRows(tableName, rowIds);
  const existingIds = new Set(rows.map(row => row.id));
  return {tableName, rows, deletedIds: rowIds.filter(rowId => !existingIds.has(rowId))};
}

/** `transaction` must be a snapshot, so that the rows are those of the listed versions. */
export async function readChangesPage(
  {clock, pageSize}: ServerContext,
  transaction: TenantTransaction,
  cursor: number,
): Promise<ChangesPage> {
  const latestVersion = await transaction.getLatestVersion();
  // A cursor can exceed the latest version only after a restore from backup. Everything is resent.
  const afterVersion = cursor > latestVersion ? 0 : cursor;
  const entries = await transaction.listVersions(afterVersion, pageSize);
  const changes: TableChanges[] = [];
  for (const tableName of TABLE_NAMES) {
    const rowIds = entries.filter(entry => entry.tableName === tableName).map(entry => entry.rowId);
    if (rowIds.length > 0) {
      changes.push(await readTableChanges(transaction, tableName, rowIds));
    }
  }
  return {
    changes,
    cursor: entries.at(-1)?.version ?? afterVersion,
    latestVersion,
    serverTime: getTimestamp(clock),
    payloadVersion: PAYLOAD_VERSION,
  };
}
