import {screen} from '@testing-library/react-native';
import {deriveStockUnitId, generateId} from '@torit/domain';
import {
  fillField,
  pressButton,
  pressElement,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {openSell, pressTile} from '../../../__tests__/support/sellDriver';
import {
  IN_STOCK_IMEI,
  openServiceTab,
  reconnectAndUpload,
  SOLD_IMEI,
  switchToSecondDevice,
} from '../../../__tests__/support/serviceDriver';
import {
  confirmPhoneManually,
  fillSellerStep,
  finishTradeIn,
  openTradeInIntake,
  SELLER_PHONE,
  submitConditionStep,
  submitDeviceStep,
  USED_IMEI,
} from '../../../__tests__/support/tradeInDriver';

const SMS_AVAILABLE = {isConnected: true, hasSmsCredentials: true};

async function fillThroughSellerStep(options = {}) {
  const shop = await openTradeInIntake(options);
  await submitDeviceStep();
  await submitConditionStep();
  await fillSellerStep();
  return shop;
}

async function saveOfflineTradeIn() {
  const {device} = await fillThroughSellerStep();
  await confirmPhoneManually();
  await finishTradeIn();
  return device;
}

describe('a trade-in saved offline', () => {
  test('appears on a second device with its photos', async () => {
    const device = await saveOfflineTradeIn();

    await openServiceTab(await switchToSecondDevice(device, ['buyer']));
    await pressButton(USED_IMEI);

    expect(await screen.findByLabelText('Price paid: ৳18,000.00')).toBeVisible();
    expect(screen.getByLabelText('Paid by: bKash')).toBeVisible();
    expect(screen.getByText('Confirmed without SMS')).toBeVisible();
    expect(await screen.findByRole('button', {name: 'Photo 1'})).toBeVisible();
    expect(await screen.findByRole('button', {name: 'Photo 2'})).toBeVisible();
  });

  test('sells on a second device as used, at its resale price', async () => {
    await openSell(await switchToSecondDevice(await saveOfflineTradeIn(), ['cashier']));

    await pressTile('Galaxy A55');
    await pressElement('checkbox', `${USED_IMEI}, Used · ৳22,000`);
    await pressButton('Add · ৳22,000.00');
    await pressButton('Pay');
    await pressButton('Confirm sale');

    expect(await findPreviewText()).toContain('(Used)');
  });

  test('shows its NID from the server on request', async () => {
    const device = await saveOfflineTradeIn();
    expect(screen.getByRole('button', {name: 'Show NID'})).toBeDisabled();

    await reconnectAndUpload(device);
    await pressButton('Show NID');

    expect(await screen.findByLabelText('NID number: 5512345678')).toBeVisible();
    expect(await screen.findByRole('button', {name: 'NID photo'})).toBeVisible();
  });
});

describe('the device step', () => {
  test.each([
    [IN_STOCK_IMEI, 'Serial already exists in stock'],
    [`IMEI1: ${IN_STOCK_IMEI}`, 'Serial already exists in stock'],
  ])('refuses the serial %s', async (serial, expectedMessage) => {
    await openTradeInIntake();

    await submitDeviceStep(serial);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('heading', {name: 'Device'})).toBeVisible();
  });

  test.each([
    ['an IMEI with a wrong checksum', '352099001761482'],
    ['a serial that is a valid UPC-A', '194253401179'],
    ['a serial that is a valid EAN-13', '4006381333931'],
  ])('accepts %s after confirmation', async (_description, serial) => {
    await openTradeInIntake();

    await submitDeviceStep(serial);
    await pressButton('It is correct');

    expect(await screen.findByRole('heading', {name: 'Condition'})).toBeVisible();
  });

  test('recognizes a scanned unit that the shop sold', async () => {
    const {device} = await openTradeInIntake();

    await pressButton('Scan Serial or IMEI');
    await runInApp(() => device.camera.scanCode(SOLD_IMEI));

    expect(await screen.findByText(/^The shop has had this Galaxy A55/)).toBeVisible();
  });

  test('creates the product of a new model', async () => {
    const {device} = await openTradeInIntake();
    await pressButton('Choose the model');
    await fillField('Name, brand or model', 'ThinkPad T480');
    await pressButton('Add it as a new model');
    await selectOption('Laptops');
    await selectOption('7.5%');
    await fillField('Serial or IMEI', 'pf1abc23');
    await pressButton('Next');
    await submitConditionStep();
    await fillSellerStep();
    await confirmPhoneManually();

    await finishTradeIn();

    expect(await device.listRows('products')).toContainEqual(
      expect.objectContaining({nameEn: 'ThinkPad T480', category: 'laptop', vatRatePct: 7.5}),
    );
  });
});

test('requires two device photos', async () => {
  await openTradeInIntake();
  await submitDeviceStep();

  await submitConditionStep(1);

  expect(await screen.findByText('Take at least 2 photos')).toBeVisible();
});

