import {deriveSaleLineId} from '@torit/domain';
import {returnLines, sellLines, voidSale} from '../../dev/devices';
import {buildBulkLine, buildSerializedLine} from '../../dev/fixtures';
import {getHomeTotals} from '../../src/services/dailyTotals.service';
import {restartDevice, setUpStockedShop} from '../support/stockedShop';

// The outbox is read in key order with a limit, `device_state` has one row, `carts` has only the
// active and held carts, and `json_each` and `jsonb_each` read a parameter.
const UNBOUNDED_SCAN_PATTERN =
  /^SCAN (?!outbox|device_state|carts|jsonb?_each|(\d+ )?CONSTANT ROW|\d+-ROW VALUES)/;

/** Returns a device that records the query plan of each statement that it runs. */
async function recordQueryPlans(device, planSteps) {
  const {openDatabase} = device.sqlite;
  device.sqlite.openDatabase = async (fileName, encryptionKey) => {
    const connection = await openDatabase(fileName, encryptionKey);
    return {
      ...connection,
      async executeStatement(sql, parameters) {
        if (/^(select|insert|update|delete)/.test(sql)) {
          const planRows = await connection.executeStatement(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          );
          planSteps.push(...planRows.map(planRow => planRow.at(-1)));
        }
        return connection.executeStatement(sql, parameters);
      },
    };
  };
  return restartDevice(device);
}

test.each([
  ['sync', device => device.syncNow()],
  ['totals', ({session}) => getHomeTotals(session.database.orm, session.branchId, '2027-01-07')],
  ['void', (device, saleId) => voidSale(device, saleId)],
  [
    'return',
    (device, saleId) =>
      returnLines(device, saleId, [
        {saleLineId: deriveSaleLineId(saleId, 1), qty: 1, isFaulty: false},
      ]),
  ],
])('a sale and its %s scan no table that grows', async (_description, runNextStep) => {
  const shop = await setUpStockedShop();
  const planSteps = [];
  const device = await recordQueryPlans(shop.device, planSteps);

  const saleId = await sellLines(
    device,
    [buildBulkLine(shop.cable), buildSerializedLine(shop.phone, device.session.businessId, 'A1')],
    {payments: [{method: 'walletA', trxId: 'TX00000001', amountMinor: 43_550_00}]},
  );
  await runNextStep(device, saleId);

  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH payments/));
  expect(planSteps.filter(planStep => UNBOUNDED_SCAN_PATTERN.test(planStep))).toEqual([]);
});
