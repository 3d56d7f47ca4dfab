import {screen} from '@testing-library/react-native';
import {openTab, pressButton, renderApp} from '../../__tests__/support/appDriver';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {stockBulkProduct} from '../../dev/devices';

test('Retry also reloads the other queries that failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {device} = await setUpShop();
  await stockBulkProduct(device, 10);
  device.setConnected(false);
  await renderApp(device);
  device.sqlite.failStatements(/products/);
  await openTab('Sell');
  await screen.findByText('This could not be loaded');
  device.sqlite.failStatements(null);

  await pressButton('Retry');

  expect(await screen.findByRole('radio', {name: 'Accessories'})).toBeVisible();
});
