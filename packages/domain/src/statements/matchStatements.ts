import type {PaymentProvider} from '../api/administration';
import type {StatementRow} from '../api/statements';
import {addCalendarDays, getMonthRange, type DateRange} from '../dates/calendarDates';
import type {Payment} from '../entities/payments';
import {
  createAmountRule,
  createIdRule,
  createTransaction,
  MAX_SETTLEMENT_DAY_COUNT,
  sortByDate,
  type PairingRule,
  type Transaction,
} from './paymentPairing';

export const MATCH_GROUPS = [
  'matched',
  'amountDiffers',
  'onlyRecorded',
  'onlyInStatement',
] as const;
export type MatchGroup = (typeof MATCH_GROUPS)[number];

export interface MatchablePayment extends Pick<
  Payment,
  'id' | 'reversedPaymentId' | 'trxId' | 'amountMinor' | 'paymentDate'
> {
  /** Whether a row of any date reverses this one. */
  isReversed: boolean;
}

export type MatchEntry<RecordedPayment> =
  {payment: RecordedPayment; row: StatementRow | null} | {payment: null; row: StatementRow};

/** Each group is in date order. */
export type MatchResult<RecordedPayment> = Record<MatchGroup, MatchEntry<RecordedPayment>[]>;

interface MatchInput<RecordedPayment> {
  provider: PaymentProvider;
  /** `yyyy-MM` */
  month: string;
  /** The provider's ledger rows in `getMatchingRange(month)`. */
  payments: RecordedPayment[];
  /** The rows of each statement. Statements can overlap. */
  statements: StatementRow[][];
}

/** A spreadsheet removes them from a numeric ID when it saves a file again. */
function removeLeadingZeros(trxId: string): string {
  return /^0\d+$/.test(trxId) ? trxId.replace(/^0+(?=\d)/, '') : trxId;
}

/** Strictest first, because a card reference can repeat. A refund never pairs with a payment. */
const ID_RULES = [
  createIdRule(({trxId, amountMinor, date}) => `${trxId} ${amountMinor} ${date}`),
  createIdRule(({trxId, amountMinor}) => `${removeLeadingZeros(trxId)} ${amountMinor}`),
  createIdRule(({trxId, amountMinor}) => `${removeLeadingZeros(trxId)} ${Math.sign(amountMinor)}`),
];
const AMOUNT_RULES = [createAmountRule([0]), createAmountRule([0, 1, 2, 3])];
const CARD_RULES = [...ID_RULES, ...AMOUNT_RULES];

function restrictToPayouts(findPairs: PairingRule): PairingRule {
  return (payments, rows) =>
    findPairs(
      payments.filter(payment => payment.amountMinor < 0),
      rows,
    );
}

/** A payout has no transaction ID unless a correction added one. */
const WALLET_RULES = [...ID_RULES, ...AMOUNT_RULES.map(restrictToPayouts)];

/** Returns `month` with margins for its transactions' counterparts and for their other candidates. */
export function getMatchingRange(month: string): DateRange {
  const {firstDate, lastDate} = getMonthRange(month);
  const marginDayCount = 2 * MAX_SETTLEMENT_DAY_COUNT;
  return {
    firstDate: addCalendarDays(firstDate, -marginDayCount),
    lastDate: addCalendarDays(lastDate, marginDayCount),
  };
}

/** Keeps each row in `range` as many times as the statement that repeats it most. */
function mergeStatements(
  statements: StatementRow[][],
  provider: PaymentProvider,
  {firstDate, lastDate}: DateRange,
): Transaction[] {
  const mergedRows: Transaction[] = [];
  const mergedCounts = new Map<string, number>();
  for (const rows of statements) {
    const counts = new Map<string, number>();
    for (const {trxId, amountMinor, date} of rows.filter(
      row => row.date >= firstDate && row.date <= lastDate,
    )) {
      // A wallet's ID identifies the transaction even if two statements date it differently.
      const dateKey = provider === 'card' || trxId === '' ? date : '';
      const key = `${removeLeadingZeros(trxId)} ${amountMinor} ${dateKey}`;
      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      if (count > (mergedCounts.get(key) ?? 0)) {
        mergedCounts.set(key, count);
        mergedRows.push(createTransaction(trxId, amountMinor, date));
      }
    }
  }
  return mergedRows;
}

/** Applies each rule to the transactions that the earlier rules left unpaired. */
function applyRules(
  rules: PairingRule[],
  payments: Transaction[],
  rows: Transaction[],
): {rowsByPayment: Map<Transaction, Transaction>; unpairedRows: Transaction[]} {
  const rowsByPayment = new Map<Transaction, Transaction>();
  const unpairedRows = new Set(rows);
  let unpairedPayments = payments;
  for (const findPairs of rules) {
    for (const [payment, row] of findPairs(unpairedPayments, [...unpairedRows])) {
      rowsByPayment.set(payment, row);
      unpairedRows.delete(row);
    }
    unpairedPayments = unpairedPayments.filter(payment => !rowsByPayment.has(payment));
  }
  return {rowsByPayment, unpairedRows: [...unpairedRows]};
}

function isInReversal({isReversed, reversedPaymentId}: MatchablePayment): boolean {
  return isReversed || reversedPaymentId !== null;
}

function selectGroup(payment: MatchablePayment, row: StatementRow | null): MatchGroup {
  if (row === null) {
    return 'onlyRecorded';
  }
  return row.amountMinor === payment.amountMinor ? 'matched' : 'amountDiffers';
}

/** Matches in linear time. A pair belongs to its payment's month, and an unpaired row to its own. */
export function matchStatements<RecordedPayment extends MatchablePayment>({
  provider,
  month,
  payments,
  statements,
}: MatchInput<RecordedPayment>): MatchResult<RecordedPayment> {
  const paymentTransactions = sortByDate(
    payments.map(payment => ({
      ...createTransaction(payment.trxId, payment.amountMinor, payment.paymentDate),
      payment,
    })),
  );
  const rules = provider === 'card' ? CARD_RULES : WALLET_RULES;
  // Reversed payments come last, so that a sale that was voided and entered again gets its row.
  const firstPass = applyRules(
    rules,
    paymentTransactions.filter(({payment}) => !isInReversal(payment)),
    sortByDate(mergeStatements(statements, provider, getMatchingRange(month))),
  );
  const reversalTransactions = paymentTransactions.filter(({payment}) => isInReversal(payment));
  const {rowsByPayment, unpairedRows} = applyRules(
    rules,
    reversalTransactions,
    firstPass.unpairedRows,
  );
  // A reversed payment that is in no statement moved no money, and neither did its reversal.
  const cancelledIds = new Set(
    reversalTransactions
      .filter(transaction => transaction.payment.isReversed && !rowsByPayment.has(transaction))
      .map(({payment}) => payment.id),
  );

  const isInMonth = ({date}: Transaction): boolean => date.startsWith(month);
  const result: MatchResult<RecordedPayment> = {
    matched: [],
    amountDiffers: [],
    onlyRecorded: [],
    onlyInStatement: unpairedRows.filter(isInMonth).map(row => ({payment: null, row})),
  };
  for (const transaction of paymentTransactions.filter(isInMonth)) {
    const {payment} = transaction;
    const row = firstPass.rowsByPayment.get(transaction) ?? rowsByPayment.get(transaction) ?? null;
    if (row !== null || !cancelledIds.has(payment.reversedPaymentId ?? payment.id)) {
      result[selectGroup(payment, row)].push({payment, row});
    }
  }
  return result;
}
