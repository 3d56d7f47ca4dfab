import {
  createFakeDevice,
  sellUnit,
  signInDevice,
  stockSerializedProduct,
  voidSale,
} from '../../devices';
import {buildTradeInPayload, generateImei} from '../../fixtures';
import type {ScenarioContext} from '../scenario';

const SOLD_IMEI = generateImei(9_002);

async function addPayouts({backend}: ScenarioContext): Promise<void> {
  const device = await signInDevice(createFakeDevice(backend));
  device.clock.setTime(new Date().toISOString());
  const phone = await stockSerializedProduct(device, [SOLD_IMEI]);
  await voidSale(device, await sellUnit(device, phone, SOLD_IMEI));
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId: device.session.branchId, productId: phone.id}),
  );
  await device.syncNow();
}

async function capturePayoutCorrection(
  {app, t, captureScreen}: ScenarioContext,
  screenName: string,
): Promise<void> {
  const [previous, next] = [t('labels.paymentMethod.cash'), t('labels.paymentMethod.walletA')];
  await app.pressButton(new RegExp(t('history.correct.payout')));
  await app.selectOption(next);
  await captureScreen(`${screenName}-sheet`);

  await app.pressButton(t('common.save'));
  await app.page
    .getByText(t('history.correct.payoutChanged', {previous, next}))
    .scrollIntoViewIfNeeded();
  await captureScreen(screenName);
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn} = context;
  await addPayouts(context);
  await signIn();
  await app.openTab('Service');
  await app.selectOption(t('tradeIn.title'));
  await app.pressButton(/Karim Uddin/);
  await capturePayoutCorrection(context, 'trade-in');

  await app.navigateBack();
  await app.openTab('Home');
  await app.pressButton(t('history.title'));
  await app.fillField(t('history.search'), SOLD_IMEI);
  await app.waitForText(t('history.allBranches'));
  await app.pressButton(/43,500|৪৩,৫০০/);
  await capturePayoutCorrection(context, 'void');
}
