import type {ScenarioContext} from '../scenario';

/** Captures the loading and error states of the screen that `openScreen` shows, then retries. */
async function captureQueryStates(
  {app, t, captureScreen, captureLoadingScreen}: ScenarioContext,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  await app.page.evaluate(() => window.previewControls.sqlite.setFault('stalled'));
  await openScreen();
  await captureLoadingScreen(`${name}-loading`);

  await app.page.evaluate(() => window.previewControls.sqlite.setFault('failing'));
  await app.waitForText(t('common.loadFailed'));
  await captureScreen(`${name}-error`);

  await app.page.evaluate(() => window.previewControls.sqlite.setFault(null));
  await app.pressButton(t('common.retry'));
  await captureScreen(`${name}-retried`);
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn} = context;
  await signIn();
  for (const routeName of ['History', 'EmiPlans', 'Reports'] as const) {
    await app.waitForText(t('home.netCash'));
    await captureQueryStates(context, routeName, () =>
      app.pressButton(t(`home.shortcuts.${routeName}`)),
    );
    await app.navigateBack();
  }
  for (const tabName of ['Sell', 'Inventory', 'Service'] as const) {
    // A tab stays mounted and shares the product index, so each needs a new launch.
    await app.page.reload();
    await app.waitForText(t('home.netCash'));
    await captureQueryStates(context, tabName, () => app.openTab(tabName));
  }
}
