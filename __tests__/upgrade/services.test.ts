import {listHeldCarts, loadActiveCart} from '../../src/services/cart.service';
import {openReleasedDevice} from '../support/releasedDevice';

let device;

beforeAll(async () => {
  device = await openReleasedDevice('ownerDevice');
});

test.each(['products', 'saleLines'])('no released row of %s is a service', async tableName => {
  const rows = await device.listRows(tableName);

  expect(new Set(rows.map(row => row.isService))).toEqual(new Set([false]));
});

test('no line of a released cart is a service', async () => {
  const [heldCart] = await listHeldCarts(device.session);
  const lines = [...(await loadActiveCart(device.session)).lines, ...heldCart.cart.lines];

  expect(new Set(lines.map(line => line.isService))).toEqual(new Set([false]));
});

test('an upgraded shop has a reduction limit of 10%', async () => {
  expect(await device.listRows('businesses')).toMatchObject([{reductionLimitPct: 10}]);
});
