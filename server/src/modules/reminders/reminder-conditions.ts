import { and, eq, gte, lte, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { events } from '../calendar/calendar.tables.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import { reminders } from './reminders.tables.ts';

// Conditions for a query that joins `reminders` to the table of its entry.

export const ENTRY_TABLES = [events, vetVisits];
export type EntryTable = (typeof ENTRY_TABLES)[number];

/** After downtime, a reminder is still sent for an entry that started this long ago. */
const CATCH_UP_MINUTES = 7 * 24 * 60;

export function shiftInstant(instant: string | SQLWrapper, minuteCount: number | SQL): SQL<string> {
  return sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${instant}, (${minuteCount}) || ' minutes')`;
}

export function belongsToEntry(entry: EntryTable): SQL {
  return eq(entry === events ? reminders.eventId : reminders.vetVisitId, entry.id);
}

export function selectDueAt(entry: EntryTable): SQL<string> {
  return shiftInstant(entry.startsAt, sql`-${reminders.remindMinutes}`);
}

/** False again once the entry moves, or the due time moves to after the last delivery. */
export function isReminderSent(entry: EntryTable): SQL {
  return sql`(${reminders.sentForStartsAt} is ${entry.startsAt} and ${reminders.sentAt} >= ${selectDueAt(entry)})`;
}

/** An entry that was already past when it was saved gets no reminder; one minute of clock skew is tolerated. */
export function isReminderScheduled(entry: EntryTable): SQL {
  const savedAt = sql`max(${entry.updatedAt}, ${reminders.updatedAt})`;
  // The unary plus disables the status index, which has no bounds on `startsAt`.
  return sql`(+${entry.status} = 'planned' and not ${isReminderSent(entry)} and ${entry.startsAt} >= ${shiftInstant(savedAt, -1)})`;
}

/**
 * Returns the latest start of an entry whose reminder can be due at or before `dueBy`.
 * The due time is derived, so this bound on `startsAt` is what keeps a query within a short index range.
 */
export function selectLatestStart(orgId: SQLWrapper, dueBy: Placeholder): SQL<string> {
  return shiftInstant(
    dueBy,
    sql`select coalesce(max(longest.remind_minutes), 0) from ${reminders} longest where longest.org_id = ${orgId}`,
  );
}

/** Matches the organisation's scheduled reminders that are due at or before `dueBy`. */
export function isReminderDueBy(
  entry: EntryTable,
  orgId: SQLWrapper,
  now: Placeholder,
  dueBy: Placeholder,
): SQL | undefined {
  return and(
    eq(entry.orgId, orgId),
    gte(entry.startsAt, shiftInstant(now, -CATCH_UP_MINUTES)),
    lte(entry.startsAt, selectLatestStart(orgId, dueBy)),
    lte(selectDueAt(entry), dueBy),
    isReminderScheduled(entry),
  );
}

export function hasRecipient(userId: Placeholder): SQL {
  return sql`exists (select 1 from json_each(${reminders.recipientIds}) where value = ${userId})`;
}
