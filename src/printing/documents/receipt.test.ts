import {LANGUAGES} from '@torit/domain';
import {renderWholeRaster} from '../../../__tests__/support/printing';
import {addDevice, type SignedInDevice} from '../../../dev/devices';
import {createReceipt, createSampleCopy} from '../../../dev/sampleDocuments';
import {createSampleShop, stockBulkLine} from '../../../dev/sampleDocuments/sampleShop';
import {getNextCopy, issueCopy} from '../../services/documentCopy.service';
import type {DocumentReference} from '../../services/documentRecord.service';
import {getSlipText} from '../slip/slip';
import {buildSlipBlocks} from './documentLayout';

const DOTS_PER_MM = 8;

/** Sells two cables, whose list price is 50.00 each. */
async function sellCables({unitPriceMinor = 50_00, isOnline = true} = {}) {
  const device = await createSampleShop({isOnline});
  const line = {...(await stockBulkLine(device, 2)), unitPriceMinor};
  return {device, reference: await createReceipt(device, [line])};
}

async function getNextSlipText({session}: SignedInDevice, reference: DocumentReference) {
  return getSlipText(
    buildSlipBlocks(await getNextCopy(session.database.orm, session, reference), 'en'),
  );
}

describe('the provisional number on a numbered receipt', () => {
  const PROVISIONAL_ROW = 'Provisional no. BR1-2026-27-P1-1';

  test('is omitted for an online sale', async () => {
    const {device, reference} = await sellCables();

    await device.syncNow();

    expect(await getNextSlipText(device, reference)).not.toContain('P1-1');
  });

  test('is printed, on any device, for an offline sale', async () => {
    const {device, reference} = await sellCables({isOnline: false});

    device.setConnected(true);
    await device.syncNow();

    expect(await getNextSlipText(await addDevice(device), reference)).toContain(PROVISIONAL_ROW);
  });

  test.each([
    ['printed after a copy carried it', true],
    ['omitted after a provisional copy failed', false],
  ])('is %s', async (_description, isDelivered) => {
    const {device, reference} = await sellCables();
    await issueCopy(device.session, reference, async () => isDelivered);

    await device.syncNow();

    expect((await getNextSlipText(device, reference)).includes(PROVISIONAL_ROW)).toBe(isDelivered);
  });

  test('is printed when only the second provisional copy failed', async () => {
    const {device, reference} = await sellCables();
    await issueCopy(device.session, reference, async () => true);
    await issueCopy(device.session, reference, async () => false);

    await device.syncNow();

    expect(await getNextSlipText(device, reference)).toContain(PROVISIONAL_ROW);
  });
});

test('a reprint on another device keeps the phone and the footer of the sale', async () => {
  const {device, reference} = await sellCables();
  const {branchId} = device.session;
  await device.commitOperation('branch.update', {id: branchId, changes: {phone: '02-1111111'}});
  await device.commitOperation('business.update', {changes: {receiptFooter: null}});
  await device.syncNow();

  const slipText = await getNextSlipText(await addDevice(device), reference);

  expect(slipText).toContain('Phone 01700-000011');
  expect(slipText).toMatch(/আবার আসবেন$/);
});

test.each([50_00, 60_00])(
  'shows no list price or saving at a price of %i',
  async unitPriceMinor => {
    const {device, reference} = await sellCables({unitPriceMinor});

    expect(await getNextSlipText(device, reference)).not.toMatch(/List price|You saved/);
  },
);

test('counts the reduction of every piece in the saving', async () => {
  const {device, reference} = await sellCables({unitPriceMinor: 45_00});

  expect(await getNextSlipText(device, reference)).toContain('You saved ৳10.00');
});

test.each(LANGUAGES)('a one-line %s slip is at most 116 mm without its footer', async language => {
  const copy = await createSampleCopy('oneLine');
  delete copy.record.sale.seller.receiptFooter;

  const {heightDots} = await renderWholeRaster({
    blocks: buildSlipBlocks(copy, language),
    paperWidth: '58mm',
  });

  expect(heightDots / DOTS_PER_MM).toBeLessThanOrEqual(116);
});
