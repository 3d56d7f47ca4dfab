import {deriveStockUnitId, type ClaimStep} from '@torit/domain';
import {buildTradeInPayload} from '../fixtures';
import {planUnitReceipt} from './deliveries';
import {getShopTime, planAtMirpur, type PlanContext, type PlannedOperation} from './plan';
import {generateSerial, getProduct} from './products';
import {planSingleItemSale} from './sales';

interface ClaimScenario {
  productName: string;
  soldDaysAgo: number;
  fault: string;
  /** The statuses after `received`, one a day until yesterday. */
  statuses: ClaimStep[];
}

const CLAIM_SCENARIOS: ClaimScenario[] = [
  {productName: 'Galaxy A15', soldDaysAgo: 14, fault: 'চার্জ হচ্ছে না', statuses: []},
  {
    productName: 'Redmi 13C',
    soldDaysAgo: 400,
    fault: 'Battery drains in a few hours',
    statuses: ['diagnosing'],
  },
  {
    productName: 'IdeaPad Slim 3',
    soldDaysAgo: 90,
    fault: 'Several keys do not respond',
    statuses: ['diagnosing', 'sent_to_vendor'],
  },
  {
    productName: 'Vivo Y28',
    soldDaysAgo: 28,
    fault: 'No sound from the earpiece',
    statuses: ['diagnosing', 'repaired', 'returned_to_customer'],
  },
  {
    productName: 'Archer C6 router',
    soldDaysAgo: 21,
    fault: 'Restarts every few minutes',
    statuses: ['diagnosing', 'sent_to_vendor', 'replaced', 'returned_to_customer'],
  },
];

const TRADE_IN_SCENARIOS = [
  {
    productName: 'Redmi Note 13',
    daysAgo: 9,
    sellerName: 'Karim Uddin',
    sellerNid: '5500000001',
    sellerPhone: '01800000201',
    grade: 'B',
    priceMinor: 11_000_00,
    payoutMethod: 'cash',
    resalePriceMinor: 14_500_00,
  },
  {
    productName: 'iPhone 15',
    daysAgo: 2,
    sellerName: 'সাবরিনা ইসলাম',
    sellerNid: '19950000000000002',
    sellerPhone: '01700000202',
    grade: 'A',
    priceMinor: 62_000_00,
    payoutMethod: 'walletA',
    resalePriceMinor: 72_000_00,
  },
] as const;

function planClaim(
  context: PlanContext,
  {productName, soldDaysAgo, fault, statuses}: ClaimScenario,
): PlannedOperation[] {
  const {businessId, random} = context;
  const product = getProduct(context, productName);
  const sale = planSingleItemSale(context, productName, soldDaysAgo);
  const {id: saleId, branchId, lines} = sale.payload;
  const [{stockUnitId}] = lines;
  if (stockUnitId === null) {
    throw new Error(`productName ${productName} of a claim is not serialized`);
  }
  const id = random.generateId();
  const photoIds = product.category === 'phone' ? [random.generateId()] : [];
  const receivedAt = getShopTime(context, statuses.length + 1, 11);
  const operations = [
    sale,
    planAtMirpur('service_desk', receivedAt, {
      operationType: 'rma.create',
      payload: {id, stockUnitId, saleId, branchId, fault, photoIds},
    }),
  ];
  for (const [statusIndex, status] of statuses.entries()) {
    const changedAt = getShopTime(context, statuses.length - statusIndex, 14);
    let replacementUnitId = null;
    if (status === 'replaced') {
      const serial = generateSerial(random, product);
      replacementUnitId = deriveStockUnitId(businessId, serial);
      operations.push(planUnitReceipt(product, branchId, [serial], changedAt));
    }
    operations.push(
      planAtMirpur('service_desk', changedAt, {
        operationType: 'rma.transition',
        payload: {id, status, replacementUnitId},
      }),
    );
  }
  return operations;
}

export function planClaims(context: PlanContext): PlannedOperation[] {
  return CLAIM_SCENARIOS.flatMap(scenario => planClaim(context, scenario));
}

export function planTradeIns(context: PlanContext): PlannedOperation[] {
  const {branchesByDevice, random} = context;
  return TRADE_IN_SCENARIOS.map(({productName, daysAgo, ...fields}) => {
    const product = getProduct(context, productName);
    const payload = buildTradeInPayload({
      ...fields,
      id: random.generateId(),
      branchId: branchesByDevice.mirpurCounter.id,
      productId: product.id,
      serial: generateSerial(random, product),
      photoIds: [random.generateId(), random.generateId()],
      nidPhotoId: random.generateId(),
    });
    const createdAt = getShopTime(context, daysAgo, 17);
    return planAtMirpur('buyer', createdAt, {operationType: 'tradeIn.create', payload});
  });
}
