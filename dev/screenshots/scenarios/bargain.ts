import {getAddLineButton, typeCash} from '../../browser/counterSteps';
import {DEMO_LOGINS} from '../../demoShop';
import {fillDemoCart, openCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

async function addServices({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.fillField(t('sell.searchPlaceholder'), 'fitting');
  await app.pressButton(/^(Screen guard fitting|স্ক্রিন গার্ড লাগানো), /);
  await app.pressLocator(getAddLineButton(app));
  await captureScreen('service');
  await app.fillField(t('sell.searchPlaceholder'), 'Home delivery');
  await captureScreen('no-match');
  await pressButtonContaining(app, t('sell.oneOff.add'));
  await app.fillField(t('sell.sheet.price'), '120');
  await captureScreen('one-off-line');
  await app.pressLocator(getAddLineButton(app));
}

async function setAgreedTotal({app, t}: ScenarioContext, total: string): Promise<void> {
  await app.fillField(t('cart.discount.fields.total'), total);
  await app.pressButton(t('cart.discount.applyTotal'));
}

/** A cashier's bargained sale, with a gift, a mistyped total, a line removed by mistake and a due. */
export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await signIn(DEMO_LOGINS.cashier.email);
  await fillDemoCart(app);
  await addServices(context);

  await openCart(app, 6);
  await app.pressButton(/^(Type-C cable|টাইপ-সি ক্যাবল) /);
  await app.pressElement('checkbox', t('sell.sheet.free'));
  await captureScreen('gift');
  await pressButtonContaining(app, t('sell.sheet.update', {total: ''}));
  await pressButtonContaining(app, `${t('cart.total')}: `);
  await app.fillField(t('cart.discount.fields.total'), '430000');
  await captureScreen('agreed-total-error');
  await setAgreedTotal(context, '4300');
  await app.pressButton(t('cart.line.remove', {name: 'Home delivery'}));
  await captureScreen('undo');
  await app.pressButton(t('sell.undo'));

  await app.pressButton(t('cart.checkout'));
  await app.pressButton(t('checkout.confirm'));
  await captureScreen('large-reduction');
  await app.pressButton(t('checkout.reduction.checkPrices'));
  await pressButtonContaining(app, `${t('cart.total')}: `);
  await setAgreedTotal(context, '43000');
  await captureScreen('cart');

  await app.pressButton(t('cart.checkout'));
  await typeCash(app, '20000');
  await captureScreen('short-cash');
  await app.pressButton(t('checkout.payAnotherWay'));
  await captureScreen('wallet');
  await app.selectOption(t('labels.paymentMethod.due'));
  await pressButtonContaining(app, 'Rafi Traders');
  await app.selectOption(t('checkout.due.dayCount', {count: 7}));
  await captureScreen('due');
  await app.selectOption(t('labels.paymentMethod.emi'));
  await captureScreen('emi');
  await app.selectOption(t('labels.paymentMethod.cash'));
  await captureScreen('cash-remainder');

  await pressButtonContaining(app, t('checkout.totalDue'));
  await setAgreedTotal(context, '19500');
  await captureScreen('total-below-payments');
}
