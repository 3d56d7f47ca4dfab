// A new shop's first day, using nothing but the screens.
import {
  checkOutUnit,
  confirmSale,
  createShop,
  NEW_OWNER_EMAIL,
  openCheckout,
  returnToHome,
  stockPhones,
} from '../../browser/shopSteps';
import {createFakeDevice, sellUnit, signInDevice} from '../../devices';
import {FAKE_PAIRED_PRINTER} from '../../fakes/fakePrinter';
import {generateImei} from '../../fixtures';
import {pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

const IMEIS = {
  walletA: generateImei(1),
  walletB: generateImei(2),
  card: generateImei(3),
  emi: generateImei(4),
  soldTwice: generateImei(5),
  replacement: generateImei(6),
};

async function configureShop({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('settings.title'));
  await pressButtonContaining(app, t('settings.printer'));
  await app.selectOption(FAKE_PAIRED_PRINTER.name);
  await app.navigateBack();
  await pressButtonContaining(app, t('settings.tenures.title'));
  await app.pressButton(t('settings.tenures.add'));
  await app.fillField(t('settings.tenures.months'), '৬');
  await app.fillField(t('settings.tenures.markup'), '১০');
  await app.pressButton(t('common.save'));
  await captureScreen('tenure');
  await returnToHome(app);
}

async function sellCablesForCash({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.openTab('Sell');
  await app.fillField(t('sell.searchPlaceholder'), '৩ ক্যাবল');
  await app.pressButton(t('sell.addProduct'));
  await app.selectOption(t('labels.category.accessory'));
  await app.fillField(t('inventory.product.price'), '১৫০');
  await captureScreen('new-product');
  await app.pressButton(t('inventory.form.saveAndReceive'));
  await app.fillField(t('common.quantity'), '২০');
  await captureScreen('receive');
  await pressButtonContaining(app, t('common.save'));
  await app.pressButton(/^ক্যাবল, /);
  await pressButtonContaining(app, t('sell.sheet.add', {total: ''}));
  await openCheckout(app);
  await captureScreen('cash');
  await confirmSale(app);
  await app.pressButton(t('receipt.newSale'));
}

async function sellPhones({app, t, captureScreen}: ScenarioContext): Promise<void> {
  for (const method of ['walletA', 'walletB', 'card'] as const) {
    await checkOutUnit(app, IMEIS[method]);
    await app.selectOption(t(`labels.paymentMethod.${method}`));
    await app.fillField(
      t(method === 'card' ? 'checkout.cardReference' : 'checkout.trxId'),
      '9a7b3c2d1e',
    );
    await captureScreen(method);
    await confirmSale(app);
    await app.pressButton(t('receipt.newSale'));
  }
  await checkOutUnit(app, IMEIS.emi);
  await app.selectOption(t('labels.paymentMethod.emi'));
  await pressButtonContaining(app, t('customers.add'));
  await app.pressButton(t('customers.new'));
  await app.fillField(t('customers.name'), 'মোহন দাস');
  await app.fillField(t('customers.phone'), '০১৭১২৩৪৫৬৭৮');
  await app.pressButton(t('common.save'));
  await captureScreen('emi');
  await confirmSale(app);
  await app.pressButton(t('receipt.newSale'));
}

async function resolveOfflineConflict({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await app.setConnected(false);
  const otherDevice = await signInDevice(createFakeDevice(backend), {email: NEW_OWNER_EMAIL});
  otherDevice.clock.setTime(new Date().toISOString());
  const [phone] = (await otherDevice.listRows('products')).filter(product => product.serialized);
  await sellUnit(otherDevice, phone, IMEIS.soldTwice);
  await otherDevice.syncNow();

  await checkOutUnit(app, IMEIS.soldTwice);
  await confirmSale(app);
  await captureScreen('offline-receipt');
  await app.setConnected(true);
  await captureScreen('conflicting-receipt');
  await app.pressButton(t('receipt.newSale'));

  await app.openTab('Home');
  await pressButtonContaining(app, t('sync.title'));
  await pressButtonContaining(app, t('sync.issues'));
  await captureScreen('conflict');
  await app.pressButton(t('sync.conflict.chooseUnit'));
  await app.selectOption(new RegExp(IMEIS.replacement));
  await app.pressButton(t('common.save'));
  await app.pressButton(t('history.reprint'));
  await captureScreen('reprint');
  await returnToHome(app);
}

async function returnCardSale({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('history.title'));
  await captureScreen('history');
  await app.pressButton(/-000004/);
  await app.pressButton(t('history.return.title'));
  await app.fillField(IMEIS.card, '১');
  await app.fillField(t('history.reason'), 'রং পছন্দ হয়নি');
  await captureScreen('return');
  await app.pressButton(t('history.return.confirm'));
  await app.waitForText(/-CN000001/);
  await captureScreen('credit-note');
  await returnToHome(app);
}

async function logClaim({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.openTab('Service');
  await app.pressButton(t('warranty.newClaim'));
  await app.fillField(t('warranty.intake.serial'), IMEIS.walletA);
  await app.fillField(t('warranty.fault'), 'চার্জ হয় না');
  await app.pressButton(t('warranty.intake.save'));
  await app.waitForText(t('warranty.detail.history'));
  await captureScreen('claim');
  await app.navigateBack();
}

async function buyUsedPhone({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.selectOption(t('tradeIn.title'));
  await app.pressButton(t('tradeIn.newTradeIn'));
  await app.pressButton(t('tradeIn.device.chooseModel'));
  await app.pressLocator(app.getTopLayer().getByText(/Galaxy A55/));
  await app.fillField(t('tradeIn.device.serial'), generateImei(7));
  await app.pressButton(t('tradeIn.intake.next'));

  await app.pressButton(t('photos.addPhotoTo', {label: t('tradeIn.condition.photos')}));
  await app.pressButton(t('photos.takePhoto'));
  await app.pressButton(t('photos.takePhoto'));
  await app.pressButton(t('common.done'));
  await app.selectOption(/^B/);
  await app.pressButton(t('tradeIn.intake.next'));

  await app.fillField(t('tradeIn.seller.name'), 'করিম উদ্দিন');
  await app.fillField(t('tradeIn.seller.nid'), '৫৫০০০০০০০৩');
  await app.pressButton(t('photos.addPhotoTo', {label: t('tradeIn.seller.nidPhoto')}));
  await app.pressButton(t('photos.takePhoto'));
  await app.fillField(t('tradeIn.seller.phone'), '+880 1812-345678');
  await app.pressButton(t('tradeIn.verification.sendCode'));
  await captureScreen('seller');
  await app.pressButton(t('tradeIn.verification.confirmManually'));
  await app.pressButton(t('tradeIn.verification.manualConfirm'));
  await app.pressButton(t('tradeIn.intake.next'));

  await app.fillField(t('tradeIn.price.paid'), '১৮,০০০');
  await app.fillField(t('tradeIn.price.resalePrice'), '২২,০০০');
  await app.pressButton(t('tradeIn.intake.save'));
  await app.waitForText(t('tradeIn.detail.showNid'));
  await captureScreen('trade-in');
  await returnToHome(app);
}

async function collectInstalment({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('home.shortcuts.EmiPlans'));
  await app.pressButton(/মোহন দাস/);
  await app.pressButton(t('emi.recordPayment'));
  await app.pressButton(new RegExp(t('emi.confirmPayment', {amount: '.+'})));
  await app.waitForText(t('emi.paymentRecorded'));
  await captureScreen('instalment');
  await returnToHome(app);
}

async function exportMonth({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('reports.title'));
  await captureScreen('reports');
  await pressButtonContaining(app, t('reports.nbr.title'));
  await app.pressButton(t('reports.nbr.export'));
  await app.page.waitForFunction(() => window.previewControls.sharedFiles.length > 0);
  await captureScreen('nbr-export');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  await createShop(context.app);
  await context.captureScreen('empty-home');
  await configureShop(context);
  await stockPhones(context.app, Object.values(IMEIS));
  await context.captureScreen('inventory');
  await sellCablesForCash(context);
  await sellPhones(context);
  await resolveOfflineConflict(context);
  await returnCardSale(context);
  await logClaim(context);
  await buyUsedPhone(context);
  await collectInstalment(context);
  await context.captureScreen('home');
  await exportMonth(context);
}
