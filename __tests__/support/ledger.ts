import type {TenderMethod} from '@torit/domain';
import type {SignedInDevice} from '../../dev/devices';
import {sumMoneyFlow} from '../../src/reports/ledgerTotals';
import {sumLedger} from '../../src/services/ledger.service';

/** Returns a day's money by one method, by default the cash of the device's branch. */
export async function getMoneyFlow(
  {session}: SignedInDevice,
  {method = 'cash' as TenderMethod, date = '2027-01-07', branchId = session.branchId} = {},
) {
  const totals = await sumLedger(session.database.orm, {branchId, firstDate: date, lastDate: date});
  return sumMoneyFlow(totals, {method});
}
