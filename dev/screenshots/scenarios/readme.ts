// The README's pictures in docs/images, captured with `--theme light --size phone --scale 2`.
import {localizeDigits} from '@torit/domain';
import {confirmSale, openCheckout} from '../../browser/shopSteps';
import {fillDemoCart} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await app.waitForText(t('home.todaysSales'));
  await captureScreen('home');

  await fillDemoCart(app);
  await app.fillField(t('sell.searchPlaceholder'), '');
  await captureScreen('sell');

  await openCheckout(app);
  await app.selectOption(localizeDigits('৳45,000', app.language));
  await captureScreen('checkout');

  await confirmSale(app);
  await app.waitForText(/^BR1-\d{4}-\d{2}-\d{6}$/);
  await captureScreen('receipt');
}
