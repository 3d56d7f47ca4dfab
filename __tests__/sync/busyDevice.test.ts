import {generateId} from '@torit/domain';
import {addDevice} from '../../dev/devices';
import {buildBranch, SAMPLE_JPEG_BASE64} from '../../dev/fixtures';
import {readTables} from '../../dev/simulation/tables';
import {photos} from '../../src/database/schema';
import {discardRejectedOperation} from '../../src/services/rejectedOperation.service';
import {pushOutbox} from '../../src/sync/push';
import {pullOnePage} from '../support/firstDownload';
import {interceptRequests} from '../support/interceptRequests';
import {getSales, listRejectedOperations, setUpStockedShop} from '../support/stockedShop';

let shop;
let busyDevice;

beforeEach(async () => {
  shop = await setUpStockedShop({pageSize: 25});
  busyDevice = await addDevice(shop.device);
});

describe('a device with a backlog of five pages that sells during every request', () => {
  let backlogSaleIds;

  /** The connection ends after the fifth page, so the sync never completes. */
  async function syncWhileSelling() {
    let pageCount = 0;
    interceptRequests(busyDevice, 'POST /sync/outbox', sendRequest =>
      sendRequest().finally(() => shop.sellCable(busyDevice)),
    );
    interceptRequests(busyDevice, 'GET /sync/changes', async sendRequest => {
      pageCount += 1;
      if (pageCount > 5) {
        throw new TypeError('Network request failed');
      }
      return sendRequest().finally(() => shop.sellCable(busyDevice));
    });
    await expect(busyDevice.syncNow()).rejects.toThrow('Network request failed');
  }

  beforeEach(async () => {
    backlogSaleIds = await shop.queueCableSales(24);
    await shop.device.syncNow();
  });

  test('stores every page', async () => {
    await syncWhileSelling();

    expect(await getSales(busyDevice, backlogSaleIds)).toEqual(
      await getSales(shop.device, backlogSaleIds),
    );
  });

  test('uploads its photos meanwhile', async () => {
    const {database, photoUploader} = busyDevice.session;
    const id = generateId();
    await database.orm.insert(photos).values({
      id,
      photoType: 'product',
      isUploaded: false,
      jpeg: Buffer.from(SAMPLE_JPEG_BASE64, 'base64'),
    });

    await syncWhileSelling();
    await photoUploader.waitUntilIdle();

    expect(await shop.listServerRows('photos')).toMatchObject([{id}]);
  });
});

describe('a row that a page skipped for a queued operation', () => {
  /** The server rejects the busy device's edit, because the other has taken the code. */
  async function skipBranchForRejectedEdit() {
    const id = shop.device.session.branchId;
    const branch = buildBranch({name: 'Uttara', code: 'BR2'});
    await shop.device.commitOperation('branch.update', {id, changes: {name: 'Mirpur 10'}});
    await shop.device.commitOperation('branch.create', branch);
    await shop.device.syncNow();
    await busyDevice.commitOperation('branch.update', {id, changes: {code: 'BR2'}});
    await pullOnePage(busyDevice);
  }

  async function getOwnBranch() {
    const branches = await busyDevice.listRows('branches');
    return branches.find(branch => branch.id === busyDevice.session.branchId);
  }

  test('keeps the local edit until the push', async () => {
    await skipBranchForRejectedEdit();

    expect(await getOwnBranch()).toMatchObject({name: 'Mirpur', code: 'BR2'});
  });

  test('arrives after the operation is applied', async () => {
    await shop.sellCable();
    await shop.device.syncNow();
    await shop.sellCable(busyDevice);
    await pullOnePage(busyDevice);

    await busyDevice.syncNow();

    expect(await busyDevice.listRows('bulkStocks')).toMatchObject([{qty: 198}]);
  });

  test('arrives after the operation is rejected', async () => {
    await skipBranchForRejectedEdit();

    await busyDevice.syncNow();

    expect(await getOwnBranch()).toMatchObject({name: 'Mirpur 10', code: 'BR1'});
  });

  test('arrives after the rejected operation is discarded', async () => {
    const {database, apiClient} = busyDevice.session;
    await skipBranchForRejectedEdit();
    await pushOutbox(database, apiClient);
    const [operation] = await listRejectedOperations(busyDevice);
    await discardRejectedOperation(database.orm, operation.id);

    await busyDevice.syncNow();

    expect(await readTables(busyDevice)).toEqual(await readTables({listRows: shop.listServerRows}));
  });
});
