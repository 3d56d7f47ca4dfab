import {ApiError} from '@torit/domain';
import {DrizzleQueryError, eq, sql} from 'drizzle-orm';
import type {PgTransactionConfig} from 'drizzle-orm/pg-core';
import {DatabaseError, Pool} from 'pg';
import {createKeyedSemaphore} from '../keyedSemaphore';
import type {Store, TransactionCallback} from '../store';
import {assertEncryptionKey} from './assertEncryptionKey';
import {createDatabase} from './connection';
import {createPostgresBusinessStore} from './postgresBusinessStore';
import {createPostgresDownloadStore} from './postgresDownloadStore';
import {createPostgresJournalStore} from './postgresJournalStore';
import {createPostgresRowStore} from './postgresRowStore';
import {createPostgresSessionStore} from './postgresSessionStore';
import {createPostgresSignInStore} from './postgresSignInStore';
import {createPostgresVersionStore} from './postgresVersionStore';
import {staff} from './schema/shopTables';
import {BUSINESS_ID_SETTING, STAFF_EMAIL_SETTING} from './schema/tenantPolicy';
import {runAsTenantRole, runInSavepoint} from './transactions';

const DEFAULT_POOL_SIZE = 10;
/** One can hold the business lock while the other serves the business's reads. */
const MAX_CONNECTIONS_PER_BUSINESS = 2;
/** A write stays queued after its client disconnects, when the request limits no longer count it. */
const MAX_QUEUED_WRITE_COUNT = 100;

const READ_WRITE: PgTransactionConfig = {isolationLevel: 'read committed'};
const SNAPSHOT: PgTransactionConfig = {isolationLevel: 'repeatable read', accessMode: 'read only'};

/** SQLSTATE classes: data exception, integrity constraint violation and program limit exceeded. */
const PERMANENT_SQLSTATE_PATTERN = /^(22|23|54)/;

interface PostgresStore extends Store {
  assertEncryptionKey(encryptionKey: Buffer): Promise<void>;
  close(): Promise<void>;
}

function createPool(databaseUrl: string, poolSize: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 60_000,
    // Bounds the number of prepared statements that a connection accumulates.
    maxLifetimeSeconds: 600,
    // Releases the business lock of a replica that stops responding.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An unhandled 'error' event would end the process. The pool discards the broken connection,
  // and a query on it fails with its own error.
  const ignoreError = (): void => {};
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

function isTransientError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const sqlState = error.cause instanceof DatabaseError ? error.cause.code : undefined;
  return !PERMANENT_SQLSTATE_PATTERN.test(sqlState ?? '');
}

/** The database must be migrated; see `migrateDatabase`. */
export function createPostgresStore(
  databaseUrl: string,
  poolSize = DEFAULT_POOL_SIZE,
): PostgresStore {
  const pool = createPool(databaseUrl, poolSize);
  const database = createDatabase(pool);
  const connectionSemaphore = createKeyedSemaphore(MAX_CONNECTIONS_PER_BUSINESS);
  const writerSemaphore = createKeyedSemaphore(1);

  function runTenantTransaction<Result>(
    businessId: string,
    config: PgTransactionConfig,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    const options = {settingName: BUSINESS_ID_SETTING, settingValue: businessId, config};
    return connectionSemaphore.runExclusive(businessId, () =>
      runAsTenantRole(pool, options, connection =>
        callback({
          ...createPostgresRowStore(connection, businessId),
          ...createPostgresVersionStore(connection, businessId),
          ...createPostgresDownloadStore(connection, businessId),
          ...createPostgresJournalStore(connection, businessId),
          ...createPostgresBusinessStore(connection, businessId),
          ...createPostgresSessionStore(connection, businessId),
          businessId,
          runInSavepoint: savepointCallback => runInSavepoint(connection, savepointCallback),
        }),
      ),
    );
  }

  return {
    ...createPostgresSignInStore(database),
    runTransaction: (businessId, callback) =>
      runTenantTransaction(businessId, READ_WRITE, callback),
    async runQueuedTransaction(businessId, callback) {
      if (writerSemaphore.countTasks(businessId) >= MAX_QUEUED_WRITE_COUNT) {
        throw new ApiError(
          'rate_limited',
          `business ${businessId} has ${MAX_QUEUED_WRITE_COUNT} queued writes`,
        );
      }
      return writerSemaphore.runExclusive(businessId, () =>
        runTenantTransaction(businessId, READ_WRITE, callback),
      );
    },
    readSnapshot: (businessId, callback) => runTenantTransaction(businessId, SNAPSHOT, callback),
    async findBusinessIds(email) {
      const options = {settingName: STAFF_EMAIL_SETTING, settingValue: email, config: SNAPSHOT};
      const rows = await runAsTenantRole(pool, options, connection =>
        connection.database
          .select({businessId: staff.businessId})
          .from(staff)
          .where(eq(staff.email, email)),
      );
      return rows.map(row => row.businessId);
    },
    isTransientError,
    async checkConnection() {
      await database.execute(sql`select 1`);
    },
    assertEncryptionKey: encryptionKey => assertEncryptionKey(database, encryptionKey),
    close: () => pool.end(),
  };
}
