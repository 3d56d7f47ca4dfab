import {createFakeDevice, createShopOnDevice, stockBulkProduct} from '../../devices';
import {FAKE_PAIRED_PRINTER} from '../../fakes/fakePrinter';
import {pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

const EMAIL = 'meghna@example.com';
const BARCODE = '2001000000012';

/** A shop with no wallet QR or EMI tenure, and a total long enough to test the layout. */
export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  async function addLaptops(): Promise<void> {
    await app.fillField(t('sell.searchPlaceholder'), `9 ${BARCODE}`);
    await app.page.keyboard.press('Enter');
  }
  const openCheckout = (): Promise<void> =>
    app.pressButton(new RegExp(`^(${t('sell.pay')}|${t('cart.checkout')})$`));

  const device = await createShopOnDevice(createFakeDevice(backend), {
    email: EMAIL,
    slug: 'meghna',
  });
  await stockBulkProduct(device, 20, {
    nameEn: 'MacBook Air',
    nameBn: '',
    category: 'laptop',
    brand: 'Apple',
    variant: '16/256 GB',
    barcode: BARCODE,
    priceMinor: 1_38_450_00,
  });
  await device.syncNow();
  await app.signInWithEmail(EMAIL);
  await app.openTab('Sell');
  await app.pressButton(/^MacBook Air, /);
  await captureScreen('long-price');
  await app.pressButton(t('common.close'));
  await addLaptops();
  await captureScreen('long-total');

  await openCheckout();
  await app.selectOption(t('labels.paymentMethod.walletA'));
  await captureScreen('no-qr');
  await app.selectOption(t('labels.paymentMethod.emi'));
  await captureScreen('no-tenure');

  await app.selectOption(t('labels.paymentMethod.cash'));
  await app.pressButton(t('checkout.confirm'));
  await app.pressButton(t('receipt.print'));
  await app.pressButton(t('receipt.choosePrinter'));
  await app.selectOption(FAKE_PAIRED_PRINTER.name);
  await app.navigateBack();
  await app.pressButton(t('receipt.retryPrint'));
  await app.pressButton(t('receipt.newSale'));
  await addLaptops();
  await openCheckout();
  await captureScreen('print-on');

  await pressButtonContaining(app, t('checkout.totalDue'));
  await app.fillField(t('cart.discount.fields.total'), '0');
  await app.pressButton(t('cart.discount.applyTotal'));
  await app.pressElement('switch', t('checkout.printReceipt'));
  await captureScreen('nothing-to-pay-print-off');
}
