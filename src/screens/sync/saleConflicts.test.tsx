import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton, runInApp, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openSyncIssuesOffline,
  openSyncStatus,
  syncToNewDevice,
} from '../../../__tests__/support/syncScreens';
import {
  addDevice,
  sellLines,
  sellUnit,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../../dev/devices';
import {buildCustomer, buildSerializedLine} from '../../../dev/fixtures';
import {replaceRows} from '../../database/serverRows';
import {getSaleRecord} from '../../services/saleRecord.service';

/** A cashier sells A1 and syncs first; the owner sells `serial` with the same `options`. */
async function setUpConflict(serial: string, options?: Parameters<typeof sellUnit>[3]) {
  const {device} = await setUpShop();
  const phone = await stockSerializedProduct(device, ['A1', 'A2']);
  const cashierDevice = await addDevice(device, {roles: ['cashier']});
  await sellUnit(cashierDevice, phone, 'A1', options);
  const saleId = await sellUnit(device, phone, serial, options);
  await cashierDevice.syncNow();
  await device.syncNow();
  return {device, cashierDevice, saleId};
}

const setUpSerialConflict = () => setUpConflict('A1');
const setUpTrxIdConflict = () =>
  setUpConflict('A2', {
    payments: [{method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 43_500_00}],
  });

async function downloadSale(device: SignedInDevice, saleId: string) {
  const otherDevice = await syncToNewDevice(device);
  return getSaleRecord(otherDevice.session.database.orm, saleId);
}

test.each([
  ['Galaxy A55 (A1) was already sold or not in stock', setUpSerialConflict],
  ['bKash transaction ID BK7A2C9D1E was already used', setUpTrxIdConflict],
])('shows both sales when %s', async (expectedMessage, setUp) => {
  await openSyncIssuesOffline((await setUp()).device);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /BR1-2026-27-P1-1/})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /BR1-2026-27-000001/})).toBeOnTheScreen();
});

test('another unit resolves a serial that was sold twice', async () => {
  const {device, saleId} = await setUpSerialConflict();
  await openSyncIssuesOffline(device);

  await pressButton('Choose another unit');
  await selectOption('A2');
  await pressButton('Save');
  await screen.findByText('Serial A2');

  expect(await downloadSale(device, saleId)).toMatchObject({
    sale: {receiptNo: 'BR1-2026-27-000002'},
    lines: [{serial: 'A2'}],
  });
});

test('a unit that is chosen for one line is not offered for another', async () => {
  const {device} = await setUpShop();
  const phone = await stockSerializedProduct(device, ['A1', 'A2', 'A3']);
  const otherDevice = await addDevice(device);
  const lines = ['A1', 'A2'].map(serial =>
    buildSerializedLine(phone, device.session.businessId, serial),
  );
  await sellLines(otherDevice, lines);
  await sellLines(device, lines);
  await otherDevice.syncNow();
  await device.syncNow();
  await openSyncIssuesOffline(device);
  await pressButton('Choose another unit');
  const [option] = await screen.findAllByRole('radio', {name: 'A3'});

  await runInApp(() => fireEvent.press(option));

  expect(screen.getAllByRole('radio', {name: 'A3'})).toHaveLength(1);
});

test('a corrected transaction ID resolves a duplicate', async () => {
  const {device, saleId} = await setUpTrxIdConflict();
  await openSyncIssuesOffline(device);

  await pressButton('Correct the transaction ID');
  await fillField('bKash transaction ID', 'bk7a2c9d2f');
  await pressButton('Save');

  expect(await downloadSale(device, saleId)).toMatchObject({
    sale: {receiptNo: 'BR1-2026-27-000002'},
    payments: [{trxId: 'BK7A2C9D2F'}],
  });
});

test.each([
  ['BK7', 'A transaction ID has 8 to 12 letters and digits'],
  ['BK7A2C9D1E', 'This transaction ID has already been used: BK7A2C9D1E'],
])('refuses the correction %s', async (trxId, expectedMessage) => {
  await openSyncIssuesOffline((await setUpTrxIdConflict()).device);

  await pressButton('Correct the transaction ID');
  await fillField('bKash transaction ID', trxId);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a void resolves a conflict', async () => {
  const {device, saleId} = await setUpSerialConflict();
  await openSyncIssuesOffline(device);

  await pressButton('Void this sale');
  await fillField('Reason', 'Entered twice');
  await pressButton('Void sale');
  await screen.findByText('Nothing to review');

  expect(await downloadSale(device, saleId)).toMatchObject({
    sale: {receiptNo: 'BR1-2026-27-000002', voided: true},
  });
});

test('a sale to a customer that the server lacks can be accepted', async () => {
  const {device} = await setUpShop();
  const customer = buildCustomer();
  await replaceRows(device.session.database.orm, 'customers', [customer]);
  const saleId = await sellUnit(device, await stockSerializedProduct(device, ['A1']), 'A1', {
    customer,
  });
  await device.syncNow();
  await openSyncIssuesOffline(device);

  await pressButton('Accept as sold');

  expect(await downloadSale(device, saleId)).toMatchObject({
    sale: {receiptNo: 'BR1-2026-27-000001'},
  });
});

test('a cashier is not offered Sync issues', async () => {
  const {cashierDevice} = await setUpSerialConflict();
  await cashierDevice.syncNow();

  await openSyncStatus(cashierDevice);

  await screen.findByText('Synced');
  expect(screen.queryByText('Sync issues')).toBeNull();
});
