import {addDevice, sellLines, stockBulkProduct} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {setUpShop} from '../support/fakeShop';

let ownerDevice;
let product;

beforeEach(async () => {
  ({device: ownerDevice} = await setUpShop());
  product = await stockBulkProduct(ownerDevice, 10, {priceMinor: 1_000_00});
});

async function sellAndListFlags(role: string, unitPriceMinor: number) {
  await ownerDevice.syncNow();
  const device = role === 'owner' ? ownerDevice : await addDevice(ownerDevice, {roles: [role]});
  await sellLines(device, [buildBulkLine(product, {unitPriceMinor})]);
  await device.syncNow();
  await ownerDevice.syncNow();
  return ownerDevice.listRows('flaggedOperations');
}

test("a cashier's sale beyond the limit is listed for the owner", async () => {
  expect(await sellAndListFlags('cashier', 899_00)).toMatchObject([
    {reason: 'large_reduction', amountMinor: 101_00},
  ]);
});

test.each([
  ['cashier', 900_00],
  ['owner', 100_00],
])("the %s's sale at %i poisha is not listed", async (role, unitPriceMinor) => {
  expect(await sellAndListFlags(role, unitPriceMinor)).toEqual([]);
});

test("the limit is the shop's own", async () => {
  await ownerDevice.commitOperation('business.update', {changes: {reductionLimitPct: 25}});

  expect(await sellAndListFlags('cashier', 750_00)).toEqual([]);
});
