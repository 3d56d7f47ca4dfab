import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

test('business.update changes the VAT identity and never the slug', async () => {
  const business = {id: shop.businessId, slug: 'nodi-gadgets', bin: '0001234560101'};
  await shop.store.insertRows('businesses', [business]);

  await shop.runOperation('business.update', {changes: {bin: '000654321-0202', slug: 'other'}});

  expect(await shop.store.getRow('businesses', shop.businessId)).toEqual({
    ...business,
    bin: '0006543210202',
  });
});

test('flag.review marks the flag as reviewed', async () => {
  const id = generateId();
  await shop.store.insertRows('flaggedOperations', [{id, isReviewed: false}]);

  await shop.runOperation('flag.review', {id});

  expect(await shop.store.getRow('flaggedOperations', id)).toEqual({id, isReviewed: true});
});

test('flag.review rejects an unknown flag', async () => {
  await expect(shop.runOperation('flag.review', {id: generateId()})).rejects.toThrow(
    'missing_reference',
  );
});
