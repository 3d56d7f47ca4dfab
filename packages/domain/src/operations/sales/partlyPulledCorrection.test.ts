import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {listHeldAmounts} from '../../sales/refunds';
import {listSaleLedger} from '../ledger';
import {buildVoidPayload} from './voidSale';

let shop;
let saleId;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  await shop.store.insertRows('staff', [{id: shop.staffId, roles: ['owner']}]);
  ({saleId} = await shop.sellPhone('A1'));
});

function correctPayment() {
  return shop.runOperation('sale.correctPayment', {
    saleId,
    paymentIndex: 0,
    previousTender: {method: 'cash', trxId: null},
    tender: {method: 'walletA', trxId: 'COR1234567'},
  });
}

/** Returns a store with every ledger row except the reversal of the correction. */
async function createDeviceStore() {
  const store = createMemoryTenantStore();
  const payments = await shop.store.listRows('payments');
  await store.insertRows(
    'payments',
    payments.filter(row => row.paymentType !== 'sale' || row.amountMinor > 0),
  );
  return store;
}

function buildDeviceVoid(store) {
  return buildVoidPayload(store, {saleId, branchId: shop.branchId, reason: 'Wrong item'});
}

test('a payment and its replacement are held once', async () => {
  await correctPayment();

  const saleLedger = await listSaleLedger(await createDeviceStore(), saleId);

  expect(listHeldAmounts(saleLedger)).toMatchObject([{amountMinor: 43_500_00}]);
});

test('a void pays back a payment and its replacement once', async () => {
  await correctPayment();

  const {payments} = await buildDeviceVoid(await createDeviceStore());

  expect(payments).toMatchObject([{amountMinor: 43_500_00}]);
});

test('a void does not repeat a refund that refers to the replacement', async () => {
  await shop.voidSale(saleId);
  await correctPayment();
  const store = createMemoryTenantStore();
  const cashRows = await shop.store.findRows('payments', 'method', 'cash');
  await store.insertRows(
    'payments',
    cashRows.filter(row => row.paymentType === 'void' || row.amountMinor > 0),
  );

  const {payments} = await buildDeviceVoid(store);

  expect(payments).toEqual([]);
});
