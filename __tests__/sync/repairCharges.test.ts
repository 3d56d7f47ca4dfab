import {addDevice, sellLines} from '../../dev/devices';
import {buildRepairLine} from '../../dev/fixtures';
import {setUpShopWithRepair} from '../support/claimShop';

test('a device refuses a charge that it knows to be paid', async () => {
  const {device, claimId} = await setUpShopWithRepair();
  const lines = [buildRepairLine(claimId, 1_500_00)];
  await sellLines(device, lines);

  await expect(sellLines(device, lines)).rejects.toMatchObject({reason: 'repair_already_charged'});
});

describe('when two offline devices charge one repair', () => {
  let device;

  beforeEach(async () => {
    const shop = await setUpShopWithRepair();
    device = shop.device;
    const cashierDevice = await addDevice(device, {roles: ['cashier']});
    for (const sellingDevice of [device, cashierDevice]) {
      await sellLines(sellingDevice, [buildRepairLine(shop.claimId, 1_500_00)]);
    }
    await cashierDevice.syncNow();
    await device.syncNow();
  });

  test('both sales are numbered', async () => {
    expect(await device.listRows('sales')).toMatchObject([
      {syncState: 'synced'},
      {syncState: 'synced'},
    ]);
  });

  test('the owner is told the amount', async () => {
    expect(await device.listRows('flaggedOperations')).toMatchObject([
      {reason: 'repair_already_charged', amountMinor: 1_500_00},
    ]);
  });
});
