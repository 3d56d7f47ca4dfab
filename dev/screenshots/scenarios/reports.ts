import {generateId} from '@torit/domain';
import path from 'node:path';
import {renderPdfWithChromium} from '../../browser/chromiumPdf';
import {registerDemoDevice, signInAsRole} from '../../demoShop/sessions';
import type {ScenarioContext} from '../scenario';

async function registerUnsyncedDevice(backend: ScenarioContext['backend']): Promise<void> {
  const server = {...backend, readSignInCode: backend.getSignInCode};
  const [{business, branches}] = (await signInAsRole(server, 'owner')).memberships;
  await registerDemoDevice(server, business, 'cashier', {
    deviceId: generateId(),
    branchId: branches[0].id,
  });
}

export async function runScenario({
  app,
  t,
  backend,
  browser,
  outputDirectory,
  signIn,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signIn();
  await app.pressButton(t('home.shortcuts.Reports'));
  await captureScreen('current-month');

  await app.pressButton(t('reports.previousMonth'));
  await app.selectOption(t('reports.allBranches'));
  await captureScreen('all-branches');

  await app.page.mouse.wheel(0, 400);
  await captureScreen('days');

  await app.pressButton(t('reports.nbr.title'));
  await app.waitForText(t('reports.nbr.devicesSynced'));
  await captureScreen('nbr-export');

  await app.pressButton(t('reports.nextMonth'));
  await captureScreen('nbr-export-current-month');

  await app.pressButton(t('reports.nbr.export'));
  const requestHandle = await app.page.waitForFunction(
    () => window.previewControls.sharedFiles.at(-1)?.pdfRequest,
  );
  const pdfRequest = await requestHandle.jsonValue();
  if (!pdfRequest) {
    throw new Error('the last shared file has no pdfRequest');
  }
  await renderPdfWithChromium(browser, {
    ...pdfRequest,
    outputPath: path.join(outputDirectory, 'reports-nbr-export.pdf'),
  });

  await app.setConnected(false);
  await captureScreen('nbr-export-offline');

  await registerUnsyncedDevice(backend);
  await app.setConnected(true);
  await app.waitForText(t('reports.nbr.neverSynced'));
  await captureScreen('nbr-export-unsynced-device');
}
