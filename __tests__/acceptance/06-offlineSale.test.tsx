import {stockSerializedProduct} from '../../dev/devices';
import {openTab, pressButton, runInApp} from '../support/appDriver';
import {completeSale} from '../support/checkoutDriver';
import {setUpShop} from '../support/fakeShop';
import {buildNumberRow, choosePrinter, countPrintedBlocks} from '../support/printing';
import {openReprint, pressPrintSlip, waitForPrintedSlip} from '../support/receiptDriver';
import {openSell, submitSearch} from '../support/sellDriver';

const IMEI = '490154203237518';
const PROVISIONAL_MARK = {type: 'mark', text: 'Provisional number'} as const;

async function sellUnitOffline() {
  const {device} = await setUpShop();
  await stockSerializedProduct(device, [IMEI]);
  await device.syncNow();
  await choosePrinter(device);
  device.setConnected(false);
  await openSell(device);
  await submitSearch(IMEI);
  await pressButton('Pay');
  await completeSale();
  return {device, slip: await waitForPrintedSlip(device)};
}

describe('Acceptance 6: Offline sale', () => {
  test('prints a provisional number', async () => {
    const {slip} = await sellUnitOffline();

    expect(await countPrintedBlocks(slip, buildNumberRow('BR1-2026-27-P1-1'))).toBe(1);
    expect(await countPrintedBlocks(slip, PROVISIONAL_MARK)).toBe(1);
  });

  test('marks the unit sold', async () => {
    const {device} = await sellUnitOffline();

    expect(await device.listRows('stockUnits')).toMatchObject([{serial: IMEI, status: 'sold'}]);
  });

  test('reprints with the final number after reconnecting', async () => {
    const {device} = await sellUnitOffline();
    await pressButton('New sale');
    await openTab('Home');

    await runInApp(() => device.setConnected(true));
    await openReprint(/BR1-2026-27-000001/);
    const slip = await pressPrintSlip(device);

    expect(await countPrintedBlocks(slip, buildNumberRow('BR1-2026-27-000001'))).toBe(1);
    expect(await countPrintedBlocks(slip, PROVISIONAL_MARK)).toBe(0);
  });
});
