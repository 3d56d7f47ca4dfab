import {addHours} from 'date-fns/addHours';
import {createFakeDevice, createShopOnDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

const NEW_SHOP = {email: 'new@example.com', name: 'Padma Mobile', slug: 'padma-mobile'};

export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await createShopOnDevice(createFakeDevice(backend), NEW_SHOP);
  await app.signInWithEmail(NEW_SHOP.email);
  await app.waitForText(t('home.noSales'));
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
