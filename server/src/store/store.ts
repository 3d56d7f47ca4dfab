// A store holds no business rule, so that the PostgreSQL and in-memory stores cannot disagree on one.
import type {
  Business,
  DeviceStatus,
  EmiPlan,
  RowKey,
  Staff,
  StockUnit,
  TenantStore,
} from '@torit/domain';
import type {JournalEntry, JournalHead} from './recoveryRows';
import type {SessionRow, StoredRow, StoredTableName} from './rows';
import type {SignInStore} from './signInStore';

export interface IdPage {
  afterId: string | null;
  limit: number;
}

/** A `TenantStore` that also covers the server's own tables. */
export interface RowStore {
  getRow<Name extends StoredTableName>(
    tableName: Name,
    rowId: string,
  ): Promise<StoredRow<Name> | null>;
  /** Returns the rows of `rowIds` that exist. */
  getRows<Name extends StoredTableName>(
    tableName: Name,
    rowIds: string[],
  ): Promise<StoredRow<Name>[]>;
  findRows<Name extends StoredTableName>(
    tableName: Name,
    columnName: keyof StoredRow<Name>,
    value: string,
  ): Promise<StoredRow<Name>[]>;
  findRowsByValues<Name extends StoredTableName>(
    tableName: Name,
    columnName: keyof StoredRow<Name>,
    values: string[],
  ): Promise<StoredRow<Name>[]>;
  hasRow<Name extends StoredTableName>(
    tableName: Name,
    columnName: keyof StoredRow<Name>,
    value: string,
  ): Promise<boolean>;
  listLaterMovements: TenantStore['listLaterMovements'];
  /** Returns rows in ascending id order: all of them, or those of `page`. */
  listRows<Name extends StoredTableName>(
    tableName: Name,
    page?: IdPage,
  ): Promise<StoredRow<Name>[]>;
  insertRows<Name extends StoredTableName>(tableName: Name, rows: StoredRow<Name>[]): Promise<void>;
  /** Inserts `row`, or replaces the row that has its id. */
  upsertRow<Name extends StoredTableName>(tableName: Name, row: StoredRow<Name>): Promise<void>;
  updateRow<Name extends StoredTableName>(
    tableName: Name,
    rowId: string,
    changes: Partial<StoredRow<Name>>,
  ): Promise<void>;
  deleteRow(tableName: StoredTableName, rowId: string): Promise<void>;
}

export interface RowVersion extends RowKey {
  version: number;
}

/** The log of synced rows: one version for each operation, with an entry for each row that it wrote. */
export interface VersionStore {
  /** Returns 0 when no row has a version. */
  getLatestVersion(): Promise<number>;
  /** Returns the first `limit` entries above `afterVersion`, in ascending version order. */
  listVersions(afterVersion: number, limit: number): Promise<RowVersion[]>;
  /**
   * Returns the first `limit` entries from `maxVersion` down to `minVersion`, both inclusive. Omits
   * an entry whose row has a later one.
   */
  listEarlierVersions(
    minVersion: number,
    maxVersion: number,
    limit: number | null,
  ): Promise<RowVersion[]>;
  /** Returns at most `limit` entries of the distinct `versions`, in any order. */
  findEntriesByVersions(versions: number[], limit: number | null): Promise<RowVersion[]>;
  /** Returns at most `limit` entries of the distinct `keys` above `afterVersion`, in any order. */
  findEntriesByKeys(keys: RowKey[], afterVersion: number, limit: number): Promise<RowVersion[]>;
  /** `entries` repeats no key within a version. */
  insertVersions(entries: RowVersion[]): Promise<void>;
}

/** The current rows of tables that also hold history. */
export interface DownloadStore {
  /** Returns the units whose status is not `sold`, in ascending id order. */
  listUnsoldUnits(page: IdPage): Promise<StockUnit[]>;
  /** Returns the plans with a balance. The order and `page.afterId` refer to `saleId`. */
  listOpenPlans(page: IdPage): Promise<EmiPlan[]>;
}

export interface BusinessStore {
  /** Returns false, and inserts nothing, if any business has the id or the slug. */
  insertBusiness(business: Business): Promise<boolean>;
  /** Returns false if another business has `slug`. The transaction must then roll back. */
  updateSlug(slug: string): Promise<boolean>;
  /** Holds the lock until the transaction ends. Returns false if the business does not exist. */
  lockBusiness(): Promise<boolean>;
  /** Deletes every row of the business and records its id as deleted. */
  deleteBusiness(): Promise<void>;
  isBusinessDeleted(): Promise<boolean>;
}

export interface JournalStore {
  /** Returns a value that changes when the database is restored from a dump. */
  getDatabaseId(): Promise<string>;
  /** Returns the highest `limit` entries above `afterIndex`, in descending order. */
  listLatestEntries(afterIndex: number, limit: number): Promise<JournalEntry[]>;
  /** Returns the lowest `limit` entries that wait for their replay, in ascending order. */
  listRecoveredEntries(limit: number): Promise<StoredRow<'recoveredEntries'>[]>;
}

export interface JournalState {
  /** Null until the business has a commit in its journal. */
  journalHead: JournalHead | null;
  databaseId: string;
}

/** Everything that authentication and an idle poll read. */
export interface SessionRecord extends JournalState {
  session: SessionRow;
  staff: Staff;
  deviceStatus: DeviceStatus;
  businessSlug: string;
  latestVersion: number;
}

/** Each method is one statement, because they run on every request, however many tokens it has. */
export interface SessionStore {
  /** Returns the records of `tokenHashes` that exist, in any order. */
  findSessions(tokenHashes: string[]): Promise<SessionRecord[]>;
  /** Also sets `lastSyncedAt` of the device of the first of `tokenHashes`. */
  findSessionsAndRecordSync(tokenHashes: string[], lastSyncedAt: string): Promise<SessionRecord[]>;
  recordSessionUse(sessionIds: string[], lastUsedAt: string): Promise<void>;
}

/** A transaction that can reach the rows of one business only. */
export interface TenantTransaction
  extends RowStore, VersionStore, JournalStore, DownloadStore, BusinessStore, SessionStore {
  businessId: string;
  /** Rolls back the writes of `callback` if it throws. The transaction stays usable. */
  runInSavepoint<Result>(callback: () => Promise<Result>): Promise<Result>;
}

/** Must not call the `Store`: waiting for a second connection can exhaust the pool. */
export type TransactionCallback<Result> = (transaction: TenantTransaction) => Promise<Result>;

export interface Store extends SignInStore {
  /** Commits when `callback` resolves and rolls back when it throws. */
  runTransaction<Result>(
    businessId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result>;
  /**
   * Like `runTransaction`, for a `callback` that calls `lockBusiness`. The calls for one business
   * start one at a time, so those that wait hold no connection.
   */
  runQueuedTransaction<Result>(
    businessId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result>;
  /** Runs a read-only transaction whose queries all see the same committed state. */
  readSnapshot<Result>(businessId: string, callback: TransactionCallback<Result>): Promise<Result>;
  /** Returns the businesses that have a staff member, active or not, with `email`. */
  findBusinessIds(email: string): Promise<string[]>;
  /** Returns whether `error` is a store failure that the written values did not cause. */
  isTransientError(error: unknown): boolean;
  /** Throws if the store is unreachable. */
  checkConnection(): Promise<void>;
}
