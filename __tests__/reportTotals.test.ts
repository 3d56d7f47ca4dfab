import {addCalendarDays, getMonthRange, parseMoney, sumBy} from '@torit/domain';
import {seedDemoShop} from '../dev/demoShop';
import {createFakeDevice, signInDevice} from '../dev/devices';
import {createFakeServer} from '../dev/fakeServer';
import {sumMoneyFlow} from '../src/reports/ledgerTotals';
import {calculateNetSales, calculateNetVat, sumSalesTotals} from '../src/reports/salesTotals';
import {getHomeTotals, listDailyTotals} from '../src/services/dailyTotals.service';
import {exportWorksheet, sellAtPrice} from './support/reportShop';

const MONTH = '2027-01';
const BOUNDARY_TIMESTAMPS = [
  '2026-12-31T23:59:59.999+06:00',
  '2027-01-01T00:00:00.000+06:00',
  '2027-01-31T23:59:59.999+06:00',
  '2027-02-01T00:00:00.000+06:00',
];

const DATES = Array.from({length: 31}, (_, dayIndex) => addCalendarDays(`${MONTH}-01`, dayIndex));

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

  test('has the same daily totals on Home and in Sales by day', async () => {
    for (const {date, ledgerTotals, ...expectedTotals} of days) {
      const totals = sumSalesTotals(await listHomeTotals(date));

      expect(totals).toMatchObject(expectedTotals);
      expect(sumMoneyFlow(totals.ledgerTotals, {})).toEqual(sumMoneyFlow(ledgerTotals, {}));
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
    for (const date of DATES) {
      const rows = worksheet.register.filter(row => row.Date === date && row.Remarks !== 'Void');

      expect(days.find(day => day.date === date)).toMatchObject({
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
      returnedMinor: parseMoney(worksheet.creditNotes.at(-1)['Total with VAT (Taka)']),
    });
  });

  test('has the same net sales and net VAT in the export and in Sales by day', () => {
    const totals = sumSalesTotals(days);
    const netRow = worksheet.vatByRate.at(-1);

    expect([calculateNetSales(totals), calculateNetVat(totals)]).toEqual([
      parseMoney(netRow['Total with VAT (Taka)']),
      parseMoney(netRow['VAT (Taka)']),
    ]);
  });
});
