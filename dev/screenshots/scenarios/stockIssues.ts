import {
  createFakeDevice,
  createShopOnDevice,
  signInDevice,
  stockBulkProduct,
  stockSerializedProduct,
  syncDevices,
} from '../../devices';
import {buildBranch} from '../../fixtures';
import type {ScenarioContext} from '../scenario';

const EMAIL = 'new@example.com';
const IMEIS = ['490154203237518', '356938035643809', '356938000000010'];

/** Two offline devices move the same quantity and receive the same IMEI, which the second corrects. */
async function createStockIssues({backend}: ScenarioContext): Promise<void> {
  const firstDevice = await createShopOnDevice(createFakeDevice(backend), {
    email: EMAIL,
    slug: 'padma-mobile',
  });
  const {branchId} = firstDevice.session;
  const phone = await stockSerializedProduct(firstDevice, [IMEIS[0]]);
  const cable = await stockBulkProduct(firstDevice, 25);
  const targetBranch = buildBranch({name: 'Uttara', code: 'BR2'});
  await firstDevice.commitOperation('branch.create', targetBranch);
  await firstDevice.syncNow();
  const secondDevice = await signInDevice(createFakeDevice(backend), {email: EMAIL, branchId});
  for (const device of [firstDevice, secondDevice]) {
    device.clock.advanceTime(device === firstDevice ? 60_000 : 120_000);
    await device.commitOperation('stock.transfer', {
      sourceBranchId: branchId,
      targetBranchId: targetBranch.id,
      units: [],
      quantities: [{productId: cable.id, pieceCount: 5}],
    });
    await device.commitOperation('stock.receiveUnits', {
      productId: phone.id,
      branchId,
      units: [{serial: IMEIS[1], secondarySerial: null}],
      supplier: null,
      unitCostMinor: phone.costMinor,
    });
  }
  const units = await secondDevice.listRows('stockUnits');
  const [previousUnit] = units.filter(({serial}) => serial === IMEIS[1]);
  await secondDevice.commitOperation('stock.correctUnit', {
    stockUnitId: previousUnit.id,
    previousUnit,
    changes: {serial: IMEIS[2]},
  });
  await syncDevices(firstDevice, secondDevice);
}

export async function runScenario(context: ScenarioContext): Promise<void> {
  const {app, t, captureScreen} = context;
  await createStockIssues(context);
  await app.signInWithEmail(EMAIL);
  await app.pressButton(/BR1/);
  await app.pressButton(new RegExp(t('sync.title')));
  await app.pressButton(new RegExp(t('sync.issues')));
  await app.waitForText(t('sync.flag.reason.transfer_repeated'));
  await captureScreen('list');
}
