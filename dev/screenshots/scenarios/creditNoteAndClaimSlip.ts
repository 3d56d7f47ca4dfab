import {createFakeDevice, signInDevice} from '../../devices';
import {pressButtonContaining} from '../cartSteps';
import type {ScenarioContext} from '../scenario';

async function findReturnedReceiptNo({backend}: ScenarioContext): Promise<string> {
  const device = await signInDevice(createFakeDevice(backend));
  const [{saleId}] = await device.listRows('creditNotes');
  const receiptNo = (await device.listRows('sales')).find(sale => sale.id === saleId)?.receiptNo;
  if (!receiptNo) {
    throw new Error(`the demo shop's returned sale ${saleId} has no receiptNo`);
  }
  return receiptNo;
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  const receiptNo = await findReturnedReceiptNo(context);
  await signIn();
  await app.openTab('Service');
  await pressButtonContaining(app, t('warranty.paidRepair'));
  await pressButtonContaining(app, t('warranty.detail.claimSlip'));
  await captureScreen('claim-slip');

  await app.navigateBack();
  await app.navigateBack();
  await app.openTab('Home');
  await app.pressButton(t('history.title'));
  await app.fillField(t('history.search'), receiptNo);
  await pressButtonContaining(app, receiptNo);
  await pressButtonContaining(app, '-CN0');
  await captureScreen('credit-note');

  await app.selectOption(t('receipt.formats.a4'));
  await captureScreen('credit-note-a4');
}
