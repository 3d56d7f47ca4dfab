import {createFakeDevice, createShopOnDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

const EMAIL = 'new@example.com';

export async function runScenario({app, backend, captureScreen}: ScenarioContext): Promise<void> {
  await createShopOnDevice(createFakeDevice(backend), {email: EMAIL, slug: 'padma-mobile'});
  await app.signInWithEmail(EMAIL);
  await app.openTab('Sell');
  await captureScreen('no-products');
}
