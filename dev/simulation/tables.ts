import {TABLE_NAMES, type Row, type TableName} from '@torit/domain';

export type Tables = {[Name in TableName]: Row<Name>[]};

/** A device, or a transaction of the server's store. */
interface RowSource {
  listRows(tableName: TableName): Promise<{id: string}[]>;
}

/** Returns every synced row in id order, so that two sources can be compared. */
export async function readTables(source: RowSource): Promise<Tables> {
  const entries = [];
  for (const tableName of TABLE_NAMES) {
    const rows = await source.listRows(tableName);
    entries.push([tableName, rows.toSorted((left, right) => left.id.localeCompare(right.id))]);
  }
  return Object.fromEntries(entries);
}
