import {createFakeDevice, sellLines, signInDevice, stockBulkProduct} from '../../devices';
import {buildBulkLine} from '../../fixtures';
import {pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

async function sellChargers({backend}: ScenarioContext): Promise<void> {
  const device = await signInDevice(createFakeDevice(backend));
  const charger = await stockBulkProduct(device, 5, {
    nameEn: 'Voltix 20W charger',
    nameBn: 'Voltix ২০ ওয়াট চার্জার',
    priceMinor: 1_200_00,
    warrantyMonths: 18,
  });
  await sellLines(device, [buildBulkLine(charger, {qty: 2})]);
  await device.syncNow();
}

async function takeInOutsideDevice({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('warranty.newClaim'));
  await app.selectOption(t('warranty.intake.modes.outside'));
  await app.fillField(t('warranty.outside.deviceName'), 'Oppo A17');
  await app.fillField(t('warranty.outside.customerPhone'), '0181234');
  await app.pressButton(t('warranty.intake.save'));
  await captureScreen('outside-errors');

  await app.fillField(t('warranty.outside.customerName'), 'Karim Uddin');
  await app.fillField(t('warranty.outside.customerPhone'), '01812345678');
  await app.fillField(t('warranty.fault'), 'Broken screen');
  await app.pressButton(t('warranty.intake.save'));
  await app.pressButton(t('warranty.actions.diagnosing'));
  await app.pressButton(t('warranty.actions.repaired'));
  await app.fillField(t('warranty.charge.amount'), '1500');
  await captureScreen('charge');

  await app.pressButton(t('warranty.detail.confirm'));
  await app.waitForText(t('warranty.actions.returned_to_customer'));
  await captureScreen('outside-detail');

  await pressButtonContaining(app, t('warranty.detail.claimSlip'));
  await captureScreen('repair-slip');
  await app.navigateBack();
  await app.navigateBack();
}

async function claimByReceipt({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('warranty.newClaim'));
  await app.selectOption(t('warranty.intake.modes.receipt'));
  await app.fillField(t('warranty.receipt.search'), 'voltix');
  await app.page
    .getByText(/Voltix/)
    .last()
    .waitFor();
  await captureScreen('find-sale');

  await pressButtonContaining(app, 'Voltix');
  await app.waitForText(t('warranty.pieces.label'));
  await captureScreen('line');
  await app.navigateBack();
}

async function chargeRepair({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.openTab('Sell');
  await captureScreen('sell');

  await app.pressButton(t('warranty.unpaid.chip', {repairCount: 1}));
  await captureScreen('unpaid');

  await pressButtonContaining(app, 'Karim Uddin');
  await captureScreen('cart');
  await app.navigateBack();
}

async function replaceAtCounter({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.openTab('Home');
  await app.pressButton(t('history.title'));
  await pressButtonContaining(app, 'Voltix');
  await app.waitForText(t('warranty.actions.replaced'));
  await captureScreen('sale');

  await app.pressButton(t('warranty.actions.replaced'));
  await app.fillField(t('warranty.fault'), 'Does not charge');
  await captureScreen('replace');

  await app.pressButton(t('warranty.replacement.confirm'));
  await app.waitForText(t('receipt.titles.replacementSlip'));
  await captureScreen('replacement-slip');
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  await sellChargers(context);
  await context.signIn();
  await context.app.openTab('Service');
  await takeInOutsideDevice(context);
  await claimByReceipt(context);
  await chargeRepair(context);
  await replaceAtCounter(context);
}
