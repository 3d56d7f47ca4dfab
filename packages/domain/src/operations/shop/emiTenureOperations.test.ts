import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {deriveId, generateId} from '../../entities/ids';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

describe('a saved tenure', () => {
  let id;

  beforeEach(async () => {
    id = deriveId(shop.businessId, 'emiTenure/6');
    await shop.runOperation('emiTenure.save', {months: 6, markupPct: 0});
  });

  test('takes the markup of the next save with the same months', async () => {
    await shop.runOperation('emiTenure.save', {months: 6, markupPct: 7.5});

    expect(await shop.store.getRow('emiTenures', id)).toMatchObject({months: 6, markupPct: 7.5});
  });

  test('can be archived', async () => {
    await shop.runOperation('emiTenure.archive', {id});

    expect(await shop.store.getRow('emiTenures', id)).toMatchObject({isArchived: true});
  });

  test('is restored from the archive by the next save', async () => {
    await shop.runOperation('emiTenure.archive', {id});

    await shop.runOperation('emiTenure.save', {months: 6, markupPct: 0});

    expect(await shop.store.getRow('emiTenures', id)).toMatchObject({isArchived: false});
  });
});

test('an unknown tenure cannot be archived', async () => {
  await expect(shop.runOperation('emiTenure.archive', {id: generateId()})).rejects.toThrow(
    'missing_reference',
  );
});

test.each([0, 61])('a tenure of %i months is rejected', async months => {
  await expect(shop.runOperation('emiTenure.save', {months, markupPct: 0})).rejects.toThrow(
    'invalid_operation',
  );
});
