import {planDailySales} from './dailySales';
import {planDeliveries} from './deliveries';
import {planDueSales} from './dueSales';
import {planEmiSales} from './emiSales';
import type {PlanContext, PlannedOperation} from './plan';
import {planReturns, planSerialConflict, planVoids} from './saleCorrections';
import {planClaims, planTradeIns} from './serviceRecords';
import {planShopSetup} from './shopSetup';

/** Returns the shop's whole history in chronological order. */
export function planOperations(context: PlanContext): PlannedOperation[] {
  const operations = [
    ...planShopSetup(context),
    ...planDailySales(context),
    ...planEmiSales(context),
    ...planVoids(context),
    ...planReturns(context),
    ...planSerialConflict(context),
    ...planClaims(context),
    ...planTradeIns(context),
    ...planDueSales(context),
  ];
  const sales = operations.filter(operation => operation.operationType === 'sale.create');
  return [...operations, ...planDeliveries(context, sales)].sort(
    (left, right) => left.createdAt.getTime() - right.createdAt.getTime(),
  );
}
