// Without a JIT, Drizzle takes longer to build a statement and to map its rows than SQLite takes to
// run it. The statements on whole rows of a synced table therefore use fragments that are built once.
import type {Row, TableName} from '@torit/domain';
import {getTableColumns, getTableName, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {getSyncedTable} from './syncedTables';

interface TableSql<Name extends TableName> {
  table: SQL;
  columnByField: Record<PropertyKey, SQL>;
  /** Every column, separated by commas. */
  columns: SQL;
  /** The value of each of `columns` in a JSON object named `value`. */
  jsonValues: SQL;
  /** Converts the `values` of `columns` to an entity. */
  convertToRow(values: unknown[]): Row<Name>;
}

function buildTableSql<Name extends TableName>(tableName: Name): TableSql<Name> {
  const table = getSyncedTable(tableName);
  const fields = Object.entries(getTableColumns(table)).map(([name, column]) => ({
    name,
    column,
    identifier: `"${toSnakeCase(column.name)}"`,
  }));
  return {
    table: sql.raw(`"${getTableName(table)}"`),
    columnByField: Object.fromEntries(fields.map(field => [field.name, sql.raw(field.identifier)])),
    columns: sql.raw(fields.map(field => field.identifier).join(', ')),
    jsonValues: sql.raw(fields.map(field => `value ->> '${field.name}'`).join(', ')),
    convertToRow(values) {
      const row: Record<string, unknown> = {};
      fields.forEach(({name, column}, index) => {
        row[name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
      });
      return row as unknown as Row<Name>;
    },
  };
}

const sqlByTableName: Partial<Record<TableName, unknown>> = {};

export function getTableSql<Name extends TableName>(tableName: Name): TableSql<Name> {
  sqlByTableName[tableName] ??= buildTableSql(tableName);
  return sqlByTableName[tableName] as TableSql<Name>;
}
