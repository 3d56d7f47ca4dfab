import type {RowKey} from '@torit/domain';
import type {VersionStore} from '../store/store';

/** Gives each distinct key its own next business version. The caller holds the business lock. */
export async function assignVersions(store: VersionStore, keys: RowKey[]): Promise<void> {
  const distinctKeys = new Map(keys.map(key => [`${key.tableName}/${key.rowId}`, key]));
  const latestVersion = await store.getLatestVersion();
  await store.upsertVersions(
    [...distinctKeys.values()].map((key, index) => ({...key, version: latestVersion + index + 1})),
  );
}
