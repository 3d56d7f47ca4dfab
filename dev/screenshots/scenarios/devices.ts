import {updateDevice} from '../../../src/services/device.service';
import {updateStaff} from '../../../src/services/staff.service';
import {DEMO_LOGINS} from '../../demoShop';
import {createFakeDevice, signInDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  backend,
  signIn,
  captureScreen,
}: ScenarioContext): Promise<void> {
  const {owner, cashier} = DEMO_LOGINS;
  const ownerDevice = await signInDevice(createFakeDevice(backend), {email: owner.email});
  const cashierDevice = await signInDevice(createFakeDevice(backend), {email: cashier.email});
  await updateDevice(ownerDevice.session, {deviceNumber: 2, changes: {status: 'signed_out'}});

  await signIn();
  await app.pressButton(t('settings.title'));
  await app.pressButton(new RegExp(t('devices.summary')));
  await app.waitForText(t('devices.erasurePending'));
  await captureScreen('list');

  await app.pressLocator(
    app.page.getByRole('button', {name: t('devices.retire.action'), exact: true}).first(),
  );
  await captureScreen('retire');
  await app.pressButton(t('devices.retire.confirm'));
  await app.page.getByText(t('devices.status.retired'), {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen('retired');

  await app.pressLocator(
    app.page.getByRole('button', {name: t('devices.signOut.action'), exact: true}).last(),
  );
  await captureScreen('sign-out-own');
  await app.pressButton(t('devices.signOut.confirm'));
  await app.waitForText(t('auth.deviceSignedOut'));
  await captureScreen('signed-out');

  await updateStaff(ownerDevice.session, {
    staffId: cashierDevice.session.staffId,
    changes: {active: false},
  });
  await app.signInWithEmail(cashier.email);
  await app.waitForText(t('auth.deactivatedTitle'));
  await captureScreen('deactivated');
}
