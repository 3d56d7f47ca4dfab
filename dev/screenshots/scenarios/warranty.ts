import {DEMO_LOGINS} from '../../demoShop';
import {createFakeDevice, signInDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

/** Returns the serial of a sold unit whose product has a replacement in stock at BR1. */
async function findReplaceableSerial({backend}: ScenarioContext): Promise<string> {
  const device = await signInDevice(createFakeDevice(backend), {
    email: DEMO_LOGINS.service_desk.email,
  });
  const branch = (await device.listRows('branches')).find(({code}) => code === 'BR1');
  const units = (await device.listRows('stockUnits')).filter(unit => unit.branchId === branch?.id);
  const inStockProductIds = units
    .filter(unit => unit.status === 'in_stock')
    .map(unit => unit.productId);
  const soldUnit = units.find(
    unit => unit.status === 'sold' && inStockProductIds.includes(unit.productId),
  );
  if (!soldUnit) {
    throw new Error('the demo shop has no sold unit with a replacement in stock');
  }
  return soldUnit.serial;
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  const serial = await findReplaceableSerial(context);
  await signIn();
  await app.openTab('Service');
  await captureScreen('list');

  await app.selectOption(t('labels.claimStatus.rejected'));
  await captureScreen('list-no-match');

  await app.pressButton(t('warranty.list.showAll'));
  await app.setConnected(false);
  await app.pressButton(new RegExp(t('warranty.paidRepair')));
  await captureScreen('detail-offline');

  await app.setConnected(true);
  await app.navigateBack();
  await app.pressButton(t('warranty.newClaim'));
  await app.fillField(t('warranty.intake.serial'), 'XX00000');
  await captureScreen('intake-unknown');

  await app.fillField(t('warranty.intake.serial'), serial);
  await captureScreen('intake');

  await app.fillField(t('warranty.fault'), 'The screen flickers');
  await app.pressButton(t('photos.addPhotoTo', {label: t('photos.title')}));
  await app.pressButton(t('photos.takePhoto'));
  await captureScreen('camera');

  await app.pressButton(t('common.done'));
  await captureScreen('intake-photos');

  await app.pressButton(t('photos.photoLabel', {position: 1}));
  await captureScreen('photo');

  await app.pressButton(t('common.close'));
  await app.pressButton(t('warranty.intake.save'));
  await app.waitForText(t('warranty.detail.history'));
  await captureScreen('detail');

  await app.pressButton(t('warranty.actions.rejected'));
  await captureScreen('confirm');

  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('warranty.actions.diagnosing'));
  await app.pressButton(t('warranty.actions.replaced'));
  await app.waitForText(t('warranty.replacement.subtitle'));
  await app.selectOption(/\d/);
  await captureScreen('replacement');

  await app.pressButton(t('warranty.replacement.confirm'));
  await app.waitForText(t('warranty.actions.returned_to_customer'));
  await app.page.getByText(t('warranty.sale.warrantyUntil')).last().scrollIntoViewIfNeeded();
  await captureScreen('detail-history');

  await app.pressButton(new RegExp(serial));
  await app.pressButton(t('inventory.restockUnit.title'));
  await app.fillField(t('inventory.reason'), 'Repaired');
  await app.pressButton(t('inventory.restockUnit.confirm'));
  await captureScreen('restock-without-price');
}
