import {
  OperationRejectedError,
  outboxOpSchema,
  parseOperation,
  type OutboxOp,
  type RowKey,
} from '@torit/domain';
import {z} from 'zod';
import {authorizeAuthor, type Author} from './authorizeAuthor';
import {buildArrivalFlags, buildCorrectionFlags, buildReductionFlags} from './buildFlags';
import {runHandler, type ExecutedOperation, type HandlerContext} from './runHandler';

/** What the operations of one push share. */
interface BatchContext extends HandlerContext {
  deviceAuthors: Author[];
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
  {transaction, cipher, deviceAuthors, serverTime}: BatchContext,
  input: unknown,
): Promise<ExecutedOperation> {
  const outboxOp = parseOutboxOp(input);
  const operation = parseOperation(outboxOp);
  const flagReason = authorizeAuthor(deviceAuthors, outboxOp, operation.operationType);

  const {result, changedKeys} = await runHandler(
    {transaction, cipher, serverTime},
    outboxOp,
    operation,
  );
  const flags = [
    ...buildArrivalFlags(outboxOp, operation, flagReason, serverTime),
    ...(await buildCorrectionFlags(transaction, outboxOp, operation)),
    ...(await buildReductionFlags(transaction, outboxOp, operation)),
  ];
  await transaction.insertRows('flaggedOperations', flags);
  const flagKeys = flags.map<RowKey>(flag => ({tableName: 'flaggedOperations', rowId: flag.id}));
  return {result, changedKeys: [...changedKeys, ...flagKeys]};
}
