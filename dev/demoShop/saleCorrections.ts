import {deriveChildId, deriveSaleLineId, sumTenderPayments, type TenderAmount} from '@torit/domain';
import {addMinutes} from 'date-fns/addMinutes';
import {buildReturnPayload} from '../fixtures';
import {DEMO_LOGINS} from './logins';
import {
  getShopTime,
  planAtMirpur,
  type PlanContext,
  type PlannedOperation,
  type PlannedSale,
} from './plan';
import {planSale, planSingleItemSale} from './sales';

const VOID_SCENARIOS = [
  {productName: 'Oppo A38', daysAgo: 2, reason: 'Wrong model selected'},
  {productName: 'Pen drive', daysAgo: 19, reason: 'Entered twice by mistake'},
];

const RETURN_SCENARIOS = [
  {productName: 'Galaxy Fit3', daysAgo: 3, isFaulty: true, reason: 'Screen does not turn on'},
  {productName: 'Galaxy A55 case', daysAgo: 11, isFaulty: false, reason: 'Does not fit the phone'},
  {productName: 'Redmi 13C', daysAgo: 24, isFaulty: false, reason: 'Unopened gift'},
];

function buildCashRefund({payload}: PlannedSale): TenderAmount {
  return {method: 'cash', amountMinor: sumTenderPayments(payload.payments)};
}

export function planVoids(context: PlanContext): PlannedOperation[] {
  return VOID_SCENARIOS.flatMap(({productName, daysAgo, reason}) => {
    const sale = planSingleItemSale(context, productName, daysAgo);
    const {id: saleId, branchId, lines} = sale.payload;
    const payload = {
      saleId,
      branchId,
      reason,
      payments: [{...buildCashRefund(sale), id: deriveChildId(saleId, 'payment/0')}],
      heldUnitIds: lines.flatMap(line => line.stockUnitId ?? []),
    };
    const voidedAt = addMinutes(sale.createdAt, 5);
    return [sale, planAtMirpur('owner', voidedAt, {operationType: 'sale.void', payload})];
  });
}

export function planReturns(context: PlanContext): PlannedOperation[] {
  return RETURN_SCENARIOS.flatMap(({productName, daysAgo, isFaulty, reason}) => {
    const sale = planSingleItemSale(context, productName, daysAgo + 2);
    const {id: saleId, branchId, seller} = sale.payload;
    const payload = buildReturnPayload({
      id: context.random.generateId(),
      saleId,
      branchId,
      seller: {...seller, staffName: DEMO_LOGINS.owner.name},
      reason,
      refunds: [buildCashRefund(sale)],
      lines: [{saleLineId: deriveSaleLineId(saleId, 0), qty: 1, isFaulty}],
    });
    const returnedAt = getShopTime(context, daysAgo, 15);
    return [sale, planAtMirpur('owner', returnedAt, {operationType: 'sale.return', payload})];
  });
}

/** The owner's phone sells the unit that the counter sold, and syncs after it. */
export function planSerialConflict(context: PlanContext): PlannedOperation[] {
  const sale = planSingleItemSale(context, 'Redmi Note 13', 1);
  const {lines} = sale.payload;
  return [sale, planSale(context, 'ownerPhone', addMinutes(sale.createdAt, 40), {lines})];
}
