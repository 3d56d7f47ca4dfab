import {createShopOnServer, setUpPostgresServer} from '../../../__tests__/support/server';
import {describeTenantStoreContract} from '../../../__tests__/support/tenantStoreContract';
import {createFakeServer} from '../../../dev/fakeServer';
import {buildCustomer} from '../../../dev/fixtures';
import {cacheRows} from './cacheRows';

function buildCustomerRow(overrides = {}) {
  return {...buildCustomer(overrides), mergedIntoId: null};
}

const {getServer} = setUpPostgresServer();
let memoryServer;

beforeAll(async () => {
  memoryServer = await createFakeServer();
});
afterAll(() => memoryServer.close());

describe.each([
  ['the memory store', () => memoryServer, transaction => transaction],
  ['the PostgreSQL store', getServer, transaction => transaction],
  ['the PostgreSQL store with cacheRows', getServer, cacheRows],
])('%s', (storeName, getStoreServer, wrapTransaction) => {
  function runTransaction(businessId, callback) {
    return getStoreServer().store.runTransaction(businessId, transaction =>
      callback(wrapTransaction(transaction)),
    );
  }

  async function insertAndThrow(transaction, customer) {
    await transaction.insertRows('customers', [customer]);
    throw new Error('failed after the insert');
  }

  describeTenantStoreContract(storeName, runTransaction);

  test('rolls back a transaction that throws', async () => {
    const {business} = await createShopOnServer(getStoreServer());

    await runTransaction(business.id, transaction =>
      insertAndThrow(transaction, buildCustomerRow()),
    ).catch(() => {});

    expect(
      await runTransaction(business.id, transaction => transaction.listRows('customers')),
    ).toEqual([]);
  });

  test('rolls back only the writes of a savepoint that throws', async () => {
    const {business} = await createShopOnServer(getStoreServer());
    const [keptCustomer, discardedCustomer] = [buildCustomerRow(), buildCustomerRow()];

    const rows = await runTransaction(business.id, async transaction => {
      await transaction.insertRows('customers', [keptCustomer]);
      await transaction
        .runInSavepoint(() => insertAndThrow(transaction, discardedCustomer))
        .catch(() => {});
      return [
        await transaction.getRow('customers', keptCustomer.id),
        await transaction.getRow('customers', discardedCustomer.id),
      ];
    });

    expect(rows).toEqual([keptCustomer, null]);
  });

  test('lists the page of rows that follows afterId', async () => {
    const {business} = await createShopOnServer(getStoreServer());
    const formatId = name => `${name}0000000-0000-4000-8000-000000000000`;
    const customers = ['f', '1', 'a', '9'].map(name =>
      buildCustomerRow({id: formatId(name), name}),
    );

    const page = await runTransaction(business.id, async transaction => {
      await transaction.insertRows('customers', customers);
      return transaction.listRows('customers', {afterId: formatId('1'), limit: 2});
    });

    expect(page.map(customer => customer.name)).toEqual(['9', 'a']);
  });
});
