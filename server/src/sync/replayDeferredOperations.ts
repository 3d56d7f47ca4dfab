import {parseOperation, type OutboxOp, type RowKey} from '@torit/domain';
import type {DeferredOperationRow} from '../store/rows';
import {runHandler, type HandlerContext} from './runHandler';

async function replayOperation(
  context: HandlerContext,
  {id, interimKeys, encryptedOperation}: DeferredOperationRow,
): Promise<RowKey[]> {
  const {transaction, cipher} = context;
  const outboxOp: OutboxOp = JSON.parse(
    cipher.decryptBytes(transaction.businessId, encryptedOperation).toString(),
  );
  for (const {tableName, rowId} of interimKeys) {
    await transaction.deleteRow(tableName, rowId);
  }
  await transaction.deleteRow('deferredOperations', id);
  const {changedKeys} = await runHandler(context, outboxOp, parseOperation(outboxOp));
  return [...changedKeys, ...interimKeys];
}

/**
 * Completes each deferred operation whose missing row has arrived, oldest first, and returns the
 * changed keys. An operation that fails stays deferred, unless `onError` throws.
 */
export async function replayDeferredOperations(
  context: HandlerContext,
  onError: (operationId: string, error: unknown) => void,
): Promise<RowKey[]> {
  const {transaction} = context;
  const changedKeys: RowKey[] = [];
  for (const row of await transaction.listRows('deferredOperations')) {
    if (await transaction.getRow(row.missingKey.tableName, row.missingKey.rowId)) {
      try {
        changedKeys.push(
          ...(await transaction.runInSavepoint(() => replayOperation(context, row))),
        );
      } catch (error) {
        onError(row.id, error);
      }
    }
  }
  return changedKeys;
}
