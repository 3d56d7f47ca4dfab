import {choosePrinter} from '../../__tests__/support/printing';
import {addDevice, type SignedInDevice} from '../../dev/devices';
import {createReceipt} from '../../dev/sampleDocuments';
import {createSampleShop, stockBulkLine} from '../../dev/sampleDocuments/sampleShop';
import {saleLines} from '../database/schema';
import {getNextCopy, issueCopy} from './documentCopy.service';
import {printDocument, shareDocumentPdf} from './documentOutput.service';
import type {DocumentReference} from './documentRecord.service';

async function setUpSale({isSynced = true} = {}) {
  const device = await createSampleShop();
  const reference = await createReceipt(device, [await stockBulkLine(device, 1)]);
  if (isSynced) {
    await device.syncNow();
  }
  return {device, reference, request: {reference, format: '58mm', language: 'en'} as const};
}

async function isNextCopyDuplicate({session}: SignedInDevice, reference: DocumentReference) {
  return (await getNextCopy(session.database.orm, session, reference)).isDuplicate;
}

test('the copy after the original is a duplicate', async () => {
  const {device, reference, request} = await setUpSale();

  await shareDocumentPdf(device.session, request);

  expect(await isNextCopyDuplicate(device, reference)).toBe(true);
});

test('the first copy on another device is a duplicate', async () => {
  const {device, reference} = await setUpSale();

  expect(await isNextCopyDuplicate(await addDevice(device), reference)).toBe(true);
});

test('a copy is a duplicate while the original is still being output', async () => {
  const {device, reference} = await setUpSale();

  void issueCopy(device.session, reference, () => new Promise(() => {}));

  expect(await isNextCopyDuplicate(device, reference)).toBe(true);
});

test('a provisional copy leaves the original available', async () => {
  const {device, reference, request} = await setUpSale({isSynced: false});

  await shareDocumentPdf(device.session, request);
  await device.syncNow();

  expect(await isNextCopyDuplicate(device, reference)).toBe(false);
});

test('a failed print leaves the original available', async () => {
  const {device, reference, request} = await setUpSale();

  await expect(printDocument(device.session, request)).rejects.toMatchObject({code: 'no_printer'});

  expect(await isNextCopyDuplicate(device, reference)).toBe(false);
});

test('a printer without paper leaves the original available', async () => {
  const {device, reference, request} = await setUpSale();
  await choosePrinter(device);
  device.printer.setFault('no_paper');

  await expect(printDocument(device.session, request)).rejects.toMatchObject({code: 'no_paper'});

  expect(await isNextCopyDuplicate(device, reference)).toBe(false);
});

test('a dismissed share sheet leaves the original available', async () => {
  const {device, reference, request} = await setUpSale();
  device.files.setShareDismissed(true);

  await shareDocumentPdf(device.session, request);

  expect(await isNextCopyDuplicate(device, reference)).toBe(false);
});

test('a sale whose lines have not been pulled yet is not output', async () => {
  const {device, request} = await setUpSale();
  await device.session.database.orm.delete(saleLines);

  await expect(shareDocumentPdf(device.session, request)).rejects.toMatchObject({
    reason: 'missing_reference',
  });
});
