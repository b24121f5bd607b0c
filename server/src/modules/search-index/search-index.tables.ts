import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { orgIdColumn } from '../../db/columns.ts';

/** The content table of the `search_trigrams` FTS5 index, which triggers keep current. */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    id: integer().primaryKey(),
    orgId: orgIdColumn(),
    /** The name of the table that holds the record. */
    entity: text().notNull(),
    recordId: text().notNull(),
    terms: text().notNull(),
  },
  (table) => [uniqueIndex('search_entries_record').on(table.recordId)],
);
