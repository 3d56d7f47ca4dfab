import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../__tests__/support/appDriver';
import {
  completeSale,
  renderCheckout,
  setUpShopWithCart,
} from '../../../__tests__/support/checkoutDriver';
import {sellWithDue} from '../../../dev/devices';
import {buildCustomer} from '../../../dev/fixtures';

async function openCustomerSheet() {
  const {device} = await setUpShopWithCart();
  await device.commitOperation('customer.create', buildCustomer());
  await renderCheckout(device);
  await pressButton('Add customer');
  return device;
}

async function openAttachedCustomer() {
  const {device} = await setUpShopWithCart({customer: buildCustomer()});
  await renderCheckout(device);
  await pressButton('Rafi Traders');
  return device;
}

describe('Customers', () => {
  test('attaches a customer found by phone', async () => {
    const device = await openCustomerSheet();

    await fillField('Name or phone', '৫৬৭৮');
    await pressButton(/^Rafi Traders/);
    await completeSale();

    expect(await device.listRows('sales')).toMatchObject([{customerName: 'Rafi Traders'}]);
  });

  test.each([
    ['নুসরাত জাহান', 'Name'],
    ['01811-000000', 'Phone'],
  ])('starts a new customer with %j in the field %s', async (searchText, label) => {
    await openCustomerSheet();

    await fillField('Name or phone', searchText);
    await pressButton('New customer');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(searchText);
  });

  test('refuses an invalid phone beside its field', async () => {
    await openCustomerSheet();

    await pressButton('New customer');
    await fillField('Name', 'Karim');
    await fillField('Phone', '0171');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a mobile number/);
  });

  test('offers the customer who already has the typed phone', async () => {
    const device = await openCustomerSheet();

    await pressButton('New customer');
    await fillField('Phone', '+880 1712-345678');
    await pressButton('Use this customer');
    await completeSale();

    expect(await device.listRows('sales')).toMatchObject([{customerName: 'Rafi Traders'}]);
  });

  test('saves an edit to both the customer and the sale', async () => {
    const device = await openAttachedCustomer();

    await pressButton('Edit customer');
    await fillField('Address', 'Pallabi');
    await pressButton('Save');
    await completeSale();

    expect(await device.listRows('customers')).toMatchObject([{address: 'Pallabi'}]);
    expect(await device.listRows('sales')).toMatchObject([{customerAddress: 'Pallabi'}]);
  });

  test('shows the balance of a customer who owes money', async () => {
    const {device} = await setUpShopWithCart();
    const customer = buildCustomer();
    await device.commitOperation('customer.create', customer);
    await sellWithDue(device, customer, 4_500_00);
    await renderCheckout(device);

    await pressButton('Add customer');
    await pressButton(/^Rafi Traders/);

    expect(await screen.findByText('Owes ৳4,500')).toBeOnTheScreen();
  });

  test('detaches the customer', async () => {
    await openAttachedCustomer();

    await pressButton('Remove customer from this sale');

    expect(screen.getByRole('button', {name: 'Add customer'})).toBeOnTheScreen();
  });
});
