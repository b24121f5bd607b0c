import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { recordLinkSchema } from '../../http/record-link.ts';
import {
  dateSchema,
  freeText,
  instantSchema,
  notesSchema,
  recordFields,
  requiredText,
  versionFields,
} from '../../http/schemas.ts';
import { countDaysBetween } from '../../lib/dates.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { reminderInputSchema, reminderSchema } from '../reminders/reminders.schemas.ts';
import { EVENT_STATUSES } from './calendar.tables.ts';

/** Bounds how far before a date range the query for overlapping events must look. */
export const MAX_EVENT_DAYS = 92;
const MAX_RANGE_DAYS = 92;

export const createEventSchema = reminderInputSchema.extend({
  title: requiredText(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  location: freeText().optional(),
  notes: notesSchema.optional(),
});

export const updateEventSchema = createEventSchema
  .extend({ status: z.enum(EVENT_STATUSES) })
  .partial()
  .extend(versionFields);

export const eventSchema = z
  .object({
    ...recordFields,
    ...reminderSchema.shape,
    title: z.string(),
    startsAt: z.string(),
    endsAt: z.string(),
    location: z.string(),
    notes: z.string(),
    status: z.enum(EVENT_STATUSES),
  })
  .meta({ id: 'CalendarEvent' });

export const calendarEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['event', 'vet_visit']),
    title: z.string(),
    startsAt: z.string(),
    /** Null for a vet visit. */
    endsAt: z.string().nullable(),
    location: z.string(),
    animal: animalReferenceSchema.nullable(),
    isCancelled: z.boolean(),
    hasReminder: z.boolean(),
    link: recordLinkSchema,
  })
  .meta({ id: 'CalendarEntry' });

export const calendarDaySchema = z
  .object({
    date: z.string(),
    eventCount: z.int(),
    /** Of the date's earliest events only. */
    eventTitles: z.array(z.string()),
    vetVisitCount: z.int(),
  })
  .meta({ id: 'CalendarDay' });

export const calendarRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(
    ({ startDate, endDate }) => endDate >= startDate && countDaysBetween(startDate, endDate) < MAX_RANGE_DAYS,
    { path: ['endDate'], error: `Choose a range of 1 to ${MAX_RANGE_DAYS} days` },
  );

export const listCalendarEntriesQuerySchema = calendarRangeSchema.safeExtend(pageQuerySchema.shape);

export type CreateEventInput = z.output<typeof createEventSchema>;
export type UpdateEventInput = z.output<typeof updateEventSchema>;
export type EventDetail = z.output<typeof eventSchema>;
export type CalendarEntry = z.output<typeof calendarEntrySchema>;
export type CalendarDay = z.output<typeof calendarDaySchema>;
export type CalendarRange = z.output<typeof calendarRangeSchema>;
export type ListCalendarEntriesQuery = z.output<typeof listCalendarEntriesQuerySchema>;
