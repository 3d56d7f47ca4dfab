// The simulated staff's own record of the money that they took and paid out. It uses no ledger row
// and none of the app's date code.
import {
  isTenderMethod,
  parseOperation,
  type LedgerMethod,
  type Operation,
  type Payment,
  type PaymentType,
} from '@torit/domain';
import type {SignedInDevice} from '../devices';
import type {SimulationContext} from './context';

const DHAKA_OFFSET_MS = 6 * 60 * 60_000;

const INFLOW_TYPES: PaymentType[] = ['sale', 'collection', 'cash_in'];

/** Signed sums in poisha, by method, direction, branch and date. */
export type MoneyRecord = Map<string, number>;

type MoneyMovement = Pick<Payment, 'method' | 'branchId' | 'paymentDate' | 'amountMinor'>;

function formatDhakaDate(time: Date): string {
  return new Date(time.getTime() + DHAKA_OFFSET_MS).toISOString().slice(0, 10);
}

/** Ignores a method that moves no money. */
function addMovement(
  record: MoneyRecord,
  {method, branchId, paymentDate, amountMinor}: MoneyMovement,
  isInflow = amountMinor > 0,
): void {
  if (isTenderMethod(method)) {
    const key = `${method} ${isInflow ? 'into' : 'out of'} branch ${branchId} on ${paymentDate}`;
    record.set(key, (record.get(key) ?? 0) + amountMinor);
  }
}

/** Records money that `device` has just received or, if `amountMinor` is negative, paid out. */
export function recordMoney(
  {moneyRecord, device}: {moneyRecord: MoneyRecord; device: SignedInDevice},
  method: LedgerMethod,
  amountMinor: number,
  branchId = device.session.branchId,
): void {
  const paymentDate = formatDhakaDate(device.clock.getCurrentTime());
  addMovement(moneyRecord, {method, branchId, paymentDate, amountMinor});
}

/** Applies the corrections and reversals of collections. No correction follows a reversal. */
function applyCollectionChanges(
  record: MoneyRecord,
  results: SimulationContext['serverResults'],
): void {
  const collections = new Map<string, MoneyMovement & {isReversed?: boolean}>();
  for (const result of results) {
    const {operationType, payload} = parseOperation(result);
    const paymentDate = formatDhakaDate(new Date(result.createdAt));
    const collection = 'id' in payload ? collections.get(payload.id) : undefined;
    if (operationType === 'collection.create') {
      collections.set(payload.id, {...payload, method: payload.tender.method, paymentDate});
    } else if (operationType === 'collection.correct' && collection && !collection.isReversed) {
      addMovement(record, {...collection, amountMinor: -collection.amountMinor}, true);
      collection.method = payload.tender.method;
      addMovement(record, collection);
    } else if (operationType === 'collection.reverse' && collection) {
      collection.isReversed = true;
      addMovement(record, {...collection, paymentDate, amountMinor: -collection.amountMinor});
    }
  }
}

type Payout = Pick<Payment, 'referenceId' | 'paymentIndex' | 'branchId' | 'method' | 'amountMinor'>;

/** Returns what an operation paid out, as positive amounts. */
function listPayouts({operationType, payload}: Operation): Payout[] {
  switch (operationType) {
    case 'sale.return':
      return payload.refunds.map((refund, paymentIndex) => ({
        ...payload,
        ...refund,
        referenceId: payload.id,
        paymentIndex,
      }));
    case 'sale.void':
      return payload.payments.map((payment, paymentIndex) => ({
        ...payload,
        ...payment,
        referenceId: payload.saleId,
        paymentIndex,
      }));
    case 'tradeIn.create': {
      const {id, branchId, payoutMethod, priceMinor} = payload;
      return [
        {referenceId: id, paymentIndex: 0, branchId, method: payoutMethod, amountMinor: priceMinor},
      ];
    }
    case 'credit.payOut':
      return [{...payload, referenceId: payload.creditId, paymentIndex: 1}];
    case 'sale.create':
      return (payload.creditPayouts ?? []).map(payout => ({
        ...payload,
        ...payout,
        referenceId: payout.creditId,
        paymentIndex: 1,
      }));
    default:
      return [];
  }
}

function applyPayoutCorrections(
  record: MoneyRecord,
  results: SimulationContext['serverResults'],
): void {
  const corrections = results
    .map(parseOperation)
    .flatMap(({payload}) => ('payout' in payload ? payload : []));
  for (const result of results) {
    const paymentDate = formatDhakaDate(new Date(result.createdAt));
    for (const payout of listPayouts(parseOperation(result))) {
      const correction = corrections.findLast(
        ({payout: {referenceId, paymentIndex, createdAt}}) =>
          referenceId === payout.referenceId &&
          paymentIndex === payout.paymentIndex &&
          createdAt === result.createdAt,
      );
      if (correction) {
        const {method} = correction.tender;
        addMovement(record, {...payout, paymentDate}, false);
        addMovement(record, {...payout, paymentDate, method, amountMinor: -payout.amountMinor});
      }
    }
  }
}

/** Returns `moneyRecord` with each corrected payment under the method that synced last. */
function applyCorrections({moneyRecord, serverResults}: SimulationContext): MoneyRecord {
  const record = new Map(moneyRecord);
  const committedResults = serverResults.filter(result => result.status !== 'rejected');
  const results = [
    ...new Map(committedResults.map(result => [result.operationId, result])).values(),
  ];
  const corrections = results
    .map(parseOperation)
    .filter(operation => operation.operationType === 'sale.correctPayment')
    .flatMap(({payload}) => ('payout' in payload ? [] : payload));
  for (const result of results) {
    const {operationType, payload} = parseOperation(result);
    if (operationType !== 'sale.create') {
      continue;
    }
    const paymentDate = formatDhakaDate(new Date(result.createdAt));
    for (const [index, payment] of payload.payments.entries()) {
      const correction = corrections.findLast(
        ({saleId, paymentIndex}) => saleId === payload.id && paymentIndex === index,
      );
      if (correction) {
        const movement = {...payment, branchId: payload.branchId, paymentDate};
        addMovement(record, {...movement, amountMinor: -payment.amountMinor}, true);
        addMovement(record, {...movement, method: correction.tender.method});
      }
    }
  }
  applyCollectionChanges(record, results);
  applyPayoutCorrections(record, results);
  return record;
}

/** Yields one message for each sum in which the server's ledger differs from the staff's record. */
export function* checkLedger(payments: Payment[], context: SimulationContext): Generator<string> {
  const moneyRecord = applyCorrections(context);
  const ledgerSums: MoneyRecord = new Map();
  for (const payment of payments) {
    addMovement(ledgerSums, payment, INFLOW_TYPES.includes(payment.paymentType));
  }
  for (const key of new Set([...ledgerSums.keys(), ...moneyRecord.keys()])) {
    const [ledgerMinor, recordedMinor] = [ledgerSums.get(key) ?? 0, moneyRecord.get(key) ?? 0];
    if (ledgerMinor !== recordedMinor) {
      yield `${key} is ${ledgerMinor} in the ledger, but the devices moved ${recordedMinor}`;
    }
  }
}
