import {deriveSaleLineId} from '@torit/domain';
import {addDevice, sellUnit, voidSale} from '../../dev/devices';
import {setUpPostgresStore} from '../support/postgresStore';
import {returnFirstLine} from '../support/reportShop';
import {getSales, getUnit, setUpStockedShop} from '../support/stockedShop';

/** `device` has sold A1 and synced. `staleDevice` still has A1 in stock. */
async function setUpSoldUnit(serverOptions = {}) {
  const shop = await setUpStockedShop(serverOptions);
  const staleDevice = await addDevice(shop.device);
  const firstSaleId = await sellUnit(shop.device, shop.phone, 'A1');
  await shop.device.syncNow();
  return {...shop, staleDevice, firstSaleId};
}

test('a conflicting sale neither blocks the next one nor takes a number', async () => {
  const {staleDevice, phone, sellCable} = await setUpSoldUnit();
  const saleIds = [
    await sellCable(staleDevice),
    await sellUnit(staleDevice, phone, 'A1'),
    await sellCable(staleDevice),
  ];

  await staleDevice.syncNow();

  expect(await getSales(staleDevice, saleIds)).toMatchObject([
    {syncState: 'synced', receiptNo: 'BR1-2026-27-000002'},
    {syncState: 'conflict', receiptNo: null},
    {syncState: 'synced', receiptNo: 'BR1-2026-27-000003'},
  ]);
});

test('a unit stays sold to the first sale when the second device voids before syncing', async () => {
  const {device, staleDevice, phone, firstSaleId} = await setUpSoldUnit();
  const saleId = await sellUnit(staleDevice, phone, 'A1');
  await voidSale(staleDevice, saleId, 'Wrong unit');

  await staleDevice.syncNow();
  await device.syncNow();

  const expectedUnit = {status: 'sold', currentSaleId: firstSaleId};
  expect(await getUnit(device, 'A1')).toMatchObject(expectedUnit);
  expect(await getUnit(staleDevice, 'A1')).toMatchObject(expectedUnit);
});

test('a returned and resold unit has its whole history and a new warranty', async () => {
  const {device, staleDevice, phone, firstSaleId} = await setUpSoldUnit();
  device.clock.setTime('2027-02-10T12:00:00+06:00');
  await returnFirstLine(device, firstSaleId);
  await sellUnit(device, phone, 'A1');

  await device.syncNow();
  await staleDevice.syncNow();

  const units = (await staleDevice.listRows('stockUnits')).filter(unit => unit.serial === 'A1');
  const eventTypes = (await staleDevice.listRows('unitEvents'))
    .filter(event => event.stockUnitId === units[0].id)
    .sort((left, right) => left.eventIndex - right.eventIndex)
    .map(event => event.eventType);
  expect(units).toMatchObject([{status: 'sold', warrantyUntil: '2028-02-10'}]);
  expect(eventTypes).toEqual(['received', 'sold', 'returned', 'sold']);
});

describe('on PostgreSQL', () => {
  const getStore = setUpPostgresStore();

  async function resolveWithUnit(device, saleId, serial) {
    const {id: stockUnitId} = await getUnit(device, serial);
    await device.commitOperation('sale.resolve', {
      saleId,
      unitReplacements: [{saleLineId: deriveSaleLineId(saleId, 0), stockUnitId}],
      trxIdCorrections: [],
    });
  }

  test('a conflict that two devices resolve at once takes one number and one unit', async () => {
    const {device, staleDevice, phone, listServerRows} = await setUpSoldUnit({store: getStore()});
    const saleId = await sellUnit(staleDevice, phone, 'A1');
    await staleDevice.syncNow();
    await device.syncNow();
    await resolveWithUnit(device, saleId, 'A2');
    await resolveWithUnit(staleDevice, saleId, 'A3');

    await Promise.all([device.syncNow(), staleDevice.syncNow()]);

    const units = await listServerRows('stockUnits');
    expect(await listServerRows('documentCounters')).toMatchObject([{lastSeq: 2}]);
    expect(units.filter(unit => unit.currentSaleId === saleId)).toHaveLength(1);
  });
});
