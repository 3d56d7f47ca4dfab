import {DEMO_LOGINS} from '../../demoShop';
import type {ScenarioContext} from '../scenario';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn(DEMO_LOGINS.stock_clerk.email);
  await app.waitForText(t('home.stock.title'));
  await captureScreen('home');
}
