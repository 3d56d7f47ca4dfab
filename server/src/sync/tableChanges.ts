import {
  getBlankFields,
  TABLE_NAMES,
  type EmiPlan,
  type FieldGroup,
  type Row,
  type RowKey,
  type TableChanges,
  type TableName,
} from '@torit/domain';
import type {RowStore} from '../store/store';

export function createTableChanges<Name extends TableName>(
  tableName: Name,
  rows: Row<Name>[],
): TableChanges<Name> {
  return {tableName, rows, deletedIds: []};
}

/** Returns the rows of `keys`, and a tombstone for each key without a row. */
export async function readKeyChanges(store: RowStore, keys: RowKey[]): Promise<TableChanges[]> {
  const changes: TableChanges[] = [];
  for (const tableName of TABLE_NAMES) {
    const rowIds = keys.filter(key => key.tableName === tableName).map(key => key.rowId);
    if (rowIds.length > 0) {
      const rows = await store.getRows(tableName, rowIds);
      const existingIds = new Set(rows.map(row => row.id));
      changes.push({tableName, rows, deletedIds: rowIds.filter(rowId => !existingIds.has(rowId))});
    }
  }
  return changes;
}

/** Returns the rows from which a device shows `plans` and computes their balances. */
export async function readPlanDetails(store: RowStore, plans: EmiPlan[]): Promise<TableChanges[]> {
  const sales = createTableChanges('sales', []);
  const saleLines = createTableChanges('saleLines', []);
  const instalments = createTableChanges('instalments', []);
  const payments = createTableChanges('payments', []);
  for (const {id, saleId} of plans) {
    sales.rows.push(...(await store.findRows('sales', 'id', saleId)));
    saleLines.rows.push(...(await store.findRows('saleLines', 'saleId', saleId)));
    instalments.rows.push(...(await store.findRows('instalments', 'emiPlanId', id)));
    payments.rows.push(...(await store.findRows('payments', 'saleId', saleId)));
  }
  return [sales, saleLines, instalments, payments];
}

export function withholdFields(changes: TableChanges, fieldGroups: FieldGroup[]): TableChanges {
  const blankFields = getBlankFields(changes.tableName, fieldGroups);
  return {...changes, rows: changes.rows.map(row => ({...row, ...blankFields}) as typeof row)};
}
