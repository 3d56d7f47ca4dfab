import {deriveId} from '@torit/domain';
import type {JournalEntry} from '../../server/src/store/recoveryRows';
import {BACKUP_TYPES, type BackupType, type BusinessBackup} from '../postgres/businessBackups';
import type {SimulationContext} from './context';
import {REJECTABLE_OPERATION_TYPES} from './invariants';
import type {SimulatedDevice} from './simulatedDevice';
import type {Tables} from './tables';

/** Per step. A run has about three backups and three restores, some of them during a recovery. */
const BACKUP_PROBABILITY = 0.015;
const RESTORE_PROBABILITY = 0.015;

export interface Restore {
  backupType: BackupType;
  /** The final numbers that the devices showed at the time of the restore. */
  shownNumbers: NumberedDocument[];
}

interface NumberedDocument {
  id: string;
  documentNo: string;
}

function listNumberedDocuments({sales, creditNotes}: Tables): NumberedDocument[] {
  return [
    ...sales.flatMap(({id, receiptNo}) => (receiptNo ? {id, documentNo: receiptNo} : [])),
    ...creditNotes.flatMap(({id, creditNoteNo}) =>
      creditNoteNo ? {id, documentNo: creditNoteNo} : [],
    ),
  ];
}

/** Returns a step that sometimes backs the business up, or restores any of its backups. */
export async function createRestoreStep(
  {cluster, random, events, restores}: SimulationContext,
  businessId: string,
  devices: SimulatedDevice[],
): Promise<() => Promise<void>> {
  const backups: BusinessBackup[] = [await cluster.backUpBusiness(businessId)];
  return async () => {
    if (random.generateBoolean(BACKUP_PROBABILITY)) {
      backups.push(await cluster.backUpBusiness(businessId));
    } else if (random.generateBoolean(RESTORE_PROBABILITY)) {
      const backupType = random.pickItem([...BACKUP_TYPES]);
      const shownNumbers: NumberedDocument[] = [];
      for (const device of devices) {
        shownNumbers.push(...listNumberedDocuments(await device.readTables()));
      }
      await random.pickItem(backups).restoreBackup(backupType);
      restores.push({backupType, shownNumbers});
      events.push(`fault: restore of a ${backupType}`);
    }
  };
}

/** Sorts `serverResults` into the final order, which an unnoticed restore can change. */
export function sortResults({serverResults}: SimulationContext, journal: JournalEntry[]): void {
  const entryIndexes = new Map(journal.map(({id, entryIndex}) => [id, entryIndex]));
  serverResults.sort(
    (left, right) =>
      (entryIndexes.get(left.operationId) ?? 0) - (entryIndexes.get(right.operationId) ?? 0),
  );
}

/**
 * The server still has every confirmed operation. A replay may reject one that moved neither money
 * nor goods, and must then report it.
 */
export function* checkJournal(
  journal: JournalEntry[],
  {businesses: [business], flaggedOperations}: Tables,
  {serverResults}: SimulationContext,
): Generator<string> {
  const entryIds = new Set(journal.map(entry => entry.id));
  const lastResults = new Map(serverResults.map(result => [result.operationId, result]));
  for (const {operationId, operationType, status} of lastResults.values()) {
    const flagId = deriveId(business.id, `flag/operation_lost/${operationId}`);
    const isReportedAsRejected =
      REJECTABLE_OPERATION_TYPES.includes(operationType) &&
      (status === 'rejected' || flaggedOperations.some(({id}) => id === flagId));
    if (!entryIds.has(operationId) && !isReportedAsRejected) {
      yield `${operationType} ${operationId} is not in the journal`;
    }
  }
}

/** A number that a device showed keeps its document or is reported. No dump issues one twice. */
export function* checkShownNumbers(
  tables: Tables,
  {restores}: SimulationContext,
): Generator<string> {
  const finalNumbers = new Map(
    listNumberedDocuments(tables).map(({id, documentNo}) => [id, documentNo]),
  );
  const allowedReasons = restores.some(({backupType}) => backupType === 'snapshot')
    ? ['number_lost', 'number_issued_twice']
    : ['number_lost'];
  for (const {id, documentNo} of restores.flatMap(restore => restore.shownNumbers)) {
    const isReported = tables.flaggedOperations.some(
      ({reason, detail}) => detail === documentNo && allowedReasons.includes(reason),
    );
    if (finalNumbers.get(id) !== documentNo && !isReported) {
      yield `document ${id} had documentNo ${documentNo} and has ${finalNumbers.get(id)}, without a flag`;
    }
  }
}

export function listLossEvents({flaggedOperations}: Tables): string[] {
  return flaggedOperations
    .filter(({reason}) => ['number_lost', 'number_issued_twice', 'operation_lost'].includes(reason))
    .map(({reason}) => `reported: ${reason}`)
    .sort();
}
