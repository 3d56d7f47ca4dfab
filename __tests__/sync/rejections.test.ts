import {addDevice, sellLines, sellUnit} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {retryRejectedOperations} from '../../src/services/rejectedOperation.service';
import {interceptRequests, loseNextResponse} from '../support/interceptRequests';
import {getUnit, listRejectedOperations, setUpStockedShop} from '../support/stockedShop';

describe('a write-off of a unit that another device has sold', () => {
  let device;

  beforeEach(async () => {
    const {device: sellingDevice, phone} = await setUpStockedShop();
    device = await addDevice(sellingDevice);
    await sellUnit(sellingDevice, phone, 'A1');
    await sellingDevice.syncNow();
    const {id: stockUnitId} = await getUnit(device, 'A1');
    await device.commitOperation('stock.writeOffUnit', {stockUnitId, reason: 'Missing'});
    await device.syncNow();
  });

  test('is kept with its reason', async () => {
    expect(await listRejectedOperations(device)).toMatchObject([
      {operationType: 'stock.writeOffUnit', reason: 'invalid_unit_status', detail: 'A1'},
    ]);
  });

  test('has its updated row corrected', async () => {
    expect(await getUnit(device, 'A1')).toMatchObject({status: 'sold'});
  });

  test('has its inserted row deleted', async () => {
    const events = await device.listRows('unitEvents');

    expect(events.map(event => event.eventType)).not.toContain('written_off');
  });
});

describe("a proxy's body limit", () => {
  function limitBodyLength(device, maxBodyLength) {
    return interceptRequests(device, 'POST /sync/outbox', async (sendRequest, body) =>
      body.length > maxBodyLength ? new Response('Too Large', {status: 413}) : sendRequest(),
    );
  }

  function sellOversizedCart({device, cable}) {
    const line = buildBulkLine(cable, {warrantyTermsText: 'x'.repeat(2_000)});
    return sellLines(device, [line, line, line]);
  }

  test('splits a batch above it', async () => {
    const {device, queueCableSales, listServerRows} = await setUpStockedShop();
    await queueCableSales(20);
    limitBodyLength(device, 5_000);

    await device.syncNow();

    expect(await listServerRows('sales')).toHaveLength(20);
  });

  test('rejects one operation above it and lets the next pass', async () => {
    const shop = await setUpStockedShop();
    await sellOversizedCart(shop);
    const saleId = await shop.sellCable();
    limitBodyLength(shop.device, 5_000);

    await shop.device.syncNow();

    expect(await listRejectedOperations(shop.device)).toMatchObject([
      {reason: 'payload_too_large'},
    ]);
    expect(await shop.listServerRows('sales')).toMatchObject([{id: saleId}]);
  });

  test('once raised, lets a retry deliver the rejected sale', async () => {
    const shop = await setUpStockedShop();
    const saleId = await sellOversizedCart(shop);
    const removeLimit = limitBodyLength(shop.device, 5_000);
    await shop.device.syncNow();
    const [{id: operationId}] = await listRejectedOperations(shop.device);
    removeLimit();

    await retryRejectedOperations(shop.device.session, {operationId});
    await shop.device.syncNow();

    expect(await shop.device.listRows('sales')).toMatchObject([{id: saleId, seq: 1}]);
  });

  test('does not reject an operation that the server has already applied', async () => {
    const shop = await setUpStockedShop();
    await sellOversizedCart(shop);
    loseNextResponse(shop.device, 'POST /sync/outbox');
    await expect(shop.device.syncNow()).rejects.toThrow('Network request failed');
    limitBodyLength(shop.device, 5_000);

    await shop.device.syncNow();

    expect(await listRejectedOperations(shop.device)).toEqual([]);
  });
});
