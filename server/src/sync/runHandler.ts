import {
  applyOperation,
  summarizeConflict,
  trackChanges,
  type Operation,
  type OperationResult,
  type OutboxOp,
  type RowKey,
} from '@torit/domain';
import type {DataCipher} from '../security/dataCipher';
import type {TenantTransaction} from '../store/store';
import {recordSellerIdentity} from '../tradeIns/sellerIdentities';
import {
  assignDocumentNumber,
  listUnnumberedCreditNoteKeys,
  type FinalNumber,
} from './assignDocumentNumber';
import {buildIssueFlags} from './buildFlags';

export interface HandlerContext {
  transaction: TenantTransaction;
  cipher: DataCipher;
}

export interface ExecutedOperation {
  result: OperationResult;
  /** The synced rows that the server wrote. */
  changedKeys: RowKey[];
}

/** Applies an authorized operation, flags its issues and numbers its documents. */
export async function runHandler(
  {transaction, cipher}: HandlerContext,
  outboxOp: OutboxOp,
  operation: Operation,
): Promise<ExecutedOperation> {
  const {id: operationId, authorId, approverId, createdAt} = outboxOp;
  const {businessId} = transaction;
  const store = trackChanges(transaction);
  const outcome = await applyOperation(
    {store, businessId, operationId, authorId, approverId, createdAt},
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

  if ('saleId' in operation.payload) {
    // A change of unit can also end the conflict of another sale than `payload.saleId`.
    for (const {rowId} of changedKeys.filter(key => key.tableName === 'sales')) {
      changedKeys.push(...(await listUnnumberedCreditNoteKeys(transaction, rowId)));
    }
  }
  let finalNumber: FinalNumber | null = null;
  for (const key of changedKeys) {
    finalNumber = (await assignDocumentNumber(transaction, key)) ?? finalNumber;
  }
  const result =
    outcome.status === 'applied'
      ? {
          ...outcome,
          documentNo: finalNumber?.documentNo ?? null,
          documentSeq: finalNumber?.seq ?? null,
        }
      : summarizeConflict(outcome);
  return {result: {operationId, ...result}, changedKeys};
}
