import {
  ApiError,
  LIMITS,
  type RecoveryRequest,
  type RecoveryStep,
  type DeviceSummary,
} from '@torit/domain';
import {updateDeviceState} from '../database/deviceState';
import type {Orm, ShopDatabase} from '../database/shopDatabase';
import type {ApiClient} from './apiClient';
import {readNextBatch} from './outbox';
import {isTooLargeError} from './push';
import {readFirstRecord, readRecordBatch} from './recoveryRecords';
import {markRowsUnverified} from './unverifiedRows';

export class RecoveryPendingError extends ApiError {
  readonly awaitedDevices: DeviceSummary[];

  constructor(awaitedDevices: DeviceSummary[]) {
    super('recovery_required', `the recovery waits for ${awaitedDevices.length} devices`);
    this.awaitedDevices = awaitedDevices;
  }
}

export function isRecoveryError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'recovery_required';
}

function sendRecoveryRequest(
  apiClient: ApiClient,
  request: RecoveryRequest,
): Promise<RecoveryStep> {
  return apiClient.sendRequest('POST', '/sync/recovery', request);
}

/**
 * Reports the oldest queued operations, which the server may have applied without its response arriving.
 * If they are too large for the report, they are pushed after the recovery and keep their numbers.
 */
async function uploadOutbox(orm: Orm, apiClient: ApiClient): Promise<RecoveryStep> {
  const queuedOperations = await readNextBatch(orm, LIMITS.pushOperationCount);
  try {
    return await sendRecoveryRequest(apiClient, {stepType: 'uploadOutbox', queuedOperations});
  } catch (error) {
    if (!isTooLargeError(error)) {
      throw error;
    }
    return sendRecoveryRequest(apiClient, {stepType: 'uploadOutbox', queuedOperations: []});
  }
}

/** Returns the next step, or null once the device may sync. */
async function performStep(
  database: ShopDatabase,
  apiClient: ApiClient,
  step: RecoveryStep,
): Promise<RecoveryStep | null> {
  switch (step.stepType) {
    case 'poll':
      return sendRecoveryRequest(apiClient, step);
    case 'uploadFirstRecord':
      return sendRecoveryRequest(apiClient, {
        ...step,
        records: await readFirstRecord(database.orm),
      });
    case 'uploadRecords':
      return sendRecoveryRequest(apiClient, {
        ...step,
        records: await readRecordBatch(database.orm, step.beforeIndex),
      });
    case 'uploadOutbox':
      return uploadOutbox(database.orm, apiClient);
    case 'wait':
      throw new RecoveryPendingError(step.awaitedDevices);
    case 'download': {
      const {checkpoint, deviceNumber} = step;
      await database.runTransaction(async orm => {
        await markRowsUnverified(orm);
        await updateDeviceState(orm, {
          checkpoint,
          pullCursor: 0,
          ...(deviceNumber !== null && {deviceNumber}),
        });
      });
      return null;
    }
    case 'resume':
      return null;
  }
}

/**
 * Gives a restored server what it lost, and resolves when the device may sync again. Throws
 * `RecoveryPendingError` while the server waits for other devices. The server holds the progress, so
 * an interrupted call, or a second restore, needs no state here.
 */
export async function runRecovery(database: ShopDatabase, apiClient: ApiClient): Promise<void> {
  let step: RecoveryStep | null = {stepType: 'poll'};
  while (step) {
    step = await performStep(database, apiClient, step);
  }
}
