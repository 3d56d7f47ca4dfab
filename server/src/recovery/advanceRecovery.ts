// A recovery collects a report from each device and then replays them. The devices' requests drive
// it, and the caller of each function holds the business lock.
import {getDhakaDate, type RecoveryRequest, type RecoveryStep} from '@torit/domain';
import type {FastifyBaseLogger} from 'fastify';
import {getTimestamp, type ServerContext} from '../serverContext';
import type {JournalHead} from '../store/recoveryRows';
import type {TenantTransaction} from '../store/store';
import {
  createCheckpoint,
  isCheckpointLost,
  isRestoredFromDump,
  readJournalState,
} from './checkpoints';
import {getJournalHead} from './journal';
import {insertRecoveryFlag} from './recoveryFlags';
import {replayNextEntries} from './replayEntries';
import {
  awaitActiveDevices,
  discardIncompleteReports,
  getReport,
  listAwaitedDevices,
  saveUpload,
  type Reporter,
} from './reports';
import {flagUnusedReservations} from './reservedNumbers';

const DELETE_PAGE = {afterId: null, limit: 100};

async function startRecovery(
  context: ServerContext,
  transaction: TenantTransaction,
  head: JournalHead,
): Promise<void> {
  const createdAt = getTimestamp(context.clock);
  await transaction.upsertRow('journalHeads', head);
  await awaitActiveDevices(context, transaction);
  await insertRecoveryFlag(transaction, 'server_restored', getDhakaDate(createdAt), {createdAt});
}

/** Stops waiting for the devices that have not reported. */
export async function startReplay(transaction: TenantTransaction): Promise<void> {
  await discardIncompleteReports(transaction);
  await transaction.updateRow('journalHeads', transaction.businessId, {recoveryStage: 'replaying'});
}

async function finishRecovery(
  {clock}: ServerContext,
  transaction: TenantTransaction,
): Promise<void> {
  await flagUnusedReservations(transaction, getTimestamp(clock));
  let rows = await transaction.listRows('recoveredOperations', DELETE_PAGE);
  while (rows.length > 0) {
    for (const {id} of rows) {
      await transaction.deleteRow('recoveredOperations', id);
    }
    rows = await transaction.listRows('recoveredOperations', {
      ...DELETE_PAGE,
      afterId: rows[rows.length - 1].id,
    });
  }
  await transaction.updateRow('journalHeads', transaction.businessId, {recoveryStage: null});
}

async function createDownloadStep(
  {cipher}: ServerContext,
  transaction: TenantTransaction,
  head: JournalHead,
  deviceId: string,
): Promise<RecoveryStep> {
  return {
    stepType: 'download',
    // From index 0, the next pull brings the replayed entries in their new order.
    checkpoint: createCheckpoint(cipher, {...head, entryIndex: 0}, deviceId),
    deviceNumber: (await transaction.getRow('devices', deviceId))?.deviceNumber ?? null,
  };
}

/** A late report is replayed as soon as it is complete, and the shop syncs during its upload. */
async function collectReport(
  context: ServerContext,
  transaction: TenantTransaction,
  head: JournalHead,
  reporter: Reporter,
  request: RecoveryRequest,
): Promise<RecoveryStep> {
  const isLate = head.recoveryStage === null;
  const previousReport = await getReport(transaction, reporter);
  if (isLate && previousReport.stage === 'complete') {
    return createDownloadStep(context, transaction, head, reporter.deviceId);
  }
  const uploadContext = {...reporter, cipher: context.cipher, transaction, isLate};
  const report = await saveUpload(uploadContext, previousReport, request);
  await transaction.upsertRow('recoveryReports', report);
  if (report.stage === 'records') {
    return {stepType: 'uploadRecords', beforeIndex: report.beforeIndex};
  }
  if (report.stage === 'outbox') {
    return {stepType: 'uploadOutbox'};
  }
  const awaitedDevices = isLate ? [] : await listAwaitedDevices(transaction);
  if (awaitedDevices.length > 0) {
    return {stepType: 'wait', awaitedDevices};
  }
  await startReplay(transaction);
  return {stepType: 'poll'};
}

/** Takes one step of the recovery that `reporter` needs, and returns the device's next step. */
export async function advanceRecovery(
  context: ServerContext,
  transaction: TenantTransaction,
  reporter: Reporter,
  request: RecoveryRequest,
  log: FastifyBaseLogger,
): Promise<RecoveryStep> {
  const state = await readJournalState(transaction);
  const isLost = await isCheckpointLost(transaction, state, reporter.checkpoint);
  const reportedGeneration = reporter.checkpoint?.generation ?? 0;
  let head = await getJournalHead(transaction);

  // The lost checkpoint of an earlier generation belongs to a restore that is already known.
  if (isRestoredFromDump(state) || (isLost && reportedGeneration >= head.generation)) {
    const generation = Math.max(head.generation, reportedGeneration) + 1;
    head = {...head, generation, recoveryStage: 'collecting', databaseId: state.databaseId};
    log.warn({businessId: reporter.businessId, generation}, 'recovery started');
    await startRecovery(context, transaction, head);
  }
  if (head.recoveryStage === 'replaying') {
    if (!(await replayNextEntries(context, transaction, log))) {
      await finishRecovery(context, transaction);
    }
    return {stepType: 'poll'};
  }
  return head.recoveryStage === 'collecting' || isLost
    ? collectReport(context, transaction, head, reporter, request)
    : {stepType: 'resume'};
}
