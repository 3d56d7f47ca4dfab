import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await app.waitForText(t('home.todaysSales'));
  await captureScreen('owner');

  await app.page.getByText(t('home.todaysSales')).hover();
  await app.page.mouse.wheel(0, 2_000);
  await captureScreen('latest-sales');

  await app.pressButton(new RegExp(t('home.netCash')));
  await captureScreen('net-cash');
}
