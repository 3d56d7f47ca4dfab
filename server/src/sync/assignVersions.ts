import type {RowKey} from '@torit/domain';
import type {VersionStore} from '../store/store';
import {listDistinctKeys} from './rowKeys';

/**
 * Gives each of `keyGroups` the next business version. A group is the rows that one operation
 * wrote, which a pull delivers together. The caller holds the business lock.
 */
export async function assignVersions(store: VersionStore, ...keyGroups: RowKey[][]): Promise<void> {
  const latestVersion = await store.getLatestVersion();
  await store.insertVersions(
    keyGroups.flatMap((keys, groupIndex) =>
      listDistinctKeys(keys).map(key => ({...key, version: latestVersion + groupIndex + 1})),
    ),
  );
}
