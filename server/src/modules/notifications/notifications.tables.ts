import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantForeignKey, tenantPrimaryKey } from '../../db/columns.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { PERMISSIONS } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';

export const NOTIFICATION_KINDS = [
  'task_assigned',
  'task_overdue',
  'hold_ended',
  'vaccination_due',
  'medication_due',
  'event_reminder',
  'lost_report_match',
  'call_assigned',
  'low_stock',
  'feed_failed',
  'delivery_failed',
] as const;

export const notifications = sqliteTable(
  'notifications',
  {
    ...tenantColumns(),
    userId: text().notNull(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text({ mode: 'json' }).$type<RecordLink>(),
    /** Hides the notification from a user whose role no longer has this permission. */
    readPermission: text({ enum: PERMISSIONS }).notNull(),
    /** An unread notification with the same key is replaced by a newer one. */
    replacementKey: text(),
    isRead: booleanColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    tenantForeignKey(table, table.userId, users),
    index('notifications_inbox').on(table.userId, table.createdAt, table.id),
    index('notifications_unread').on(
      table.userId,
      table.isRead,
      table.createdAt,
      table.id,
      table.readPermission,
    ),
    index('notifications_replacement')
      .on(table.userId, table.replacementKey, table.isRead)
      .where(sql`replacement_key is not null`),
  ],
);

export type Notification = typeof notifications.$inferSelect;
