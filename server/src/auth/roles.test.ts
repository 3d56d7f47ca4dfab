import {OPERATION_TYPES} from '@torit/domain';
import {
  addStaffClient,
  BUYER_ROUTES,
  createShopOnServer,
  OWNER_ROUTES,
  populateShop,
  pushEveryType,
  sendRequest,
  SESSION_ROUTES,
  setUpPostgresServer,
} from '../../../__tests__/support/server';

const {getServer} = setUpPostgresServer();

test.each([
  ['cashier', [...OWNER_ROUTES, ...BUYER_ROUTES]],
  ['stock_clerk', [...OWNER_ROUTES, ...BUYER_ROUTES]],
  ['service_desk', [...OWNER_ROUTES, ...BUYER_ROUTES]],
  ['buyer', OWNER_ROUTES],
])('forbids a %s exactly the routes of other roles', async (role, expectedRoutes) => {
  const client = await addStaffClient(await createShopOnServer(getServer()), [role]);

  const forbiddenRoutes = [];
  for (const route of SESSION_ROUTES) {
    if ((await sendRequest(client, route)).status === 403) {
      forbiddenRoutes.push(route);
    }
  }

  expect(forbiddenRoutes).toEqual(expectedRoutes);
});

test.each([
  ['owner', OPERATION_TYPES],
  [
    'cashier',
    [
      'customer.create',
      'customer.update',
      'sale.create',
      'sale.correctPayment',
      'sale.addCustomer',
      'credit.payOut',
      'collection.create',
      'collection.correct',
      'drawer.moveCash',
      'drawer.closeDay',
      'rma.replacePieces',
    ],
  ],
  [
    'stock_clerk',
    [
      'product.create',
      'product.update',
      'product.import',
      'stock.receiveUnits',
      'stock.receiveBulk',
      'stock.adjustBulk',
      'stock.transfer',
      'stock.correctUnit',
      'stock.writeOffUnit',
      'stock.restockUnit',
    ],
  ],
  ['service_desk', ['rma.create', 'rma.transition', 'rma.setCharge']],
  ['buyer', ['tradeIn.create']],
])('applies only the operation types of role %s', async (role, allowedTypes) => {
  const owner = await createShopOnServer(getServer());
  const {payloadsByType} = await populateShop(owner);

  const outcomes = await pushEveryType(await addStaffClient(owner, [role]), payloadsByType);

  expect(outcomes).toEqual(
    Object.fromEntries(
      OPERATION_TYPES.map(type => [
        type,
        allowedTypes.includes(type) ? 'applied' : 'role_required',
      ]),
    ),
  );
});
