// Selects the rows of a page so that it ends between operations. An operation has one version.
import type {TableName} from '@torit/domain';
import type {RowVersion, VersionStore} from '../store/store';
import {listDistinctKeys} from './rowKeys';

export const MAX_LINKED_ENTRY_COUNT = 10_000;

/** A running total is valid without the rows that it sums, and would link most operations. */
const TOTAL_TABLE_NAMES: readonly TableName[] = ['bulkStocks', 'deliveryTotals'];

/** `entries` are ordered by version, and `limit` may have truncated those of the last version. */
async function completeLastVersion(
  entries: RowVersion[],
  limit: number,
  listVersionEntries: (version: number) => Promise<RowVersion[]>,
): Promise<RowVersion[]> {
  if (entries.length < limit) {
    return entries;
  }
  const lastVersion = entries[limit - 1].version;
  return [
    ...entries.filter(({version}) => version !== lastVersion),
    ...(await listVersionEntries(lastVersion)),
  ];
}

/** Returns whole versions above `afterVersion`, oldest first, until they have `limit` entries. */
export async function listChangedEntries(
  store: VersionStore,
  afterVersion: number,
  limit: number,
): Promise<RowVersion[]> {
  return completeLastVersion(await store.listVersions(afterVersion, limit), limit, version =>
    store.findEntriesByVersions([version], null),
  );
}

/** Like `listChangedEntries`, from `maxVersion` down, with only the latest entry of each row. */
export async function listHistoryEntries(
  store: VersionStore,
  maxVersion: number,
  limit: number,
): Promise<RowVersion[]> {
  return completeLastVersion(
    await store.listEarlierVersions(0, maxVersion, limit),
    limit,
    version => store.listEarlierVersions(version, version, null),
  );
}

/**
 * A pull sends a row in its current state, which includes each later operation that rewrote it.
 * Returns the entries of those operations above `cursor`, and transitively of the operations that
 * share a row with them. Returns none if they exceed `MAX_LINKED_ENTRY_COUNT`.
 */
export async function listLinkedEntries(
  store: VersionStore,
  pageEntries: RowVersion[],
  cursor: number,
): Promise<RowVersion[]> {
  const limit = MAX_LINKED_ENTRY_COUNT + 1;
  const linkedEntries: RowVersion[] = [];
  const linkedVersions = new Set<number>();
  let newEntries = pageEntries;
  while (newEntries.length > 0 && linkedEntries.length < limit) {
    const keys = newEntries.filter(({tableName}) => !TOTAL_TABLE_NAMES.includes(tableName));
    const laterEntries = await store.findEntriesByKeys(listDistinctKeys(keys), cursor, limit);
    const newVersions = new Set(
      laterEntries.map(({version}) => version).filter(version => !linkedVersions.has(version)),
    );
    newVersions.forEach(version => linkedVersions.add(version));
    newEntries = await store.findEntriesByVersions([...newVersions], limit);
    linkedEntries.push(...newEntries);
  }
  return linkedEntries.length < limit ? linkedEntries : [];
}
