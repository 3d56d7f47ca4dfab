import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {listSalePayments} from './saleRows';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

describe('payment.reconcile', () => {
  test('marks only the listed payments', async () => {
    const {saleId} = await shop.sellPhoneOnEmi('A1');
    const [payment] = await listSalePayments(shop.store, saleId);

    await shop.runOperation('payment.reconcile', {paymentIds: [payment.id]});

    expect(await listSalePayments(shop.store, saleId)).toMatchObject([
      {reconciled: true},
      {reconciled: false},
    ]);
  });

  test('clears the flag when reconciled is false', async () => {
    const {saleId} = await shop.sellPhoneByWallet('A1', '9A7B6C5D');
    const [payment] = await listSalePayments(shop.store, saleId);
    await shop.runOperation('payment.reconcile', {paymentIds: [payment.id]});

    await shop.runOperation('payment.reconcile', {paymentIds: [payment.id], reconciled: false});

    expect(await listSalePayments(shop.store, saleId)).toMatchObject([{reconciled: false}]);
  });

  test('skips an unknown id', async () => {
    const {saleId} = await shop.sellPhoneByWallet('A1', '9A7B6C5D');
    const [payment] = await listSalePayments(shop.store, saleId);

    await shop.runOperation('payment.reconcile', {paymentIds: [generateId(), payment.id]});

    expect(await listSalePayments(shop.store, saleId)).toMatchObject([{reconciled: true}]);
  });
});
