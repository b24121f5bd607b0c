import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantForeignKey } from '../../db/columns.ts';
import { users } from '../users/users.tables.ts';

export const AUDIT_ACTIONS = ['create', 'update', 'delete'] as const;

export const auditEntries = sqliteTable(
  'audit_entries',
  {
    id: integer().primaryKey(),
    orgId: orgIdColumn(),
    /** Null for a write made by a scheduled job. */
    userId: text(),
    createdAt: text().notNull(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** The table name. */
    entity: text().notNull(),
    entityId: text().notNull(),
    label: text().notNull(),
    changedFields: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [tenantForeignKey(table, table.userId, users), index('audit_entries_org').on(table.orgId)],
);

export type AuditEntry = typeof auditEntries.$inferSelect;
