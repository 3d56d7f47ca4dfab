import {generateId, ROLES} from '@torit/domain';
import {createFakeServer} from '../fakeServer';
import {seedDemoShop} from './seedDemoShop';
import {signInAsRole, registerDemoDevice} from './sessions';

const CURRENT_TIME = new Date('2027-01-07T15:30+06:00');
const fakeServers = [];

async function startServer() {
  const fakeServer = await createFakeServer();
  fakeServers.push(fakeServer);
  const {baseUrl, sendHttpRequest, getSignInCode} = fakeServer;
  return {baseUrl, sendHttpRequest, readSignInCode: getSignInCode};
}

async function downloadTables(server) {
  const [{business, branches}] = (await signInAsRole(server, 'owner')).memberships;
  const registration = {deviceId: generateId(), branchId: branches[0].id};
  const {client} = await registerDemoDevice(server, business, 'owner', registration);
  const tables = {};
  let page = {cursor: 0};
  do {
    page = await client.sendRequest('GET', `/sync/changes?cursor=${page.cursor}`);
    for (const {tableName, rows} of page.changes) {
      tables[tableName] = [...(tables[tableName] ?? []), ...rows];
    }
  } while (page.cursor < page.latestVersion);
  return tables;
}

async function seedNewServer(currentTime) {
  const server = await startServer();
  await seedDemoShop({...server, currentTime});
  return {server, tables: await downloadTables(server)};
}

function listDistinctValues(rows, columnName) {
  return [...new Set(rows.map(row => row[columnName]))].sort();
}

afterAll(() => Promise.all(fakeServers.map(fakeServer => fakeServer.close())));

describe('the demo shop', () => {
  let server;
  let tables;

  beforeAll(async () => {
    ({server, tables} = await seedNewServer(CURRENT_TIME));
  });

  test.each(ROLES)('has a login for the %s role', async role => {
    const {memberships} = await signInAsRole(server, role);

    expect(memberships).toMatchObject([{business: {name: 'Nodi Gadgets'}, staff: {roles: [role]}}]);
  });

  test('has payments of every tender method today', () => {
    const payments = tables.payments.filter(payment => payment.paymentDate === '2027-01-07');

    expect(listDistinctValues(payments, 'method')).toEqual(['card', 'cash', 'walletA', 'walletB']);
  });

  test.each(['2026-12-31T17:59:00.000Z', '2026-12-31T18:00:00.000Z'])(
    'has a sale at the month boundary, %s',
    createdAt => {
      expect(listDistinctValues(tables.sales, 'createdAt')).toContain(createdAt);
    },
  );

  test('has sales of a service', () => {
    const serviceLines = tables.saleLines.filter(line => line.isService);

    expect(listDistinctValues(serviceLines, 'nameEn')).toEqual(['Screen guard fitting']);
  });

  test('has one product out of stock', () => {
    const emptyStocks = tables.bulkStocks.filter(stock => stock.qty <= 0);
    const productIds = listDistinctValues(emptyStocks, 'productId');

    expect(tables.products.filter(({id}) => productIds.includes(id))).toMatchObject([
      {nameEn: 'Redmi Buds 5'},
    ]);
  });

  test('has overdue instalments and one that is due today', () => {
    const plans = tables.emiPlans.filter(
      ({planType, nextDueDate}) => planType === 'emi' && nextDueDate && nextDueDate <= '2027-01-07',
    );

    expect(listDistinctValues(plans, 'nextDueDate')).toEqual([
      '2026-11-28',
      '2026-12-29',
      '2027-01-07',
    ]);
  });

  test('has an overdue, an upcoming and an undated due', () => {
    const dues = tables.emiPlans.filter(plan => plan.planType === 'due' && plan.balanceMinor > 0);

    expect(listDistinctValues(dues, 'nextDueDate')).toEqual(['2027-01-02', '2027-01-14', null]);
  });

  test('has claims in several states', () => {
    expect(listDistinctValues(tables.rmaClaims, 'status')).toEqual([
      'diagnosing',
      'received',
      'returned_to_customer',
      'sent_to_vendor',
    ]);
  });

  test('has one unnumbered sale, a serial conflict', () => {
    expect(tables.sales.filter(sale => sale.receiptNo === null)).toMatchObject([
      {conflictReason: 'serial_already_sold', provisionalNo: 'BR1-2026-27-P3-1'},
    ]);
  });

  test('is not changed by a second call', async () => {
    await seedDemoShop({...server, currentTime: new Date('2027-01-08T12:00+06:00')});

    expect(await downloadTables(server)).toEqual(tables);
  });

  test('is complete after an interrupted call and a second one', async () => {
    const otherServer = await startServer();
    const sendHttpRequest = (url, init) =>
      url.includes('/photos/')
        ? Promise.reject(new TypeError('Network request failed'))
        : otherServer.sendHttpRequest(url, init);
    await expect(
      seedDemoShop({...otherServer, sendHttpRequest, currentTime: CURRENT_TIME}),
    ).rejects.toThrow('/photos/');

    await seedDemoShop({...otherServer, currentTime: CURRENT_TIME});

    expect((await downloadTables(otherServer)).sales).toHaveLength(tables.sales.length);
  });

  test('has the same sales on another server', async () => {
    const summarizeSale = ({id, receiptNo, totalMinor}) => ({id, receiptNo, totalMinor});

    const otherShop = await seedNewServer(CURRENT_TIME);

    expect(otherShop.tables.sales.map(summarizeSale)).toEqual(tables.sales.map(summarizeSale));
  });
});

describe('a demo shop that is created at the first instant of a fiscal year', () => {
  const currentTime = new Date('2027-07-01T00:00+06:00');
  let tables;

  beforeAll(async () => {
    ({tables} = await seedNewServer(currentTime));
  });

  test('has sales today in both branches', () => {
    const sellers = tables.sales
      .filter(sale => sale.saleDate === '2027-07-01')
      .map(sale => sale.seller);

    expect(listDistinctValues(sellers, 'branchCode')).toEqual(['BR1', 'BR2']);
  });

  test('has nothing in the future', () => {
    const rows = [...tables.sales, ...tables.payments, ...tables.unitEvents];

    expect(rows.filter(row => new Date(row.createdAt) > currentTime)).toEqual([]);
  });
});

test('throws when the server rejects an operation', async () => {
  const server = await startServer();
  const sendHttpRequest = (url, init) =>
    server.sendHttpRequest(url, {
      ...init,
      body: init.body?.replace('"code":"BR2"', '"code":"BR1"'),
    });

  await expect(
    seedDemoShop({...server, sendHttpRequest, currentTime: CURRENT_TIME}),
  ).rejects.toThrow(/branch\.create returned .*branch_code_taken/);
});
