// The server needs the serial to find the unit; see __tests__/sync/correctedSerials.test.ts.
import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {openInventoryOffline, openUnit} from '../../../__tests__/support/inventoryDriver';
import {
  fillClaimForm,
  IN_STOCK_IMEI,
  openServiceTab,
  setUpShopWithSoldUnit,
  SOLD_IMEI,
} from '../../../__tests__/support/serviceDriver';
import {outbox} from '../../database/schema';

let device;

beforeEach(async () => {
  ({device} = await setUpShopWithSoldUnit());
  device.setConnected(false);
});

async function getLastPayload() {
  const rows = await device.session.database.orm.select().from(outbox).orderBy(outbox.queueIndex);
  return rows.at(-1).payload;
}

async function writeOffUnit() {
  await openInventoryOffline(device);
  await openUnit(IN_STOCK_IMEI);
  await pressButton('Write off');
  await fillField('Reason', 'Damaged');
  await pressButton('Write off this unit');
  await screen.findByRole('button', {name: 'Restock'});
}

async function saveClaim() {
  await openServiceTab(device);
  await fillClaimForm();
  await pressButton('Save claim');
  await screen.findByLabelText(/^Received: /);
}

test('a write-off names the serial', async () => {
  await writeOffUnit();

  expect(await getLastPayload()).toMatchObject({reason: 'Damaged', serial: IN_STOCK_IMEI});
});

test('a restock names the serial', async () => {
  await writeOffUnit();
  await pressButton('Restock');
  await fillField('Reason', 'Found');

  await pressButton('Put back in stock');

  await screen.findByText('Restocked');
  expect(await getLastPayload()).toMatchObject({reason: 'Found', serial: IN_STOCK_IMEI});
});

test('a correction names the previous serial', async () => {
  await openInventoryOffline(device);
  await openUnit(IN_STOCK_IMEI);
  await pressButton('Correct');
  await fillField('Serial or IMEI', 'B1');

  await pressButton('Save');

  await screen.findByText('Corrected');
  expect(await getLastPayload()).toMatchObject({previousUnit: {serial: IN_STOCK_IMEI}});
});

test('a claim names the serial', async () => {
  await saveClaim();

  expect(await getLastPayload()).toMatchObject({serial: SOLD_IMEI});
});

test('a replacement names the serial', async () => {
  await saveClaim();
  await pressButton('Start diagnosis');
  await pressButton('Replace');
  await selectOption(IN_STOCK_IMEI);

  await pressButton('Confirm replacement');

  await screen.findByLabelText(/^Replaced: /);
  expect(await getLastPayload()).toMatchObject({replacementSerial: IN_STOCK_IMEI});
});
