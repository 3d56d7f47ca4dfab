import {TABLE_NAMES} from '@torit/domain';
import {
  callApi,
  createShopOnServer,
  populateShop,
  pullPage,
  setUpPostgresServer,
} from '../../../__tests__/support/server';

const {getServer, startInstance} = setUpPostgresServer();
let owner;
let latestVersion;
let allRows;

function groupRows(changes) {
  return Object.fromEntries(
    TABLE_NAMES.map(name => [
      name,
      changes
        .flatMap(({tableName, rows}) => (tableName === name ? rows : []))
        .toSorted((left, right) => left.id.localeCompare(right.id)),
    ]),
  );
}

/** Returns the rows of every page of one stage. */
async function downloadStage(cursorName, firstCursor) {
  const changes = [];
  let stageCursor = firstCursor;
  while (stageCursor !== null) {
    const page = await callApi(
      owner,
      `GET /sync/changes?cursor=${latestVersion}&${cursorName}=${stageCursor}`,
    );
    changes.push(...page.changes);
    stageCursor = page.downloadCursors[cursorName];
  }
  return groupRows(changes);
}

beforeAll(async () => {
  const client = await createShopOnServer(getServer());
  await populateShop(client);
  const page = await pullPage(client);
  latestVersion = page.latestVersion;
  allRows = groupRows(page.changes);
  owner = {...client, server: await startInstance({pageSize: 2})};
});

describe('the selling stage', () => {
  test.each([
    ['products', () => true],
    ['bulkStocks', () => true],
    ['customers', () => true],
    ['stockUnits', unit => unit.status !== 'sold'],
    ['emiPlans', plan => plan.balanceMinor > 0],
  ])('has each current row of %s once', async (tableName, isCurrent) => {
    const rows = await downloadStage('sellingCursor', 'businesses');

    expect(rows[tableName]).not.toEqual([]);
    expect(rows[tableName]).toEqual(allRows[tableName].filter(isCurrent));
  });
});

test('the history stage has every row once', async () => {
  expect(await downloadStage('historyCursor', latestVersion)).toEqual(allRows);
});

test('the restricted stage omits the movements without a cost', async () => {
  const {stockMovements} = await downloadStage('restrictedCursor', 'products');

  expect(new Set(stockMovements.map(movement => movement.movementType))).toEqual(
    new Set(['received']),
  );
});

test.each([
  'sellingCursor=sessions',
  'sellingCursor=products.1',
  'restrictedCursor=staff',
  'historyCursor=-1',
])('refuses %s', async parameter => {
  await expect(callApi(owner, `GET /sync/changes?${parameter}`)).rejects.toThrow(
    '400 invalid_request',
  );
});
