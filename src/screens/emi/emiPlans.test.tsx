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
import {addDevice, collectInstalment, voidSale} from '../../../dev/devices';
import {buildBranch} from '../../../dev/fixtures';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

async function openPlansOffline(shownDevice = device) {
  shownDevice.setConnected(false);
  await renderApp(shownDevice);
  await pressButton('EMI plans');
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

    const badges = await screen.findAllByText(/^(Overdue|Due|Fully paid|Cancelled)/);
    expect(badges.map(badge => badge.props.children)).toEqual([
      'Overdue since 15 Dec 2026',
      'Due today',
      'Due 20 Jan 2027',
      'Cancelled',
      'Fully paid',
    ]);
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
    expect(payments.filter(payment => payment.instalmentId)).toMatchObject([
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

  test('stores nothing after Cancel', async () => {
    await sellOnEmi(device);
    await openPlanOffline();
    await pressButton('Record payment');

    await pressButton('Cancel');

    expect(screen.queryByRole('button', {name: /^Confirm/})).toBeNull();
    expect(screen.getByLabelText('Paid: ৳0.00')).toBeVisible();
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

  test('on two devices keeps both, and Sync issues links to the duplicate', async () => {
    const saleId = await sellOnEmi(device);
    const cashierDevice = await addDevice(device, {roles: ['cashier']});
    await collectInstalment(cashierDevice, saleId, 0);
    await collectInstalment(device, saleId, 0, {method: 'walletB', trxId: 'NG7A2C9D'});
    await cashierDevice.syncNow();
    await device.syncNow();
    await openSyncIssuesOffline(device);

    await pressButton('Open EMI plan');

    expect(await screen.findByText('Duplicate payment')).toBeOnTheScreen();
    expect(screen.getByText('Cash')).toBeOnTheScreen();
    expect(screen.getByText('Nagad · NG7A2C9D')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining: ৳2,200.00')).toBeOnTheScreen();
  });
});
