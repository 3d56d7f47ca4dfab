import type {Row, TableName} from '@torit/domain';
import type {Orm} from './shopDatabase';
import {deleteRows, insertRows} from './tableRows';

/** Stores the server's version of `rows`. */
export async function replaceRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  rows: Row<Name>[],
): Promise<void> {
  const rowIds = rows.map(row => row.id);
  await deleteRows(orm, tableName, rowIds);
  await insertRows(orm, tableName, rows);
}
