import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { orgIdColumn } from '../../db/columns.ts';

/** One organisation's records in one table. */
export const searchScopes = sqliteTable(
  'search_scopes',
  { id: integer().primaryKey(), orgId: orgIdColumn(), entity: text().notNull() },
  (table) => [uniqueIndex('search_scopes_entity').on(table.orgId, table.entity)],
);

/** The content table of the `search_trigrams` FTS5 index, which triggers keep current. */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    /** The bits above the lowest 32 hold the scope's id, so a search reads only one range of the index. */
    id: integer().primaryKey(),
    orgId: orgIdColumn(),
    /** The name of the table that holds the record. */
    entity: text().notNull(),
    recordId: text().notNull(),
    terms: text().notNull(),
  },
  (table) => [uniqueIndex('search_entries_record').on(table.recordId)],
);
