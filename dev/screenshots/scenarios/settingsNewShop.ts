import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.pressButton(t('home.settings'));
  await app.pressButton(t('settings.tenures.title'));
  await captureScreen('no-tenures');

  await app.pressButton(t('settings.tenures.add'));
  await app.pressButton(t('common.save'));
  await captureScreen('tenure-errors');
  await app.setConnected(false);
  await app.fillField(t('settings.tenures.months'), '6');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('settings.tenures.existingPlansHint'));
  await app.navigateBack();

  await app.pressButton(t('settings.signOut.action'));
  await captureScreen('sign-out-unsynced');
  await app.pressButton(t('common.cancel'));
  await app.setConnected(true);

  // The request stays unanswered, which keeps the progress on screen.
  await app.page.route('**/export', () => undefined);
  await app.pressButton(t('account.export.title'));
  await app.pressButton(t('account.export.start'));
  await captureScreen('export-progress');
}
