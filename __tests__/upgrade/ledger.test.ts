import {deriveEmiPlanId, deriveInstalmentId, deriveSaleLineId, isTrxIdUsed} from '@torit/domain';
import {openDeviceSession} from '../../dev/devices';
import {outbox} from '../../src/database/schema';
import {createSqliteTenantStore} from '../../src/database/sqliteTenantStore';
import {getMoneyFlow} from '../support/ledger';
import {
  openReleasedDevice,
  readFixture,
  RELEASED_IDS,
  restoreReleasedDevice,
} from '../support/releasedDevice';
import {setUpUpgradedShop} from '../support/releasedServer';

/** Date, method, money in and money out. */
const MIRPUR_MONEY_FLOWS = [
  ['2027-01-04', 'cash', 68_300_00, 32_000_00],
  ['2027-01-04', 'walletA', 83_500_00, 43_500_00],
  ['2027-01-04', 'walletB', 2_300_00, 0],
  ['2027-01-04', 'card', 43_500_00, 0],
  ['2027-01-05', 'cash', 14_500_00, 18_100_00],
  ['2027-01-05', 'walletA', 6_300_00, 0],
  ['2027-01-05', 'card', 0, 43_500_00],
  ['2027-01-06', 'walletA', 400_00, 24_000_00],
  ['2027-01-07', 'cash', 1_450_00, 9_350_00],
  ['2027-01-07', 'walletA', 4_000_00, 0],
  ['2027-01-07', 'walletB', 6_300_00, 0],
];

async function listPayoutIds(device) {
  const payments = await device.listRows('payments');
  return payments
    .filter(payment => payment.amountMinor < 0)
    .map(payment => payment.id)
    .sort();
}

async function findQueuedOperation({session}, operationType) {
  const operations = await session.database.orm.select().from(outbox).orderBy(outbox.queueIndex);
  return operations.find(operation => operation.operationType === operationType);
}

describe('before the first sync', () => {
  let device;

  beforeAll(async () => {
    device = await openReleasedDevice('ownerDevice');
  });

  test.each([...MIRPUR_MONEY_FLOWS, ['2027-01-06', 'cash', 121_600_00, 1_200_00]])(
    '%s has its %s in and out',
    async (date, method, inMinor, outMinor) => {
      expect(await getMoneyFlow(device, {date, method})).toMatchObject({inMinor, outMinor});
    },
  );

  test('each queued payout is among the changed keys, so that a rejection removes it', async () => {
    const operations = await device.session.database.orm.select().from(outbox);
    const changedIds = operations.flatMap(({changedKeys}) => changedKeys.map(key => key.rowId));

    const payoutIds = await listPayoutIds(device);

    expect(payoutIds.filter(id => changedIds.includes(id))).toHaveLength(3);
  });
});

describe('an operation on a sale whose rows a rejection has deleted', () => {
  const {queuedEmi, queuedVoided} = RELEASED_IDS.sales;
  let device;

  beforeAll(async () => {
    const releasedDevice = await restoreReleasedDevice('ownerDevice');
    const {fileName, encryptionKey} = JSON.parse(readFixture('ownerDevice.json')).database;
    const connection = await releasedDevice.sqlite.openDatabase(fileName, encryptionKey);
    for (const statement of [
      'delete from rejected_operations',
      ...['sales', 'sale_lines', 'payments', 'instalments', 'credit_notes'].map(
        tableName => `delete from ${tableName}`,
      ),
      `update outbox set payload = json_set(payload, '$.instalmentId', '${deriveInstalmentId(queuedEmi, 2)}') where operation_type = 'instalment.collect'`,
      `update outbox set payload = json_set(payload, '$.lines[0].saleLineId', '${deriveSaleLineId(queuedVoided, 0)}', '$.lines[0].qty', 4) where operation_type = 'sale.return'`,
    ]) {
      await connection.executeStatement(statement, []);
    }
    await connection.closeConnection();
    device = await openDeviceSession(releasedDevice);
  });

  test.each([
    [
      'sale.void',
      {branchId: RELEASED_IDS.branches.mirpur, payments: [{method: 'cash', amountMinor: 300_00}]},
    ],
    ['sale.return', {refunds: [{method: 'cash', amountMinor: 200_00}]}],
    ['collection.create', {emiPlanIds: [deriveEmiPlanId(queuedEmi)], amountMinor: 6_000_00}],
  ])('gives %s its money from the payload of the sale', async (operationType, expected) => {
    const {payload} = await findQueuedOperation(device, operationType);

    expect(payload).toMatchObject(expected);
  });
});

describe('after the first sync', () => {
  const shop = setUpUpgradedShop();

  test.each(MIRPUR_MONEY_FLOWS)(
    '%s has its %s in and out',
    async (date, method, inMinor, outMinor) => {
      expect(await getMoneyFlow(shop.ownerDevice, {date, method})).toMatchObject({
        inMinor,
        outMinor,
      });
    },
  );

  test('the payouts have the ids that the device’s migration gave them', async () => {
    const device = await openReleasedDevice('ownerDevice');
    const requeuedReturn = await findQueuedOperation(device, 'sale.return');
    const expectedIds = [...(await listPayoutIds(device)), requeuedReturn.payload.id].sort();

    expect(await listPayoutIds(shop.cashierDevice)).toEqual(expectedIds);
  });

  test('the transaction ID of a voided sale is still free', async () => {
    const store = createSqliteTenantStore(shop.ownerDevice.session.database.orm);

    expect(await isTrxIdUsed(store, {method: 'walletA', trxId: 'BKA0000002'})).toBe(false);
  });

  test('the refund that the released server rejected counts on its own date', async () => {
    expect(await getMoneyFlow(shop.ownerDevice, {date: '2027-01-06'})).toMatchObject({
      outMinor: 2_400_00,
    });
  });

  test('that refund raises an issue with its amount', async () => {
    expect(await shop.ownerDevice.listRows('flaggedOperations')).toContainEqual(
      expect.objectContaining({reason: 'return_exceeds_sale', amountMinor: 1_200_00}),
    );
  });
});
