import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantForeignKey } from '../../db/columns.ts';
import type { RecordLink } from '../../http/record-link.ts';
import { PERMISSIONS } from '../users/permissions.ts';
import { users } from '../users/users.tables.ts';
import { animals } from './animals.tables.ts';

export const TIMELINE_KINDS = [
  'intake',
  'status',
  'kennel',
  'hold',
  'task',
  'care',
  'medication',
  'medical',
  'licence',
  'lost_report',
  'outcome',
  'end_of_life',
  'case',
  'money',
  'file',
] as const;

/** Append-only. A correction is a new entry. */
export const timelineEntries = sqliteTable(
  'timeline_entries',
  {
    id: integer().primaryKey(),
    orgId: orgIdColumn(),
    animalId: text().notNull(),
    kind: text({ enum: TIMELINE_KINDS }).notNull(),
    title: text().notNull(),
    detail: text().notNull().default(''),
    /** The date of the event, which precedes `createdAt` when it was entered late. */
    date: text().notNull(),
    link: text({ mode: 'json' }).$type<RecordLink>(),
    readPermission: text({ enum: PERMISSIONS }).notNull(),
    /** Null for an entry made by a scheduled job. */
    userId: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    tenantForeignKey(table, table.animalId, animals),
    tenantForeignKey(table, table.userId, users),
    index('timeline_entries_animal').on(table.animalId, table.orgId, table.date),
  ],
);

export type TimelineEntry = typeof timelineEntries.$inferSelect;
