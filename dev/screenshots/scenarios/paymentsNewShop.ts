import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.pressButton(t('home.shortcuts.EmiPlans'));
  await captureScreen('no-plans');

  await app.navigateBack();
  await app.pressButton(t('home.shortcuts.Reports'));
  await app.pressButton(t('reports.reconciliation'));
  await app.pressButton(new RegExp(t('reconciliation.groups.matched')));
  await captureScreen('empty-group');
}
