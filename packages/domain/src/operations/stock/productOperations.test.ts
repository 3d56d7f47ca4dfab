import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBulkProduct, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

describe('product.create', () => {
  test('stores a product that has one name', async () => {
    const product = buildBulkProduct({nameEn: ''});

    await shop.runOperation('product.create', product);

    expect(await shop.store.getRow('products', product.id)).toEqual(product);
  });

  test('rejects an id that exists', async () => {
    await expect(shop.runOperation('product.create', shop.cable)).rejects.toThrow('already_exists');
  });

  test.each([
    [{nameBn: '', nameEn: ' '}, 'nameEn'],
    [{sellUnit: 'pack', packSize: 1}, 'packSize'],
    [{serialized: true, packSize: 2}, 'packSize'],
    [{photoUrls: ['https://example.com/catalog/images/phone.png']}, 'photoUrls'],
  ])('rejects %j at %s', async (overrides, fieldName) => {
    await expect(shop.runOperation('product.create', buildBulkProduct(overrides))).rejects.toThrow(
      `at ${fieldName}`,
    );
  });
});

describe('product.update', () => {
  function updateProduct(id, changes) {
    return shop.runOperation('product.update', {id, changes});
  }

  test('keeps the last value of each field', async () => {
    await updateProduct(shop.cable.id, {priceMinor: 55_00, brand: 'Baseus'});

    await updateProduct(shop.cable.id, {priceMinor: 60_00});

    expect(await shop.store.getRow('products', shop.cable.id)).toEqual({
      ...shop.cable,
      priceMinor: 60_00,
      brand: 'Baseus',
    });
  });

  test.each([{}, {serialized: false}, {nameBn: '', nameEn: ''}, {packSize: 2}])(
    'rejects the changes %j to a phone',
    async changes => {
      await expect(updateProduct(shop.phone.id, changes)).rejects.toThrow('invalid_operation');
    },
  );

  test('rejects an unknown product', async () => {
    await expect(updateProduct(generateId(), {priceMinor: 1})).rejects.toThrow('missing_reference');
  });
});
