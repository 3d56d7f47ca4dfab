import {formatDecimalAmount, getDhakaMonth, MATCH_GROUPS} from '@torit/domain';
import {shiftMonth} from '../../../src/reports/months';
import {DEMO_LOGINS} from '../../demoShop';
import {createFakeDevice, signInDevice} from '../../devices';
import {pickFile, selectColumn} from '../fileSteps';
import type {ScenarioContext} from '../scenario';

/** Returns last month's bKash statement, with one transaction for each kind of difference. */
async function buildStatementCsv(backend: ScenarioContext['backend']): Promise<string> {
  const device = await signInDevice(createFakeDevice(backend), {email: DEMO_LOGINS.owner.email});
  const month = shiftMonth(getDhakaMonth(new Date()), -1);
  const lines = (await device.listRows('payments'))
    .filter(({method, paymentDate}) => method === 'walletA' && paymentDate.startsWith(month))
    .slice(1)
    .map(({paymentDate, trxId, amountMinor}, index) =>
      [
        paymentDate,
        trxId,
        formatDecimalAmount(index === 0 ? amountMinor - 10_00 : amountMinor),
        'Completed',
      ].join(),
    );
  return [
    'Date,Slip,Collected,Trx Status,Type,Balance',
    ...lines,
    `${month}-14,CL91XK2M7P,12500.00,Completed`,
    `${month}-14,CL92AB4N8R,900.00,Completed,Refund`,
    `${month}-15,CL93CD5P9S,450.00,On hold`,
    `${month}-15,3.56938E+14,650.00`,
    `${month}-16,CL95ZZ2M7Q,1.250`,
  ].join('\n');
}

export async function runScenario({
  app,
  t,
  backend,
  signIn,
  captureScreen,
}: ScenarioContext): Promise<void> {
  const chooseFile = (name: string, content: string): Promise<void> =>
    pickFile(app, t('reconciliation.chooseFile'), name, content);

  await signIn();
  await app.pressButton(t('home.shortcuts.Reports'));
  await app.pressButton(t('reports.previousMonth'));
  await app.pressButton(t('reports.reconciliation'));
  await captureScreen('no-statement');

  await chooseFile('bkash-statement.pdf', '%PDF-1.7');
  await captureScreen('pdf');
  await app.pressButton(t('common.close'));

  await chooseFile('bkash-day.csv', 'Date,TrxID,Amount\n12/05/2025,CL91XK2M7P,12500');
  await captureScreen('date-order');
  await app.pressButton(t('common.close'));

  await chooseFile('bkash-statement.csv', await buildStatementCsv(backend));
  await selectColumn(app, t('reconciliation.fields.trxId'), 'Slip');
  await selectColumn(app, t('reconciliation.fields.amount'), 'Collected');
  await captureScreen('columns');

  await app.pressButton(t('tableFile.confirmColumns'));
  await captureScreen('review');

  await app.pressLocator(app.getTopLayer().getByRole('button').last());
  await app.waitForText(t('reconciliation.statements'));
  await app.page.getByText(t('reconciliation.review.uploaded')).waitFor({state: 'hidden'});
  await captureScreen('result');

  for (const group of MATCH_GROUPS) {
    await app.pressButton(new RegExp(t(`reconciliation.groups.${group}`)));
    await captureScreen(group);
    await app.navigateBack();
  }

  await app.pressButton(t('reconciliation.deletion.label', {fileName: 'bkash-statement.csv'}));
  await captureScreen('delete');
  await app.pressButton(t('common.cancel'));

  await app.setConnected(false);
  await captureScreen('offline');
}
