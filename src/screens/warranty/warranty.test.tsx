import {screen} from '@testing-library/react-native';
import {fillField, pressButton, runInApp, selectOption} from '../../../__tests__/support/appDriver';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {
  confirmTransition,
  fillClaimForm,
  IN_STOCK_IMEI,
  openServiceTab,
  setUpShopWithSoldUnit,
  SOLD_IMEI,
  switchToSecondDevice,
  takePhotos,
} from '../../../__tests__/support/serviceDriver';
import {sellUnit, stockSerializedProduct} from '../../../dev/devices';

async function openClaimList() {
  const {device} = await setUpShopWithSoldUnit();
  await openServiceTab(device);
  return device;
}

async function saveNewClaim() {
  const device = await openClaimList();
  await fillClaimForm();
  await pressButton('Save claim');
  await screen.findByLabelText(/^Received: /);
  return device;
}

describe('claim intake', () => {
  test('shows a claim logged offline, with its history and photo, on a second device', async () => {
    const {device} = await setUpShopWithSoldUnit();
    device.setConnected(false);
    await openServiceTab(device);
    await fillClaimForm();
    await takePhotos('Photos', 1);
    await pressButton('Done');
    await pressButton('Save claim');
    await pressButton('Start diagnosis');
    await screen.findByLabelText(/^Diagnosing: /);

    await openServiceTab(await switchToSecondDevice(device, ['service_desk']));
    await pressButton(SOLD_IMEI);

    expect(await screen.findByText('Does not charge')).toBeVisible();
    expect(
      await screen.findByLabelText('Diagnosing: 7 Jan 2027, 12:00 PM · Nadia Rahman'),
    ).toBeVisible();
    expect(await screen.findByRole('button', {name: 'Photo 1'})).toBeVisible();
  });

  test('shows the sale and the warranty of a scanned unit', async () => {
    const device = await openClaimList();
    await pressButton('New claim');

    await pressButton('Scan');
    await runInApp(() => device.camera.scanCode(SOLD_IMEI));

    expect(await screen.findByLabelText('Receipt: BR1-2026-27-000001')).toBeVisible();
    expect(screen.getByLabelText('Warranty until: 7 Jan 2028')).toBeVisible();
  });

  test('offers a choice when several serials end with the typed text', async () => {
    const {device} = await setUpShopWithSoldUnit();
    const product = await stockSerializedProduct(device, ['SN-37518'], {warrantyMonths: 6});
    await sellUnit(device, product, 'SN-37518');
    await openServiceTab(device);
    await pressButton('New claim');

    await fillField('Serial or IMEI', '37518');
    await pressButton('SN-37518');

    expect(await screen.findByLabelText('Warranty until: 7 Jul 2027')).toBeVisible();
  });

  test.each([
    ['an unknown', '111112222233333', 'No unit of this shop has this serial'],
    ['an unsold', IN_STOCK_IMEI, 'This unit is still in stock. Only a sold unit can have a claim'],
  ])('refuses %s unit', async (_description, serial, expectedMessage) => {
    await openClaimList();
    await pressButton('New claim');

    await fillField('Serial or IMEI', serial);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Save claim'})).toBeDisabled();
  });

  test('leads to the open claim of a unit that is already in service', async () => {
    await saveNewClaim();
    await pressButton('Back');
    await pressButton('New claim');

    await fillField('Serial or IMEI', SOLD_IMEI);
    await pressButton('View claim');

    expect(await screen.findByText('Does not charge')).toBeVisible();
  });

  test.each([
    ['2028-01-07T17:59:00.000Z', 'Under warranty', 'Under warranty'],
    [
      '2028-01-07T18:00:00.000Z',
      'The warranty ended on 7 Jan 2028. This will be a paid repair',
      'Paid repair',
    ],
  ])(
    'at %s says "%s" and marks the claim "%s"',
    async (timestamp, expectedNotice, expectedBadge) => {
      const {device} = await setUpShopWithSoldUnit();
      device.setConnected(false);
      device.clock.setTime(timestamp);
      await openServiceTab(device);

      await fillClaimForm();
      expect(screen.getByText(expectedNotice)).toBeVisible();
      await pressButton('Save claim');

      expect(await screen.findByRole('button', {name: expectedBadge})).toBeVisible();
    },
  );

  test('starts with the serial when it is opened from the unit detail', async () => {
    await saveNewClaim();
    await confirmTransition('Reject');
    await confirmTransition('Return to customer');
    await pressButton(SOLD_IMEI);

    await pressButton('New claim');
    await screen.findByLabelText('Fault');

    expect(screen.getByLabelText('Serial or IMEI')).toHaveDisplayValue(SOLD_IMEI);
  });

  test('asks before discarding a typed fault', async () => {
    await openClaimList();
    await fillClaimForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeVisible();
  });
});

