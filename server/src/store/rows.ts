import type {
  CredentialStatus,
  OperationResult,
  PhotoType,
  RegisteredDevice,
  Role,
  RowByTableName,
  RowKey,
  StatementRow,
  StatementSummary,
} from '@torit/domain';
import type {RecoveryRowByTableName} from './recoveryRows';

/** A token that is bound to one staff member and one device. */
export interface SessionRow {
  id: string;
  tokenHash: string;
  staffId: string;
  deviceId: string;
  lastUsedAt: string;
}

/** A committed operation that runs again when the row that it lacked arrives. */
export interface DeferredOperationRow {
  /** The operation id. */
  id: string;
  missingKey: RowKey;
  /** The ledger rows and the flag of the first run, which the next run writes anew. */
  interimKeys: RowKey[];
  /** Encrypted, because a trade-in's payload holds an NID number. */
  encryptedOperation: Buffer;
}

/** The synced tables, plus the tables of a business that no pull contains. */
export interface StoredRowByTableName extends RowByTableName, RecoveryRowByTableName {
  devices: RegisteredDevice;
  /** Outlives the session, because a device may push an operation after its author signs out. */
  deviceSignIns: {id: string; deviceId: string; staffId: string};
  sessions: SessionRow;
  /** `id` is the staff id. */
  formerRoles: {id: string; roles: Role[]};
  /** `id` is the operation id. */
  operationResults: {id: string; result: OperationResult};
  deferredOperations: DeferredOperationRow;
  documentCounters: {id: string; seriesPrefix: string; lastSeq: number};
  gatewayCredentials: CredentialStatus & {id: string; encryptedCredentials: Buffer};
  sellerVerifications: {id: string; verifiedAt: string};
  /** `id` is the trade-in id. */
  sellerIdentities: {id: string; encryptedNid: Buffer; nidPhotoId: string};
  photos: {id: string; photoType: PhotoType};
  /** `id` is the photo id. A separate table, so that listing photos reads no image. */
  photoContents: {id: string; encryptedJpeg: Buffer};
  /** `id` is the business id. */
  photoTotals: {id: string; photoCount: number; photoBytes: number};
  statements: StatementSummary;
  /** `id` is the statement id. */
  statementContents: {id: string; rows: StatementRow[]};
  /** The leading rows of a statement whose upload is in progress. */
  statementParts: {id: string; partHash: string; rows: StatementRow[]};
}

export type StoredTableName = keyof StoredRowByTableName;

export type StoredRow<Name extends StoredTableName> = StoredRowByTableName[Name];
