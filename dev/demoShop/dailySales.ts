import {
  calculateSaleTotals,
  getDhakaDayStart,
  getDhakaMonth,
  getMonthRange,
  sumPaymentsByMethod,
  type SaleLineInput,
  type SalePaymentInput,
  type TenderMethod,
} from '@torit/domain';
import {min} from 'date-fns/min';
import {subMinutes} from 'date-fns/subMinutes';
import type {RandomGenerator} from '../fixtures';
import {getShopTime, type DeviceName, type PlanContext, type PlannedSale} from './plan';
import {generateCode} from './products';
import {buildLine, planSale} from './sales';

export const SALES_DAY_COUNT = 35;

const OPENING_HOUR = 10;
const CLOSING_HOUR = 21;
const LARGE_SALE_MINOR = 10_000_00;
const DISCOUNT_STEP_MINOR = 10_00;
const BANKNOTE_MINOR = 100_00;

/** Repeated entries are picked more often. */
const METHOD_CHOICES: TenderMethod[] = [
  'cash',
  'walletA',
  'cash',
  'walletB',
  'cash',
  'walletA',
  'card',
];
const COUNT_CHOICES = [1, 1, 1, 2, 2, 3];

function generateLines(context: PlanContext): SaleLineInput[] {
  const {products, random} = context;
  const productChoices = products.flatMap(({product, salesWeight}) =>
    Array.from({length: salesWeight}, () => product),
  );
  const pickedProducts = Array.from({length: random.pickItem(COUNT_CHOICES)}, () =>
    random.pickItem(productChoices),
  );
  return [...new Set(pickedProducts)].map(product => ({
    ...buildLine(context, product),
    qty: product.serialized ? 1 : random.pickItem(COUNT_CHOICES),
  }));
}

function generatePayments(
  random: RandomGenerator,
  method: TenderMethod,
  totalMinor: number,
): SalePaymentInput[] {
  if (method === 'cash') {
    return [{method, trxId: null, amountMinor: totalMinor}];
  }
  const trxId = generateCode(random);
  if (totalMinor > LARGE_SALE_MINOR && random.generateBoolean(0.5)) {
    return [
      {method: 'cash', trxId: null, amountMinor: LARGE_SALE_MINOR},
      {method, trxId, amountMinor: totalMinor - LARGE_SALE_MINOR},
    ];
  }
  return [{method, trxId, amountMinor: totalMinor}];
}

function planRandomSale(
  context: PlanContext,
  deviceName: DeviceName,
  createdAt: Date,
  method: TenderMethod,
): PlannedSale {
  const {customers, random} = context;
  const lines = generateLines(context);
  const {subtotalMinor} = calculateSaleTotals(lines, 0);
  const discountFraction = random.pickItem([0, 0, 0, 0.02, 0.04]);
  const discountMinor =
    Math.floor((subtotalMinor * discountFraction) / DISCOUNT_STEP_MINOR) * DISCOUNT_STEP_MINOR;
  const payments = generatePayments(random, method, subtotalMinor - discountMinor);
  const cashMinor = sumPaymentsByMethod(payments, 'cash');
  const hasCustomer = subtotalMinor > LARGE_SALE_MINOR || random.generateBoolean(0.1);
  return planSale(context, deviceName, createdAt, {
    lines,
    discountMinor,
    payments,
    cashTenderedMinor:
      cashMinor > 0 ? Math.ceil(cashMinor / BANKNOTE_MINOR) * BANKNOTE_MINOR : null,
    customer: hasCustomer ? random.pickItem(customers) : null,
  });
}

/** Before opening time, today's sales fall between midnight and `currentTime`. */
function generateSaleTime(context: PlanContext, daysAgo: number): Date {
  const endTime = min([getShopTime(context, daysAgo, CLOSING_HOUR), context.currentTime]);
  const openingTime = getShopTime(context, daysAgo, OPENING_HOUR);
  const startTime = openingTime < endTime ? openingTime : getShopTime(context, daysAgo, 0);
  return new Date(context.random.generateInteger(startTime.getTime(), endTime.getTime()));
}

function planSalesOfDay(
  context: PlanContext,
  deviceName: DeviceName,
  daysAgo: number,
  saleCount: number,
): PlannedSale[] {
  // Methods rotate, so that a day with seven sales has all of them.
  return Array.from({length: saleCount}, (_, saleIndex) => {
    const method = METHOD_CHOICES[(daysAgo + saleIndex) % METHOD_CHOICES.length];
    return planRandomSale(context, deviceName, generateSaleTime(context, daysAgo), method);
  });
}

/** The last minute of the previous Dhaka month and the first of this one share a UTC date. */
function planMonthBoundarySales(context: PlanContext): PlannedSale[] {
  const monthStart = getDhakaDayStart(getMonthRange(getDhakaMonth(context.currentTime)).firstDate);
  return [subMinutes(monthStart, 1), monthStart].map(createdAt =>
    planRandomSale(context, 'mirpurCounter', createdAt, 'walletA'),
  );
}

export function planDailySales(context: PlanContext): PlannedSale[] {
  const {random} = context;
  const sales = planMonthBoundarySales(context);
  for (let daysAgo = 0; daysAgo < SALES_DAY_COUNT; daysAgo += 1) {
    sales.push(
      ...planSalesOfDay(context, 'mirpurCounter', daysAgo, random.generateInteger(7, 10)),
      ...planSalesOfDay(context, 'uttaraCounter', daysAgo, random.generateInteger(2, 4)),
    );
  }
  return sales;
}
