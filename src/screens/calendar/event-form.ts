import { z } from 'zod';
import { reminderValueSchema, toReminderValue } from '@/components/shared/reminders/reminder-form';
import type { Formatters } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { requiredTextSchema, textSchema } from '@/lib/form-schemas';
import type { CalendarEvent } from '@/services/api';
import { toClockTime } from './calendar-dates';

const DEFAULT_START_HOUR = 10;
const LATEST_DEFAULT_START_HOUR = 22;

export const eventFormSchema = z
  .object({
    title: requiredTextSchema,
    date: requiredTextSchema,
    startTime: requiredTextSchema,
    endTime: requiredTextSchema,
    /** Empty when the event ends on `date`. */
    endDate: textSchema,
    location: textSchema,
    notes: textSchema,
    reminder: reminderValueSchema,
  })
  .superRefine(({ date, startTime, endDate, endTime }, context) => {
    if (endTime && `${endDate || date}T${endTime}` < `${date}T${startTime}`) {
      const field = endDate && endDate < date ? 'endDate' : 'endTime';
      const message = t(field === 'endDate' ? 'calendar.endBeforeStart' : 'calendar.endTimeBeforeStart');
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

type EventFormValues = z.input<typeof eventFormSchema>;

/** A new event lasts an hour, and starts at the next full hour when `date` is today. */
export function createEventFormValues(format: Formatters, userId: string, date: string): EventFormValues {
  const nextHour = Math.min(parseInt(format.getCurrentTime(), 10) + 1, LATEST_DEFAULT_START_HOUR);
  const startHour = date === format.getToday() ? nextHour : DEFAULT_START_HOUR;
  return {
    title: '',
    date,
    startTime: toClockTime(startHour),
    endTime: toClockTime(startHour + 1),
    endDate: '',
    location: '',
    notes: '',
    reminder: toReminderValue(userId),
  };
}

export function toEventFormValues(format: Formatters, userId: string, event: CalendarEvent): EventFormValues {
  const start = format.toLocalDateTime(event.startsAt);
  const end = format.toLocalDateTime(event.endsAt);
  return {
    title: event.title,
    date: start.date,
    startTime: start.time,
    endTime: end.time,
    endDate: end.date === start.date ? '' : end.date,
    location: event.location,
    notes: event.notes,
    reminder: toReminderValue(userId, event),
  };
}

/** Returns the time one hour after `startTime`, or the last minute of the day if that is earlier. */
export function getDefaultEndTime(startTime: string): string {
  const endHour = parseInt(startTime, 10) + 1;
  return endHour > 23 ? '23:59' : toClockTime(endHour, startTime.slice(3));
}

export function toEventPeriod(
  format: Formatters,
  { date, startTime, endDate, endTime }: z.output<typeof eventFormSchema>,
) {
  return { startsAt: format.toInstant(date, startTime), endsAt: format.toInstant(endDate || date, endTime) };
}
