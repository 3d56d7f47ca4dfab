import {createFakeDevice, createShopOnDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

const NEW_SHOP = {email: 'new@example.com', slug: 'padma-mobile'};

export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await createShopOnDevice(createFakeDevice(backend), NEW_SHOP);
  await app.signInWithEmail(NEW_SHOP.email);
  await app.openTab('Service');
  await captureScreen('no-claims');

  await app.selectOption(t('tradeIn.title'));
  await captureScreen('no-trade-ins');

  await app.pressButton(t('tradeIn.newTradeIn'));
  await app.pressButton(t('tradeIn.device.chooseModel'));
  await captureScreen('no-models');
}
