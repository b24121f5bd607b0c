import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn } from './columns.ts';

/** Each of these tables has insert and delete triggers that keep its count current. */
export const COUNTED_TABLE_NAMES = ['animals', 'stays', 'people'] as const;

export const recordCounts = sqliteTable(
  'record_counts',
  {
    orgId: orgIdColumn(),
    entity: text({ enum: COUNTED_TABLE_NAMES }).notNull(),
    rowCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.entity] })],
);

/** Each of these tables has triggers that keep its count per status current. */
const STATUS_COUNTED_TABLE_NAMES = ['animals', 'tasks', 'invoices'] as const;

export const statusCounts = sqliteTable(
  'status_counts',
  {
    orgId: orgIdColumn(),
    entity: text({ enum: STATUS_COUNTED_TABLE_NAMES }).notNull(),
    status: text().notNull(),
    rowCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.entity, table.status] })],
);

export type StatusCount = typeof statusCounts.$inferSelect;
export type RecordCount = typeof recordCounts.$inferSelect;
