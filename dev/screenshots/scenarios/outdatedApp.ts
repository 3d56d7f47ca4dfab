import {PAYLOAD_VERSION, PAYLOAD_VERSION_HEADER} from '@torit/domain';
import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.page.route('**/sync/changes*', route =>
    route.fallback({
      headers: {
        ...route.request().headers(),
        [PAYLOAD_VERSION_HEADER]: String(PAYLOAD_VERSION - 1),
      },
    }),
  );
  await app.setConnected(false);
  await app.setConnected(true);
  await app.waitForText(t('sync.phase.outdated'));
  await captureScreen('home');

  await app.pressButton(new RegExp(t('sync.title')));
  await app.waitForText(t('sync.phaseHint.outdated'));
  await captureScreen('status');
}
