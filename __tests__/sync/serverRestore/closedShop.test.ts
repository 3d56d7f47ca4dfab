import {sellUnit, syncDevices} from '../../../dev/devices';
import {updateDeviceState} from '../../../src/database/deviceState';
import {updateDevice} from '../../../src/services/device.service';
import {syncClosedShop} from '../../../src/session/closedShops';
import {setUpRestorableServer} from '../../support/restorableShop';

const {createShop} = setUpRestorableServer();

function syncWithoutSession({platform, session: {businessId, slug}}) {
  const {signal} = new AbortController();
  return syncClosedShop({platform, tenantKey: {businessId, slug}, signal});
}

test('a device on which everyone has signed out returns its sales to a restored server', async () => {
  const {owner, cashier, ...shop} = await createShop();
  const backup = await shop.backUp();
  const saleId = await shop.sellAndSync(cashier);
  await cashier.session.accounts.removeAllAccounts();
  await syncWithoutSession(cashier);
  await backup.restoreBackup('dump');
  await syncDevices(owner);

  await syncWithoutSession(cashier);

  expect(await shop.listServerSeqs([saleId])).toEqual([1]);
});

test('a sale keeps its serial if the app was terminated during its push', async () => {
  const {owner, cashier, ...shop} = await createShop();
  const backup = await shop.backUp();
  const firstSaleId = await sellUnit(cashier, shop.phone, 'A1');
  const secondSaleId = await sellUnit(owner, shop.phone, 'A1');
  cashier.sqlite.failStatements(/^(update|delete from) "outbox"/);
  await expect(cashier.syncNow()).rejects.toThrow('Failed query: delete from "outbox"');
  cashier.sqlite.failStatements(null);
  await cashier.session.accounts.removeAllAccounts();
  await owner.syncNow();
  await backup.restoreBackup('dump');
  await syncDevices(owner);

  await syncWithoutSession(cashier);

  expect(await shop.listServerSeqs([firstSaleId, secondSaleId])).toEqual([1, null]);
});

test('a signed-out device without a checkpoint erases its copy', async () => {
  const {owner, cashier} = await createShop();
  const {database, accounts, deviceNumber} = cashier.session;
  await updateDeviceState(database.orm, {checkpoint: null});
  await updateDevice(owner.session, {deviceNumber, changes: {status: 'signed_out'}});
  await accounts.removeAllAccounts();

  await syncWithoutSession(cashier);

  expect(await cashier.listRows('products')).toEqual([]);
});
