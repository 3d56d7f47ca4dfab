import {is, sql, SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';

/** SQLite's booleans are 1 and 0, which would be numbers in JSON. */
export function selectJsonBoolean(value: SQLiteColumn | SQL): SQL {
  return sql`json(case ${value} when 1 then 'true' when 0 then 'false' end)`;
}

function selectJsonValue(column: SQLiteColumn): SQL {
  switch (column.dataType) {
    case 'json':
      return sql`json(${column})`;
    case 'boolean':
      return selectJsonBoolean(column);
    default:
      return sql`${column}`;
  }
}

/**
 * Returns the SQL of one JSON object with the keys of `fields`. For thousands of rows, `JSON.parse`
 * is several times faster than Drizzle's row mapping without a JIT.
 */
export function selectJsonObject(fields: Record<string, SQLiteColumn | SQL>): SQL<string> {
  const members = Object.entries(fields).map(
    ([key, field]) => sql`${key}, ${is(field, SQL) ? field : selectJsonValue(field)}`,
  );
  return sql`json_object(${sql.join(members, sql`, `)})`;
}