describe('the seller step', () => {
  test.each([
    ['NID number', '12345', 'An NID number has 10, 13 or 17 digits'],
    ['Seller’s phone', '01212345678', 'Enter a mobile number, such as 01712-345678'],
  ])('refuses %s %s', async (label, text, expectedMessage) => {
    await fillThroughSellerStep();

    await fillField(label, text);
    await pressButton('Next');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('requires a new verification after the phone changes', async () => {
    await fillThroughSellerStep();
    await confirmPhoneManually();

    await fillField('Seller’s phone', '01912345678');
    await pressButton('Next');

    expect(await screen.findByText('Verify this number first')).toBeVisible();
  });

  test('records an SMS verification that the server keeps', async () => {
    const {device, server} = await fillThroughSellerStep(SMS_AVAILABLE);
    await pressButton('Send SMS code');
    await screen.findByLabelText('SMS code');
    await fillField('SMS code', server.getSmsCode(SELLER_PHONE));
    await pressButton('Verify');
    await screen.findByText('Verified by SMS');

    await finishTradeIn();
    const secondDevice = await switchToSecondDevice(device, ['buyer']);

    expect(await secondDevice.listRows('tradeIns')).toMatchObject([{phoneVerified: 'otp'}]);
  });

  test('refuses a wrong SMS code', async () => {
    const {server} = await fillThroughSellerStep(SMS_AVAILABLE);
    await pressButton('Send SMS code');
    await screen.findByLabelText('SMS code');

    await fillField('SMS code', server.getSmsCode(SELLER_PHONE) === '000000' ? '111111' : '000000');
    await pressButton('Verify');

    expect(await screen.findByText(/^That code is wrong/)).toBeVisible();
  });

  test('does not repeat that SMS is not set up after the set-up screen', async () => {
    await fillThroughSellerStep({isConnected: true});
    await pressButton('Send SMS code');
    await pressButton('Set up');
    await screen.findByText('SMS gateway');

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Confirm without SMS'})).toBeVisible();
    expect(screen.queryByText('SMS is not set up for this shop')).toBeNull();
  });

  test('offers no manual confirmation before an SMS is tried', async () => {
    await fillThroughSellerStep(SMS_AVAILABLE);

    expect(screen.queryByRole('button', {name: 'Confirm without SMS'})).toBeNull();
  });

  test.each([
    ['SMS is not set up for this shop', false],
    ['The SMS could not be sent', true],
  ])('offers manual confirmation after "%s"', async (expectedMessage, hasSmsCredentials) => {
    const {server} = await fillThroughSellerStep({isConnected: true, hasSmsCredentials});
    server.setSmsFailing(true);

    await pressButton('Send SMS code');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Confirm without SMS'})).toBeVisible();
  });
});

describe('going back', () => {
  test('keeps the input of a later step', async () => {
    await fillThroughSellerStep();

    await pressButton('Back');
    await pressButton('Next');

    expect(await screen.findByLabelText('Seller’s name')).toHaveDisplayValue('Karim Uddin');
    expect(screen.getByRole('button', {name: 'NID photo'})).toBeVisible();
  });

  test('keeps the SMS code field', async () => {
    await fillThroughSellerStep(SMS_AVAILABLE);
    await pressButton('Send SMS code');
    await screen.findByLabelText('SMS code');

    await pressButton('Back');
    await pressButton('Next');

    expect(await screen.findByLabelText('SMS code')).toBeVisible();
  });

  test('leaves the first step only after the input is discarded', async () => {
    await fillThroughSellerStep();
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('No trade-ins yet')).toBeVisible();
  });
});

test('the payout of a saved trade-in is changed', async () => {
  await saveOfflineTradeIn();

  await pressButton(/Change the payout/);
  await selectOption('Cash');
  await pressButton('Save');

  expect(await screen.findByText('Payout changed from bKash to Cash')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paid by: Cash')).toBeOnTheScreen();
});

test('names the open claim that the trade-in will close', async () => {
  const {device, saleId} = await openTradeInIntake();
  const {businessId, branchId} = device.session;
  const stockUnitId = deriveStockUnitId(businessId, SOLD_IMEI);
  const claim = {id: generateId(), stockUnitId, saleId, branchId, fault: 'No sound', photoIds: []};
  await runInApp(() => device.commitOperation('rma.create', claim));

  await fillField('Serial or IMEI', SOLD_IMEI);

  expect(await screen.findByText(/open claim: No sound \(Received\)/)).toBeVisible();
});

test.each(['0', '2,200'])('asks before saving a resale price of %s', async priceText => {
  const {device} = await fillThroughSellerStep();
  await confirmPhoneManually();
  await pressButton('Next');
  await fillField('Price paid', '18,000');
  await fillField('Resale price', priceText);

  await pressButton('Save trade-in');

  expect(
    await screen.findByText(`It will sell for ৳${priceText}.00, and it cost ৳18,000.00.`),
  ).toBeVisible();
  expect(await device.listRows('tradeIns')).toEqual([]);
});
