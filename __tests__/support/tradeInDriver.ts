import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from './appDriver';
import {openServiceTab, setUpShopWithSoldUnit, takePhotos} from './serviceDriver';

export const USED_IMEI = '352099001761481';
export const SELLER_PHONE = '01812345678';

export async function openTradeInIntake({isConnected = false, hasSmsCredentials = false} = {}) {
  const shop = await setUpShopWithSoldUnit();
  if (hasSmsCredentials) {
    await shop.device.session.apiClient.sendRequest('PUT', '/credentials/sms', {
      accountId: 'NodiGadgets',
      apiKey: 'test-key',
      apiSecret: null,
    });
  }
  shop.device.setConnected(isConnected);
  await openServiceTab(shop.device);
  await selectOption('Trade-in');
  await pressButton('New trade-in');
  return shop;
}

export async function submitDeviceStep(serial = USED_IMEI) {
  await pressButton('Choose the model');
  await pressButton('Galaxy A55 8/256 GB');
  await fillField('Serial or IMEI', serial);
  await pressButton('Next');
}

export async function submitConditionStep(photoCount = 2) {
  await takePhotos('Device photos', photoCount);
  await pressButton('Done');
  await selectOption('B · Good');
  await pressButton('Next');
}

export async function fillSellerStep() {
  await fillField('Seller’s name', 'Karim Uddin');
  await fillField('NID number', '551 234 5678');
  await takePhotos('NID photo', 1);
  await fillField('Seller’s phone', SELLER_PHONE);
}

export async function confirmPhoneManually() {
  await pressButton('Confirm without SMS');
  await pressButton('Yes, I checked it');
}

/** Leaves the completed seller step, enters the prices, saves, and waits for the detail screen. */
export async function finishTradeIn() {
  await pressButton('Next');
  await fillField('Price paid', '18,000');
  await selectOption('bKash');
  await fillField('Resale price', '22,000');
  await fillField('Resale warranty (months)', '1');
  await pressButton('Save trade-in');
  await screen.findByRole('button', {name: 'Show NID'});
}
