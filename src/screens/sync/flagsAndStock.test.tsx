import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {returnFirstLine} from '../../../__tests__/support/reportShop';
import {openSyncIssuesOffline, syncToNewDevice} from '../../../__tests__/support/syncScreens';
import {
  addDevice,
  collectInstalment,
  sellLines,
  sellUnit,
  signInDevice,
  stockBulkProduct,
  stockSerializedProduct,
} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';

async function setUpDuplicateSerial() {
  const {device} = await setUpShop();
  const otherDevice = await addDevice(device);
  await stockSerializedProduct(otherDevice, ['SN-A1']);
  await stockSerializedProduct(device, ['SN-A1']);
  await otherDevice.syncNow();
  await device.syncNow();
  return device;
}

test('the badge tells the owner of an issue', async () => {
  await renderApp(await setUpDuplicateSerial());

  expect(await screen.findByRole('button', {name: 'Sync status: 1 issue'})).toBeOnTheScreen();
});

test('a reviewed flag is reviewed on another device too', async () => {
  const device = await setUpDuplicateSerial();
  await openSyncIssuesOffline(device);
  await screen.findByText('SN-A1');

  await pressButton('Mark as reviewed');
  await screen.findByText('Nothing to review');

  const otherDevice = await syncToNewDevice(device);
  expect(await otherDevice.listRows('flaggedOperations')).toMatchObject([{isReviewed: true}]);
});

test('opens the sale of a cashier who was deactivated before it synced', async () => {
  const {device} = await setUpShop();
  const cable = await stockBulkProduct(device, 10);
  const cashierDevice = await addDevice(device, {roles: ['cashier']});
  await sellLines(cashierDevice, [buildBulkLine(cable)]);
  await device.session.apiClient.sendRequest('PATCH', `/staff/${cashierDevice.session.staffId}`, {
    active: false,
  });
  await openSyncIssuesOffline(await signInDevice(cashierDevice));
  await screen.findByText(/after the staff member was deactivated/);

  await pressButton('Open sale');

  expect(await screen.findByLabelText('Sold by: Karim Hossain')).toBeOnTheScreen();
});

test('shows both payments of a plan that was collected twice', async () => {
  const {device} = await setUpShop();
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  const saleId = await sellLines(device, [buildBulkLine(await stockBulkProduct(device, 1))], {
    customer,
    payments: [{method: 'emi', trxId: null, amountMinor: 50_00}],
    emiTenure: {months: 1, markupPct: 0},
  });
  const otherDevice = await addDevice(device);
  await collectInstalment(otherDevice, saleId, 0);
  await collectInstalment(device, saleId, 0, {method: 'walletA', trxId: 'BK7A2C9D1E'});
  await otherDevice.syncNow();
  await device.syncNow();

  await openSyncIssuesOffline(device);

  expect(await screen.findByText('Cash')).toBeOnTheScreen();
  expect(screen.getByText('bKash · BK7A2C9D1E')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open payments'})).toBeOnTheScreen();
});

test('shows the first device the amount, the item and the next step of a double refund', async () => {
  const {device} = await setUpShop();
  const saleId = await sellUnit(device, await stockSerializedProduct(device, ['SN-A1']), 'SN-A1');
  const otherDevice = await addDevice(device);
  for (const refundingDevice of [device, otherDevice]) {
    await returnFirstLine(refundingDevice, saleId);
    await refundingDevice.syncNow();
  }
  await device.syncNow();

  await openSyncIssuesOffline(device);

  expect(await screen.findByLabelText('Paid out too much: ৳43,500.00')).toBeOnTheScreen();
  expect(screen.getByText('SN-A1')).toBeOnTheScreen();
  expect(screen.getByText(/ask for this amount back/)).toBeOnTheScreen();
});

test('opens a product that two devices oversold', async () => {
  const {device} = await setUpShop();
  const lines = [buildBulkLine(await stockBulkProduct(device, 4), {qty: 3})];
  const otherDevice = await addDevice(device);
  await sellLines(otherDevice, lines);
  await sellLines(device, lines);
  await otherDevice.syncNow();
  await device.syncNow();
  await openSyncIssuesOffline(device);

  await pressButton(/2 pcs short/);

  expect(await screen.findByRole('heading', {name: 'Type-C cable'})).toBeOnTheScreen();
});
