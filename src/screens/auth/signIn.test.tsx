import {screen} from '@testing-library/react-native';
import {
  fillBusinessForm,
  fillField,
  launchApp,
  pressButton,
  renderApp,
  requestCode,
  restartApp,
  runInApp,
  selectOption,
  signInWithEmail,
} from '../../../__tests__/support/appDriver';
import {setUpShop, setUpSignedOutDevice} from '../../../__tests__/support/fakeShop';
import {loseNextResponse} from '../../../__tests__/support/interceptRequests';
import {
  addDevice,
  createFakeDevice,
  createShopOnDevice,
  createStaffMember,
  openDeviceSession,
  OWNER_EMAIL,
  verifyEmail,
} from '../../../dev/devices';
import {buildBranch} from '../../../dev/fixtures';
import {updateStaff} from '../../services/staff.service';
import {verifySignInCode} from '../../session/signIn';

const WRONG_CODE_MESSAGE = 'That code is wrong or has been used. Check it or ask for a new one';

describe('Sign-in', () => {
  test('starts in Bengali', async () => {
    const {device} = await setUpSignedOutDevice();

    await launchApp(device);

    expect(screen.getByRole('button', {name: 'কোড পাঠান'})).toBeOnTheScreen();
  });

  test('keeps the chosen language after a restart', async () => {
    const {device} = await setUpSignedOutDevice();
    await launchApp(device);

    await selectOption('English');
    await restartApp(device);

    expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
  });

  test('reports a language that could not be saved', async () => {
    const {device} = await setUpSignedOutDevice();
    await launchApp(device);
    jest.spyOn(device.platform.preferences, 'setItem').mockRejectedValue(new Error('disk full'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await selectOption('English');

    expect(await screen.findByText('That did not work. Try again')).toBeOnTheScreen();
  });

  test('stays on the email screen after Back during the code check', async () => {
    const {device} = await setUpSignedOutDevice();
    await renderApp(device);
    await fillField('Code', await requestCode(device, 'new@example.com'));
    const {sendHttpRequest} = device.platform;
    let completeRequest;
    device.platform.sendHttpRequest = (url, init) =>
      new Promise(resolve => (completeRequest = () => sendHttpRequest(url, init).then(resolve)));

    await pressButton('Sign in');
    await pressButton('Back');
    await runInApp(completeRequest);

    expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
  });

  test('keeps the email when the server is unreachable', async () => {
    const {device, server} = await setUpSignedOutDevice();
    server.setMode('offline');
    await renderApp(device);

    await fillField('Email', OWNER_EMAIL);
    await pressButton('Send code');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
  });

  test('refuses a wrong code', async () => {
    const {device} = await setUpSignedOutDevice();
    await renderApp(device);
    const code = await requestCode(device, OWNER_EMAIL);

    await fillField('Code', code === '000000' ? '000001' : '000000');
    await pressButton('Sign in');

    expect(await screen.findByText(WRONG_CODE_MESSAGE)).toBeOnTheScreen();
  });

  test('refuses a used code', async () => {
    const {device} = await setUpSignedOutDevice();
    await renderApp(device);
    const code = await requestCode(device, OWNER_EMAIL);
    await verifySignInCode(device.platform, {email: OWNER_EMAIL, code});

    await fillField('Code', code);
    await pressButton('Sign in');

    expect(await screen.findByText(WRONG_CODE_MESSAGE)).toBeOnTheScreen();
  });

  test('refuses an expired code', async () => {
    const {device, serverClock} = await setUpSignedOutDevice();
    await renderApp(device);
    const code = await requestCode(device, OWNER_EMAIL);
    serverClock.advanceTime(11 * 60_000);

    await fillField('Code', code);
    await pressButton('Sign in');

    expect(await screen.findByText('That code has expired. Ask for a new one')).toBeOnTheScreen();
  });

  test('asks which shop to open when the email has several', async () => {
    const {server} = await setUpShop();
    await createShopOnDevice(createFakeDevice(server), {
      name: 'Padma Mobile',
      slug: 'padma-mobile',
    });
    const device = createFakeDevice(server);
    await renderApp(device);

    await signInWithEmail(device, OWNER_EMAIL);
    await pressButton(/Padma Mobile/);
    await screen.findByRole('tab', {name: 'Home'});

    expect((await openDeviceSession(device)).session.slug).toBe('padma-mobile');
  });

  test('tells a deactivated staff member so', async () => {
    const {server, device: ownerDevice} = await setUpShop();
    const {session} = await addDevice(ownerDevice, {roles: ['cashier']});
    await updateStaff(ownerDevice.session, {staffId: session.staffId, changes: {active: false}});
    const device = createFakeDevice(server);
    await renderApp(device);

    await signInWithEmail(device, 'staff.cashier@example.com');

    expect(
      await screen.findByText(/^Your account at Nodi Gadgets has been deactivated/),
    ).toBeOnTheScreen();
  });

  test('asks which branch the device is in when the shop has several', async () => {
    const {server, device: ownerDevice} = await setUpShop();
    const branch = buildBranch({name: 'Uttara', code: 'BR2'});
    await ownerDevice.commitOperation('branch.create', branch);
    await ownerDevice.syncNow();
    const device = createFakeDevice(server);
    await renderApp(device);

    await signInWithEmail(device, OWNER_EMAIL);
    await pressButton(/BR2/);
    await screen.findByRole('tab', {name: 'Home'});

    expect((await openDeviceSession(device)).session.branchId).toBe(branch.id);
  });
});

describe('Create business', () => {
  test('is open to the staff of another shop', async () => {
    const {server, device: ownerDevice} = await setUpShop();
    const email = await createStaffMember(ownerDevice, ['cashier']);
    const device = createFakeDevice(server);
    await renderApp(device);

    await fillField('Email', email);
    await pressButton('Open a new shop');
    await screen.findByLabelText('Code');
    await fillField('Code', server.getSignInCode(email));
    await pressButton('Sign in');
    await fillBusinessForm({'Shop handle': 'karim-telecom'});
    await pressButton('Create shop');
    await screen.findByRole('tab', {name: 'Home'});

    expect((await openDeviceSession(device)).session.slug).toBe('karim-telecom');
  });

  test.each(['POST /businesses', 'POST /devices'])(
    'applies a corrected name and BIN after the response of %s is lost',
    async route => {
      const {server, device} = await setUpSignedOutDevice();
      await renderApp(device);
      await signInWithEmail(device, OWNER_EMAIL);
      await fillBusinessForm({'Shop name': 'Nodi Gadgest'});
      loseNextResponse(device, route);
      await pressButton('Create shop');
      await screen.findByText('Needs connection');

      await fillField('Shop name', 'Nodi Gadgets');
      await fillField('BIN', '000987654-0202');
      await pressButton('Create shop');
      await screen.findByRole('tab', {name: 'Home'});

      const {memberships} = await verifyEmail(createFakeDevice(server), OWNER_EMAIL);
      expect(memberships).toMatchObject([{business: {name: 'Nodi Gadgets', bin: '0009876540202'}}]);
    },
  );

  test.each([
    ['BIN', '12345', 'A BIN has 13 digits'],
    ['TIN', '12345678901A', 'A TIN has 12 digits'],
    ['Shop handle', 'nodi-gadgets', 'Another shop has this handle'],
  ])('refuses %s %s and keeps the form', async (label, text, expectedMessage) => {
    const {server} = await setUpShop();
    const device = createFakeDevice(server);
    await renderApp(device);
    await signInWithEmail(device, 'new@example.com');

    await fillBusinessForm({'Shop handle': 'padma-mobile', [label]: text});
    await pressButton('Create shop');

    expect(await screen.findAllByText(expectedMessage)).not.toHaveLength(0);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });
});
