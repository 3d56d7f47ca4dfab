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
  const {email} = DEMO_LOGINS.stock_clerk;
  await signIn(email);
  await app.waitForText(t('home.stock.title'));
  await captureScreen('home');

  const owner = await signInDevice(createFakeDevice(backend), {email: DEMO_LOGINS.owner.email});
  const clerk = (await owner.listRows('staff')).find(staff => staff.email === email);
  await owner.session.apiClient.sendRequest('PATCH', `/staff/${clerk?.id}`, {
    roles: ['service_desk', 'buyer'],
  });
  await app.setConnected(false);
  await app.setConnected(true);
  await app.waitForText(t('home.tradeIns.paid'));
  await captureScreen('service-desk-and-buyer');
}
