import type {ScenarioContext} from '../scenario';

const FIRST_IMEI = '490154203237518';
const SECOND_IMEI = '356938035643809';

export async function runScenario({app, t, signIn, captureScreen}: ScenarioContext): Promise<void> {
  await signIn();
  await app.openTab('Inventory');
  await app.pressButton(t('common.receiveStock'));
  await app.fillField(t('inventory.receive.searchPlaceholder'), 'a15');
  await app.pressButton(/A15/);

  await app.fillField(t('inventory.serial'), [FIRST_IMEI, SECOND_IMEI, FIRST_IMEI].join('\n'));
  await app.pressButton(t('common.add'));
  await captureScreen('pasted-list');

  await app.pressElement('switch', t('inventory.receive.dualImei'));
  await app.pressButton(t('inventory.receive.skip'));
  await app.pressButton(t('common.camera.scan'));
  await app.scanCode(FIRST_IMEI);
  await captureScreen('stopped');
}
