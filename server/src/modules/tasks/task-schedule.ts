import type { OrgContext } from '../../context.ts';
import { addDays, countDaysBetween, toInstant, toLocalDate, toLocalTime } from '../../lib/dates.ts';
import type { Task } from './tasks.tables.ts';

/** The local time of a task that is due on a date and at no particular time. */
export const END_OF_DAY_TIME = '23:59';

const RECURRENCE_INTERVAL_DAYS = { daily: 1, weekly: 7 };

export function toEndOfDay(context: OrgContext, date: string): string {
  return toInstant(date, END_OF_DAY_TIME, context.organisation.timezone);
}

/** Returns the first occurrence that follows both `task.dueAt` and `now`, at the series' local time. */
export function getNextOccurrence(
  task: Pick<Task, 'dueAt' | 'recurrenceTime'>,
  recurrence: NonNullable<Task['recurrence']>,
  { now, timezone }: { now: string; timezone: string },
): { dueAt: string; recurrenceTime: string } {
  const intervalDays = RECURRENCE_INTERVAL_DAYS[recurrence];
  const recurrenceTime = task.recurrenceTime ?? toLocalTime(task.dueAt, timezone);
  const dueDate = toLocalDate(task.dueAt, timezone);
  const getDueAt = (intervalCount: number) =>
    toInstant(addDays(dueDate, intervalCount * intervalDays), recurrenceTime, timezone);

  const elapsedDays = countDaysBetween(dueDate, toLocalDate(now, timezone));
  const intervalCount = Math.max(1, Math.ceil(elapsedDays / intervalDays));
  const dueAt = getDueAt(intervalCount);
  return { dueAt: dueAt > now ? dueAt : getDueAt(intervalCount + 1), recurrenceTime };
}
