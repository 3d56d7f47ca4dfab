import type {Instalment} from '../entities/emi';
import type {Payment} from '../entities/payments';
import {sumBy} from '../money/arithmetic';
import {excludeCorrectedPayments, sumPaymentsByMethod} from './payments';

export interface InstalmentBalance extends Instalment {
  /** 0 if the instalment is paid, and less than `amountMinor` if it is part paid. */
  remainingMinor: number;
}

/** Returns the sum of the collections that no row reverses. */
export function sumCollections(saleLedger: readonly Payment[]): number {
  const reversedIds = new Set(saleLedger.map(payment => payment.reversedPaymentId));
  return sumBy(excludeCorrectedPayments(saleLedger), ({id, paymentType, amountMinor}) =>
    paymentType === 'collection' && !reversedIds.has(id) ? amountMinor : 0,
  );
}

/** Returns the amount by which returns have reduced a due. */
export function sumDueReductions(saleLedger: readonly Payment[]): number {
  const refunds = saleLedger.filter(payment => payment.paymentType === 'refund');
  return Math.abs(sumPaymentsByMethod(refunds, 'due'));
}

/** Returns how much of a plan is no longer owed. An overpayment makes this exceed the plan. */
export function sumSettledAmount(saleLedger: readonly Payment[]): number {
  return sumCollections(saleLedger) + sumDueReductions(saleLedger);
}

/** Applies a sale's ledger to its `instalments`, which are in due order. */
export function calculateInstalmentBalances(
  instalments: readonly Instalment[],
  saleLedger: readonly Payment[],
): InstalmentBalance[] {
  let unappliedMinor = sumSettledAmount(saleLedger);
  return instalments.map(instalment => {
    const settledMinor = Math.min(instalment.amountMinor, unappliedMinor);
    unappliedMinor -= settledMinor;
    return {...instalment, remainingMinor: instalment.amountMinor - settledMinor};
  });
}
