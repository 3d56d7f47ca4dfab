import {findWrittenTable} from '../../src/database/tableNames';
import type {SqliteDriver} from '../../src/platform/storage';

const STALL_POLL_INTERVAL_MS = 20;

export type DatabaseFault = 'stalled' | 'failing' | 'full';

export interface FaultySqliteDriver extends SqliteDriver {
  /** `stalled` delays every statement, `failing` rejects it, and `full` rejects only writes. */
  setFault(fault: DatabaseFault | null): void;
}

export function createFaultySqliteDriver(driver: SqliteDriver): FaultySqliteDriver {
  let currentFault: DatabaseFault | null = null;
  return {
    ...driver,
    setFault(fault) {
      currentFault = fault;
    },
    async openDatabase(fileName, encryptionKey) {
      const connection = await driver.openDatabase(fileName, encryptionKey);
      return {
        ...connection,
        async executeStatement(sql, parameters) {
          while (currentFault === 'stalled') {
            await new Promise(resolve => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
          }
          if (currentFault === 'failing' && sql !== 'ROLLBACK') {
            throw new Error('disk I/O error');
          }
          if (currentFault === 'full' && findWrittenTable(sql)) {
            throw new Error('database or disk is full');
          }
          return connection.executeStatement(sql, parameters);
        },
      };
    },
  };
}
