import type {Route} from 'playwright-core';
import {DEMO_LOGINS} from '../../demoShop';
import type {ScenarioContext} from '../scenario';

const PULL_URL_PATTERN = /\/sync\/changes/;

export async function runScenario({app, t, captureScreen}: ScenarioContext): Promise<void> {
  const pendingPull = new Promise<Route>(resolve => {
    void app.page.route(PULL_URL_PATTERN, resolve);
  });
  await app.signInWithEmail(DEMO_LOGINS.owner.email);
  await app.pressButton(/BR1/);
  await app.waitForText(t('download.title'));
  await captureScreen('downloading');

  await app.page.route(PULL_URL_PATTERN, route => route.abort());
  await (await pendingPull).abort();
  await app.waitForText(t('common.retry'));
  await captureScreen('failed');
}
