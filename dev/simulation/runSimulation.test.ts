import type {Store} from '../../server/src/store/store';
import {runSimulation} from './runSimulation';
import {startServerCluster} from './servers';

let cluster;

afterEach(() => cluster.close());

/** Returns a store that keeps no operation result, so the server executes a resent operation again. */
function disableDeduplication(store: Store): Store {
  return {
    ...store,
    runTransaction: (businessId, callback) =>
      store.runTransaction(businessId, transaction =>
        callback({
          ...transaction,
          insertRows: (tableName, rows) =>
            transaction.insertRows(tableName, tableName === 'operationResults' ? [] : rows),
        }),
      ),
  };
}

test.each([1, 2, 3])('seed %i violates no invariant', async seed => {
  cluster = await startServerCluster();

  const {violations} = await runSimulation(cluster, seed);

  expect(violations).toEqual([]);
});

test('a seed reproduces its run', async () => {
  cluster = await startServerCluster();

  const reports = await Promise.all([runSimulation(cluster, 4), runSimulation(cluster, 4)]);

  expect(reports[1].events).toEqual(reports[0].events);
});

test('fails when deduplication is disabled', async () => {
  cluster = await startServerCluster(disableDeduplication);

  const {violations} = await runSimulation(cluster, 1);

  expect(violations).toContainEqual(expect.stringMatching(/^sale.create .* already_exists$/));
});
