import type {RowKey} from '@torit/domain';

export function formatKey({tableName, rowId}: RowKey): string {
  return `${tableName}/${rowId}`;
}

export function listDistinctKeys(keys: RowKey[]): RowKey[] {
  return [...new Map(keys.map(key => [formatKey(key), key])).values()];
}
