import {screen} from '@testing-library/react-native';
import {OWNER_EMAIL} from '../../dev/devices';
import {fillBusinessForm, pressButton, renderApp, signInWithEmail} from '../support/appDriver';
import {setUpSignedOutDevice} from '../support/fakeShop';

describe('Acceptance 1: New business', () => {
  test('shows zero totals and "No sales today" on Home', async () => {
    const {device} = await setUpSignedOutDevice();
    await renderApp(device);

    await signInWithEmail(device, OWNER_EMAIL);
    await fillBusinessForm();
    await pressButton('Create shop');

    expect(await screen.findByText('No sales today')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Nodi Gadgets'})).toBeOnTheScreen();
    expect(screen.getByText('Mirpur · Thu, 7 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today’s sales: ৳0.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sales: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('VAT: ৳0.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Receive stock'})).toBeOnTheScreen();
  });
});
