import {convertToAppError} from '../../src/services/appError';
import {countQueuedOperations, getSales, setUpStockedShop} from '../support/stockedShop';

const WRITE_PATTERN = /^(insert|update|delete)/i;

let shop;
let device;

beforeEach(async () => {
  shop = await setUpStockedShop();
  device = shop.device;
});

function syncOnFullDisk() {
  device.sqlite.failStatements(WRITE_PATTERN);
  return device.syncNow().catch(convertToAppError);
}

test('sends every batch of the outbox', async () => {
  await shop.queueCableSales(101);

  await syncOnFullDisk();

  expect(await shop.listServerRows('sales')).toHaveLength(101);
});

test('a sync reports that the storage is full', async () => {
  await shop.sellCable();

  expect(await syncOnFullDisk()).toEqual({code: 'storage_full', detail: null});
});

test('a sale reports that the storage is full', async () => {
  device.sqlite.failStatements(WRITE_PATTERN);

  expect(await shop.sellCable().catch(convertToAppError)).toEqual({
    code: 'storage_full',
    detail: null,
  });
});

test('a sent sale gets its first number once there is space', async () => {
  const saleId = await shop.sellCable();
  await syncOnFullDisk();

  device.sqlite.failStatements(null);
  await device.syncNow();

  expect(await getSales(device, [saleId])).toMatchObject([{seq: 1}]);
  expect(await countQueuedOperations(device)).toBe(0);
});
