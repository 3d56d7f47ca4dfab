import {screen} from '@testing-library/react-native';
import {fillField, runInApp} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {addDevice} from '../../../dev/devices';
import {updateStaff} from '../../services/staff.service';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

test.each([
  ['Add staff member', ['Staff and roles']],
  ['Save', ['Staff and roles', /^Karim Hossain/]],
  ['Deactivate', ['Staff and roles', /^Karim Hossain/]],
  ['Export and share', ['Data export']],
  ['Delete this shop', ['Delete account']],
])('%s in %p needs a connection', async (actionName, buttonNames) => {
  await addDevice(device, {roles: ['cashier']});
  device.setConnected(false);

  await openSettings(device, ...buttonNames);

  expect(await screen.findByRole('button', {name: actionName})).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeVisible();
});

test('Reactivate needs a connection', async () => {
  const {staffId} = (await addDevice(device, {roles: ['cashier']})).session;
  await updateStaff(device.session, {staffId, changes: {active: false}});
  device.setConnected(false);

  await openSettings(device, 'Staff and roles', /^Karim Hossain/);

  expect(await screen.findByRole('button', {name: 'Reactivate'})).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeVisible();
});

test('gateway credentials need a connection', async () => {
  device.setConnected(false);

  await openSettings(device, /^Gateway credentials/);

  expect(await screen.findByText('Needs connection')).toBeVisible();
});

test('gateway credentials load when the connection returns', async () => {
  device.setConnected(false);
  await openSettings(device, /^Gateway credentials/);

  await runInApp(() => device.setConnected(true));

  expect(await screen.findAllByText('Not configured')).toHaveLength(4);
});

test('a typed key stays when the connection drops', async () => {
  await openSettings(device, /^Gateway credentials/, /^SMS gateway/);
  await fillField('API key', 'sms-key');

  await runInApp(() => device.setConnected(false));

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue('sms-key');
});
