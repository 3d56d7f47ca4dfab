import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBranch, buildBulkLine, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {listSaleLedger} from '../ledger';
import {findEmiPlan} from './emiPlans';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

function listCreditNotes(saleId) {
  return shop.store.findRows('creditNotes', 'saleId', saleId);
}

async function listRefunds(saleId) {
  const payments = await listSaleLedger(shop.store, saleId);
  return payments.filter(payment => payment.paymentType === 'refund');
}

describe('a credit note', () => {
  test('refunds the price paid after the discount', async () => {
    const lines = [buildBulkLine(shop.cable, {unitPriceMinor: 2_000_00})];
    const {saleId} = await shop.sellLines(lines, {discountMinor: 500_00});

    await shop.returnFirstLine(saleId);

    expect(await listCreditNotes(saleId)).toMatchObject([{totalMinor: 1_500_00, vatMinor: 195_65}]);
  });

  test('refunds only what earlier returns of the line have left', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 2})], {
      discountMinor: 1,
    });

    await shop.returnFirstLine(saleId);
    await shop.returnFirstLine(saleId);

    expect(await listCreditNotes(saleId)).toMatchObject([{totalMinor: 50_00}, {totalMinor: 49_99}]);
  });

  test('belongs to the fiscal year of the return', async () => {
    const {saleId} = await shop.sellPhone('A1');
    shop.currentTime = '2027-06-30T18:00:00.000Z';

    await shop.returnFirstLine(saleId);

    expect(await listCreditNotes(saleId)).toMatchObject([{fiscalYear: '2027-28'}]);
  });
});

describe('returned stock', () => {
  test.each([
    [false, 'in_stock'],
    [true, 'returned'],
  ])('a unit with isFaulty %p becomes %s', async (isFaulty, status) => {
    const {saleId} = await shop.sellPhone('A1');

    await shop.returnFirstLine(saleId, {isFaulty});

    expect(await shop.getUnit('A1')).toMatchObject({status, currentSaleId: null});
  });

  test('a unit with an open claim does not become sellable', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.openClaim('A1', saleId);

    await shop.returnFirstLine(saleId, {isFaulty: false});

    expect(await shop.getUnit('A1')).toMatchObject({status: 'returned'});
  });

  test.each([
    [false, 20],
    [true, 15],
  ])('a pack of 5 with isFaulty %p leaves %i pieces', async (isFaulty, expectedCount) => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {sellUnit: 'pack'})]);

    await shop.returnFirstLine(saleId, {isFaulty});

    expect(await shop.getCablePieceCount()).toBe(expectedCount);
  });

  test('a unit moves to the branch that took it back', async () => {
    const branch = buildBranch({code: 'BR2'});
    await shop.runOperation('branch.create', branch);
    const {saleId} = await shop.sellPhone('A1');

    await shop.returnFirstLine(saleId, {branchId: branch.id});

    expect(await shop.getUnit('A1')).toMatchObject({branchId: branch.id});
  });

  test('a unit that another sale holds stays sold', async () => {
    const firstSale = await shop.sellPhone('A1');
    const secondSale = await shop.sellPhone('A1');

    await shop.returnFirstLine(secondSale.saleId);

    expect(await shop.getUnit('A1')).toMatchObject({currentSaleId: firstSale.saleId});
  });

  test('a unit that the shop has bought back is a conflict', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.buyUsedPhone('A1');

    expect(await shop.returnFirstLine(saleId)).toEqual({
      status: 'conflict',
      reason: 'unit_not_with_customer',
      detail: 'A1',
    });
  });
});

describe('a unit that is sold, returned and resold', () => {
  beforeEach(async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.returnFirstLine(saleId);
    shop.currentTime = '2027-03-01T06:00:00.000Z';
    await shop.sellPhone('A1');
  });

  test('keeps its whole history', async () => {
    expect(await shop.listEventTypes('A1')).toEqual(['received', 'sold', 'returned', 'sold']);
  });

  test('has a new warranty', async () => {
    expect(await shop.getUnit('A1')).toMatchObject({warrantyUntil: '2028-03-01'});
  });
});

