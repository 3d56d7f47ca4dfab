import type {Row, TableName} from '@torit/domain';
import type {Orm} from './shopDatabase';
import {deleteRows, insertRows, selectRows} from './tableRows';

/** Ignores the fields of `serverRow` that this build does not store. */
function hasSameValues<Entity extends object>(storedRow: Entity, serverRow: Entity): boolean {
  const fieldNames = Object.keys(storedRow) as (keyof Entity)[];
  const serializeValues = (row: Entity): string =>
    JSON.stringify(fieldNames.map(fieldName => row[fieldName]));
  return serializeValues(storedRow) === serializeValues(serverRow);
}

/**
 * Stores the server's version of `rows`. A pull returns the device's own writes, mostly unchanged, and
 * writing those again would run every query of their tables again.
 */
export async function replaceRows<Name extends TableName>(
  orm: Orm,
  tableName: Name,
  rows: Row<Name>[],
): Promise<void> {
  const rowIds = rows.map(row => row.id);
  const storedRows = await selectRows(orm, tableName, 'id', rowIds);
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  const changedRows = rows.filter(row => {
    const storedRow = storedRowsById.get(row.id);
    return !storedRow || !hasSameValues(storedRow, row);
  });
  const outdatedIds = changedRows.map(row => row.id).filter(rowId => storedRowsById.has(rowId));
  await deleteRows(orm, tableName, outdatedIds);
  await insertRows(orm, tableName, changedRows);
}
