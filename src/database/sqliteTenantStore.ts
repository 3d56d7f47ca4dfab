import type {Row, TableName, TenantStore} from '@torit/domain';
import {and, eq, gt, inArray, type SQL} from 'drizzle-orm';
import {stockMovements} from './schema';
import type {Orm} from './shopDatabase';
import {getSyncedColumn, getSyncedTable} from './syncedTables';

async function selectRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  condition: SQL,
): Promise<Row<Name>[]> {
  const rows: unknown[] = await orm.select().from(getSyncedTable(tableName)).where(condition);
  return rows as Row<Name>[];
}

export function createSqliteTenantStore(orm: Orm): TenantStore {
  return {
    async getRow(tableName, rowId) {
      const [row] = await selectRows(orm, tableName, eq(getSyncedTable(tableName).id, rowId));
      return row ?? null;
    },
    async getRows(tableName, rowIds) {
      return rowIds.length === 0
        ? []
        : selectRows(orm, tableName, inArray(getSyncedTable(tableName).id, rowIds));
    },
    findRows(tableName, columnName, value) {
      return selectRows(orm, tableName, eq(getSyncedColumn(tableName, columnName), value));
    },
    async hasRow(tableName, columnName, value) {
      const table = getSyncedTable(tableName);
      const rows = await orm
        .select({id: table.id})
        .from(table)
        .where(eq(getSyncedColumn(tableName, columnName), value))
        .limit(1);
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
    async insertRows(tableName, rows) {
      if (rows.length > 0) {
        await orm.insert(getSyncedTable(tableName)).values(rows);
      }
    },
    async updateRow(tableName, rowId, changes) {
      const table = getSyncedTable(tableName);
      await orm.update(table).set(changes).where(eq(table.id, rowId));
    },
  };
}