describe('a return of an EMI sale', () => {
  let saleId;

  beforeEach(async () => {
    ({saleId} = await shop.sellPhoneOnEmi('A1'));
    await shop.collectFirstInstalment(saleId);
  });

  test('refunds the down payment and the collected instalments', async () => {
    await shop.returnFirstLine(saleId);

    expect(await listRefunds(saleId)).toMatchObject([{amountMinor: -24_500_00}]);
  });

  test('cancels the plan', async () => {
    await shop.returnFirstLine(saleId);

    expect(await findEmiPlan(shop.store, saleId)).toMatchObject({isCancelled: true});
  });

  test('records the refund that was paid by a device that lacked an instalment', async () => {
    await shop.returnFirstLine(saleId, {refunds: [{method: 'cash', amountMinor: 13_500_00}]});

    expect(await listRefunds(saleId)).toMatchObject([{amountMinor: -13_500_00}]);
  });

  test.each([
    [24_500_00, []],
    [13_500_00, [{reason: 'refund_too_small', amountMinor: 11_000_00}]],
    [25_000_00, [{reason: 'refund_too_large', amountMinor: 500_00}]],
  ])('with a refund of %i raises %j', async (amountMinor, expectedIssues) => {
    await shop.returnFirstLine(saleId, {refunds: [{method: 'cash', amountMinor}]});

    expect(shop.issues).toMatchObject(expectedIssues);
  });
});

test('two devices that each round a partial refund up raise no issue', async () => {
  const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 2})], {discountMinor: 1});
  const refunds = [{method: 'cash', amountMinor: 50_00}];

  await shop.returnFirstLine(saleId, {refunds});
  await shop.returnFirstLine(saleId, {refunds});

  expect(shop.issues).toEqual([]);
});

test('a full return of a sale with a duplicate transaction ID reports that payment', async () => {
  await shop.sellPhoneByWallet('A1', '9A7B6C5D');
  const {saleId} = await shop.sellPhoneByWallet('A2', '9A7B6C5D');

  await shop.returnFirstLine(saleId);

  expect(shop.issues.at(-1)).toEqual({
    reason: 'duplicate_trx_id',
    detail: '9A7B6C5D',
    amountMinor: 43_500_00,
  });
});

describe('a return is rejected', () => {
  test('for part of an EMI sale', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 2})], {
      customer: shop.customer,
      emiTenure: {months: 2, markupPct: 0},
      payments: [{method: 'emi', trxId: null, amountMinor: 100_00}],
    });

    await expect(shop.returnFirstLine(saleId, {qty: 1})).rejects.toThrow('emi_return_incomplete');
  });

  test('for a line of another sale', async () => {
    const firstSale = await shop.sellPhone('A1');
    const {saleId} = await shop.sellPhone('A2');

    await expect(shop.returnFirstLine(firstSale.saleId, {saleId})).rejects.toThrow(
      'invalid_operation',
    );
  });
});

describe('a return is a conflict', () => {
  test('for more than remains of the line', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 3})]);
    await shop.returnFirstLine(saleId, {qty: 2});

    expect(await shop.returnFirstLine(saleId, {qty: 2})).toMatchObject({
      status: 'conflict',
      reason: 'return_exceeds_sale',
    });
  });

  test('for a voided sale', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.voidSale(saleId);

    expect(await shop.returnFirstLine(saleId)).toMatchObject({
      status: 'conflict',
      reason: 'sale_voided',
    });
  });

  test.each(['saleId', 'branchId'])('for an unknown %s', async fieldName => {
    const {saleId} = await shop.sellPhone('A1');

    expect(await shop.returnFirstLine(saleId, {[fieldName]: generateId()})).toMatchObject({
      status: 'conflict',
      reason: 'missing_reference',
    });
  });
});
