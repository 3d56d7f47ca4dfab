import {NO_VAT_IDENTITY} from '@torit/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {
  fillBusinessForm,
  fillField,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  signInWithEmail,
} from '../../../__tests__/support/appDriver';
import {setUpSignedOutDevice} from '../../../__tests__/support/fakeShop';
import {sellAtPrice} from '../../../__tests__/support/reportShop';
import {createShopOnDevice, openDeviceSession, OWNER_EMAIL} from '../../../dev/devices';

let device;

beforeEach(async () => {
  ({device} = await setUpSignedOutDevice());
});

describe('sign-up with an all-zero BIN', () => {
  beforeEach(async () => {
    await renderApp(device);
    await signInWithEmail(device, OWNER_EMAIL);
    await fillBusinessForm({BIN: '000000000-0000', TIN: ''});
  });

  test('is refused', async () => {
    await pressButton('Create shop');

    expect(await screen.findByText('A BIN cannot be all zeros')).toBeOnTheScreen();
  });

  test('succeeds as Not VAT-registered yet', async () => {
    await pressElement('switch', 'Not VAT-registered yet');

    await pressButton('Create shop');

    await screen.findByText('No sales today');
    const {listRows} = await openDeviceSession(device);
    expect(await listRows('businesses')).toMatchObject([NO_VAT_IDENTITY]);
  });
});

describe('an unregistered shop', () => {
  beforeEach(async () => {
    device = await createShopOnDevice(device, NO_VAT_IDENTITY);
    await sellAtPrice(device, 1_150_00);
    await renderApp(device);
  });

  test('sees no VAT on Home', async () => {
    await screen.findByLabelText('Today’s sales: ৳1,150.00');

    expect(screen.queryByText(/VAT/)).toBeNull();
  });

  test('sees no VAT and no NBR export in Reports', async () => {
    await pressButton('Reports');

    await screen.findByLabelText('Gross sales: ৳1,150.00');
    expect(screen.queryByText(/VAT|NBR/)).toBeNull();
  });

  describe('after a return', () => {
    beforeEach(async () => {
      await pressButton(/Walk-in customer/);
      await pressButton('Return');
      await fillField('Reason', 'Wrong colour');
      await pressButton('Confirm return');
    });

    test('is shown a return note', async () => {
      expect(await screen.findByText('Return note')).toBeOnTheScreen();
    });

    test('finds the return note on the sale', async () => {
      await screen.findByText('Return note');

      await pressButton('Back');

      expect(await screen.findByText('Return note · ৳1,150.00')).toBeOnTheScreen();
    });
  });

  test('is asked no VAT rate for a product', async () => {
    await openTab('Inventory');

    await pressButton('Add product');

    await screen.findByLabelText(/^Price/);
    expect(screen.queryByText(/VAT/)).toBeNull();
  });

  test('adds its BIN and TIN in Settings', async () => {
    await pressButton('Settings');
    await pressButton(/^Name and VAT identity/);
    await pressElement('switch', 'Not VAT-registered yet');
    await fillField('BIN', '000123456-0101');
    await fillField('TIN', '123456789012');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await device.listRows('businesses')).toMatchObject([
        {bin: '0001234560101', tin: '123456789012'},
      ]),
    );
  });
});
