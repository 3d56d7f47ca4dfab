import {fillDemoCart, openCart, pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await fillDemoCart(app);
  await openCart(app);

  await app.pressButton(t('cart.discount.add'));
  await app.fillField(t('cart.discount.fields.amount'), '65000');
  await captureScreen('discount-error');
  await app.fillField(t('cart.discount.fields.amount'), '650');
  await app.pressButton(t('cart.discount.apply'));

  await app.pressButton(t('customers.add'));
  await app.fillField(t('customers.searchPlaceholder'), 'Rafiq');
  await captureScreen('no-customer-match');
  await app.pressButton(t('customers.new'));
  await app.fillField(t('customers.phone'), '01700-000101');
  await captureScreen('customer-form');
  await app.pressButton(t('customers.useExisting'));
  await captureScreen('cart');

  await pressButtonContaining(app, 'Rafi Traders');
  await captureScreen('customers');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('cart.hold'));
  await app.waitForText(t('cart.held.chip', {cartCount: 1}));
  await captureScreen('held-chip');
  await app.pressButton(t('cart.held.chip', {cartCount: 1}));
  await captureScreen('held-carts');
  await app.pressButton(t('cart.held.resume'));
  await app.page.getByRole('dialog').waitFor({state: 'detached'});

  await openCart(app);
  await app.pressButton(t('cart.discard.action'));
  await captureScreen('discard');
  await app.pressButton(t('common.discard.confirm'));
  await captureScreen('empty');
}
