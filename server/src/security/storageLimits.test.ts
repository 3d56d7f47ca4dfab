import {generateId} from '@torit/domain';
import {
  callApi,
  createShopOnServer,
  setUpPostgresServer,
  STATEMENT_UPLOAD,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer({
  storageLimits: {photoCount: 2, photoBytes: 10_000, statementCount: 2, statementRowCount: 10},
});
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

function uploadPhoto(byteCount, id = generateId()) {
  const jpegBase64 = Buffer.alloc(byteCount, Buffer.from([0xff, 0xd8, 0xff])).toString('base64');
  return callApi(owner, `PUT /photos/${id}`, {photoType: 'product', jpegBase64});
}

function uploadStatement(rowCount) {
  const rows = Array(rowCount).fill(STATEMENT_UPLOAD.rows[0]);
  return callApi(owner, 'POST /reconciliation/statements', {...STATEMENT_UPLOAD, rows});
}

test.each([
  ['photoCount', uploadPhoto, [100, 100], 100],
  ['photoBytes', uploadPhoto, [6_000], 6_000],
  ['statementCount', uploadStatement, [1, 2], 3],
  ['statementRowCount', uploadStatement, [6], 5],
])('refuses an upload past %s', async (limitName, sendUpload, acceptedSizes, refusedSize) => {
  for (const size of acceptedSizes) {
    await sendUpload(size);
  }

  await expect(sendUpload(refusedSize)).rejects.toThrow(`409 storage_limit_reached: ${limitName}`);
});

test('accepts a repeated photo at the limit', async () => {
  const id = generateId();
  await uploadPhoto(9_000, id);

  await expect(uploadPhoto(9_000, id)).resolves.toBeNull();
});

test('deleting a statement frees its rows', async () => {
  const {id} = await uploadStatement(10);

  await callApi(owner, `DELETE /reconciliation/statements/${id}`);

  expect(await uploadStatement(9)).toMatchObject({rowCount: 9});
});
