import {MAX_STATEMENT_ROW_COUNT} from '@torit/domain';
import {setUpShop} from '../../__tests__/support/fakeShop';
import {fetchStatement, uploadStatement} from './statement.service';

let session;

beforeEach(async () => {
  session = (await setUpShop()).device.session;
});

function buildUpload(rowCount, trxIdPrefix = 'TX') {
  const rows = Array.from({length: rowCount}, (_, rowIndex) => ({
    trxId: trxIdPrefix + rowIndex,
    amountMinor: 1_00,
    date: '2027-01-07',
  }));
  return {provider: 'walletA', fileName: 'january.csv', rows};
}

test.each([
  ['short rows', 40_000, ''],
  ['Bengali references', 5_000, 'ক'.repeat(100)],
])(
  'keeps the order of a statement of %s that needs parts',
  async (_rows, rowCount, trxIdPrefix) => {
    const upload = buildUpload(rowCount, trxIdPrefix);

    const summary = await uploadStatement(session, upload);

    expect((await fetchStatement(session, summary)).rows).toEqual(upload.rows);
  },
);

test('accepts the largest row count', async () => {
  const summary = await uploadStatement(session, buildUpload(MAX_STATEMENT_ROW_COUNT));

  expect(summary.rowCount).toBe(200_000);
});

test.each([
  ['one row too many', MAX_STATEMENT_ROW_COUNT + 1, 'TX'],
  ['too many parts', 100_000, 'ক'.repeat(110)],
])('refuses a statement with %s', async (_excess, rowCount, trxIdPrefix) => {
  await expect(uploadStatement(session, buildUpload(rowCount, trxIdPrefix))).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});
