import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';

test('the owner changes the discount limit', async () => {
  const {device} = await setUpShop();
  await openSettings(device, /^Discount limit/);

  await fillField('Limit in percent', '৭.৫');
  await pressButton('Save');

  expect(await screen.findByText('7.5% below the list price')).toBeOnTheScreen();
});
