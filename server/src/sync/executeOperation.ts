import {
  OperationRejectedError,
  outboxOpSchema,
  parseOperation,
  type FlaggedOperation,
  type OutboxOp,
  type RowKey,
} from '@torit/domain';
import {z} from 'zod';
import type {NewJournalEntry} from '../recovery/journal';
import {deriveContentId} from '../recovery/retainedOperations';
import type {OperationEvent} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {authorizeAuthor, type Author} from './authorizeAuthor';
import {buildArrivalFlags, buildCorrectionFlags, buildReductionFlags} from './buildFlags';
import {runHandler, type ExecutedOperation, type HandlerContext} from './runHandler';

/** What the operations of one push share. */
export interface BatchContext extends HandlerContext {
  deviceAuthors: Author[];
}

function parseOutboxOp(input: unknown): OutboxOp {
  const {data, error} = outboxOpSchema.safeParse(input);
  if (error) {
    throw new OperationRejectedError('invalid_operation', z.prettifyError(error));
  }
  return data;
}

/** Returns the keys of the inserted rows. */
export async function insertFlags(
  transaction: TenantTransaction,
  flags: FlaggedOperation[],
): Promise<RowKey[]> {
  await transaction.insertRows('flaggedOperations', flags);
  return flags.map(flag => ({tableName: 'flaggedOperations', rowId: flag.id}));
}

/** Validates, authorizes and applies one operation. The caller rolls back if this throws. */
export async function executeOperation(
  {transaction, cipher, deviceAuthors, serverTime}: BatchContext,
  input: unknown,
): Promise<ExecutedOperation & {journalEntry: NewJournalEntry}> {
  const outboxOp = parseOutboxOp(input);
  const operation = parseOperation(outboxOp);
  const flagReason = authorizeAuthor(deviceAuthors, outboxOp, operation.operationType);

  const {result, changedKeys, issuedNumbers} = await runHandler(
    {transaction, cipher, serverTime},
    outboxOp,
    operation,
  );
  const arrivalFlags = [
    ...buildArrivalFlags(outboxOp, operation, flagReason, serverTime),
    ...(await buildCorrectionFlags(transaction, outboxOp, operation)),
    ...(await buildReductionFlags(transaction, outboxOp, operation)),
  ];
  const flagKeys = await insertFlags(transaction, arrivalFlags);
  const {id, operationType, authorId, createdAt} = outboxOp;
  const event: OperationEvent = {
    eventType: 'operationApplied',
    contentId: deriveContentId(cipher, outboxOp),
    operationType,
    authorId,
    createdAt,
    receivedAt: serverTime.toISOString(),
    arrivalFlags,
    issuedNumbers,
  };
  return {
    result,
    changedKeys: [...changedKeys, ...flagKeys],
    issuedNumbers,
    journalEntry: {id, event},
  };
}
