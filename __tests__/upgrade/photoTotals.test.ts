import {sumBy} from '@torit/domain';
import {setUpUpgradedShop} from '../support/releasedServer';

const shop = setUpUpgradedShop();

test("the storage limit counts the released server's photos and the queued ones", async () => {
  const [totals, contents] = await shop.server.store.readSnapshot(
    shop.ownerDevice.session.businessId,
    async store => [await store.listRows('photoTotals'), await store.listRows('photoContents')],
  );

  expect(totals).toMatchObject([
    {photoCount: contents.length, photoBytes: sumBy(contents, row => row.encryptedJpeg.length)},
  ]);
});
