import type {Route} from 'playwright-core';
import {DEMO_LOGINS} from '../../demoShop';
import type {ScenarioContext} from '../scenario';

const PULL_URL_PATTERN = /\/sync\/changes/;
const FIRST_PAGE_URL_PATTERN = /cursor=0$/;
const HISTORY_URL_PATTERN = /cursor=\d+&historyCursor/;

/** The demo shop fits in one page, which would skip the stages of a download. */
async function reportMorePages(route: Route): Promise<void> {
  const response = await route.fetch({url: route.request().url().replace('/api/', '/')});
  await route.fulfill({json: {...(await response.json()), changes: [], cursor: 1}});
}

export async function runScenario({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.page.route(HISTORY_URL_PATTERN, route => route.abort());
  await app.page.route(FIRST_PAGE_URL_PATTERN, reportMorePages);
  await app.page.route(PULL_URL_PATTERN, route => route.abort());
  await app.signInWithEmail(DEMO_LOGINS.owner.email);
  await app.pressButton(/BR1/);
  await app.waitForText(t('common.retry'));
  await app.openTab('Sell');
  await captureScreen('sell-failed');

  await app.page.unroute(PULL_URL_PATTERN);
  const historyRequest = app.page.waitForRequest(HISTORY_URL_PATTERN);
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
