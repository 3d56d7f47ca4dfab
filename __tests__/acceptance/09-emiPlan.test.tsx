import {stockBulkProduct} from '../../dev/devices';
import {fillField, openTab, pressButton, renderApp, selectOption} from '../support/appDriver';
import {completeSale} from '../support/checkoutDriver';
import {setUpShop} from '../support/fakeShop';

describe('Acceptance 9: EMI plan', () => {
  test('creates five instalments of 10,000.00 and a last one of 10,001.00', async () => {
    const {device} = await setUpShop();
    await device.commitOperation('emiTenure.save', {months: 6, markupPct: 0});
    await stockBulkProduct(device, 1, {nameEn: 'Smart TV', priceMinor: 60_001_00});
    await renderApp(device);

    await openTab('Sell');
    await pressButton(/^Smart TV,/);
    await pressButton(/^Add · /);
    await pressButton('Pay');
    await selectOption('EMI');
    await selectOption('6 months · 0%');
    await pressButton(/^Add customer/);
    await pressButton('New customer');
    await fillField('Name', 'Rafi Traders');
    await fillField('Phone', '01712345678');
    await pressButton('Save');
    await completeSale();

    const instalments = await device.listRows('instalments');
    instalments.sort((left, right) => left.instalmentIndex - right.instalmentIndex);
    expect(instalments.map(instalment => instalment.amountMinor)).toEqual([
      10_000_00, 10_000_00, 10_000_00, 10_000_00, 10_000_00, 10_001_00,
    ]);
  });
});
