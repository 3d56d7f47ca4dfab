import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {openSettings} from '../../../__tests__/support/settingsDriver';
import {countQueuedOperations, setUpStockedShop} from '../../../__tests__/support/stockedShop';
import {addDevice} from '../../../dev/devices';
import {loadDisplayPreferences} from '../../services/preferences.service';

describe('Settings', () => {
  test('shows who is signed in', async () => {
    await openSettings((await setUpShop()).device);

    for (const text of ['Nadia Rahman', 'owner@example.com', 'Owner', 'Mirpur']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('shows staff other than the owner only their own settings', async () => {
    const {device} = await setUpShop();

    await openSettings(
      await addDevice(device, {roles: ['cashier', 'stock_clerk', 'service_desk', 'buyer']}),
    );

    expect(
      screen.getAllByRole('button', {name: /^(Back|Printer|Sync status|Sign out)$/}),
    ).toHaveLength(4);
    expect(screen.getAllByRole('button')).toHaveLength(4);
  });

  test('changes the language at once', async () => {
    await openSettings((await setUpShop()).device);

    await selectOption('বাংলা');

    expect(await screen.findByRole('heading', {name: 'সেটিংস'})).toBeVisible();
  });

  test('stores the theme', async () => {
    const {device} = await setUpShop();
    await openSettings(device);

    await selectOption('Dark');

    expect(await loadDisplayPreferences(device.platform)).toEqual({
      language: 'en',
      themeMode: 'dark',
    });
  });
});

describe('signing out offline with two unsynced sales', () => {
  async function openSignOut() {
    const {device, queueCableSales} = await setUpStockedShop();
    device.setConnected(false);
    await queueCableSales(2);
    await openSettings(device, 'Sign out');
    return device;
  }

  test('says that the sales stay on the phone', async () => {
    await openSignOut();

    expect(
      await screen.findByText(/^2 sales waiting to sync\sThis work stays on this phone/),
    ).toBeVisible();
  });

  test('warns that signing in needs a connection', async () => {
    await openSignOut();

    expect(
      await screen.findByText(/Nobody can sign in .* until it has a connection/),
    ).toBeVisible();
  });

  test('keeps the outbox', async () => {
    const device = await openSignOut();

    await pressButton('Yes, sign out');

    await screen.findByRole('button', {name: 'Send code'});
    expect(await countQueuedOperations(device)).toBe(2);
  });
});

describe('the VAT identity', () => {
  test('is saved offline', async () => {
    const {device} = await setUpShop();
    device.setConnected(false);
    await openSettings(device, 'Name and VAT identity');

    await fillField('Shop name', 'Padma Mobile');
    await fillField('BIN', '০০০৯৮৭৬৫৪-০২০২');
    await pressButton('Save');

    await screen.findByRole('heading', {name: 'Padma Mobile'});
    expect(await device.listRows('businesses')).toMatchObject([
      {bin: '0009876540202', tin: '123456789012'},
    ]);
  });

  test('refuses a short BIN', async () => {
    await openSettings((await setUpShop()).device, 'Name and VAT identity');

    await fillField('BIN', '123');
    await pressButton('Save');

    expect(await screen.findByText('A BIN has 13 digits')).toBeVisible();
  });

  test('queues nothing when nothing changed', async () => {
    const {device} = await setUpShop();
    device.setConnected(false);

    await openSettings(device, 'Name and VAT identity', 'Save');

    await screen.findByRole('heading', {name: 'Settings'});
    expect(await countQueuedOperations(device)).toBe(0);
  });
});

describe('EMI tenures, offline', () => {
  async function openTenures(...buttonNames) {
    const {device} = await setUpShop();
    await device.commitOperation('emiTenure.save', {months: 7, markupPct: 5});
    device.setConnected(false);
    await openSettings(device, 'EMI tenures', ...buttonNames);
  }

  test('adds a tenure', async () => {
    await openTenures('Add tenure');

    await fillField('Months', '১৮');
    await fillField('Markup (%)', '12.5');
    await pressButton('Save');

    expect(await screen.findByRole('button', {name: /^18 months/})).toHaveTextContent(
      /12.5% markup/,
    );
  });

  test('says when a new tenure replaces an existing one', async () => {
    await openTenures('Add tenure');

    await fillField('Months', '7');

    expect(await screen.findByText('This tenure exists. Saving replaces its markup')).toBeVisible();
  });

  test('changes a markup', async () => {
    await openTenures(/^7 months/);

    await fillField('Markup (%)', '8');
    await pressButton('Save');

    expect(await screen.findByText('8% markup')).toBeVisible();
  });

  test('removes a tenure', async () => {
    await openTenures(/^7 months/, 'Remove', 'Yes, remove');

    expect(await screen.findByText('No tenures yet')).toBeVisible();
  });
});
