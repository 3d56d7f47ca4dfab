import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {openSettings} from '../../../__tests__/support/settingsDriver';

async function fillReceiptSettings(phone: string, footer: string) {
  const {device} = await setUpShop();
  device.setConnected(false);
  await openSettings(device, /^Receipt text/);
  await fillField('Branch phone', phone);
  await fillField('Footer', footer);
  return device;
}

test('previews the phone and the footer before they are saved', async () => {
  await fillReceiptSettings('01712-345678', 'No returns after 7 days');

  expect(await findPreviewText(/No returns after 7 days$/)).toContain('Phone 01712-345678');
});

test('saves the phone of the branch and the footer of the shop', async () => {
  const device = await fillReceiptSettings('০২-৯৮৭৬৫৪৩', 'No returns after 7 days');

  await pressButton('Save');

  await screen.findByRole('heading', {name: 'Settings'});
  expect(await device.listRows('branches')).toMatchObject([{phone: '02-9876543'}]);
  expect(await device.listRows('businesses')).toMatchObject([
    {receiptFooter: 'No returns after 7 days'},
  ]);
});

test('shows the error of each invalid field', async () => {
  await fillReceiptSettings('call us', 'x'.repeat(301));

  await pressButton('Save');

  expect(await screen.findByText(/^Enter only phone numbers/)).toBeOnTheScreen();
  expect(screen.getByText('Use at most 300 characters')).toBeOnTheScreen();
});
