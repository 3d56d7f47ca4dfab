import {parseOperation, type Operation, type OutboxOp} from '@torit/domain';
import type {FastifyBaseLogger} from 'fastify';
import {getTimestamp, type ServerContext} from '../serverContext';
import {cacheRows} from '../store/cacheRows';
import type {JournalEvent, OperationEvent} from '../store/recoveryRows';
import type {StoredRow} from '../store/rows';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from '../sync/assignVersions';
import {insertFlags} from '../sync/executeOperation';
import {replayDeferredOperations} from '../sync/replayDeferredOperations';
import {runHandler} from '../sync/runHandler';
import {isIdentityRemoved} from '../tradeIns/sellerIdentities';
import {decryptEnvelope} from './envelopes';
import {recordCommit, type NewJournalEntry} from './journal';
import {deleteLossFlags, flagLostEntry, insertRecoveryFlag} from './recoveryFlags';
import {replayRowEvent} from './replayRowEvent';

/** A request replays about as much as one push applies. */
const BATCH_ENTRY_COUNT = 100;

function listPhotoIds({operationType, payload}: Operation): string[] {
  if (operationType === 'product.update') {
    return payload.changes.photoIds ?? [];
  }
  return 'photoIds' in payload ? payload.photoIds : [];
}

async function flagLostAttachments(
  transaction: TenantTransaction,
  {id, operationType, authorId: staffId, createdAt}: OutboxOp,
  operation: Operation,
): Promise<void> {
  const referenceId = 'id' in operation.payload ? operation.payload.id : null;
  const fields = {operationType, staffId, createdAt, referenceId};
  const photoIds = listPhotoIds(operation);
  if (operation.operationType === 'tradeIn.create' && isIdentityRemoved(operation.payload)) {
    await insertRecoveryFlag(transaction, 'identity_lost', id, {
      ...fields,
      detail: operation.payload.serial,
    });
  } else if (
    photoIds.length > 0 &&
    (await transaction.getRows('photos', photoIds)).length < photoIds.length
  ) {
    await insertRecoveryFlag(transaction, 'photos_lost', id, fields);
  }
}

/** Returns null if no device has uploaded the operation. */
async function replayOperation(
  {cipher}: ServerContext,
  transaction: TenantTransaction,
  event: OperationEvent,
): Promise<OperationEvent | null> {
  const row = await transaction.getRow('recoveredOperations', event.contentId);
  const outboxOp =
    row && decryptEnvelope(cipher, transaction.businessId, 'operation', row.encryptedOperation);
  if (!outboxOp) {
    return null;
  }
  const operation = parseOperation(outboxOp);
  const {result, changedKeys, issuedNumbers} = await runHandler(
    {transaction, cipher, serverTime: new Date(event.receivedAt)},
    outboxOp,
    operation,
  );
  await transaction.insertRows('operationResults', [{id: outboxOp.id, result}]);
  await assignVersions(transaction, [
    ...changedKeys,
    ...(await insertFlags(transaction, event.arrivalFlags)),
  ]);
  await flagLostAttachments(transaction, outboxOp, operation);
  return {...event, issuedNumbers};
}

/** Returns the event as it was applied, or null if it could not be. */
async function replayEvent(
  context: ServerContext,
  transaction: TenantTransaction,
  {event, isLate}: StoredRow<'recoveredEntries'>,
): Promise<JournalEvent | null> {
  if (event.eventType === 'operationApplied') {
    return replayOperation(context, transaction, event);
  }
  if (event.eventType === 'rowChanged') {
    await replayRowEvent({transaction, isLate, serverTime: getTimestamp(context.clock)}, event);
  }
  // The caller completes deferred operations, and journals the numbers that they get.
  return event.eventType === 'deferredOperationsCompleted' ? {...event, issuedNumbers: []} : event;
}

/**
 * Applies the next recovered entries in their original order, and returns whether more may remain.
 * The caller holds the business lock.
 */
export async function replayNextEntries(
  context: ServerContext,
  lockedTransaction: TenantTransaction,
  log: FastifyBaseLogger,
): Promise<boolean> {
  const {store, cipher, clock} = context;
  const transaction = cacheRows(lockedTransaction);

  function handleError(entryId: string, error: unknown): null {
    if (store.isTransientError(error)) {
      throw error;
    }
    log.warn({entryId, err: error}, 'replaying a journal entry failed');
    return null;
  }

  const entries = await transaction.listRecoveredEntries(BATCH_ENTRY_COUNT);
  const replayedEntries: NewJournalEntry[] = [];
  for (const entry of entries) {
    const {id, entryIndex} = entry;
    await transaction.deleteRow('recoveredEntries', id);
    // A push can apply an operation while a late report is uploading its entry.
    if (await transaction.hasRow('journalEntries', 'id', id)) {
      continue;
    }
    const event = await transaction
      .runInSavepoint(() => replayEvent(context, transaction, entry))
      .catch(error => handleError(id, error));
    if (event) {
      replayedEntries.push({id, entryIndex, event});
    } else {
      await flagLostEntry(transaction, entry);
    }
    if (entry.event.eventType === 'deferredOperationsCompleted' || entry === entries.at(-1)) {
      const handlerContext = {transaction, cipher, serverTime: clock.getCurrentTime()};
      const completion = await replayDeferredOperations(handlerContext, handleError);
      await assignVersions(transaction, ...completion.keyGroups);
      replayedEntries.push(...completion.journalEntries);
    }
  }
  await deleteLossFlags(transaction, replayedEntries);
  await recordCommit(transaction, replayedEntries);
  return entries.length === BATCH_ENTRY_COUNT;
}
