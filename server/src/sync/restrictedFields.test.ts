import {FIELD_GROUPS, getBlankFields, TABLE_NAMES} from '@torit/domain';
import {
  addStaffClient,
  callApi,
  createShopOnServer,
  populateShop,
  pullPage,
  pushEveryType,
  setUpPostgresServer,
} from '../../../__tests__/support/server';
import {SHARED_FIELDS} from '../../../__tests__/support/sharedFields';
import {getRowColumns} from '../store/postgres/rowQueries';
import {getTable} from '../store/postgres/schema';

const COST_FIELDS = [
  'deliveryTotals.totalCostMinor',
  'products.costMinor',
  'saleLines.costMinor',
  'stockMovements.totalCostMinor',
  'stockUnits.costMinor',
  'unitEvents.previousFields',
];
const TRADE_IN_FIELDS = ['tradeIns.priceMinor', 'tradeIns.sellerName', 'tradeIns.sellerPhone'];

const {getServer} = setUpPostgresServer();
let owner;

/** Returns the fields outside `SHARED_FIELDS` that have a value in any row of `changes`. */
function listRevealedFields(changes) {
  const filledFields = changes.flatMap(({tableName, rows}) =>
    rows.flatMap(row =>
      Object.keys(row)
        .filter(fieldName => row[fieldName])
        .map(fieldName => `${tableName}.${fieldName}`),
    ),
  );
  return [...new Set(filledFields)].filter(field => !SHARED_FIELDS.includes(field)).sort();
}

/** Returns the rows of a plain pull and of each download stage. The shop fits in one page. */
async function pullEveryStage(client) {
  const {changes, cursor} = await pullPage(client);
  for (const parameter of [
    'sellingCursor=businesses',
    'restrictedCursor=products',
    `historyCursor=${cursor}`,
  ]) {
    changes.push(
      ...(await callApi(client, `GET /sync/changes?cursor=${cursor}&${parameter}`)).changes,
    );
  }
  return changes;
}

beforeAll(async () => {
  owner = await createShopOnServer(getServer());
  await pushEveryType(owner, (await populateShop(owner)).payloadsByType);
});

test('each synced field is either in SHARED_FIELDS or in a field group', () => {
  const unrestrictedFields = TABLE_NAMES.flatMap(tableName =>
    Object.keys(getRowColumns(getTable(tableName)))
      .filter(fieldName => !(fieldName in getBlankFields(tableName, FIELD_GROUPS)))
      .map(fieldName => `${tableName}.${fieldName}`),
  );

  expect(SHARED_FIELDS.toSorted()).toEqual(unrestrictedFields.sort());
});

test.each([
  ['cashier', []],
  ['service_desk', []],
  ['stock_clerk', COST_FIELDS],
  ['buyer', TRADE_IN_FIELDS],
  ['owner', [...COST_FIELDS, ...TRADE_IN_FIELDS].sort()],
])('a pull by a %s reveals %j', async (role, expectedFields) => {
  const client = await addStaffClient(owner, [role]);

  expect(listRevealedFields(await pullEveryStage(client))).toEqual(expectedFields);
});

test("a cashier's pull includes the fields of a buyer on the same device", async () => {
  const cashier = await addStaffClient(owner, ['cashier']);
  const buyer = await addStaffClient(owner, ['buyer'], cashier.deviceId);

  const {changes} = await pullPage({...cashier, staffTokens: [buyer.token]});

  expect(listRevealedFields(changes)).toEqual(TRADE_IN_FIELDS);
});

test("a cashier's pull reveals nothing for an owner whose token it lacks", async () => {
  const cashier = await addStaffClient(owner, ['cashier'], owner.deviceId);

  expect(listRevealedFields((await pullPage(cashier)).changes)).toEqual([]);
});
