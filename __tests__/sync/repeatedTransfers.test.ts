import {deriveStockUnitId} from '@torit/domain';
import {stockBulkProduct, stockSerializedProduct} from '../../dev/devices';
import {setUpShop} from '../support/fakeShop';
import {addUttaraDevice} from '../support/reportShop';

let sourceDevice;
let targetDevice;
let setTime;
let cable;

beforeEach(async () => {
  ({device: sourceDevice, setTime} = await setUpShop());
  cable = await stockBulkProduct(sourceDevice, 20);
  await stockSerializedProduct(sourceDevice, ['A1', 'A2']);
  targetDevice = await addUttaraDevice(sourceDevice);
  setTime('2027-01-07T07:00:00.000Z');
  targetDevice.clock.setTime('2027-01-07T07:00:00.000Z');
});

function transferGoods(author, pieceCount, serials = []) {
  const {businessId, branchId} = sourceDevice.session;
  return author.commitOperation('stock.transfer', {
    sourceBranchId: branchId,
    targetBranchId: targetDevice.session.branchId,
    units: serials.map(serial => ({stockUnitId: deriveStockUnitId(businessId, serial), serial})),
    quantities: [{productId: cable.id, pieceCount}],
  });
}

async function syncAndReadResult() {
  await sourceDevice.syncNow();
  await targetDevice.syncNow();
  const bulkStocks = await targetDevice.listRows('bulkStocks');
  return {
    pieceCount: bulkStocks.find(({branchId}) => branchId === targetDevice.session.branchId).qty,
    reasons: (await targetDevice.listRows('flaggedOperations')).map(flag => flag.reason),
  };
}

test('a quantity that both branches enter with the same unit moves once', async () => {
  await transferGoods(sourceDevice, 5, ['A1']);
  await transferGoods(targetDevice, 5, ['A1']);

  expect(await syncAndReadResult()).toEqual({pieceCount: 5, reasons: []});
});

test('a quantity that both branches enter without a unit moves twice and is reported', async () => {
  await transferGoods(sourceDevice, 5);
  await transferGoods(targetDevice, 5);

  expect(await syncAndReadResult()).toEqual({pieceCount: 10, reasons: ['transfer_repeated']});
});

test('different quantities both move', async () => {
  await transferGoods(sourceDevice, 5);
  await transferGoods(targetDevice, 3);

  expect(await syncAndReadResult()).toEqual({pieceCount: 8, reasons: []});
});

test('a quantity that one person sends again after a sync is not reported', async () => {
  await transferGoods(sourceDevice, 5, ['A1']);
  await sourceDevice.syncNow();
  await transferGoods(sourceDevice, 5, ['A2']);

  expect(await syncAndReadResult()).toEqual({pieceCount: 10, reasons: []});
});

test('a quantity that is sent again two days later is not reported', async () => {
  await transferGoods(sourceDevice, 5);
  setTime('2027-01-09T07:00:00.000Z');
  targetDevice.clock.setTime('2027-01-09T07:00:00.000Z');
  await transferGoods(targetDevice, 5);

  expect(await syncAndReadResult()).toEqual({pieceCount: 10, reasons: []});
});
