import {eq} from 'drizzle-orm';
import {
  collectInstalment,
  correctPayout,
  listPayouts,
  sellLines,
  sellUnit,
  stockSerializedProduct,
  voidSale,
} from '../../dev/devices';
import {buildOutsideClaimPayload, buildRepairLine, buildTradeInPayload} from '../../dev/fixtures';
import {outbox, rejectedOperations} from '../../src/database/schema';
import {retryRejectedOperations} from '../../src/services/rejectedOperation.service';
import {sellOnEmi} from '../support/emiPlans';
import {getMoneyFlow} from '../support/ledger';
import {setUpPostgresStore} from '../support/postgresStore';
import {returnFirstLine} from '../support/reportShop';
import {getUnit, listRejectedOperations, setUpStockedShop} from '../support/stockedShop';

let device;
let phone;

/** Syncs with the payload of the queued `operationType` removed, so that the server rejects it. */
async function syncWithRejection(operationType) {
  const {orm} = device.session.database;
  const isOperation = eq(outbox.operationType, operationType);
  const [{payload}] = await orm.select().from(outbox).where(isOperation);
  await orm.update(outbox).set({payload: {}}).where(isOperation);
  await device.syncNow();
  await orm.update(rejectedOperations).set({payload});
}

async function buyNewModel() {
  const {id: productId} = await stockSerializedProduct(device, []);
  const {branchId} = device.session;
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId, serial: 'B1'}),
  );
}

describe.each([
  {
    name: 'void',
    rejectedType: 'sale.create',
    runAction: async () => voidSale(device, await sellUnit(device, phone, 'A1')),
    netMinor: -43_500_00,
    finalNetMinor: 0,
    readResult: () => device.listRows('sales'),
    expectedResult: [{voided: true}],
  },
  {
    name: 'return',
    rejectedType: 'sale.create',
    runAction: async () => returnFirstLine(device, await sellUnit(device, phone, 'A1')),
    netMinor: -43_500_00,
    finalNetMinor: 0,
    readResult: () => device.listRows('creditNotes'),
    expectedResult: [{creditNoteNo: 'BR1-2026-27-CN000001'}],
  },
  {
    name: 'collection',
    rejectedType: 'sale.create',
    runAction: async () => collectInstalment(device, await sellOnEmi(device), 0),
    netMinor: 2_200_00,
    finalNetMinor: 3_200_00,
    readResult: () => device.listRows('emiPlans'),
    expectedResult: [{balanceMinor: 2_200_00}],
  },
  {
    name: 'trade-in',
    rejectedType: 'product.create',
    runAction: buyNewModel,
    netMinor: -18_000_00,
    finalNetMinor: -18_000_00,
    readResult: () => getUnit(device, 'B1'),
    expectedResult: {status: 'in_stock', source: 'trade_in'},
  },
  {
    name: 'delivery',
    rejectedType: 'product.create',
    runAction: () => stockSerializedProduct(device, ['B1']),
    netMinor: 0,
    finalNetMinor: 0,
    readResult: () => getUnit(device, 'B1'),
    expectedResult: {status: 'in_stock'},
  },
])('a $name after a rejected $rejectedType', scenario => {
  beforeEach(async () => {
    ({device, phone} = await setUpStockedShop());
    await scenario.runAction();
    await syncWithRejection(scenario.rejectedType);
  });

  test('is not rejected', async () => {
    expect(await listRejectedOperations(device)).toMatchObject([
      {operationType: scenario.rejectedType},
    ]);
  });

  test('has its money in the ledger', async () => {
    expect(await getMoneyFlow(device)).toMatchObject({netMinor: scenario.netMinor});
  });

  test('raises an issue', async () => {
    expect(await device.listRows('flaggedOperations')).toMatchObject([
      {reason: 'missing_reference'},
    ]);
  });

  describe('once that is retried', () => {
    beforeEach(async () => {
      await retryRejectedOperations(device.session, {});
      await device.syncNow();
    });

    test('is completed', async () => {
      expect(await scenario.readResult()).toMatchObject(scenario.expectedResult);
    });

    test('counts its money once', async () => {
      expect(await getMoneyFlow(device)).toMatchObject({netMinor: scenario.finalNetMinor});
    });

    test('has no issue', async () => {
      expect(await device.listRows('flaggedOperations')).toEqual([]);
    });
  });
});

