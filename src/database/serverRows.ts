import type {Row, TableName} from '@torit/domain';
import {getTableColumns, inArray, sql} from 'drizzle-orm';
import type {Orm} from './shopDatabase';
import {getSyncedTable} from './syncedTables';

/**
 * Stores the server's version of `rows`. They are bound as one JSON parameter that SQLite unpacks,
 * which avoids the parameter limit and per-value work in JavaScript. `jsonb_each` parses each row
 * once, where `json_each` would serialize and parse it again for every column.
 */
export async function replaceRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  rows: Row<Name>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const table = getSyncedTable(tableName);
  const fieldValues = sql.raw(
    Object.keys(getTableColumns(table))
      .map(fieldName => `value ->> '${fieldName}'`)
      .join(', '),
  );
  await deleteRows(
    orm,
    tableName,
    rows.map(row => row.id),
  );
  await orm
    .insert(table)
    .select(sql`select ${fieldValues} from jsonb_each(${JSON.stringify(rows)})`);
}

export async function deleteRows(orm: Orm, tableName: TableName, rowIds: string[]): Promise<void> {
  if (rowIds.length > 0) {
    const table = getSyncedTable(tableName);
    await orm
      .delete(table)
      .where(inArray(table.id, sql`(select value from json_each(${JSON.stringify(rowIds)}))`));
  }
}
