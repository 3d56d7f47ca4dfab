import {
  callApi,
  createShopOnServer,
  setUpPostgresServer,
  START_TIME,
  STATEMENT_UPLOAD,
} from '../../../__tests__/support/server';

const {getServer, advanceClock} = setUpPostgresServer();
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

function uploadStatement(overrides) {
  return callApi(owner, 'POST /reconciliation/statements', {...STATEMENT_UPLOAD, ...overrides});
}

test('returns a statement with its summary and its rows in upload order', async () => {
  const {id} = await uploadStatement();

  expect(await callApi(owner, `GET /reconciliation/statements/${id}`)).toEqual({
    ...STATEMENT_UPLOAD,
    id,
    firstDate: '2026-10-02',
    lastDate: '2026-10-04',
    rowCount: 2,
    totalMinor: 1_230_00,
    uploadedAt: START_TIME,
  });
});

test('returns the stored statement for the same rows under another file name', async () => {
  const summary = await uploadStatement();
  advanceClock(1_000);

  expect(await uploadStatement({fileName: 'copy.csv'})).toEqual(summary);
});

test('lists the newest statement first', async () => {
  for (const provider of ['walletA', 'card', 'walletB']) {
    advanceClock(1_000);
    await uploadStatement({provider});
  }

  const {statements} = await callApi(owner, 'GET /reconciliation/statements');

  expect(statements.map(statement => statement.provider)).toEqual(['walletB', 'card', 'walletA']);
});

test('deletes only the named statement', async () => {
  const {id} = await uploadStatement({provider: 'walletA'});
  await uploadStatement({provider: 'card'});

  await callApi(owner, `DELETE /reconciliation/statements/${id}`);

  expect(await callApi(owner, 'GET /reconciliation/statements')).toMatchObject({
    statements: [{provider: 'card'}],
  });
});

test('accepts a repeated deletion', async () => {
  const route = `DELETE /reconciliation/statements/${(await uploadStatement()).id}`;
  await callApi(owner, route);

  await expect(callApi(owner, route)).resolves.toBeFalsy();
});

test('accepts the rows of a deleted statement again', async () => {
  const {id} = await uploadStatement();
  await callApi(owner, `DELETE /reconciliation/statements/${id}`);

  expect(await uploadStatement({fileName: 'copy.csv'})).toMatchObject({id, fileName: 'copy.csv'});
});

test("keeps a statement that another shop's owner asks to delete", async () => {
  const {id} = await uploadStatement();

  await callApi(await createShopOnServer(getServer()), `DELETE /reconciliation/statements/${id}`);

  expect(await callApi(owner, `GET /reconciliation/statements/${id}`)).toMatchObject({rowCount: 2});
});
