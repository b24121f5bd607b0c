import { getCalendars } from 'expo-localization';
import { getMonthStart } from '@/lib/date-ranges';
import { addDays } from '@/lib/dates';

/** The device's first day of the week; 0 is Sunday. */
export const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? 1) - 1;

const GRID_DAY_COUNT = 42;

function getWeekStart(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() - FIRST_WEEKDAY + 7) % 7));
}

export function listWeekDates(date: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(getWeekStart(date), index));
}

/** Returns the six whole weeks that contain the month of `date`. */
export function getGridRange(date: string): { startDate: string; endDate: string } {
  const startDate = getWeekStart(getMonthStart(date));
  return { startDate, endDate: addDays(startDate, GRID_DAY_COUNT - 1) };
}

/** Returns an HH:mm time. */
export function toClockTime(hour: number, minutes = '00'): string {
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
