import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await captureScreen('no-sales');

  await app.pressButton(t('home.shortcuts.Reports'));
  await app.waitForText(t('reports.noSales'));
  await captureScreen('empty-report');
}
