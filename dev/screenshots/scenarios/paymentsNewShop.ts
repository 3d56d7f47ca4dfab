import {createFakeDevice, createShopOnDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

const EMAIL = 'meghna@example.com';

export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await createShopOnDevice(createFakeDevice(backend), {email: EMAIL, slug: 'meghna-mobile'});
  await app.signInWithEmail(EMAIL);
  await app.pressButton(t('home.shortcuts.EmiPlans'));
  await captureScreen('no-plans');

  await app.navigateBack();
  await app.pressButton(t('home.shortcuts.Reports'));
  await app.pressButton(t('reports.reconciliation'));
  await app.pressButton(new RegExp(t('reconciliation.groups.matched')));
  await captureScreen('empty-group');
}
