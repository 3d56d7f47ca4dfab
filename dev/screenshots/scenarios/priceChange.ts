import {openCheckout} from '../../browser/shopSteps';
import {fillDemoCart, openCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

/** The owner holds a cart, looks at the shop's selling settings, changes a price and resumes. */
export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await fillDemoCart(app);
  await openCart(app);
  await app.pressButton(t('cart.hold'));

  await app.openTab('Inventory');
  await app.fillField(t('inventory.searchPlaceholder'), 'galaxy a55');
  await app.pressButton(/A55 Samsung/);
  await app.pressButton(t('common.edit'));
  await app.fillField(t('inventory.product.price'), '44500');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('inventory.form.saved'));
  await app.navigateBack();

  await app.openTab('Sell');
  await app.pressButton(t('cart.held.chip', {cartCount: 1}));
  await app.pressButton(t('cart.held.resume'));
  await openCheckout(app);
  await captureScreen('changed-price');
  await pressButtonContaining(app, t('checkout.priceChanges.choices.previous', {total: ''}));
  await captureScreen('old-price-kept');
  await app.navigateBack();

  await app.fillField(t('sell.searchPlaceholder'), 'Home delivery');
  await app.pressButton(t('sell.addProduct'));
  await app.selectOption(t('inventory.form.stockTypes.service'));
  await app.fillField(t('inventory.product.price'), '120');
  await captureScreen('service-form');
  await app.pressButton(t('common.save'));

  await app.openTab('Home');
  await pressButtonContaining(app, t('settings.title'));
  await pressButtonContaining(app, t('settings.reductionLimit.title'));
  await captureScreen('discount-limit');
  await app.pressButton(t('common.close'));
  await pressButtonContaining(app, t('settings.branches.summary'));
  await app.pressButton(/BR1/);
  await app.fillField(t('settings.branches.qr', {wallet: t('labels.paymentMethod.walletB')}), '');
  await app.pressElement('switch', t('settings.branches.sharedQr'));
  await captureScreen('shared-qr');
}
