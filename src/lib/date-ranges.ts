import { addDays } from './dates';
import { formatDate } from './format';

/** Both dates are YYYY-MM-DD and inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

/** Returns the whole month of `date`, which is YYYY-MM or YYYY-MM-DD. */
export function getMonthRange(date: string): DateRange {
  return { startDate: getMonthStart(date), endDate: addDays(getMonthStart(date, 1), -1) };
}

const RANGE_FACTORIES = {
  thisMonth: (today) => ({ startDate: getMonthStart(today), endDate: today }),
  sixMonths: (today) => ({ startDate: getMonthStart(today, -5), endDate: today }),
  twelveMonths: (today) => ({ startDate: getMonthStart(today, -11), endDate: today }),
  lastMonth: (today) => getMonthRange(getMonthStart(today, -1)),
  thisYear: (today) => ({ startDate: `${today.slice(0, 4)}-01-01`, endDate: today }),
  lastYear(today) {
    const year = Number(today.slice(0, 4)) - 1;
    return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  },
} satisfies Record<string, (today: string) => DateRange>;

export type DateRangePreset = keyof typeof RANGE_FACTORIES;

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  return RANGE_FACTORIES[preset](today);
}

export function isSameRange(first: Partial<DateRange>, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

/** "Aug 1 – Dec 31, 2026", with both years when they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(endDate);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, isSameYear ? 'short' : 'medium')} – ${formatDate(endDate)}`;
}
