import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openSyncIssuesOffline,
  openSyncStatus,
  syncToNewDevice,
} from '../../../__tests__/support/syncScreens';
import {
  addDevice,
  sellUnit,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../../dev/devices';
import {buildBranch, buildCustomer} from '../../../dev/fixtures';
import {outbox, rejectedOperations} from '../../database/schema';
import {readNextBatch} from '../../sync/outbox';

/** Stores the outbox as a server fault would leave it, because no valid sale is ever rejected. */
async function rejectOutbox({session: {database}}: SignedInDevice) {
  const operations = await readNextBatch(database.orm);
  await database.orm.delete(outbox);
  await database.orm
    .insert(rejectedOperations)
    .values(operations.map(operation => ({...operation, reason: 'processing_failed' as const})));
  return operations;
}

async function setUpRejectedSale() {
  const {device} = await setUpShop();
  const phone = await stockSerializedProduct(device, ['A1']);
  await device.syncNow();
  await sellUnit(device, phone, 'A1');
  await rejectOutbox(device);
  return device;
}

async function setUpRejectedBranch() {
  const {device} = await setUpShop();
  const otherDevice = await addDevice(device);
  await otherDevice.commitOperation('branch.create', buildBranch({name: 'Savar', code: 'BR2'}));
  await device.commitOperation('branch.create', buildBranch({name: 'Uttara', code: 'BR2'}));
  await otherDevice.syncNow();
  await device.syncNow();
  return device;
}

test('describes a rejected operation and its reason', async () => {
  await openSyncIssuesOffline(await setUpRejectedBranch());

  expect(await screen.findByText('New branch')).toBeOnTheScreen();
  expect(screen.getByText('Uttara')).toBeOnTheScreen();
  expect(screen.getByText('Nadia Rahman · 7 Jan 2027, 12:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Another branch has this code: BR2')).toBeOnTheScreen();
});

test('discards an operation after confirmation', async () => {
  await openSyncIssuesOffline(await setUpRejectedBranch());

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('does not offer to discard a sale', async () => {
  await openSyncIssuesOffline(await setUpRejectedSale());

  await screen.findByText('BR1-2026-27-P1-1 · Galaxy A55 · A1 · ৳43,500.00');
  expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
});

test('a retried sale reaches another device', async () => {
  const device = await setUpRejectedSale();
  await openSyncIssuesOffline(device);

  await pressButton('Retry');

  const otherDevice = await syncToNewDevice(device);
  expect(await otherDevice.listRows('sales')).toMatchObject([{receiptNo: 'BR1-2026-27-000001'}]);
});

test('Retry all applies an operation after the one that it depends on', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  await rejectOutbox(device);
  await openSyncIssuesOffline(device);

  await pressButton('Retry all');

  const otherDevice = await syncToNewDevice(device);
  expect(await otherDevice.listRows('bulkStocks')).toMatchObject([{qty: 10}]);
});

test('operations retried in reverse keep their ids and order', async () => {
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  const originalOperations = await rejectOutbox(device);
  await openSyncIssuesOffline(device);

  const [, lastRetryButton] = await screen.findAllByRole('button', {name: 'Retry'});
  await runInApp(() => fireEvent.press(lastRetryButton));
  await pressButton('Retry');

  expect(await readNextBatch(device.session.database.orm)).toEqual(originalOperations);
});

test('tells a cashier to show the phone to the owner', async () => {
  const cashierDevice = await addDevice((await setUpShop()).device, {roles: ['cashier']});
  await cashierDevice.commitOperation('customer.create', buildCustomer());
  await rejectOutbox(cashierDevice);

  await openSyncStatus(cashierDevice);

  expect(
    await screen.findByText('The server did not accept 1 change. Show this phone to the owner.'),
  ).toBeOnTheScreen();
});
