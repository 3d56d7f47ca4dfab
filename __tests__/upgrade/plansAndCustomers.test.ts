import {getCustomerDetail} from '../../src/services/customerDetail.service';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';
import {setUpUpgradedShop} from '../support/releasedServer';

const {rafi, rafiq, salma} = RELEASED_IDS.customers;
const shop = setUpUpgradedShop();

describe.each([
  ['before the first sync', () => openReleasedDevice('ownerDevice')],
  ['after the first sync', () => shop.cashierDevice],
])('%s', (_description, getDevice) => {
  let device;

  beforeAll(async () => {
    device = await getDevice();
  });

  test.each([
    // Five collections of 6,300: one is queued, and two were recorded for the third instalment.
    ['emi', {isCancelled: false, balanceMinor: 6_300_00, nextDueDate: '2027-07-04'}],
    ['queuedEmi', {isCancelled: false, balanceMinor: 18_000_00, nextDueDate: '2027-02-07'}],
    ['returnedEmi', {isCancelled: true, balanceMinor: 0, nextDueDate: null}],
    ['voidedEmi', {isCancelled: true, balanceMinor: 0, nextDueDate: null}],
  ])('has the plan of the sale %s', async (saleName, expected) => {
    const plans = await device.listRows('emiPlans');

    expect(plans.find(plan => plan.saleId === RELEASED_IDS.sales[saleName])).toMatchObject({
      ...expected,
      planType: 'emi',
    });
  });

  test('has a customer’s balance', async () => {
    expect(await getCustomerDetail(device.session.database.orm, salma)).toMatchObject({
      balanceMinor: 6_300_00,
    });
  });

  test('merges the newer of two customers with one phone into the older', async () => {
    const {customer} = await getCustomerDetail(device.session.database.orm, rafiq);

    expect(customer).toMatchObject({id: rafi, name: 'Rafi Traders', address: 'Pallabi, Dhaka'});
  });

  test('moves the merged customer’s sale and keeps its printed name', async () => {
    const sales = await device.listRows('sales');

    expect(sales.filter(sale => sale.customerName === 'Rafiq Islam')).toMatchObject([
      {customerId: rafi},
    ]);
  });
});
