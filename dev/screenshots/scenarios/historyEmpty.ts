import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.pressButton(t('history.title'));
  await captureScreen('list');

  await app.navigateBack();
  await app.pressButton(new RegExp(t('sync.title')));
  await captureScreen('sync-status');

  await app.pressButton(new RegExp(t('sync.issues')));
  await captureScreen('sync-issues');
}
