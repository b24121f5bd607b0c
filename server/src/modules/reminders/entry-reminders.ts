import { and, eq, exists, or, sql } from 'drizzle-orm';
import type { Dependencies, OrgContext, RequestContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { addMinutes, getNow } from '../../lib/dates.ts';
import { formatDateTime } from '../../lib/format.ts';
import type { CalendarEntry } from '../calendar/calendar.schemas.ts';
import { events } from '../calendar/calendar.tables.ts';
import {
  mergeEntryRows,
  selectEventRows,
  selectVetVisitRows,
  toCalendarEntry,
} from '../calendar/entry-queries.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import { organisations } from '../organisations/organisations.tables.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { belongsToEntry, ENTRY_TABLES, isReminderDueBy, type EntryTable } from './reminder-conditions.ts';
import { sendReminder, type ReminderMessage } from './reminder-delivery.ts';
import type { UpcomingReminder } from './reminders.schemas.ts';
import { reminders } from './reminders.tables.ts';

const getDueOrganisationsQuery = definePreparedQuery((db) => {
  const now = sql.placeholder('now');
  const hasDueReminder = (entry: EntryTable) =>
    exists(
      db
        .select({ id: reminders.id })
        .from(entry)
        .innerJoin(reminders, belongsToEntry(entry))
        .where(isReminderDueBy(entry, organisations.id, now, now)),
    );
  return db
    .select()
    .from(organisations)
    .where(or(...ENTRY_TABLES.map(hasDueReminder)))
    .prepare();
});

export function listOrganisationsWithDueReminders(dependencies: Dependencies) {
  return getDueOrganisationsQuery(dependencies.db).all({ now: getNow(dependencies) });
}

const getDueEntryQueries = definePreparedQuery((db) => {
  const isDue = (entry: EntryTable) =>
    isReminderDueBy(entry, sql.placeholder('orgId'), sql.placeholder('now'), sql.placeholder('dueBy'));
  return {
    eventQuery: selectEventRows({ db }).where(isDue(events)).prepare(),
    vetVisitQuery: selectVetVisitRows({ db }).where(isDue(vetVisits)).prepare(),
  };
});

function listRemindersDueBy(context: OrgContext, dueBy: string) {
  const parameters = { orgId: context.orgId, now: getNow(context), dueBy };
  const { eventQuery, vetVisitQuery } = getDueEntryQueries(context.db);
  return mergeEntryRows(eventQuery.all(parameters), vetVisitQuery.all(parameters)).flatMap((row) =>
    row.reminder ? { row, reminder: row.reminder } : [],
  );
}

function getEmailAction({ link }: CalendarEntry) {
  if (link.type === 'event') return { actionLabel: 'Open the event', actionPath: `/events/${link.id}` };
  if (link.type === 'vet_visit')
    return { actionLabel: 'Open the visit', actionPath: `/vet-visits/${link.id}` };
  return { actionLabel: 'Open the calendar', actionPath: '/calendar' };
}

function createEntryMessage(context: OrgContext, entry: CalendarEntry): ReminderMessage {
  const title = entry.animal ? `${entry.animal.displayName}: ${entry.title}` : entry.title;
  const startTime = formatDateTime(context.organisation, entry.startsAt);
  return {
    notification: {
      kind: 'event_reminder',
      title: entry.animal ? 'Vet visit reminder' : 'Event reminder',
      body: [title, startTime, entry.location].filter(Boolean).join(', '),
      link: entry.link,
      readPermission: entry.link.type === 'vet_visit' ? 'medical:read' : 'calendar:read',
    },
    email: {
      subject: `Reminder: ${title}`,
      paragraphs: [`${title} is on ${startTime}.`, ...(entry.location ? [`Where: ${entry.location}`] : [])],
      ...getEmailAction(entry),
    },
  };
}

/** Must run in a transaction, so that a reminder is marked as sent exactly when its messages are queued. */
export function sendDueEntryReminders(context: OrgContext): void {
  const now = getNow(context);
  const activeUsers = listActiveUsers(context);
  for (const { row, reminder } of listRemindersDueBy(context, now)) {
    for (const user of activeUsers.filter(({ id }) => reminder.recipientIds.includes(id))) {
      sendReminder(context, user, reminder.channels, createEntryMessage(context, toCalendarEntry(row, user)));
    }
    context.db
      .update(reminders)
      .set({ sentAt: now, sentForStartsAt: row.startsAt })
      .where(and(eq(reminders.id, reminder.id), eq(reminders.orgId, context.orgId)))
      .run();
  }
}

export function listUpcomingEntryReminders(context: RequestContext, dueBy: string): UpcomingReminder[] {
  return listRemindersDueBy(context, dueBy)
    .filter(({ reminder }) => reminder.recipientIds.includes(context.userId))
    .map(({ row, reminder }) => ({
      ...createEntryMessage(context, toCalendarEntry(row, context.user)).notification,
      id: reminder.id,
      dueAt: addMinutes(row.startsAt, -reminder.remindMinutes),
    }));
}
