import type {ScenarioContext} from '../scenario';

async function captureScrolled({app, captureScreen}: ScenarioContext, name: string): Promise<void> {
  const {width, height} = await app.page.evaluate(() => ({
    width: window.innerWidth,
    height: window.innerHeight,
  }));
  await app.page.mouse.move(width / 2, height / 2);
  await app.page.mouse.wheel(0, height * 0.75);
  await captureScreen(name);
}

async function captureSerializedProduct(context: ScenarioContext): Promise<void> {
  const {app, t, captureScreen} = context;
  await app.fillField(t('inventory.searchPlaceholder'), 'a55');
  await app.pressButton(/Samsung · 8\/256 GB/);
  await captureScreen('product-units');
  await app.selectOption(new RegExp(t('labels.unitStatus.sold')));
  await app.pressButton(new RegExp(`\\d{15}.*${t('labels.unitStatus.sold')}`));
  await captureScreen('unit-sold');
  await captureScrolled(context, 'unit-timeline');
  await app.navigateBack();
  await app.selectOption(new RegExp(t('labels.unitStatus.in_stock')));
  await app.pressButton(new RegExp(`\\d{15}.*${t('labels.unitStatus.in_stock')}`));
  await app.pressButton(t('inventory.writeOffUnit.title'));
  await app.pressButton(t('inventory.writeOffUnit.confirm'));
  await captureScreen('write-off');
  await app.pressButton(t('common.close'));
  await app.navigateBack();
  await app.selectOption(t('inventory.product.details'));
  await captureScreen('product-details');
  await captureScrolled(context, 'product-specs');
  await app.pressButton(t('inventory.archive.action'));
  await captureScreen('archive');
  await app.pressButton(t('common.cancel'));
}

async function captureSerialEntry({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('common.receiveStock'));
  await captureScreen('receive-empty');
  for (const serial of ['R5CX1000001', 'R5CX1000002', 'R5CX1000002']) {
    await app.fillField(t('inventory.serial'), serial);
    await app.page.keyboard.press('Enter');
  }
  await app.waitForText(t('errors.serial_already_exists'));
  await captureScreen('receive-duplicate');
  await app.pressElement('switch', t('inventory.receive.dualImei'));
  await app.pressButton(t('common.camera.scan'));
  await captureScreen('receive-scanner');
  await app.scanCode('352099001761482');
  await captureScreen('receive-checksum');
  await app.pressButton(t('common.close'));
  await app.navigateBack();
  await app.pressButton(t('common.discard.confirm'));
  await app.navigateBack();
}

async function captureBulkProduct(context: ScenarioContext): Promise<void> {
  const {app, t, captureScreen} = context;
  await app.fillField(t('inventory.searchPlaceholder'), 'বেসাস');
  await captureScreen('corrected-search');
  await app.pressButton(/Baseus/);
  await captureScreen('product-movements');
  await app.pressButton(t('inventory.adjust.title'));
  await captureScreen('adjust-count');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.receiveStock'));
  await app.fillField(t('common.quantity'), '20');
  await captureScreen('receive-bulk');
  await app.navigateBack();
  await app.pressButton(t('common.discard.confirm'));
  await app.pressButton(t('common.edit'));
  await app.waitForText(t('inventory.form.nameEn'));
  await captureScrolled(context, 'edit-pricing');
  await captureScrolled(context, 'edit-warranty');
  await captureScrolled(context, 'edit-details');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await signIn();
  await app.openTab('Inventory');
  await captureScreen('list');
  await app.pressButton(t('common.receiveStock'));
  await captureScreen('choose-product');
  await app.navigateBack();
  await captureSerializedProduct(context);
  await captureSerialEntry(context);
  await captureBulkProduct(context);
}
