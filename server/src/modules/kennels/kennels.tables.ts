import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';

export const kennels = sqliteTable(
  'kennels',
  {
    ...tenantColumns(),
    code: text().notNull(),
    /** `toSortKey(code)`. */
    sortKey: text().notNull(),
    ward: text().notNull().default(''),
    capacity: integer().notNull().default(1),
    archivedAt: text(),
  },
  (table) => [
    tenantPrimaryKey(table),
    uniqueIndex('kennels_code')
      .on(table.orgId, table.code)
      .where(sql`archived_at is null`),
    index('kennels_board').on(table.orgId, table.ward, table.sortKey),
  ],
);

export type Kennel = typeof kennels.$inferSelect;
