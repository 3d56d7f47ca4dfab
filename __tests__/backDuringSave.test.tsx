import {fireEvent, screen} from '@testing-library/react-native';
import {stockBulkProduct} from '../dev/devices';
import {fillField, pressButton} from './support/appDriver';
import {enterSerial, openInventoryOffline} from './support/inventoryDriver';
import {fillClaimForm, openServiceTab, setUpShopWithSoldUnit} from './support/serviceDriver';
import {
  confirmPhoneManually,
  fillSellerStep,
  openTradeInIntake,
  submitConditionStep,
  submitDeviceStep,
} from './support/tradeInDriver';

/** Nothing is awaited between the two presses, so the save is still pending at Back. */
async function goBackDuringSave(savedMessage) {
  fireEvent.press(await screen.findByRole('button', {name: /^Save/}));
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await screen.findByText(savedMessage);
}

describe('a save that ends after Back leaves the current screen open', () => {
  test.each([
    ['Edit', 'Type-C cable', () => fillField('Price', '60'), 'Product saved'],
    ['Receive stock', 'Type-C cable', () => fillField('Quantity', '3'), '3 added to stock'],
    ['Receive stock', 'Galaxy A55', () => enterSerial('A1'), '1 added to stock'],
  ])('%s of %s', async (buttonName, productName, fillForm, savedMessage) => {
    const {device} = await setUpShopWithSoldUnit();
    await stockBulkProduct(device, 0);
    await openInventoryOffline(device);
    await pressButton(productName);
    await screen.findByRole('radio', {name: 'Details'});
    await pressButton(buttonName);
    await fillForm();

    await goBackDuringSave(savedMessage);

    expect(screen.getByRole('radio', {name: 'Details'})).toBeVisible();
  });

  test('a claim', async () => {
    const {device} = await setUpShopWithSoldUnit();
    device.setConnected(false);
    await openServiceTab(device);
    await fillClaimForm();

    await goBackDuringSave('Claim saved');

    expect(screen.getByRole('tab', {name: 'Service'})).toBeVisible();
  });

  test('a trade-in', async () => {
    await openTradeInIntake();
    await submitDeviceStep();
    await submitConditionStep();
    await fillSellerStep();
    await confirmPhoneManually();
    await pressButton('Next');
    await fillField('Price paid', '18,000');
    await fillField('Resale price', '22,000');

    await goBackDuringSave(/^Trade-in saved/);

    expect(screen.getByRole('tab', {name: 'Service'})).toBeVisible();
  });
});
