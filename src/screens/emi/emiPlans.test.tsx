import {screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {sellOnEmi} from '../../../__tests__/support/emiPlans';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  openSaleOffline,
  openSyncIssuesOffline,
  syncToNewDevice,
} from '../../../__tests__/support/syncScreens';
import {
  addDevice,
  collectAmount,
  collectInstalment,
  sellWithDue,
  voidSale,
} from '../../../dev/devices';
import {buildBranch, buildCustomer} from '../../../dev/fixtures';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

async function openPlansOffline(shownDevice = device) {
  shownDevice.setConnected(false);
  await renderApp(shownDevice);
  await pressButton('Dues and EMI');
}

async function openPlanOffline(shownDevice = device) {
  await openPlansOffline(shownDevice);
  await pressButton(/Rafi Traders/);
}

describe('the list', () => {
  test('puts overdue and due plans first, and finished and cancelled plans last', async () => {
    const cancelledId = await sellOnEmi(device);
    await voidSale(device, cancelledId);
    const finishedId = await sellOnEmi(device, {saleDate: '2026-08-01'});
    await collectInstalment(device, finishedId, 0);
    await collectInstalment(device, finishedId, 1);
    for (const saleDate of ['2026-12-20', '2026-11-15', '2026-12-07']) {
      await sellOnEmi(device, {saleDate});
    }

    await openPlansOffline();

    const badges = await screen.findAllByText(/^(Overdue|Due |Settled|Cancelled)/);
    expect(badges.map(badge => badge.props.children)).toEqual([
      'Overdue since 15 Dec 2026',
      'Due today',
      'Due 20 Jan 2027',
      'Cancelled',
      'Settled',
    ]);
  });

  test('shows a due beside a plan, and the total owed', async () => {
    const customer = buildCustomer({name: 'Mita Akter', phone: '01898765432'});
    await device.commitOperation('customer.create', customer);
    await sellWithDue(device, customer, 4_500_00);
    await sellOnEmi(device);

    await openPlansOffline();

    expect(await screen.findByRole('button', {name: /No date set/})).toBeOnTheScreen();
    expect(await screen.findByLabelText('Owed to the shop: ৳8,900.00')).toBeOnTheScreen();
  });

  test.each(['akter mita', '+880 1898-765432', '৭৬৫৪'])('finds a plan by %s', async searchText => {
    await sellOnEmi(device);
    await sellOnEmi(device, {name: 'Mita Akter', phone: '01898765432'});
    await openPlansOffline();
    await screen.findByText('Rafi Traders');

    await fillField('Customer name or phone', searchText);

    await waitFor(() => expect(screen.queryByText('Rafi Traders')).not.toBeOnTheScreen());
    expect(screen.getByText('Mita Akter')).toBeOnTheScreen();
  });
});

describe('a plan', () => {
  test('opens from its sale with its amounts', async () => {
    await collectInstalment(device, await sellOnEmi(device), 0);
    await openSaleOffline(device);

    await pressButton(/EMI plan/);

    expect(await screen.findByLabelText('Down payment: ৳1,000.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Markup (10%): ৳400.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid: ৳2,200.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: ৳2,200.00')).toBeOnTheScreen();
  });

  test('links to its sale', async () => {
    await sellOnEmi(device);
    await openPlanOffline();

    await pressButton(/Sale of ৳5,000.00/);

    expect(await screen.findByLabelText(/^Sold by/)).toBeOnTheScreen();
  });

  test('takes no payment once it is cancelled', async () => {
    const saleId = await sellOnEmi(device);
    await voidSale(device, saleId);

    await openPlanOffline();

    await screen.findByLabelText('Remaining: ৳0.00');
    expect(screen.queryByRole('button', {name: 'Record payment'})).not.toBeOnTheScreen();
  });
});

