import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {listSaleLedger} from '../ledger';
import {listOwedInstalments} from './emiPlans';
import {isTrxIdUsed} from './paymentRules';

const WALLET_TENDER = {method: 'walletA', trxId: '9A7B6C5D'};

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

/** Sells for four instalments of 5,000.00, the first on 7 February. */
function sellOnEmi() {
  return shop.sellOnDue(20_000_00, {
    emiTenure: {months: 4, markupPct: 0},
    payments: [{method: 'emi', trxId: null, amountMinor: 20_000_00}],
  });
}

function listBalances(saleIds) {
  return Promise.all(saleIds.map(async saleId => (await shop.getPlan(saleId)).balanceMinor));
}

async function listCollectionRows(saleId) {
  return (await listSaleLedger(shop.store, saleId)).filter(payment => payment.collectionId);
}

describe('collection.create', () => {
  test('pays two instalments of 5,000 with 12,000 and leaves 3,000 on the third', async () => {
    const saleId = await sellOnEmi();

    await shop.collectAmount([saleId], 12_000_00);

    expect(await listOwedInstalments(shop.store, await shop.getPlan(saleId))).toMatchObject([
      {instalmentIndex: 2, remainingMinor: 3_000_00},
      {instalmentIndex: 3, remainingMinor: 5_000_00},
    ]);
  });

  test.each([
    [4_999_99, {balanceMinor: 15_000_01, nextDueDate: '2027-02-07'}],
    [5_000_00, {balanceMinor: 15_000_00, nextDueDate: '2027-03-07'}],
    [20_000_00, {balanceMinor: 0, nextDueDate: null}],
  ])('updates the plan after amountMinor %i', async (amountMinor, expected) => {
    const saleId = await sellOnEmi();

    await shop.collectAmount([saleId], amountMinor);

    expect(await shop.getPlan(saleId)).toMatchObject(expected);
  });

  test('records a collection on its own date', async () => {
    const saleId = await sellOnEmi();
    shop.currentTime = '2027-02-07T06:00:00.000Z';

    await shop.collectAmount([saleId], 700_00, {tender: WALLET_TENDER});

    expect(await listCollectionRows(saleId)).toMatchObject([
      {...WALLET_TENDER, paymentType: 'collection', amountMinor: 700_00, paymentDate: '2027-02-07'},
    ]);
  });

  test('pays an older instalment, then a newer due, then future instalments', async () => {
    const emiSaleId = await sellOnEmi();
    shop.currentTime = '2027-02-20T06:00:00.000Z';
    const saleIds = [emiSaleId, await shop.sellOnDue(3_000_00)];

    await shop.collectAmount(saleIds, 7_000_00);

    expect(await listBalances(saleIds)).toEqual([15_000_00, 1_000_00]);
  });

  test('accepts one transaction ID for several plans', async () => {
    const saleIds = [await shop.sellOnDue(300_00), await shop.sellOnDue(200_00)];

    expect(await shop.collectAmount(saleIds, 500_00, {tender: WALLET_TENDER})).toEqual({
      status: 'applied',
    });
  });

  test('keeps an overpayment and reports its excess', async () => {
    const saleId = await shop.sellOnDue(4_500_00);
    await shop.collectAmount([saleId], 3_000_00);

    await shop.collectAmount([saleId], 2_000_00);

    expect(await listCollectionRows(saleId)).toMatchObject([
      {amountMinor: 3_000_00},
      {amountMinor: 2_000_00},
    ]);
    expect(shop.issues).toEqual([{reason: 'balance_exceeded', amountMinor: 500_00}]);
  });

  test('reports a cancelled plan', async () => {
    const saleId = await sellOnEmi();
    await shop.returnFirstLine(saleId);

    expect(await shop.collectAmount([saleId], 100_00)).toMatchObject({
      reason: 'emi_plan_cancelled',
    });
  });

  test('reports the transaction ID of a sale', async () => {
    const saleId = await sellOnEmi();
    await shop.sellPhoneByWallet('A2', '9A7B6C5D');

    const outcome = await shop.collectAmount([saleId], 100_00, {tender: WALLET_TENDER});

    expect(outcome).toEqual({status: 'conflict', reason: 'duplicate_trx_id', detail: '9A7B6C5D'});
  });

  test('rejects amountMinor 0', async () => {
    const saleId = await sellOnEmi();

    await expect(shop.collectAmount([saleId], 0)).rejects.toThrow('amount_not_positive');
  });

  test.each([
    ['plan', {emiPlanIds: [generateId()]}],
    ['branch', {branchId: generateId()}],
  ])('reports an unknown %s', async (_description, overrides) => {
    expect(await shop.collectAmount([await sellOnEmi()], 100_00, overrides)).toMatchObject({
      reason: 'missing_reference',
    });
  });
});

describe('collection.reverse', () => {
  const id = generateId();
  let saleIds;

  function reverseCollection() {
    return shop.runOperation('collection.reverse', {id, reason: 'Wrong customer'});
  }

  beforeEach(async () => {
    saleIds = [await shop.sellOnDue(3_000_00), await sellOnEmi()];
    await shop.collectAmount(saleIds, 4_000_00, {id, tender: WALLET_TENDER});
  });

  test('restores the balance of every plan that the collection paid', async () => {
    await reverseCollection();

    expect(await listBalances(saleIds)).toEqual([3_000_00, 20_000_00]);
  });

  test('appends the opposite row, with the reason, on its own date', async () => {
    shop.currentTime = '2027-01-09T06:00:00.000Z';

    await reverseCollection();

    expect(await listCollectionRows(saleIds[0])).toMatchObject([
      {amountMinor: 3_000_00, paymentDate: '2027-01-07'},
      {
        amountMinor: -3_000_00,
        paymentDate: '2027-01-09',
        method: 'walletA',
        note: 'Wrong customer',
      },
    ]);
  });

  test('frees the transaction ID', async () => {
    await reverseCollection();

    expect(await isTrxIdUsed(shop.store, WALLET_TENDER)).toBe(false);
  });

  test('restores the balance once when it is repeated', async () => {
    await reverseCollection();

    await reverseCollection();

    expect(await listBalances(saleIds)).toEqual([3_000_00, 20_000_00]);
  });

  test.each([
    ['reversal', reverseCollection, 4_000_00],
    ['void', () => shop.voidSale(saleIds[0]), 3_000_00],
    ['EMI return', () => shop.returnFirstLine(saleIds[1]), 1_000_00],
    [
      'EMI exchange',
      () =>
        shop.returnFirstLine(saleIds[1], {refunds: [{method: 'credit', amountMinor: 1_000_00}]}),
      1_000_00,
    ],
  ])('reports what an earlier %s paid back', async (_description, payBack, amountMinor) => {
    await payBack();

    await reverseCollection();

    expect(shop.issues).toEqual([{reason: 'collection_already_reversed', amountMinor}]);
  });

  test('reports that it leaves one plan overpaid and another owed', async () => {
    await shop.collectAmount(saleIds, 23_000_00);

    expect(await reverseCollection()).toMatchObject({reason: 'later_collection_overpaid'});
  });
});
