import {addCalendarDays, getDhakaDate} from '@torit/domain';
import {openCheckout} from '../../browser/shopSteps';
import {fillDemoCart} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  async function submitDate(date: string): Promise<void> {
    const [year, month, day] = date.split('-');
    await app.fillField(t('clock.fields.day'), day);
    await app.fillField(t('clock.fields.month'), month);
    await app.fillField(t('clock.fields.year'), year);
    await app.pressButton(t('clock.useManualTime'));
  }

  await signIn();
  await app.setConnected(false);
  await app.page.clock.setSystemTime('2010-01-01T09:00:00+06:00');
  await app.setConnected(true);
  await app.waitForText(t('clock.setTime'));
  await captureScreen('home-warning');
  await app.pressButton(t('clock.setTime'));
  await captureScreen('online');
  await app.pressButton(t('clock.useServerTime'));
  await captureScreen('home-corrected');

  await fillDemoCart(app);
  await openCheckout(app);
  await app.setConnected(false);
  await app.page.clock.setSystemTime('2010-01-01T06:00:00+06:00');
  await app.pressButton(t('checkout.confirm'));
  await captureScreen('offline');

  await app.fillField(t('clock.fields.hour'), '15');
  await app.pressButton(t('clock.useManualTime'));
  await captureScreen('offline-invalid');

  const currentDate = getDhakaDate(new Date());
  await app.fillField(t('clock.fields.hour'), '3');
  await app.fillField(t('clock.fields.minute'), '10');
  await app.selectOption(t('clock.periods.pm'));
  await submitDate(addCalendarDays(currentDate, -1));
  await captureScreen('offline-too-early');

  await submitDate(addCalendarDays(currentDate, 1));
  await app.waitForText(t('receipt.newSale'));
  await captureScreen('receipt');
}
