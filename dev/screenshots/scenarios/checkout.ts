import {localizeDigits} from '@torit/domain';
import {DEMO_LOGINS} from '../../demoShop';
import {createFakeDevice, sellLines, signInDevice} from '../../devices';
import {buildBulkLine} from '../../fixtures';
import {fillDemoCart, openCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

/** Sells the branch's cables on another device, and reconnects so that the app pulls that sale. */
async function sellCablesElsewhere({app, backend}: ScenarioContext): Promise<void> {
  await app.setConnected(false);
  const device = await signInDevice(createFakeDevice(backend), {email: DEMO_LOGINS.cashier.email});
  const cables = (await device.listRows('products')).filter(
    ({nameEn}) => nameEn === 'Type-C cable',
  );
  await sellLines(
    device,
    cables.map(product => buildBulkLine(product, {qty: 10})),
  );
  await device.syncNow();
  await app.setConnected(true);
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await signIn();
  await fillDemoCart(app);
  await openCart(app);
  await app.pressButton(t('cart.checkout'));
  await captureScreen('exact-cash');

  await app.selectOption(t('labels.paymentMethod.emi'));
  await captureScreen('emi-without-customer');
  await app.pressButton(t('common.add'));
  await pressButtonContaining(app, 'Rafi Traders');

  await app.selectOption(t('labels.paymentMethod.cash'));
  await app.selectOption(localizeDigits('৳45,000', app.language));
  await captureScreen('cash-with-change');

  await app.selectOption(t('labels.paymentMethod.card'));
  await app.fillField(t('checkout.cardReference'), '4111 1111 1111 1111');
  await captureScreen('card-error');

  await app.selectOption(t('labels.paymentMethod.walletA'));
  await captureScreen('wallet');

  await app.pressButton(t('checkout.split.action'));
  await app.fillField(t('checkout.split.amount'), '10000');
  await captureScreen('partial-payment');
  await app.fillField(t('checkout.trxId'), '9A7B3C2D1E');
  await app.pressButton(t('checkout.split.add'));
  await app.selectOption(t('labels.paymentMethod.emi'));
  await captureScreen('emi-with-down-payment');

  await sellCablesElsewhere(context);
  await app.waitForText(t('checkout.blockers.stock_shortage'));
  await captureScreen('stock-shortage');
  await app.pressButton(t('checkout.openCart'));
  await captureScreen('stock-shortage-in-cart');
}
