import {OperationRejectedError, outboxOpSchema, type OperationResult} from '@torit/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {Session} from '../auth/sessions';
import {createRecoveryError} from '../recovery/checkpoints';
import {getJournalHead, recordCommit} from '../recovery/journal';
import {deleteLossFlags} from '../recovery/recoveryFlags';
import type {ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {cacheRows} from '../store/cacheRows';
import {applyBatch, type OperationInput} from './applyBatch';
import {assignVersions} from './assignVersions';
import {listDeviceAuthors} from './authorizeAuthor';
import {assertCurrentPayloadVersion} from './payloadVersion';
import {replayDeferredOperations} from './replayDeferredOperations';

/** A malformed `payloadVersion` passes here and is rejected with its operation. */
function assertSupportedVersion(input: OperationInput): void {
  const {data} = outboxOpSchema.shape.payloadVersion.safeParse(input.payloadVersion);
  if (data !== undefined) {
    assertCurrentPayloadVersion(data);
  }
}

function rejectOperation(
  log: FastifyBaseLogger,
  operationId: string,
  error: unknown,
): OperationResult {
  if (error instanceof OperationRejectedError) {
    log.info({operationId, rejection: error.message}, 'operation rejected');
    return {operationId, status: 'rejected', reason: error.reason, detail: error.detail};
  }
  log.error({operationId, err: error}, 'operation failed');
  return {operationId, status: 'rejected', reason: 'processing_failed', detail: null};
}

/** Applies `inputs` in order in one transaction, and returns one result for each. */
export function pushOperations(
  {store, cipher, clock}: ServerContext,
  session: Session,
  inputs: OperationInput[],
  log: FastifyBaseLogger,
): Promise<OperationResult[]> {
  inputs.forEach(assertSupportedVersion);
  return runWithBusinessLock(store, session.businessId, async lockedTransaction => {
    const transaction = cacheRows(lockedTransaction);
    const {recoveryStage, generation} = await getJournalHead(transaction);
    // A recovery can start between authentication and the lock.
    if (recoveryStage) {
      throw createRecoveryError(session.businessId);
    }
    const deviceAuthors = await listDeviceAuthors(transaction, session);
    const serverTime = clock.getCurrentTime();

    const handleError = (operationId: string, error: unknown): OperationResult => {
      if (store.isTransientError(error)) {
        throw error;
      }
      return rejectOperation(log, operationId, error);
    };

    const context = {transaction, cipher, deviceAuthors, serverTime};
    const batch = await applyBatch(context, inputs, store.isTransientError, handleError);
    const completion = await replayDeferredOperations(context, handleError);
    await assignVersions(transaction, ...batch.keyGroups, ...completion.keyGroups);
    const journalEntries = [...batch.journalEntries, ...completion.journalEntries];
    if (generation > 0) {
      await deleteLossFlags(transaction, journalEntries);
    }
    await recordCommit(transaction, journalEntries);
    return batch.results;
  });
}
