import {addCalendarMonths} from '../dates/calendarDates';
import type {Instalment} from '../entities/emi';
import {calculatePercentage} from '../money/arithmetic';
import {POISHA_PER_TAKA} from '../money/moneyText';

export interface EmiTerms {
  totalMinor: number;
  downMinor: number;
  markupPct: number;
  months: number;
  saleDate: string;
}

export type ScheduledInstalment = Pick<Instalment, 'dueDate' | 'amountMinor'>;

/** Returns monthly instalments floored to whole taka, with the remainder on the last one. */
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
  const regularMinor = Math.floor(financedMinor / (months * POISHA_PER_TAKA)) * POISHA_PER_TAKA;
  const lastMinor = financedMinor - regularMinor * (months - 1);
  return Array.from({length: months}, (_, index) => ({
    dueDate: addCalendarMonths(saleDate, index + 1),
    amountMinor: index === months - 1 ? lastMinor : regularMinor,
  }));
}
