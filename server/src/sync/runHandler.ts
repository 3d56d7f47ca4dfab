import {
  applyOperation,
  formatDocumentNumber,
  summarizeConflict,
  trackChanges,
  type Operation,
  type OperationResult,
  type OutboxOp,
  type RowKey,
} from '@torit/domain';
import type {DataCipher} from '../security/dataCipher';
import type {IssuedNumber} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {recordSellerIdentity} from '../tradeIns/sellerIdentities';
import {assignDocumentNumber, listUnnumberedCreditNoteKeys} from './assignDocumentNumber';
import {buildIssueFlags} from './buildFlags';

export interface HandlerContext {
  transaction: TenantTransaction;
  cipher: DataCipher;
  serverTime: Date;
}

export interface ExecutedOperation {
  result: OperationResult;
  /** The synced rows that the server wrote. */
  changedKeys: RowKey[];
  issuedNumbers: IssuedNumber[];
}

/** Applies an authorized operation, flags its issues and numbers its documents. */
export async function runHandler(
  {transaction, cipher, serverTime}: HandlerContext,
  outboxOp: OutboxOp,
  operation: Operation,
): Promise<ExecutedOperation> {
  const {id: operationId, authorId, approverId, createdAt} = outboxOp;
  const {businessId} = transaction;
  const store = trackChanges(transaction);
  const serverTimes = {lastSyncedAt: outboxOp.lastServerTime, receivedAt: serverTime.toISOString()};
  const outcome = await applyOperation(
    {store, businessId, operationId, authorId, approverId, createdAt, serverTimes},
    operation,
  );
  await store.insertRows('flaggedOperations', buildIssueFlags(outboxOp, operation, outcome));
  const changedKeys = store.getChangedKeys();

  if (outcome.status === 'conflict' && outcome.missingKey) {
    await transaction.upsertRow('deferredOperations', {
      id: operationId,
      missingKey: outcome.missingKey,
      interimKeys: store.getChangedKeys(),
      encryptedOperation: cipher.encryptBytes(businessId, Buffer.from(JSON.stringify(outboxOp))),
    });
  } else if (operation.operationType === 'tradeIn.create') {
    await recordSellerIdentity(cipher, transaction, operation.payload);
  }

  if (operation.operationType !== 'sale.create') {
    // Any operation that puts a unit into stock can end the conflict of a sale.
    for (const {rowId} of changedKeys.filter(key => key.tableName === 'sales')) {
      changedKeys.push(...(await listUnnumberedCreditNoteKeys(transaction, rowId)));
    }
  }
  const issuedNumbers: IssuedNumber[] = [];
  for (const key of changedKeys) {
    const issuedNumber = await assignDocumentNumber(transaction, key);
    if (issuedNumber) {
      issuedNumbers.push(issuedNumber);
    }
  }
  const lastNumber = issuedNumbers.at(-1);
  const result =
    outcome.status === 'applied'
      ? {
          ...outcome,
          documentNo: lastNumber ? formatDocumentNumber(lastNumber.series, lastNumber.seq) : null,
          documentSeq: lastNumber?.seq ?? null,
        }
      : summarizeConflict(outcome);
  return {result: {operationId, ...result}, changedKeys, issuedNumbers};
}
