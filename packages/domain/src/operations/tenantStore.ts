import type {StockMovement} from '../entities/inventory';
import type {Row, RowKey, TableName} from '../entities/tables';
import {OperationRejectedError} from './outcome';

/** The names of the text columns of a table. */
export type TextColumnName<Name extends TableName> = {
  [ColumnName in keyof Row<Name>]: Row<Name>[ColumnName] extends string | null ? ColumnName : never;
}[keyof Row<Name>];

/** The rows of one business inside a transaction: SQLite on a device, PostgreSQL on the server. */
export interface TenantStore {
  getRow<Name extends TableName>(tableName: Name, rowId: string): Promise<Row<Name> | null>;
  /** Returns the rows of `rowIds` that exist, in no defined order. */
  getRows<Name extends TableName>(tableName: Name, rowIds: string[]): Promise<Row<Name>[]>;
  /** Returns the rows whose `columnName` equals `value`, in no defined order. */
  findRows<Name extends TableName>(
    tableName: Name,
    columnName: TextColumnName<Name>,
    value: string,
  ): Promise<Row<Name>[]>;
  /** Like `findRows`, in one query for distinct `values`. */
  findRowsByValues<Name extends TableName>(
    tableName: Name,
    columnName: TextColumnName<Name>,
    values: string[],
  ): Promise<Row<Name>[]>;
  /** Returns whether `findRows` would return a row, without reading every match. */
  hasRow<Name extends TableName>(
    tableName: Name,
    columnName: TextColumnName<Name>,
    value: string,
  ): Promise<boolean>;
  /** Returns the movements of a product in a branch after `createdAt`, in no defined order. */
  listLaterMovements(
    start: Pick<StockMovement, 'productId' | 'branchId' | 'createdAt'>,
  ): Promise<StockMovement[]>;
  /** Throws if an id exists. Does nothing when `rows` is empty. */
  insertRows<Name extends TableName>(tableName: Name, rows: Row<Name>[]): Promise<void>;
  /** `changes` has at least one field. Does nothing when `rowId` does not exist. */
  updateRow<Name extends TableName>(
    tableName: Name,
    rowId: string,
    changes: Partial<Row<Name>>,
  ): Promise<void>;
}

interface ChangeTrackingStore extends TenantStore {
  /** Returns the key of each row written through this store, once, in order of first write. */
  getChangedKeys(): RowKey[];
}

export function trackChanges(store: TenantStore): ChangeTrackingStore {
  const changedKeys = new Map<string, RowKey>();
  const recordChange = (tableName: TableName, rowId: string): void => {
    changedKeys.set(`${tableName}/${rowId}`, {tableName, rowId});
  };
  return {
    getRow: (tableName, rowId) => store.getRow(tableName, rowId),
    getRows: (tableName, rowIds) => store.getRows(tableName, rowIds),
    findRows: (tableName, columnName, value) => store.findRows(tableName, columnName, value),
    findRowsByValues: (tableName, columnName, values) =>
      store.findRowsByValues(tableName, columnName, values),
    hasRow: (tableName, columnName, value) => store.hasRow(tableName, columnName, value),
    listLaterMovements: start => store.listLaterMovements(start),
    insertRows(tableName, rows) {
      rows.forEach(row => recordChange(tableName, row.id));
      return store.insertRows(tableName, rows);
    },
    updateRow(tableName, rowId, changes) {
      recordChange(tableName, rowId);
      return store.updateRow(tableName, rowId, changes);
    },
    getChangedKeys: () => [...changedKeys.values()],
  };
}

/** Returns the rows of `rowIds` that exist, read in one query. */
export async function getRowsById<Name extends TableName>(
  store: TenantStore,
  tableName: Name,
  rowIds: string[],
): Promise<Map<string, Row<Name>>> {
  const rows = await store.getRows(tableName, rowIds);
  return new Map(rows.map(row => [row.id, row]));
}

/** Returns a row, or rejects the operation with `missing_reference`. */
export async function requireRow<Name extends TableName>(
  store: TenantStore,
  tableName: Name,
  rowId: string,
): Promise<Row<Name>> {
  const row = await store.getRow(tableName, rowId);
  if (!row) {
    throw new OperationRejectedError(
      'missing_reference',
      `${tableName} has no row with id ${rowId}`,
    );
  }
  return row;
}

/** Rejects the operation with `already_exists` if `rowId`, which comes from a payload, is taken. */
export async function assertNewRow(
  store: TenantStore,
  tableName: TableName,
  rowId: string,
): Promise<void> {
  if (await store.getRow(tableName, rowId)) {
    throw new OperationRejectedError('already_exists', `${tableName} has a row with id ${rowId}`);
  }
}

/** Inserts a row whose id comes from a payload, or rejects the operation with `already_exists`. */
export async function insertNewRow<Name extends TableName>(
  store: TenantStore,
  tableName: Name,
  row: Row<Name>,
): Promise<void> {
  await assertNewRow(store, tableName, row.id);
  await store.insertRows(tableName, [row]);
}
