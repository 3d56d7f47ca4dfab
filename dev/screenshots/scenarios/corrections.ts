import {addBulkProduct, openCartFromBar} from '../../browser/counterSteps';
import {
  createFakeDevice,
  sellUnit,
  signInDevice,
  stockBulkProduct,
  stockSerializedProduct,
} from '../../devices';
import {buildTradeInPayload, generateImei} from '../../fixtures';
import type {ScenarioContext} from '../scenario';

const SOLD_IMEI = '490154203237518';
const USED_IMEI = generateImei(9_001);
const NEW_PRODUCT_NAME = 'Vision Fan';

async function addWalkInSale({backend}: ScenarioContext): Promise<void> {
  const device = await signInDevice(createFakeDevice(backend));
  device.clock.setTime(new Date().toISOString());
  const phone = await stockSerializedProduct(device, [SOLD_IMEI]);
  await stockBulkProduct(device, 5, {nameBn: '', nameEn: NEW_PRODUCT_NAME, priceMinor: 4_200_00});
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({
      branchId: device.session.branchId,
      productId: phone.id,
      serial: USED_IMEI,
    }),
  );
  await sellUnit(device, phone, SOLD_IMEI);
  await device.syncNow();
}

async function captureCorrections({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(new RegExp(t('history.correct.payment')));
  await app.selectOption(t('labels.paymentMethod.walletA'));
  await app.fillField(t('checkout.trxId'), 'BK7');
  await app.pressButton(t('common.save'));
  await captureScreen('payment-short-id');

  await app.fillField(t('checkout.trxId'), 'BK7A2C9D1E');
  await app.pressButton(t('common.save'));
  await app.pressButton(new RegExp(t('history.correct.unit')));
  await app.selectOption(USED_IMEI);
  await captureScreen('used-unit');

  await app.pressButton(t('common.save'));
  await app.page
    .getByText(t('history.correct.changed', {previous: SOLD_IMEI, next: USED_IMEI}))
    .scrollIntoViewIfNeeded();
  await captureScreen('corrected-sale');

  await app.pressButton(t('history.void.open'));
  await captureScreen('void');
  await app.pressButton(t('common.close'));
}

async function captureExchange({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('history.return.title'));
  await app.fillField(t('history.reason'), 'Wants a fan');
  await app.pressLocator(app.getElement('switch', new RegExp(t('history.exchange.switch'))));
  await captureScreen('return-for-credit');

  await app.pressButton(t('history.return.confirm'));
  await app.waitForText(t('history.exchange.chooseGoods'));
  await captureScreen('credit-note');

  await app.pressButton(t('history.exchange.chooseGoods'));
  await app.openTab('Home');
  await captureScreen('home');

  await app.openTab('Sell');
  await app.fillField(t('sell.searchPlaceholder'), NEW_PRODUCT_NAME);
  await addBulkProduct(app, NEW_PRODUCT_NAME);
  await openCartFromBar(app, 1);
  await app.pressButton(t('cart.discard.action'));
  await captureScreen('discard');

  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('cart.checkout'));
  await captureScreen('checkout');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await addWalkInSale(context);
  await signIn();
  await app.pressButton(t('history.title'));
  await captureScreen('list');

  await app.pressButton(t('history.chooseDate'));
  await app.pressButton(t('reports.previousMonth'));
  await captureScreen('date-sheet');

  await app.selectOption(/28|২৮/);
  await captureScreen('one-date');

  await app.pressButton(t('history.allDates'));
  await app.fillField(t('history.search'), SOLD_IMEI);
  await app.waitForText(t('history.allBranches'));
  await app.pressButton(/43,500|৪৩,৫০০/);
  await captureCorrections(context);
  await captureExchange(context);
}
