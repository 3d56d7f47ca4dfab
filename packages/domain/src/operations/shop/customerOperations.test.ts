import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildCustomer, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';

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

  expect(await shop.store.getRow('customers', id)).toEqual({...shop.customer, phone: null});
});

test('customer.update rejects an unknown customer', async () => {
  const payload = {id: generateId(), changes: {name: 'Rafi'}};

  await expect(shop.runOperation('customer.update', payload)).rejects.toThrow('missing_reference');
});
