import {buildProductUpdate, LANGUAGES} from '@torit/domain';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {addDevice, sellLines, stockBulkProduct, stockSerializedProduct} from '../../dev/devices';
import {buildBulkLine, buildServiceProduct} from '../../dev/fixtures';
import {shareImportTemplate} from '../export/importTemplate';
import {pickProductFile, previewProductImport, saveProductImport} from './productImport.service';

const DEFAULTS = {vatRatePct: 5, warrantyMonths: 6};
const STOCK_CSV = 'Name,Price,Cost,Qty,IMEI\nCable,150,90,10,\nGalaxy A55,43500,40000,,"A1, A2"';
let device;

beforeEach(async () => {
  ({device} = await setUpShop());
});

async function previewFile(content, importingDevice = device) {
  importingDevice.setPickedFile('products.csv', new Blob([content]));
  const {sheets} = await pickProductFile(importingDevice.session);
  return previewProductImport(importingDevice.session, sheets[0]);
}

async function importFile(content, importingDevice = device) {
  const plan = await previewFile(content, importingDevice);
  await saveProductImport(importingDevice.session, plan, {defaults: DEFAULTS});
  return plan;
}

async function findProduct(nameEn) {
  return (await device.listRows('products')).find(product => product.nameEn === nameEn);
}

async function listValues(tableName, columnName) {
  return (await device.listRows(tableName)).map(row => row[columnName]).sort();
}

async function correctSerial(serial, correctedSerial) {
  const unit = (await device.listRows('stockUnits')).find(row => row.serial === serial);
  await device.commitOperation('stock.correctUnit', {
    stockUnitId: unit.id,
    changes: {serial: correctedSerial},
  });
}

test('a preview saves nothing', async () => {
  await previewFile(STOCK_CSV);

  expect(await device.listRows('products')).toEqual([]);
});

test.each(LANGUAGES)('every column of the template in %s is recognized', async language => {
  await shareImportTemplate(device.platform, language);
  device.setPickedFile('template.xlsx', device.files.sharedFiles[0].content);

  const [{header, mapping}] = (await pickProductFile(device.session)).sheets;

  expect(Object.values(mapping)).toEqual(header.cells);
});

describe('a first import', () => {
  test('receives quantities and units at their cost', async () => {
    await importFile(STOCK_CSV);

    expect(await device.listRows('stockMovements')).toMatchObject([
      {pieceDelta: 10, totalCostMinor: 900_00},
    ]);
    expect(await listValues('stockUnits', 'costMinor')).toEqual([40_000_00, 40_000_00]);
  });

  test('receives two rows of a product at the sum of their costs', async () => {
    await importFile('Name,Price,Cost,Qty\nCable,150,90,10\nCable,150,110,30');

    expect(await listValues('deliveryTotals', 'totalCostMinor')).toEqual([4_200_00]);
  });

  test('uses a default only where the file has no value', async () => {
    await importFile('Name,Price,VAT,Warranty\nCable,150,0,');

    expect(await findProduct('Cable')).toMatchObject({vatRatePct: 0, warrantyMonths: 6});
  });

  test("creates the shop's own categories once", async () => {
    await importFile('Name,Price,Category\nA,1,TVs\nB,1,tvs\nC,1,Mobile\nD,1,');

    expect(await listValues('products', 'category')).toEqual(['TVs', 'TVs', 'other', 'phone']);
  });

  test.each([
    ['Phones,', true, []],
    ['Phones,3', false, [{code: 'counted_without_serials'}]],
    ['Chargers,', false, []],
  ])(
    'a product of %j without serials has serialized %s',
    async (cells, serialized, expectedErrors) => {
      const plan = await previewFile(`Name,Price,Category,Qty\nA,100,${cells}`);

      expect(plan).toMatchObject({newProducts: [{serialized}], errors: expectedErrors});
    },
  );

  test("makes Loyverse's untracked items services, except phones", async () => {
    await importFile(
      'Name,Category,Track stock,Price [Mirpur]\nFitting,,N,100\nPixel 9,Phones,N,85000',
    );

    expect(await findProduct('Fitting')).toMatchObject({isService: true, serialized: false});
    expect(await findProduct('Pixel 9')).toMatchObject({isService: false, serialized: true});
  });

  test('gives a repeated barcode only to its first product', async () => {
    expect(await previewFile('Name,Price,Barcode\nA,1,880609\nB,1,880609')).toMatchObject({
      newProducts: [{barcode: '880609'}, {barcode: null}],
      errors: [{code: 'duplicate_barcode', rowNumber: 3}],
    });
  });

  test.each(['A', 'B'])('omits a serial that a later row of product %s repeats', async name => {
    expect(await previewFile(`Name,Price,IMEI\nA,1,SN1\n${name},1,SN1`)).toMatchObject({
      units: [{serial: 'SN1'}],
      errors: [{code: 'duplicate_serial', rowNumber: 3}],
    });
  });
});

