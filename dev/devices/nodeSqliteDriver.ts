import Database from 'better-sqlite3';
import {rmSync} from 'node:fs';
import path from 'node:path';
import type {SqliteConnection, SqliteDriver, SqliteValue} from '../../src/platform/storage';

export interface NodeSqliteDriver extends SqliteDriver {
  listFileNames(): string[];
  /** Makes each statement that matches `sqlPattern` fail, until this is called with null. */
  failStatements(sqlPattern: RegExp | null): void;
  /** Calls `listener` before each statement, in the async context of its caller. */
  setStatementListener(listener: (sql: string) => void): void;
}

/**
 * Real SQLite, in memory or in `directory`. A database outlives its connections, as a file does.
 * It is not encrypted, but it opens only with the key that created it.
 */
export function createNodeSqliteDriver(directory?: string): NodeSqliteDriver {
  const filesByName = new Map<string, {database: Database.Database; encryptionKey: string}>();
  let failingSqlPattern: RegExp | null = null;
  let statementListener: ((sql: string) => void) | undefined;

  function createConnection(database: Database.Database): SqliteConnection {
    let isOpen = true;
    return {
      async executeStatement(sql, parameters) {
        if (!isOpen) {
          throw new Error('the connection is closed');
        }
        if (failingSqlPattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        statementListener?.(sql);
        const statement = database.prepare<[SqliteValue[]], SqliteValue[]>(sql);
        if (statement.reader) {
          return statement.raw().all(parameters);
        }
        statement.run(parameters);
        return [];
      },
      async closeConnection() {
        isOpen = false;
      },
    };
  }

  return {
    async openDatabase(fileName, encryptionKey) {
      const file = filesByName.get(fileName) ?? {
        database: new Database(directory ? path.join(directory, fileName) : ':memory:'),
        encryptionKey,
      };
      if (file.encryptionKey !== encryptionKey) {
        throw new Error(`encryptionKey does not open fileName ${fileName}`);
      }
      filesByName.set(fileName, file);
      return createConnection(file.database);
    },
    async deleteDatabase(fileName) {
      filesByName.get(fileName)?.database.close();
      filesByName.delete(fileName);
      if (directory) {
        rmSync(path.join(directory, fileName), {force: true});
      }
    },
    listFileNames: () => [...filesByName.keys()],
    failStatements(sqlPattern) {
      failingSqlPattern = sqlPattern;
    },
    setStatementListener(listener) {
      statementListener = listener;
    },
  };
}
