// A unit's id derives from its first serial, so two offline devices can give one id to two units.
import {deriveSaleLineId, generateId} from '@torit/domain';
import {addDevice, sellUnit, stockSerializedProduct, voidSale} from '../../dev/devices';
import {changeSaleUnit, resolveSale} from '../../src/services/saleCorrection.service';
import {setUpShop} from '../support/fakeShop';
import {returnFirstLine} from '../support/reportShop';

let correctingDevice;
let device;
let phone;

beforeEach(async () => {
  ({device: correctingDevice} = await setUpShop());
  phone = await stockSerializedProduct(correctingDevice, ['C1']);
  device = await addDevice(correctingDevice);
  device.clock.setTime('2027-01-07T06:00:30.000Z');
});

async function findUnit(reader, serial) {
  return (await reader.listRows('stockUnits')).find(unit => unit.serial === serial);
}

async function receiveUnit(receiver, serial) {
  await receiver.commitOperation('stock.receiveUnits', {
    productId: phone.id,
    branchId: receiver.session.branchId,
    units: [{serial, secondarySerial: null}],
    supplier: null,
    unitCostMinor: phone.costMinor,
  });
  return {stockUnitId: (await findUnit(receiver, serial)).id, serial};
}

async function correctUnit(author, serial, changes) {
  const previousUnit = await findUnit(author, serial);
  await author.commitOperation('stock.correctUnit', {
    stockUnitId: previousUnit.id,
    previousUnit,
    changes,
  });
}

async function openClaim(serial) {
  const id = generateId();
  await device.commitOperation('rma.create', {
    id,
    saleId: await sellUnit(device, phone, serial),
    stockUnitId: (await findUnit(device, serial)).id,
    serial,
    branchId: device.session.branchId,
    fault: 'Does not charge',
    photoIds: [],
  });
  return id;
}

/** Sells C1 and replaces it under warranty. */
async function issueReplacement({stockUnitId, serial}) {
  const id = await openClaim('C1');
  await device.commitOperation('rma.transition', {
    id,
    status: 'diagnosing',
    replacementUnitId: null,
  });
  await device.commitOperation('rma.transition', {
    id,
    status: 'replaced',
    replacementUnitId: stockUnitId,
    replacementSerial: serial,
  });
}

async function sellAndChangeUnit(previousSerial, serial) {
  const saleId = await sellUnit(device, phone, previousSerial);
  await changeSaleUnit(device.session, {
    saleId,
    saleLineId: deriveSaleLineId(saleId, 0),
    previousUnitId: (await findUnit(device, previousSerial)).id,
    stockUnitId: (await findUnit(device, serial)).id,
  });
}

async function syncAndReadField([firstDevice, secondDevice], fieldName) {
  for (const syncingDevice of [firstDevice, secondDevice, firstDevice]) {
    await syncingDevice.syncNow();
  }
  const units = await device.listRows('stockUnits');
  return Object.fromEntries(units.map(unit => [unit.serial, unit[fieldName]]));
}

describe.each([
  ['before', () => [correctingDevice, device]],
  ['after', () => [device, correctingDevice]],
])('A1 is corrected to B1, which syncs %s a device that received A1', (_order, getDevices) => {
  let reference;

  beforeEach(async () => {
    await receiveUnit(correctingDevice, 'A1');
    await correctUnit(correctingDevice, 'A1', {serial: 'B1'});
    reference = await receiveUnit(device, 'A1');
  });

  function syncAndReadStatuses() {
    return syncAndReadField(getDevices(), 'status');
  }

  test('its write-off applies to A1', async () => {
    await device.commitOperation('stock.writeOffUnit', {...reference, reason: 'Damaged'});

    expect(await syncAndReadStatuses()).toMatchObject({A1: 'written_off', B1: 'in_stock'});
  });

  test('its restock applies to A1', async () => {
    const resaleTerms = {resalePriceMinor: 30_000_00, resaleWarrantyMonths: 3};
    await device.commitOperation('stock.writeOffUnit', {...reference, reason: 'Damaged'});
    await device.commitOperation('stock.restockUnit', {...reference, reason: 'Found', resaleTerms});

    expect(await syncAndReadField(getDevices(), 'resalePriceMinor')).toMatchObject({
      A1: 30_000_00,
      B1: null,
    });
  });

  test('its correction applies to A1', async () => {
    await correctUnit(device, 'A1', {costMinor: 39_000_00});

    expect(await syncAndReadField(getDevices(), 'costMinor')).toMatchObject({
      A1: 39_000_00,
      B1: 40_000_00,
    });
  });

  test('its claim applies to A1', async () => {
    await openClaim('A1');

    expect(await syncAndReadStatuses()).toMatchObject({A1: 'rma', B1: 'in_stock'});
  });

  test('its replacement issues A1', async () => {
    await issueReplacement(reference);

    expect(await syncAndReadStatuses()).toEqual({A1: 'sold', B1: 'in_stock', C1: 'returned'});
  });

  test.each([
    ['void', voidSale],
    ['return', returnFirstLine],
  ])('its %s restocks the replacement A1', async (_description, takeBackGoods) => {
    await issueReplacement(reference);

    await takeBackGoods(device, (await findUnit(device, 'A1')).currentSaleId);

    expect(await syncAndReadStatuses()).toMatchObject({A1: 'in_stock', B1: 'in_stock'});
  });

  test('its change of a sale to A1 sells A1', async () => {
    await sellAndChangeUnit('C1', 'A1');

    expect(await syncAndReadStatuses()).toEqual({A1: 'sold', B1: 'in_stock', C1: 'in_stock'});
  });

  test('its change of a sale from A1 restocks A1', async () => {
    await sellAndChangeUnit('A1', 'C1');

    expect(await syncAndReadStatuses()).toEqual({A1: 'in_stock', B1: 'in_stock', C1: 'sold'});
  });

  test('a second correction of the serial leaves A1', async () => {
    await correctUnit(correctingDevice, 'B1', {serial: 'B2'});

    expect(await syncAndReadStatuses()).toEqual({A1: 'in_stock', B2: 'in_stock', C1: 'in_stock'});
  });
});