describe('claim detail', () => {
  test('offers only the valid transitions', async () => {
    await saveNewClaim();

    const buttons = screen.getAllByRole('button', {
      name: /^(Start|Send|Mark|Replace|Reject|Return)/,
    });

    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Start diagnosis',
      'Send to vendor',
      'Reject',
    ]);
  });

  test('opens the claim slip', async () => {
    await saveNewClaim();

    await pressButton('Claim slip');

    expect(await findPreviewText()).toContain('Does not charge');
  });

  test('keeps the status when the confirmation is cancelled', async () => {
    const device = await saveNewClaim();

    await pressButton('Reject');
    await pressButton('Cancel');

    expect(await device.listRows('rmaClaims')).toMatchObject([{status: 'received'}]);
  });

  test('selects a scanned replacement', async () => {
    const device = await saveNewClaim();
    await pressButton('Start diagnosis');
    await pressButton('Replace');

    await pressButton('Scan');
    await runInApp(() => device.camera.scanCode(IN_STOCK_IMEI));

    expect(await screen.findByRole('radio', {name: IN_STOCK_IMEI})).toBeChecked();
  });

  test('asks before replacing under an expired warranty', async () => {
    const {device, setTime} = await setUpShopWithSoldUnit();
    device.setConnected(false);
    setTime('2028-01-08T06:00:00.000Z');
    await openServiceTab(device);
    await fillClaimForm();
    await pressButton('Save claim');
    await pressButton('Start diagnosis');
    await pressButton('Replace');
    await selectOption(IN_STOCK_IMEI);

    await pressButton('Confirm replacement');

    expect(await screen.findByText(/^The warranty ended on 7 Jan 2028.* ৳43,500/)).toBeVisible();
    expect(await device.listRows('rmaClaims')).toMatchObject([{status: 'diagnosing'}]);
  });

  test('issues the chosen replacement with the original expiry', async () => {
    const device = await saveNewClaim();
    await pressButton('Start diagnosis');

    await pressButton('Replace');
    await selectOption(IN_STOCK_IMEI);
    await pressButton('Confirm replacement');
    await screen.findByLabelText(/^Replaced: /);

    expect(await device.listRows('stockUnits')).toContainEqual(
      expect.objectContaining({serial: IN_STOCK_IMEI, status: 'sold', warrantyUntil: '2028-01-07'}),
    );
  });
});

test('the faulty unit of a replacement is restocked as used', async () => {
  const device = await saveNewClaim();
  await pressButton('Start diagnosis');
  await pressButton('Replace');
  await selectOption(IN_STOCK_IMEI);
  await pressButton('Confirm replacement');
  await screen.findByLabelText(/^Replaced: /);
  await pressButton(SOLD_IMEI);

  await pressButton('Restock');
  await fillField('Reason', 'Repaired');
  await fillField('Resale price', '30,000');
  await fillField('Resale warranty (months)', '3');
  await pressButton('Put back in stock');
  await pressButton('Save anyway');
  await screen.findByText('Saved');

  expect(
    (await device.listRows('stockUnits')).find(({serial}) => serial === SOLD_IMEI),
  ).toMatchObject({
    status: 'in_stock',
    source: 'trade_in',
    resalePriceMinor: 30_000_00,
    resaleWarrantyMonths: 3,
  });
});

test('lists a returned claim under its status and not under Open', async () => {
  await saveNewClaim();
  await confirmTransition('Reject');
  await confirmTransition('Return to customer');

  await pressButton('Back');
  expect(await screen.findByText('No open claims')).toBeVisible();
  await selectOption('Returned to customer');

  expect(await screen.findByRole('button', {name: SOLD_IMEI})).toBeVisible();
});

test('a search also finds a closed claim', async () => {
  await saveNewClaim();
  await confirmTransition('Reject');
  await confirmTransition('Return to customer');
  await pressButton('Back');

  await fillField('Serial, product or customer', SOLD_IMEI);

  expect(await screen.findByRole('button', {name: SOLD_IMEI})).toBeVisible();
});
