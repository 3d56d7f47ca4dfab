// The simulated staff's own record of the money that they took and paid out. It uses no ledger row
// and none of the app's date code.
import {isTenderMethod, type Payment, type TenderMethod} from '@torit/domain';
import type {SignedInDevice} from '../devices';

const DHAKA_OFFSET_MS = 6 * 60 * 60_000;

/** Signed sums in poisha, by method, direction, branch and date. */
export type MoneyRecord = Map<string, number>;

type MoneyMovement = Pick<Payment, 'method' | 'branchId' | 'paymentDate' | 'amountMinor'>;

function addMovement(
  record: MoneyRecord,
  {method, branchId, paymentDate, amountMinor}: MoneyMovement,
): void {
  const key = `${method} ${amountMinor < 0 ? 'out of' : 'into'} branch ${branchId} on ${paymentDate}`;
  record.set(key, (record.get(key) ?? 0) + amountMinor);
}

/** Records money that `device` has just received or, if `amountMinor` is negative, paid out. */
export function recordMoney(
  {moneyRecord, device}: {moneyRecord: MoneyRecord; device: SignedInDevice},
  method: TenderMethod,
  amountMinor: number,
  branchId = device.session.branchId,
): void {
  const dhakaTime = new Date(device.clock.getCurrentTime().getTime() + DHAKA_OFFSET_MS);
  const paymentDate = dhakaTime.toISOString().slice(0, 10);
  addMovement(moneyRecord, {method, branchId, paymentDate, amountMinor});
}

/** Yields one message for each sum in which the server's ledger differs from `moneyRecord`. */
export function* checkLedger(payments: Payment[], moneyRecord: MoneyRecord): Generator<string> {
  const ledgerSums: MoneyRecord = new Map();
  for (const payment of payments.filter(({method}) => isTenderMethod(method))) {
    addMovement(ledgerSums, payment);
  }
  for (const key of new Set([...ledgerSums.keys(), ...moneyRecord.keys()])) {
    const [ledgerMinor, recordedMinor] = [ledgerSums.get(key) ?? 0, moneyRecord.get(key) ?? 0];
    if (ledgerMinor !== recordedMinor) {
      yield `${key} is ${ledgerMinor} in the ledger, but the devices moved ${recordedMinor}`;
    }
  }
}
