import {setUpShop} from '../../__tests__/support/fakeShop';
import {collectAmount, sellWithDue} from '../../dev/devices';
import {buildCustomer} from '../../dev/fixtures';
import {listCustomerCollections} from './collection.service';
import {listEmiPlans, sumBalances} from './emiPlan.service';
import {FIRST_PAGE} from './pagination';
import {listProviderPayments} from './reconciliation.service';

const CUSTOMER = buildCustomer();

let orm;
let saleIds;

// One bKash payment settles the first two of five dues of 100.00.
beforeAll(async () => {
  const {device} = await setUpShop();
  orm = device.session.database.orm;
  await device.commitOperation('customer.create', CUSTOMER);
  saleIds = [];
  for (const dueDate of [null, null, null, '2027-03-01', '2027-02-01']) {
    device.clock.advanceTime(1_000);
    saleIds.push(await sellWithDue(device, CUSTOMER, 100_00, {dueDate}));
  }
  await collectAmount(device, saleIds, 200_00, {method: 'walletA', trxId: 'BK7A2C9D1E'});
});

test('pages through the open plans by date and then the closed ones, newest first', async () => {
  const pages = await Promise.all(
    [0, 2, 4].map(offset => listEmiPlans(orm, '', {offset, limit: 2})),
  );

  expect(pages.map(plans => plans.map(plan => saleIds.indexOf(plan.saleId)))).toEqual([
    [4, 3],
    [2, 1],
    [0],
  ]);
});

test('sums what is owed to the shop', async () => {
  expect(await sumBalances(orm)).toBe(300_00);
});

test('lists a collection that paid two plans once for its customer', async () => {
  expect(await listCustomerCollections(orm, CUSTOMER.id, FIRST_PAGE)).toMatchObject([
    {amountMinor: 200_00, totalMinor: 200_00, reversedMinor: 0},
  ]);
});

test('reconciles a collection that paid two plans as one transaction', async () => {
  expect(await listProviderPayments(orm, {provider: 'walletA', month: '2027-01'})).toMatchObject([
    {
      trxId: 'BK7A2C9D1E',
      amountMinor: 200_00,
      paymentIds: [expect.any(String), expect.any(String)],
    },
  ]);
});
