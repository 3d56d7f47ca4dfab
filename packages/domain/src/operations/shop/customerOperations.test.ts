import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildCustomer, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {findCurrentCustomer} from './customerMerge';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

test('customer.create stores the normalized phone', async () => {
  const customer = buildCustomer({phone: '+880 1812-345678'});

  await shop.runOperation('customer.create', customer);

  expect(await shop.store.getRow('customers', customer.id)).toMatchObject({phone: '01812345678'});
});

test('customer.create rejects an id that exists', async () => {
  await expect(shop.runOperation('customer.create', shop.customer)).rejects.toThrow(
    'already_exists',
  );
});

test('customer.update clears one field and keeps the others', async () => {
  const {id} = shop.customer;

  await shop.runOperation('customer.update', {id, changes: {phone: null}});

  expect(await shop.store.getRow('customers', id)).toEqual({
    ...shop.customer,
    phone: null,
    mergedIntoId: null,
  });
});

test('customer.update rejects an unknown customer', async () => {
  const payload = {id: generateId(), changes: {name: 'Rafi'}};

  await expect(shop.runOperation('customer.update', payload)).rejects.toThrow('missing_reference');
});

test.each([
  ['02-9661234', '029661234'],
  ['+880 2-223361234', '02223361234'],
  ['০৩১-৬১২৩৪৫', '031612345'],
  ['09612-345678', '09612345678'],
])('customer.create accepts the landline %s', async (phone, expectedPhone) => {
  const customer = buildCustomer({phone});

  await shop.runOperation('customer.create', customer);

  expect(await shop.store.getRow('customers', customer.id)).toMatchObject({phone: expectedPhone});
});

test.each(['9661234', '0171234567'])('customer.create rejects the phone %s', async phone => {
  await expect(shop.runOperation('customer.create', buildCustomer({phone}))).rejects.toThrow(
    'invalid_customer_phone',
  );
});

describe('a customer who is added with a phone that exists', () => {
  const duplicate = buildCustomer({name: 'Rafiq Islam', address: 'Pallabi'});

  beforeEach(() => shop.runOperation('customer.create', duplicate));

  test('is merged into the first, who keeps their name and gains the address', async () => {
    expect(await findCurrentCustomer(shop.store, duplicate.id)).toMatchObject({
      ...shop.customer,
      address: 'Pallabi',
    });
  });

  test('passes a later sale on, with its printed name', async () => {
    const saleId = await shop.sellOnDue(100_00, {customer: duplicate});

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({
      customerId: shop.customer.id,
      customerName: 'Rafiq Islam',
      conflictReason: null,
    });
  });

  test('is separated again by a correction of the phone', async () => {
    await shop.runOperation('customer.update', {id: duplicate.id, changes: {phone: '01712345679'}});

    expect(await findCurrentCustomer(shop.store, duplicate.id)).toMatchObject({
      ...duplicate,
      phone: '01712345679',
    });
    expect(await findCurrentCustomer(shop.store, shop.customer.id)).toMatchObject({
      phone: '01712345678',
    });
  });

  test.each([
    ['sales', 'id'],
    ['emiPlans', 'saleId'],
  ])('takes only their own %s back when they are separated', async (tableName, saleIdField) => {
    const firstSaleId = await shop.sellOnDue(100_00, {customer: shop.customer});
    const secondSaleId = await shop.sellOnDue(200_00, {customer: duplicate});

    await shop.runOperation('customer.update', {id: duplicate.id, changes: {phone: '01712345679'}});

    expect(await shop.store.findRows(tableName, 'customerId', shop.customer.id)).toMatchObject([
      {[saleIdField]: firstSaleId},
    ]);
    expect(await shop.store.findRows(tableName, 'customerId', duplicate.id)).toMatchObject([
      {[saleIdField]: secondSaleId},
    ]);
  });

  test('passes a later edit on', async () => {
    await shop.runOperation('customer.update', {id: duplicate.id, changes: {address: 'Uttara'}});

    expect(await shop.store.getRow('customers', shop.customer.id)).toMatchObject({
      address: 'Uttara',
    });
  });
});

test('customers without a phone are not merged', async () => {
  const secondCustomer = buildCustomer({phone: null});
  await shop.runOperation('customer.create', buildCustomer({phone: null}));

  await shop.runOperation('customer.create', secondCustomer);

  expect(await findCurrentCustomer(shop.store, secondCustomer.id)).toMatchObject(secondCustomer);
});

test('an edit to a phone that exists moves the sales and plans to its customer', async () => {
  const customer = buildCustomer({phone: '01812345678'});
  await shop.runOperation('customer.create', customer);
  const saleId = await shop.sellOnDue(100_00, {customer});

  await shop.runOperation('customer.update', {
    id: customer.id,
    changes: {phone: shop.customer.phone},
  });

  expect(await shop.getPlan(saleId)).toMatchObject({customerId: shop.customer.id});
  expect(await shop.store.getRow('sales', saleId)).toMatchObject({
    customerId: shop.customer.id,
    customerPhone: '01812345678',
  });
});
