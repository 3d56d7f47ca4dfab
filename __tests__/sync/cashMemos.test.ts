import {NO_VAT_IDENTITY, ZERO_BIN} from '@torit/domain';
import {addDevice, createFakeDevice, createShopOnDevice} from '../../dev/devices';
import {getDocumentText, returnOnePiece} from '../support/documents';
import {setUpSignedOutDevice} from '../support/fakeShop';
import {exportWorksheet, sellAtPrice} from '../support/reportShop';

const TAX_WORD_PATTERN = /VAT|Mushak|BIN|TIN|Tax|Revenue|মূসক|ভ্যাট|বিআইএন|টিআইএন|চালানপত্র|রাজস্ব/;

const OUTPUTS = [
  {language: 'en', format: 'slip', memoTitle: 'Cash Memo', returnTitle: 'Return Note'},
  {language: 'en', format: 'a4', memoTitle: 'Cash Memo', returnTitle: 'Return Note'},
  {language: 'bn', format: 'slip', memoTitle: 'ক্যাশ মেমো', returnTitle: 'পণ্য ফেরতের মেমো'},
  {language: 'bn', format: 'a4', memoTitle: 'ক্যাশ মেমো', returnTitle: 'পণ্য ফেরতের মেমো'},
] as const;

let device;

function registerShop() {
  return device.commitOperation('business.update', {
    changes: {bin: '0001234560101', tin: '123456789012'},
  });
}

beforeEach(async () => {
  device = await createShopOnDevice((await setUpSignedOutDevice()).device, NO_VAT_IDENTITY);
});

test('a cash memo charges no VAT, whatever the product’s rate', async () => {
  await sellAtPrice(device, 1_150_00, {vatRatePct: 15});

  await device.syncNow();

  expect(await device.listRows('saleLines')).toMatchObject([
    {totalMinor: 1_150_00, vatRatePct: 0, vatMinor: 0},
  ]);
  expect(await device.listRows('sales')).toMatchObject([{vatMinor: 0, seq: 1}]);
});

test.each(OUTPUTS)('a cash memo names no tax in $language as $format', async output => {
  const saleId = await sellAtPrice(device, 1_150_00);

  const text = await getDocumentText(device, 'receipt', saleId, output);

  expect(text).toContain(output.memoTitle);
  expect(text).not.toMatch(TAX_WORD_PATTERN);
});

test.each(OUTPUTS)(
  'a memo returned after registration names no tax in $language as $format',
  async output => {
    const saleId = await sellAtPrice(device, 1_150_00);
    await registerShop();

    const text = await getDocumentText(
      device,
      'creditNote',
      await returnOnePiece(device, saleId),
      output,
    );

    expect(text).toContain(output.returnTitle);
    expect(text).not.toMatch(TAX_WORD_PATTERN);
  },
);

test('registration does not change an earlier memo', async () => {
  const saleId = await sellAtPrice(device, 1_150_00);
  await device.syncNow();
  const issuedText = await getDocumentText(device, 'receipt', saleId);

  await registerShop();
  await device.syncNow();

  expect(await getDocumentText(device, 'receipt', saleId)).toBe(issuedText);
});

test('a phone issues memos until it has pulled the BIN, and invoices from then on', async () => {
  const offlineDevice = await addDevice(device);
  await registerShop();
  await device.syncNow();

  await sellAtPrice(offlineDevice, 1_150_00);
  await offlineDevice.syncNow();
  await sellAtPrice(offlineDevice, 1_150_00);

  expect(await offlineDevice.listRows('sales')).toMatchObject([
    {seller: {bin: null}, vatMinor: 0, syncState: 'synced'},
    {seller: {bin: '0001234560101'}, vatMinor: 150_00},
  ]);
});

test('the return of an invoice is a Mushak 6.7 after the BIN is removed', async () => {
  await registerShop();
  const saleId = await sellAtPrice(device, 1_150_00);
  await device.commitOperation('business.update', {changes: {bin: null}});

  const text = await getDocumentText(device, 'creditNote', await returnOnePiece(device, saleId));

  expect(text).toContain('BIN 000123456-0101\nTIN 123456789012\nCredit Note · Mushak-6.7');
});

test('the server refuses a new shop with an all-zero BIN', async () => {
  const fields = {slug: 'zero-shop', email: 'zero@example.com', bin: ZERO_BIN};

  await expect(createShopOnDevice(createFakeDevice(device.server), fields)).rejects.toThrow(
    /zero_bin/,
  );
});

describe('the NBR export of the month of registration', () => {
  let worksheet;

  beforeEach(async () => {
    const memoId = await sellAtPrice(device, 2_30_000_00);
    await registerShop();
    await sellAtPrice(device, 1_150_00);
    await returnOnePiece(device, memoId);
    worksheet = await exportWorksheet(device);
  });

  test('lists memos in the series and totals them apart', () => {
    const columnNames = ['Invoice no.', 'VAT (Taka)', 'Total with VAT (Taka)', 'Remarks'];

    expect(worksheet.register.map(row => columnNames.map(name => row[name]))).toEqual([
      ['BR1-2026-27-000001', '', '230000.00', 'Cash Memo'],
      ['BR1-2026-27-000002', '150.00', '1150.00', ''],
      ['Grand total', '150.00', '1150.00', ''],
      ['Cash memos, not in the total', '', '230000.00', ''],
    ]);
  });

  test('totals the returns of memos apart', () => {
    expect(worksheet.creditNotes.at(-1)).toMatchObject({
      'Credit note no.': 'Cash memos, not in the total',
      'Total with VAT (Taka)': '230000.00',
    });
  });

  test('counts neither a memo nor its return under a VAT rate', () => {
    expect(worksheet.vatByRate).toMatchObject([
      {Description: 'Sales', 'Taxable value (Taka)': '1000.00'},
      {Description: 'Net total', 'Taxable value (Taka)': '1000.00'},
    ]);
  });

  test('lists no memo as a large invoice', () => {
    expect(worksheet.largeInvoices).toEqual([]);
  });
});
