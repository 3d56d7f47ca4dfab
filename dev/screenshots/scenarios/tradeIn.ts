import {DEMO_LOGINS} from '../../demoShop';
import {createFakeDevice, signInDevice} from '../../devices';
import type {ScenarioContext} from '../scenario';

const SELLER_PHONE = '01812345678';

async function captureDeviceStep({app, t, captureScreen}: ScenarioContext): Promise<void> {
  await app.pressButton(t('tradeIn.intake.next'));
  await captureScreen('device-errors');

  await app.pressButton(t('tradeIn.device.chooseModel'));
  await captureScreen('model-picker');

  await app.fillField(t('tradeIn.device.searchModel'), 'Pixel 6a 6/128 GB');
  await app.pressButton(t('tradeIn.device.addNewModel'));
  await captureScreen('new-model');

  await app.fillField(t('tradeIn.device.serial'), '352099001761482');
  await app.pressButton(t('tradeIn.intake.next'));
  await captureScreen('checksum');
  await app.pressButton(t('inventory.confirmSerial.confirm'));
}

async function captureConditionStep({app, t, captureScreen}: ScenarioContext): Promise<void> {
  const addPhotoLabel = t('photos.addPhotoTo', {label: t('tradeIn.condition.photos')});
  await app.page.evaluate(() => window.previewControls.camera.setPermissionGranted(false));
  await app.pressButton(addPhotoLabel);
  await captureScreen('camera-denied');

  await app.pressButton(t('common.close'));
  await app.page.evaluate(() => window.previewControls.camera.setPermissionGranted(true));
  await app.pressButton(addPhotoLabel);
  await app.pressButton(t('photos.takePhoto'));
  await app.pressButton(t('photos.takePhoto'));
  await app.pressButton(t('common.done'));
  await app.selectOption(/^B/);
  await captureScreen('condition');
  await app.pressButton(t('tradeIn.intake.next'));
}

async function captureSellerStep({app, t, backend, captureScreen}: ScenarioContext): Promise<void> {
  await app.fillField(t('tradeIn.seller.name'), 'Mahmudul Hasan');
  await app.fillField(t('tradeIn.seller.nid'), '5500000003');
  await app.pressButton(t('photos.addPhotoTo', {label: t('tradeIn.seller.nidPhoto')}));
  await app.pressButton(t('photos.takePhoto'));
  await app.fillField(t('tradeIn.seller.phone'), SELLER_PHONE);
  await captureScreen('seller');

  await app.pressButton(t('tradeIn.verification.sendCode'));
  await app.pressButton(t('tradeIn.verification.confirmManually'));
  await captureScreen('manual-confirmation');

  await app.pressButton(t('common.cancel'));
  await captureScreen('sms-not-configured');

  const {session} = await signInDevice(createFakeDevice(backend));
  await session.apiClient.sendRequest('PUT', '/credentials/sms', {
    accountId: 'NodiGadgets',
    apiKey: 'demo-key',
    apiSecret: null,
  });
  await app.pressButton(t('tradeIn.verification.sendCode'));
  await app.waitForText(t('tradeIn.verification.codeHint'));
  await captureScreen('sms-code');

  await app.fillField(t('tradeIn.verification.code'), backend.smsGateway.getSmsCode(SELLER_PHONE));
  await app.pressButton(t('tradeIn.verification.verify'));
  await app.waitForText(t('tradeIn.verification.otp'));
  await app.pressButton(t('tradeIn.intake.next'));
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, signIn, captureScreen} = context;
  await signIn(DEMO_LOGINS.buyer.email);
  await app.openTab('Service');
  await captureScreen('list');

  await app.fillField(t('tradeIn.list.search'), 'XX00000');
  await captureScreen('list-no-match');

  await app.pressButton(t('common.clear'));
  await app.pressButton(t('tradeIn.newTradeIn'));
  await captureDeviceStep(context);
  await captureConditionStep(context);
  await captureSellerStep(context);

  await app.fillField(t('tradeIn.price.paid'), '18000');
  await app.fillField(t('tradeIn.price.resalePrice'), '22000');
  await captureScreen('price');

  await app.pressButton(t('tradeIn.intake.save'));
  await app.waitForText(t('tradeIn.detail.showNid'));
  await captureScreen('detail');

  await app.navigateBack();
  await app.pressButton(/Karim Uddin/);
  await app.pressButton(t('tradeIn.detail.showNid'));
  await app.waitForText(t('tradeIn.seller.nid'));
  await app.page.getByText(t('tradeIn.detail.boughtBy')).scrollIntoViewIfNeeded();
  await captureScreen('detail-nid');
}
