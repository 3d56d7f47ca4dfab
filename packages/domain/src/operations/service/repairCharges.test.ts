import {createMemoryTenantStore} from '../../../../../dev/fakeServer/memoryTenantStore';
import {
  buildOutsideClaimPayload,
  buildRepairLine,
  createShopInStore,
} from '../../../../../dev/fixtures';
import {getUnpaidCharge} from './repairCharges';

let shop;
let id;

beforeEach(async () => {
  shop = await createShopInStore(createMemoryTenantStore());
  const payload = buildOutsideClaimPayload({branchId: shop.branchId, chargeMinor: 1_500_00});
  await shop.runOperation('rma.create', payload);
  id = payload.id;
});

const getClaim = () => shop.store.getRow('rmaClaims', id);
const sellRepair = () => shop.sellLines([buildRepairLine(id, 1_500_00)]);
const setCharge = chargeMinor => shop.runOperation('rma.setCharge', {id, chargeMinor});

async function moveClaim(...statuses) {
  for (const status of statuses) {
    await shop.runOperation('rma.transition', {id, status, replacementUnitId: null});
  }
}

test('an outside device is a paid repair', async () => {
  expect(await getClaim()).toMatchObject({isPaidRepair: true, saleId: null, stockUnitId: null});
});

test('a charge stays unpaid after the device is collected', async () => {
  await moveClaim('diagnosing', 'repaired', 'returned_to_customer');

  expect(getUnpaidCharge(await getClaim())).toBe(1_500_00);
});

test('rejecting the claim removes an unpaid charge', async () => {
  await moveClaim('rejected');

  expect(getUnpaidCharge(await getClaim())).toBe(0);
});

test('a sale pays the charge', async () => {
  const {saleId} = await sellRepair();

  expect(await getClaim()).toMatchObject({chargeSaleIds: [saleId]});
});

test('a second sale of the charge is a conflict', async () => {
  await sellRepair();

  await sellRepair();

  expect(shop.issues).toMatchObject([{reason: 'repair_already_charged', amountMinor: 1_500_00}]);
});

test.each([
  ['voidSale', 1_500_00],
  ['returnFirstLine', 0],
])('after %s the unpaid charge is %i', async (methodName, expectedMinor) => {
  const {saleId} = await sellRepair();

  await shop[methodName](saleId);

  expect(getUnpaidCharge(await getClaim())).toBe(expectedMinor);
});

test('voiding one of two sales leaves the charge paid', async () => {
  const firstSale = await sellRepair();
  const secondSale = await sellRepair();

  await shop.voidSale(firstSale.saleId);

  expect(await getClaim()).toMatchObject({chargeSaleIds: [secondSale.saleId]});
});

test.each([
  ['before', [() => setCharge(2_000_00), sellRepair]],
  ['after', [sellRepair, () => setCharge(2_000_00)]],
])('reports a new charge that arrives %s the sale of the old one', async (_order, steps) => {
  for (const runStep of steps) {
    await runStep();
  }

  expect(shop.issues).toMatchObject([{reason: 'repair_charge_changed', amountMinor: 2_000_00}]);
  expect(await getClaim()).toMatchObject({chargeMinor: 1_500_00});
});

test.each([
  ['two lines', line => [line, line]],
  ['a quantity of 2', line => [{...line, qty: 2}]],
])('one sale cannot charge it with %s', async (_description, buildLines) => {
  await expect(shop.sellLines(buildLines(buildRepairLine(id, 1_500_00)))).rejects.toMatchObject({
    reason: 'invalid_operation',
  });
});
