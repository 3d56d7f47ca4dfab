import {ApiError, CHECKPOINT_HEADER} from '@torit/domain';
import type {FastifyRequest} from 'fastify';
import {getBusinessId} from '../auth/requestCredentials';
import type {DataCipher} from '../security/dataCipher';
import type {JournalHead} from '../store/recoveryRows';
import type {JournalState, TenantTransaction} from '../store/store';
import {decryptEnvelope, encryptEnvelope, type Checkpoint} from './envelopes';

export function createCheckpoint(
  cipher: DataCipher,
  {id: businessId, commitId, entryIndex, generation}: JournalHead,
  deviceId: string,
): string {
  return encryptEnvelope(cipher, businessId, 'checkpoint', {
    deviceId,
    commitId,
    entryIndex,
    generation,
  });
}

/** An invalid checkpoint counts as none, so that no device can claim a restore that did not happen. */
export function readCheckpoint(cipher: DataCipher, request: FastifyRequest): Checkpoint | null {
  const envelope = request.headers[CHECKPOINT_HEADER];
  return typeof envelope === 'string'
    ? decryptEnvelope(cipher, getBusinessId(request), 'checkpoint', envelope)
    : null;
}

export async function readJournalState(transaction: TenantTransaction): Promise<JournalState> {
  return {
    journalHead: await transaction.getRow('journalHeads', transaction.businessId),
    databaseId: await transaction.getDatabaseId(),
  };
}

export function isRestoredFromDump({journalHead, databaseId}: JournalState): boolean {
  return journalHead !== null && journalHead.databaseId !== databaseId;
}

/** Returns whether the server lacks the commit of `checkpoint`. The latest commit needs no query. */
export async function isCheckpointLost(
  transaction: TenantTransaction,
  {journalHead}: JournalState,
  checkpoint: Checkpoint | null,
): Promise<boolean> {
  return (
    checkpoint !== null &&
    checkpoint.commitId !== journalHead?.commitId &&
    !(await transaction.hasRow('commits', 'id', checkpoint.commitId))
  );
}

export async function isRecoveryRequired(
  transaction: TenantTransaction,
  state: JournalState,
  checkpoint: Checkpoint | null,
): Promise<boolean> {
  return (
    Boolean(state.journalHead?.recoveryStage) ||
    isRestoredFromDump(state) ||
    isCheckpointLost(transaction, state, checkpoint)
  );
}

export function createRecoveryError(businessId: string): ApiError {
  return new ApiError('recovery_required', `business ${businessId} is recovering from a restore`);
}

export async function assertNoRecovery(
  transaction: TenantTransaction,
  state: JournalState,
  checkpoint: Checkpoint | null,
): Promise<void> {
  if (await isRecoveryRequired(transaction, state, checkpoint)) {
    throw createRecoveryError(transaction.businessId);
  }
}
