import {deriveSaleLineId} from '@torit/domain';
import {eq} from 'drizzle-orm';
import {outbox} from '../../src/database/schema';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';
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
