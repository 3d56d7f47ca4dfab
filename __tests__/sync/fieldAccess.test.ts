import {addDevice, openDeviceSession, sellUnit} from '../../dev/devices';
import {buildTradeInPayload} from '../../dev/fixtures';
import {readTables} from '../../dev/simulation/tables';
import {openShopDatabase} from '../../src/database/databaseFiles';
import {products} from '../../src/database/schema';
import {SessionController} from '../../src/features/sessionController';
import {getProgress, pullOnePage} from '../support/firstDownload';
import {setUpSharedShop} from '../support/sharedShop';
import {restartDevice, setUpStockedShop} from '../support/stockedShop';

async function listCosts(device) {
  return (await readTables(device)).products.map(product => product.costMinor);
}

describe("a cashier's own device", () => {
  let shop;
  let device;

  function setRoles(roles) {
    return shop.device.session.apiClient.sendRequest('PATCH', `/staff/${device.session.staffId}`, {
      roles,
    });
  }

  beforeEach(async () => {
    shop = await setUpStockedShop({pageSize: 2});
    const tradeIn = buildTradeInPayload({
      branchId: shop.device.session.branchId,
      productId: shop.phone.id,
    });
    await shop.device.commitOperation('tradeIn.create', tradeIn);
    await shop.sellCable();
    device = await addDevice(shop.device, {roles: ['cashier']});
  });

  test("leaves the server's cost of a unit that it sells", async () => {
    await sellUnit(device, shop.phone, 'A1');
    await device.syncNow();

    expect(await shop.listServerRows('stockUnits')).toContainEqual(
      expect.objectContaining({serial: 'A1', status: 'sold', costMinor: 40_000_00}),
    );
  });

  test('has every field after a promotion, despite a restart after each page', async () => {
    await setRoles(['owner']);

    while (!(await pullOnePage(device)).isComplete) {
      device = await restartDevice(device);
    }

    expect(await readTables(device)).toEqual(await readTables({listRows: shop.listServerRows}));
  });

  test('erases the costs after a demotion', async () => {
    await setRoles(['stock_clerk']);
    await device.syncNow();
    await setRoles(['cashier']);

    await device.syncNow();

    expect(await listCosts(device)).toEqual([0, 0]);
  });

  describe('between a promotion and the last cost', () => {
    beforeEach(async () => {
      await setRoles(['owner']);
      await pullOnePage(device);
    });

    test.each([
      ['history', null],
      ['all', {stage: 'restricted', completedFraction: 0}],
    ])('has, for %s, the progress %j', async (requiredData, expectedProgress) => {
      expect(await getProgress(device, requiredData)).toEqual(expectedProgress);
    });

    test('refuses to write a blank cost', async () => {
      const update = {id: shop.cable.id, changes: {costMinor: 0}};

      await expect(device.commitOperation('product.update', update)).rejects.toThrow(
        'the device lacks the restricted fields of role stock_clerk',
      );
    });
  });
});

describe('a device that an owner shares with the active cashier', () => {
  async function openOfflineController(device) {
    await device.session.closeSession();
    device.setConnected(false);
    const controller = new SessionController(device.platform);
    await controller.restoreSession();
    return controller;
  }

  test('keeps the costs', async () => {
    const {device} = await setUpSharedShop();

    expect(await listCosts(device)).toEqual([30_00, 40_000_00]);
  });

  test('erases the costs when the owner signs out offline', async () => {
    const {device, ownerId} = await setUpSharedShop();
    const controller = await openOfflineController(device);

    await controller.signOutStaff(ownerId);

    await controller.releaseResources();
    expect(await listCosts(await openDeviceSession(device))).toEqual([0, 0]);
  });

  test('erases the costs when everyone signs out', async () => {
    const {device} = await setUpSharedShop();
    const controller = await openOfflineController(device);

    await controller.signOut('user_request');

    const {businessId, slug} = device.session;
    const database = await openShopDatabase(device.platform, {businessId, slug});
    expect(await database.orm.select().from(products)).toMatchObject([
      {costMinor: 0},
      {costMinor: 0},
    ]);
  });

  test('delivers a cost that the owner queued before signing out', async () => {
    const {device, cable, ownerId, switchToOwner, listServerRows} = await setUpSharedShop();
    await switchToOwner();
    await device.commitOperation('product.update', {id: cable.id, changes: {costMinor: 35_00}});
    const controller = await openOfflineController(device);
    await controller.signOutStaff(ownerId);
    await controller.releaseResources();

    device.setConnected(true);
    await (await openDeviceSession(device)).syncNow();

    expect(await listCosts({listRows: listServerRows})).toEqual([35_00, 40_000_00]);
  });
});
