import {pushOutbox} from '../../src/sync/push';
import {openReleasedDevice, RELEASED_IDS} from '../support/releasedDevice';
import {setUpUpgradedServer} from '../support/releasedServer';
import {getSales} from '../support/stockedShop';

const getServer = setUpUpgradedServer();

test('a resent sale gets the number and seq that the released server gave it', async () => {
  const device = await openReleasedDevice('ownerDevice', getServer());

  await pushOutbox(device.session.database, device.session.apiClient);

  expect(await getSales(device, [RELEASED_IDS.sales.lostResponse])).toMatchObject([
    {receiptNo: 'BR1-2026-27-000015', seq: 15},
  ]);
});
