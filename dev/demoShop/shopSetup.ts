import type {CatalogItem, Customer, Membership, Operation} from '@torit/domain';
import {buildCustomer, type RandomGenerator} from '../fixtures';
import {getShopTime, planAtMirpur, type PlanContext, type PlannedOperation} from './plan';
import {readDemoProducts} from './products';

/** Earlier than the oldest sale, whose 12-month warranty has expired. */
export const OPENING_DAYS_AGO = 420;

const CUSTOMERS: Partial<Customer>[] = [
  {name: 'Rafi Traders', phone: '01700000101', address: 'Kazipara, Dhaka', bin: '0009876540202'},
  {name: 'Shirin Sultana', phone: '01800000102', address: 'Road 5, Pallabi, Dhaka'},
  {name: 'মোঃ আব্দুল করিম', phone: '01900000103', address: 'শেওড়াপাড়া, মিরপুর, ঢাকা'},
  {name: 'Mehedi Hasan', phone: '01600000104', address: 'Sector 11, Uttara, Dhaka'},
  {name: 'নুসরাত জাহান', phone: '01500000105', address: 'রূপনগর, ঢাকা'},
  {name: 'Anik Saha', phone: '01300000106', address: 'Agargaon, Dhaka'},
  {name: 'Shapla Coaching Centre', phone: '01700000107', address: 'Mirpur 2, Dhaka'},
  {name: 'Tahmina Begum', phone: '01400000108'},
  {name: 'জসিম উদ্দিন', phone: null},
];

export const EMI_TENURES = {
  3: {months: 3, markupPct: 0},
  6: {months: 6, markupPct: 0},
  9: {months: 9, markupPct: 7.5},
  12: {months: 12, markupPct: 10},
};

export function createPlanContext(
  {business, branches: [firstBranch]}: Membership,
  catalogItems: CatalogItem[],
  random: RandomGenerator,
  currentTime: Date,
): PlanContext {
  const uttaraBranch = {
    id: random.generateId(),
    name: 'Uttara',
    code: 'BR2',
    address: 'Shop 22, Sector 7, Uttara, Dhaka 1230',
    walletQrPayload: 'https://example.com/bkash/nodi-gadgets-uttara',
    walletBQrPayload: 'https://example.com/nagad/nodi-gadgets-uttara',
    phone: '01700-000012',
  };
  return {
    businessId: business.id,
    currentTime,
    random,
    branchesByDevice: {
      mirpurCounter: firstBranch,
      uttaraCounter: uttaraBranch,
      ownerPhone: firstBranch,
    },
    products: readDemoProducts(random, catalogItems),
    customers: CUSTOMERS.map(fields => buildCustomer({id: random.generateId(), ...fields})),
  };
}

export function planShopSetup(context: PlanContext): PlannedOperation[] {
  const {branchesByDevice, customers, products} = context;
  const changes = {
    walletQrPayload: 'https://example.com/bkash/nodi-gadgets-mirpur',
    walletBQrPayload: 'https://example.com/nagad/nodi-gadgets-mirpur',
    phone: '01700-000011',
  };
  const operations: Operation[] = [
    {operationType: 'branch.update', payload: {id: branchesByDevice.mirpurCounter.id, changes}},
    {operationType: 'branch.create', payload: branchesByDevice.uttaraCounter},
    ...Object.values(EMI_TENURES).map((payload): Operation => ({
      operationType: 'emiTenure.save',
      payload,
    })),
    ...customers.map((payload): Operation => ({operationType: 'customer.create', payload})),
    ...products.map(({product}): Operation => ({
      operationType: 'product.create',
      payload: product,
    })),
  ];
  const createdAt = getShopTime(context, OPENING_DAYS_AGO, 8);
  return operations.map(operation => planAtMirpur('owner', createdAt, operation));
}
