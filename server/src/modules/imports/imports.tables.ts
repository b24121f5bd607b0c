import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';
import type { ImportMapping, ImportPreview } from './imports.schemas.ts';

export const imports = sqliteTable(
  'imports',
  {
    ...tenantColumns(),
    fileName: text().notNull(),
    /** The file store key of the upload, which is removed when the import completes. */
    sourceKey: text().notNull(),
    mapping: text({ mode: 'json' }).$type<ImportMapping>().notNull(),
    preview: text({ mode: 'json' }).$type<ImportPreview>().notNull(),
    rowCount: integer().notNull(),
    importedRowCount: integer().notNull().default(0),
    duplicateRowCount: integer().notNull().default(0),
    rejectedRowCount: integer().notNull().default(0),
    startedAt: text(),
    completedAt: text(),
  },
  (table) => [tenantPrimaryKey(table), index('imports_created').on(table.orgId, table.createdAt, table.id)],
);

export type Import = typeof imports.$inferSelect;