test('a conflict that is resolved with a newly received A1 sells A1', async () => {
  await sellUnit(correctingDevice, phone, 'C1');
  const saleId = await sellUnit(device, phone, 'C1');
  await correctingDevice.syncNow();
  await device.syncNow();
  await receiveUnit(correctingDevice, 'A1');
  await correctUnit(correctingDevice, 'A1', {serial: 'B1'});
  const {stockUnitId} = await receiveUnit(device, 'A1');

  await resolveSale(device.session, {
    saleId,
    unitReplacements: [{saleLineId: deriveSaleLineId(saleId, 0), stockUnitId}],
    trxIdCorrections: [],
  });

  expect(await syncAndReadField([correctingDevice, device], 'status')).toMatchObject({
    A1: 'sold',
    B1: 'in_stock',
  });
});

test('a device that received the corrected serial again writes off the corrected unit', async () => {
  await correctUnit(correctingDevice, 'C1', {serial: 'B1'});
  const reference = await receiveUnit(device, 'B1');

  await device.commitOperation('stock.writeOffUnit', {...reference, reason: 'Damaged'});

  expect(await syncAndReadField([correctingDevice, device], 'status')).toEqual({B1: 'written_off'});
});

test('a claim stays on the unit of its sale when another unit has taken the serial', async () => {
  const saleId = await sellUnit(device, phone, 'C1');
  await device.syncNow();
  await correctUnit(correctingDevice, 'C1', {serial: 'B1'});
  await receiveUnit(correctingDevice, 'C1');

  await device.commitOperation('rma.create', {
    id: generateId(),
    saleId,
    stockUnitId: (await findUnit(device, 'C1')).id,
    serial: 'C1',
    branchId: device.session.branchId,
    fault: 'Does not charge',
    photoIds: [],
  });

  expect(await syncAndReadField([correctingDevice, device], 'status')).toEqual({
    B1: 'rma',
    C1: 'in_stock',
  });
});

test('a correction that two devices made leaves the unit that has taken the serial', async () => {
  await correctUnit(correctingDevice, 'C1', {serial: 'B1'});
  correctingDevice.clock.setTime('2027-01-07T06:00:10.000Z');
  await receiveUnit(correctingDevice, 'C1');

  await correctUnit(device, 'C1', {serial: 'B1', costMinor: 39_000_00});

  expect(await syncAndReadField([correctingDevice, device], 'costMinor')).toEqual({
    B1: 39_000_00,
    C1: 40_000_00,
  });
});

test.each(['A1', 'B1'])(
  'A1 is reported if its correction to B1 syncs after another device received %s',
  async serial => {
    await receiveUnit(device, serial);
    await receiveUnit(correctingDevice, 'A1');
    await correctUnit(correctingDevice, 'A1', {serial: 'B1'});

    await device.syncNow();
    await correctingDevice.syncNow();

    expect(await correctingDevice.listRows('flaggedOperations')).toContainEqual(
      expect.objectContaining({reason: 'duplicate_serial_corrected', detail: 'A1'}),
    );
  },
);
