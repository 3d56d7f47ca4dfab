// The caller of each function holds the business lock.
import {
  RECORD_RETENTION_MS,
  type DeviceSummary,
  type OutboxOp,
  type RecoveryRequest,
  type RegisteredDevice,
} from '@torit/domain';
import {getTimestamp, type ServerContext} from '../serverContext';
import {sortDevices, summarizeDevice} from '../shop/deviceAdministration';
import type {JournalEntry, RecoveryReport} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {decryptEnvelope, encryptEnvelope, type Checkpoint} from './envelopes';
import {reserveNumber} from './reservedNumbers';
import {deriveContentId, parseOutboxOps} from './retainedOperations';

/** A device that is identified by its checkpoint or, if it has none, by its session. */
export interface Reporter {
  businessId: string;
  deviceId: string;
  checkpoint: Checkpoint | null;
}

interface UploadContext extends Reporter, Pick<ServerContext, 'cipher'> {
  transaction: TenantTransaction;
  /** Whether the recovery has ended without this device. */
  isLate: boolean;
}

/** Entries arrive in any order, so a device that one of them signs out is never awaited again. */
async function awaitDevice(
  transaction: TenantTransaction,
  device: RegisteredDevice,
): Promise<void> {
  const report = await transaction.getRow('recoveryReports', device.id);
  if (report?.device && report.device.status !== 'active') {
    return;
  }
  await transaction.upsertRow('recoveryReports', {
    ...(report ?? {id: device.id, stage: 'awaited', commitId: null, beforeIndex: null}),
    device,
  });
}

/** Discards all reports, and expects one from each device that can still hold a record. */
export async function awaitActiveDevices(
  {clock}: ServerContext,
  transaction: TenantTransaction,
): Promise<void> {
  for (const report of await transaction.listRows('recoveryReports')) {
    await transaction.deleteRow('recoveryReports', report.id);
  }
  const cutoffTime = getTimestamp(clock, -RECORD_RETENTION_MS);
  const sessions = await transaction.listRows('sessions');
  for (const device of await transaction.listRows('devices')) {
    // A device without a token also counts, because it may have signed in after the backup.
    const isRecentlyUsed =
      (device.lastSyncedAt ?? '') > cutoffTime ||
      sessions.some(({deviceId, lastUsedAt}) => deviceId === device.id && lastUsedAt > cutoffTime);
    if (device.status === 'active' && isRecentlyUsed) {
      await awaitDevice(transaction, device);
    }
  }
}

async function listIncompleteReports(transaction: TenantTransaction): Promise<RecoveryReport[]> {
  return (await transaction.listRows('recoveryReports')).filter(({stage}) => stage !== 'complete');
}

export async function listAwaitedDevices(transaction: TenantTransaction): Promise<DeviceSummary[]> {
  const reports = await listIncompleteReports(transaction);
  return sortDevices(
    reports.flatMap(({device}) => (device?.status === 'active' ? device : [])),
  ).map(summarizeDevice);
}

/** A partial upload lacks the device's earliest operations, so none of it may be replayed. */
export async function discardIncompleteReports(transaction: TenantTransaction): Promise<void> {
  for (const report of await listIncompleteReports(transaction)) {
    for (const {id} of await transaction.findRows('recoveredOperations', 'deviceId', report.id)) {
      await transaction.deleteRow('recoveredOperations', id);
    }
    await transaction.deleteRow('recoveryReports', report.id);
  }
}

async function saveEntry({transaction, isLate}: UploadContext, entry: JournalEntry): Promise<void> {
  const {id, entryIndex, event} = entry;
  // An operation that the server has applied since the restore may have another number now.
  for (const issuedNumber of 'issuedNumbers' in event ? event.issuedNumbers : []) {
    await reserveNumber(transaction, issuedNumber, entryIndex);
  }
  if (await transaction.hasRow('journalEntries', 'id', id)) {
    return;
  }
  if (!isLate && event.eventType === 'rowChanged' && event.tableName === 'devices') {
    await awaitDevice(transaction, event.row as RegisteredDevice);
  }
  // After several restores, the highest index gives the entry's latest order.
  const savedEntry = await transaction.getRow('recoveredEntries', id);
  if (entryIndex > (savedEntry?.entryIndex ?? 0)) {
    await transaction.upsertRow('recoveredEntries', {...entry, isLate});
  }
}

async function saveOperations(
  {transaction, cipher, businessId, deviceId}: UploadContext,
  operations: OutboxOp[],
): Promise<void> {
  for (const operation of operations) {
    await transaction.upsertRow('recoveredOperations', {
      id: deriveContentId(cipher, operation),
      deviceId,
      encryptedOperation: encryptEnvelope(cipher, businessId, 'operation', operation),
    });
  }
}

/**
 * Saves the records up to the first whose commit the server has, because the server then has all
 * earlier ones too. Returns whether earlier records are needed.
 */
async function saveRecords(context: UploadContext, encryptedRecords: string[]): Promise<boolean> {
  const {transaction, cipher, businessId} = context;
  const records = encryptedRecords.flatMap(
    envelope => decryptEnvelope(cipher, businessId, 'record', envelope) ?? [],
  );
  for (const {commitId, entries, operations} of records) {
    if (await transaction.hasRow('commits', 'id', commitId)) {
      return false;
    }
    for (const entry of entries) {
      await saveEntry(context, entry);
    }
    await saveOperations(context, operations);
  }
  return encryptedRecords.length > 0;
}

/** Returns the report for the reporter's checkpoint. One for another checkpoint starts again. */
export async function getReport(
  transaction: TenantTransaction,
  {deviceId, checkpoint}: Reporter,
): Promise<RecoveryReport> {
  const commitId = checkpoint?.commitId ?? null;
  const report = await transaction.getRow('recoveryReports', deviceId);
  return report && report.stage !== 'awaited' && report.commitId === commitId
    ? report
    : {id: deviceId, stage: 'records', device: report?.device ?? null, commitId, beforeIndex: null};
}

/** Returns `report` after `request`. An upload that is not the expected one is ignored. */
export async function saveUpload(
  context: UploadContext,
  report: RecoveryReport,
  request: RecoveryRequest,
): Promise<RecoveryReport> {
  const {stage, beforeIndex} = report;
  if (
    request.stepType === 'uploadRecords' &&
    stage === 'records' &&
    request.beforeIndex === beforeIndex
  ) {
    const {records} = request;
    return (await saveRecords(
      context,
      records.map(record => record.encryptedRecord),
    ))
      ? {...report, beforeIndex: records[records.length - 1].recordIndex}
      : {...report, stage: 'outbox'};
  }
  if (request.stepType === 'uploadOutbox' && stage === 'outbox') {
    await saveOperations(context, parseOutboxOps(request.queuedOperations));
    return {...report, stage: 'complete'};
  }
  return report;
}
