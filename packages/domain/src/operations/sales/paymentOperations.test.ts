import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {listInstalments} from './emiPlans';
import {listSalePayments} from './saleRows';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

describe('instalment.collect', () => {
  const WALLET_TENDER = {method: 'walletA', trxId: '9A7B6C5D'};
  let saleId;

  async function listFirstInstalmentPayments() {
    const [instalment] = await listInstalments(shop.store, saleId);
    return shop.store.findRows('payments', 'instalmentId', instalment.id);
  }

  beforeEach(async () => {
    ({saleId} = await shop.sellPhoneOnEmi('A1'));
    shop.currentTime = '2027-02-07T06:00:00.000Z';
  });

  test('marks only that instalment as paid', async () => {
    await shop.collectFirstInstalment(saleId);

    expect(await listInstalments(shop.store, saleId)).toMatchObject([
      {paidAt: '2027-02-07T06:00:00.000Z'},
      {paidAt: null},
      {paidAt: null},
    ]);
  });

  test('records a collection on its own date', async () => {
    await shop.collectFirstInstalment(saleId, {tender: WALLET_TENDER});

    expect(await listFirstInstalmentPayments()).toMatchObject([
      {
        ...WALLET_TENDER,
        paymentType: 'collection',
        saleId,
        amountMinor: 11_000_00,
        paymentDate: '2027-02-07',
      },
    ]);
  });

  test('reports a second collection as a conflict', async () => {
    await shop.collectFirstInstalment(saleId);

    const outcome = await shop.collectFirstInstalment(saleId);

    expect(outcome).toMatchObject({status: 'conflict', reason: 'instalment_already_paid'});
  });

  test('keeps both payments of one instalment', async () => {
    await shop.collectFirstInstalment(saleId);

    await shop.collectFirstInstalment(saleId);

    expect(await listFirstInstalmentPayments()).toHaveLength(2);
  });

  test('reports a cancelled plan as a conflict', async () => {
    await shop.returnFirstLine(saleId);

    const outcome = await shop.collectFirstInstalment(saleId);

    expect(outcome).toMatchObject({status: 'conflict', reason: 'emi_plan_cancelled'});
  });

  test('reports the transaction ID of a sale as a conflict', async () => {
    await shop.sellPhoneByWallet('A2', '9A7B6C5D');

    const outcome = await shop.collectFirstInstalment(saleId, {tender: WALLET_TENDER});

    expect(outcome).toEqual({status: 'conflict', reason: 'duplicate_trx_id', detail: '9A7B6C5D'});
  });

  test('rejects another amount than the instalment’s', async () => {
    await expect(shop.collectFirstInstalment(saleId, {amountMinor: 1})).rejects.toThrow(
      'invalid_operation',
    );
  });

  test.each(['instalmentId', 'branchId'])('reports an unknown %s', async fieldName => {
    expect(await shop.collectFirstInstalment(saleId, {[fieldName]: generateId()})).toMatchObject({
      status: 'conflict',
      reason: 'missing_reference',
    });
  });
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
