import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {buildCart} from '../../../__tests__/support/carts';
import {completeSale} from '../../../__tests__/support/checkoutDriver';
import {setUpShopWithRepair} from '../../../__tests__/support/claimShop';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {loadCartLines, openSell} from '../../../__tests__/support/sellDriver';
import {confirmTransition, openServiceTab} from '../../../__tests__/support/serviceDriver';
import {addDevice} from '../../../dev/devices';
import {buildRepairLine} from '../../../dev/fixtures';
import {createEmptyCart} from '../../cart/cart';
import {listHeldCarts, swapActiveCart} from '../../services/cart.service';

async function addRepairFromSell() {
  await pressButton('Repairs to charge (1)');
  await pressButton(/৳1,500 to pay/);
  await screen.findByRole('button', {name: /^Checkout/});
}

test('takes in a device bought elsewhere, with the serial that was not found', async () => {
  const {device} = await setUpShop();
  await openServiceTab(device);
  await pressButton('New claim');
  await fillField('Serial or IMEI', '352099001761481');
  await screen.findByText(/^No unit of this shop/);
  await selectOption('Not ours');
  await fillField('Device', 'Oppo A17');
  await fillField('Customer’s name', 'Karim Uddin');
  await fillField('Customer’s phone', '+8801812345678');
  await fillField('Fault', 'Broken screen');
  await fillField(/^Repair charge/, '1,500');

  await pressButton('Save claim');
  await screen.findByLabelText(/^Received: /);

  expect(await device.listRows('rmaClaims')).toMatchObject([
    {deviceSerial: '352099001761481', customerPhone: '01812345678', chargeMinor: 1_500_00},
  ]);
});

test('a cashier on another phone sells the charge', async () => {
  const {device} = await setUpShopWithRepair();
  const cashierDevice = await addDevice(device, {roles: ['cashier']});
  await openSell(cashierDevice);

  await addRepairFromSell();
  await pressButton(/^Checkout/);
  await completeSale();

  const [sale] = await cashierDevice.listRows('sales');
  expect(sale.totalMinor).toBe(1_500_00);
  expect(await cashierDevice.listRows('rmaClaims')).toMatchObject([{chargeSaleIds: [sale.id]}]);
});

test('adding the charge again replaces its outdated line', async () => {
  const {device, claimId} = await setUpShopWithRepair();
  await openSell(device, buildCart([buildRepairLine(claimId, 900_00)]).lines);

  await addRepairFromSell();

  expect(await loadCartLines(device)).toMatchObject([{claimId, unitPriceMinor: 1_500_00}]);
});

test('adding the charge resumes the held cart that has it', async () => {
  const {device, claimId} = await setUpShopWithRepair();
  const cart = buildCart([buildRepairLine(claimId, 1_500_00)]);
  await swapActiveCart(device.session, cart, createEmptyCart());
  await openSell(device);

  await addRepairFromSell();

  expect(await listHeldCarts(device.session)).toEqual([]);
});

test('handing the device back names an unpaid charge', async () => {
  const {device} = await setUpShopWithRepair();
  await openServiceTab(await addDevice(device, {roles: ['service_desk']}));
  await pressButton(/Oppo A17/);
  await pressButton('Start diagnosis');
  await confirmTransition('Mark repaired');

  await pressButton('Return to customer');

  expect(await screen.findByText(/^৳1,500 has not been paid/)).toBeVisible();
});
