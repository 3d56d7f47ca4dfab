import {deriveStockUnitId} from '@torit/domain';
import {openDeviceSession, sellUnit, stockSerializedProduct} from '../../dev/devices';
import {identifyUnits} from '../../src/services/stockUnit.service';
import {readFixture, RELEASED_IDS, restoreReleasedDevice} from '../support/releasedDevice';
import {setUpUpgradedShop} from '../support/releasedServer';

const IMEI = '490154203237518';
const RELEASED_SERIAL = '49-015420-323751-8';

const shop = setUpUpgradedShop();

/** Opens the owner's phone as if the released app had stored unit A1 under `serial`. */
async function openDeviceWithSerial(serial: string) {
  const device = await restoreReleasedDevice('ownerDevice');
  const {fileName, encryptionKey} = JSON.parse(readFixture('ownerDevice.json')).database;
  const connection = await device.sqlite.openDatabase(fileName, encryptionKey);
  await connection.executeStatement(`update stock_units set serial = ? where serial = 'A1'`, [
    serial,
  ]);
  await connection.closeConnection();
  return openDeviceSession(device);
}

test.each([IMEI, RELEASED_SERIAL])('finds a unit stored with dashes by %s', async input => {
  expect(await identifyUnits(shop.ownerDevice.session.database.orm, input)).toMatchObject([
    {id: deriveStockUnitId(RELEASED_IDS.businessId, RELEASED_SERIAL), serial: IMEI},
  ]);
});

test('refuses to receive that unit again', async () => {
  await expect(stockSerializedProduct(shop.ownerDevice, [IMEI])).rejects.toThrow(
    /serial_already_exists/,
  );
});

test('sells the unit that a queued operation received with dashes', async () => {
  const {ownerDevice} = shop;
  const phone = await stockSerializedProduct(ownerDevice, ['35-209900-176148-1']);
  await sellUnit(ownerDevice, phone, '35-209900-176148-1');

  await ownerDevice.syncNow();

  expect(await identifyUnits(ownerDevice.session.database.orm, '352099001761481')).toMatchObject([
    {status: 'sold'},
  ]);
});

test.each([
  ['352099/00/176148/1', '352099001761481'],
  ['352099001761481/01', '352099001761481'],
  ['IMEI1:352099001761482', '352099001761482'],
  ['12345-67890-12345', '12345-67890-12345'],
  // Another unit has this IMEI without dashes.
  ['35-693800-000001-9', '35-693800-000001-9'],
])('finds a unit that was stored as %s with the serial %s', async (storedSerial, serial) => {
  const device = await openDeviceWithSerial(storedSerial);

  expect(await identifyUnits(device.session.database.orm, storedSerial)).toMatchObject([{serial}]);
});
