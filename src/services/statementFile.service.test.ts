import {setUpShop} from '../../__tests__/support/fakeShop';
import {deleteShopData} from '../database/databaseFiles';
import {pickStatementFile, saveColumnMapping} from './statementFile.service';

const MAPPING = {trxId: 'Slip', amount: 'Value', date: 'Day'};

async function createSession(fileOverrides = {}) {
  const {session} = (await setUpShop()).device;
  const file = {
    fileName: 'bkash.csv',
    mimeType: null,
    sizeBytes: 0,
    readText: async () => '',
    ...fileOverrides,
  };
  return {...session, platform: {...session.platform, pickFile: async () => file}};
}

test.each([
  [{fileName: 'bkash.XLSX'}, 'not_csv'],
  [{fileName: 'bkash.pdf'}, 'not_csv'],
  [{sizeBytes: 10 * 1024 * 1024 + 1}, 'file_too_large'],
])('refuses %j as %s before reading it', async (fileOverrides, code) => {
  const readText = jest.fn();
  const session = await createSession({...fileOverrides, readText});

  expect(await pickStatementFile(session, 'walletA')).toMatchObject({error: {code}});
  expect(readText).not.toHaveBeenCalled();
});

test('reports a file that readText rejects', async () => {
  const session = await createSession({readText: () => Promise.reject(new Error('invalid UTF-8'))});

  expect(await pickStatementFile(session, 'walletA')).toMatchObject({error: {code: 'not_utf8'}});
});

test.each([
  ['provider', {}, 'card'],
  ['business', {businessId: 'other'}, 'walletA'],
])('does not apply a saved mapping to another %s', async (_description, overrides, provider) => {
  const session = await createSession();
  await saveColumnMapping(session, 'walletA', MAPPING);

  expect(await pickStatementFile({...session, ...overrides}, provider)).toEqual({
    fileName: 'bkash.csv',
    csvText: '',
  });
});

test("deletes a saved mapping with the shop's data", async () => {
  const session = await createSession();
  await saveColumnMapping(session, 'walletA', MAPPING);
  await session.closeSession();

  await deleteShopData(session.platform, session.businessId);

  expect(await pickStatementFile(session, 'walletA')).toEqual({fileName: 'bkash.csv', csvText: ''});
});
