import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressElement,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {findPreviewText} from '../../../__tests__/support/receiptDriver';
import {sellAtPrice, sellUnitTwice} from '../../../__tests__/support/reportShop';
import {openSaleOffline, syncToNewDevice} from '../../../__tests__/support/syncScreens';
import {
  addDevice,
  collectInstalment,
  returnLines,
  sellLines,
  sellUnit,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../../dev/devices';
import {buildBulkLine, buildCustomer} from '../../../dev/fixtures';

async function setUpPhoneSale() {
  const {device} = await setUpShop();
  await sellUnit(device, await stockSerializedProduct(device, ['A1']), 'A1');
  await device.syncNow();
  return device;
}

/** Sells 3 of 10 cables at 2,000.00 each, less 25%. */
async function setUpDiscountedSale() {
  const {device} = await setUpShop();
  const cable = await stockBulkProduct(device, 10, {priceMinor: 2_000_00});
  await sellLines(device, [buildBulkLine(cable, {qty: 3})], {
    discount: {type: 'percent', ratePct: 25},
  });
  return device;
}

/** Sells a phone for 3,500.00 down in cash, and collects one instalment of 10,000.00 by bKash. */
async function setUpEmiSale() {
  const {device} = await setUpShop();
  const customer = buildCustomer();
  await device.commitOperation('customer.create', customer);
  const saleId = await sellUnit(device, await stockSerializedProduct(device, ['A1']), 'A1', {
    customer,
    emiTenure: {months: 4, markupPct: 0},
    payments: [
      {method: 'cash', trxId: null, amountMinor: 3_500_00},
      {method: 'emi', trxId: null, amountMinor: 40_000_00},
    ],
  });
  await collectInstalment(device, saleId, 0, {method: 'walletA', trxId: 'BK7A2C9D1E'});
  return device;
}

async function listRefunds(device: SignedInDevice) {
  return (await device.listRows('payments'))
    .filter(payment => payment.paymentType === 'refund')
    .map(payment => [payment.method, payment.amountMinor])
    .sort();
}

async function openReturn(device: SignedInDevice) {
  await openSaleOffline(device);
  await pressButton('Return');
}

async function confirmReturn() {
  await fillField('Reason', 'Not needed');
  await pressButton('Confirm return');
  await findPreviewText(/BR1-2026-27-CNP1-1/);
}

describe('Void', () => {
  test('reaches another device with its reason and its number kept', async () => {
    const device = await setUpPhoneSale();
    await openSaleOffline(device);

    await pressButton('Void');
    await fillField('Reason', 'Wrong model');
    await pressButton('Void sale');
    await screen.findByLabelText('Void reason: Wrong model');

    const otherDevice = await syncToNewDevice(device);
    expect(await otherDevice.listRows('sales')).toMatchObject([
      {receiptNo: 'BR1-2026-27-000001', voided: true, voidReason: 'Wrong model'},
    ]);
  });

  test('needs a reason', async () => {
    await openSaleOffline(await setUpPhoneSale());

    await pressButton('Void');
    await pressButton('Void sale');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });

  test('says what to hand back through each method', async () => {
    await openSaleOffline(await setUpEmiSale());

    await pressButton('Void');

    const notices = await screen.findAllByText(/^Hand back/);
    expect(notices.map(notice => notice.props.children)).toEqual([
      'Hand back ৳3,500.00 (Cash)',
      'Hand back ৳10,000.00 (bKash)',
    ]);
  });

  test('is not offered on the next day', async () => {
    const device = await setUpPhoneSale();
    device.clock.setTime('2027-01-07T18:00:00.000Z');

    await openSaleOffline(device);

    await screen.findByRole('button', {name: 'Return'});
    expect(screen.queryByRole('button', {name: 'Void'})).toBeNull();
  });
});

describe('Return', () => {
  test('cannot be confirmed until something is chosen', async () => {
    await openReturn(await setUpDiscountedSale());

    expect(await screen.findByRole('button', {name: 'Choose what is returned'})).toBeDisabled();
  });

  test('preselects the only returnable piece', async () => {
    await openReturn(await setUpPhoneSale());

    expect(await screen.findByLabelText('Refund: ৳43,500.00')).toBeOnTheScreen();
  });

  test.each([
    ['1', 'Refund: ৳1,500.00'],
    ['9', 'Refund: ৳4,500.00'],
  ])('shows the price paid when %s of 3 is typed', async (qtyText, expectedLabel) => {
    await openReturn(await setUpDiscountedSale());

    await fillField('Type-C cable', qtyText);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('lowers the refund when a return from another device is pulled', async () => {
    const device = await setUpDiscountedSale();
    const otherDevice = await addDevice(device);
    const [{id: saleLineId, saleId}] = await otherDevice.listRows('saleLines');
    const lines = [{saleLineId, qty: 2, isFaulty: false}];
    await openReturn(device);
    await fillField('Type-C cable', '3');

    await returnLines(otherDevice, saleId, lines);
    await otherDevice.syncNow();
    await runInApp(() => device.setConnected(true));

    expect(await screen.findByLabelText('Refund: ৳1,500.00')).toBeOnTheScreen();
  });

  test('gives another device a numbered credit note', async () => {
    const device = await setUpDiscountedSale();
    await openReturn(device);

    await pressButton('Increase Type-C cable');
    await selectOption('Nagad');
    await confirmReturn();

    const otherDevice = await syncToNewDevice(device);
    expect(await otherDevice.listRows('creditNotes')).toMatchObject([
      {
        creditNoteNo: 'BR1-2026-27-CN000001',
        totalMinor: 1_500_00,
        vatMinor: 195_65,
      },
    ]);
    expect(await listRefunds(otherDevice)).toEqual([['walletB', -1_500_00]]);
  });

  test('leads back from the credit note to the updated sale', async () => {
    await openReturn(await setUpDiscountedSale());
    await pressButton('Increase Type-C cable');
    await confirmReturn();

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: /BR1-2026-27-CNP1-1/})).toBeOnTheScreen();
    expect(screen.getByText('1 returned')).toBeOnTheScreen();
  });

  test('keeps a faulty unit out of stock', async () => {
    const device = await setUpPhoneSale();
    await openReturn(device);

    await pressElement('switch', 'Faulty');
    await confirmReturn();

    const otherDevice = await syncToNewDevice(device);
    expect(await otherDevice.listRows('stockUnits')).toMatchObject([{status: 'returned'}]);
  });

  test('shows the down payment plus instalments as the refund of an EMI sale', async () => {
    await openReturn(await setUpEmiSale());

    expect(await screen.findByLabelText('Refund: ৳13,500.00')).toBeOnTheScreen();
  });

  test('records the EMI refund that was shown although another device has collected more', async () => {
    const device = await setUpEmiSale();
    const cashierDevice = await addDevice(device, {roles: ['cashier']});
    const [sale] = await cashierDevice.listRows('sales');
    await collectInstalment(cashierDevice, sale.id, 1);
    await cashierDevice.syncNow();
    await openReturn(device);

    await confirmReturn();

    const otherDevice = await syncToNewDevice(device);
    expect(await listRefunds(otherDevice)).toEqual([
      ['cash', -3_500_00],
      ['walletA', -10_000_00],
    ]);
  });
});

