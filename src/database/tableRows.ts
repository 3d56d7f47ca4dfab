import type {Row, TableName} from '@torit/domain';
import {sql, type SQL} from 'drizzle-orm';
import type {Orm} from './shopDatabase';
import {getTableSql} from './tableSql';

/** Binds `values` as one JSON parameter, which avoids the parameter limit. */
export function matchValues(tableName: TableName, fieldName: PropertyKey, values: string[]): SQL {
  const column = getTableSql(tableName).columnByField[fieldName];
  return values.length === 1
    ? sql`${column} = ${values[0]}`
    : sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Returns the rows whose field `fieldName` equals one of `values`. */
export async function selectRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  fieldName: PropertyKey,
  values: string[],
): Promise<Row<Name>[]> {
  if (values.length === 0) {
    return [];
  }
  const {table, columns, convertToRow} = getTableSql(tableName);
  const condition = matchValues(tableName, fieldName, values);
  const rows = await orm.values(sql`select ${columns} from ${table} where ${condition}`);
  return rows.map(convertToRow);
}

/**
 * Binds `rows` as one JSON parameter that SQLite unpacks, which avoids the parameter limit and
 * per-value work in JavaScript. `jsonb_each` parses each row once, where `json_each` would serialize
 * and parse it again for every column.
 */
export async function insertRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  rows: Row<Name>[],
): Promise<void> {
  if (rows.length > 0) {
    const {table, columns, jsonValues} = getTableSql(tableName);
    const source = sql`select ${jsonValues} from jsonb_each(${JSON.stringify(rows)})`;
    await orm.run(sql`insert into ${table} (${columns}) ${source}`);
  }
}

export async function deleteRows(orm: Orm, tableName: TableName, rowIds: string[]): Promise<void> {
  if (rowIds.length > 0) {
    const {table} = getTableSql(tableName);
    await orm.run(sql`delete from ${table} where ${matchValues(tableName, 'id', rowIds)}`);
  }
}
