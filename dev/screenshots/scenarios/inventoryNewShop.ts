import type {ScenarioContext} from '../scenario';

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.openTab('Inventory');
  await captureScreen('empty');

  await app.pressButton(t('inventory.addProduct'));
  await app.pressButton(t('common.save'));
  await captureScreen('form-errors');
  await app.navigateBack();

  await app.setConnected(false);
  await app.pressButton(t('inventory.fromCatalog'));
  await captureScreen('catalog-offline');

  await app.setConnected(true);
  await app.selectOption('Samsung');
  await app.fillField(t('catalog.searchPlaceholder'), 'a55');
  await app.pressButton('8/256 GB');
  await app.fillField(t('inventory.product.price'), '43500');
  await captureScreen('catalog-adopt');

  await app.pressButton(t('common.save'));
  await app.waitForText(t('catalog.adopted'));
  await captureScreen('catalog');

  await app.fillField(t('catalog.searchPlaceholder'), 'pixel');
  await captureScreen('catalog-no-match');
}
