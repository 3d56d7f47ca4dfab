import {EXPORT_ENTITY_NAMES, TABLE_NAMES} from '@torit/domain';
import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {savePhoto} from '../../../__tests__/support/storedPhotos';
import {
  interceptRequests,
  runDuringNextRequest,
} from '../../../__tests__/support/interceptRequests';
import {seedDemoShop} from '../../../dev/demoShop';
import {
  addDevice,
  createFakeDevice,
  sellLines,
  signInDevice,
  stockBulkProduct,
} from '../../../dev/devices';
import {createFakeServer} from '../../../dev/fakeServer';
import {buildBulkLine, buildCustomer, SAMPLE_JPEG_BASE64} from '../../../dev/fixtures';
import {saveGatewayCredentials} from '../../services/gatewayCredentials.service';
import {loadPhoto} from '../../services/photo.service';
import {shareDataExport} from './dataExport';

async function exportArchive(device) {
  await shareDataExport(device.session);
  const bytesByPath = unzipSync(
    new Uint8Array(await device.files.sharedFiles[0].content.arrayBuffer()),
  );
  const readFile = filePath => Buffer.from(bytesByPath[filePath]);
  return {
    filePaths: Object.keys(bytesByPath),
    readFile,
    readJson: entityName => JSON.parse(readFile(`json/${entityName}.json`).toString()),
    readCsv: entityName =>
      Papa.parse(readFile(`csv/${entityName}.csv`).toString(), {header: true, skipEmptyLines: true})
        .data,
    readPhoto: photoId => readFile(`photos/${photoId}.jpg`).toString('base64'),
  };
}

function indexById(rows) {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}

describe('the export of the demo shop', () => {
  let device;
  let archive;

  beforeAll(async () => {
    const server = await createFakeServer({pageSize: 100});
    await seedDemoShop({
      ...server,
      readSignInCode: server.getSignInCode,
      currentTime: new Date('2027-02-01T15:30+06:00'),
    });
    device = await signInDevice(createFakeDevice(server));
    await saveGatewayCredentials(device.session, 'walletA', {
      accountId: 'merchant-7731',
      apiKey: 'gateway-key',
      apiSecret: 'gateway-secret',
    });
    await device.session.apiClient.sendRequest('POST', '/reconciliation/statements', {
      provider: 'walletA',
      fileName: 'january.csv',
      rows: [{trxId: '0012345678', amountMinor: 1_250_00, date: '2027-01-05'}],
    });
    archive = await exportArchive(device);
  });

  test('is shared as one ZIP file', () => {
    expect(device.files.sharedFiles).toMatchObject([
      {fileName: 'torit-nodi-gadgets-2027-01-07.zip', mimeType: 'application/zip'},
    ]);
  });

  test('leaves only the ZIP file on the device', () => {
    expect(device.files.listFilePaths()).toEqual([expect.stringMatching(/\.zip$/)]);
  });

  test.each(TABLE_NAMES)('has every row of %s once', async tableName => {
    const rows = await device.listRows(tableName);

    expect(archive.readJson(tableName)).toHaveLength(rows.length);
    expect(indexById(archive.readJson(tableName))).toEqual(indexById(rows));
  });

  test.each(EXPORT_ENTITY_NAMES)('has the same fields of %s in CSV and JSON', entityName => {
    const listFieldNames = record => Object.keys(record).sort();

    expect(archive.readCsv(entityName).map(listFieldNames)).toEqual(
      archive.readJson(entityName).map(listFieldNames),
    );
  });

  test.each([
    ['stockUnits', 'serial'],
    ['saleLines', 'serial'],
    ['products', 'barcode'],
    ['customers', 'phone'],
    ['businesses', 'bin'],
    ['sellerIdentities', 'sellerNid'],
  ])('keeps the digits of %s.%s as text in CSV only', (entityName, columnName) => {
    const values = archive.readJson(entityName).map(record => record[columnName]);
    const index = values.findIndex(value => /^\d+$/.test(value));

    expect(archive.readCsv(entityName)[index][columnName]).toBe(`="${values[index]}"`);
  });

  test('stores a nested value in its CSV cell as JSON', () => {
    expect(JSON.parse(archive.readCsv('sales')[0].seller)).toMatchObject({
      businessName: 'Nodi Gadgets',
    });
  });

  test('has the rows of uploaded statements', () => {
    expect(archive.readCsv('statementRows')).toContainEqual(
      expect.objectContaining({trxId: '="0012345678"', amountMinor: '125000'}),
    );
  });

  test('has the seller identity of each trade-in', () => {
    expect(archive.readJson('sellerIdentities').map(identity => identity.tradeInId)).toEqual(
      archive.readJson('tradeIns').map(tradeIn => tradeIn.id),
    );
  });

  test('has every photo that a record refers to', async () => {
    const photoIds = EXPORT_ENTITY_NAMES.flatMap(archive.readJson).flatMap(
      record => record.photoIds ?? record.nidPhotoId ?? [],
    );

    expect(photoIds.length).toBeGreaterThan(0);
    expect(photoIds.map(archive.readPhoto)).toEqual(
      await Promise.all(photoIds.map(photoId => loadPhoto(device.session, photoId))),
    );
  });

  test('has no token and no gateway credential', async () => {
    const [token] = device.session.accounts.listTokens();
    const content = Buffer.concat(archive.filePaths.map(archive.readFile));

    const secrets = [token, 'merchant-7731', 'gateway-key', 'gateway-secret'];
    expect(secrets.filter(secret => content.includes(secret))).toEqual([]);
  });
});

