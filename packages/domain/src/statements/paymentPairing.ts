import type {StatementRow} from '../api/statements';

/** How far apart a payment and its row can be dated when they fall in different months. */
export const MAX_SETTLEMENT_DAY_COUNT = 7;
const DAY_MS = 24 * 60 * 60_000;

/** A payment or a statement row in the form that both share. */
export interface Transaction extends StatementRow {
  /** Days since 1970-01-01. */
  dayNumber: number;
}

export function createTransaction(
  trxId: string | null,
  amountMinor: number,
  date: string,
): Transaction {
  return {trxId: trxId ?? '', amountMinor, date, dayNumber: Date.parse(date) / DAY_MS};
}

type Pair = [payment: Transaction, row: Transaction];

/** No transaction is in two pairs. */
export type PairingRule = (payments: Transaction[], rows: Transaction[]) => Pair[];

function groupTransactions<Item extends Transaction>(
  transactions: Item[],
  getKey: (transaction: Transaction) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const transaction of transactions) {
    const key = getKey(transaction);
    const group = groups.get(key);
    if (group) {
      group.push(transaction);
    } else {
      groups.set(key, [transaction]);
    }
  }
  return groups;
}

/** A stable bucket sort, which compares only the distinct dates. */
export function sortByDate<Item extends Transaction>(transactions: Item[]): Item[] {
  return [...groupTransactions(transactions, transaction => transaction.date)]
    .sort(([leftDate], [rightDate]) => (leftDate < rightDate ? -1 : 1))
    .flatMap(([, group]) => group);
}

function isInSettlementPeriod(payment: Transaction, row: Transaction): boolean {
  return (
    Math.abs(row.dayNumber - payment.dayNumber) <= MAX_SETTLEMENT_DAY_COUNT ||
    row.date.slice(0, 7) === payment.date.slice(0, 7)
  );
}

/** Pairs transactions that have an ID and the same key, oldest first. Both lists are in date order. */
export function createIdRule(getKey: (transaction: Transaction) => string): PairingRule {
  return (payments, rows) => {
    const rowStacks = groupTransactions(rows.filter(row => row.trxId !== '').reverse(), getKey);
    const pairs: Pair[] = [];
    for (const payment of payments) {
      const rowStack = rowStacks.get(getKey(payment)) ?? [];
      let row = rowStack.pop();
      // A row that is too old for this payment is too old for every later one.
      while (row && row.date < payment.date && !isInSettlementPeriod(payment, row)) {
        row = rowStack.pop();
      }
      if (row && isInSettlementPeriod(payment, row)) {
        pairs.push([payment, row]);
      } else if (row) {
        rowStack.push(row);
      }
    }
    return pairs;
  };
}

/** Returns a lookup of the only transaction with a given one's amount at any of `dayOffsets`. */
function createUniqueLookup(
  transactions: Transaction[],
  dayOffsets: number[],
): (transaction: Transaction) => Transaction | null {
  const groups = groupTransactions(
    transactions,
    ({amountMinor, dayNumber}) => `${amountMinor} ${dayNumber}`,
  );
  return ({amountMinor, dayNumber}) => {
    const candidateGroups = dayOffsets
      .map(dayOffset => groups.get(`${amountMinor} ${dayNumber + dayOffset}`))
      .filter(group => group !== undefined);
    return candidateGroups.length === 1 && candidateGroups[0].length === 1
      ? candidateGroups[0][0]
      : null;
  };
}

/**
 * Pairs a payment with a row of its amount, dated any of `dayOffsets` later, if each is the other's
 * only candidate and at least one of them has no reference.
 */
export function createAmountRule(dayOffsets: number[]): PairingRule {
  return (payments, rows) => {
    const findRow = createUniqueLookup(rows, dayOffsets);
    const findPayment = createUniqueLookup(
      payments,
      dayOffsets.map(dayOffset => -dayOffset),
    );
    return payments.flatMap<Pair>(payment => {
      const row = findRow(payment);
      const isPair =
        row && findPayment(row) === payment && (payment.trxId === '' || row.trxId === '');
      return isPair ? [[payment, row]] : [];
    });
  };
}
