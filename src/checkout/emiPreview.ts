import {buildEmiSchedule, sumBy, type EmiTerms, type ScheduledInstalment} from '@torit/domain';

interface EmiPreview {
  schedule: ScheduledInstalment[];
  /** The sum of the instalments, `markupMinor` included. */
  financedMinor: number;
  markupMinor: number;
}

export function buildEmiPreview(terms: EmiTerms): EmiPreview {
  const schedule = buildEmiSchedule(terms);
  const financedMinor = sumBy(schedule, instalment => instalment.amountMinor);
  const principalMinor = terms.totalMinor - terms.downMinor;
  return {schedule, financedMinor, markupMinor: financedMinor - principalMinor};
}
