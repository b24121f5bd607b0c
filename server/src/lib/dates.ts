import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Dependencies, OrgContext } from '../context.ts';
import { toTimestamp, toWallTime } from './wall-clock.ts';

// An "instant" is an ISO 8601 string in UTC. A "date" is YYYY-MM-DD in the organisation's timezone.

export function getNow({ clock }: Pick<Dependencies, 'clock'>): string {
  return clock.now().toISOString();
}

export function getToday(context: OrgContext): string {
  return toLocalDate(getNow(context), context.organisation.timezone);
}

export function getStartOfTomorrow(context: OrgContext): string {
  return toInstant(addDays(getToday(context), 1), '00:00', context.organisation.timezone);
}

function toLocalDateTime(instant: string, timezone: string): string {
  return new Date(toWallTime(Date.parse(instant), timezone)).toISOString();
}

export function toLocalDate(instant: string, timezone: string): string {
  return toLocalDateTime(instant, timezone).slice(0, 10);
}

/** Returns the HH:mm clock time of `instant` in `timezone`. */
export function toLocalTime(instant: string, timezone: string): string {
  return toLocalDateTime(instant, timezone).slice(11, 16);
}

/** Returns the instant at which clocks in `timezone` show `date` and `time` (HH:mm). */
export function toInstant(date: string, time: string, timezone: string): string {
  return new Date(toTimestamp(Date.parse(`${date}T${time}Z`), timezone)).toISOString();
}

/** Converts an inclusive date range to the half-open instant range [startsAt, endsAt). */
export function toInstantRange(startDate: string, endDate: string, timezone: string) {
  return {
    startsAt: toInstant(startDate, '00:00', timezone),
    endsAt: toInstant(addDays(endDate, 1), '00:00', timezone),
  };
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * millisecondsInMinute).toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
