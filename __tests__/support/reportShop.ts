import {deriveSaleLineId} from '@torit/domain';
import Papa from 'papaparse';
import {
  addDevice,
  returnLines,
  sellLines,
  sellUnit,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../dev/devices';
import {buildBranch, buildBulkLine} from '../../dev/fixtures';
import {shareNbrExport} from '../../src/export/nbr/nbrExport';

type SaleOptions = Parameters<typeof sellLines>[2] & {vatRatePct?: number; timestamp?: string};

/** Sells one cable at `priceMinor`. The device's clock stays at `timestamp`. */
export async function sellAtPrice(
  device: SignedInDevice,
  priceMinor: number,
  {vatRatePct = 15, timestamp, ...saleOptions}: SaleOptions = {},
) {
  if (timestamp) {
    device.clock.setTime(timestamp);
  }
  const product = await stockBulkProduct(device, 1, {priceMinor, vatRatePct});
  return sellLines(device, [buildBulkLine(product)], saleOptions);
}

export function returnFirstLine(device: SignedInDevice, saleId: string, overrides = {}) {
  const lines = [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty: false}];
  return returnLines(device, saleId, lines, overrides);
}

/** Sells one 43,500.00 phone on `device`, then on a new device, whose sale is in conflict. */
export async function sellUnitTwice(device: SignedInDevice) {
  const phone = await stockSerializedProduct(device, ['490154203237518']);
  const secondDevice = await addDevice(device);
  for (const sellingDevice of [device, secondDevice]) {
    await sellUnit(sellingDevice, phone, '490154203237518');
    await sellingDevice.syncNow();
  }
  await device.syncNow();
}

/** Creates the branch Uttara (BR2) and returns a device in it. */
export async function addUttaraDevice(device: SignedInDevice) {
  const branch = buildBranch({name: 'Uttara', code: 'BR2'});
  await device.commitOperation('branch.create', branch);
  return addDevice(device, {branchId: branch.id});
}

/** Exports `month` in English and returns the rows of each CSV section, keyed by column header. */
export async function exportWorksheet(device: SignedInDevice, month = '2027-01') {
  await shareNbrExport(device.session, {month, language: 'en'});
  const csvFiles = device.files.sharedFiles.filter(file => file.mimeType === 'text/csv');
  const csvText = await csvFiles[csvFiles.length - 1].content.text();
  const [register, vatByRate, creditNotes, largeInvoices] = csvText
    .split('\r\n\r\n')
    .slice(1)
    .map(sectionText => sectionText.slice(sectionText.indexOf('\n') + 1))
    .map(
      tableText =>
        Papa.parse<Record<string, string>>(tableText, {header: true, skipEmptyLines: true}).data,
    );
  return {register, vatByRate, creditNotes, largeInvoices};
}
