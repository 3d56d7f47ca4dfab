import {createIntegerSchema, createNumberInputSchema, getDhakaDayStart} from '@torit/domain';
import {addMinutes} from 'date-fns/addMinutes';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {isExists} from 'date-fns/isExists';
import {z} from 'zod';

/** Catches a mistyped year. A phone that was offline for longer needs its own clock corrected. */
export const MAX_OFFLINE_DAYS = 180;

export const DAY_PERIODS = ['am', 'pm'] as const;

function createIntegerInputSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  return createNumberInputSchema(createIntegerSchema(minimum, maximum));
}

/** Reads a date and a 12-hour time in Dhaka. */
export const timeFormSchema = z
  .object({
    day: createIntegerInputSchema(1, 31),
    month: createIntegerInputSchema(1, 12),
    year: createIntegerInputSchema(1000, 9999),
    hour: createIntegerInputSchema(1, 12),
    minute: createIntegerInputSchema(0, 59),
    period: z.enum(DAY_PERIODS),
  })
  .refine(({year, month, day}) => isExists(year, month - 1, day), {path: ['day']})
  .transform(({year, month, day, hour, minute, period}) => {
    const date = [year, month, day].map(value => String(value).padStart(2, '0')).join('-');
    const hourOfDay = (hour % 12) + (period === 'pm' ? 12 : 0);
    return addMinutes(getDhakaDayStart(date), hourOfDay * 60 + minute);
  });

/** The form has no seconds, so the minute that contains `lastServerTimeMs` is valid. */
export function findTimeRangeError(
  time: Date,
  lastServerTimeMs: number,
): 'tooEarly' | 'tooLate' | null {
  const elapsedMs = time.getTime() - lastServerTimeMs;
  if (elapsedMs <= -millisecondsInMinute) {
    return 'tooEarly';
  }
  return elapsedMs > MAX_OFFLINE_DAYS * millisecondsInDay ? 'tooLate' : null;
}
