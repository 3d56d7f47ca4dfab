import {addAccountByEmail} from '../../dev/devices';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';
import {setUpUpgradedServer} from '../support/releasedServer';

const getServer = setUpUpgradedServer();

test.each([
  ['ownerDevice', RELEASED_IDS.staff.owner],
  ['cashierDevice', RELEASED_IDS.staff.cashier],
])('%s stays signed in, without a PIN', async (deviceName, activeStaffId) => {
  const {session} = await openReleasedDevice(deviceName);

  expect(session.accounts.getState()).toMatchObject({activeStaffId, isLocked: false});
});

test("the signed-out cashier's queued sale is not flagged if the cashier is added first", async () => {
  const device = await openReleasedDevice('ownerDevice', getServer());
  const staffMembers = await device.listRows('staff');
  await addAccountByEmail(
    device,
    staffMembers.find(({id}) => id === RELEASED_IDS.staff.cashier).email,
  );

  await device.syncNow();

  const flags = await device.listRows('flaggedOperations');
  expect(flags.map(flag => flag.reason)).not.toContain('unverified_author');
});
