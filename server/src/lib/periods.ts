import { addDays, countDaysBetween } from './dates.ts';

/** Both dates are inclusive. */
export interface Period {
  startDate: string;
  endDate: string;
}

function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function getMonthPeriod(month: string): Period {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Returns every YYYY-MM month that has a day in `period`. */
export function listMonths({ startDate, endDate }: Period): string[] {
  const months = [];
  for (let month = startDate.slice(0, 7); month < endDate; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Returns the period that ends the day before `period`: as many months if it is whole months, otherwise as many days. */
export function getPreviousPeriod(period: Period): Period {
  const { startDate, endDate } = period;
  const isWholeMonths = startDate.endsWith('-01') && addDays(endDate, 1).endsWith('-01');
  return {
    startDate: isWholeMonths
      ? `${addMonths(startDate.slice(0, 7), -listMonths(period).length)}-01`
      : addDays(startDate, -countDaysBetween(startDate, endDate) - 1),
    endDate: addDays(startDate, -1),
  };
}
