import {addHours} from 'date-fns/addHours';
import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await captureScreen('no-sales');

  await app.setConnected(false);
  await app.page.clock.setSystemTime(addHours(new Date(), 1));
  await app.setConnected(true);
  await app.waitForText(t('home.clockWarning', {minuteCount: 10}));
  await captureScreen('clock-warning');

  await app.pressButton(t('home.shortcuts.Reports'));
  await app.waitForText(t('reports.noSales'));
  await captureScreen('empty-report');
}
