import type {FieldGroup, RejectionReason, RowKey, TableName} from '@torit/domain';
import {index, integer, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {defineIdColumn, defineJsonColumn} from './columns';

/** Holds one row, which identifies this database to the server and records its last pull. */
export const deviceState = sqliteTable('device_state', {
  deviceId: defineIdColumn(),
  /** Null until the server has registered `deviceId`. */
  deviceNumber: integer(),
  /** Every change above this version is still to be pulled. Setting it to 0 starts a download. */
  pullCursor: integer().notNull().default(0),
  /** This and the next two are the `DownloadCursors`. A new database lacks what selling needs. */
  sellingCursor: text().default('businesses'),
  restrictedCursor: text(),
  historyCursor: integer(),
  /** The groups that pulls leave blank. */
  withheldFieldGroups: defineJsonColumn<FieldGroup[]>().default([]),
  /** The groups that pulls now include, and that stay blank in some rows until `restrictedCursor` ends. */
  pendingFieldGroups: defineJsonColumn<FieldGroup[]>().default([]),
  /** Names the last server commit that this database reflects. Only the server can read it. */
  checkpoint: text(),
  /** Null until the first download is complete. */
  lastSyncedAt: text(),
  /**
   * `trusted`: the device's clock is not known to be wrong. `suspect`: it is, or it may be. The
   * user's answer gives `corrected`, which subtracts `clockOffsetMs`, or `accepted`, which does not.
   */
  clockStatus: text({enum: ['trusted', 'suspect', 'corrected', 'accepted']})
    .notNull()
    .default('trusted'),
  /** The device's time less the true time, or 0 if that is unknown. */
  clockOffsetMs: integer().notNull().default(0),
  /** The `serverTime` of the last pull, or 0 before the first. */
  lastServerTimeMs: integer().notNull().default(0),
  /** The latest reading of the device's clock, or 0 before the first. */
  lastDeviceTimeMs: integer().notNull().default(0),
});

const operationColumns = {
  operationType: text().notNull(),
  payloadVersion: integer().notNull(),
  payload: defineJsonColumn<unknown>(),
  authorId: text().notNull(),
  approverId: text(),
  createdAt: text().notNull(),
  /** The last server time that the device had received when it wrote the operation. */
  lastServerTime: text(),
  changedKeys: defineJsonColumn<RowKey[]>(),
};

export const outbox = sqliteTable('outbox', {
  /** The push order. The device's clock can move backward, so `createdAt` cannot give it. */
  queueIndex: integer().primaryKey({autoIncrement: true}),
  id: text().notNull().unique(),
  ...operationColumns,
  /** The number of failed pushes. */
  attemptCount: integer().notNull().default(0),
});

/** Operations that the server rejected, kept until the owner retries or discards them. */
export const rejectedOperations = sqliteTable('rejected_operations', {
  /** The operation's former `outbox.queueIndex`. */
  queueIndex: integer().primaryKey(),
  id: text().notNull().unique(),
  ...operationColumns,
  reason: text().$type<RejectionReason>().notNull(),
  detail: text(),
});

/** What a restored server needs from this device. Only the server can decrypt a record. */
export const recoveryRecords = sqliteTable(
  'recovery_records',
  {
    recordIndex: integer().primaryKey({autoIncrement: true}),
    encryptedRecord: text().notNull(),
    /** By the server's clock. */
    createdAt: text().notNull(),
  },
  table => [index('recovery_records_created_at').on(table.createdAt)],
);

/** The rows that the device held before a recovery, and that the server has not sent since. */
export const unverifiedRows = sqliteTable(
  'unverified_rows',
  {tableName: text().$type<TableName>().notNull(), rowId: text().notNull()},
  table => [primaryKey({columns: [table.tableName, table.rowId]})],
);
