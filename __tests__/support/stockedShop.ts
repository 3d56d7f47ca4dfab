import type {TableName} from '@torit/domain';
import {
  openDeviceSession,
  sellLines,
  stockBulkProduct,
  stockSerializedProduct,
  type SignedInDevice,
} from '../../dev/devices';
import {buildBulkLine} from '../../dev/fixtures';
import {outbox, rejectedOperations} from '../../src/database/schema';
import {setUpShop} from './fakeShop';

/** Returns a synced shop with 200 cables and the phones A1, A2 and A3. */
export async function setUpStockedShop(serverOptions = {}) {
  const {server, device} = await setUpShop(serverOptions);
  const cable = await stockBulkProduct(device, 200);
  const phone = await stockSerializedProduct(device, ['A1', 'A2', 'A3']);
  await device.syncNow();
  const sellCable = (seller = device) => sellLines(seller, [buildBulkLine(cable)]);
  return {
    server,
    device,
    cable,
    phone,
    sellCable,
    async queueCableSales(saleCount: number) {
      const saleIds = [];
      while (saleIds.length < saleCount) {
        saleIds.push(await sellCable());
      }
      return saleIds;
    },
    listServerRows: <Name extends TableName>(tableName: Name) =>
      server.store.readSnapshot(device.session.businessId, store => store.listRows(tableName)),
  };
}

export async function restartDevice(device: SignedInDevice) {
  await device.session.closeSession();
  return openDeviceSession(device);
}

export async function getSales(device: SignedInDevice, saleIds: string[]) {
  const sales = await device.listRows('sales');
  return saleIds.map(saleId => sales.find(sale => sale.id === saleId));
}

export async function getUnit(device: SignedInDevice, serial: string) {
  return (await device.listRows('stockUnits')).find(unit => unit.serial === serial);
}

export function countQueuedOperations({session}: SignedInDevice) {
  return session.database.orm.$count(outbox);
}

export function listRejectedOperations({session}: SignedInDevice) {
  return session.database.orm.select().from(rejectedOperations);
}
