import {createFakeDevice, createShopOnDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  const email = 'new@example.com';
  await createShopOnDevice(createFakeDevice(backend), {email, slug: 'padma-mobile'});
  await app.signInWithEmail(email);
  await app.pressButton(t('history.title'));
  await captureScreen('list');

  await app.navigateBack();
  await app.pressButton(new RegExp(t('sync.title')));
  await captureScreen('sync-status');

  await app.pressButton(new RegExp(t('sync.issues')));
  await captureScreen('sync-issues');
}
