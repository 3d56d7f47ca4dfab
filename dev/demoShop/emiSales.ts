import {
  addCalendarMonths,
  buildEmiSchedule,
  deriveEmiPlanId,
  getDhakaDate,
  getDhakaDayStart,
  type Tender,
} from '@torit/domain';
import {addHours} from 'date-fns/addHours';
import {
  getShopTime,
  planAtMirpur,
  type PlanContext,
  type PlannedOperation,
  type PlannedSale,
} from './plan';
import {generateCode, getProduct} from './products';
import {buildLine, planSale} from './sales';
import {EMI_TENURES} from './shopSetup';

/** The instalment after the `paidCount` paid ones falls due `overdueDayCount` days ago. */
const EMI_SCENARIOS = [
  {
    productName: 'IdeaPad Slim 3',
    months: 12,
    downMinor: 20_000_00,
    paidCount: 3,
    overdueDayCount: 9,
  },
  {productName: 'Galaxy A55', months: 6, downMinor: 13_500_00, paidCount: 1, overdueDayCount: 0},
  {productName: 'Redmi Note 13', months: 6, downMinor: 5_000_00, paidCount: 1, overdueDayCount: 40},
  {productName: 'iPhone 15', months: 9, downMinor: 40_000_00, paidCount: 2, overdueDayCount: -4},
  {productName: 'Galaxy A15', months: 3, downMinor: 7_000_00, paidCount: 3, overdueDayCount: 0},
  {productName: 'Vivobook 15', months: 6, downMinor: 14_500_00, paidCount: 0, overdueDayCount: -25},
] as const;

/** Returns 16:00 in Dhaka, `monthCount` calendar months after the date of `timestamp`. */
function addShopMonths(timestamp: Date, monthCount: number): Date {
  return addHours(getDhakaDayStart(addCalendarMonths(getDhakaDate(timestamp), monthCount)), 16);
}

export function planCollection(
  {random}: PlanContext,
  sale: PlannedSale,
  createdAt: Date,
  amountMinor: number,
): PlannedOperation {
  const tender = random.pickItem<Tender>([
    {method: 'cash', trxId: null},
    {method: 'walletA', trxId: generateCode(random)},
  ]);
  return planAtMirpur('cashier', createdAt, {
    operationType: 'collection.create',
    payload: {
      id: random.generateId(),
      emiPlanIds: [deriveEmiPlanId(sale.payload.id)],
      branchId: sale.payload.branchId,
      tender,
      amountMinor,
    },
  });
}

export function planEmiSales(context: PlanContext): PlannedOperation[] {
  return EMI_SCENARIOS.flatMap((scenario, scenarioIndex) => {
    const {productName, months, downMinor, paidCount, overdueDayCount} = scenario;
    const product = getProduct(context, productName);
    const createdAt = addShopMonths(getShopTime(context, overdueDayCount, 0), -(paidCount + 1));
    const sale = planSale(context, 'mirpurCounter', createdAt, {
      lines: [buildLine(context, product)],
      customer: context.customers[scenarioIndex],
      emiTenure: EMI_TENURES[months],
      payments: [
        {method: 'cash', trxId: null, amountMinor: downMinor},
        {method: 'emi', trxId: null, amountMinor: product.priceMinor - downMinor},
      ],
    });
    const schedule = buildEmiSchedule({
      ...EMI_TENURES[months],
      totalMinor: product.priceMinor,
      downMinor,
      saleDate: getDhakaDate(createdAt),
    });
    const collections = schedule
      .slice(0, paidCount)
      .map(({amountMinor}, instalmentIndex) =>
        planCollection(context, sale, addShopMonths(createdAt, instalmentIndex + 1), amountMinor),
      );
    return [sale, ...collections];
  });
}
