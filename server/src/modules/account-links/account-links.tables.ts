import { sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantForeignKey } from '../../db/columns.ts';
import { users } from '../users/users.tables.ts';

/** The current invitation or password-reset link of a user. A newer link replaces the older one. */
export const accountLinks = sqliteTable(
  'account_links',
  {
    /** SHA-256 of the token in the link. */
    tokenHash: text().primaryKey(),
    orgId: orgIdColumn(),
    userId: text().notNull(),
    expiresAt: text().notNull(),
  },
  (table) => [
    tenantForeignKey(table, table.userId, users),
    uniqueIndex('account_links_user').on(table.userId),
  ],
);
