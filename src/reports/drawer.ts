import {
  getDhakaDate,
  getDhakaDayStart,
  PAYMENT_TYPES,
  type DayClose,
  type PaymentType,
} from '@torit/domain';
import {sumMoneyFlow, type LedgerTotal} from './ledgerTotals';

/** The time that one count of a branch's drawer covers, which can be part of a day or many days. */
export interface DrawerPeriod {
  branchId: string;
  /** Exclusive. */
  startedAt: string;
  /** Inclusive. */
  endedAt: string;
}

/** What moved in a period. */
export interface DrawerActivity {
  /** Null for a branch's first period, whose opening cash the user enters. */
  previousClose: DayClose | null;
  period: DrawerPeriod;
  ledgerTotals: LedgerTotal[];
  /** Includes voided sales. */
  saleCount: number;
}

/** A close against the rows that the device has now, some of which can have arrived after it. */
export interface CloseResult extends DrawerActivity {
  close: DayClose;
  openingMinor: number;
  expectedMinor: number;
  /** Negative if the drawer was short. */
  differenceMinor: number;
  /**
   * The difference if the cash of a concurrent close was still in the drawer at this count. Null
   * unless the count leaves that in doubt.
   */
  unwithdrawnDifferenceMinor: number | null;
  lateSaleCount: number;
  /** Whether a later close counted the same period, so that this one has no effect. */
  isReplaced: boolean;
}

/** A branch's first period starts with the Dhaka date of `time`. */
export function getPeriodStart(previousClose: DayClose | null, time: Date | string): string {
  return (
    previousClose?.createdAt ??
    new Date(getDhakaDayStart(getDhakaDate(time)).getTime() - 1).toISOString()
  );
}

export function calculateExpectedCash(
  openingMinor: number,
  {ledgerTotals}: DrawerActivity,
): number {
  return openingMinor + sumMoneyFlow(ledgerTotals, {method: 'cash'}).netMinor;
}

export function calculateWithdrawnCash({countedMinor, retainedMinor}: DayClose): number {
  return countedMinor - retainedMinor;
}

/** Returns the cash from sales, and that of each other type that moved any. */
export function listCashByType({
  ledgerTotals,
}: DrawerActivity): {paymentType: PaymentType; amountMinor: number}[] {
  return PAYMENT_TYPES.map(paymentType => ({
    paymentType,
    amountMinor: sumMoneyFlow(ledgerTotals, {method: 'cash', paymentType}).netMinor,
  })).filter(({paymentType, amountMinor}) => paymentType === 'sale' || amountMinor !== 0);
}

export function buildCloseResult(close: DayClose, activity: DrawerActivity): CloseResult {
  const openingMinor = activity.previousClose?.retainedMinor ?? close.openingMinor;
  const expectedMinor = calculateExpectedCash(openingMinor, activity);
  return {
    ...activity,
    close,
    openingMinor,
    expectedMinor,
    differenceMinor: close.countedMinor - expectedMinor,
    unwithdrawnDifferenceMinor: null,
    lateSaleCount: Math.max(activity.saleCount - close.saleCount, 0),
    isReplaced: false,
  };
}
