import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.openTab('Sell');
  await captureScreen('no-products');
}
