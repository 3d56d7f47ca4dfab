import {fillDemoCart, openCart} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await fillDemoCart(app);
  await openCart(app);
  await app.pressButton(t('cart.checkout'));

  await app.page.evaluate(() => window.previewControls.sqlite.setFault('full'));
  await app.pressButton(t('checkout.confirm'));
  await app.waitForText(t('errors.storage_full'));
  await captureScreen('confirm-sale');
}
