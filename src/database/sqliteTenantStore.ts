import type {TenantStore} from '@torit/domain';
import {and, eq, gt, sql} from 'drizzle-orm';
import {stockMovements} from './schema';
import type {Orm} from './shopDatabase';
import {getSyncedTable} from './syncedTables';
import {insertRows, matchValues, selectRows} from './tableRows';
import {getTableSql} from './tableSql';

export function createSqliteTenantStore(orm: Orm): TenantStore {
  return {
    async getRow(tableName, rowId) {
      const [row] = await selectRows(orm, tableName, 'id', [rowId]);
      return row ?? null;
    },
    getRows: (tableName, rowIds) => selectRows(orm, tableName, 'id', rowIds),
    findRows: (tableName, columnName, value) => selectRows(orm, tableName, columnName, [value]),
    findRowsByValues: (tableName, columnName, values) =>
      selectRows(orm, tableName, columnName, values),
    async hasRow(tableName, columnName, value) {
      const {table} = getTableSql(tableName);
      const condition = matchValues(tableName, columnName, [value]);
      const rows = await orm.values(sql`select 1 from ${table} where ${condition} limit 1`);
      return rows.length > 0;
    },
    listLaterMovements({productId, branchId, createdAt}) {
      return orm
        .select()
        .from(stockMovements)
        .where(
          and(
            eq(stockMovements.productId, productId),
            eq(stockMovements.branchId, branchId),
            gt(stockMovements.createdAt, createdAt),
          ),
        );
    },
    insertRows: (tableName, rows) => insertRows(orm, tableName, rows),
    async updateRow(tableName, rowId, changes) {
      const table = getSyncedTable(tableName);
      await orm.update(table).set(changes).where(eq(table.id, rowId));
    },
  };
}
