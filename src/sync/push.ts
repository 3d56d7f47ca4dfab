import {
  ApiError,
  LIMITS,
  type OperationResult,
  type PushResponse,
  type SalePayload,
} from '@torit/domain';
import {eq, inArray, sql} from 'drizzle-orm';
import {outbox, rejectedOperations, sales} from '../database/schema';
import type {Orm, ShopDatabase} from '../database/shopDatabase';
import {ignoreStorageFullError, isStorageFullError} from '../database/storageErrors';
import type {ApiClient} from './apiClient';
import {getLastQueueIndex, readNextBatch, type QueuedOperation} from './outbox';
import {saveJournalUpdate} from './recoveryRecords';

async function saveResult(
  orm: Orm,
  operation: QueuedOperation,
  results: OperationResult[],
): Promise<void> {
  const result = results.find(({operationId}) => operationId === operation.id);
  if (!result) {
    throw new Error(`results has no entry for operationId ${operation.id}`);
  }
  if (result.status === 'rejected') {
    await orm
      .insert(rejectedOperations)
      .values({...operation, reason: result.reason, detail: result.detail});
  } else if (
    result.status === 'applied' &&
    result.documentNo &&
    operation.operationType === 'sale.create'
  ) {
    // Stored ahead of the pull, because the receipt may be waiting to print.
    await orm
      .update(sales)
      .set({receiptNo: result.documentNo, seq: result.documentSeq, syncState: 'synced'})
      .where(eq(sales.id, (operation.payload as SalePayload).id));
  }
}

export function isTooLargeError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'payload_too_large';
}

function sendOperations(
  apiClient: ApiClient,
  operations: QueuedOperation[],
): Promise<PushResponse> {
  return apiClient.sendRequest('POST', '/sync/outbox', {
    operations: operations.map(({queueIndex, attemptCount, ...outboxOp}) => outboxOp),
  });
}

/** An operation that gets 413 on its own counts as rejected, so that it does not block the outbox. */
async function requestResults(
  apiClient: ApiClient,
  batch: QueuedOperation[],
): Promise<PushResponse> {
  try {
    return await sendOperations(apiClient, batch);
  } catch (error) {
    if (!isTooLargeError(error) || batch.length > 1) {
      throw error;
    }
    // Without the payload, the server still returns a stored result and corrects `changedKeys`.
    const response = await sendOperations(apiClient, [{...batch[0], payload: null}]);
    const [result] = response.results;
    return result.status === 'rejected'
      ? {...response, results: [{...result, reason: 'payload_too_large'}]}
      : response;
  }
}

async function pushBatch(
  database: ShopDatabase,
  apiClient: ApiClient,
  batch: QueuedOperation[],
): Promise<void> {
  // Selected by id, so that an operation written during the request stays in the outbox.
  const isInBatch = inArray(
    outbox.id,
    batch.map(operation => operation.id),
  );
  const {results = [], journalUpdate} = await requestResults(apiClient, batch).catch(
    async error => {
      // Counted only after a failure, so that a successful push flushes to disk once.
      await database.orm
        .update(outbox)
        .set({attemptCount: sql`${outbox.attemptCount} + 1`})
        .where(isInBatch)
        .catch(ignoreStorageFullError);
      throw error;
    },
  );
  await database.runTransaction(async orm => {
    for (const operation of batch) {
      await saveResult(orm, operation, results);
    }
    await orm.delete(outbox).where(isInBatch);
    await saveJournalUpdate(orm, journalUpdate);
  });
}

/**
 * Sends the operations that are queued now, in order. Waiting for later ones could keep a busy device
 * from ever pulling. A failed request leaves its operations queued. A proxy's body limit can be lower
 * than the server's, so a 413 halves the batch. On a full disk every batch is still sent, but stays
 * queued; the storage error is thrown after the last one.
 */
export async function pushOutbox(database: ShopDatabase, apiClient: ApiClient): Promise<void> {
  const lastQueueIndex = await getLastQueueIndex(database.orm);
  if (lastQueueIndex === 0) {
    return;
  }
  let maxOperationCount: number = LIMITS.pushOperationCount;
  let afterQueueIndex = 0;
  let storageError: unknown = null;
  let batch = await readNextBatch(database.orm, maxOperationCount);
  while (batch.length > 0 && batch[0].queueIndex <= lastQueueIndex) {
    try {
      await pushBatch(database, apiClient, batch);
    } catch (error) {
      if (isStorageFullError(error)) {
        storageError = error;
        afterQueueIndex = batch[batch.length - 1].queueIndex;
      } else if (isTooLargeError(error) && batch.length > 1) {
        maxOperationCount = Math.ceil(batch.length / 2);
      } else {
        throw error;
      }
    }
    batch = await readNextBatch(database.orm, maxOperationCount, afterQueueIndex);
  }
  if (storageError) {
    throw storageError;
  }
}
