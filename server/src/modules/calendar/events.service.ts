import { and, eq } from 'drizzle-orm';
import type { OrgContext, RequestContext } from '../../context.ts';
import {
  assertNotStale,
  deleteRecord,
  getNextUpdatedAt,
  getRecord,
  insertRecord,
  updateRecord,
} from '../../db/records.ts';
import { ValidationError } from '../../http/errors.ts';
import { countDaysBetween } from '../../lib/dates.ts';
import { getReminder, saveReminder } from '../reminders/reminders.service.ts';
import {
  MAX_EVENT_DAYS,
  type CreateEventInput,
  type EventDetail,
  type UpdateEventInput,
} from './calendar.schemas.ts';
import { events } from './calendar.tables.ts';

function assertValidPeriod(startsAt: string, endsAt: string): void {
  if (endsAt < startsAt) throw new ValidationError({ endsAt: 'The end cannot be before the start' });
  if (countDaysBetween(startsAt, endsAt) > MAX_EVENT_DAYS) {
    throw new ValidationError({ endsAt: `An event can last at most ${MAX_EVENT_DAYS} days` });
  }
}

export function getEvent(context: OrgContext, id: string): EventDetail {
  return { ...getRecord(context, events, id), ...getReminder(context, events, id) };
}

export function createEvent(
  context: RequestContext,
  { remindMinutes, channels, recipientIds, ...fields }: CreateEventInput,
): EventDetail {
  assertValidPeriod(fields.startsAt, fields.endsAt);
  const { id } = insertRecord(context, events, fields);
  saveReminder(context, events, id, { remindMinutes, channels, recipientIds });
  return getEvent(context, id);
}

export function updateEvent(
  context: RequestContext,
  id: string,
  { updatedAt, remindMinutes, channels, recipientIds, ...changes }: UpdateEventInput,
): EventDetail {
  const previous = getRecord(context, events, id);
  assertNotStale(previous, updatedAt);
  assertValidPeriod(changes.startsAt ?? previous.startsAt, changes.endsAt ?? previous.endsAt);
  const event = updateRecord(context, events, id, changes);
  const hasReminderChanged = saveReminder(context, events, id, { remindMinutes, channels, recipientIds });
  if (hasReminderChanged) {
    // The event's `updatedAt` is also the version of its reminder.
    context.db
      .update(events)
      .set({ updatedAt: getNextUpdatedAt(context, event) })
      .where(and(eq(events.id, id), eq(events.orgId, context.orgId)))
      .run();
  }
  return getEvent(context, id);
}

export function deleteEvent(context: RequestContext, id: string): void {
  saveReminder(context, events, id, { remindMinutes: null });
  deleteRecord(context, events, id);
}
