import {
  applyOperation,
  OperationRejectedError,
  outboxOpSchema,
  parseOperation,
  trackChanges,
  type OperationResult,
  type OutboxOp,
  type RowKey,
} from '@torit/domain';
import {z} from 'zod';
import type {DataCipher} from '../security/dataCipher';
import type {TenantTransaction} from '../store/store';
import {recordSellerIdentity} from '../tradeIns/sellerIdentities';
import {assignDocumentNumber} from './assignDocumentNumber';
import {authorizeAuthor, type Author} from './authorizeAuthor';
import {buildFlags} from './buildFlags';

/** What the operations of one push share. */
interface BatchContext {
  transaction: TenantTransaction;
  cipher: DataCipher;
  deviceAuthors: Author[];
}

interface ExecutedOperation {
  result: OperationResult;
  /** The synced rows that the server wrote. */
  changedKeys: RowKey[];
}

function parseOutboxOp(input: unknown): OutboxOp {
  const {data, error} = outboxOpSchema.safeParse(input);
  if (error) {
    throw new OperationRejectedError('invalid_operation', z.prettifyError(error));
  }
  return data;
}

/** Validates, authorizes and applies one operation. The caller rolls back if this throws. */
export async function executeOperation(
  {transaction, cipher, deviceAuthors}: BatchContext,
  input: unknown,
): Promise<ExecutedOperation> {
  const outboxOp = parseOutboxOp(input);
  const {id: operationId, authorId, createdAt} = outboxOp;
  const operation = parseOperation(outboxOp);
  const authorization = authorizeAuthor(deviceAuthors, authorId, operation.operationType);

  const store = trackChanges(transaction);
  const {businessId} = transaction;
  const outcome = await applyOperation(
    {store, businessId, operationId, authorId, createdAt},
    operation,
  );
  if (operation.operationType === 'tradeIn.create') {
    await recordSellerIdentity(cipher, transaction, operation.payload);
  }
  await store.insertRows(
    'flaggedOperations',
    buildFlags(outboxOp, operation, authorization, outcome),
  );

  const changedKeys = store.getChangedKeys();
  let documentNo: string | null = null;
  for (const key of changedKeys) {
    documentNo = (await assignDocumentNumber(transaction, key)) ?? documentNo;
  }
  const result = outcome.status === 'applied' ? {...outcome, documentNo} : outcome;
  return {result: {operationId, ...result}, changedKeys};
}
