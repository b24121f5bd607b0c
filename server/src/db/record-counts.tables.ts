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

export type RecordCount = typeof recordCounts.$inferSelect;
