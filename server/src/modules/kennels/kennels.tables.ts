import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { searchTermsColumn, tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';
import { SPECIES } from '../animals/animal-enums.ts';

export const kennels = sqliteTable(
  'kennels',
  {
    ...tenantColumns(),
    code: text().notNull(),
    /** `toSortKey(code)`. */
    sortKey: text().notNull(),
    ward: text().notNull().default(''),
    /** `toSortKey(ward)`. */
    wardSortKey: text().notNull().default(''),
    capacity: integer().notNull().default(1),
    /** The species that intake proposes this kennel for; null means any. It does not restrict moves. */
    species: text({ enum: SPECIES }),
    archivedAt: text(),
    searchTerms: searchTermsColumn(),
  },
  (table) => [
    tenantPrimaryKey(table),
    uniqueIndex('kennels_code')
      .on(table.orgId, table.sortKey)
      .where(sql`archived_at is null`),
    // The trailing columns let the board and the intake proposal read this index without the table.
    index('kennels_board').on(
      table.orgId,
      table.wardSortKey,
      table.ward,
      table.sortKey,
      table.id,
      table.archivedAt,
      table.code,
      table.capacity,
      table.species,
    ),
  ],
);

export type Kennel = typeof kennels.$inferSelect;
