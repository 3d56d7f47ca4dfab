import type {Row, TableName} from '@torit/domain';
import {getTableColumns} from 'drizzle-orm';
import type {SQLiteColumn, SQLiteTable} from 'drizzle-orm/sqlite-core';
import * as schema from './schema';

type SyncedTable = SQLiteTable & {id: SQLiteColumn};

// The annotation fails the type check when a table's columns do not match its entity.
const SYNCED_TABLES: {[Name in TableName]: SyncedTable & {$inferSelect: Row<Name>}} = schema;

export function getSyncedTable(tableName: TableName): SyncedTable {
  return SYNCED_TABLES[tableName];
}

export function getSyncedColumn(tableName: TableName, columnName: PropertyKey): SQLiteColumn {
  return getTableColumns(getSyncedTable(tableName))[String(columnName)];
}
