import {createMemoryTenantStore} from '../../../../dev/fakeServer/memoryTenantStore';
import {buildBulkLine, createShopInStore} from '../../../../dev/fixtures';
import {generateId} from '../entities/ids';
import {sumTenderPayments} from '../sales/payments';
import {getCreditBalance} from './credits';
import {listSaleLedger} from './ledger';
import {buildVoidPayload} from './sales/voidSale';

const creditId = generateId();

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

function sellWithCredit(totalMinor, creditMinor, {method = 'cash', ...overrides} = {}) {
  const payments = [
    {method: 'credit', trxId: null, creditId, amountMinor: creditMinor},
    {method, trxId: null, dueDate: null, amountMinor: totalMinor - creditMinor},
  ];
  return shop.sellLines([buildBulkLine(shop.cable, {unitPriceMinor: totalMinor, vatRatePct: 15})], {
    payments: payments.filter(payment => payment.amountMinor > 0),
    ...overrides,
  });
}

function payOutCredit(amountMinor) {
  const {branchId} = shop;
  return shop.runOperation('credit.payOut', {
    id: generateId(),
    creditId,
    branchId,
    method: 'cash',
    amountMinor,
  });
}

async function sumMoney() {
  return sumTenderPayments(await shop.store.findRows('payments', 'branchId', shop.branchId));
}

describe('a trade-in of 9,000 as a credit', () => {
  beforeEach(() =>
    shop.buyUsedPhone('U1', {id: creditId, priceMinor: 9_000_00, payoutMethod: 'credit'}),
  );

  test('takes 15,500 in cash for a sale of 24,500', async () => {
    await sellWithCredit(24_500_00, 9_000_00);

    expect(await sumMoney()).toBe(15_500_00);
  });

  test('leaves the invoice and its VAT on 24,500', async () => {
    const {saleId} = await sellWithCredit(24_500_00, 9_000_00);

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({
      totalMinor: 24_500_00,
      vatMinor: 3_195_65,
    });
  });

  test('pays out the rest with a sale of 6,500', async () => {
    await sellWithCredit(6_500_00, 6_500_00, {
      creditPayouts: [{creditId, method: 'cash', amountMinor: 2_500_00}],
    });

    expect([await sumMoney(), await getCreditBalance(shop.store, creditId)]).toEqual([
      -2_500_00, 0,
    ]);
  });

  test('counts its payout as a trade-in payout', async () => {
    await payOutCredit(9_000_00);

    expect(await shop.store.findRows('payments', 'method', 'cash')).toMatchObject([
      {paymentType: 'trade_in_payout', referenceId: creditId, amountMinor: -9_000_00},
    ]);
  });

  test.each([
    ['sale', () => sellWithCredit(10_000_00, 9_000_00)],
    ['payout', () => payOutCredit(9_000_00)],
  ])('reports a %s that follows its use', async (_description, spendCreditAgain) => {
    await sellWithCredit(24_500_00, 9_000_00);

    await spendCreditAgain();

    expect(shop.issues).toEqual([{reason: 'credit_exceeded', amountMinor: 9_000_00}]);
  });

  test('is restored by a void of the new sale, which pays back only the cash', async () => {
    const {saleId} = await sellWithCredit(24_500_00, 9_000_00);

    expect(await shop.voidSale(saleId)).toEqual({status: 'applied'});
    expect([await sumMoney(), await getCreditBalance(shop.store, creditId)]).toEqual([0, 9_000_00]);
  });

  test.each([
    ['voidSale', 9_000_00],
    ['returnFirstLine', 0],
  ])('has, after %s and a concurrent void, the balance %i', async (methodName, expectedMinor) => {
    const {saleId} = await sellWithCredit(24_500_00, 9_000_00);
    const payload = await buildVoidPayload(shop.store, {
      saleId,
      branchId: shop.branchId,
      reason: 'Wrong item',
    });
    await shop[methodName](saleId);

    await shop.runOperation('sale.void', payload);

    expect(await getCreditBalance(shop.store, creditId)).toBe(expectedMinor);
  });

  test('is refunded in money by a return of the new sale', async () => {
    const {saleId} = await sellWithCredit(24_500_00, 9_000_00);

    await shop.returnFirstLine(saleId);

    expect([await sumMoney(), await getCreditBalance(shop.store, creditId)]).toEqual([
      -9_000_00, 0,
    ]);
  });

  test.each([
    ['voidSale', {moneyMinor: 0, creditMinor: 9_000_00}],
    ['returnFirstLine', {moneyMinor: -9_000_00, creditMinor: 0}],
  ])('is paid back once by %s of a sale with a part-paid due', async (methodName, expected) => {
    const {saleId} = await sellWithCredit(24_500_00, 9_000_00, {
      method: 'due',
      customer: shop.customer,
    });
    await shop.collectAmount([saleId], 5_000_00);

    await shop[methodName](saleId);

    expect({
      moneyMinor: await sumMoney(),
      creditMinor: await getCreditBalance(shop.store, creditId),
      dueMinor: (await shop.getPlan(saleId)).balanceMinor,
    }).toEqual({...expected, dueMinor: 0});
  });

  test('is refunded by a return of the EMI sale whose down payment it was', async () => {
    const {saleId} = await sellWithCredit(24_500_00, 9_000_00, {
      method: 'emi',
      customer: shop.customer,
      emiTenure: {months: 3, markupPct: 0},
    });

    await shop.returnFirstLine(saleId);

    expect([await sumMoney(), shop.issues]).toEqual([-9_000_00, []]);
  });
});

describe('a return as a credit', () => {
  function returnForCredit(saleId, amountMinor) {
    return shop.returnFirstLine(saleId, {id: creditId, refunds: [{method: 'credit', amountMinor}]});
  }

  test('moves no money', async () => {
    const {saleId} = await shop.sellPhone('A1');

    expect(await returnForCredit(saleId, 43_500_00)).toEqual({status: 'applied'});
    expect(await sumMoney()).toBe(43_500_00);
  });

  test('is worth what remains after the due is cleared', async () => {
    const saleId = await shop.sellOnDue(5_000_00);
    await shop.collectAmount([saleId], 3_000_00);

    await returnForCredit(saleId, 3_000_00);

    expect(
      (await listSaleLedger(shop.store, saleId)).filter(row => row.paymentType === 'refund'),
    ).toMatchObject([
      {method: 'credit', amountMinor: -3_000_00},
      {method: 'due', amountMinor: -2_000_00},
    ]);
  });

  test('is reported after another device refunded the goods', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.returnFirstLine(saleId);

    await returnForCredit(saleId, 43_500_00);

    expect(shop.issues).toMatchObject([{reason: 'return_exceeds_sale', amountMinor: 43_500_00}]);
  });
});