describe('importing a file again', () => {
  beforeEach(() => importFile(STOCK_CSV));

  test('changes nothing', async () => {
    expect(await previewFile(STOCK_CSV)).toEqual({
      newProducts: [],
      updates: [],
      openingStocks: [],
      units: [],
      changedProductCount: 0,
      unchangedProductCount: 2,
      skippedRowCount: 0,
      errors: [],
    });
  });

  test('does not restore pieces that were sold', async () => {
    await sellLines(device, [buildBulkLine(await findProduct('Cable'), {qty: 10})]);

    const {errors} = await importFile(STOCK_CSV);

    expect(await listValues('bulkStocks', 'qty')).toEqual([0]);
    expect(errors).toMatchObject([{code: 'stock_unchanged', rowNumber: 2}]);
  });

  test('updates a changed price and no other field', async () => {
    const cable = await findProduct('Cable');

    await importFile('Name,Price\nCABLE,180');

    expect(await findProduct('Cable')).toEqual({...cable, priceMinor: 180_00});
  });

  test('does not restore a serial that was corrected', async () => {
    await correctSerial('A1', 'A9');

    const {errors} = await importFile(STOCK_CSV);

    expect(await listValues('stockUnits', 'serial')).toEqual(['A2', 'A9']);
    expect(errors).toMatchObject([{code: 'corrected_serial', value: 'A1'}]);
  });

  test('adds only the new serials', async () => {
    await importFile(STOCK_CSV.replace('A2', 'A2, A3'));

    expect(await listValues('stockUnits', 'serial')).toEqual(['A1', 'A2', 'A3']);
  });

  test.each([
    [{nameEn: 'Type-C cable'}, []],
    [{isArchived: true}, [{code: 'archived_product'}]],
  ])('creates no second product after the edit %j', async (changes, expectedErrors) => {
    await device.commitOperation('product.update', {id: (await findProduct('Cable')).id, changes});

    expect(await previewFile(STOCK_CSV)).toMatchObject({newProducts: [], errors: expectedErrors});
  });
});

describe('a product that was typed in', () => {
  test.each([
    ['name', 'Type-C cable,60,', []],
    ['barcode', 'USB lead,60,880609', [{code: 'matched_by_barcode', value: 'Type-C cable'}]],
  ])('is updated by a row with its %s', async (_description, line, expectedErrors) => {
    const {id} = await stockBulkProduct(device, 0, {barcode: '880609', variant: null});

    expect(await previewFile(`Name,Price,Barcode\n${line}`)).toMatchObject({
      newProducts: [],
      updates: [{id, changes: {priceMinor: 60_00}}],
      errors: expectedErrors,
    });
  });

  test('takes its quantity in packs if it is sold by the pack', async () => {
    await stockBulkProduct(device, 0, {sellUnit: 'pack', packSize: 4, variant: null});

    await importFile('Name,Price,Qty\nType-C cable,200,3');

    expect(await listValues('bulkStocks', 'qty')).toEqual([12]);
  });

  test('takes no serials if it is counted', async () => {
    await stockBulkProduct(device, 0, {variant: null});

    expect(await previewFile('Name,Price,IMEI\nType-C cable,50,SN1')).toMatchObject({
      units: [],
      errors: [{code: 'unexpected_serials'}],
    });
  });

  test('takes no quantity if it is a service', async () => {
    await device.commitOperation(
      'product.create',
      buildServiceProduct({nameEn: 'Fitting', variant: null}),
    );

    expect(await previewFile('Name,Price,Qty\nFitting,100,5')).toMatchObject({
      openingStocks: [],
      errors: [{code: 'service_without_stock'}],
    });
  });

  test('keeps a serial that the file gives to another product', async () => {
    await stockSerializedProduct(device, ['SN1']);

    expect(await previewFile('Name,Price,IMEI\nPixel 9,85000,SN1')).toMatchObject({
      units: [],
      errors: [{code: 'duplicate_serial'}],
    });
  });
});

