import {
  addDevice,
  createFakeDevice,
  createShopOnDevice,
  sellUnit,
  stockSerializedProduct,
  syncDevices,
} from '../../devices';
import {buildCustomer, buildTradeInPayload} from '../../fixtures';
import {backUpBusiness} from '../../postgres/businessBackups';
import type {ScenarioContext} from '../scenario';

const EMAIL = 'new@example.com';
const IMEI = '356938035643809';

export async function runScenario({
  app,
  t,
  backend,
  captureScreen,
}: ScenarioContext): Promise<void> {
  const ownerDevice = await createShopOnDevice(createFakeDevice(backend), {
    email: EMAIL,
    slug: 'padma-mobile',
  });
  const {businessId, branchId} = ownerDevice.session;
  const phone = await stockSerializedProduct(ownerDevice, [IMEI]);
  const lostDevice = await addDevice(ownerDevice, {roles: ['cashier']});
  await app.signInWithEmail(EMAIL);
  await app.waitForText(t('sync.phase.synced'));
  await app.setConnected(false);
  const backup = await backUpBusiness(backend.databaseUrl, businessId);

  await sellUnit(lostDevice, phone, IMEI);
  await lostDevice.commitOperation('customer.create', buildCustomer());
  await ownerDevice.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId: phone.id}),
  );
  await syncDevices(lostDevice, ownerDevice);
  await backup.restoreBackup('dump');
  await syncDevices(ownerDevice);

  await app.setConnected(true);
  await app.waitForText(t('sync.phase.recovering'));
  await captureScreen('home');

  await app.pressButton(new RegExp(`^${t('sync.title')}`));
  await captureScreen('waiting');

  await app.pressButton(t('sync.recovery.end'));
  await captureScreen('confirm');

  await app.pressButton(t('sync.recovery.confirmEnd'));
  await app.waitForText(t('sync.phaseHint.synced'));
  await app.pressButton(new RegExp(t('sync.issues')));
  for (const reason of ['number_lost', 'identity_lost', 'operation_lost'] as const) {
    await app.page.getByText(t(`sync.flag.nextStep.${reason}`)).scrollIntoViewIfNeeded();
    await captureScreen(reason);
  }
}
