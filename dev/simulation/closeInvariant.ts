import {sumBy, type Payment} from '@torit/domain';
import {listCloseResults} from '../../src/services/dayClose.service';
import type {SignedInDevice} from '../devices';
import type {Tables} from './tables';

/**
 * Returns a message for each branch whose closes, as `device` reports them, do not count each cash
 * row and each difference exactly once: the opening cash and all of them give what was left last.
 */
export async function checkCloses(
  {branches, payments}: Tables,
  device: SignedInDevice,
): Promise<string[]> {
  const paymentsById = new Map<string | null, Payment>(payments.map(row => [row.id, row]));
  // The reversal in a correction counts at the time of the corrected row.
  const getMovedAt = ({paymentType, reversedPaymentId, createdAt}: Payment): string => {
    const reversedPayment = paymentsById.get(reversedPaymentId);
    return reversedPayment?.paymentType === paymentType ? reversedPayment.createdAt : createdAt;
  };
  const violations = [];
  for (const {id: branchId} of branches) {
    const filter = {branchId, firstDate: '2000-01-01', lastDate: '2099-12-31'};
    const allResults = await listCloseResults(device.session.database.orm, filter);
    const results = allResults.filter(result => !result.isReplaced);
    const [lastResult, firstResult] = [results.at(0), results.at(-1)];
    if (!lastResult || !firstResult) {
      continue;
    }
    const cashRows = payments.filter(
      payment =>
        payment.branchId === branchId &&
        payment.method === 'cash' &&
        payment.paymentDate >= firstResult.close.closeDate &&
        getMovedAt(payment) <= lastResult.close.createdAt,
    );
    const balanceMinor =
      firstResult.close.openingMinor +
      sumBy(cashRows, payment => payment.amountMinor) +
      sumBy(results, result => result.differenceMinor) -
      sumBy(results, ({close}) => close.countedMinor - close.retainedMinor);
    const {retainedMinor} = lastResult.close;
    if (balanceMinor !== retainedMinor) {
      violations.push(
        `branch ${branchId} has retainedMinor ${retainedMinor}, but its closes sum to ${balanceMinor}`,
      );
    }
  }
  return violations;
}
