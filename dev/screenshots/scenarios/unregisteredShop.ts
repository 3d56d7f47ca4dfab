import {checkOutUnit, confirmSale, fillShopForm, stockPhones} from '../../browser/shopSteps';
import {pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

const IMEI = '490154203237518';

export async function runScenario({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await fillShopForm(app);
  await app.fillField(t('auth.bin'), '000000000-0000');
  await app.pressButton(t('auth.createShop'));
  await captureScreen('zero-bin');

  await app.pressElement('switch', t('auth.unregistered'));
  await captureScreen('sign-up');

  await app.pressButton(t('auth.createShop'));
  await stockPhones(app, [IMEI]);
  await checkOutUnit(app, IMEI);
  await captureScreen('checkout');

  await confirmSale(app);
  await captureScreen('cash-memo');

  await app.pressButton(t('receipt.newSale'));
  await app.openTab('Home');
  await captureScreen('home');

  await app.pressButton(t('home.shortcuts.Reports'));
  await captureScreen('reports');

  await app.navigateBack();
  await app.pressButton(t('home.settings'));
  await pressButtonContaining(app, t('settings.identity.title'));
  await app.pressElement('switch', t('auth.unregistered'));
  await app.page.mouse.wheel(0, 400);
  await captureScreen('adding-bin');
}
