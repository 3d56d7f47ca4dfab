import {getBlankFields} from '@torit/domain';
import {SAMPLE_JPEG_BASE64} from '../../dev/fixtures';
import {readTables} from '../../dev/simulation/tables';
import {rejectedOperations} from '../../src/database/schema';
import {calculateNetCash} from '../../src/reports/salesTotals';
import {getHomeTotals} from '../../src/services/dailyTotals.service';
import {fetchCredentialStatuses} from '../../src/services/gatewayCredentials.service';
import {loadPhoto} from '../../src/services/photo.service';
import {fetchStatement, fetchStatementSummaries} from '../../src/services/statement.service';
import {getSyncSummary} from '../../src/services/syncSummary.service';
import {getFixtureName, RELEASED_IDS} from '../support/releasedDevice';
import {setUpUpgradedShop} from '../support/releasedServer';
import {
  MIRPUR_AMOUNTS_BY_METHOD,
  MIRPUR_DAILY_SALES,
  OWNER_DEVICE_SALES,
  PULLED_RECEIPT_NUMBERS,
  readMirpurDailyTotals,
  readPieceCounts,
  readReceiptNumbers,
  readSales,
  readSerialsByStatus,
  SERIALS_BY_STATUS,
} from './expectedData';

const shop = setUpUpgradedShop();
let device;
let orm;

beforeAll(() => {
  device = shop.ownerDevice;
  orm = device.session.database.orm;
});

async function listSaleNames(predicate) {
  const sales = (await device.listRows('sales')).filter(predicate);
  return sales.map(sale => getFixtureName('sales', sale.id)).sort();
}

test('uploads every queued operation and photo', async () => {
  expect(await getSyncSummary(orm)).toMatchObject({pendingOperationCount: 0, pendingPhotoCount: 0});
});

test('has no rejection besides the setting that the released server rejected', async () => {
  expect(await orm.select().from(rejectedOperations)).toMatchObject([
    {operationType: 'branch.create', reason: 'branch_code_taken'},
  ]);
});

test.each([
  ['ownerDevice', []],
  ['cashierDevice', ['costs', 'tradeIns']],
])("%s has the server's rows without the field groups %j", async (deviceName, fieldGroups) => {
  const serverTables = await shop.server.store.readSnapshot(RELEASED_IDS.businessId, readTables);
  const expectedTables = await readTables({
    listRows: async tableName =>
      serverTables[tableName].map(row => ({...row, ...getBlankFields(tableName, fieldGroups)})),
  });

  expect(await readTables(shop[deviceName])).toEqual(expectedTables);
});

test('has every sale of both phones', async () => {
  expect(await readSales(device)).toEqual({
    ...OWNER_DEVICE_SALES,
    queuedInUttara: ['BR2-2026-27-P3-3', 150_00, 19_57],
  });
});

test('continues each receipt series', async () => {
  expect(await readReceiptNumbers(device)).toEqual({
    ...PULLED_RECEIPT_NUMBERS,
    lostResponse: 'BR1-2026-27-000015',
    queuedByCashier: 'BR1-2026-27-000016',
    queuedEmi: 'BR1-2026-27-000017',
    queuedVoided: 'BR1-2026-27-000018',
    unitConflict: 'BR1-2026-27-000019',
    queuedInUttara: 'BR2-2026-27-000003',
  });
});

test('keeps every void', async () => {
  expect(await listSaleNames(sale => sale.voided)).toEqual([
    'queuedVoided',
    'voided',
    'voidedEmi',
    'voidedNextDay',
  ]);
});

test('keeps the unresolved conflict', async () => {
  expect(await listSaleNames(sale => sale.conflictReason !== null)).toEqual(['trxIdConflict']);
});

test("keeps the flags, with the queued review, and flags the signed-out cashier's sale", async () => {
  const flags = await device.listRows('flaggedOperations');

  expect(flags.map(flag => [flag.reason, flag.isReviewed]).sort()).toEqual([
    ['instalment_already_paid', false],
    ['return_exceeds_sale', false],
    ['serial_already_exists', true],
    ['unverified_author', false],
  ]);
});

test('has every credit note with its total and VAT', async () => {
  const creditNotes = await device.listRows('creditNotes');

  expect(
    creditNotes.map(note => [note.creditNoteNo, note.totalMinor, note.vatMinor]).sort(),
  ).toEqual([
    ['BR1-2026-27-CN000001', 100_00, 13_04],
    ['BR1-2026-27-CN000002', 43_500_00, 5_673_91],
    ['BR1-2026-27-CN000003', 23_000_00, 3_000_00],
    ['BR1-2026-27-CN000004', 1_200_00, 83_72],
    ['BR1-2026-27-CN000005', 50_00, 6_53],
  ]);
});

test('has the status of every unit', async () => {
  expect(await readSerialsByStatus(device)).toEqual(SERIALS_BY_STATUS);
});

test('has every piece count', async () => {
  expect(await readPieceCounts(device)).toEqual({
    'cable in mirpur': 83,
    'cable in uttara': 35,
    'charger in mirpur': 17,
    'earphones in mirpur': 12,
  });
});

test('has the status of every claim', async () => {
  const claims = await device.listRows('rmaClaims');

  expect(claims.map(claim => [getFixtureName('claims', claim.id), claim.status]).sort()).toEqual([
    ['open', 'sent_to_vendor'],
    ['queued', 'received'],
    ['replaced', 'returned_to_customer'],
  ]);
});

test('has the sales count, gross and VAT of each day', async () => {
  expect(await readMirpurDailyTotals(device)).toMatchObject(MIRPUR_DAILY_SALES);
});

test.each(MIRPUR_AMOUNTS_BY_METHOD)('has the split by method of %s', async (date, expected) => {
  const {amountsByMethod} = await getHomeTotals(orm, RELEASED_IDS.branches.mirpur, date);

  expect(amountsByMethod).toEqual(expected);
});

test('has the net cash of each day', async () => {
  const days = await readMirpurDailyTotals(device);

  expect(days.map(day => [day.date, calculateNetCash(day)])).toEqual([
    ['2027-01-07', -7_900_00],
    ['2027-01-06', 119_200_00],
    ['2027-01-05', -3_600_00],
    ['2027-01-04', 36_300_00],
  ]);
});

test.each(['first', 'queued'])(
  'decrypts the NID and its photo of the trade-in %s',
  async tradeInName => {
    const {sellerNid, nidPhotoId} = await device.session.apiClient.sendRequest(
      'GET',
      `/trade-ins/${RELEASED_IDS.tradeIns[tradeInName]}/identity`,
    );

    expect(sellerNid).toBe('5512345678');
    expect(await loadPhoto(device.session, nidPhotoId)).toBe(SAMPLE_JPEG_BASE64);
  },
);

test('keeps the uploaded statement', async () => {
  const [summary] = await fetchStatementSummaries(device.session, 'walletA');

  const {rows} = await fetchStatement(device.session, summary);

  expect(rows.map(row => row.amountMinor)).toEqual([40_000_00, 100_00, 700_00]);
});

test('keeps the gateway credentials', async () => {
  expect(await fetchCredentialStatuses(device.session)).toMatchObject([{gateway: 'walletA'}]);
});
