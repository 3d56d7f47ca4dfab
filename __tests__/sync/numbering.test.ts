import {generateId} from '@torit/domain';
import {openDeviceSession, voidSale} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {createEmptyCart} from '../../src/cart/cart';
import {saveActiveCart} from '../../src/services/cart.service';
import {getSales, setUpStockedShop} from '../support/stockedShop';

test('an abandoned cart takes no number, and a voided sale keeps its own', async () => {
  const {device, cable, sellCable} = await setUpStockedShop();
  const firstSaleId = await sellCable();
  const lines = [{...buildBulkLine(cable), id: generateId()}];
  await saveActiveCart(device.session, {...createEmptyCart(), lines});
  await saveActiveCart(device.session, createEmptyCart());
  const secondSaleId = await sellCable();
  await voidSale(device, firstSaleId);

  await device.syncNow();

  expect(await getSales(device, [firstSaleId, secondSaleId])).toMatchObject([
    {receiptNo: 'BR1-2026-27-000001', voided: true},
    {receiptNo: 'BR1-2026-27-000002', voided: false},
  ]);
});

test('the provisional series continues after the app is killed', async () => {
  const {device, sellCable} = await setUpStockedShop();
  await sellCable();

  const saleId = await sellCable(await openDeviceSession(device));

  expect(await getSales(device, [saleId])).toMatchObject([{provisionalNo: 'BR1-2026-27-P1-2'}]);
});

test('a sale that fails to commit takes no provisional number', async () => {
  const {device, sellCable} = await setUpStockedShop();
  device.sqlite.failStatements(/^COMMIT/);
  await expect(sellCable()).rejects.toThrow('disk is full');
  device.sqlite.failStatements(null);

  await sellCable();

  expect(await device.listRows('sales')).toMatchObject([{provisionalNo: 'BR1-2026-27-P1-1'}]);
});

test('a sale of 30 June 23:59 that syncs on 2 July is numbered in the old fiscal year', async () => {
  const serverClock = {getCurrentTime: () => new Date('2027-07-02T10:00:00+06:00')};
  const {device, sellCable} = await setUpStockedShop({clock: serverClock});
  device.clock.setTime('2027-06-30T23:59:00+06:00');
  await sellCable();
  device.clock.setTime('2027-07-02T10:00:00+06:00');

  await device.syncNow();

  expect(await device.listRows('sales')).toMatchObject([{receiptNo: 'BR1-2026-27-000001'}]);
});

test('sales are numbered in the order of confirmation when the clock moves backward', async () => {
  const {device, sellCable} = await setUpStockedShop();
  const firstSaleId = await sellCable();
  device.clock.advanceTime(-60 * 60_000);
  const secondSaleId = await sellCable();

  await device.syncNow();

  expect(await getSales(device, [firstSaleId, secondSaleId])).toMatchObject([{seq: 1}, {seq: 2}]);
});
