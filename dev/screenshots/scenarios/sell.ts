import {getProductName} from '@torit/domain';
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
  const typeSearch = (text: string): Promise<void> =>
    app.fillField(t('sell.searchPlaceholder'), text);
  const pressTile = (nameEn: string, nameBn: string): Promise<void> =>
    app.pressButton(new RegExp(`^${getProductName({nameEn, nameBn}, app.language)}, `));
  const pressAdd = (): Promise<void> =>
    app.pressButton(new RegExp(`^${t('sell.sheet.add', {total: ''})}`));

  await signIn();
  await app.openTab('Sell');
  await captureScreen('best-sellers');

  await typeSearch('3 cable');
  await captureScreen('search');
  await pressTile('Type-C cable', 'টাইপ-সি কেবল');
  await captureScreen('bulk-sheet');
  await app.fillField(t('common.quantity'), '50');
  await captureScreen('stock-cap');
  await app.fillField(t('common.quantity'), '3');
  await pressAdd();
  await captureScreen('added');

  await typeSearch('redmi note');
  await pressTile('Redmi Note 13', 'রেডমি নোট 13');
  await app.pressElement('checkbox', /\d{15}/);
  await captureScreen('serial-sheet');
  await pressAdd();

  await typeSearch('xiaomi buds');
  await pressTile('Redmi Buds 5', 'রেডমি বাডস 5');
  await captureScreen('out-of-stock');

  const device = await signInDevice(createFakeDevice(backend), {email: DEMO_LOGINS.cashier.email});
  const [soldUnit] = (await device.listRows('stockUnits')).filter(unit => unit.status === 'sold');
  await app.setConnected(false);
  await typeSearch(soldUnit.serial);
  await app.page.keyboard.press('Enter');
  await captureScreen('sold-serial-offline');

  await app.pressButton(t('common.camera.scan'));
  await app.scanCode('8801643000011');
  await captureScreen('unknown-code');
  await app.pressButton(t('common.close'));

  await typeSearch('tripod');
  await captureScreen('no-match');
}
