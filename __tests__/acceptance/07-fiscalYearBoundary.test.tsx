import {sellLines, stockBulkProduct} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {pressButton} from '../support/appDriver';
import {setUpShop} from '../support/fakeShop';
import {findPreviewText} from '../support/receiptDriver';
import {openSell, pressTile} from '../support/sellDriver';

describe('Acceptance 7: Fiscal-year boundary', () => {
  test.each([
    ['2027-07-01T00:05:00+06:00', 'BR1-2027-28-000001'],
    ['2027-06-30T23:59:00+06:00', 'BR1-2026-27-000002'],
  ])('after one sale in January, a sale at %s shows %s', async (deviceTime, expectedReceiptNo) => {
    const {device} = await setUpShop();
    await sellLines(device, [buildBulkLine(await stockBulkProduct(device, 10))]);
    device.clock.setTime(deviceTime);
    await openSell(device);

    await pressTile('Type-C cable');
    await pressButton(/^Add · /);
    await pressButton('Pay');
    await pressButton('Confirm sale');
    await pressButton('Use the phone’s time');

    expect(await findPreviewText(/BR1-\d{4}-\d{2}-\d{6}/)).toContain(expectedReceiptNo);
  });
});
