import {getMonthRange, parseMoney, sumBy} from '@torit/domain';
import {seedDemoShop} from '../dev/demoShop';
import {createFakeDevice, signInDevice} from '../dev/devices';
import {createFakeServer} from '../dev/fakeServer';
import {sumSalesTotals} from '../src/reports/salesTotals';
import {getHomeTotals, listDailyTotals} from '../src/services/dailyTotals.service';
import {exportWorksheet, sellAtPrice} from './support/reportShop';

const MONTH = '2027-01';
const BOUNDARY_TIMESTAMPS = [
  '2026-12-31T23:59:59.999+06:00',
  '2027-01-01T00:00:00.000+06:00',
  '2027-01-31T23:59:59.999+06:00',
  '2027-02-01T00:00:00.000+06:00',
];

function sumColumn(rows, header) {
  return sumBy(rows, row => parseMoney(row[header]));
}

describe('a month of the demo shop', () => {
  let device;
  let days;
  let worksheet;

  async function listHomeTotals(date) {
    const branches = await device.listRows('branches');
    return Promise.all(
      branches.map(({id}) => getHomeTotals(device.session.database.orm, id, date)),
    );
  }

  beforeAll(async () => {
    const server = await createFakeServer();
    await seedDemoShop({
      ...server,
      readSignInCode: server.getSignInCode,
      currentTime: new Date('2027-02-01T15:30+06:00'),
    });
    device = await signInDevice(createFakeDevice(server));
    for (const timestamp of BOUNDARY_TIMESTAMPS) {
      await sellAtPrice(device, 333_33, {timestamp});
    }
    worksheet = await exportWorksheet(device, MONTH);
    days = await listDailyTotals(device.session.database.orm, {
      branchId: null,
      ...getMonthRange(MONTH),
    });
  });

  test('has voids, a conflict, returns, discounts and late syncs', () => {
    const remarks = new Set(worksheet.register.map(row => row.Remarks));

    expect(remarks).toEqual(
      new Set(['', 'Void', 'Needs review', 'Counted in December 2026', 'Counted in February 2027']),
    );
    expect(sumColumn(worksheet.register, 'Discount (Taka)')).toBeGreaterThan(0);
    expect(sumSalesTotals(days).refundMinor).toBeGreaterThan(0);
    expect(days).toHaveLength(31);
  });

  test('has the same daily totals on Home and in Sales by day', async () => {
    for (const {date, ...expectedTotals} of days) {
      expect(sumSalesTotals(await listHomeTotals(date))).toEqual(expectedTotals);
    }
  });

  test('has a payment split on Home that adds up to each day’s gross', async () => {
    for (const {date, grossMinor} of days) {
      const amounts = (await listHomeTotals(date)).flatMap(totals =>
        Object.values(totals.amountsByMethod),
      );

      expect(sumBy(amounts, amountMinor => amountMinor)).toBe(grossMinor);
    }
  });

  test('has the same daily totals in the sales register and in Sales by day', () => {
    for (const day of days) {
      const rows = worksheet.register.filter(
        row => row.Date === day.date && row.Remarks !== 'Void',
      );

      expect(day).toMatchObject({
        saleCount: new Set(rows.map(row => row['Invoice no.'])).size,
        grossMinor: sumColumn(rows, 'Total with VAT (Taka)'),
        vatMinor: sumColumn(rows, 'VAT (Taka)'),
      });
    }
  });

  test('has the same month totals in the export and in Sales by day', () => {
    expect(sumSalesTotals(days)).toMatchObject({
      grossMinor: parseMoney(worksheet.register.at(-1)['Total with VAT (Taka)']),
      vatMinor: parseMoney(worksheet.register.at(-1)['VAT (Taka)']),
      refundMinor: parseMoney(worksheet.creditNotes.at(-1)['Total with VAT (Taka)']),
    });
  });
});
