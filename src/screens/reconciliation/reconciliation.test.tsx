import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
  runInApp,
  selectOption,
} from '../../../__tests__/support/appDriver';
import {sellOnEmi} from '../../../__tests__/support/emiPlans';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {syncToNewDevice} from '../../../__tests__/support/syncScreens';
import {collectInstalment, sellLines, stockBulkProduct} from '../../../dev/devices';
import {buildBulkLine} from '../../../dev/fixtures';
import {buildWorkbook} from '../../export/workbook';

const STATEMENT_CSV = `Date,TrxID,Amount
07/01/2027,MATCHED1,50.00
07/01/2027,INSTALMENT,2200.00
07/01/2027,DIFFERS1,45.00
06/01/2027,UNKNOWN1,900.00`;
const MATCHED_SUMMARY = '2 transactions · ৳2,250.00';

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
  const cable = await stockBulkProduct(device, 10);
  for (const trxId of ['MATCHED1', 'DIFFERS1', 'MISSING1']) {
    await sellLines(device, [buildBulkLine(cable)], {
      payments: [{method: 'walletA', trxId, amountMinor: 50_00}],
    });
  }
  await collectInstalment(device, await sellOnEmi(device), 0, {
    method: 'walletA',
    trxId: 'INSTALMENT',
  });
  await renderApp(device);
  await pressButton('Reports');
  await pressButton('Reconciliation');
  await screen.findByText(/^No bKash statement/);
});

async function chooseFile(content = STATEMENT_CSV, fileName = 'january.csv') {
  device.setPickedFile(fileName, new Blob([content]));
  await pressButton('Choose statement file');
}

async function confirmUpload() {
  await pressButton(/^Upload \d/);
  await waitFor(() => expect(screen.queryByText(/^Columns/)).not.toBeOnTheScreen());
  await screen.findByText('Uploaded statements');
}

async function uploadFile(csvText = STATEMENT_CSV) {
  await chooseFile(csvText);
  await confirmUpload();
}

async function selectColumn(fieldLabel, columnName) {
  const options = within(await screen.findByLabelText(fieldLabel));
  await runInApp(() => fireEvent.press(options.getByRole('radio', {name: columnName})));
}

test('shows the four groups with counts and totals', async () => {
  await uploadFile();

  const getGroup = name => screen.getByRole('button', {name});
  expect(getGroup(/^Matched/)).toHaveTextContent(/2 transactions · ৳2,250.00/);
  expect(getGroup(/^Amount differs/)).toHaveTextContent(/Torit ৳50.00.*Statement ৳45.00/);
  expect(getGroup(/^Only in Torit/)).toHaveTextContent(/1 transaction · ৳50.00/);
  expect(getGroup(/^Only in the statement/)).toHaveTextContent(/1 transaction · ৳900.00/);
});

test('matched payments are reconciled on a second device', async () => {
  await uploadFile();

  const payments = await (await syncToNewDevice(device)).listRows('payments');

  const trxIds = payments.filter(payment => payment.reconciled).map(payment => payment.trxId);
  expect(trxIds.sort()).toEqual(['INSTALMENT', 'MATCHED1']);
});

test.each([
  ['sale', /MATCHED1/, /^Sold by/],
  ['plan', /INSTALMENT/, 'Remaining: ৳2,200.00'],
])('a matched payment links to its %s', async (_description, entryName, expectedLabel) => {
  await uploadFile();
  await pressButton(/^Matched/);

  await pressButton(entryName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a sale that is voided from Only in Torit leaves the group', async () => {
  await uploadFile();
  await pressButton(/^Only in Torit/);
  await pressButton(/MISSING1/);

  await pressButton('Void');
  await fillField('Reason', 'Never paid');
  await pressButton('Void sale');
  await screen.findByLabelText('Void reason: Never paid');
  await pressButton('Back');

  expect(await screen.findByText('No transactions here')).toBeOnTheScreen();
});

test('a payment that is corrected from Only in Torit leaves the group', async () => {
  await uploadFile();
  await pressButton(/^Only in Torit/);

  await pressButton('Change the payment');
  await selectOption('Cash');
  await pressButton('Save');

  expect(await screen.findByText('No transactions here')).toBeOnTheScreen();
});

test('a collection’s mistyped ID is corrected from Only in Torit', async () => {
  await runInApp(async () =>
    collectInstalment(device, await sellOnEmi(device), 0, {method: 'walletA', trxId: 'UNKN0WN1'}),
  );
  await uploadFile();
  await pressButton(/^Only in Torit/);

  const buttons = await screen.findAllByRole('button', {name: 'Change the payment'});
  await runInApp(() => fireEvent.press(buttons.at(-1)));
  await fillField('Transaction ID', 'UNKNOWN1');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('UNKN0WN1')).toBeNull());
  expect(await device.listRows('payments')).toContainEqual(
    expect.objectContaining({paymentType: 'collection', trxId: 'UNKNOWN1'}),
  );
});

