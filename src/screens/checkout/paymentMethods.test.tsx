import {screen} from '@testing-library/react-native';
import {fillField, pressButton, selectOption} from '../../../__tests__/support/appDriver';
import {
  completeSale,
  pressDigitKeys,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {sellLines} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';

describe('Cash', () => {
  test('records 850 in cash when 1,000 is tendered', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);

    await pressDigitKeys('1000');
    await completeSale();

    expect(await device.listRows('payments')).toMatchObject([
      {method: 'cash', amountMinor: 850_00},
    ]);
    expect(await screen.findByText('Give ৳150.00 change')).toBeOnTheScreen();
  });

  test('shows the change for a likely amount', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);

    await selectOption('৳1,000');

    expect(screen.getByLabelText('Change: ৳150.00')).toBeOnTheScreen();
  });

  test('shows the shortfall instead of Confirm', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);

    await pressDigitKeys('500');

    expect(screen.getByLabelText('Still to pay: ৳350.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Confirm sale'})).toBeNull();
  });

  test('recalculates the change when the total changes', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);
    await pressDigitKeys('2000');

    await pressButton('Total due: ৳850.00');
    await fillField('The customer pays', '800');
    await pressButton('Set total');

    expect(screen.getByLabelText('Change: ৳1,200.00')).toBeOnTheScreen();
  });
});

describe('Wallets and card', () => {
  test('refuses a used transaction ID beside its field', async () => {
    const {device, product} = await setUpShopWithCart();
    await sellLines(device, [buildBulkLine(product)], {
      payments: [{method: 'walletA', trxId: 'ABCD1234', amountMinor: 850_00}],
    });
    await renderCheckout(device);

    await selectOption('bKash');
    await fillField('Transaction ID', 'abcd1234');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This transaction ID has already been used',
    );
    expect(screen.getByRole('button', {name: 'Confirm sale'})).toBeDisabled();
  });

  test.each([
    ['Pay another way', pressButton],
    ['bKash', selectOption],
  ])('keeps short cash as a part payment after a tap on %s', async (name, pressControl) => {
    const {device} = await setUpShopWithCart({priceMinor: 43_500_00});
    await renderCheckout(device);

    await pressDigitKeys('10000');
    await pressControl(name);
    await screen.findByLabelText('Amount to pay: ৳33,500.00');
    await fillField('Transaction ID', 'ABCD1234');
    await completeSale();

    expect(await device.listRows('payments')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({method: 'cash', amountMinor: 10_000_00}),
        expect.objectContaining({method: 'walletA', amountMinor: 33_500_00}),
      ]),
    );
  });

  test('does not carry a bKash ID over to Nagad', async () => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);
    await selectOption('bKash');
    await fillField('Transaction ID', 'ABCD1234');

    await selectOption('Nagad');

    expect(screen.getByLabelText('Transaction ID')).toHaveDisplayValue('');
  });

  test('keeps the transaction ID when a customer is attached', async () => {
    const {device} = await setUpShopWithCart();
    await device.commitOperation('customer.create', buildCustomer());
    await renderCheckout(device);
    await selectOption('bKash');
    await fillField('Transaction ID', 'ABCD1234');

    await pressButton('Add customer');
    await pressButton(/^Rafi Traders/);

    expect(screen.getByLabelText('Transaction ID')).toHaveDisplayValue('ABCD1234');
  });

  test.each(['bKash', 'Cash'])('asks before Back from %s discards a bKash ID', async method => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);
    await selectOption('bKash');
    await fillField('Transaction ID', 'ABCD1234');
    await selectOption(method);

    await pressButton('Back');

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  test.each([
    ['', null],
    ['slip-4821', 'SLIP-4821'],
  ])('saves a card payment with the reference %j', async (text, expectedTrxId) => {
    const {device} = await setUpShopWithCart();
    await renderCheckout(device);

    await selectOption('Card');
    await fillField('Card reference', text);
    await completeSale();

    expect(await device.listRows('payments')).toMatchObject([
      {method: 'card', trxId: expectedTrxId},
    ]);
  });
});
