import {addCalendarMonths} from '../dates/calendarDates';
import {calculatePercentage} from '../money/arithmetic';
import {POISHA_PER_TAKA} from '../money/moneyText';

export interface EmiTerms {
  totalMinor: number;
  downMinor: number;
  markupPct: number;
  months: number;
  saleDate: string;
}

export interface ScheduledInstalment {
  dueDate: string;
  amountMinor: number;
}

/**
 * Returns monthly instalments floored to whole taka, with the remainder on the last one. Less than
 * one taka per month gives fewer instalments, so that none is 0.
 */
export function buildEmiSchedule({
  totalMinor,
  downMinor,
  markupPct,
  months,
  saleDate,
}: EmiTerms): ScheduledInstalment[] {
  if (!Number.isInteger(months) || months < 1) {
    throw new RangeError(`months ${months} is not a positive integer`);
  }
  if (downMinor < 0 || downMinor > totalMinor) {
    throw new RangeError(`downMinor ${downMinor} is not between 0 and totalMinor ${totalMinor}`);
  }
  const principalMinor = totalMinor - downMinor;
  const financedMinor = principalMinor + calculatePercentage(principalMinor, markupPct);
  if (financedMinor === 0) {
    return [];
  }
  const financedTaka = Math.floor(financedMinor / POISHA_PER_TAKA);
  const instalmentCount = Math.min(months, Math.max(1, financedTaka));
  const regularMinor = Math.floor(financedTaka / instalmentCount) * POISHA_PER_TAKA;
  const lastMinor = financedMinor - regularMinor * (instalmentCount - 1);
  return Array.from({length: instalmentCount}, (_, index) => ({
    dueDate: addCalendarMonths(saleDate, index + 1),
    amountMinor: index === instalmentCount - 1 ? lastMinor : regularMinor,
  }));
}
