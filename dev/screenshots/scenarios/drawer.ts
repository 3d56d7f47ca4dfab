import {pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await pressButtonContaining(app, t('drawer.title'));
  await app.pressButton(t('ledger.row.cash_out'));
  await app.fillField(t('drawer.amount'), '120');
  await app.pressButton(t('common.save'));
  await captureScreen('cash-out-without-note');

  await app.fillField(t('drawer.note'), 'চা-নাস্তা');
  await app.pressButton(t('common.save'));
  await captureScreen('before-first-close');

  await app.pressButton(t('drawer.closeDay'));
  await app.fillField(t('drawer.opening'), '5000');
  await captureScreen('first-close');

  await app.fillField(t('drawer.counted'), '5170');
  await app.fillField(t('drawer.retained'), '6700');
  await app.pressButton(t('drawer.confirmClose'));
  await captureScreen('left-exceeds-counted');

  await app.fillField(t('drawer.retained'), '5000');
  await app.pressButton(t('drawer.confirmClose'));
  await app.waitForText(t('drawer.slip.title'));
  await captureScreen('slip');

  await app.navigateBack();
  await captureScreen('after-close');

  await app.pressButton(t('drawer.closeDay'));
  await captureScreen('second-close');

  await app.pressElement('switch', /./);
  await app.fillField(t('drawer.opening'), '5000');
  await app.fillField(t('drawer.counted'), '51700');
  await app.fillField(t('drawer.retained'), '6700');
  await app.pressButton(t('drawer.confirmClose'));
  await app.waitForText(t('drawer.slip.title'));
  await app.navigateBack();
  await app.navigateBack();
  await captureScreen('home');

  await app.pressButton(t('home.shortcuts.Reports'));
  await app.pressButton(t('drawer.closes'));
  await captureScreen('closes');
}
