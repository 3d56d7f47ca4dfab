import {TABLE_NAMES} from '@torit/domain';
import type {StoredRow, StoredTableName} from '../../server/src/store/rows';
import type {RowStore} from '../../server/src/store/store';
import {createUndoLog, type UndoLog} from './undoLog';

/** Rows by id for each table. A stored row is replaced and never mutated. */
export type MemoryTables = {[Name in StoredTableName]: Map<string, StoredRow<Name>>};

export function createMemoryTables(): MemoryTables {
  const syncedTables = Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, new Map()]));
  return {
    ...(syncedTables as Pick<MemoryTables, (typeof TABLE_NAMES)[number]>),
    devices: new Map(),
    deviceSignIns: new Map(),
    sessions: new Map(),
    formerRoles: new Map(),
    operationResults: new Map(),
    deferredOperations: new Map(),
    documentCounters: new Map(),
    gatewayCredentials: new Map(),
    sellerVerifications: new Map(),
    sellerIdentities: new Map(),
    photos: new Map(),
    photoContents: new Map(),
    photoTotals: new Map(),
    statements: new Map(),
    statementContents: new Map(),
    statementParts: new Map(),
    commits: new Map(),
    journalHeads: new Map(),
    journalEntries: new Map(),
    recoveryReports: new Map(),
    recoveredEntries: new Map(),
    recoveredOperations: new Map(),
    reservedNumbers: new Map(),
  };
}

export function createMemoryTenantStore(
  tables: MemoryTables = createMemoryTables(),
  undoLog: UndoLog = createUndoLog(),
): RowStore {
  return {
    async getRow(tableName, rowId) {
      return tables[tableName].get(rowId) ?? null;
    },
    async getRows(tableName, rowIds) {
      return rowIds.map(rowId => tables[tableName].get(rowId)).filter(row => row !== undefined);
    },
    async findRows(tableName, columnName, value) {
      return [...tables[tableName].values()].filter(row => row[columnName] === value);
    },
    async findRowsByValues(tableName, columnName, values) {
      const valueSet = new Set<unknown>(values);
      return [...tables[tableName].values()].filter(row => valueSet.has(row[columnName]));
    },
    async hasRow(tableName, columnName, value) {
      return [...tables[tableName].values()].some(row => row[columnName] === value);
    },
    async listLaterMovements({productId, branchId, createdAt}) {
      return [...tables.stockMovements.values()].filter(
        row =>
          row.productId === productId && row.branchId === branchId && row.createdAt > createdAt,
      );
    },
    async listRows(tableName, page) {
      return [...tables[tableName].values()]
        .filter(row => row.id > (page?.afterId ?? ''))
        .sort((left, right) => (left.id < right.id ? -1 : 1))
        .slice(0, page?.limit);
    },
    async insertRows(tableName, rows) {
      for (const row of rows) {
        if (tables[tableName].has(row.id)) {
          throw new Error(`${tableName} already has a row with id ${row.id}`);
        }
        undoLog.setEntry(tables[tableName], row.id, row);
      }
    },
    async upsertRow(tableName, row) {
      undoLog.setEntry(tables[tableName], row.id, row);
    },
    async updateRow(tableName, rowId, changes) {
      const row = tables[tableName].get(rowId);
      if (row) {
        undoLog.setEntry(tables[tableName], rowId, {...row, ...changes});
      }
    },
    async deleteRow(tableName, rowId) {
      undoLog.setEntry<unknown>(tables[tableName], rowId, undefined);
    },
  };
}
