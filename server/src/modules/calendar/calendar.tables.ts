import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';

export const EVENT_STATUSES = ['planned', 'cancelled'] as const;

export const events = sqliteTable(
  'events',
  {
    ...tenantColumns(),
    title: text().notNull(),
    startsAt: text().notNull(),
    endsAt: text().notNull(),
    location: text().notNull().default(''),
    notes: text().notNull().default(''),
    status: text({ enum: EVENT_STATUSES }).notNull().default('planned'),
  },
  (table) => [
    tenantPrimaryKey(table),
    index('events_start').on(table.orgId, table.startsAt, table.id, table.endsAt, table.status, table.title),
  ],
);

export type CalendarEvent = typeof events.$inferSelect;
