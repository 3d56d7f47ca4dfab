import {screen} from '@testing-library/react-native';
import type {Role} from '@torit/domain';
import {openTab, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openServiceTab} from '../../../__tests__/support/serviceDriver';
import {addDevice} from '../../../dev/devices';

test.each<[Role, string, string]>([
  ['service_desk', 'No open claims', 'Trade-in'],
  ['buyer', 'No trade-ins yet', 'Warranty'],
])('shows the role %s only its own section', async (role, expectedText, hiddenSection) => {
  const {device} = await setUpShop();

  await openServiceTab(await addDevice(device, {roles: [role]}));

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(screen.queryByText(hiddenSection)).toBeNull();
});

test('opens Warranty from the count on Home, also after Trade-in was selected', async () => {
  const {device} = await setUpShop();
  await openServiceTab(device);
  await selectOption('Trade-in');
  await openTab('Home');

  await pressButton(/^Open claims/);

  expect(await screen.findByText('No open claims')).toBeVisible();
});
