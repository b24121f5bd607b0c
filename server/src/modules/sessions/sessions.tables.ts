import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn, tenantForeignKey } from '../../db/columns.ts';
import { users } from '../users/users.tables.ts';

export const sessions = sqliteTable(
  'sessions',
  {
    /** SHA-256 of the bearer token. The token itself is never stored. */
    id: text().primaryKey(),
    orgId: orgIdColumn(),
    userId: text().notNull(),
    createdAt: text().notNull(),
    expiresAt: text().notNull(),
  },
  (table) => [tenantForeignKey(table, table.userId, users), index('sessions_user').on(table.userId)],
);
