import { sql } from 'drizzle-orm';

// The terms of the `animals_listing` index. SQLite uses the index only for a query that repeats them.

/** The unary plus keeps SQLite off `animals_status`, which would need the table and a sort. */
export const hasListableStatus = sql`+status in ('adoptable', 'fostered') and archived_at is null`;

export const LISTING_FLAGS = {
  hasSex: sql`sex <> 'unknown'`.mapWith(Boolean),
  hasBirthDate: sql`estimated_birth_date is not null`.mapWith(Boolean),
  hasPhoto: sql`photo_keys <> '[]'`.mapWith(Boolean),
  hasDescription: sql`description <> ''`.mapWith(Boolean),
};
