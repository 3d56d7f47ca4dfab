import {createMemoryTenantStore} from '../../../../dev/fakeServer/memoryTenantStore';
import {createShopInStore} from '../../../../dev/fixtures';

const PIECE_PRICING = {
  sellUnit: 'piece',
  packSize: 5,
  priceMinor: 80_00,
  alternateUnitPriceMinor: null,
  costMinor: 30_00,
};
const PACK_PRICING = {...PIECE_PRICING, sellUnit: 'pack', priceMinor: 250_00, costMinor: 150_00};

let shop;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  await shop.store.insertRows('businesses', [{id: shop.businessId, name: 'Nodi Gadgets'}]);
});

function runOperationOn(date, operationType, payload) {
  shop.currentTime = `${date}T06:00:00.000Z`;
  return shop.runOperation(operationType, payload);
}

function editCable(date, changes, pricing) {
  return runOperationOn(date, 'product.update', {id: shop.cable.id, changes, pricing});
}

function getCable() {
  return shop.store.getRow('products', shop.cable.id);
}

describe.each([
  ['product.update', 'products', () => shop.cable.id, 'nameEn', {brand: 'Anker'}],
  ['customer.update', 'customers', () => shop.customer.id, 'name', {address: 'Banani'}],
  ['branch.update', 'branches', () => shop.branchId, 'name', {address: 'Banani'}],
  ['business.update', 'businesses', () => shop.businessId, 'name', {receiptFooter: 'No refunds'}],
])('an older %s that syncs last', (operationType, tableName, getRowId, fieldName, otherChanges) => {
  let row;

  beforeEach(async () => {
    const id = getRowId();
    await runOperationOn('2027-01-10', operationType, {id, changes: {[fieldName]: 'Newer'}});
    await runOperationOn('2027-01-08', operationType, {
      id,
      changes: {[fieldName]: 'Older', ...otherChanges},
    });
    row = await shop.store.getRow(tableName, id);
  });

  test('keeps the newer value of a field', () => {
    expect(row[fieldName]).toBe('Newer');
  });

  test('changes its other fields', () => {
    expect(row).toMatchObject(otherChanges);
  });
});

test('a two-day-old price edit does not overwrite a newer one', async () => {
  await editCable('2027-01-10', {priceMinor: 70_00});

  await editCable('2027-01-08', {priceMinor: 60_00});

  expect(await getCable()).toMatchObject({priceMinor: 70_00});
});

test('an older markup does not overwrite a newer one', async () => {
  await runOperationOn('2027-01-10', 'emiTenure.save', {months: 3, markupPct: 8});

  await runOperationOn('2027-01-08', 'emiTenure.save', {months: 3, markupPct: 5});

  expect(await shop.store.listRows('emiTenures')).toMatchObject([{markupPct: 8}]);
});

test('an edit dated in the future does not block later edits', async () => {
  await editCable('2030-01-01', {priceMinor: 70_00});

  await editCable('2027-01-08', {priceMinor: 60_00});

  expect(await getCable()).toMatchObject({priceMinor: 60_00});
});

test('an edit from a slightly fast clock still supersedes an old one', async () => {
  shop.serverTimes.receivedAt = '2027-01-10T05:57:00.000Z';
  await editCable('2027-01-10', {priceMinor: 70_00});

  await editCable('2027-01-08', {priceMinor: 60_00});

  expect(await getCable()).toMatchObject({priceMinor: 70_00});
});

describe.each([
  ['piece price', '2027-01-10', '2027-01-08', PIECE_PRICING],
  ['change to packs', '2027-01-08', '2027-01-10', PACK_PRICING],
])('a later %s keeps its whole pricing', (_description, priceDate, unitDate, expectedPricing) => {
  const editPrice = () => editCable(priceDate, {priceMinor: 80_00}, PIECE_PRICING);
  const editUnit = () =>
    editCable(unitDate, {sellUnit: 'pack', priceMinor: 250_00, costMinor: 150_00}, PACK_PRICING);

  test.each([
    ['price', editPrice, editUnit],
    ['unit', editUnit, editPrice],
  ])('when the %s syncs first', async (_name, syncFirstEdit, syncSecondEdit) => {
    await syncFirstEdit();
    await syncSecondEdit();

    expect(await getCable()).toMatchObject(expectedPricing);
  });
});
