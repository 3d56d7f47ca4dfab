import {TABLE_NAMES, type Row, type TableName, type TenantStore} from '@torit/domain';

/** Rows by id for each table. A stored row is replaced and never mutated. */
export type MemoryTables = {[Name in TableName]: Map<string, Row<Name>>};

export function createMemoryTables(): MemoryTables {
  return Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, new Map()])) as MemoryTables;
}

export function createMemoryTenantStore(tables: MemoryTables = createMemoryTables()): TenantStore {
  return {
    async getRow(tableName, rowId) {
      return tables[tableName].get(rowId) ?? null;
    },
    async findRows(tableName, columnName, value) {
      return [...tables[tableName].values()].filter(row => row[columnName] === value);
    },
    async hasRow(tableName, columnName, value) {
      return [...tables[tableName].values()].some(row => row[columnName] === value);
    },
    async insertRows(tableName, rows) {
      for (const row of rows) {
        if (tables[tableName].has(row.id)) {
          throw new Error(`${tableName} already has a row with id ${row.id}`);
        }
        tables[tableName].set(row.id, row);
      }
    },
    async updateRow(tableName, rowId, changes) {
      const row = tables[tableName].get(rowId);
      if (row) {
        tables[tableName].set(rowId, {...row, ...changes});
      }
    },
  };
}
