import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {buildBulkLine, createShopInStore} from '../../../../../dev/fixtures';
import {generateId} from '../../entities/ids';
import {listSaleLedger} from '../ledger';
import {findEmiPlan} from './emiPlans';

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
});

const LAST_MINUTE_OF_SALE_DATE = '2027-01-07T17:59:00.000Z';
const START_OF_NEXT_DATE = '2027-01-07T18:00:00.000Z';

describe('a void', () => {
  test('keeps the number of the sale', async () => {
    const {saleId} = await shop.sellPhone('A1');
    const numbering = {seq: 1, receiptNo: 'BR1-2026-27-000001', syncState: 'synced'};
    await shop.store.updateRow('sales', saleId, numbering);

    await shop.voidSale(saleId);

    expect(await shop.store.getRow('sales', saleId)).toMatchObject({...numbering, voided: true});
  });

  test('restocks a unit and ends its warranty', async () => {
    const {saleId} = await shop.sellPhone('A1');

    await shop.voidSale(saleId);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'in_stock', warrantyUntil: null});
  });

  test('does not make a unit with an open claim sellable', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.openClaim('A1', saleId);

    await shop.voidSale(saleId);

    expect(await shop.getUnit('A1')).toMatchObject({status: 'returned'});
  });

  test('restocks the pieces of a pack', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {sellUnit: 'pack', qty: 2})]);

    await shop.voidSale(saleId);

    expect(await shop.getCablePieceCount()).toBe(20);
  });

  test('frees the transaction ID', async () => {
    const {saleId} = await shop.sellPhoneByWallet('A1', '9A7B6C5D');
    await shop.voidSale(saleId);

    const {outcome} = await shop.sellPhoneByWallet('A2', '9A7B6C5D');

    expect(outcome).toEqual({status: 'applied'});
  });

  test('cancels the EMI plan', async () => {
    const {saleId} = await shop.sellPhoneOnEmi('A1');

    await shop.voidSale(saleId);

    expect(await findEmiPlan(shop.store, saleId)).toMatchObject({isCancelled: true});
  });

  test('reverses the down payment and the collections, and changes no earlier row', async () => {
    const {saleId} = await shop.sellPhoneOnEmi('A1');
    await shop.collectFirstInstalment(saleId);
    const earlierRows = await listSaleLedger(shop.store, saleId);
    shop.currentTime = LAST_MINUTE_OF_SALE_DATE;

    await shop.voidSale(saleId);

    expect(await listSaleLedger(shop.store, saleId)).toMatchObject([
      ...earlierRows,
      {paymentType: 'void', amountMinor: -13_500_00, staffId: shop.staffId},
      {paymentType: 'void', amountMinor: -11_000_00, staffId: shop.staffId},
    ]);
  });

  test('is possible until Dhaka midnight', async () => {
    const {saleId} = await shop.sellPhone('A1');
    shop.currentTime = LAST_MINUTE_OF_SALE_DATE;

    expect(await shop.voidSale(saleId)).toEqual({status: 'applied'});
  });

  test('is a conflict when the shop has bought the unit back', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.buyUsedPhone('A1');

    expect(await shop.voidSale(saleId)).toEqual({
      status: 'conflict',
      reason: 'unit_not_with_customer',
      detail: 'A1',
    });
  });
});

describe('a void of a sale in conflict', () => {
  let firstSale;
  let secondSale;

  beforeEach(async () => {
    firstSale = await shop.sellPhone('A1');
    secondSale = await shop.sellPhone('A1');
  });

  test('leaves the unit with the other sale', async () => {
    await shop.voidSale(secondSale.saleId);

    expect(await shop.getUnit('A1')).toMatchObject({
      status: 'sold',
      currentSaleId: firstSale.saleId,
    });
  });

  test('ends the conflict', async () => {
    await shop.voidSale(secondSale.saleId);

    expect(await shop.store.getRow('sales', secondSale.saleId)).toMatchObject({
      syncState: 'local',
      conflictReason: null,
    });
  });

  test('is possible on a later date', async () => {
    shop.currentTime = START_OF_NEXT_DATE;

    expect(await shop.voidSale(secondSale.saleId)).toEqual({status: 'applied'});
  });
});

describe('a void is a conflict', () => {
  test('from Dhaka midnight', async () => {
    const {saleId} = await shop.sellPhone('A1');
    shop.currentTime = START_OF_NEXT_DATE;

    expect(await shop.voidSale(saleId)).toMatchObject({
      status: 'conflict',
      reason: 'void_period_ended',
    });
  });

  test('after a void', async () => {
    const {saleId} = await shop.sellPhone('A1');
    await shop.voidSale(saleId);

    expect(await shop.voidSale(saleId)).toMatchObject({status: 'conflict', reason: 'sale_voided'});
  });

  test('after a return', async () => {
    const {saleId} = await shop.sellLines([buildBulkLine(shop.cable, {qty: 3})]);
    await shop.returnFirstLine(saleId);

    expect(await shop.voidSale(saleId)).toMatchObject({
      status: 'conflict',
      reason: 'sale_has_return',
    });
  });

  test('for an unknown sale', async () => {
    expect(await shop.voidSale(generateId())).toMatchObject({
      status: 'conflict',
      reason: 'missing_reference',
    });
  });
});
