import type {TenderMethod} from '@torit/domain';
import {
  createFakeDevice,
  sellLines,
  signInDevice,
  stockBulkProduct,
  stockSerializedProduct,
} from '../../devices';
import {buildBulkLine, buildCustomer, buildSerializedLine} from '../../fixtures';
import type {ScenarioContext} from '../scenario';

const CUSTOMER_NAME = 'Meghna Telecom and Electronics';
const IMEI = '490154203237518';

/** The demo shop may have no sale today, and only such a sale can be voided. */
async function addSaleOfToday({backend}: ScenarioContext): Promise<void> {
  const device = await signInDevice(createFakeDevice(backend));
  device.clock.setTime(new Date().toISOString());
  const customer = buildCustomer({name: CUSTOMER_NAME});
  await device.commitOperation('customer.create', customer);
  const lines = [
    buildSerializedLine(
      await stockSerializedProduct(device, [IMEI]),
      device.session.businessId,
      IMEI,
    ),
    buildBulkLine(await stockBulkProduct(device, 10), {qty: 3}),
  ];
  await sellLines(device, lines, {
    customer,
    discount: {type: 'amount', amountMinor: 650_00},
    payments: [
      {method: 'cash', trxId: null, amountMinor: 23_000_00},
      {method: 'walletA', trxId: 'BK7A2C9D1E', amountMinor: 20_000_00},
    ],
  });
  await device.syncNow();
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await addSaleOfToday(context);
  await signIn();
  await app.pressButton(t('history.title'));
  await captureScreen('list');

  await app.fillField(t('history.search'), 'nobody');
  await app.waitForText(t('history.noMatch'));
  await captureScreen('no-match');

  await app.fillField(t('history.search'), IMEI.slice(-5));
  await app.pressButton(new RegExp(CUSTOMER_NAME));
  await captureScreen('sale');

  await app.page.getByText('BK7A2C9D1E').scrollIntoViewIfNeeded();
  await captureScreen('sale-payments');

  await app.pressButton(t('history.void.open'));
  await app.pressButton(t('history.void.confirm'));
  await captureScreen('void');

  await app.pressButton(t('common.close'));
  await app.pressButton(t('history.return.title'));
  await app.pressButton(t('common.increase', {label: IMEI}));
  await captureScreen('return');

  await app.pressButton(t('history.return.confirm'));
  await captureScreen('return-without-reason');

  const getRefundLabel = (method: TenderMethod): string =>
    t('history.return.amountBy', {method: t(`labels.paymentMethod.${method}`)});
  await app.fillField(t('history.reason'), 'Wrong colour');
  await app.fillField(getRefundLabel('cash'), '20000');
  await app.fillField(getRefundLabel('walletA'), '20000');
  await captureScreen('return-split-short');

  await app.fillField(getRefundLabel('walletB'), '2852.23');
  await app.pressButton(t('history.return.confirm'));
  await app.page.getByRole('img', {name: /-CN0/}).waitFor();
  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, 2_000);
  await captureScreen('credit-note-refunds');

  await app.navigateBack();
  await app.page
    .getByText(new RegExp(t('ledger.row.refund')))
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('sale-refunds');
}
