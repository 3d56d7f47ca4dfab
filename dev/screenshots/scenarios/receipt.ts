import {localizeDigits} from '@torit/domain';
import {FAKE_PAIRED_PRINTER, type PrinterFault} from '../../fakes/fakePrinter';
import {fillDemoCart, openCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  const setPrinterFault = (fault: PrinterFault | null): Promise<void> =>
    app.page.evaluate(value => window.previewControls.printer.setFault(value), fault);

  await signIn();
  await app.pressButton(t('settings.title'));
  await pressButtonContaining(app, t('receipt.settings.summary'));
  await app.fillField(t('receipt.settings.footer'), 'রসিদসহ ৭ দিনের মধ্যে পণ্য বদলানো যাবে 🙏');
  await app.page.getByRole('img', {name: /বদলানো যাবে/}).scrollIntoViewIfNeeded();
  await captureScreen('settings');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('common.saved'));
  await app.navigateBack();

  await fillDemoCart(app);
  await openCart(app);
  await app.pressButton(t('cart.checkout'));
  await app.selectOption(localizeDigits('৳45,000', app.language));
  await app.setConnected(false);
  await app.pressButton(t('checkout.confirm'));
  await app.waitForText(t('labels.provisional'));
  await captureScreen('provisional');

  await app.pressButton(t('receipt.print'));
  await app.waitForText(t('errors.printer_no_printer'));
  await captureScreen('no-printer');

  await setPrinterFault('permission_denied');
  await app.pressButton(t('receipt.choosePrinter'));
  await captureScreen('printer-permission-denied');
  await setPrinterFault(null);
  await app.pressButton(t('printer.refresh'));
  await app.selectOption(FAKE_PAIRED_PRINTER.name);
  await captureScreen('printer-settings');

  await app.setConnected(true);
  await app.navigateBack();
  await setPrinterFault('no_paper');
  await app.pressButton(t('receipt.retryPrint'));
  await app.waitForText(t('errors.printer_no_paper'));
  await captureScreen('no-paper');

  await setPrinterFault(null);
  await app.pressButton(t('receipt.retryPrint'));
  await app.waitForText(new RegExp(`^${t('receipt.jobStatus.printed')}$`));
  await captureScreen('printed');

  await app.selectOption(t('receipt.formats.80mm'));
  await captureScreen('80-mm');
  await app.selectOption(t('receipt.formats.a4'));
  await captureScreen('a4');
  await app.pressButton(t('receipt.zoomIn'));
  await captureScreen('a4-zoomed');

  await setPrinterFault('disconnected');
  await app.selectOption(t('receipt.formats.58mm'));
  await app.pressButton(t('receipt.print'));
  await app.pressButton(t('receipt.newSale'));
  await app.waitForText(t('errors.printer_disconnected'));
  await captureScreen('failure-on-sell');

  await app.pressButton(t('common.close'));
  await app.fillField(t('sell.searchPlaceholder'), 'type-c');
  await app.pressButton(/^(Type-C cable|টাইপ-সি ক্যাবল), /);
  await pressButtonContaining(app, t('sell.sheet.add', {total: ''}));
  await app.pressButton(t('sell.pay'));
  await app.pressElement('switch', t('receipt.a4Invoice'));
  await captureScreen('checkout-a4');
  await app.pressButton(t('checkout.confirm'));
  await app.waitForText(t('documents.form.revenueBoard'));
  await captureScreen('a4-original');
  await app.pressButton(t('receipt.newSale'));

  await app.openTab('Home');
  await app.pressButton(t('history.title'));
  await pressButtonContaining(app, localizeDigits('৳43,650', app.language));
  await app.pressButton(t('history.reprint'));
  await captureScreen('reprint');

  await app.page.evaluate(() => {
    window.previewControls.printer.supportsGenericPrinters = false;
  });
  await app.pressButton(t('printer.settings'));
  await captureScreen('printer-settings-ios');
}
