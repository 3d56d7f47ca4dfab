import {addCalendarDays, getMonthRange, POISHA_PER_TAKA} from '@torit/domain';
import type {DailyTotals} from './salesTotals';

const MINOR_PER_UNIT = {
  taka: POISHA_PER_TAKA,
  thousand: 1_000 * POISHA_PER_TAKA,
  lakh: 100_000 * POISHA_PER_TAKA,
};

type ChartUnit = keyof typeof MINOR_PER_UNIT;

interface SalesChart {
  /** The unit of `gross`, chosen to keep the axis labels short. */
  unit: ChartUnit;
  bars: {dayOfMonth: number; gross: number}[];
}

function selectUnit(maxGrossMinor: number): ChartUnit {
  if (maxGrossMinor >= MINOR_PER_UNIT.lakh) {
    return 'lakh';
  }
  return maxGrossMinor >= MINOR_PER_UNIT.thousand ? 'thousand' : 'taka';
}

/** Returns one bar for each date of `month`, those without sales included. */
export function buildSalesChart(month: string, days: DailyTotals[]): SalesChart {
  const grossByDate = new Map(days.map(day => [day.date, day.grossMinor]));
  const unit = selectUnit(Math.max(...grossByDate.values()));
  const {firstDate, lastDate} = getMonthRange(month);
  const bars: SalesChart['bars'] = [];
  for (let date = firstDate; date <= lastDate; date = addCalendarDays(date, 1)) {
    bars.push({
      dayOfMonth: bars.length + 1,
      gross: (grossByDate.get(date) ?? 0) / MINOR_PER_UNIT[unit],
    });
  }
  return {unit, bars};
}
