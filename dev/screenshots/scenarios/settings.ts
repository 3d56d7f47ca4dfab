import {DEMO_LOGINS} from '../../demoShop/logins';
import type {ScenarioContext} from '../scenario';

const QR_PAYLOAD = '00020101021126330011com.example0114017000000001015802BD6304A1B2';

async function captureBranches({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(new RegExp(t('settings.branches.summary')));
  await captureScreen('branches');
  await app.pressButton(/BR1/);
  await captureScreen('branch-edit');
  await app.navigateBack();

  await app.pressButton(t('settings.branches.add'));
  await app.pressButton(t('common.save'));
  await captureScreen('branch-errors');
  await app.fillField(t('auth.branchName'), 'Banani');
  await app.fillField(t('auth.branchAddress'), 'Road 11, Banani, Dhaka 1213');
  await app.pressButton(t('settings.branches.scanQr', {wallet: t('labels.paymentMethod.walletA')}));
  await app.scanCode(QR_PAYLOAD);
  await app.page.getByText(t('settings.branches.qrHints.walletB')).scrollIntoViewIfNeeded();
  await captureScreen('branch-qr');
  await app.navigateBack();
  await app.pressButton(t('common.discard.confirm'));
  await app.navigateBack();
}

async function captureStaff({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('settings.staff.title'));
  await captureScreen('staff');
  await app.pressButton(t('settings.staff.add'));
  await app.pressButton(t('common.save'));
  await captureScreen('staff-errors');
  await app.navigateBack();

  await app.pressButton(new RegExp(DEMO_LOGINS.cashier.name));
  await app.pressButton(t('settings.staff.deactivate'));
  await captureScreen('staff-deactivate');
  await app.pressButton(t('common.cancel'));
  await captureScreen('staff-roles');
  await app.navigateBack();
  await app.navigateBack();
}

async function captureGateways({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(new RegExp(t('settings.gateways.title')));
  await app.pressButton(new RegExp(t('settings.gateways.names.walletA')));
  await app.fillField(t('settings.gateways.payment.accountId'), '01700000000');
  await app.fillField(t('settings.gateways.apiKey'), 'sample-key');
  await captureScreen('gateway-form');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('common.saved'));
  await captureScreen('gateways');
  await app.setConnected(false);
  await captureScreen('gateways-offline');
  await app.navigateBack();
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await signIn();
  await app.pressButton(t('home.settings'));
  await captureScreen('overview');

  await app.pressButton(t('settings.identity.title'));
  await captureScreen('identity');
  await app.navigateBack();

  await captureBranches(context);
  await captureStaff(context);

  await app.pressButton(t('settings.tenures.title'));
  await captureScreen('tenures');
  await app.pressButton(new RegExp(t('common.monthCount', {count: 6})));
  await captureScreen('tenure-edit');
  await app.pressButton(t('common.close'));
  await app.navigateBack();

  await captureGateways(context);

  await app.pressButton(t('settings.signOut.action'));
  await captureScreen('sign-out-offline');
  await app.pressButton(t('common.cancel'));
  await captureScreen('owner-sections');
}
