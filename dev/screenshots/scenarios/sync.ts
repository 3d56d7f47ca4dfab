import {deriveSaleLineId} from '@torit/domain';
import {
  collectInstalment,
  createFakeDevice,
  createShopOnDevice,
  returnLines,
  sellLines,
  sellUnit,
  signInDevice,
  stockBulkProduct,
  stockSerializedProduct,
  voidSale,
  type SignedInDevice,
} from '../../devices';
import {buildBulkLine, buildCustomer} from '../../fixtures';
import type {ScenarioContext} from '../scenario';

const EMAIL = 'new@example.com';
const IMEIS = ['490154203237518', '356938035643809', '356938000000010'];

/** Two devices of a new shop record the same sales, instalment and return. Returns the second. */
async function createSyncIssues({backend}: ScenarioContext): Promise<SignedInDevice> {
  const firstDevice = await createShopOnDevice(createFakeDevice(backend), {
    email: EMAIL,
    slug: 'padma-mobile',
  });
  const phone = await stockSerializedProduct(firstDevice, IMEIS);
  const lines = [buildBulkLine(await stockBulkProduct(firstDevice, 25), {qty: 10})];
  const customer = buildCustomer();
  await firstDevice.commitOperation('customer.create', customer);
  const emiSaleId = await sellLines(firstDevice, lines, {
    customer,
    payments: [{method: 'emi', trxId: null, amountMinor: 500_00}],
    emiTenure: {months: 2, markupPct: 0},
  });
  const returnedSaleId = await sellUnit(firstDevice, phone, IMEIS[2], {customer});
  await firstDevice.syncNow();
  const secondDevice = await signInDevice(createFakeDevice(backend), {email: EMAIL});
  for (const device of [firstDevice, secondDevice]) {
    await sellLines(device, lines, {
      payments: [{method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 500_00}],
    });
    device.clock.advanceTime(60_000);
    await sellUnit(device, phone, IMEIS[0], {customer});
    await collectInstalment(device, emiSaleId, 0);
    await returnLines(device, returnedSaleId, [
      {saleLineId: deriveSaleLineId(returnedSaleId, 0), qty: 1, isFaulty: false},
    ]);
    await device.syncNow();
  }
  return secondDevice;
}

async function voidConflictingSales(device: SignedInDevice): Promise<void> {
  const sales = await device.listRows('sales');
  for (const sale of sales.filter(({syncState}) => syncState === 'conflict')) {
    await voidSale(device, sale.id, 'Entered twice');
  }
  await device.syncNow();
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, captureScreen} = context;
  const otherDevice = await createSyncIssues(context);
  await app.signInWithEmail(EMAIL);
  await app.pressButton(new RegExp(t('sync.title')));
  await app.pressButton(new RegExp(t('sync.issues')));
  await app.setConnected(false);
  await captureScreen('conflict');

  await app.pressLocator(app.page.getByRole('button', {name: /-P2-/}).first());
  await app.pressButton(t('history.return.title'));
  await captureScreen('return-in-conflict');

  await app.pressButton(t('sync.issues'));
  await app.page.getByText(t('sync.flag.amount.overpaid')).scrollIntoViewIfNeeded();
  await captureScreen('double-refund');

  await app.page.getByText(t('sync.negativeStock.shortfall', {count: 5})).scrollIntoViewIfNeeded();
  await captureScreen('flag-and-stock');

  await app.pressButton(t('sync.conflict.correctTrxId'));
  await app.pressButton(t('common.save'));
  await app.waitForText(t('errors.duplicate_trx_id'));
  await captureScreen('correct-trx-id');

  await app.navigateBack();
  await app.pressButton(t('sync.conflict.chooseUnit'));
  await app.selectOption(IMEIS[1]);
  await captureScreen('choose-unit');

  await app.pressButton(t('common.save'));
  await app.waitForText(t('history.reprint'));
  await app.navigateBack();
  await app.navigateBack();
  await app.page.getByText(t('sync.conflict.resolved')).waitFor({state: 'hidden'});
  await captureScreen('status-offline');

  // The server rejects the queued resolution, because the sale is void by then.
  await voidConflictingSales(otherDevice);
  await app.setConnected(true);
  await app.waitForText(t('sync.phaseHint.synced'));
  await app.pressButton(new RegExp(t('sync.issues')));
  await app.page.getByText(t('sync.conflict.title')).waitFor({state: 'hidden'});
  await captureScreen('rejection');

  await app.pressButton(t('sync.rejection.discard'));
  await captureScreen('discard');
}