describe('Return of a sale paid ৳500 in cash and ৳11,000 by bKash', () => {
  let device;

  beforeEach(async () => {
    ({device} = await setUpShop());
    await sellAtPrice(device, 11_500_00, {
      payments: [
        {method: 'cash', trxId: null, amountMinor: 500_00},
        {method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 11_000_00},
      ],
    });
    await openReturn(device);
  });

  test('starts with that split', async () => {
    await confirmReturn();

    expect(await listRefunds(device)).toEqual([
      ['cash', -500_00],
      ['walletA', -11_000_00],
    ]);
  });

  test('prints that split on the credit note', async () => {
    await confirmReturn();

    expect(await findPreviewText()).toMatch(/Cash\s+500\.00\s+bKash\s+11,000\.00/);
  });

  test('takes another split', async () => {
    await fillField('Cash refund', '1500');
    await fillField('bKash refund', '');
    await fillField('Nagad refund', '১০,০০০');
    await confirmReturn();

    expect(await listRefunds(device)).toEqual([
      ['cash', -1_500_00],
      ['walletB', -10_000_00],
    ]);
  });

  test('cannot be confirmed while the split does not add up', async () => {
    await fillField('Cash refund', '200');

    expect(screen.getByText('The amounts are ৳300.00 less than the refund')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Confirm return'})).toBeDisabled();
  });
});

test('Return of a sale in conflict leads to its sync issue', async () => {
  const {device} = await setUpShop();
  await sellUnitTwice(device);
  await openSaleOffline(device, /BR1-2026-27-P2-1/);

  await pressButton('Return');
  await pressButton('Sync issues');

  expect(await screen.findByRole('button', {name: 'Choose another unit'})).toBeOnTheScreen();
});
