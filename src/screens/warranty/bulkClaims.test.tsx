import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShopWithSoldChargers} from '../../../__tests__/support/claimShop';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {openServiceTab} from '../../../__tests__/support/serviceDriver';
import {openSaleOffline} from '../../../__tests__/support/syncScreens';
import {addDevice} from '../../../dev/devices';

test('the service desk finds bulk goods by their receipt', async () => {
  const {device} = await setUpShopWithSoldChargers();
  await openServiceTab(await addDevice(device, {roles: ['service_desk']}));
  await pressButton('New claim');
  await selectOption('Receipt');
  await fillField('Find the sale', 'BR1-2026-27-000001');
  await pressButton(/Wall charger/);
  await fillField('Faulty pieces', '2');
  await fillField('Fault', 'Does not charge');

  await pressButton('Save claim');
  await screen.findByLabelText(/^Received: /);

  expect(screen.getByText('2 pcs')).toBeVisible();
});

test('a claim starts from a line of the sale', async () => {
  const {device} = await setUpShopWithSoldChargers();
  await openSaleOffline(device);

  await pressButton('New claim');

  expect(await screen.findByLabelText('Warranty until: 7 Jul 2028')).toBeVisible();
});

test('a cashier replaces a piece in one step and gets its slip', async () => {
  const {device} = await setUpShopWithSoldChargers();
  await openSaleOffline(await addDevice(device, {roles: ['cashier']}));

  await pressButton('Replace');
  await fillField('Fault', 'Does not charge');
  await pressButton('Confirm replacement');

  expect(await findPreviewText()).toContain('Replacement Slip');
});

test('a replacement needs stock', async () => {
  const {device} = await setUpShopWithSoldChargers(0);
  await openSaleOffline(device);

  await pressButton('Replace');

  expect(await screen.findByText(/^This branch has 0 in stock/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Confirm replacement'})).toBeDisabled();
});

test('replacing on a claim takes the pieces from the stock', async () => {
  const {device, claimPayload} = await setUpShopWithSoldChargers();
  await device.commitOperation('rma.create', claimPayload);
  await openServiceTab(device);
  await pressButton(/Wall charger/);
  await pressButton('Start diagnosis');

  await pressButton('Replace');
  await pressButton('Confirm replacement');
  await screen.findByLabelText(/^Replaced: /);

  expect(await device.listRows('bulkStocks')).toMatchObject([{qty: 1}]);
});
