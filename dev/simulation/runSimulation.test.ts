import type {Store} from '../../server/src/store/store';
import {runSimulation} from './runSimulation';
import {startServerCluster} from './servers';

const SEED_WITH_RESENT_SALE = 3;

let cluster;

afterEach(() => cluster.close());

/** Returns a function that makes a store insert `mapRows(rows)` into `faultyTableName`. */
function corruptInserts(faultyTableName, mapRows) {
  return (store: Store): Store => ({
    ...store,
    runQueuedTransaction: (businessId, callback) =>
      store.runQueuedTransaction(businessId, transaction =>
        callback({
          ...transaction,
          insertRows: (tableName, rows) =>
            transaction.insertRows(tableName, tableName === faultyTableName ? mapRows(rows) : rows),
        }),
      ),
  });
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
  cluster = await startServerCluster(corruptInserts('operationResults', () => []));

  const {violations} = await runSimulation(cluster, SEED_WITH_RESENT_SALE);

  expect(violations).toContainEqual(expect.stringMatching(/^sale.create .* already_exists$/));
});

test.each([
  ['loses refunds', rows => rows.filter(row => row.paymentType !== 'refund')],
  [
    'dates payouts wrongly',
    rows => rows.map(row => (row.amountMinor < 0 ? {...row, paymentDate: '2027-06-29'} : row)),
  ],
])('fails when the ledger %s', async (_description, mapRows) => {
  cluster = await startServerCluster(corruptInserts('payments', mapRows));

  const {violations} = await runSimulation(cluster, 1);

  expect(violations).toContainEqual(
    expect.stringMatching(/ out of branch .* but the devices moved -\d+$/),
  );
});

test('fails when plans are stored under the wrong customer', async () => {
  const replaceCustomer = rows => rows.map(row => ({...row, customerId: row.saleId}));
  cluster = await startServerCluster(corruptInserts('emiPlans', replaceCustomer));

  const {violations} = await runSimulation(cluster, 1);

  expect(violations).toContainEqual(expect.stringMatching(/^phone \d+ has balanceMinor /));
});

test('fails when a recovery replays nothing', async () => {
  cluster = await startServerCluster(store => ({
    ...store,
    runQueuedTransaction: (businessId, callback) =>
      store.runQueuedTransaction(businessId, transaction =>
        callback({...transaction, listRecoveredEntries: async () => []}),
      ),
  }));

  const {violations} = await runSimulation(cluster, 2);

  expect(violations).toContainEqual(
    expect.stringMatching(/^sale.create .* is not in the journal$/),
  );
});
