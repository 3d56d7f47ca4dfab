import type {Row, TableName, TenantStore} from '@torit/domain';
import {and, eq, gt, inArray, sql, type SQL} from 'drizzle-orm';
import {getPreparedQuery} from './preparedQueries';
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

async function selectRowsByColumn<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  columnName: PropertyKey,
  value: string,
): Promise<Row<Name>[]> {
  const query = getPreparedQuery(orm, `${tableName}.${String(columnName)}`, () =>
    orm
      .select()
      .from(getSyncedTable(tableName))
      .where(eq(getSyncedColumn(tableName, columnName), sql.placeholder('value')))
      .prepare(),
  );
  const rows: unknown[] = await query.all({value});
  return rows as Row<Name>[];
}

export function createSqliteTenantStore(orm: Orm): TenantStore {
  return {
    async getRow(tableName, rowId) {
      const [row] = await selectRowsByColumn(orm, tableName, 'id', rowId);
      return row ?? null;
    },
    async getRows(tableName, rowIds) {
      return rowIds.length === 0
        ? []
        : selectRows(orm, tableName, inArray(getSyncedTable(tableName).id, rowIds));
    },
    findRows(tableName, columnName, value) {
      return selectRowsByColumn(orm, tableName, columnName, value);
    },
    async findRowsByValues(tableName, columnName, values) {
      return values.length === 0
        ? []
        : selectRows(orm, tableName, inArray(getSyncedColumn(tableName, columnName), values));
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