test('uploading a file twice changes nothing', async () => {
  await uploadFile();

  await uploadFile();

  expect(screen.getAllByText('january.csv')).toHaveLength(1);
  expect(screen.getByText(MATCHED_SUMMARY)).toBeOnTheScreen();
});

test('shows the month of an uploaded statement', async () => {
  await uploadFile('Date,TrxID,Amount\n20/11/2026,UNKNOWN1,900');

  expect(screen.getByText('November 2026')).toBeOnTheScreen();
});

test('matches a one-day statement that has the month first', async () => {
  await uploadFile('Date,TrxID,Amount\n01/07/2027,MATCHED1,50');

  expect(screen.getByRole('button', {name: /^Matched/})).toHaveTextContent(/1 transaction/);
});

describe('a date that can have the day or the month first', () => {
  const AMBIGUOUS_CSV = 'Date,TrxID,Amount\n05/12/2026,UNKNOWN1,900';

  test('is read day first if that is in the open month', async () => {
    await pressButton('Previous month');

    await chooseFile(AMBIGUOUS_CSV);

    expect(await screen.findByLabelText('Dates: 5 Dec 2026')).toBeOnTheScreen();
  });

  test('prevents the upload and is named if nothing decides the order', async () => {
    await chooseFile(AMBIGUOUS_CSV);

    expect(await screen.findByText('Row 2: 05/12/2026')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Upload \d/})).toBeNull();
  });

  test('is read in the order that the owner chooses', async () => {
    await chooseFile(AMBIGUOUS_CSV);

    await selectOption('Month first');

    expect(screen.getByLabelText('Dates: 12 May 2026')).toBeOnTheScreen();
  });
});

test('shows a row error before the upload', async () => {
  await chooseFile(`${STATEMENT_CSV}\n07/01/2027,3.56938E+14,10`);

  expect(await screen.findByText('Row 6: 3.56938E+14')).toBeOnTheScreen();
  expect(screen.getByText(/^A spreadsheet rounded/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Upload 4 transactions'})).toBeEnabled();
});

test('says how to replace a PDF', async () => {
  await chooseFile('%PDF-1.7', 'january.pdf');

  expect(await screen.findByText(/Download the list as Excel or CSV/)).toBeOnTheScreen();
});

test('reads the chosen sheet of an Excel file', async () => {
  const header = ['Date', 'TrxID', 'Amount'];
  const workbook = buildWorkbook({
    December: [header, [new Date('2026-12-05'), 'UNKNOWN1', 900]],
    January: [header, [new Date('2027-01-07'), 'MATCHED1', 50]],
  });
  await chooseFile(workbook, 'bkash.xlsx');

  await selectOption('January');

  expect(screen.getByLabelText('Money in: ৳50.00')).toBeOnTheScreen();
});

test('counts an unknown status once the owner accepts it', async () => {
  await chooseFile('Date,TrxID,Amount,Trx Status\n07/01/2027,MATCHED1,50,Posted');
  await screen.findByLabelText('Status column: Trx Status');

  await pressElement('switch', 'Count “Posted” as successful');

  expect(screen.getByRole('button', {name: 'Upload 1 transaction'})).toBeEnabled();
});

test('asks for unrecognized columns only once', async () => {
  const csvText = STATEMENT_CSV.replace('TrxID,Amount', 'Slip,Value');
  await chooseFile(csvText);
  await selectColumn('Transaction ID', 'Slip');
  await selectColumn('Amount before charges', 'Value');
  await pressButton('Use these columns');
  await confirmUpload();

  await chooseFile(csvText);

  expect(await screen.findByText('Columns: Date, Slip, Value')).toBeOnTheScreen();
});

test('deletes a statement that was uploaded for the wrong provider', async () => {
  await selectOption('Nagad');
  await uploadFile();

  await pressButton('Delete january.csv');
  await pressButton('Delete statement');

  expect(await screen.findByText(/^No Nagad statement/)).toBeOnTheScreen();
});

test('needs a connection', async () => {
  await runInApp(() => device.setConnected(false));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose statement file'})).toBeDisabled();
});
