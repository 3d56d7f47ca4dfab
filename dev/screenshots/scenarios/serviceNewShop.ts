import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.openTab('Service');
  await captureScreen('no-claims');

  await app.selectOption(t('tradeIn.title'));
  await captureScreen('no-trade-ins');

  await app.pressButton(t('tradeIn.newTradeIn'));
  await app.pressButton(t('tradeIn.device.chooseModel'));
  await captureScreen('no-models');
}
