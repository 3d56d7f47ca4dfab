import {screen} from '@testing-library/react-native';
import {deriveSaleLineId} from '@torit/domain';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {
  openInventoryOffline,
  openInventoryOnSecondDevice,
  openUnit,
} from '../../../__tests__/support/inventoryDriver';
import {
  fillClaimForm,
  IN_STOCK_IMEI,
  openServiceTab,
  setUpShopWithSoldUnit,
  SOLD_IMEI,
} from '../../../__tests__/support/serviceDriver';
import {addDevice, returnLines} from '../../../dev/devices';
import {buildTradeInPayload} from '../../../dev/fixtures';

async function openFaultyReturn() {
  const {device, saleId} = await setUpShopWithSoldUnit();
  const lines = [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty: true}];
  await returnLines(device, saleId, lines);
  await openInventoryOffline(device);
  await openUnit(SOLD_IMEI);
  return device;
}

test.each([
  ['Write off', 'Write off this unit', 'Written off', {}],
  ['Restock', 'Put back in stock', 'Restocked', {'Resale price': '42,000'}],
])(
  'an offline "%s" appears on a second device',
  async (action, confirmLabel, eventName, valuesByLabel) => {
    const device = await openFaultyReturn();
    await pressButton(action);
    for (const [label, value] of Object.entries({Reason: 'Checked', ...valuesByLabel})) {
      await fillField(label, value);
    }
    await pressButton(confirmLabel);
    await screen.findByText('Saved');

    await openInventoryOnSecondDevice(device);
    await openUnit(SOLD_IMEI);

    expect(
      await screen.findByLabelText(`${eventName} · Checked: 7 Jan 2027, 12:00 PM · Nadia Rahman`),
    ).toBeVisible();
  },
);

test('requires a reason for a write-off', async () => {
  const {device} = await setUpShopWithSoldUnit();
  await openInventoryOffline(device);
  await openUnit(IN_STOCK_IMEI);
  await pressButton('Write off');

  await pressButton('Write off this unit');

  expect(await screen.findByText('This is required')).toBeVisible();
});

test('shows a return with its reason', async () => {
  await openFaultyReturn();

  expect(screen.getByText('7 Jan 2027 · Customer changed their mind')).toBeVisible();
});

test('shows the trade-in of a used unit', async () => {
  const {device, product} = await setUpShopWithSoldUnit();
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({
      productId: product.id,
      branchId: device.session.branchId,
      serial: SOLD_IMEI,
    }),
  );
  await openInventoryOffline(device);

  await openUnit(SOLD_IMEI);

  expect(screen.getByRole('button', {name: 'Grade B'})).toBeVisible();
});

test.each([
  ['2028-01-07T17:59:00.000Z', 'Warranty until 7 Jan 2028'],
  ['2028-01-07T18:00:00.000Z', 'Warranty ended on 7 Jan 2028'],
])('at %s shows "%s"', async (timestamp, expectedText) => {
  const {device} = await setUpShopWithSoldUnit();
  device.clock.setTime(timestamp);
  await openInventoryOffline(device);

  await openUnit(SOLD_IMEI);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('opens a claim for a sold unit', async () => {
  const {device} = await setUpShopWithSoldUnit();
  await openInventoryOffline(device);
  await openUnit(SOLD_IMEI);

  await pressButton('New claim');

  expect(await screen.findByLabelText('Fault')).toBeVisible();
});

test('shows a stock clerk the sale without links to it or to a claim', async () => {
  const {device} = await setUpShopWithSoldUnit();
  await openInventoryOffline(await addDevice(device, {roles: ['stock_clerk']}));

  await openUnit(SOLD_IMEI);

  expect(screen.getByText('BR1-2026-27-000001')).toBeVisible();
  expect(screen.queryByRole('button', {name: /BR1-2026-27-000001|New claim/})).toBeNull();
});

test('hides the cost and the product link from the service desk', async () => {
  const {device} = await setUpShopWithSoldUnit();
  await openServiceTab(await addDevice(device, {roles: ['service_desk']}));
  await fillClaimForm();
  await pressButton('Save claim');
  await screen.findByLabelText(/^Received: /);

  await pressButton(SOLD_IMEI);

  expect(await screen.findByLabelText('Branch: Mirpur')).toBeVisible();
  expect(screen.queryByLabelText(/^Cost: /)).toBeNull();
  expect(screen.queryByRole('button', {name: SOLD_IMEI})).toBeNull();
});
