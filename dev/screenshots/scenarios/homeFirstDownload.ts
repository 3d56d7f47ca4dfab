import {DEMO_LOGINS} from '../../demoShop';
import type {ScenarioContext} from '../scenario';

const PULL_URL_PATTERN = /\/sync\/changes/;
const HISTORY_URL_PATTERN = /cursor=\d+&historyCursor/;

export async function runScenario({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.page.route(HISTORY_URL_PATTERN, route => route.abort());
  await app.page.route(HISTORY_URL_PATTERN, route => route.fallback(), {times: 1});
  await app.page.route(PULL_URL_PATTERN, route => route.abort());
  await app.signInWithEmail(DEMO_LOGINS.owner.email);
  await app.pressButton(/BR1/);
  await app.waitForText(t('common.retry'));
  await app.openTab('Sell');
  await captureScreen('sell-failed');

  await app.page.unroute(PULL_URL_PATTERN);
  const historyRequest = app.page.waitForResponse(HISTORY_URL_PATTERN);
  await app.pressButton(t('common.retry'));
  await historyRequest;
  await captureScreen('sell-without-history');

  await app.openTab('Home');
  await app.setConnected(false);
  await captureScreen('home-offline');

  await app.pressButton(t('home.shortcuts.Reports'));
  await captureScreen('reports');

  await app.page.unroute(HISTORY_URL_PATTERN);
  await app.setConnected(true);
  await app.navigateBack();
  await app.waitForText(t('home.todaysSales'));
  await app.setConnected(false);
  await captureScreen('offline-with-issue');
}
