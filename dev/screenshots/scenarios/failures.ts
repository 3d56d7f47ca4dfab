import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();

  // Rendering the scanner without its view throws, which reaches the error boundary.
  await app.page.evaluate('delete window.previewControls.camera.ScannerView');
  await app.openTab('Sell');
  await app.pressButton(t('common.camera.scan'));
  await app.waitForText(t('common.crash.title'));
  await captureScreen('crash');

  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('secure.databaseKey.'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await app.page.reload();
  await app.waitForText(t('common.storageFailure.title'));
  await captureScreen('missing-database-key');
}
