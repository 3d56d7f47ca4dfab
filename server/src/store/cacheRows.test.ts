import {createMemoryTenantStore} from '../../../dev/fakeServer/memoryTenantStore';
import {buildCustomer} from '../../../dev/fixtures';
import {cacheRows} from './cacheRows';

const CUSTOMER = {...buildCustomer(), mergedIntoId: null};

let store;
let transaction;

beforeEach(async () => {
  store = createMemoryTenantStore();
  jest.spyOn(store, 'getRow');
  transaction = cacheRows(store);
  await transaction.getRow('customers', CUSTOMER.id);
});

test('looks up a missing row once', async () => {
  await transaction.getRow('customers', CUSTOMER.id);

  expect(store.getRow).toHaveBeenCalledTimes(1);
});

test('omits a missing row from getRows', async () => {
  expect(await transaction.getRows('customers', [CUSTOMER.id])).toEqual([]);
});

test('returns a row that was inserted after a lookup missed it', async () => {
  await transaction.insertRows('customers', [CUSTOMER]);

  expect(await transaction.getRow('customers', CUSTOMER.id)).toEqual(CUSTOMER);
});
