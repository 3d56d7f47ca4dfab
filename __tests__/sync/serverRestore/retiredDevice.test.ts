import {syncDevices} from '../../../dev/devices';
import {updateDevice} from '../../../src/services/device.service';
import {setUpRestorableServer} from '../../support/restorableShop';

const {createShop} = setUpRestorableServer();

function retireCashierDevice({owner, cashier}) {
  const {deviceNumber} = cashier.session;
  return updateDevice(owner.session, {deviceNumber, changes: {status: 'retired'}});
}

test('a recovery does not wait for a retired device', async () => {
  const shop = await createShop();
  await retireCashierDevice(shop);
  await (await shop.backUp()).restoreBackup('dump');

  await expect(shop.owner.syncNow()).resolves.toBeUndefined();
});

test('a device that was retired after the backup stays retired', async () => {
  const shop = await createShop();
  const backup = await shop.backUp();
  await retireCashierDevice(shop);
  await shop.owner.syncNow();
  await backup.restoreBackup('dump');

  await syncDevices(shop.owner);

  await expect(shop.cashier.syncNow()).rejects.toMatchObject({code: 'device_signed_out'});
});
