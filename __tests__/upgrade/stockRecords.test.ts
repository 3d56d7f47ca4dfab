import {deriveSaleLineId, deriveStockUnitId} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {openDeviceSession} from '../../dev/devices';
import {outbox} from '../../src/database/schema';
import {openReleasedDevice, RELEASED_IDS, restoreReleasedDevice} from '../support/releasedDevice';
import {setUpUpgradedShop} from '../support/releasedServer';

const {products, sales} = RELEASED_IDS;
const shop = setUpUpgradedShop();

let offlineDevice;

beforeAll(async () => {
  offlineDevice = await openReleasedDevice('ownerDevice');
});

test('a queued adjustment of 18 pieces by -1 becomes a count of 17', async () => {
  const {orm} = offlineDevice.session.database;

  const rows = await orm.select().from(outbox).where(eq(outbox.operationType, 'stock.adjustBulk'));

  expect(rows).toMatchObject([{payload: {countedPieceCount: 17}}]);
});

test.each([
  ['stock.writeOffUnit', {serial: 'R5'}],
  ['stock.restockUnit', {serial: 'A1'}],
  ['rma.create', {serial: 'A4'}],
  ['sale.resolve', {unitReplacements: [expect.objectContaining({serial: 'A7'})]}],
])('a queued %s gains the serial of its unit', async (operationType, expectedFields) => {
  const {orm} = offlineDevice.session.database;

  const rows = await orm.select().from(outbox).where(eq(outbox.operationType, operationType));

  expect(rows.map(row => row.payload)).toContainEqual(expect.objectContaining(expectedFields));
});

test('a queued replacement gains the serial of its unit', async () => {
  const unitId = deriveStockUnitId(RELEASED_IDS.businessId, 'A7');
  const device = await restoreReleasedDevice('ownerDevice', undefined, sql =>
    sql.replace('"replacementUnitId":null', `"replacementUnitId":"${unitId}"`),
  );
  const {orm} = (await openDeviceSession(device)).session.database;

  const rows = await orm.select().from(outbox).where(eq(outbox.operationType, 'rma.transition'));

  expect(rows).toMatchObject([{payload: {replacementSerial: 'A7'}}]);
});

test('a queued void gains the serial of the unit that it took back', async () => {
  const unitKey = {
    tableName: 'stockUnits',
    rowId: deriveStockUnitId(RELEASED_IDS.businessId, 'A7'),
  };
  const device = await restoreReleasedDevice('ownerDevice', undefined, sql =>
    sql.replace(/('sale\.void'.*?'\[)(?=\{"tableName")/, `$1${JSON.stringify(unitKey)},`),
  );
  const {orm} = (await openDeviceSession(device)).session.database;

  const rows = await orm.select().from(outbox).where(eq(outbox.operationType, 'sale.void'));

  expect(rows.flatMap(row => row.payload.heldSerials)).toEqual(['A7']);
});

test('the converted count syncs with the same difference', async () => {
  expect(await shop.ownerDevice.listRows('stockMovements')).toContainEqual(
    expect.objectContaining({productId: products.charger, countedPieceCount: 17, pieceDelta: -1}),
  );
});

describe.each([
  ['before', () => offlineDevice],
  ['after', () => shop.ownerDevice],
])('%s a sync', (_description, getDevice) => {
  test.each([
    ['five cables', sales.partlyReturned, 150_00],
    ['a phone', sales.emi, 40_000_00],
  ])('a released sale of %s has its cost', async (_goods, saleId, costMinor) => {
    expect(await getDevice().listRows('saleLines')).toContainEqual(
      expect.objectContaining({id: deriveSaleLineId(saleId, 0), costMinor}),
    );
  });

  test('the released deliveries count toward the average cost', async () => {
    expect(await getDevice().listRows('deliveryTotals')).toContainEqual({
      id: products.cable,
      pieceCount: 140,
      totalCostMinor: 4_200_00,
    });
  });
});
