import type {Row, TableName, TenantStore} from '@torit/domain';
import {eq} from 'drizzle-orm';
import type {Orm} from './shopDatabase';
import {getSyncedColumn, getSyncedTable} from './syncedTables';

async function selectRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  columnName: PropertyKey,
  value: string,
): Promise<Row<Name>[]> {
  const rows: unknown[] = await orm
    .select()
    .from(getSyncedTable(tableName))
    .where(eq(getSyncedColumn(tableName, columnName), value));
  return rows as Row<Name>[];
}

export function createSqliteTenantStore(orm: Orm): TenantStore {
  return {
    async getRow(tableName, rowId) {
      const [row] = await selectRows(orm, tableName, 'id', rowId);
      return row ?? null;
    },
    findRows(tableName, columnName, value) {
      return selectRows(orm, tableName, columnName, value);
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