describe('shareDataExport', () => {
  let device;

  beforeEach(async () => {
    ({device} = await setUpShop());
  });

  test('writes valid files for an entity without rows', async () => {
    const archive = await exportArchive(device);

    expect(archive.readJson('customers')).toEqual([]);
    expect(archive.readFile('csv/customers.csv').toString()).toBe(
      '\uFEFFid,name,phone,address,bin,mergedIntoId\r\n',
    );
  });

  test('includes a record that was waiting to sync', async () => {
    await device.commitOperation('customer.create', buildCustomer({name: 'রফিক'}));

    expect((await exportArchive(device)).readCsv('customers')).toMatchObject([{name: 'রফিক'}]);
  });

  test('escapes a formula in CSV only', async () => {
    await device.commitOperation('customer.create', buildCustomer({name: '=1+1'}));

    const archive = await exportArchive(device);

    expect(archive.readCsv('customers')).toMatchObject([{name: "'=1+1"}]);
    expect(archive.readJson('customers')).toMatchObject([{name: '=1+1'}]);
  });

  test('has no row of a sale that is synced during the export', async () => {
    const cable = await stockBulkProduct(device, 10);
    const otherDevice = await addDevice(device);
    const {temporaryFiles} = device.platform;
    const {appendFile} = temporaryFiles;
    let concurrentSync;
    temporaryFiles.appendFile = async (filePath, ...content) => {
      if (filePath.endsWith('saleLines.csv') && !concurrentSync) {
        await sellLines(otherDevice, [buildBulkLine(cable)]);
        await otherDevice.syncNow();
        concurrentSync = device.syncNow();
      }
      return appendFile(filePath, ...content);
    };

    const archive = await exportArchive(device);
    await concurrentSync;

    expect(await device.listRows('sales')).toHaveLength(1);
    expect(['sales', 'saleLines', 'payments'].flatMap(archive.readJson)).toEqual([]);
  });

  test('uploads a pending photo first', async () => {
    const id = await savePhoto(device);

    expect((await exportArchive(device)).readJson('photos')).toEqual([{id, photoType: 'product'}]);
  });

  test('includes a photo that the server refuses', async () => {
    const photoId = await savePhoto(device);
    interceptRequests(
      device,
      `PUT /photos/${photoId}`,
      async () => new Response('', {status: 413}),
    );

    expect((await exportArchive(device)).readPhoto(photoId)).toBe(SAMPLE_JPEG_BASE64);
  });

  test('reports each phase in order', async () => {
    await savePhoto(device);
    const fractionsByPhase = new Map();

    await shareDataExport(device.session, {
      onProgress: ({phase, completedFraction}) => fractionsByPhase.set(phase, completedFraction),
    });

    expect([...fractionsByPhase]).toEqual([
      ['sync', 0],
      ['records', 1],
      ['photos', 1],
      ['zip', 1],
    ]);
  });

  test('leaves no file when the connection drops', async () => {
    runDuringNextRequest(device, 'POST /export', () => device.setConnected(false));

    await expect(shareDataExport(device.session)).rejects.toThrow('POST /export failed');

    expect(device.files.listFilePaths()).toEqual([]);
  });

  test.each(['sync', 'records', 'photos', 'zip'])(
    'shares and leaves no file when aborted in the %s phase',
    async abortedPhase => {
      await savePhoto(device);
      const controller = new AbortController();
      const onProgress = ({phase}) => phase === abortedPhase && controller.abort();

      await expect(
        shareDataExport(device.session, {signal: controller.signal, onProgress}),
      ).rejects.toThrow('signal is aborted');

      expect(device.files.sharedFiles).toEqual([]);
      expect(device.files.listFilePaths()).toEqual([]);
    },
  );
});
