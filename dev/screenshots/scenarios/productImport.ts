import {buildWorkbook} from '../../../src/export/workbook';
import {pickFile, selectColumn} from '../fileSteps';
import type {ScenarioContext} from '../scenario';

const WORKBOOK = buildWorkbook({
  Mirpur: [
    ['Nodi Gadgets stock list'],
    [],
    ['Serial', 'Product', 'Category', 'Daam', 'Qty', 'IMEI', 'Barcode'],
    [1, 'Galaxy A55', 'Mobile', '43,500৳', 2, '490154203237518, 356938035643809'],
    [2, 'Walton 32" LED TV', 'TV', '18,500/-', 3, null, '4.80002E+12'],
    [3, 'টাইপ-সি ক্যাবল', 'এক্সেসরিজ', '১৫০', '৪০টি'],
    [4, 'Redmi Note 14', 'Mobile', 24_999, 1, '3.56938E+14'],
    [5, 'Remote control', 'TV', null, 12],
    [null, 'Total', null, null, 58],
  ],
  Notes: [['Supplier', 'Phone']],
});

export async function runScenario({
  app,
  t,
  signInToNewShop,
  captureScreen,
}: ScenarioContext): Promise<void> {
  await signInToNewShop();
  await app.setConnected(false);
  await captureScreen('home');

  await app.openTab('Inventory');
  await app.pressButton(t('productImport.open'));
  await captureScreen('start');

  await pickFile(app, t('productImport.chooseFile'), 'stock.xls', '<html><table>');
  await captureScreen('legacy-excel');
  await app.pressButton(t('common.close'));

  await pickFile(app, t('productImport.chooseFile'), 'stock.xlsx', WORKBOOK);
  await selectColumn(app, t('productImport.fields.price'), 'Daam');
  await captureScreen('columns');

  await app.pressButton(t('tableFile.confirmColumns'));
  await captureScreen('preview');
  await app.page.getByText(t('tableFile.errors.missing_serials')).scrollIntoViewIfNeeded();
  await captureScreen('problems');

  await app.pressButton(t('productImport.confirm'));
  await app.waitForText('Redmi Note 14');
  await captureScreen('imported');

  await app.pressButton(t('inventory.addProduct'));
  await app.selectOption(t('inventory.form.newCategory'));
  await captureScreen('new-category');
}
