import {toSnakeCase} from 'drizzle-orm/casing';
import {
  createShopOnServer,
  populateShop,
  pushEveryType,
  setUpPostgresServer,
} from '../../../../../__tests__/support/server';

const {getServer, startInstance, runSql} = setUpPostgresServer();

/** Returns `store` with each `findRows` and `hasRow` of a transaction reported to `onLookup`. */
function observeLookups(store, onLookup) {
  const observeMethod = method => (tableName, columnName, value) => {
    onLookup(tableName, columnName);
    return method(tableName, columnName, value);
  };
  return {
    ...store,
    runQueuedTransaction: (businessId, callback) =>
      store.runQueuedTransaction(businessId, transaction =>
        callback({
          ...transaction,
          findRows: observeMethod(transaction.findRows),
          hasRow: observeMethod(transaction.hasRow),
        }),
      ),
  };
}

test('has an index for each column by which an operation looks up rows', async () => {
  const expectedNames = new Set();
  const store = observeLookups(getServer().store, (tableName, columnName) => {
    const suffix = columnName === 'id' ? 'pkey' : `${toSnakeCase(columnName)}_idx`;
    expectedNames.add(`${toSnakeCase(tableName)}_${suffix}`);
  });
  const owner = await createShopOnServer(await startInstance({store}));

  await pushEveryType(owner, (await populateShop(owner)).payloadsByType);

  const indexes = await runSql("select indexname from pg_indexes where schemaname = 'public'");
  expect(expectedNames).toContain('sale_lines_sale_id_idx');
  expect(indexes.map(index => index.indexname)).toEqual(expect.arrayContaining([...expectedNames]));
});
