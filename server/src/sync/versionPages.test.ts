import {deriveId} from '@torit/domain';
import {createShopOnServer, setUpPostgresServer} from '../../../__tests__/support/server';
import {createFakeServer} from '../../../dev/fakeServer';
import {assignVersions} from './assignVersions';
import {
  listChangedEntries,
  listHistoryEntries,
  listLinkedEntries,
  MAX_LINKED_ENTRY_COUNT,
} from './versionPages';

const NAMESPACE_ID = '00000000-0000-4000-8000-000000000000';

function buildKey(name, tableName = 'sales') {
  return {tableName, rowId: deriveId(NAMESPACE_ID, name)};
}

const [A, B, C, D] = ['A', 'B', 'C', 'D'].map(name => buildKey(name));
const STOCK = buildKey('stock', 'bulkStocks');

const {getServer} = setUpPostgresServer();
let memoryServer;

beforeAll(async () => {
  memoryServer = await createFakeServer();
});
afterAll(() => memoryServer.close());

describe.each([
  ['the memory store', () => memoryServer],
  ['the PostgreSQL store', getServer],
])('%s', (_storeName, getStoreServer) => {
  /** A new shop has version 1, so `keyGroups` get the versions from 2. */
  async function listVersions(keyGroups, listEntries) {
    const {business} = await createShopOnServer(getStoreServer());
    return getStoreServer().store.runTransaction(business.id, async store => {
      await assignVersions(store, ...keyGroups);
      return (await listEntries(store)).map(({version}) => version);
    });
  }

  /** Returns the versions of the entries that are linked to a page of the first group. */
  async function listLinkedVersions(keyGroups) {
    const versions = await listVersions(keyGroups, async store =>
      listLinkedEntries(store, await listChangedEntries(store, 1, 1), 2),
    );
    return versions.sort();
  }

  test.each([
    [1, [2, 2]],
    [2, [2, 2]],
    [3, [2, 2, 3, 3]],
    [9, [2, 2, 3, 3, 4]],
  ])('a page of changes with limit %i has the versions %j', async (limit, expectedVersions) => {
    const keyGroups = [[A, B], [A, C], [D]];

    expect(await listVersions(keyGroups, store => listChangedEntries(store, 1, limit))).toEqual(
      expectedVersions,
    );
  });

  test.each([
    [1, [3, 3]],
    [3, [3, 3, 2, 2]],
  ])('a page of history with limit %i has the versions %j', async (limit, expectedVersions) => {
    const keyGroups = [
      [A, B, C],
      [A, D],
    ];

    expect(await listVersions(keyGroups, store => listHistoryEntries(store, 3, limit))).toEqual(
      expectedVersions,
    );
  });

  test.each([
    ['no operation on other rows', [[A], [B]], []],
    ['no operation on the same id in another table', [[A], [buildKey('A', 'editTimes')]], []],
    [
      'no operation that shares only a running total',
      [
        [A, STOCK],
        [B, STOCK],
      ],
      [],
    ],
    ['each operation that rewrote its row', [[A], [A, B], [C], [A, D]], [3, 3, 5, 5]],
    ['a later operation on a linked row', [[A], [A, B], [B, C]], [3, 3, 4, 4]],
    ['an earlier operation on a linked row', [[A], [B, C], [A, B]], [3, 3, 4, 4]],
  ])('a page links %s', async (_description, keyGroups, expectedVersions) => {
    expect(await listLinkedVersions(keyGroups)).toEqual(expectedVersions);
  });

  test.each([
    [MAX_LINKED_ENTRY_COUNT, MAX_LINKED_ENTRY_COUNT],
    [MAX_LINKED_ENTRY_COUNT + 1, 0],
  ])('a page with %i linked entries includes %i', async (entryCount, expectedCount) => {
    const otherKeys = Array.from({length: entryCount - 1}, (_, index) => buildKey(`${index}`));

    expect(await listLinkedVersions([[A], [A, ...otherKeys]])).toHaveLength(expectedCount);
  });
});
