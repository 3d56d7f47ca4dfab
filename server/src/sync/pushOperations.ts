import {
  idSchema,
  OperationRejectedError,
  outboxOpSchema,
  type OperationResult,
  type pushRequestSchema,
  type RowKey,
} from '@torit/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {z} from 'zod';
import type {Session} from '../auth/sessions';
import {createRecoveryError} from '../recovery/checkpoints';
import {getJournalHead, recordCommit, type NewJournalEntry} from '../recovery/journal';
import {deleteLossFlags} from '../recovery/recoveryFlags';
import type {ServerContext} from '../serverContext';
import {runWithBusinessLock} from '../shop/businessLock';
import {cacheRows} from '../store/cacheRows';
import type {TenantTransaction} from '../store/store';
import {assignVersions} from './assignVersions';
import {listDeviceAuthors} from './authorizeAuthor';
import {executeOperation} from './executeOperation';
import {assertCurrentPayloadVersion} from './payloadVersion';
import {replayDeferredOperations} from './replayDeferredOperations';
import type {ExecutedOperation} from './runHandler';

type OperationInput = z.output<typeof pushRequestSchema>['operations'][number];
type PushedOperation = Pick<ExecutedOperation, 'result' | 'changedKeys'>;

/** A malformed `payloadVersion` passes here and is rejected with its operation. */
function assertSupportedVersion(input: OperationInput): void {
  const {data} = outboxOpSchema.shape.payloadVersion.safeParse(input.payloadVersion);
  if (data !== undefined) {
    assertCurrentPayloadVersion(data);
  }
}

async function readStoredResults(
  transaction: TenantTransaction,
  inputs: OperationInput[],
): Promise<Map<string, OperationResult>> {
  const operationIds = inputs.flatMap(input => idSchema.safeParse(input.id).data ?? []);
  const rows = await transaction.getRows('operationResults', operationIds);
  return new Map(rows.map(row => [row.id, row.result]));
}

/** Read apart from the rest of the operation, so that an invalid one is also corrected. */
function readDeviceKeys(input: OperationInput): RowKey[] {
  return outboxOpSchema.shape.changedKeys.safeParse(input.changedKeys).data ?? [];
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
    const committedResults = await readStoredResults(transaction, inputs);
    const newResults: OperationResult[] = [];
    const keyGroups: RowKey[][] = [];
    const journalEntries: NewJournalEntry[] = [];

    const handleError = (operationId: string, error: unknown): OperationResult => {
      if (store.isTransientError(error)) {
        throw error;
      }
      return rejectOperation(log, operationId, error);
    };

    // A rejection is not stored, so that the owner can retry the operation.
    const executeOnce = async (input: OperationInput): Promise<PushedOperation> => {
      const committedResult = committedResults.get(input.id);
      if (committedResult) {
        return {result: committedResult, changedKeys: []};
      }
      try {
        const executedOperation = await transaction.runInSavepoint(() =>
          executeOperation({transaction, cipher, deviceAuthors, serverTime}, input),
        );
        committedResults.set(executedOperation.result.operationId, executedOperation.result);
        newResults.push(executedOperation.result);
        journalEntries.push(executedOperation.journalEntry);
        return executedOperation;
      } catch (error) {
        return {result: handleError(input.id, error), changedKeys: []};
      }
    };

    const results: OperationResult[] = [];
    for (const input of inputs) {
      const {result, changedKeys} = await executeOnce(input);
      results.push(result);
      keyGroups.push([...changedKeys, ...readDeviceKeys(input)]);
    }
    const completion = await replayDeferredOperations(
      {transaction, cipher, serverTime},
      handleError,
    );
    keyGroups.push(...completion.keyGroups);
    journalEntries.push(...completion.journalEntries);
    await transaction.insertRows(
      'operationResults',
      newResults.map(result => ({id: result.operationId, result})),
    );
    await assignVersions(transaction, ...keyGroups);
    if (generation > 0) {
      await deleteLossFlags(transaction, journalEntries);
    }
    await recordCommit(transaction, journalEntries);
    return results;
  });
}
