import {addDevice, sellLines} from '../../dev/devices';
import {buildBranch, buildBulkLine} from '../../dev/fixtures';
import {retryRejectedOperations} from '../../src/services/rejectedOperation.service';
import {interceptRequests, loseNextResponse} from '../support/interceptRequests';
import {listRejectedOperations, setUpStockedShop} from '../support/stockedShop';

describe('branch changes whose code another device has taken', () => {
  let device;

  beforeEach(async () => {
    const {device: otherDevice} = await setUpStockedShop();
    device = await addDevice(otherDevice);
    await otherDevice.commitOperation('branch.create', buildBranch({name: 'Savar', code: 'BR2'}));
    await otherDevice.commitOperation('branch.create', buildBranch({name: 'Banani', code: 'BR3'}));
    await otherDevice.syncNow();
    await device.commitOperation('branch.create', buildBranch({name: 'Uttara', code: 'BR2'}));
    await device.commitOperation('branch.update', {
      id: device.session.branchId,
      changes: {code: 'BR3'},
    });
    await device.syncNow();
  });

  test('are kept with their reason', async () => {
    expect(await listRejectedOperations(device)).toMatchObject([
      {operationType: 'branch.create', reason: 'branch_code_taken', detail: 'BR2'},
      {operationType: 'branch.update', reason: 'branch_code_taken', detail: 'BR3'},
    ]);
  });

  test('have their updated row corrected', async () => {
    const branches = await device.listRows('branches');

    expect(branches.find(({id}) => id === device.session.branchId).code).toBe('BR1');
  });

  test('have their inserted row deleted', async () => {
    const branches = await device.listRows('branches');

    expect(branches.map(branch => branch.name)).not.toContain('Uttara');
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
