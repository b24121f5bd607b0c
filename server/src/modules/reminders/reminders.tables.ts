import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import { events } from '../calendar/calendar.tables.ts';
import { vetVisits } from '../medical/medical.tables.ts';
import type { Channel } from '../messages/messages.tables.ts';

/** The due time is derived from the event or visit, so a reminder follows its entry when that moves or is cancelled. */
export const reminders = sqliteTable(
  'reminders',
  {
    ...tenantColumns(),
    eventId: text(),
    vetVisitId: text(),
    remindMinutes: integer().notNull(),
    channels: text({ mode: 'json' }).$type<Channel[]>().notNull(),
    recipientIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    sentAt: text(),
    /** The entry's `startsAt` at the time of `sentAt`. */
    sentForStartsAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.eventId, events),
    tenantForeignKey(table, table.vetVisitId, vetVisits),
    uniqueIndex('reminders_event').on(table.eventId),
    uniqueIndex('reminders_vet_visit').on(table.vetVisitId),
    index('reminders_lead_time').on(table.orgId, table.remindMinutes),
    check('reminders_one_entry', sql`(event_id is null) <> (vet_visit_id is null)`),
  ],
);

export const doseReminderCursors = sqliteTable('dose_reminder_cursors', {
  orgId: orgIdColumn().primaryKey(),
  /** Every dose due before this instant has had its reminder. */
  remindedUntil: text().notNull(),
});

export type Reminder = typeof reminders.$inferSelect;
