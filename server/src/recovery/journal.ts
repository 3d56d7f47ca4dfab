import {generateId} from '@torit/domain';
import {
  JOURNALED_TABLE_NAMES,
  type JournalEntry,
  type JournalHead,
  type RowEvent,
} from '../store/recoveryRows';
import type {StoredTableName} from '../store/rows';
import type {TenantTransaction, TransactionCallback} from '../store/store';

/** Only a replayed entry has an `entryIndex`. */
export type NewJournalEntry = Omit<JournalEntry, 'entryIndex'> & {entryIndex?: number};

/** Returns an unsaved head for a business that has no commit in its journal. */
export async function getJournalHead(transaction: TenantTransaction): Promise<JournalHead> {
  const {businessId} = transaction;
  return (
    (await transaction.getRow('journalHeads', businessId)) ?? {
      id: businessId,
      commitId: businessId,
      entryIndex: 0,
      generation: 0,
      recoveryStage: null,
      databaseId: await transaction.getDatabaseId(),
    }
  );
}

/**
 * Gives the transaction a random commit id and appends `newEntries`. Every transaction that assigns
 * versions must call this, or no device could notice its loss. The caller holds the business lock.
 */
export async function recordCommit(
  transaction: TenantTransaction,
  newEntries: NewJournalEntry[],
): Promise<void> {
  const head = await getJournalHead(transaction);
  const commitId = generateId();
  const entries: JournalEntry[] = [];
  let {entryIndex} = head;
  for (const entry of newEntries) {
    entryIndex = Math.max(entryIndex + 1, entry.entryIndex ?? 0);
    entries.push({...entry, entryIndex});
  }
  await transaction.insertRows('commits', [{id: commitId}]);
  await transaction.insertRows('journalEntries', entries);
  await transaction.upsertRow('journalHeads', {...head, commitId, entryIndex});
}

/** Runs `callback`, and journals each row of `JOURNALED_TABLE_NAMES` that it wrote. */
export async function journalRowChanges<Result>(
  transaction: TenantTransaction,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const changes = new Map<string, Omit<RowEvent, 'row'>>();

  async function savePreviousRow(writtenTableName: StoredTableName, rowId: string): Promise<void> {
    const tableName = JOURNALED_TABLE_NAMES.find(name => name === writtenTableName);
    const key = `${tableName}/${rowId}`;
    if (tableName && !changes.has(key)) {
      const previousRow = await transaction.getRow(tableName, rowId);
      changes.set(key, {eventType: 'rowChanged', tableName, rowId, previousRow});
    }
  }

  const result = await callback({
    ...transaction,
    async insertRows(tableName, rows) {
      for (const row of rows) {
        await savePreviousRow(tableName, row.id);
      }
      await transaction.insertRows(tableName, rows);
    },
    async upsertRow(tableName, row) {
      await savePreviousRow(tableName, row.id);
      await transaction.upsertRow(tableName, row);
    },
    async updateRow(tableName, rowId, rowChanges) {
      await savePreviousRow(tableName, rowId);
      await transaction.updateRow(tableName, rowId, rowChanges);
    },
    async deleteRow(tableName, rowId) {
      await savePreviousRow(tableName, rowId);
      await transaction.deleteRow(tableName, rowId);
    },
  });

  const entries: NewJournalEntry[] = [];
  for (const change of changes.values()) {
    const row = await transaction.getRow(change.tableName, change.rowId);
    entries.push({id: generateId(), event: {...change, row}});
  }
  if (entries.length > 0) {
    await recordCommit(transaction, entries);
  }
  return result;
}