describe('recording a payment', () => {
  async function confirmPayment() {
    await pressButton('Confirm ৳2,200.00');
    await screen.findByLabelText('Paid: ৳2,200.00');
  }

  test.each([
    ['bKash', 'Transaction ID', 'bk7a2c9d1e', {method: 'walletA', trxId: 'BK7A2C9D1E'}],
    ['Card', 'Card reference', '', {method: 'card', trxId: null}],
  ])('by %s offline reaches a second device', async (methodLabel, fieldLabel, text, expected) => {
    await sellOnEmi(device);
    await openPlanOffline();

    await pressButton('Record payment');
    await selectOption(methodLabel);
    await fillField(fieldLabel, text);
    await confirmPayment();

    const payments = await (await syncToNewDevice(device)).listRows('payments');
    expect(payments.filter(payment => payment.collectionId)).toMatchObject([
      {...expected, amountMinor: 2_200_00},
    ]);
  });

  test("in cash on another branch's plan counts for the cashier's branch", async () => {
    await sellOnEmi(device);
    const branch = buildBranch({code: 'BR2'});
    await device.commitOperation('branch.create', branch);
    const cashierDevice = await addDevice(device, {roles: ['cashier'], branchId: branch.id});
    await openPlanOffline(cashierDevice);

    await pressButton('Record payment');
    await confirmPayment();

    expect(await cashierDevice.listRows('payments')).toContainEqual(
      expect.objectContaining({branchId: branch.id, method: 'cash', amountMinor: 2_200_00}),
    );
  });

  test('of any amount leaves an instalment part paid', async () => {
    await sellOnEmi(device);
    await openPlanOffline();
    await pressButton('Record payment');

    await fillField('Amount', '৩০০০');
    await pressButton('Confirm ৳3,000.00');

    expect(await screen.findByText('Part paid, ৳1,400.00 left')).toBeOnTheScreen();
  });

  test.each([
    ['4400.01', 'Only ৳4,400.00 is owed'],
    ['0', /^Enter an amount/],
  ])('refuses the amount %s beside its field', async (amountText, expectedMessage) => {
    await sellOnEmi(device);
    await openPlanOffline();
    await pressButton('Record payment');

    await fillField('Amount', amountText);
    await pressButton(/^Confirm/);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('refuses a transaction ID that has been used', async () => {
    const saleId = await sellOnEmi(device);
    await collectInstalment(device, saleId, 0, {method: 'walletA', trxId: 'BK7A2C9D1E'});
    await openPlanOffline();
    await pressButton('Record payment');
    await selectOption('bKash');

    await fillField('Transaction ID', 'BK7A2C9D1E');

    expect(await screen.findByText('This transaction ID has already been used')).toBeOnTheScreen();
  });

  test('on two devices keeps both, and Sync issues links to the overpaid plan', async () => {
    const saleId = await sellOnEmi(device);
    const cashierDevice = await addDevice(device, {roles: ['cashier']});
    await collectAmount(cashierDevice, [saleId], 4_400_00);
    await collectAmount(device, [saleId], 2_200_00, {method: 'walletB', trxId: 'NG7A2C9D'});
    await cashierDevice.syncNow();
    await device.syncNow();
    await openSyncIssuesOffline(device);

    await pressButton('Open payments');

    expect(await screen.findByText('The customer has paid ৳2,200.00 too much.')).toBeOnTheScreen();
    expect(screen.getByText('Cash')).toBeOnTheScreen();
    expect(screen.getByText('Nagad · NG7A2C9D')).toBeOnTheScreen();
  });
});

describe('reversing a payment', () => {
  beforeEach(async () => {
    await collectInstalment(device, await sellOnEmi(device), 0);
  });

  test('restores the balance and shows the reason', async () => {
    await openPlanOffline();

    await pressButton('Reverse');
    await fillField('Reason', 'Wrong customer');
    await pressButton('Reverse payment');

    expect(await screen.findByLabelText('Remaining: ৳4,400.00')).toBeOnTheScreen();
    expect(screen.getByText(/Wrong customer/)).toBeOnTheScreen();
  });

  test('is not offered to a cashier', async () => {
    await openPlanOffline(await addDevice(device, {roles: ['cashier']}));

    await screen.findByText('Collections');
    expect(screen.queryByRole('button', {name: 'Reverse'})).toBeNull();
  });
});

test('a return shows what it takes off a due, and refunds nothing', async () => {
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  await sellWithDue(device, customer, 300_00);
  await openSaleOffline(device);

  await pressButton('Return');

  expect(await screen.findByLabelText('Taken off the due: ৳300.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Refund: ৳0.00')).toBeOnTheScreen();
});
