import {LIMITS, OperationRejectedError, outboxOpSchema, type OutboxOp} from '@torit/domain';
import {gt, max} from 'drizzle-orm';
import {z} from 'zod';
import {outbox} from '../database/schema';
import type {Orm} from '../database/shopDatabase';

/** A Bengali letter takes three bytes in UTF-8, and no UTF-16 code unit takes more. */
const MAX_BYTES_PER_CODE_UNIT = 3;

export type QueuedOperation = typeof outbox.$inferSelect;

/**
 * Throws `OperationRejectedError` if the server would refuse the fields around the payload. With
 * too many `changedKeys`, for example, no pull would correct the device's rows.
 */
export async function appendToOutbox(orm: Orm, outboxOp: OutboxOp): Promise<void> {
  const {error} = outboxOpSchema.safeParse(outboxOp);
  if (error) {
    throw new OperationRejectedError('invalid_operation', z.prettifyError(error));
  }
  await orm.insert(outbox).values(outboxOp);
}

export async function isOutboxEmpty(orm: Orm): Promise<boolean> {
  const rows = await orm.select({id: outbox.id}).from(outbox).limit(1);
  return rows.length === 0;
}

/** Returns the staff members whose proof the queued operations need. */
export async function listQueuedStaffIds(orm: Orm): Promise<string[]> {
  const rows = await orm
    .selectDistinct({authorId: outbox.authorId, approverId: outbox.approverId})
    .from(outbox);
  return rows
    .flatMap(({authorId, approverId}) => [authorId, approverId])
    .filter(staffId => staffId !== null);
}

/** Returns 0 if the outbox is empty. */
export async function getLastQueueIndex(orm: Orm): Promise<number> {
  const [{queueIndex}] = await orm.select({queueIndex: max(outbox.queueIndex)}).from(outbox);
  return queueIndex ?? 0;
}

/** Returns the oldest operations that fit in one request. An oversized one is returned alone. */
export async function readNextBatch(
  orm: Orm,
  maxOperationCount: number,
  afterQueueIndex = 0,
): Promise<QueuedOperation[]> {
  const candidates = await orm
    .select()
    .from(outbox)
    .where(gt(outbox.queueIndex, afterQueueIndex))
    .orderBy(outbox.queueIndex)
    .limit(maxOperationCount);
  const batch: QueuedOperation[] = [];
  let byteCount = 0;
  for (const operation of candidates) {
    byteCount += JSON.stringify(operation).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > LIMITS.pushBytes && batch.length > 0) {
      break;
    }
    batch.push(operation);
  }
  return batch;
}
