import {setUpShop} from '../../__tests__/support/fakeShop';
import {deleteShopData} from '../database/databaseFiles';
import {pickStatementFile, saveColumnMapping} from './statementFile.service';

const HEADER_LINE = 'Date,Amount,Note';
let device;

async function pickTable(headerLine, {provider = 'walletA', ...sessionOverrides} = {}) {
  device.setPickedFile('bkash.csv', new Blob([headerLine]));
  const {sheets} = await pickStatementFile({...device.session, ...sessionOverrides}, provider);
  return sheets[0];
}

beforeEach(async () => {
  ({device} = await setUpShop());
  const table = await pickTable(HEADER_LINE);
  await saveColumnMapping(device.session, 'walletA', {
    ...table,
    mapping: {...table.mapping, trxId: null},
  });
});

test('applies a saved mapping to a file with the same headings', async () => {
  expect((await pickTable('Amount,Note,Date')).mapping.trxId).toBeNull();
});

test('reads the IDs of a file with other headings', async () => {
  expect((await pickTable(`${HEADER_LINE},TrxID`)).mapping.trxId).toBe('TrxID');
});

test.each([{provider: 'card'}, {businessId: 'other'}])(
  'does not apply a saved mapping to %j',
  async overrides => {
    expect((await pickTable(HEADER_LINE, overrides)).mapping.trxId).toBeUndefined();
  },
);

test("deletes a saved mapping with the shop's data", async () => {
  await device.session.closeSession();

  await deleteShopData(device.platform, device.session.businessId);

  expect((await pickTable(HEADER_LINE)).mapping.trxId).toBeUndefined();
});
