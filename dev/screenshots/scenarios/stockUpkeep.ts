import type {ScenarioContext} from '../scenario';

/** Opens an in-stock phone, corrects it after a mistake, and returns its IMEI. */
async function captureUnitCorrection({app, t, captureScreen}: ScenarioContext): Promise<string> {
  await app.fillField(t('inventory.searchPlaceholder'), 'a55');
  await app.pressButton(/Samsung · 8\/256 GB/);
  await app.pressButton(new RegExp(`\\d{15}.*${t('labels.unitStatus.in_stock')}`));
  await app.pressButton(t('inventory.correctUnit.action'));
  const imei = '356938035643809';
  await app.fillField(t('inventory.serial'), imei);
  await app.fillField(t('inventory.product.cost'), '12,50');
  await app.pressButton(t('common.save'));
  await captureScreen('unit-form');
  await app.fillField(t('inventory.product.cost'), '39500');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('inventory.events.corrected'));
  await captureScreen('unit-corrected');
  await app.navigateBack();
  return imei;
}

async function capturePriceChange(context: ScenarioContext): Promise<void> {
  const {app, t, captureScreen, captureLoadingScreen} = context;
  await app.pressButton(t('common.edit'));
  await app.fillField(t('inventory.product.price'), '0');
  await app.fillField(t('inventory.form.warrantyMonths'), '365');
  await app.pressButton(t('common.save'));
  await captureScreen('range-error');
  await app.fillField(t('inventory.form.warrantyMonths'), '12');
  await app.pressButton(t('common.save'));
  await app.waitForText(t('inventory.confirmSave.title'));
  // Save stays busy until the sheet is answered.
  await captureLoadingScreen('zero-price');
  await app.pressButton(t('common.cancel'));
  await app.fillField(t('inventory.product.price'), '42000');
  await app.pressButton(t('common.save'));
  await app.selectOption(t('inventory.product.details'));
  await captureScreen('price-history');
  await app.navigateBack();
}

async function captureTransfer(
  {app, t, captureScreen}: ScenarioContext,
  imei: string,
): Promise<void> {
  const searchLabel = t('inventory.transfer.searchPlaceholder');
  await app.pressButton(t('inventory.transfer.listTitle'));
  await app.pressButton(t('inventory.transfer.title'));
  await captureScreen('transfer-empty');
  await app.fillField(searchLabel, imei);
  await app.page.keyboard.press('Enter');
  await app.waitForText(imei);
  await app.fillField(searchLabel, 'baseus');
  await app.pressButton(/Baseus/);
  await app.fillField(t('inventory.transfer.pieceCount'), '500');
  await app.pressButton(t('inventory.transfer.confirm'));
  await captureScreen('transfer-too-many');
  await app.fillField(t('inventory.transfer.pieceCount'), '2');
  await app.pressButton(t('inventory.transfer.confirm'));
  await app.waitForText(t('inventory.transfer.done'));
  await captureScreen('transfers');
  await app.navigateBack();
  await app.openTab('Sell');
  await app.fillField(t('sell.searchPlaceholder'), imei);
  await app.page.keyboard.press('Enter');
  await app.waitForText(t('inventory.transfer.moveHere'));
  await captureScreen('counter-offer');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await signIn();
  await app.openTab('Inventory');
  await captureScreen('list');
  await app.selectOption(t('inventory.lowStock'));
  await captureScreen('low-stock');
  await app.selectOption(t('common.all'));
  const imei = await captureUnitCorrection(context);
  await capturePriceChange(context);
  await captureTransfer(context, imei);
  await app.openTab('Home');
  await app.pressButton(t('home.shortcuts.Reports'));
  await app.page.getByText(t('reports.profit.bestProducts')).scrollIntoViewIfNeeded();
  await captureScreen('profit');
  await app.page.getByText(t('reports.profit.stockValue')).scrollIntoViewIfNeeded();
  await captureScreen('stock-value');
}
