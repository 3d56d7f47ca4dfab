import {sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';

function selectJsonValue(column: SQLiteColumn): SQL {
  switch (column.dataType) {
    case 'json':
      return sql`json(${column})`;
    case 'boolean':
      return sql`json(case ${column} when 1 then 'true' when 0 then 'false' end)`;
    default:
      return sql`${column}`;
  }
}

/**
 * Returns the SQL of one JSON object with the keys of `columns`. For thousands of rows, `JSON.parse`
 * is several times faster than Drizzle's row mapping without a JIT.
 */
export function selectJsonObject(columns: Record<string, SQLiteColumn>): SQL<string> {
  const members = Object.entries(columns).map(
    ([key, column]) => sql`${key}, ${selectJsonValue(column)}`,
  );
  return sql`json_object(${sql.join(members, sql`, `)})`;
}
