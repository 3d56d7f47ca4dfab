import {
  callApi,
  createShopOnServer,
  sendRequest,
  setUpPostgresServer,
  STATEMENT_UPLOAD,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer();
const [FIRST_ROW, LAST_ROW] = STATEMENT_UPLOAD.rows;
const PART_ROUTE = 'PUT /reconciliation/statement-parts/0';
const STATEMENT_ROUTE = 'POST /reconciliation/statements';
let owner;

beforeEach(async () => {
  owner = await createShopOnServer(getServer());
});

/** Uploads `FIRST_ROW` as a part, and returns the request that completes the statement. */
async function uploadFirstPart() {
  const {partHash} = await callApi(owner, PART_ROUTE, {rows: [FIRST_ROW]});
  return {...STATEMENT_UPLOAD, partHashes: [partHash], rows: [LAST_ROW]};
}

test('parts give the same statement as one request', async () => {
  const summary = await callApi(owner, STATEMENT_ROUTE, await uploadFirstPart());

  expect(await callApi(owner, STATEMENT_ROUTE, STATEMENT_UPLOAD)).toEqual(summary);
});

test('deletes the parts of a completed statement', async () => {
  await callApi(owner, STATEMENT_ROUTE, await uploadFirstPart());

  expect(
    await getServer().store.readSnapshot(owner.business.id, store =>
      store.listRows('statementParts'),
    ),
  ).toEqual([]);
});

test('refuses a statement whose part another upload has replaced', async () => {
  const request = await uploadFirstPart();
  await callApi(owner, PART_ROUTE, {rows: [LAST_ROW]});

  await expect(callApi(owner, STATEMENT_ROUTE, request)).rejects.toThrow('matches no stored part');
});

test("refuses another shop's part", async () => {
  const otherOwner = await createShopOnServer(getServer());

  await expect(callApi(otherOwner, STATEMENT_ROUTE, await uploadFirstPart())).rejects.toThrow(
    'matches no stored part',
  );
});

test('refuses a part index past the limit', async () => {
  await expect(
    callApi(owner, 'PUT /reconciliation/statement-parts/32', {rows: [FIRST_ROW]}),
  ).rejects.toThrow('400 invalid_request: params/partIndex');
});

describe.each([PART_ROUTE, STATEMENT_ROUTE])('%s', route => {
  test.each([
    ['23 MB', 7_700_000],
    ['0.9 MB', 300_000],
  ])('refuses %s of empty rows as too large', async (_size, rowCount) => {
    const body = {...STATEMENT_UPLOAD, rows: Array(rowCount).fill({})};

    expect((await sendRequest(owner, route, body)).body.code).toBe('payload_too_large');
  });

  test('names only the first five bad dates', async () => {
    const rows = Array(10_000).fill({...FIRST_ROW, date: '31/02/2026'});

    const {body} = await sendRequest(owner, route, {...STATEMENT_UPLOAD, rows});

    expect(body.message).toMatch(/^(body\/rows\/[0-4]\/date [^,]+, ){5}and 9995 more$/);
  });
});