describe('on PostgreSQL', () => {
  const getStore = setUpPostgresStore();

  test('a return is completed once its sale is retried', async () => {
    ({device, phone} = await setUpStockedShop({store: getStore()}));
    await returnFirstLine(device, await sellUnit(device, phone, 'A1'));
    await syncWithRejection('sale.create');

    await retryRejectedOperations(device.session, {});
    await device.syncNow();

    expect(await device.listRows('creditNotes')).toMatchObject([{totalMinor: 43_500_00}]);
  });
});

test('a collection that was reversed before its rejected sale arrives stays reversed', async () => {
  ({device} = await setUpStockedShop());
  const id = await collectInstalment(device, await sellOnEmi(device), 0);
  await device.commitOperation('collection.reverse', {id, reason: 'Wrong customer'});
  await syncWithRejection('sale.create');
  const [rejectedSale] = await listRejectedOperations(device);

  await retryRejectedOperations(device.session, {operationId: rejectedSale.id});
  await device.syncNow();

  expect(await device.listRows('emiPlans')).toMatchObject([{balanceMinor: 4_400_00}]);
  expect(await getMoneyFlow(device)).toMatchObject({netMinor: 1_000_00});
});

describe.each(['stock.receiveUnits', 'product.create'])(
  'retrying a rejected %s whose unit was sold',
  rejectedType => {
    let saleId;

    beforeEach(async () => {
      ({device} = await setUpStockedShop());
      saleId = await sellUnit(device, await stockSerializedProduct(device, ['B1']), 'B1');
      await syncWithRejection(rejectedType);
      await retryRejectedOperations(device.session, {});
      await device.syncNow();
    });

    test('leaves the unit sold', async () => {
      expect(await getUnit(device, 'B1')).toMatchObject({status: 'sold', currentSaleId: saleId});
    });

    test('numbers the sale', async () => {
      expect(await device.listRows('sales')).toMatchObject([{receiptNo: 'BR1-2026-27-000001'}]);
    });
  },
);

describe('a repair charge that arrives before its rejected claim', () => {
  let saleId;

  beforeEach(async () => {
    ({device} = await setUpStockedShop());
    const claim = buildOutsideClaimPayload({branchId: device.session.branchId});
    await device.commitOperation('rma.create', claim);
    saleId = await sellLines(device, [buildRepairLine(claim.id, 1_500_00)]);
  });

  async function rejectAndRetryClaim() {
    await syncWithRejection('rma.create');
    await retryRejectedOperations(device.session, {});
    await device.syncNow();
  }

  test('is paid', async () => {
    await rejectAndRetryClaim();

    expect(await device.listRows('rmaClaims')).toMatchObject([{chargeSaleIds: [saleId]}]);
  });

  test.each([
    ['is unpaid after a void', voidSale, 1_500_00],
    ['is waived after a return', returnFirstLine, 0],
  ])('%s', async (_description, reverseSale, chargeMinor) => {
    await reverseSale(device, saleId);

    await rejectAndRetryClaim();

    expect(await device.listRows('rmaClaims')).toMatchObject([{chargeMinor, chargeSaleIds: []}]);
  });
});

test.each([
  ['void', 'sale.create', async () => voidSale(device, await sellUnit(device, phone, 'A1'))],
  [
    'return',
    'sale.create',
    async () => returnFirstLine(device, await sellUnit(device, phone, 'A1')),
  ],
  ['trade-in', 'product.create', buyNewModel],
  ['trade-in', 'tradeIn.create', buyNewModel],
])(
  'the corrected payout of a %s counts once after %s is retried',
  async (_name, rejectedType, payOut) => {
    ({device, phone} = await setUpStockedShop());
    await device.syncNow();
    await payOut();
    const [payout] = await listPayouts(device);
    await correctPayout(device, payout, {method: 'walletA', trxId: null});
    await syncWithRejection(rejectedType);

    await retryRejectedOperations(device.session, {});
    await device.syncNow();

    expect(await listPayouts(device)).toMatchObject([{method: 'walletA', saleId: payout.saleId}]);
  },
);
