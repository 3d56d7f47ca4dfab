import {generateId, parseOperation, type OutboxOp, type RowKey} from '@torit/domain';
import type {NewJournalEntry} from '../recovery/journal';
import type {DeferredOperationRow} from '../store/rows';
import {runHandler, type ExecutedOperation, type HandlerContext} from './runHandler';

interface Completion {
  /** The changed rows of each completed operation. */
  keyGroups: RowKey[][];
  journalEntries: NewJournalEntry[];
}

async function replayOperation(
  context: HandlerContext,
  {id, interimKeys, encryptedOperation}: DeferredOperationRow,
): Promise<ExecutedOperation> {
  const {transaction, cipher} = context;
  const outboxOp: OutboxOp = JSON.parse(
    cipher.decryptBytes(transaction.businessId, encryptedOperation).toString(),
  );
  for (const {tableName, rowId} of interimKeys) {
    await transaction.deleteRow(tableName, rowId);
  }
  await transaction.deleteRow('deferredOperations', id);
  return runHandler(context, outboxOp, parseOperation(outboxOp));
}

/**
 * Completes each deferred operation whose missing row has arrived, oldest first. An operation
 * that fails stays deferred, unless `onError` throws.
 */
export async function replayDeferredOperations(
  context: HandlerContext,
  onError: (operationId: string, error: unknown) => void,
): Promise<Completion> {
  const {transaction} = context;
  const completion: Completion = {keyGroups: [], journalEntries: []};
  for (const row of await transaction.listRows('deferredOperations')) {
    if (await transaction.getRow(row.missingKey.tableName, row.missingKey.rowId)) {
      try {
        const {changedKeys, issuedNumbers} = await transaction.runInSavepoint(() =>
          replayOperation(context, row),
        );
        completion.keyGroups.push([...changedKeys, ...row.interimKeys]);
        completion.journalEntries.push({
          id: generateId(),
          event: {eventType: 'deferredOperationsCompleted', issuedNumbers},
        });
      } catch (error) {
        onError(row.id, error);
      }
    }
  }
  return completion;
}
