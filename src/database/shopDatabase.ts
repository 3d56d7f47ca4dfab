import {Mutex} from 'async-mutex';
import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import type {Unsubscribe} from '../platform';
import type {SqliteConnection, SqliteValue} from '../platform/storage';
import {runWithIdleTimeout} from './idleTimeout';
import {runInTransaction} from './sqliteTransaction';
import {findWrittenTable, type DeviceTableName} from './tableNames';

export type Orm = SqliteRemoteDatabase;

type ChangeListener = (tableNames: DeviceTableName[]) => void;

class DatabaseClosedError extends Error {}

/** Returns whether `error` only means that the session ended while its caller was still reading. */
export function isDatabaseClosedError(error: unknown): boolean {
  return (error instanceof DrizzleQueryError ? error.cause : error) instanceof DatabaseClosedError;
}

function createOrm(executeStatement: SqliteConnection['executeStatement']): Orm {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeStatement(sql, parameters);
      return {rows: method === 'get' ? rows[0] : rows};
    },
    // No batch callback. Drizzle reads `casing` only from the third argument.
    undefined,
    {casing: 'snake_case'},
  );
}

/** The open database of one business. A mutex keeps other statements out of a transaction. */
export class ShopDatabase {
  private readonly connection: SqliteConnection;
  private readonly mutex = new Mutex();
  private readonly changeListeners = new Set<ChangeListener>();
  private readonly writtenTables = new Set<DeviceTableName>();
  private isClosed = false;

  /** Runs single statements. Awaiting it inside `runTransaction` fails that transaction. */
  readonly orm = createOrm((sql, parameters) =>
    this.runExclusive(() => this.executeStatement(sql, parameters)),
  );

  constructor(connection: SqliteConnection) {
    this.connection = connection;
  }

  /**
   * Commits if `task` resolves and rolls back if it throws. `task` must await only statements of the
   * `orm` passed to it, because any other wait counts toward the idle timeout.
   */
  runTransaction<Result>(task: (orm: Orm) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() =>
      runInTransaction(this.connection, () =>
        runWithIdleTimeout(
          (sql, parameters) => this.executeStatement(sql, parameters),
          executeTaskStatement => task(createOrm(executeTaskStatement)),
        ),
      ),
    );
  }

  /** Like `runTransaction` without the idle timeout, for a `task` that awaits other I/O between reads. */
  readSnapshot<Result>(task: (orm: Orm) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() =>
      runInTransaction(this.connection, () =>
        task(createOrm((sql, parameters) => this.executeStatement(sql, parameters))),
      ),
    );
  }

  /** Calls `listener` after each commit with the tables that it wrote to. */
  subscribeToChanges(listener: ChangeListener): Unsubscribe {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Closes the connection after the statements and transactions already queued. */
  closeDatabase(): Promise<void> {
    this.changeListeners.clear();
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
      return this.connection.closeConnection();
    });
  }

  private executeStatement(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]> {
    const writtenTable = findWrittenTable(sql);
    if (writtenTable) {
      this.writtenTables.add(writtenTable);
    }
    return this.connection.executeStatement(sql, parameters);
  }

  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new DatabaseClosedError('the database is closed');
      }
      this.writtenTables.clear();
      const result = await task();
      if (this.writtenTables.size > 0) {
        // A listener's error must not reach the caller, who would repeat a committed write.
        await Promise.allSettled(
          [...this.changeListeners].map(async listener => listener([...this.writtenTables])),
        );
      }
      return result;
    });
  }
}
