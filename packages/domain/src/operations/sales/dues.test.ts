import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {
  buildBulkLine,
  buildDuePayments,
  buildReturnPayload,
  createShopInStore,
} from '../../../../../dev/fixtures';
import {deriveSaleLineId, generateId} from '../../entities/ids';
import {listSaleLedger} from '../ledger';
import {listInstalments} from './emiPlans';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

/** Sells a line of 300.00 and one of 24,200.00. */
async function sellWithDue(dueMinor, dueDate = null) {
  const lines = [300_00, 24_200_00].map(unitPriceMinor =>
    buildBulkLine(shop.cable, {unitPriceMinor}),
  );
  const payments = buildDuePayments(24_500_00, dueMinor, dueDate);
  return (await shop.sellLines(lines, {customer: shop.customer, payments})).saleId;
}

async function listRefunds(saleId) {
  return (await listSaleLedger(shop.store, saleId))
    .filter(payment => payment.paymentType === 'refund')
    .map(({method, amountMinor}) => [method, amountMinor]);
}

describe('a sale with a due', () => {
  test.each(['2027-01-14', null])('has one instalment with dueDate %s', async dueDate => {
    const saleId = await sellWithDue(4_500_00, dueDate);

    expect(await listInstalments(shop.store, saleId)).toMatchObject([
      {dueDate, amountMinor: 4_500_00},
    ]);
  });

  test('opens a plan for its customer', async () => {
    expect(await shop.getPlan(await sellWithDue(4_500_00))).toMatchObject({
      planType: 'due',
      customerId: shop.customer.id,
      downMinor: 20_000_00,
      balanceMinor: 4_500_00,
    });
  });

  test('is rejected for a customer without a phone', async () => {
    await expect(
      shop.sellOnDue(100_00, {customer: {...shop.customer, phone: null}}),
    ).rejects.toThrow('requires customer.phone');
  });

  test('is rejected with a second due', async () => {
    const payments = [...buildDuePayments(60_00, 60_00), ...buildDuePayments(40_00, 40_00)];

    await expect(shop.sellOnDue(100_00, {payments})).rejects.toThrow('excludes any other due');
  });

  test('owes nothing after a void', async () => {
    const saleId = await sellWithDue(4_500_00);

    await shop.voidSale(saleId);

    expect(await shop.getPlan(saleId)).toMatchObject({isCancelled: true, balanceMinor: 0});
  });
});

describe('a return of 300', () => {
  test.each([
    [4_500_00, 4_200_00, [['due', -300_00]]],
    [
      100_00,
      0,
      [
        ['cash', -200_00],
        ['due', -100_00],
      ],
    ],
  ])(
    'takes a due of %i to %i before it refunds',
    async (dueMinor, balanceMinor, expectedRefunds) => {
      const saleId = await sellWithDue(dueMinor);

      expect(await shop.returnFirstLine(saleId)).toEqual({status: 'applied'});

      expect(await shop.getPlan(saleId)).toMatchObject({balanceMinor});
      expect(await listRefunds(saleId)).toEqual(expectedRefunds);
    },
  );

  test('refunds money once the due has been collected', async () => {
    const saleId = await sellWithDue(4_500_00);
    await shop.collectAmount([saleId], 4_500_00);

    await shop.returnFirstLine(saleId);

    expect(await listRefunds(saleId)).toEqual([['cash', -300_00]]);
  });

  test('by a device that lacked the last collection reports what the shop owes', async () => {
    const saleId = await sellWithDue(4_500_00);
    await shop.collectAmount([saleId], 4_500_00);

    await shop.returnFirstLine(saleId, {refunds: []});

    expect(shop.issues).toMatchObject([{reason: 'refund_too_small', amountMinor: 300_00}]);
  });

  test('that refunded money after another device reversed the collection leaves it all due', async () => {
    const saleId = await sellWithDue(4_500_00);
    const id = generateId();
    await shop.collectAmount([saleId], 4_500_00, {id});
    await shop.runOperation('collection.reverse', {id, reason: 'Wrong customer'});

    await shop.returnFirstLine(saleId, {refunds: [{method: 'cash', amountMinor: 300_00}]});

    expect(await shop.getPlan(saleId)).toMatchObject({balanceMinor: 4_500_00});
    expect(shop.issues).toEqual([]);
  });

  test('on two devices reduces the due once', async () => {
    const saleId = await sellWithDue(4_500_00);
    await shop.returnFirstLine(saleId);

    await shop.runOperation(
      'sale.return',
      buildReturnPayload({
        saleId,
        branchId: shop.branchId,
        lines: [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty: false}],
        refunds: [],
      }),
    );

    expect(await shop.getPlan(saleId)).toMatchObject({balanceMinor: 4_200_00});
  });
});
