import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await app.pressButton(t('home.shortcuts.EmiPlans'));
  await captureScreen('list');

  await app.fillField(t('emi.search'), 'zzz');
  await app.waitForText(t('emi.noMatch'));
  await captureScreen('no-match');

  await app.fillField(t('emi.search'), '');
  await app.pressButton(new RegExp(t('emi.progress', {paidCount: 1, instalmentCount: 6})));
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

  await app.pressLocator(
    app.page.getByRole('button', {name: t('history.correct.payment')}).first(),
  );
  await app.fillField(t('checkout.trxId'), 'BK7A2C9D0E');
  await captureScreen('correct');

  await app.pressButton(t('common.save'));
  await app.waitForText(t('history.correct.saved'));
  await captureScreen('corrected');

  await app.pressLocator(app.page.getByRole('button', {name: t('emi.openSlip')}).first());
  await captureScreen('slip');

  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));
  await app.fillField(t('emi.search'), 'tahmina');
  await app.pressButton(/Tahmina/);
  await captureScreen('due');

  await app.pressButton(/Tahmina/);
  await app.waitForText(t('customers.balance'));
  await captureScreen('customer');

  await app.pressButton(t('emi.recordPayment'));
  await app.fillField(t('emi.amount'), '25000');
  await captureScreen('too-much');

  await app.fillField(t('emi.amount'), '250');
  await app.pressButton(new RegExp(t('emi.confirmPayment', {amount: '.+'})));
  await app.selectOption(t('customers.sections.collections'));
  await app.pressLocator(app.page.getByRole('button', {name: t('emi.reverse.open')}).first());
  await app.fillField(t('history.reason'), 'Typed 250 for 2,500');
  await captureScreen('reverse');

  await app.pressButton(t('emi.reverse.confirm'));
  await app.waitForText(t('emi.reverse.done'));
  await captureScreen('collections');
}
