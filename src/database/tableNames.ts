import {getTableName} from 'drizzle-orm';
import * as schema from './schema';

export type DeviceTableName = keyof typeof schema;

export const DEVICE_TABLE_NAMES = Object.keys(schema) as DeviceTableName[];

const TABLE_NAME_BY_SQL_NAME = new Map<string, DeviceTableName>(
  DEVICE_TABLE_NAMES.map(tableName => [getTableName(schema[tableName]), tableName]),
);

const WRITE_STATEMENT_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

/** Returns the table that `sql` writes to, or null if it is not a write. */
export function findWrittenTable(sql: string): DeviceTableName | null {
  const sqlName = WRITE_STATEMENT_PATTERN.exec(sql)?.[1] ?? '';
  return TABLE_NAME_BY_SQL_NAME.get(sqlName) ?? null;
}
