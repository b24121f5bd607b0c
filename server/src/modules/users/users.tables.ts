import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { booleanColumn, tenantColumns, tenantPrimaryKey } from '../../db/columns.ts';

export const ROLES = ['admin', 'staff', 'vet', 'officer', 'coordinator', 'bookkeeper', 'volunteer'] as const;

export const users = sqliteTable(
  'users',
  {
    ...tenantColumns(),
    email: text().notNull(),
    name: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    /** E.164. */
    phone: text(),
    /** Null until an invited user has chosen a password. */
    passwordHash: text(),
    isActive: booleanColumn(true),
    isEmailEnabled: booleanColumn(true),
    isSmsEnabled: booleanColumn(true),
  },
  (table) => [
    tenantPrimaryKey(table),
    uniqueIndex('users_email').on(table.email),
    index('users_name').on(table.orgId, table.name),
  ],
);

export type User = typeof users.$inferSelect;
export type Role = User['role'];
