import {buildNewBusiness} from '../../fixtures';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await app.pressButton(t('home.settings'));
  await app.pressButton(t('account.deletion.title'));
  await captureScreen('delete');

  await app.pressButton(t('account.deletion.exportFirst'));
  await captureScreen('export');
  await app.pressButton(t('account.export.start'));
  await app.page.waitForFunction(() => window.previewControls.sharedFiles.length > 0);

  await app.setConnected(false);
  await captureScreen('export-offline');
  await app.setConnected(true);
  await app.navigateBack();

  await app.pressButton(t('account.deletion.start'));
  await captureScreen('delete-confirmation');
  await app.fillField(t('auth.slug'), buildNewBusiness().slug);
  await app.pressButton(t('account.deletion.confirm'));
  await app.waitForText(t('auth.shopDeleted'));
  await captureScreen('deleted');
}
