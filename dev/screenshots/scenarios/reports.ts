import path from 'node:path';
import {renderPdfWithChromium} from '../../browser/chromiumPdf';
import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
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
}
