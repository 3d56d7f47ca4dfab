import {DEMO_LOGINS} from '../../demoShop';
import {createFakeDevice, createShopOnDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await app.waitForText(t('auth.tagline'));
  await captureScreen('sign-in');

  await app.fillField(t('auth.code'), await app.requestSignInCode('new@example.com'));
  await app.setConnected(false);
  await app.pressButton(t('auth.signIn'));
  await captureScreen('verify-code-offline');

  await app.setConnected(true);
  await app.pressButton(t('auth.signIn'));
  await app.waitForText(t('auth.createTitle'));
  await captureScreen('create-business');

  await app.fillField(t('auth.businessName'), 'Padma Mobile');
  await app.pressButton(t('auth.createShop'));
  await captureScreen('create-business-errors');

  await app.navigateBack();
  await captureScreen('discard');

  await app.pressButton(t('common.discard.confirm'));
  await createShopOnDevice(createFakeDevice(backend), {
    email: DEMO_LOGINS.owner.email,
    name: 'Padma Mobile',
    slug: 'padma-mobile',
  });
  await app.signInWithEmail(DEMO_LOGINS.owner.email);
  await app.waitForText(t('auth.chooseShop'));
  await captureScreen('choose-shop');

  await app.pressButton(/Nodi Gadgets/);
  await captureScreen('choose-branch');
}
