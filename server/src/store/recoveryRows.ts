import type {DocumentSeries, FlaggedOperation, Membership, RegisteredDevice} from '@torit/domain';

/** A final number, with what an owner needs to recognize its document. */
export interface IssuedNumber {
  series: DocumentSeries;
  seq: number;
  documentId: string;
  totalMinor: number;
  staffId: string;
  createdAt: string;
}

/** Holds no payload. Only the device that wrote the operation keeps that. */
export interface OperationEvent {
  eventType: 'operationApplied';
  /** See `deriveContentId`. */
  contentId: string;
  operationType: string;
  authorId: string;
  createdAt: string;
  receivedAt: string;
  /** The flags about its author and time, which a replay must not compute again. */
  arrivalFlags: FlaggedOperation[];
  issuedNumbers: IssuedNumber[];
}

/** The tables that API calls write without an operation, and that a recovery restores. */
export const JOURNALED_TABLE_NAMES = [
  'staff',
  'formerRoles',
  'devices',
  'deviceSignIns',
  'sessions',
  'sellerVerifications',
] as const;
export type JournaledTableName = (typeof JOURNALED_TABLE_NAMES)[number];

export interface RowEvent {
  eventType: 'rowChanged';
  tableName: JournaledTableName;
  rowId: string;
  /** Null for an insert. */
  previousRow: object | null;
  /** Null for a delete. */
  row: object | null;
}

export type JournalEvent =
  | OperationEvent
  | RowEvent
  | {eventType: 'deferredOperationsCompleted'; issuedNumbers: IssuedNumber[]}
  | {eventType: 'businessCreated'; membership: Membership};

export interface JournalEntry {
  /** For an operation, its id. A replay keeps the id, so that no entry is applied twice. */
  id: string;
  /** The server's order. A replay can raise it, and never lowers it. */
  entryIndex: number;
  event: JournalEvent;
}

/** The latest commit of a business, and the state of its recovery. */
export interface JournalHead {
  /** The business id. */
  id: string;
  commitId: string;
  entryIndex: number;
  /** Increases with each restore. */
  generation: number;
  recoveryStage: 'collecting' | 'replaying' | null;
  /** Differs from `getDatabaseId` after the row was restored from a dump. */
  databaseId: string;
}

/** How much of its data a device has uploaded for a recovery. */
export interface RecoveryReport {
  /** The device id. */
  id: string;
  stage: 'awaited' | 'records' | 'outbox' | 'complete';
  /** Null while the server knows only the device's id. */
  device: RegisteredDevice | null;
  /** The commit of the checkpoint with which the device reports. */
  commitId: string | null;
  /** The lowest `recordIndex` that has arrived. */
  beforeIndex: number | null;
}

/** A number that was issued in a lost commit. No other document may take it. */
export interface ReservedNumber {
  id: string;
  series: DocumentSeries;
  seq: number;
  /** Null if no device knows the document, and only a later number shows that it was issued. */
  documentId: string | null;
  issuedNumber: IssuedNumber | null;
  /** Of the entry that issued it. After several restores, a document keeps its latest number. */
  entryIndex: number;
}

export interface RecoveryRowByTableName {
  commits: {id: string};
  journalHeads: JournalHead;
  journalEntries: JournalEntry;
  recoveryReports: RecoveryReport;
  /** The entries that wait for their replay. `isLate`: uploaded after their recovery had ended. */
  recoveredEntries: JournalEntry & {isLate: boolean};
  /** `id` is the `contentId`. */
  recoveredOperations: {id: string; deviceId: string; encryptedOperation: string};
  reservedNumbers: ReservedNumber;
}
