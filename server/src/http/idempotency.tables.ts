import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orgIdColumn } from '../db/columns.ts';

export const idempotencyKeys = sqliteTable(
  'idempotency_keys',
  {
    /** SHA-256 of the user id, the path and the Idempotency-Key header. */
    scopedKey: text().primaryKey(),
    orgId: orgIdColumn(),
    requestHash: text().notNull(),
    responseBody: text({ mode: 'json' }),
    expiresAt: text().notNull(),
  },
  (table) => [index('idempotency_keys_expiry').on(table.expiresAt)],
);
