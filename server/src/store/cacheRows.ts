import type {StoredRow, StoredTableName} from './rows';
import type {TenantTransaction} from './store';

/**
 * Returns `transaction` with a write-through cache for lookups by id, because the operations of
 * a push read the same products, branch and counter. The caller holds the business lock and makes
 * every write through the result, so a cached row cannot become stale.
 */
export function cacheRows(transaction: TenantTransaction): TenantTransaction {
  const cachesByTableName = new Map<StoredTableName, Map<string, unknown>>();

  /** A null value records that the row does not exist. */
  function getCache<Name extends StoredTableName>(
    tableName: Name,
  ): Map<string, StoredRow<Name> | null> {
    const cache = cachesByTableName.get(tableName) ?? new Map();
    cachesByTableName.set(tableName, cache);
    return cache;
  }

  const getRow: TenantTransaction['getRow'] = async (tableName, rowId) => {
    const cache = getCache(tableName);
    if (!cache.has(rowId)) {
      cache.set(rowId, await transaction.getRow(tableName, rowId));
    }
    return cache.get(rowId) ?? null;
  };

  return {
    ...transaction,
    getRow,
    async getRows(tableName, rowIds) {
      const cache = getCache(tableName);
      const cachedRows = rowIds.map(rowId => cache.get(rowId) ?? null).filter(row => row !== null);
      const missingIds = rowIds.filter(rowId => !cache.has(rowId));
      const rows = missingIds.length === 0 ? [] : await transaction.getRows(tableName, missingIds);
      rows.forEach(row => cache.set(row.id, row));
      return [...cachedRows, ...rows];
    },
    async hasRow(tableName, columnName, value) {
      return columnName === 'id'
        ? (await getRow(tableName, value)) !== null
        : transaction.hasRow(tableName, columnName, value);
    },
    async insertRows(tableName, rows) {
      await transaction.insertRows(tableName, rows);
      rows.forEach(row => getCache(tableName).set(row.id, row));
    },
    async upsertRow(tableName, row) {
      await transaction.upsertRow(tableName, row);
      getCache(tableName).set(row.id, row);
    },
    async updateRow(tableName, rowId, changes) {
      await transaction.updateRow(tableName, rowId, changes);
      const row = getCache(tableName).get(rowId);
      if (row) {
        getCache(tableName).set(rowId, {...row, ...changes});
      }
    },
    async deleteRow(tableName, rowId) {
      await transaction.deleteRow(tableName, rowId);
      getCache(tableName).delete(rowId);
    },
    async runInSavepoint(callback) {
      try {
        return await transaction.runInSavepoint(callback);
      } catch (error) {
        cachesByTableName.clear();
        throw error;
      }
    },
  };
}
