import {addCalendarDays, getDhakaDate} from '@torit/domain';
import {buildDuePayments} from '../fixtures';
import {planCollection} from './emiSales';
import {getShopTime, type PlanContext, type PlannedOperation} from './plan';
import {getProduct} from './products';
import {buildLine, planSale} from './sales';

/** `termDayCount` counts from the sale, and `collectedMinor` is paid two days after it. */
const DUE_SCENARIOS = [
  {
    customerIndex: 7,
    productName: 'Redmi 13C',
    daysAgo: 12,
    dueMinor: 4_500_00,
    termDayCount: 7,
    collectedMinor: 2_000_00,
  },
  {
    customerIndex: 6,
    productName: 'Redmi Pad SE',
    daysAgo: 20,
    dueMinor: 6_000_00,
    termDayCount: null,
    collectedMinor: 1_500_00,
  },
  {
    customerIndex: 6,
    productName: 'Archer C6 router',
    daysAgo: 3,
    dueMinor: 1_200_00,
    termDayCount: 10,
    collectedMinor: 0,
  },
];

export function planDueSales(context: PlanContext): PlannedOperation[] {
  return DUE_SCENARIOS.flatMap(scenario => {
    const {daysAgo, termDayCount, collectedMinor} = scenario;
    const product = getProduct(context, scenario.productName);
    const createdAt = getShopTime(context, daysAgo, 17);
    const dueDate =
      termDayCount === null ? null : addCalendarDays(getDhakaDate(createdAt), termDayCount);
    const sale = planSale(context, 'mirpurCounter', createdAt, {
      lines: [buildLine(context, product)],
      customer: context.customers[scenario.customerIndex],
      payments: buildDuePayments(product.priceMinor, scenario.dueMinor, dueDate),
    });
    return collectedMinor === 0
      ? [sale]
      : [
          sale,
          planCollection(context, sale, getShopTime(context, daysAgo - 2, 18), collectedMinor),
        ];
  });
}
