import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  restartApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {buildCart, buildPartialPayment} from '../../../__tests__/support/carts';
import {
  completeSale,
  getSheetField,
  openCheckout,
  openSplitSheet,
  pressDigitKeys,
  renderCheckout,
  selectSheetMethod,
  setUpShopWithCart,
  submitPartialPayment,
} from '../../../__tests__/support/checkoutDriver';
import {addDevice} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';
import {saveActiveCart} from '../../services/cart.service';

async function listPayments(device) {
  const payments = await device.listRows('payments');
  return payments.sort((left, right) => left.paymentIndex - right.paymentIndex);
}

describe('Split payment', () => {
  async function addWalletPayment() {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);
    await openSplitSheet();
    await submitPartialPayment('bKash', {Amount: '500', 'Transaction ID': 'ABCD1234'});
    return device;
  }

  test('pays the remainder in cash', async () => {
    const device = await addWalletPayment();

    await completeSale();

    expect(await listPayments(device)).toMatchObject([
      {method: 'walletA', amountMinor: 500_00, trxId: 'ABCD1234'},
      {method: 'cash', amountMinor: 350_00},
    ]);
  });

  test('keeps a partial payment after a restart', async () => {
    const device = await addWalletPayment();

    await restartApp(device);
    await openCheckout();

    expect(screen.getByText('৳350 remaining')).toBeOnTheScreen();
  });

  test('removes a partial payment', async () => {
    await addWalletPayment();

    await pressButton('Paid · bKash: ৳500.00');
    await pressButton('Remove bKash ৳500.00');

    expect(screen.getByLabelText('Cash received: ৳850')).toBeOnTheScreen();
  });

  test('refuses the same transaction ID twice in one sale', async () => {
    await addWalletPayment();

    await selectOption('bKash');
    await fillField('Transaction ID', 'ABCD1234');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This transaction ID has already been used',
    );
  });

  test('does not carry a bKash ID over to Nagad', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);
    await selectOption('bKash');
    await fillField('Transaction ID', 'ABCD1234');
    await openSplitSheet();

    await selectSheetMethod('Nagad');

    expect(getSheetField('Transaction ID')).toHaveDisplayValue('');
  });

  test('refuses an amount above the remainder', async () => {
    await addWalletPayment();

    await openSplitSheet();
    await submitPartialPayment('Card', {Amount: '351'});

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at most ৳350.00');
  });

  test('refuses a tenth partial payment', async () => {
    const partialPayments = Array.from({length: 9}, () => buildPartialPayment(10_00));
    const {device} = await setUpShopWithCart({partialPayments});
    await renderCheckout(device);

    await openSplitSheet();

    expect(screen.getByText('A sale takes at most 10 payments')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add payment'})).toBeDisabled();
  });
});

describe('EMI', () => {
  async function selectEmi(customer = buildCustomer()) {
    const {device} = await setUpShopWithCart({priceMinor: 50_000_00, customer});
    await device.commitOperation('emiTenure.save', {months: 3, markupPct: 0});
    await device.commitOperation('emiTenure.save', {months: 6, markupPct: 10});
    await renderCheckout(device);
    await selectOption('EMI');
    await selectOption('6 months · 10%');
    return device;
  }

  test('shows the schedule after the down payment and the markup', async () => {
    await selectEmi();

    await pressButton('Add down payment');
    await submitPartialPayment('Cash', {Amount: '10000'});

    expect(screen.getAllByText('৳7,333.00')).toHaveLength(5);
    expect(screen.getByText('৳7,335.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Markup (10%): ৳4,000.00')).toBeOnTheScreen();
  });

  test('takes the cash that was typed as the down payment', async () => {
    const device = await selectEmi();
    await selectOption('Cash');

    await pressDigitKeys('10000');
    await selectOption('EMI');
    await screen.findByLabelText('On EMI: ৳40,000.00');
    await completeSale();

    expect(await listPayments(device)).toMatchObject([
      {method: 'cash', amountMinor: 10_000_00},
      {method: 'emi', amountMinor: 40_000_00},
    ]);
  });

  test('takes a down payment in two methods', async () => {
    const device = await selectEmi();

    await pressButton('Add down payment');
    await submitPartialPayment('Cash', {Amount: '4000'});
    await pressButton('Add down payment');
    await submitPartialPayment('Nagad', {Amount: '6000', 'Transaction ID': 'ABCD1234'});
    await completeSale();

    expect(await listPayments(device)).toMatchObject([
      {method: 'cash', amountMinor: 4_000_00},
      {method: 'walletB', amountMinor: 6_000_00},
      {method: 'emi', amountMinor: 40_000_00},
    ]);
  });

  test('disables Confirm for a customer without a phone', async () => {
    await selectEmi(buildCustomer({phone: null}));

    expect(screen.getByText('EMI needs a customer with a phone')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeDisabled();
  });

  test.each([
    ['owner', 1],
    ['cashier', 0],
  ])('shows the %s %i shortcuts to the tenures when none exists', async (role, expectedCount) => {
    const {device: ownerDevice, product} = await setUpShopWithCart();
    const device = await addDevice(ownerDevice, {roles: [role]});
    await saveActiveCart(device.session, buildCart([buildBulkLine(product)]));
    await renderCheckout(device);

    await selectOption('EMI');
    await screen.findByText('No EMI tenures yet');

    expect(screen.queryAllByRole('button', {name: 'Set up tenures'})).toHaveLength(expectedCount);
  });
});
