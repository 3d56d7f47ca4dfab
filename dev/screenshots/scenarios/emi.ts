import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await app.pressButton(t('home.shortcuts.EmiPlans'));
  await captureScreen('list');

  await app.fillField(t('emi.search'), 'zzz');
  await app.waitForText(t('emi.noMatch'));
  await captureScreen('no-match');

  await app.fillField(t('emi.search'), '');
  await app.pressButton(new RegExp(t('emi.progress', {paidCount: 1, months: 6})));
  await captureScreen('detail');

  await app.pressButton(t('emi.recordPayment'));
  await captureScreen('cash');

  await app.selectOption(t('labels.paymentMethod.walletA'));
  await app.fillField(t('checkout.trxId'), 'BK7A2C9D1E');
  await captureScreen('wallet');

  await app.pressButton(new RegExp(t('emi.confirmPayment', {amount: '.+'})));
  await app.waitForText(t('emi.paymentRecorded'));
  await app.page.getByText('BK7A2C9D1E').scrollIntoViewIfNeeded();
  await captureScreen('instalments');
}
