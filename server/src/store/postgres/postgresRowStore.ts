import {and, eq, gt, sql} from 'drizzle-orm';
import type {StoredRow, StoredTableName} from '../rows';
import type {RowStore} from '../store';
import type {Connection} from './connection';
import {
  createPlaceholders,
  createRowPlaceholders,
  getRowColumns,
  matchBusiness,
  matchColumn,
  matchLaterIds,
} from './rowQueries';
import {getTable} from './schema';
import {stockMovements} from './schema/inventoryTables';

/** Drizzle cannot infer the rows of a table chosen at run time. The schema checks their types. */
function castRows<Name extends StoredTableName>(rows: unknown[]): StoredRow<Name>[] {
  return rows as StoredRow<Name>[];
}

export function createPostgresRowStore(
  {database, executePrepared}: Connection,
  businessId: string,
): RowStore {
  const findRows: RowStore['findRows'] = async (tableName, columnName, value) => {
    const table = getTable(tableName);
    const rows = await executePrepared(
      `find/${tableName}/${String(columnName)}`,
      {businessId, value},
      () =>
        database
          .select(getRowColumns(table))
          .from(table)
          .where(matchColumn(table, String(columnName))),
    );
    return castRows(rows);
  };

  const findRowsByValues: RowStore['findRowsByValues'] = async (tableName, columnName, values) => {
    if (values.length === 0) {
      return [];
    }
    const table = getTable(tableName);
    const column = getRowColumns(table)[String(columnName)];
    const statementKey = `findAny/${tableName}/${String(columnName)}`;
    const rows = await executePrepared(statementKey, {businessId, values, limit: null}, () => {
      // A LIMIT, even a null one, forces one index lookup per value. With `= any(...)`, the planner
      // may scan the whole business.
      const row = database
        .select(getRowColumns(table))
        .from(table)
        .where(and(matchBusiness(table), eq(column, sql`requested_value`)))
        .limit(sql.placeholder('limit'))
        .as('row');
      const columns = Object.keys(getRowColumns(table)).map(name => [name, row[name]]);
      const arrayType = sql.raw(`${column.getSQLType()}[]`);
      return database
        .select(Object.fromEntries(columns))
        .from(sql`unnest(${sql.placeholder('values')}::${arrayType}) as requested_value`)
        .crossJoinLateral(row);
    });
    return castRows(rows);
  };

  return {
    findRows,
    findRowsByValues,

    async getRow(tableName, rowId) {
      const [row] = await findRows(tableName, 'id', rowId);
      return row ?? null;
    },

    getRows: (tableName, rowIds) => findRowsByValues(tableName, 'id', rowIds),

    async hasRow(tableName, columnName, value) {
      const table = getTable(tableName);
      const rows = await executePrepared(
        `has/${tableName}/${String(columnName)}`,
        {businessId, value},
        () =>
          database
            .select({id: table.id})
            .from(table)
            .where(matchColumn(table, String(columnName)))
            .limit(1),
      );
      return rows.length > 0;
    },

    async listLaterMovements(start) {
      const rows = await executePrepared('listLaterMovements', {...start, businessId}, () =>
        database
          .select(getRowColumns(stockMovements))
          .from(stockMovements)
          .where(
            and(
              matchBusiness(stockMovements),
              eq(stockMovements.productId, sql.placeholder('productId')),
              eq(stockMovements.branchId, sql.placeholder('branchId')),
              gt(stockMovements.createdAt, sql.placeholder('createdAt')),
            ),
          ),
      );
      return castRows<'stockMovements'>(rows);
    },

    async listRows(tableName, page) {
      const table = getTable(tableName);
      // PostgreSQL treats LIMIT NULL as no limit.
      const {afterId = null, limit = null} = page ?? {};
      const statementKey = `list/${tableName}/${afterId === null ? 'first' : 'next'}`;
      const rows = await executePrepared(statementKey, {businessId, afterId, limit}, () =>
        database
          .select(getRowColumns(table))
          .from(table)
          .where(afterId === null ? matchBusiness(table) : matchLaterIds(table))
          .orderBy(table.id)
          .limit(sql.placeholder('limit')),
      );
      return castRows(rows);
    },

    async insertRows(tableName, rows) {
      if (rows.length === 0) {
        return;
      }
      const table = getTable(tableName);
      const values: Record<string, unknown> = {businessId};
      for (const [rowIndex, row] of rows.entries()) {
        for (const [columnName, value] of Object.entries(row)) {
          values[`${columnName}/${rowIndex}`] = value;
        }
      }
      await executePrepared(`insert/${tableName}/${rows.length}`, values, () =>
        database
          .insert(table)
          .values(rows.map((_row, rowIndex) => createRowPlaceholders(table, `/${rowIndex}`))),
      );
    },

    async upsertRow(tableName, row) {
      const table = getTable(tableName);
      await executePrepared(`upsert/${tableName}`, {...row, businessId}, () =>
        database
          .insert(table)
          .values(createRowPlaceholders(table))
          .onConflictDoUpdate({
            target: [table.businessId, table.id],
            set: createRowPlaceholders(table),
          }),
      );
    },

    async updateRow(tableName, rowId, changes) {
      const table = getTable(tableName);
      const columnNames = Object.keys(changes);
      await executePrepared(
        `update/${tableName}/${columnNames.join()}`,
        {...changes, businessId, value: rowId},
        () =>
          database
            .update(table)
            .set(createPlaceholders(columnNames))
            .where(matchColumn(table, 'id')),
      );
    },

    async deleteRow(tableName, rowId) {
      const table = getTable(tableName);
      await executePrepared(`delete/${tableName}`, {businessId, value: rowId}, () =>
        database.delete(table).where(matchColumn(table, 'id')),
      );
    },
  };
}
