import {setUpShop} from '../../../__tests__/support/fakeShop';
import {
  addUttaraDevice,
  exportWorksheet,
  returnFirstLine,
  sellAtPrice,
  sellUnitTwice,
} from '../../../__tests__/support/reportShop';
import {voidSale} from '../../../dev/devices';
import {buildCustomer} from '../../../dev/fixtures';
import {shareNbrExport} from './nbrExport';

const TOTAL = 'Total with VAT (Taka)';
const TAX_HEADERS = ['VAT rate (%)', 'Taxable value (Taka)', 'VAT (Taka)', TOTAL];

let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

function selectColumns(rows, ...headers) {
  return rows.map(row => headers.map(header => row[header]));
}

async function createCustomer(overrides) {
  const customer = buildCustomer(overrides);
  await device.commitOperation('customer.create', customer);
  return customer;
}

describe('the sales register', () => {
  test('takes VAT from the discounted amount', async () => {
    await sellAtPrice(device, 2_000_00, {discount: {type: 'amount', amountMinor: 500_00}});

    const {register} = await exportWorksheet(device);

    expect(selectColumns(register, 'Invoice no.', 'Discount (Taka)', ...TAX_HEADERS)).toEqual([
      ['BR1-2026-27-000001', '500.00', '15', '1304.35', '195.65', '1500.00'],
      ['Grand total', '', '', '1304.35', '195.65', '1500.00'],
    ]);
  });

  test('lists a voided sale with zero amounts', async () => {
    const saleId = await sellAtPrice(device, 1_150_00);
    await voidSale(device, saleId, 'Entered twice');

    const {register} = await exportWorksheet(device);

    expect(selectColumns(register, 'Invoice no.', ...TAX_HEADERS, 'Remarks')).toEqual([
      ['BR1-2026-27-000001', '15', '0.00', '0.00', '0.00', 'Void'],
    ]);
  });

  test('lists a number of another month without counting it', async () => {
    await sellAtPrice(device, 100_00, {timestamp: '2027-01-01T00:00+06:00'});
    await sellAtPrice(device, 200_00, {timestamp: '2026-12-31T23:59+06:00'});
    await sellAtPrice(device, 400_00, {timestamp: '2027-01-31T23:59+06:00'});
    await sellAtPrice(device, 800_00, {timestamp: '2027-02-01T00:00+06:00'});

    const {register} = await exportWorksheet(device);

    expect(selectColumns(register, 'Invoice no.', TOTAL, 'Remarks')).toEqual([
      ['BR1-2026-27-000001', '100.00', ''],
      ['BR1-2026-27-000002', '', 'Counted in December 2026'],
      ['BR1-2026-27-000003', '400.00', ''],
      ['Grand total', '500.00', ''],
    ]);
  });

  test('omits the same number of another fiscal year', async () => {
    await sellAtPrice(device, 100_00, {timestamp: '2026-06-30T23:59+06:00'});
    await sellAtPrice(device, 200_00, {timestamp: '2026-07-01T00:00+06:00'});

    const {register} = await exportWorksheet(device, '2026-07');

    expect(register.map(row => row['Invoice no.'])).toEqual(['BR1-2026-27-000001', 'Grand total']);
  });

  test('counts a conflict after the numbered sales of its branch', async () => {
    const uttaraDevice = await addUttaraDevice(device);
    await sellAtPrice(uttaraDevice, 200_00);
    await uttaraDevice.syncNow();
    await sellUnitTwice(device);
    await sellAtPrice(device, 100_00);

    const {register} = await exportWorksheet(device);

    expect(selectColumns(register, 'Invoice no.', TOTAL, 'Remarks')).toEqual([
      ['BR1-2026-27-000001', '43500.00', ''],
      ['BR1-2026-27-000002', '100.00', ''],
      ['BR1-2026-27-P3-1', '43500.00', 'Needs review'],
      ['BR2-2026-27-000001', '200.00', ''],
      ['Grand total', '87300.00', ''],
    ]);
  });

  test('writes an IMEI in a form that a spreadsheet does not round', async () => {
    await sellUnitTwice(device);

    const {register} = await exportWorksheet(device);

    expect(register[0]['Serial or IMEI']).toBe('IMEI 490154203237518');
  });

  test('keeps a buyer named =1+1 as text', async () => {
    await sellAtPrice(device, 100_00, {customer: await createCustomer({name: '=1+1'})});

    const {register} = await exportWorksheet(device);

    expect(register[0]['Buyer’s name']).toBe("'=1+1");
  });
});

test('sums VAT by rate, less credit notes', async () => {
  await sellAtPrice(device, 1_075_00, {vatRatePct: 7.5});
  await sellAtPrice(device, 2_300_00);
  await returnFirstLine(device, await sellAtPrice(device, 1_150_00));

  const {vatByRate} = await exportWorksheet(device);

  expect(selectColumns(vatByRate, 'Description', ...TAX_HEADERS)).toEqual([
    ['Sales', '15', '3000.00', '450.00', '3450.00'],
    ['Sales', '7.5', '1000.00', '75.00', '1075.00'],
    ['Less credit notes', '15', '-1000.00', '-150.00', '-1150.00'],
    ['Net total', '', '3000.00', '375.00', '3375.00'],
  ]);
});

test('lists a credit note in the month of the return, with its invoice', async () => {
  const saleId = await sellAtPrice(device, 1_150_00, {timestamp: '2026-12-30T12:00+06:00'});
  device.clock.setTime('2027-01-02T12:00+06:00');
  await returnFirstLine(device, saleId, {reason: 'Too short'});

  const {creditNotes} = await exportWorksheet(device);

  expect(creditNotes[0]).toMatchObject({
    'Credit note no.': 'BR1-2026-27-CN000001',
    Date: '2027-01-02',
    'Invoice no.': 'BR1-2026-27-000001',
    'Invoice date': '2026-12-30',
    'VAT (Taka)': '150.00',
    'Reason for return': 'Too short',
  });
});

test('lists only invoices above 2,00,000.00 with their buyers', async () => {
  const customer = await createCustomer({address: 'Banani, Dhaka', bin: '0009876540202'});
  await sellAtPrice(device, 200_000_00, {customer});
  await sellAtPrice(device, 200_000_01, {customer});

  const {largeInvoices} = await exportWorksheet(device);

  expect(
    selectColumns(largeInvoices, 'Buyer’s address', 'Buyer’s BIN', 'Buyer’s phone', TOTAL),
  ).toEqual([['Banani, Dhaka', '000987654-0202', '01712-345678', '200000.01']]);
});

test('keeps ASCII digits in a Bengali CSV', async () => {
  await sellAtPrice(device, 1_150_00);

  await shareNbrExport(device.session, {month: '2027-01', language: 'bn'});

  expect(await device.files.sharedFiles[0].content.text()).toContain(
    'টাইপ-সি কেবল,,পিস,1,0.00,1000.00,15,150.00,1150.00',
  );
});

test('leaves no file when it is aborted', async () => {
  await sellAtPrice(device, 1_150_00);
  const controller = new AbortController();

  const exportPromise = shareNbrExport(device.session, {
    month: '2027-01',
    language: 'en',
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(exportPromise).rejects.toThrow('signal is aborted');
  expect(device.files.listFilePaths()).toEqual([]);
});
