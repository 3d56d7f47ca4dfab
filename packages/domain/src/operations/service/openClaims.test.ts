import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {
  buildOutsideClaimPayload,
  buildSerializedLine,
  createShopInStore,
} from '../../../../../dev/fixtures';
import {listOpenClaims} from './openClaims';

let shop;
let saleId;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  ({saleId} = await shop.sellLines(
    ['A1', 'A2'].map(serial => buildSerializedLine(shop.phone, shop.businessId, serial)),
  ));
});

test.each(['voidSale', 'returnFirstLine'])('%s closes the claim on its unit', async methodName => {
  const {claimId} = await shop.openClaim('A1', saleId);

  await shop[methodName](saleId);

  expect(await shop.store.getRow('rmaClaims', claimId)).toMatchObject({
    status: 'refunded',
    history: [{status: 'received'}, {status: 'refunded', staffId: shop.staffId}],
  });
});

test('a return keeps the claim on another line open', async () => {
  await shop.openClaim('A2', saleId);

  await shop.returnFirstLine(saleId);

  expect(await listOpenClaims(shop.store, saleId)).toHaveLength(1);
});

test('a void closes a claim whose replacement has not been collected', async () => {
  await shop.receivePhone('A3');
  const {claimId: id} = await shop.openClaim('A1', saleId);
  await shop.runOperation('rma.transition', {
    id,
    status: 'replaced',
    replacementUnitId: shop.getUnitId('A3'),
  });

  await shop.voidSale(saleId);

  expect(await listOpenClaims(shop.store, saleId)).toEqual([]);
});

test('a later step from another device does not reopen the claim', async () => {
  const {claimId: id} = await shop.openClaim('A1', saleId);
  await shop.voidSale(saleId);

  await shop.runOperation('rma.transition', {id, status: 'diagnosing', replacementUnitId: null});

  expect(await listOpenClaims(shop.store, saleId)).toEqual([]);
});

describe('a trade-in', () => {
  test('closes the claim on its unit', async () => {
    const {claimId} = await shop.openClaim('A1', saleId);

    await shop.buyUsedPhone('A1');

    expect(await shop.store.getRow('rmaClaims', claimId)).toMatchObject({status: 'traded_in'});
  });

  test('closes the repair of an outside device with its serial', async () => {
    const payload = buildOutsideClaimPayload({branchId: shop.branchId, deviceSerial: 'X1'});
    await shop.runOperation('rma.create', payload);

    await shop.buyUsedPhone('X1');

    expect(await shop.store.getRow('rmaClaims', payload.id)).toMatchObject({status: 'traded_in'});
  });

  test.each([
    ['A1', 'replaced'],
    ['A3', 'traded_in'],
  ])('of %s leaves the claim that replaced A1 by A3 %s', async (serial, status) => {
    await shop.receivePhone('A3');
    const {claimId: id} = await shop.openClaim('A1', saleId);
    const replacementUnitId = shop.getUnitId('A3');
    await shop.runOperation('rma.transition', {id, status: 'replaced', replacementUnitId});

    await shop.buyUsedPhone(serial);

    expect(await shop.store.getRow('rmaClaims', id)).toMatchObject({status});
  });
});
