import {screen} from '@testing-library/react-native';
import {fillField, pressButton, pressElement} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {interceptRequests} from '../../../__tests__/support/interceptRequests';
import {listRejectedOperations} from '../../../__tests__/support/stockedShop';
import {addDevice} from '../../../dev/devices';
import {updateStaff} from '../../services/staff.service';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

function openStaff(...buttonNames) {
  return openSettings(device, 'Staff and roles', ...buttonNames);
}

async function addCashier(email) {
  await openStaff('Add staff member');
  await fillField('Name', 'Tanvir Hasan');
  await fillField('Email', email);
  await pressElement('checkbox', /^Cashier/);
  await pressButton('Save');
}

test('lists a new staff member without waiting for a pull', async () => {
  interceptRequests(device, 'GET /sync/changes', async () => new Response('', {status: 503}));

  await addCashier('Tanvir@example.com');

  expect(await screen.findByRole('button', {name: /^Tanvir Hasan/})).toHaveTextContent(
    /tanvir@example.com.*Cashier/,
  );
});

test("reports another staff member's email at the field and above Save", async () => {
  await addCashier('owner@example.com');

  expect(await screen.findAllByText('A staff member already has this email')).toHaveLength(2);
});

test('requires a role', async () => {
  await openStaff('Add staff member', 'Save');

  expect(await screen.findByText('Choose at least one role')).toBeVisible();
});

test('changes roles', async () => {
  await addDevice(device, {roles: ['cashier']});
  await openStaff(/^Karim Hossain/);

  await pressElement('checkbox', /^Buyer/);
  await pressButton('Save');

  await screen.findByRole('heading', {name: 'Staff and roles'});
  expect(await screen.findByRole('button', {name: /Buyer/})).toHaveTextContent(/Karim.*Cashier/);
});

test('deactivating a staff member ends their session', async () => {
  const cashierDevice = await addDevice(device, {roles: ['cashier']});

  await openStaff(/^Karim Hossain/, 'Deactivate', 'Yes, deactivate');

  await screen.findByRole('button', {name: 'Reactivate'});
  await expect(cashierDevice.syncNow()).rejects.toMatchObject({code: 'unauthorized'});
});

test('reactivates a staff member', async () => {
  const {staffId} = (await addDevice(device, {roles: ['cashier']})).session;
  await updateStaff(device.session, {staffId, changes: {active: false}});

  await openStaff(/Deactivated/, 'Reactivate');

  expect(await screen.findByRole('button', {name: 'Deactivate'})).toBeVisible();
});

test('the last owner cannot be deactivated', async () => {
  await openStaff(/^Nadia Rahman/);

  expect(await screen.findByText(/^The only owner must stay/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Deactivate'})).toBeNull();
});

async function demoteSignedInOwner() {
  await openStaff(/^Nadia Rahman/);
  await pressElement('checkbox', /^Cashier/);
  await pressElement('checkbox', /^Owner/);
  await pressButton('Save');
}

test('the last owner cannot give up the role', async () => {
  await demoteSignedInOwner();

  expect(await screen.findByText('The shop needs at least one active owner')).toBeVisible();
});

test("one of two owners who gives up the role loses the owner's screens", async () => {
  await addDevice(device, {roles: ['owner']});

  await demoteSignedInOwner();

  await screen.findByRole('heading', {name: 'Settings'});
  expect(screen.queryByRole('button', {name: 'Staff and roles'})).toBeNull();
});

test("an owner's queued operations are pushed before they give up the role", async () => {
  await addDevice(device, {roles: ['owner']});
  await device.commitOperation('emiTenure.save', {months: 6, markupPct: 0});

  await updateStaff(device.session, {
    staffId: device.session.staffId,
    changes: {roles: ['cashier']},
  });
  await device.syncNow();

  expect(await listRejectedOperations(device)).toEqual([]);
});
