import {getProductName} from '@torit/domain';
import type {Locator} from 'playwright-core';
import {TABLET_MIN_WIDTH} from '../../../src/theme/metrics';
import {getAddLineButton, getProductTile, openCartFromBar} from '../../browser/counterSteps';
import {DEMO_LOGINS} from '../../demoShop';
import {
  createFakeDevice,
  signInDevice,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../devices';
import type {ScenarioContext} from '../scenario';

const LONG_PRESS_MS = 700;
const UNKNOWN_IMEI = '490154203237518';
const CABLE_BARCODE = '2001000000081';
const LAPTOP_NAMES = [
  'Lenovo IdeaPad Slim 3 14AMN8 Ryzen 3 7320U 14" FHD Laptop',
  'Lenovo IdeaPad Slim 3 14ABR8 Ryzen 7 5825U 14" FHD Laptop',
  'Lenovo IdeaPad Slim 3 15IRH8 Core i5 15.6" FHD Laptop',
];

async function stockLaptops(device: SignedInDevice): Promise<void> {
  for (const [index, nameEn] of LAPTOP_NAMES.entries()) {
    const fields = {nameEn, nameBn: '', brand: 'Lenovo', model: null, variant: null};
    await stockSerializedProduct(device, [`PF4K${index}A71`], {...fields, category: 'laptop'});
  }
  await device.syncNow();
}

export async function runScenario({
  app,
  t,
  backend,
  signIn,
  captureScreen,
}: ScenarioContext): Promise<void> {
  const typeSearch = (text: string): Promise<void> =>
    app.fillField(t('sell.searchPlaceholder'), text);
  const getTile = (nameEn: string, nameBn = ''): Locator =>
    getProductTile(app, getProductName({nameEn, nameBn}, app.language));
  const pressAdd = (): Promise<void> => app.pressLocator(getAddLineButton(app));

  async function submitSearch(text: string): Promise<void> {
    await typeSearch(text);
    await app.page.keyboard.press('Enter');
  }

  const device = await signInDevice(createFakeDevice(backend), {email: DEMO_LOGINS.owner.email});
  await stockLaptops(device);
  await signIn();
  await app.openTab('Sell');
  await captureScreen('best-sellers');

  await typeSearch('3 cable');
  await app.pressLocator(getTile('Type-C cable', 'টাইপ-সি ক্যাবল'));
  await app.fillField(t('common.quantity'), '500');
  await captureScreen('stock-cap');
  await app.fillField(t('common.quantity'), '3');
  await captureScreen('bulk-sheet');
  // A scanner fires while the quantity has the focus.
  await app.page.keyboard.type(`${CABLE_BARCODE}\n`);
  await pressAdd();
  await captureScreen('added');

  if ((app.page.viewportSize()?.width ?? 0) < TABLET_MIN_WIDTH) {
    await openCartFromBar(app, 3);
  }
  await app.pressButton(t('cart.hold'));
  await captureScreen('held');

  await typeSearch('redmi note');
  await app.pressLocator(getTile('Redmi Note 13', 'রেডমি নোট 13'));
  await app.pressLocator(app.getTopLayer().getByRole('checkbox').first());
  await app.pressLocator(app.getTopLayer().getByRole('checkbox').last());
  await captureScreen('serial-sheet');
  await pressAdd();

  // Typing replaces the selected text.
  await app.page.keyboard.type('lenvo slim3');
  await app.waitForText(t('common.showingResultsFor'));
  await captureScreen('corrected');
  await app.pressLocator(getTile(LAPTOP_NAMES[0]));
  await captureScreen('long-name-sheet');
  await app.pressButton(t('common.close'));
  await typeSearch('');
  await captureScreen('tiles');

  const batteryTile = getTile('AA battery', 'পেন্সিল ব্যাটারি');
  await typeSearch('3 battery');
  await app.pressLocator(batteryTile);
  await pressAdd();
  await batteryTile.click({delay: LONG_PRESS_MS});
  await app.selectOption(new RegExp(`^${t('labels.sellUnit.piece')}`));
  await pressAdd();
  await captureScreen('packs-and-pieces');

  await submitSearch(`500 ${CABLE_BARCODE}`);
  await captureScreen('capped-scan');

  const [soldUnit] = (await device.listRows('stockUnits')).filter(unit => unit.status === 'sold');
  await app.setConnected(false);
  await app.selectOption(t('labels.category.laptop'));
  await captureScreen('long-names-offline');
  await app.selectOption(t('labels.category.accessory'));
  await submitSearch(soldUnit.serial);
  await captureScreen('sold-serial');
  await app.selectOption(t('common.all'));

  await typeSearch('xiaomi buds');
  await app.pressLocator(getTile('Redmi Buds 5', 'রেডমি বাডস 5'));
  await captureScreen('out-of-stock');

  await app.pressButton(t('common.camera.scan'));
  await app.scanCode(UNKNOWN_IMEI);
  await captureScreen('unknown-imei');
  await app.pressButton(t('sell.receiveAndSell'));
  await app.fillField(t('tradeIn.device.searchModel'), 'galaxy a');
  await captureScreen('receive-and-sell');
  await app.pressButton(/A15/);
  await captureScreen('camera-added');
  await app.pressButton(t('common.close'));

  await submitSearch('tripod13');
  await captureScreen('no-match');
}
