import {ZERO_BIN} from '@torit/domain';
import {createFakeDevice, openDeviceSession, signInDevice} from '../../dev/devices';
import {getDocumentText, returnOnePiece} from '../support/documents';
import {RELEASED_IDS, restoreReleasedDevice} from '../support/releasedDevice';
import {setUpUpgradedServer} from '../support/releasedServer';
import {sellAtPrice} from '../support/reportShop';
import {listRejectedOperations} from '../support/stockedShop';

function replaceWithZeros(sql: string) {
  return sql.replaceAll('0001234560101', ZERO_BIN).replace(/\b123456789012\b/g, '000000000000');
}

async function openOwnerDevice(transformSql = replaceWithZeros, server = undefined) {
  return openDeviceSession(await restoreReleasedDevice('ownerDevice', server, transformSql));
}

describe('a released shop with an all-zero BIN, offline', () => {
  let device;

  beforeEach(async () => {
    device = await openOwnerDevice();
  });

  test('is unregistered', async () => {
    expect(await device.listRows('businesses')).toMatchObject([{bin: null, tin: null}]);
  });

  test('reprints an earlier invoice as it was issued', async () => {
    expect(await getDocumentText(device, 'receipt', RELEASED_IDS.sales.split)).toContain(
      'BIN 000000000-0000\nTIN 000000000000\nTax Invoice · Mushak-6.3',
    );
  });

  test('issues a cash memo for a new sale', async () => {
    const saleId = await sellAtPrice(device, 1_150_00);

    expect(await getDocumentText(device, 'receipt', saleId)).toContain('\nCash Memo\n');
  });

  test('issues no Mushak for the return of an earlier invoice', async () => {
    const creditNoteId = await returnOnePiece(device, RELEASED_IDS.sales.split);

    expect(await getDocumentText(device, 'creditNote', creditNoteId)).not.toMatch(/Mushak|BIN|VAT/);
  });
});

describe('after a sync', () => {
  const getServer = setUpUpgradedServer(replaceWithZeros);
  let migratedBusinesses;
  let device;

  beforeAll(async () => {
    migratedBusinesses = await (
      await signInDevice(createFakeDevice(getServer()))
    ).listRows('businesses');
    const queueZeroBin = (sql: string) =>
      replaceWithZeros(sql).replace(
        '{"name":"Nodi Gadgets Ltd"}',
        `{"name":"Nodi Gadgets Ltd","bin":"${ZERO_BIN}"}`,
      );
    device = await openOwnerDevice(queueZeroBin, getServer());
    await device.syncNow();
    await device.session.photoUploader.waitUntilIdle();
  });

  test('the server has the shop as unregistered', () => {
    expect(migratedBusinesses).toMatchObject([{bin: null, tin: null}]);
  });

  test('no queued operation is invalid', async () => {
    const reasons = (await listRejectedOperations(device)).map(operation => operation.reason);

    expect(reasons).not.toContain('invalid_operation');
  });

  test('a queued change to an all-zero BIN applies without it', async () => {
    expect(await device.listRows('businesses')).toMatchObject([
      {name: 'Nodi Gadgets Ltd', bin: null},
    ]);
  });

  test('a queued invoice is numbered as it was issued', async () => {
    const sales = await device.listRows('sales');

    expect(sales.find(sale => sale.id === RELEASED_IDS.sales.queuedEmi)).toMatchObject({
      syncState: 'synced',
      seller: {bin: ZERO_BIN},
    });
  });
});