test.each([0.25, 0.75])(
  'an import that stopped at %d completes when it is run again',
  async stopFraction => {
    const lines = Array.from({length: 210}, (_, index) => `Cable ${index},150,1`);
    const csvText = ['Name,Price,Qty', ...lines].join('\n');
    const controller = new AbortController();
    await expect(
      saveProductImport(device.session, await previewFile(csvText), {
        defaults: DEFAULTS,
        signal: controller.signal,
        onProgress: fraction => fraction === stopFraction && controller.abort(),
      }),
    ).rejects.toThrow('signal is aborted');

    await importFile(csvText);

    expect(await device.listRows('products')).toHaveLength(210);
    expect(await listValues('bulkStocks', 'qty')).toEqual(Array(210).fill(1));
  },
);

describe('two offline devices', () => {
  async function syncBothDevices(otherDevice) {
    await device.syncNow();
    await otherDevice.syncNow();
    await device.syncNow();
  }

  async function importOnBothDevices(otherCsvText) {
    const otherDevice = await addDevice(device);
    await importFile(STOCK_CSV);
    await importFile(otherCsvText, otherDevice);
    await syncBothDevices(otherDevice);
  }

  test('that import the same file store everything once', async () => {
    await importOnBothDevices(STOCK_CSV);

    expect(await listValues('products', 'nameEn')).toEqual(['Cable', 'Galaxy A55']);
    expect(await listValues('bulkStocks', 'qty')).toEqual([10]);
    expect(await listValues('stockUnits', 'serial')).toEqual(['A1', 'A2']);
    expect(await device.listRows('flaggedOperations')).toEqual([]);
  });

  test('do not restore a serial that one has corrected', async () => {
    const otherDevice = await addDevice(device);
    await importFile(STOCK_CSV);
    await correctSerial('A1', 'A9');
    await importFile(STOCK_CSV, otherDevice);

    await syncBothDevices(otherDevice);

    expect(await listValues('stockUnits', 'serial')).toEqual(['A2', 'A9']);
    expect(await device.listRows('flaggedOperations')).toMatchObject([{detail: 'A1'}]);
  });

  test('do not sell a pack at the imported price of a piece', async () => {
    await importFile(STOCK_CSV);
    await device.syncNow();
    const otherDevice = await addDevice(device);
    const changes = {sellUnit: 'pack', packSize: 10, priceMinor: 1_400_00};
    await device.commitOperation(
      'product.update',
      buildProductUpdate(await findProduct('Cable'), changes),
    );
    await importFile('Name,Price\nCable,180', otherDevice);

    await syncBothDevices(otherDevice);

    expect(await findProduct('Cable')).toMatchObject({sellUnit: 'piece', priceMinor: 180_00});
  });

  test('that give a serial to different products raise an issue', async () => {
    await importOnBothDevices('Name,Price,IMEI\nPixel 9,85000,"A2, A3"');

    expect(await listValues('stockUnits', 'serial')).toEqual(['A1', 'A2', 'A3']);
    expect(await device.listRows('flaggedOperations')).toMatchObject([
      {reason: 'serial_already_exists', detail: 'A2'},
    ]);
  });
});
